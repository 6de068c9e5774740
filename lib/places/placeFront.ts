import type { PhotoRef, Place, Verdict } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import { MEAL_TABLES, readMeals } from '@/lib/reviews/meals';
import { readPlace } from './records';

/** What heads a Place page: the latest visit's verdict, and the covers of the latest meals. */
export interface PlaceFront {
  place: Place;
  verdict: Verdict | null;
  covers: PhotoRef[];
}

export const PLACE_FRONT_TABLES = [...MEAL_TABLES, 'seenPlaces'] as const;

const RECENT_MEALS = 12;
const MOST_COVERS = 3;

export async function readPlaceFront(db: Reader, placeId: string): Promise<PlaceFront | null> {
  const place = await readPlace(db, placeId);
  if (!place) return null;
  const meals = await readMeals(db, { placeId }, RECENT_MEALS);
  const covers = meals.flatMap(({ cover }) => cover ?? []).slice(0, MOST_COVERS);
  return { place, verdict: meals[0]?.verdict ?? null, covers };
}
