import type { Photo } from '@/lib/base/types';
import type { Transaction } from '@/lib/db/database';
import { readWhere, saveEdits } from '@/lib/db/table';
import { photosTable } from '@/lib/db/tables';
import type { Draft } from './draft';

/** Writes only what this edit changed, so that photos which another phone added, edited or deleted meanwhile stay so. */
export async function savePhotos(tx: Transaction, { reviewId, photos, opened }: Draft): Promise<void> {
  const stored = new Map(
    (await readWhere(tx, photosTable, 'reviewId = ? AND deletedAt IS NULL', [reviewId])).map((photo) => [
      photo.id,
      photo,
    ]),
  );
  const openedWith = new Map(opened?.photos.map(({ id, pictureId }) => [id, pictureId]));
  const edits: Photo[] = [];

  photos.forEach(({ id, pictureId }, position) => {
    const row = stored.get(id);
    stored.delete(id);
    if (openedWith.get(id) !== pictureId && row?.pictureId !== pictureId) {
      edits.push({ id, reviewId, position, pictureId, remoteKey: null, uploadState: 'pending', deletedAt: null });
    } else if (row && row.position !== position) edits.push({ ...row, position });
  });

  let nextPosition = photos.length;
  for (const row of stored.values()) {
    edits.push(openedWith.has(row.id) ? { ...row, deletedAt: tx.clock.now() } : { ...row, position: nextPosition++ });
  }
  await saveEdits(tx, photosTable, edits);
}
