import { useRef, useState } from 'react';
import type { Reader } from '@/lib/db/database';
import { MEAL_TABLES, readMeals, type Meal, type MealQuery } from '@/lib/reviews/meals';
import { useLive, type Live } from './useLive';

const PAGE = 24;

/** The journal, a page at a time. `more` reads only the next page, and a change reads again all that is shown. */
export function useMeals(query: MealQuery | null): Live<{ query: MealQuery | null; meals: Meal[] }> & { more(): void } {
  const question = JSON.stringify(query);
  const [paging, setPaging] = useState({ question, count: PAGE });
  const wanted = paging.question === question ? paging.count : PAGE;
  const last = useRef({ question, count: PAGE, meals: Promise.resolve<Meal[]>([]) });

  async function read(db: Reader, query: MealQuery | null, count: number) {
    if (!query) return { query, meals: [] };
    const growing = last.current.question === question && last.current.count < count;
    const meals = growing
      ? last.current.meals.then(async (shown) => [
          ...shown,
          ...(await readMeals(db, query, count - shown.length, shown.at(-1))),
        ])
      : readMeals(db, query, count);
    last.current = { question, count, meals };
    return { query, meals: await meals };
  }

  const live = useLive(read, MEAL_TABLES, query, wanted);
  return { ...live, more: () => live.data?.meals.length === wanted && setPaging({ question, count: wanted + PAGE }) };
}
