import { calendarDate } from '@/lib/base/dates';
import { tidy } from '@/lib/base/text';
import type { Review } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import { readById, readByIds, readWhere, saveEdits } from '@/lib/db/table';
import { photosTable, reviewsTable } from '@/lib/db/tables';
import { picturesTable } from '@/lib/photos/pictures';
import { keepPlaces } from '@/lib/places/records';
import type { Services } from '@/lib/services';
import { reduceDraft, type Draft, type DraftPhoto } from './draft';
import { savePhotos } from './savePhotos';
import { problemsWith } from './validation';
import { forgetWork } from './workInProgress';

function withNewPhotoIds(draft: Draft, needsOne: (photo: DraftPhoto) => boolean, newId: () => string): Draft {
  const photos = draft.photos.map((photo) => (needsOne(photo) ? { ...photo, id: newId() } : photo));
  const coverAt = draft.photos.findIndex(({ id }) => id === draft.coverPhotoId);
  return { ...draft, photos, coverPhotoId: photos[coverAt]?.id ?? null };
}

/** Deleting is final, so whatever another phone deleted during this edit is saved under a new id. */
async function clearOfTombstones(db: Reader, draft: Draft, stored: Review | null, newId: () => string): Promise<Draft> {
  if (!stored) return draft;
  if (stored.deletedAt === null) {
    const edited = draft.photos.filter(
      ({ pictureId }) => !draft.opened?.photos.some((photo) => photo.pictureId === pictureId),
    );
    const rows = await readByIds(
      db,
      photosTable,
      edited.map(({ id }) => id),
    );
    return withNewPhotoIds(draft, ({ id }) => rows.some((row) => row.id === id && row.deletedAt !== null), newId);
  }
  const pictures = await readByIds(
    db,
    picturesTable,
    draft.photos.map(({ pictureId }) => pictureId),
  );
  const here = new Set(pictures.filter(({ state }) => state !== 'remote' && state !== 'preview').map(({ id }) => id));
  const gone = draft.photos.filter(({ pictureId }) => !here.has(pictureId)).map(({ id }) => id);
  const kept = reduceDraft(draft, { type: 'removePhotos', ids: gone });
  return { ...withNewPhotoIds(kept, () => true, newId), reviewId: newId(), opened: null };
}

/** Writes place, review and photos together, and returns the review's id. */
export async function saveReview(
  { db, clock, newId }: Services,
  edited: Draft,
  { publish }: { publish: boolean },
): Promise<string> {
  const [problem] = Object.values(problemsWith(edited, publish, calendarDate(clock.now())));
  const { place } = edited;
  if (problem || !place) throw problem;

  return db.write(async (tx) => {
    const stored = await readById(tx, reviewsTable, edited.reviewId);
    const draft = await clearOfTombstones(tx, edited, stored, newId);
    await keepPlaces(tx, [place]);
    await saveEdits(tx, reviewsTable, [
      {
        id: draft.reviewId,
        placeId: place.id,
        dish: tidy(draft.dish),
        note: tidy(draft.note),
        verdict: draft.verdict,
        visitedOn: draft.visitedOn,
        published: publish,
        audience: draft.audience,
        coverPhotoId: draft.coverPhotoId,
        createdAt: stored?.createdAt ?? clock.stamp(),
        deletedAt: null,
      },
    ]);
    await savePhotos(tx, draft);
    await forgetWork(tx, edited.reviewId);
    return draft.reviewId;
  });
}

export function changeReview(
  { db }: Services,
  id: string,
  changes: Partial<Pick<Review, 'verdict' | 'audience'>>,
): Promise<void> {
  return db.write(async (tx) => {
    const review = await readById(tx, reviewsTable, id);
    if (review?.deletedAt === null) await saveEdits(tx, reviewsTable, [{ ...review, ...changes }]);
  });
}

/** Leaves tombstones with no text in them. */
export function deleteReview({ db }: Services, id: string): Promise<void> {
  return db.write(async (tx) => {
    await forgetWork(tx, id);
    const review = await readById(tx, reviewsTable, id);
    if (review?.deletedAt !== null) return;
    const deletedAt = tx.clock.now();
    const photos = await readWhere(tx, photosTable, 'reviewId = ? AND deletedAt IS NULL', [id]);
    await saveEdits(tx, reviewsTable, [{ ...review, dish: '', note: '', coverPhotoId: null, deletedAt }]);
    await saveEdits(
      tx,
      photosTable,
      photos.map((photo) => ({ ...photo, deletedAt })),
    );
  });
}
