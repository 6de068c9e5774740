import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetBody } from '@/components/ui/SheetBody';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { services } from '@/lib/boot/services';
import { moveList, readLists } from '@/lib/lists/lists';
import { listIcon } from './listIcons';

interface Props {
  onDone(): void;
}

export function ListOrderForm({ onDone }: Props) {
  const { t } = useTranslation();
  const live = useLive(readLists, ['lists']);
  const [move] = useAction((id: string, by: number) => services().db.write((tx) => moveList(tx, id, by)));
  return (
    <SheetBody footer={<Button label={t('common.done')} onPress={onDone} />}>
      <Loaded live={live}>
        {(lists) => (
          <RowGroup flush>
            {lists.map(({ id, name, icon }, index) => (
              <Row
                flush
                key={id}
                icon={listIcon(icon).name}
                color={listIcon(icon).color}
                title={name}
                action={
                  <>
                    <IconButton
                      icon="arrow-up"
                      label={t('lists.moveUp', { name })}
                      disabled={index === 0}
                      onPress={() => move(id, -1)}
                    />
                    <IconButton
                      icon="arrow-down"
                      label={t('lists.moveDown', { name })}
                      disabled={index === lists.length - 1}
                      onPress={() => move(id, 1)}
                    />
                  </>
                }
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </SheetBody>
  );
}
