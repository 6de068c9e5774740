import type { PhotoRef } from '@/lib/base/types';
import { every, type Condition } from '@/lib/db/conditions';
import type { Reader, Transaction } from '@/lib/db/database';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import { readWhere } from '@/lib/db/table';
import { forgetFriendPictures } from '@/lib/photos/friendPictures';
import type { Services } from '@/lib/services';
import { friendMealsTable, type SharedReview } from './tables';

export const readFollowedIds = async (db: Reader): Promise<string[]> =>
  (await db.all<{ id: string }>('SELECT id FROM friends WHERE following ORDER BY id')).map(({ id }) => id);

/** A private place was shown only through these meals, so it goes with the last of them. */
export async function dropPrivatePlaces(tx: Transaction, meals: readonly SharedReview[]): Promise<void> {
  const dropped = await tx.run(
    `DELETE FROM seenPlaces
     WHERE id IN ${ANY_OF} AND source <> 'provider' AND id NOT IN (SELECT placeId FROM friendMeals)`,
    [anyOf(meals.map(({ place }) => place.id))],
  );
  if (dropped > 0) tx.touch('seenPlaces');
}

/** Takes friends' meals off the phone, and returns them so that their pictures can follow. */
export async function dropMeals(tx: Transaction, which: Condition): Promise<SharedReview[]> {
  const meals = await readWhere(tx, friendMealsTable, which.sql, which.params);
  if (meals.length === 0) return [];
  const ids = meals.map(({ id }) => id);
  for (const table of ['friendMeals', 'reactions'] as const) {
    await tx.run(`DELETE FROM ${table} WHERE id IN ${ANY_OF}`, [anyOf(ids)]);
    tx.touch(table, ids);
  }
  await dropPrivatePlaces(tx, meals);
  return meals;
}

/** Removes the cached files of these photos, and of everyone who is not followed. */
export async function dropPictures(services: Services, photos: readonly PhotoRef[] = []): Promise<void> {
  const owners = new Set(await readFollowedIds(services.db));
  const withdrawn = new Set(photos.map(({ pictureId }) => pictureId));
  await forgetFriendPictures(services, (ownerId, pictureId) => !owners.has(ownerId) || withdrawn.has(pictureId));
}

/** Leaves nothing of other people on the phone. */
export async function clearPeopleCache(services: Services): Promise<void> {
  await services.db.write(async (tx) => {
    await dropMeals(tx, every());
    for (const table of ['friends', 'reactions', 'suggestions'] as const) {
      await tx.run(`DELETE FROM ${table}`);
      tx.touch(table);
    }
  });
  await dropPictures(services);
}
