import { useCallback, useRef, useState } from 'react';
import type { Reader } from '@/lib/db/database';
import { MEAL_TABLES, readMeals, type Meal, type MealQuery } from '@/lib/reviews/meals';
import { useLive, type Live } from './useLive';

// A search scans rows until its page is full, so a small first page returns sooner.
const FIRST_PAGE_SIZE = 6;
const PAGE_SIZE = 24;

export interface MealResults {
  /** The query that produced `meals`. It lags behind the hook's argument while a read is pending. */
  query: MealQuery | null;
  meals: Meal[];
  hasMore: boolean;
}

/** Paginates the journal. `loadMore` reads only the next page, and a database change rereads every loaded row. */
export function useMeals(query: MealQuery | null): Live<MealResults> & { loadMore(): void } {
  const queryKey = JSON.stringify(query);
  const [pagination, setPagination] = useState({ queryKey, limit: FIRST_PAGE_SIZE });
  const rowLimit = pagination.queryKey === queryKey ? pagination.limit : FIRST_PAGE_SIZE;
  const previousRead = useRef({ queryKey, limit: FIRST_PAGE_SIZE, meals: Promise.resolve<Meal[]>([]) });

  async function readResults(db: Reader, query: MealQuery | null, limit: number): Promise<MealResults> {
    if (!query) return { query, meals: [], hasMore: false };
    const isNextPage = previousRead.current.queryKey === queryKey && previousRead.current.limit < limit;
    const pendingMeals = isNextPage
      ? previousRead.current.meals.then(async (loaded) => [
          ...loaded,
          ...(await readMeals(db, query, limit - loaded.length, loaded.at(-1))),
        ])
      : readMeals(db, query, limit);
    previousRead.current = { queryKey, limit, meals: pendingMeals };
    const meals = await pendingMeals;
    return { query, meals, hasMore: meals.length === limit };
  }

  const live = useLive(readResults, MEAL_TABLES, query, rowLimit);
  const results = live.data;
  const loadMore = useCallback(() => {
    if (!results?.hasMore) return;
    setPagination({ queryKey: JSON.stringify(results.query), limit: results.meals.length + PAGE_SIZE });
  }, [results]);
  return { ...live, loadMore };
}
