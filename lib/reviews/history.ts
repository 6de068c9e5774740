import { fold } from '@/lib/base/text';
import type { CalendarDate, Verdict } from '@/lib/base/types';
import { VERDICTS } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import { t } from '@/locales';
import { readMeals, type Meal } from './meals';

export type Tally = Record<Verdict, number>;

export interface PastDish {
  name: string;
  /** These three are from the latest time it was ordered. */
  verdict: Verdict;
  reviewId: string;
  visitedOn: CalendarDate;
  times: number;
}

export interface PlaceHistory {
  visits: Meal[];
  tally: Tally;
  dishes: PastDish[];
}

/** Latest first. */
export async function readPlaceHistory(db: Reader, placeId: string | null): Promise<PlaceHistory> {
  const visits = placeId ? await readMeals(db, { placeId }) : [];
  const tally = { gem: 0, disappointment: 0 };
  const dishes = new Map<string, PastDish>();
  for (const { id, dish, verdict, visitedOn } of visits) {
    if (!verdict) continue;
    tally[verdict]++;
    const known = dishes.get(fold(dish));
    if (known) known.times++;
    else if (dish) dishes.set(fold(dish), { name: dish, verdict, reviewId: id, visitedOn, times: 1 });
  }
  return { visits, tally, dishes: [...dishes.values()] };
}

/** "3 gems, 1 disappointment". */
export const tallyInWords = (tally: Tally): string =>
  VERDICTS.filter((verdict) => tally[verdict] > 0)
    .map((verdict) => t(`journal.counts.${verdict}`, { count: tally[verdict] }))
    .join(', ');
