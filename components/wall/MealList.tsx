import { useScrollToTop } from 'expo-router';
import { memo, useRef, type ReactElement } from 'react';
import type { FlatList, ListRenderItemInfo } from 'react-native';
import { Loaded } from '@/components/ui/Loaded';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMeals, type MealResults } from '@/hooks/useMeals';
import { useReactionCounts } from '@/hooks/useReactionCounts';
import { monthName } from '@/lib/base/dates';
import { sentenceWith } from '@/lib/base/text';
import type { Meal, MealQuery } from '@/lib/reviews/meals';
import { MealCard } from './MealCard';

interface Props {
  /** Null finds nothing. */
  query: MealQuery | null;
  empty(resultQuery: MealQuery | null): ReactElement;
  header?: ReactElement;
  onRefresh?(): Promise<unknown>;
}

interface ResultListProps extends Pick<Props, 'header' | 'onRefresh'> {
  results: MealResults;
  reactionCounts: Record<string, number>;
  emptyState: ReactElement | null;
  onEndReached(): void;
}

const getVisitMonth = (meal: Meal | undefined) => meal?.visitedOn.slice(0, 7);

// Memoized, so that a keystroke does not re-render the previous results before its query starts.
const ResultList = memo(function ResultList(props: ResultListProps) {
  const { results, reactionCounts, header, emptyState, onEndReached, onRefresh } = props;
  const listRef = useRef<FlatList<Meal>>(null);
  const searchText = results.query?.text;
  useScrollToTop(listRef);

  function renderMeal({ item, index }: ListRenderItemInfo<Meal>) {
    const excerpt = searchText && sentenceWith(item.note, searchText);
    const card = <MealCard meal={item} reactions={reactionCounts[item.id]} excerpt={excerpt} />;
    const startsMonth = getVisitMonth(item) !== getVisitMonth(results.meals[index - 1]);
    return startsMonth ? <Section title={monthName(item.visitedOn)}>{card}</Section> : card;
  }

  return (
    <PagedList
      key={JSON.stringify(results.query)}
      ref={listRef}
      data={results.meals}
      renderItem={renderMeal}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      onEndReached={onEndReached}
      onRefresh={onRefresh}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
});

/** The user's own meals as cards under month headings. */
export function MealList({ query, empty, header, onRefresh }: Props) {
  const live = useMeals(query);
  const reactionCounts = useReactionCounts();
  return (
    <Loaded padded live={live} skeleton={<Skeleton count={2} height={280} />}>
      {(results) => (
        <ResultList
          results={results}
          reactionCounts={reactionCounts}
          header={header}
          emptyState={results.meals.length === 0 ? empty(results.query) : null}
          onEndReached={live.loadMore}
          onRefresh={onRefresh}
        />
      )}
    </Loaded>
  );
}
