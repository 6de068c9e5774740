import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { startImport } from '@/hooks/startImport';
import type { List } from '@/lib/base/types';
import type { ListFilter } from '@/lib/lists/contents';
import { addPlaceTo } from './listActions';
import { listIcon } from './listIcons';

interface Props {
  list: List;
  /** `all` where the list itself is empty. */
  filter: ListFilter;
  onShowAll(): void;
}

export function EmptyList({ list, filter, onShowAll }: Props) {
  const { t } = useTranslation();
  const { name, color } = listIcon(list.icon);
  return (
    <Notice icon={name} color={color} title={t(`lists.empty.${filter}.title`)} body={t(`lists.empty.${filter}.body`)}>
      {filter === 'all' ? (
        <>
          <Button icon="search" label={t('lists.findPlace')} onPress={() => addPlaceTo(list)} />
          <Button kind="outline" label={t('lists.import')} onPress={() => startImport(list.id)} />
        </>
      ) : (
        <Button kind="outline" label={t('lists.empty.showAll')} onPress={onShowAll} />
      )}
    </Notice>
  );
}
