import type { Instant, PhotoSize } from '@/lib/base/types';
import type { Reader, Transaction } from '@/lib/db/database';
import { anyOf } from '@/lib/db/driver';
import { defineTable } from '@/lib/db/table';
import type { PhotoEdits } from './edits';

/**
 * - `arriving`: only the picked file is stored, still to be re-encoded.
 * - `rendering`: `edits` are still to be applied to the picture `baseId`.
 * - `remote`: no file is on this device yet. `preview`: only the small copy is.
 * - `ready`: both files are here, and they never change. No other state may leave the phone.
 */
export type PictureState = 'arriving' | 'rendering' | 'remote' | 'preview' | 'ready' | 'unreadable';

/** The pixels behind a photo. It stands apart from the review, so that work on it can outlast saving or a restart. */
export interface Picture {
  id: string;
  state: PictureState;
  sourceName: string | null;
  baseId: string | null;
  edits: PhotoEdits | null;
  width: number | null;
  height: number | null;
  createdAt: Instant;
}

export const picturesTable = defineTable<Picture>('pictures', {
  id: 'plain',
  state: 'plain',
  sourceName: 'plain',
  baseId: 'plain',
  edits: 'json',
  width: 'plain',
  height: 'plain',
  createdAt: 'plain',
});

export const PICTURES_FOLDER = 'pictures';

export const picturePath = (pictureId: string, size: PhotoSize): string =>
  `${PICTURES_FOLDER}/${pictureId}${size === 'small' ? '.small' : ''}.jpg`;

export const ARRIVALS_FOLDER = `${PICTURES_FOLDER}/arriving`;

/** The picked file as it came, EXIF and all. It is kept only until it has been re-encoded. */
export const arrivalPath = (pictureId: string): string => `${ARRIVALS_FOLDER}/${pictureId}`;

/** Replaces what `holder` keeps from being cleaned up. */
export async function holdPictures(tx: Transaction, holder: string, pictureIds: Iterable<string>): Promise<void> {
  await tx.run('DELETE FROM pictureHolds WHERE holder = ?', [holder]);
  await tx.run('INSERT OR IGNORE INTO pictureHolds SELECT ?, value FROM json_each(?)', [holder, anyOf(pictureIds)]);
  tx.touch('pictureHolds');
}

/** SQL for a row of `pictures`: a photo shows it, or something holds it. */
export const PICTURE_IN_USE = `(
  EXISTS (SELECT 1 FROM photos WHERE photos.pictureId = pictures.id AND photos.deletedAt IS NULL)
  OR pictures.id IN (SELECT pictureId FROM pictureHolds))`;

/**
 * SQL for a row of `photos`, tombstones included: its picture files must be retained. Until a delete is pushed, the
 * server may still move the photo to a draft, and then this device must upload it.
 */
export const PHOTO_MAY_NEED_UPLOAD = '(dirty AND ownerId IS NOT NULL AND remoteKey IS NULL)';

/** Those of these pictures that are no longer waiting to be re-encoded. */
export async function readArrived(db: Reader, pictureIds: readonly string[]): Promise<Set<string>> {
  const arriving = await db.all<{ id: string }>(`SELECT id FROM pictures WHERE state = 'arriving'`);
  return new Set(pictureIds.filter((pictureId) => !arriving.some(({ id }) => id === pictureId)));
}
