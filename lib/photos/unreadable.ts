import { groupBy } from '@/lib/base/collections';
import type { Transaction } from '@/lib/db/database';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import { readByIds, readWhere, saveEdits } from '@/lib/db/table';
import { photosTable, reviewsTable } from '@/lib/db/tables';
import type { Services } from '@/lib/services';
import { PICTURE_IN_USE } from './pictures';

export interface Unreadable {
  pictureIds: string[];
  /** The files that the user has not been told about yet. */
  names: string[];
}

async function removeFromReviews(tx: Transaction, pictureIds: string[]): Promise<void> {
  const photos = await readWhere(
    tx,
    photosTable,
    `deletedAt IS NULL AND reviewId IN (SELECT reviewId FROM photos WHERE pictureId IN ${ANY_OF}) ORDER BY position, id`,
    [anyOf(pictureIds)],
  );
  const lost = photos.filter(({ pictureId }) => pictureIds.includes(pictureId));
  const byReview = groupBy(photos, ({ reviewId }) => reviewId);

  const recovered = (await readByIds(tx, reviewsTable, byReview.keys())).flatMap((review) => {
    const cover = lost.find(({ id }) => id === review.coverPhotoId);
    if (!cover) return [];
    const left = byReview.get(review.id)?.filter((photo) => !lost.includes(photo)) ?? [];
    const next = left.find(({ position }) => position > cover.position) ?? left.at(0);
    return [{ ...review, coverPhotoId: next?.id ?? null }];
  });
  const deletedAt = tx.clock.now();
  await saveEdits(
    tx,
    photosTable,
    lost.map((photo) => ({ ...photo, deletedAt })),
  );
  await saveEdits(tx, reviewsTable, recovered);
}

/** Takes files that turned out not to be images out of the meals that were saved with them. Each is named once. */
export async function dropUnreadable({ db }: Services): Promise<Unreadable> {
  const found = await db.all<{ id: string; sourceName: string | null }>(
    `SELECT id, sourceName FROM pictures
     WHERE state = 'unreadable' AND (sourceName IS NOT NULL OR ${PICTURE_IN_USE}) ORDER BY rowid`,
  );
  const pictureIds = found.map(({ id }) => id);
  if (found.length > 0) {
    await db.write(async (tx) => {
      await removeFromReviews(tx, pictureIds);
      await tx.run(`UPDATE pictures SET sourceName = NULL WHERE id IN ${ANY_OF}`, [anyOf(pictureIds)]);
    });
  }
  return { pictureIds, names: found.flatMap(({ sourceName }) => sourceName ?? []) };
}
