import { derivedId } from '@/lib/base/ids';
import type { Place } from '@/lib/base/types';
import type { Transaction } from '@/lib/db/database';
import { putRecords, readWhere, type Table } from '@/lib/db/table';
import { listEntriesTable, listsTable, photosTable, placesTable, reviewsTable } from '@/lib/db/tables';
import type { FileStore } from '@/lib/device/ports';
import { entryId } from '@/lib/lists/entries';
import { STARTER_LIST_ID } from '@/lib/lists/lists';
import { picturePath, picturesTable } from '@/lib/photos/pictures';
import { pictureFiles } from '@/lib/photos/store';
import type { DraftPhoto } from '@/lib/reviews/draft';
import { forgetWork, keepWork, readWorkInProgress } from '@/lib/reviews/workInProgress';
import { touchJournal } from './aside';

type Renew = (id: string) => string;

/**
 * The server's copies have gone. A small copy becomes a picture of its own, since it is now the best there is.
 * Returns what stands in for each incomplete picture: that new one, or nothing.
 */
async function salvagePictures(tx: Transaction, files: FileStore, renew: Renew): Promise<Map<string, string | null>> {
  const incomplete = await readWhere(tx, picturesTable, `state IN ('remote', 'preview')`);
  const previews = incomplete.filter(({ state }) => state === 'preview');
  for (const { id } of previews) {
    const jpeg = await files.read(picturePath(id, 'small'));
    for (const path of pictureFiles(renew(id))) await files.write(path, jpeg);
  }
  await putRecords(
    tx,
    picturesTable,
    previews.map((picture) => ({ ...picture, id: renew(picture.id), state: 'ready' })),
  );
  return new Map(incomplete.map(({ id, state }) => [id, state === 'preview' ? renew(id) : null]));
}

/** Rewrites every row, tombstones too, as a row that nobody owns and that has never been sent. */
async function rewrite<T extends { id: string }>(tx: Transaction, table: Table<T>, change: (row: T) => T | T[]) {
  const rows = (await readWhere(tx, table, 'true')).flatMap(change);
  await tx.run(`DELETE FROM ${table.name}`);
  await putRecords(
    tx,
    table,
    rows.map((row) => ({ ...row, ownerId: null, dirty: true })),
  );
}

/**
 * Gives the journal of a deleted account new ids and no owner, so that it can join another. Every device works out
 * the same new ids, so two phones that both kept the journal merge again without twins.
 */
export async function releaseJournal(tx: Transaction, files: FileStore, accountId: string): Promise<void> {
  const renew: Renew = (id) => derivedId('released', accountId, id);
  const isOwn = (place: Place) => place.source !== 'provider' && place.sharedBy === null;
  const ownPlaces = new Set((await readWhere(tx, placesTable, 'true')).filter(isOwn).map(({ id }) => id));
  const renewPlace: Renew = (id) => (ownPlaces.has(id) ? renew(id) : id);
  const renewList: Renew = (id) => (id === STARTER_LIST_ID ? id : renew(id));
  const renewCover = (id: string | null) => id && renew(id);

  const standIns = await salvagePictures(tx, files, renew);
  const renewPhoto = <T extends DraftPhoto>(photo: T): T[] => {
    const standIn = standIns.get(photo.pictureId);
    return standIn === null
      ? []
      : [{ ...photo, id: renew(photo.id), pictureId: standIn ?? photo.pictureId, remoteKey: null }];
  };

  await rewrite(tx, placesTable, (place) => ({ ...place, id: renewPlace(place.id) }));
  await rewrite(tx, listsTable, (list) => ({ ...list, id: renewList(list.id) }));
  await rewrite(tx, listEntriesTable, (entry) => {
    const [listId, placeId] = [renewList(entry.listId), renewPlace(entry.placeId)];
    return { ...entry, id: entryId(listId, placeId), listId, placeId };
  });
  await rewrite(tx, reviewsTable, (review) => ({
    ...review,
    id: renew(review.id),
    placeId: renewPlace(review.placeId),
    coverPhotoId: renewCover(review.coverPhotoId),
  }));
  await rewrite(tx, photosTable, (photo) =>
    renewPhoto({
      ...photo,
      reviewId: renew(photo.reviewId),
      uploadState: 'pending' as const,
      // A stand-in loses to the same photo from a phone that holds it in full.
      updatedAt: photo.updatedAt - Number(standIns.has(photo.pictureId)),
    }),
  );

  for (const draft of (await readWorkInProgress(tx)).reverse()) {
    await forgetWork(tx, draft.reviewId);
    await keepWork(tx, {
      ...draft,
      reviewId: renew(draft.reviewId),
      place: draft.place && { ...draft.place, id: renewPlace(draft.place.id) },
      photos: draft.photos.flatMap(renewPhoto),
      coverPhotoId: renewCover(draft.coverPhotoId),
      opened: draft.opened && { ...draft.opened, photos: draft.opened.photos.flatMap(renewPhoto) },
    });
  }

  touchJournal(tx);
}
