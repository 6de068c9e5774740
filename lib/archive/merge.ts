import { groupBy } from '@/lib/base/collections';
import { fold } from '@/lib/base/text';
import type { List, PlaceFacts, Review } from '@/lib/base/types';
import type { Transaction } from '@/lib/db/database';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import { readWhere, saveEdits } from '@/lib/db/table';
import { listEntriesTable, listsTable, photosTable, placesTable, reviewsTable } from '@/lib/db/tables';
import { entryId } from '@/lib/lists/entries';
import { readLists } from '@/lib/lists/lists';
import { keepPlaces } from '@/lib/places/records';
import type { ArchivedPhoto, ArchivedReview, Rows } from './format';
import { localRows, pairTwins, putNewer } from './matching';

export const COUNTED = [
  'meals',
  'updated',
  'photos',
  'lists',
  'listed',
  'alreadyHere',
  'deletedMeals',
  'deletedLists',
] as const;

/** Ids and not counts, because every part of an export holds the lists. */
export type Merged = Record<(typeof COUNTED)[number], string[]>;

export interface MergeOptions {
  /** Also bring back the meals and lists that were deleted on this phone after the export. */
  revive: boolean;
  newId(): string;
}

const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);
const alive = <T>(rows: readonly T[]) => rows.map((row) => ({ ...row, deletedAt: null }));

/** Returns the rows with each place under the id that it has here. */
async function mergePlaces(tx: Transaction, rows: Rows): Promise<Rows> {
  const local = await localRows(tx, placesTable, rows.places);
  const strangers = rows.places.filter(({ id, source }) => !local.has(id) && source !== 'provider');
  const namesakes = await readWhere(
    tx,
    placesTable,
    `deletedAt IS NULL AND source != 'provider' AND name IN ${ANY_OF}`,
    [anyOf(strangers.map(({ name }) => name))],
  );
  const twins = pairTwins<PlaceFacts>(strangers, local, namesakes, ({ name, lat, lng, address }) =>
    [name, lat, lng, address].join('\n'),
  );

  const places = rows.places.filter(({ id }) => !twins.has(id));
  await putNewer(tx, placesTable, alive(places), local);
  await keepPlaces(tx, alive(places.filter(({ id }) => local.get(id)?.deletedAt)));
  const placed = <T extends { placeId: string }>(row: T): T => ({
    ...row,
    placeId: twins.get(row.placeId) ?? row.placeId,
  });
  return { ...rows, reviews: rows.reviews.map(placed), listEntries: rows.listEntries.map(placed) };
}

/** Deleting a meal is final for its id, so it comes back under a new one, and for its owner's eyes only. */
async function reviveMeals(tx: Transaction, reviews: ArchivedReview[], photos: ArchivedPhoto[], newId: () => string) {
  const photosOf = groupBy(photos, ({ reviewId }) => reviewId);
  const meals = reviews.map((review) => {
    const id = newId();
    const originals = photosOf.get(review.id) ?? [];
    const copies = originals.map((photo) => ({ ...photo, id: newId(), reviewId: id }));
    const cover = copies.find((_, index) => originals[index].id === review.coverPhotoId);
    return { review: { ...review, id, audience: 'private' as const, coverPhotoId: cover?.id ?? null }, copies };
  });
  const copies = meals.flatMap((meal) => meal.copies);
  await saveEdits(tx, reviewsTable, alive(meals.map(({ review }) => review)));
  await saveEdits(tx, photosTable, toUpload(copies));
  return copies;
}

const toUpload = (photos: ArchivedPhoto[]) =>
  alive(photos).map((photo) => ({ ...photo, remoteKey: null, uploadState: 'pending' as const }));

async function mergeMeals(tx: Transaction, { reviews, photos }: Rows, { revive, newId }: MergeOptions) {
  const local = await localRows(tx, reviewsTable, reviews);
  const twins = pairTwins<Pick<Review, 'id' | 'createdAt' | 'visitedOn'>>(
    reviews.filter(({ id }) => local.get(id)?.deletedAt !== null),
    local,
    await tx.all(`SELECT id, createdAt, visitedOn FROM reviews WHERE deletedAt IS NULL AND createdAt IN ${ANY_OF}`, [
      anyOf(reviews.map(({ createdAt }) => createdAt)),
    ]),
    ({ createdAt, visitedOn }) => `${createdAt} ${visitedOn}`,
  );
  const byFate = groupBy(
    reviews.filter(({ id }) => !twins.has(id)),
    ({ id }) => (local.get(id)?.deletedAt ? 'deleted' : 'kept'),
  );
  const [deleted = [], kept = []] = [byFate.get('deleted'), byFate.get('kept')];

  // Meals from another account, or from before there was one, were never meant for these followers.
  const { accountId } = tx.identity;
  const discreet = kept.map((review) =>
    accountId === null || review.ownerId === accountId ? review : { ...review, audience: 'private' as const },
  );
  const written = await putNewer(tx, reviewsTable, alive(discreet), local);

  const keptIds = new Set(idsOf(kept));
  const keptPhotos = photos.filter(({ reviewId }) => keptIds.has(reviewId));
  const localPhotos = await localRows(tx, photosTable, keptPhotos);
  const undeleted = keptPhotos.filter(({ id }) => !localPhotos.get(id)?.deletedAt);
  const writtenPhotos = await putNewer(tx, photosTable, toUpload(undeleted), localPhotos);

  const revived = revive ? deleted : [];
  const revivedPhotos = await reviveMeals(tx, revived, photos, newId);
  const changed = new Set(idsOf([...written, ...deleted]));
  return {
    meals: idsOf([...written.filter(({ id }) => !local.has(id)), ...revived]),
    updated: idsOf(written.filter(({ id }) => local.has(id))),
    photos: idsOf([...writtenPhotos, ...revivedPhotos]),
    alreadyHere: idsOf(reviews).filter((id) => !changed.has(id)),
    deletedMeals: revive ? [] : idsOf(deleted),
  };
}

async function mergeLists(tx: Transaction, { lists, listEntries }: Rows, { revive }: MergeOptions) {
  const local = await localRows(tx, listsTable, lists);
  const absent = lists.filter(({ id }) => local.get(id)?.deletedAt !== null);
  const twins = pairTwins<Pick<List, 'id' | 'name'>>(absent, local, await readLists(tx), ({ name }) => fold(name));
  const unpaired = alive(lists.filter(({ id }) => !twins.has(id)));
  const written = await putNewer(tx, listsTable, unpaired, local);
  const deleted = unpaired.filter((list) => local.get(list.id)?.deletedAt && !written.includes(list));
  const deletedIds = new Set(idsOf(deleted));

  const entries = listEntries.map((entry) => {
    const listId = twins.get(entry.listId) ?? entry.listId;
    return { ...entry, id: entryId(listId, entry.placeId), listId, removedAt: null };
  });
  const kept = entries.filter(({ listId }) => !deletedIds.has(listId));
  const writtenEntries = await putNewer(tx, listEntriesTable, kept, await localRows(tx, listEntriesTable, kept));

  const revived = revive ? deleted : [];
  const revivedEntries = revive ? entries.filter(({ listId }) => deletedIds.has(listId)) : [];
  await saveEdits(tx, listsTable, revived);
  await saveEdits(tx, listEntriesTable, revivedEntries);
  return {
    lists: idsOf([...written, ...revived]),
    listed: idsOf([...writtenEntries, ...revivedEntries]),
    deletedLists: revive ? [] : [...deletedIds],
  };
}

/** Adds what is missing, and takes what is newer. It never removes anything. */
export async function mergeJournal(tx: Transaction, archived: Rows, options: MergeOptions): Promise<Merged> {
  const rows = await mergePlaces(tx, archived);
  return { ...(await mergeMeals(tx, rows, options)), ...(await mergeLists(tx, rows, options)) };
}
