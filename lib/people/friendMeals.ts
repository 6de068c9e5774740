import { isId } from '@/lib/base/ids';
import type { Place } from '@/lib/base/types';
import { condition, every, some, type Condition } from '@/lib/db/conditions';
import type { Reader, Transaction } from '@/lib/db/database';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import { putRecords, readByIds, readWhere } from '@/lib/db/table';
import { seenPlacesTable } from '@/lib/db/tables';
import { placeFrom, rememberPlaces } from '@/lib/places/records';
import type { Meal } from '@/lib/reviews/meals';
import type { Services } from '@/lib/services';
import { dropMeals, dropPictures, dropPrivatePlaces, readFollowedIds } from './cache';
import { refreshFriends } from './follows';
import { keepReactions, type FetchedReactions } from './reactions';
import { fetchAndKeep } from './server';
import { friendMealsTable, type SharedReview } from './tables';

export type FriendMeal = SharedReview & Pick<Meal, 'cover' | 'photoCount'>;

interface Reply {
  meals: (SharedReview & { reactions: FetchedReactions })[];
  gone: string[];
}

export interface MealRequest {
  call: string;
  args: object;
  /** Kept meals for the server to vouch for in the same request. */
  recheck?: Condition;
  /** The kept meals that this answer would have included if they were still as the phone has them. */
  covers?(meals: SharedReview[]): Condition;
}

const MOST_KEPT = 1000;
const OVERFLOW = condition(`id IN (SELECT id FROM friendMeals ORDER BY keptAt DESC LIMIT -1 OFFSET ${MOST_KEPT})`);

const among = (ids: readonly string[]) => condition(`id IN ${ANY_OF}`, anyOf(ids));

export const placeOf = ({ place, author }: SharedReview): Place => placeFrom(place, author.id);

export async function readFriendMeals(db: Reader, which: Condition, ordering = ''): Promise<FriendMeal[]> {
  const meals = await readWhere(db, friendMealsTable, `${which.sql} ${ordering}`, which.params);
  return meals.map((meal) => ({ ...meal, cover: meal.photos[meal.coverAt] ?? null, photoCount: meal.photos.length }));
}

/** A private place that is passed on has lost its pin, and must not replace the copy from its owner. */
async function rememberPlacesOf(tx: Transaction, meals: readonly SharedReview[]) {
  const places = meals.map(placeOf);
  const unpinned = places.filter(({ lat }) => lat === null);
  const seen = await readByIds(
    tx,
    seenPlacesTable,
    unpinned.map(({ id }) => id),
  );
  const pinned = [...seen, ...places].filter(({ lat }) => lat !== null);
  const isPassedOn = (place: Place) =>
    place.lat === null && pinned.some(({ id, sharedBy }) => id === place.id && sharedBy !== place.sharedBy);
  await rememberPlaces(
    tx,
    places.filter((place) => !isPassedOn(place)),
  );
}

/** Returns the photos that the phone may no longer show. */
async function keepReply(tx: Transaction, { meals, gone }: Reply, covered: Condition | undefined) {
  const ids = meals.map(({ id }) => id);
  const replaced = await readByIds(tx, friendMealsTable, ids);
  const keptAt = tx.clock.now();
  await putRecords(
    tx,
    friendMealsTable,
    meals.map((meal) => ({ ...meal, keptAt })),
  );
  await keepReactions(
    tx,
    meals.map(({ reactions }) => reactions),
  );
  await rememberPlacesOf(tx, meals);
  await dropPrivatePlaces(tx, replaced);

  const missing = covered && every(covered, condition(`id NOT IN ${ANY_OF}`, anyOf(ids)));
  const dropped = await dropMeals(tx, some(among(gone), missing));
  const shown = new Set(meals.flatMap(({ photos }) => photos.map(({ pictureId }) => pictureId)));
  return [...replaced, ...dropped].flatMap(({ photos }) => photos).filter(({ pictureId }) => !shown.has(pictureId));
}

/** Room is made here, on a refresh, since doing it for each further page would pull rows from under the reader. */
function idsToRecheck({ db }: Services, which: Condition): Promise<string[]> {
  return db.write(async (tx) => {
    await dropMeals(tx, every(which, OVERFLOW));
    const rows = await tx.all<{ id: string }>(`SELECT id FROM friendMeals WHERE ${which.sql}`, which.params);
    return rows.map(({ id }) => id);
  });
}

/** The wall, profiles, the Place page and Nearby all fill one table through here, and read from it. */
export async function fetchMeals(services: Services, request: MealRequest): Promise<SharedReview[]> {
  const { call, args, recheck, covers } = request;
  const held = recheck ? await idsToRecheck(services, recheck) : [];
  const { meals, gone, withdrawn } = await fetchAndKeep(
    services,
    call,
    { ...args, held },
    async (tx, reply: Reply) => ({
      ...reply,
      withdrawn: await keepReply(tx, reply, covers?.(reply.meals)),
    }),
  );
  if (withdrawn.length > 0) await dropPictures(services, withdrawn);
  // A follow may have begun or ended elsewhere.
  const followed = new Set(await readFollowedIds(services.db));
  if (gone.length > 0 || meals.some(({ author }) => !followed.has(author.id))) await refreshFriends(services);
  return meals;
}

export const readFriendMeal = async (db: Reader, id: string): Promise<FriendMeal | null> =>
  (await readFriendMeals(db, among([id])))[0] ?? null;

/** Resolves to whether the user may read it. */
export async function refreshFriendMeal(services: Services, id: string): Promise<boolean> {
  if (!isId(id)) return false;
  const meals = await fetchMeals(services, { call: 'friend_meal', args: { review: id }, recheck: among([id]) });
  return meals.length > 0;
}
