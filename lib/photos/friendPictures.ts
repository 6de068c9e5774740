import type { PhotoSize } from '@/lib/base/types';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import type { Services } from '@/lib/services';

const FOLDER = 'friends';
const MOST_BYTES = 100 * 2 ** 20;

export const friendPicturePath = (ownerId: string, pictureId: string, size: PhotoSize): string =>
  `${FOLDER}/${ownerId}/${pictureId}.${size}.jpg`;

async function remove({ db, files }: Services, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  await files.remove(paths);
  await db.write((tx) => tx.run(`DELETE FROM friendPictures WHERE path IN ${ANY_OF}`, [anyOf(paths)]));
}

/** Keeps a friend's photo for offline use. The oldest go once the cache is full. */
export async function cacheFriendPicture(services: Services, path: string, bytes: Uint8Array): Promise<void> {
  // Each file is listed before it is written and unlisted after it is removed, so none escapes the count.
  const overflow = await services.db.write(async (tx) => {
    await tx.run('INSERT OR REPLACE INTO friendPictures VALUES (?, ?)', [path, bytes.length]);
    return tx.all<{ path: string }>(
      `SELECT path FROM (SELECT path, sum(bytes) OVER (ORDER BY rowid DESC) AS total FROM friendPictures)
       WHERE total > ?`,
      [MOST_BYTES],
    );
  });
  await remove(
    services,
    overflow.map((row) => row.path),
  );
  await services.files.write(path, bytes);
}

export async function forgetFriendPictures(
  services: Services,
  unwanted: (ownerId: string, pictureId: string) => boolean = () => true,
): Promise<void> {
  const paths = (await services.files.list(FOLDER)).filter((path) => {
    const [, ownerId, pictureId] = path.split(/[/.]/);
    return unwanted(ownerId, pictureId);
  });
  await remove(services, paths);
}
