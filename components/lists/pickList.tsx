import { useState } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetBody } from '@/components/ui/SheetBody';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLive } from '@/hooks/useLive';
import type { List, Place } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { addWithTips } from '@/lib/inbox/tips';
import { readListChoices } from '@/lib/lists/overview';
import { t } from '@/locales';
import { openSheet, showError, snack } from '@/stores/promptStore';
import { ListForm } from './ListForm';
import { listIcon } from './listIcons';

interface Options {
  title?: string;
  /** Marks the lists that already hold this place. */
  placeId?: string;
  exceptListId?: string;
}

interface Props extends Options {
  onPick(list: List): void;
}

function ListPicker({ placeId, exceptListId, onPick }: Props) {
  const [creating, setCreating] = useState(false);
  const live = useLive(readListChoices, ['lists'], placeId ?? null);
  if (creating) return <ListForm onSaved={onPick} />;
  return (
    <SheetBody footer={<Button kind="outline" icon="add" label={t('lists.new')} onPress={() => setCreating(true)} />}>
      <Loaded live={live} skeleton={<Skeleton count={1} />}>
        {(lists) => (
          <RowGroup flush>
            {lists
              .filter(({ id }) => id !== exceptListId)
              .map((list) => (
                <Row
                  flush
                  key={list.id}
                  icon={listIcon(list.icon).name}
                  color={listIcon(list.icon).color}
                  title={list.name}
                  caption={t('lists.places', { count: list.count })}
                  trailing={list.holds ? <Badge icon="checkmark" label={t('lists.alreadyHere')} /> : null}
                  onPress={() => onPick(list)}
                />
              ))}
          </RowGroup>
        )}
      </Loaded>
    </SheetBody>
  );
}

export const pickList = (options: Options = {}): Promise<List | undefined> =>
  openSheet<List>({
    title: options.title ?? t('lists.addToList'),
    scroll: false,
    render: (close) => <ListPicker {...options} onPick={close} />,
  });

/** Asks for the list unless it is given, and says how it went. */
export async function savePlaceToList(place: Place, chosen?: List): Promise<void> {
  const list = chosen ?? (await pickList({ placeId: place.id }));
  if (!list) return;
  const { db } = services();
  await db
    .write((tx) => addWithTips(tx, list.id, place))
    .then(({ isNew, undo }) => {
      if (isNew) snack(t('lists.added', { list: list.name }), () => db.write(undo));
      else snack(t('lists.alreadyIn', { list: list.name }));
    }, showError);
}
