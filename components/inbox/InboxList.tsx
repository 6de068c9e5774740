import { router, useScrollToTop } from 'expo-router';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Failure } from '@/components/ui/Failure';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton } from '@/components/ui/Skeleton';
import { offerPushes } from '@/hooks/offerPushes';
import type { useInbox } from '@/hooks/useInbox';
import { useReadOnLeaving } from '@/hooks/useReadOnLeaving';
import { inboxBlocks, type Block } from './inboxBlocks';
import { WaitingToSend } from './WaitingToSend';

type Props = ReturnType<typeof useInbox>;

// Wholly on screen, or too tall for that and filling a good part of it.
const SEEN = { viewAreaCoveragePercentThreshold: 25 };

const drawBlock = ({ item }: { item: Block }) => item.element;

export function InboxList({ inbox, refresh, inView }: Props) {
  const { t } = useTranslation();
  const blocks = useMemo(() => (inbox.data ? inboxBlocks(inbox.data) : []), [inbox.data]);
  const noteSeen = useReadOnLeaving(blocks, inView);
  const list = useRef<FlatList<Block>>(null);
  useScrollToTop(list);
  const hasNews = blocks.length > 0;

  useEffect(() => {
    if (inView && hasNews) void offerPushes();
  }, [inView, hasNews]);

  function emptyState() {
    if (inbox.error) return <Failure error={inbox.error} onRetry={inbox.reload} />;
    if (!inbox.data?.fetched)
      return refresh.error ? (
        <Failure error={refresh.error} onRetry={refresh.reload} />
      ) : (
        <Skeleton count={3} height={150} />
      );
    return (
      <Notice icon="paper-plane" color="highlight" title={t('inbox.empty.title')} body={t('inbox.empty.body')}>
        <Button icon="person-add" label={t('inbox.findFriends')} onPress={() => router.push('/people/find')} />
      </Notice>
    );
  }

  return (
    <PagedList
      ref={list}
      data={blocks}
      renderItem={drawBlock}
      initialNumToRender={4}
      onRefresh={refresh.reload}
      viewabilityConfig={SEEN}
      onViewableItemsChanged={noteSeen}
      ListHeaderComponent={WaitingToSend}
      ListEmptyComponent={emptyState()}
    />
  );
}
