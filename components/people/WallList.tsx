import { useScrollToTop } from 'expo-router';
import { useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList, type ListRenderItemInfo } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Failure } from '@/components/ui/Failure';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton } from '@/components/ui/Skeleton';
import { Spinner } from '@/components/ui/Spinner';
import { Strip } from '@/components/ui/Strip';
import { Txt } from '@/components/ui/Txt';
import { verdictLook } from '@/components/ui/verdictLook';
import { MealCard } from '@/components/wall/MealCard';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useReactionCounts } from '@/hooks/useReactionCounts';
import { useWall, type Wall } from '@/hooks/useWall';
import { isUnreachable } from '@/lib/base/errors';
import { readRecommendedToMe } from '@/lib/inbox/tips';
import type { FriendMeal } from '@/lib/people/friendMeals';
import type { WallQuery } from '@/lib/people/wall';
import { space } from '@/theme';
import { FindFriendsButton } from './FindFriendsButton';
import { StaleStrip } from './StaleStrip';

interface Props {
  query: WallQuery;
  header?: ReactNode;
  /** Refreshes the header, when the list is pulled. */
  onRefresh?(): Promise<unknown>;
}

function EmptyWall({ wall, query: { verdict = 'all', authorId } }: { wall: Wall; query: WallQuery }) {
  const { t } = useTranslation();
  if (!wall.meals)
    return wall.error ? <Failure error={wall.error} onRetry={wall.refresh} /> : <Skeleton count={2} height={280} />;
  const lacking = wall.followsAnyone ? verdict : 'nobody';
  const words = { title: t(`people.wall.${lacking}.title`), body: t(`people.wall.${lacking}.body`) };
  if (lacking === 'gem' || lacking === 'disappointment') return <Notice {...verdictLook[lacking]} {...words} />;
  return (
    <Notice icon={lacking === 'all' ? 'restaurant' : 'people'} {...words}>
      {!authorId && <FindFriendsButton />}
    </Notice>
  );
}

function WallEnd({ wall }: { wall: Wall }) {
  const { t } = useTranslation();
  const { beyond, moreError, loadMore } = wall;
  const [refresh, refreshing] = useAction(wall.refresh);
  if (moreError) {
    const text = t(isUnreachable(moreError) ? 'people.wall.moreOffline' : 'people.wall.moreFailed');
    return <Strip inset text={text} action={{ label: t('common.retry'), onPress: loadMore }} />;
  }
  if (beyond === 'more') return <Spinner />;
  return (
    <>
      {beyond === 'nothing' && (
        <Txt center variant="caption">
          {t('people.wall.end')}
        </Txt>
      )}
      <Button small kind="plain" label={t('common.refresh')} busy={refreshing} onPress={refresh} />
    </>
  );
}

/** Friends' meals as cards, a page at a time. */
export function WallList({ query, header, onRefresh }: Props) {
  const { t } = useTranslation();
  const list = useRef<FlatList<FriendMeal>>(null);
  const wall = useWall(query);
  const reactions = useReactionCounts();
  const recommended = useLive(readRecommendedToMe, ['inboxItems', 'listEntries']).data;
  const hasMeals = Boolean(wall.meals?.length);
  const stale = hasMeals && Boolean(wall.error);
  useScrollToTop(list);

  const renderMeal = useCallback(
    ({ item }: ListRenderItemInfo<FriendMeal>) => (
      <MealCard
        meal={item}
        author={item.author}
        reactions={reactions[item.id]}
        mark={
          recommended?.some(({ placeId, senderId }) => placeId === item.place.id && senderId === item.author.id) && (
            <Badge color="highlight" icon="paper-plane" label={t('people.wall.recommended')} />
          )
        }
      />
    ),
    [reactions, recommended, t],
  );

  return (
    <PagedList
      ref={list}
      data={wall.meals}
      renderItem={renderMeal}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      onRefresh={() => Promise.all([wall.refresh(), onRefresh?.()])}
      onEndReached={() => wall.moreError || wall.loadMore()}
      ListHeaderComponent={
        header || stale ? (
          <View style={styles.header}>
            {header}
            {stale && <StaleStrip inset error={wall.error} onRetry={wall.refresh} />}
          </View>
        ) : null
      }
      ListEmptyComponent={<EmptyWall wall={wall} query={query} />}
      ListFooterComponent={hasMeals ? <WallEnd wall={wall} /> : null}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.gap, paddingBottom: space.gap },
  footer: { paddingTop: space.section },
});
