import { useScrollToTop } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import type { FlatList, ListRenderItemInfo } from 'react-native';
import { Loaded } from '@/components/ui/Loaded';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMeals } from '@/hooks/useMeals';
import { useReactionCounts } from '@/hooks/useReactionCounts';
import { monthName } from '@/lib/base/dates';
import { sentenceWith } from '@/lib/base/text';
import type { Meal, MealQuery } from '@/lib/reviews/meals';
import { MealCard } from './MealCard';

interface Props {
  /** Null finds nothing. */
  query: MealQuery | null;
  empty(answered: MealQuery | null): ReactElement;
  header?: ReactElement;
  onRefresh?(): Promise<unknown>;
}

const monthOf = (meal: Meal | undefined) => meal?.visitedOn.slice(0, 7);

/** The user's own meals as cards under month headings. */
export function MealList({ query, empty, header, onRefresh }: Props) {
  const list = useRef<FlatList<Meal>>(null);
  const live = useMeals(query);
  const meals = live.data?.meals;
  const sought = live.data?.query?.text;
  const reactions = useReactionCounts();
  useScrollToTop(list);

  const renderMeal = useCallback(
    ({ item, index }: ListRenderItemInfo<Meal>) => {
      const card = (
        <MealCard meal={item} reactions={reactions[item.id]} excerpt={sought && sentenceWith(item.note, sought)} />
      );
      return monthOf(item) === monthOf(meals?.[index - 1]) ? (
        card
      ) : (
        <Section title={monthName(item.visitedOn)}>{card}</Section>
      );
    },
    [meals, reactions, sought],
  );

  return (
    <Loaded padded live={live} skeleton={<Skeleton count={2} height={280} />}>
      {(data) => (
        <PagedList
          key={JSON.stringify(data.query)}
          ref={list}
          data={data.meals}
          renderItem={renderMeal}
          initialNumToRender={3}
          maxToRenderPerBatch={2}
          onEndReached={live.more}
          onRefresh={onRefresh}
          ListHeaderComponent={header}
          ListEmptyComponent={data.meals.length === 0 ? empty(data.query) : null}
        />
      )}
    </Loaded>
  );
}
