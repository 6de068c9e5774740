import { limits } from '@/constants/limits';
import { groupBy } from '@/lib/base/collections';
import type { LatLng, Person, Place, Verdict } from '@/lib/base/types';
import { condition, every } from '@/lib/db/conditions';
import type { Reader } from '@/lib/db/database';
import { coarsely } from '@/lib/places/catalogueSearch';
import { METRES_A_DEGREE, metresTo } from '@/lib/places/distance';
import type { Services } from '@/lib/services';
import { fetchMeals, placeOf, readFriendMeals, type FriendMeal } from './friendMeals';

export interface FriendPlace {
  place: Place;
  verdict: Verdict;
  author: Person;
  reviewId: string;
}

const LATEST_VISIT_FIRST = 'ORDER BY visitedOn DESC, createdAt DESC, id DESC';
const NEARBY_DEGREES = (limits.nearbyMetres + 1) / METRES_A_DEGREE;

const firstOfEach = (meals: FriendMeal[], keyOf: (meal: FriendMeal) => string) =>
  Array.from(groupBy(meals, keyOf).values(), ([first]) => first);

const atPlace = (placeId: string) => condition('placeId = ?', placeId);

const nearLatitude = ({ lat }: LatLng) => condition('lat BETWEEN ? AND ?', lat - NEARBY_DEGREES, lat + NEARBY_DEGREES);

/** Each friend's latest visit. */
export const readVerdictsAt = async (db: Reader, placeId: string): Promise<FriendMeal[]> =>
  firstOfEach(await readFriendMeals(db, atPlace(placeId), LATEST_VISIT_FIRST), ({ author }) => author.id);

export async function refreshVerdictsAt(services: Services, placeId: string): Promise<void> {
  await fetchMeals(services, { call: 'friend_meals_at', args: { place: placeId }, recheck: atPlace(placeId) });
}

/** Each place within Nearby's reach, with the latest visit by any friend. */
export async function readFriendPlacesNear(db: Reader, fix: LatLng | null): Promise<FriendPlace[]> {
  if (!fix) return [];
  const meals = await readFriendMeals(db, nearLatitude(fix), LATEST_VISIT_FIRST);
  const inReach = meals.filter(({ place }) => (metresTo(place, fix) ?? Infinity) <= limits.nearbyMetres);
  return firstOfEach(inReach, ({ place }) => place.id).map((meal) => ({
    place: placeOf(meal),
    verdict: meal.verdict,
    author: meal.author,
    reviewId: meal.id,
  }));
}

/** The server hears the position only to about a kilometre. */
export async function refreshFriendPlacesNear(services: Services, fix: LatLng | null): Promise<void> {
  if (!fix) return;
  const { lat, lng } = coarsely(fix);
  await fetchMeals(services, { call: 'friend_meals_near', args: { near_lat: lat, near_lng: lng }, recheck: every() });
}
