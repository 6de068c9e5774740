import { UserError } from '@/lib/base/errors';
import type { Jpeg, JpegSize } from '@/lib/device/jpegSizes';
import type { Services } from '@/lib/services';
import { withoutMetadata } from './jpegMetadata';
import { picturePath } from './pictures';

/** The full copy, then the small one that cards and grids draw. */
export const PICTURE_SIZES: readonly JpegSize[] = [
  { longestSide: 2048, quality: 0.82 },
  { longestSide: 1440, pixels: 720 * 540, quality: 0.72 },
];

export const pictureFiles = (pictureId: string): string[] => [
  picturePath(pictureId, 'full'),
  picturePath(pictureId, 'small'),
];

/** Writes the copies made for `PICTURE_SIZES`, and only then marks the picture ready. */
export async function storePicture({ db, files }: Services, pictureId: string, [full, small]: Jpeg[]): Promise<void> {
  try {
    await files.write(picturePath(pictureId, 'full'), withoutMetadata(full.bytes));
    await files.write(picturePath(pictureId, 'small'), withoutMetadata(small.bytes));
  } catch (cause) {
    throw new UserError('photos.noSpace', {}, { cause });
  }
  const stillWanted = await db.write((tx) => {
    tx.touch('pictures', [pictureId]);
    return tx.run(`UPDATE pictures SET state = 'ready', sourceName = NULL, width = ?, height = ? WHERE id = ?`, [
      full.width,
      full.height,
      pictureId,
    ]);
  });
  if (!stillWanted) await files.remove(pictureFiles(pictureId));
}
