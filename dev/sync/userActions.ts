import type { Review } from '@/lib/base/types';
import { readWhere, saveEdits } from '@/lib/db/table';
import { listEntriesTable, photosTable, placesTable, reviewsTable } from '@/lib/db/tables';
import { addToList, removeFromList, undoRemoval } from '@/lib/lists/entries';
import { createList, deleteList, readLists, relabelList } from '@/lib/lists/lists';
import type { DraftAction } from '@/lib/reviews/draft';
import { deleteReview } from '@/lib/reviews/save';
import type { Services } from '@/lib/services';
import type { Random } from '../random';
import { editMeal, labelledPhoto, labelledPicture, writeMeal } from './meals';

/** `word` is used once in a run, so that every write can be told from every other. */
interface Turn {
  services: Services;
  random: Random;
  word: string;
}

async function photoChange({ services, random, word }: Turn, meal: Review): Promise<DraftAction> {
  const photos = await readWhere(services.db, photosTable, 'reviewId = ? AND deletedAt IS NULL ORDER BY pictureId', [
    meal.id,
  ]);
  const id = random.pick(photos)?.id;
  switch (id && random.below(5)) {
    case 1:
      return { type: 'removePhotos', ids: [id] };
    case 2:
      return { type: 'movePhoto', id, position: random.below(photos.length) };
    case 3:
    case 4:
      return { type: 'replacePicture', id, pictureId: await labelledPicture(services, word) };
    default:
      return { type: 'addPhotos', photos: [await labelledPhoto(services, word)] };
  }
}

async function changeMeals(turn: Turn): Promise<unknown> {
  const { services, random, word } = turn;
  const meals = await readWhere(
    services.db,
    reviewsTable,
    'deletedAt IS NULL AND placeId IN (SELECT id FROM places) ORDER BY dish, note, updatedAt',
  );
  const meal = random.pick(meals);
  const roll = random.below(10);
  if (!meal || (roll === 0 && meals.length < 3)) {
    const photos = [`${word}a`, `${word}b`].slice(random.below(3));
    return writeMeal(services, {
      dish: word,
      note: word,
      visitedOn: '2026-01-01',
      photos,
      publish: random.next() < 0.8,
    });
  }
  if (roll < 3) return deleteReview(services, meal.id);
  const photoChanges = roll < 7 ? [await photoChange(turn, meal)] : [];
  return editMeal(services, meal.id, { type: 'edit', fields: { note: word } }, ...photoChanges);
}

function changeListsAndPlaces({ services, random, word }: Turn): Promise<unknown> {
  return services.db.write<unknown>(async (tx) => {
    const list = random.pick(await readLists(tx));
    const place = random.pick(await readWhere(tx, placesTable, 'true ORDER BY id'));
    const entry = random.pick(await readWhere(tx, listEntriesTable, 'true ORDER BY placeId, listId'));
    const roll = random.below(8);
    if (roll === 0 && place) return saveEdits(tx, placesTable, [{ ...place, name: word }]);
    if (roll === 1 && list) return relabelList(tx, list.id, { name: word, icon: 'star' });
    if (roll === 2 && list) return deleteList(tx, list.id);
    if (roll < 5 && entry) return (entry.removedAt ? undoRemoval : removeFromList)(tx, entry.listId, [entry.placeId]);
    if (list && place) return addToList(tx, list.id, [{ place, note: word }]);
    return createList(tx, services.newId(), { name: word, icon: 'wine' });
  });
}

/** One thing that a user might do, through the code that the screens call. */
export const actAsUser = (turn: Turn): Promise<unknown> =>
  turn.random.next() < 0.75 ? changeMeals(turn) : changeListsAndPlaces(turn);
