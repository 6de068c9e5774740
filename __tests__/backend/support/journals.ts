import { anotherDevice } from '@/dev/accounts';
import { writeMeal } from '@/dev/sync/meals';
import { addToList } from '@/lib/lists/entries';
import { createList, STARTER_LIST_ID } from '@/lib/lists/lists';
import { picturePath } from '@/lib/photos/pictures';
import { downloadAllPictures } from '@/lib/sync/downloads';
import { syncOnce } from '@/lib/sync/run';

/** One of everything: a meal with photos, a draft, an "Only me" meal, and two lists. */
export async function writeJournal(services) {
  const meal = await writeMeal(services, { dish: 'Shakshuka', photos: ['pan', 'bread'] });
  await writeMeal(services, { dish: 'Half written', publish: false });
  await writeMeal(services, { dish: 'Midnight toast', audience: 'private' });
  const listId = services.newId();
  await services.db.write(async (tx) => {
    await createList(tx, listId, { name: 'Brunch', icon: 'cafe' });
    for (const id of [listId, STARTER_LIST_ID]) await addToList(tx, id, [{ place: meal.place, note: 'Go early' }]);
  });
  return { ...meal, listId };
}

/** What a user would say is in the journal, with no ids. */
export async function journalOn({ db, files }) {
  const photos = await db.all(`SELECT dish, pictureId, photos.id = coverPhotoId AS isCover FROM photos
    JOIN reviews ON reviews.id = reviewId WHERE photos.deletedAt IS NULL ORDER BY dish, position`);
  return {
    meals: await db.all(`SELECT dish, note, verdict, visitedOn, published, audience, createdAt, name AS place
      FROM reviews JOIN places ON places.id = placeId WHERE reviews.deletedAt IS NULL ORDER BY dish`),
    photos: await Promise.all(
      photos.map(async ({ pictureId, ...photo }) => ({
        ...photo,
        bytes: Buffer.from(await files.read(picturePath(pictureId, 'full'))).toString(),
      })),
    ),
    lists: await db.all(`SELECT lists.name, places.name AS place, note FROM lists
      LEFT JOIN listEntries ON listId = lists.id AND removedAt IS NULL LEFT JOIN places ON places.id = placeId
      WHERE lists.deletedAt IS NULL ORDER BY 1, 2`),
  };
}

/** The journal as a new phone receives it. */
export async function journalOf(account) {
  const { services } = await anotherDevice(account);
  await syncOnce(services);
  await downloadAllPictures(services);
  return journalOn(services);
}

export const dishesIn = (journal) => journal.meals.map(({ dish }) => dish);
