import { useTranslation } from 'react-i18next';
import { editList } from '@/components/lists/ListForm';
import { ListGrid } from '@/components/lists/ListGrid';
import { ListOrderForm } from '@/components/lists/ListOrderForm';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { Scroller } from '@/components/ui/Scroller';
import { Skeleton } from '@/components/ui/Skeleton';
import { TabPage } from '@/components/ui/TabPage';
import { startImport } from '@/hooks/startImport';
import { useLive } from '@/hooks/useLive';
import { readListTiles } from '@/lib/lists/overview';
import { SUMMARY_TABLES } from '@/lib/reviews/placeSummaries';
import { openSheet, showMenu } from '@/stores/promptStore';

export default function ListsRoute() {
  const { t } = useTranslation();
  const live = useLive(readListTiles, SUMMARY_TABLES);
  const reorder = () =>
    openSheet({ title: t('lists.reorder'), scroll: false, render: (close) => <ListOrderForm onDone={close} /> });
  const showMore = () =>
    showMenu(t('lists.title'), [
      { label: t('lists.import'), icon: 'download', run: startImport },
      live.data && live.data.tiles.length > 1 && { label: t('lists.reorder'), icon: 'swap-vertical', run: reorder },
    ]);

  return (
    <TabPage
      title={t('lists.title')}
      caption={live.data && t('lists.places', { count: live.data.places })}
      actions={
        <>
          <IconButton icon="add" label={t('lists.add')} onPress={editList} />
          <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={showMore} />
        </>
      }
    >
      <Scroller>
        <Loaded live={live} skeleton={<Skeleton count={2} height={150} />}>
          {({ tiles }) => <ListGrid tiles={tiles} onNew={editList} />}
        </Loaded>
      </Scroller>
    </TabPage>
  );
}
