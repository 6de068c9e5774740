import { ANY_OF, anyOf } from '@/lib/db/driver';
import type { Services } from '@/lib/services';

export const FRIENDS_FOLDER = 'friends';

const MOST_BYTES = 100 * 2 ** 20;

/** Keeps a friend's photo for offline use. The oldest go once the cache is full. */
export async function cacheFriendPicture({ db, files }: Services, path: string, bytes: Uint8Array): Promise<void> {
  // Each file is listed before it is written and unlisted after it is removed, so none escapes the count.
  const overflow = await db.write(async (tx) => {
    await tx.run('INSERT OR REPLACE INTO friendPictures VALUES (?, ?)', [path, bytes.length]);
    return tx.all<{ path: string }>(
      `SELECT path FROM (SELECT path, sum(bytes) OVER (ORDER BY rowid DESC) AS total FROM friendPictures)
       WHERE total > ?`,
      [MOST_BYTES],
    );
  });
  if (overflow.length > 0) {
    const oldest = overflow.map((row) => row.path);
    await files.remove(oldest);
    await db.write((tx) => tx.run(`DELETE FROM friendPictures WHERE path IN ${ANY_OF}`, [anyOf(oldest)]));
  }
  await files.write(path, bytes);
}

export async function clearFriendPictures({ db, files }: Services): Promise<void> {
  await files.remove(await files.list(FRIENDS_FOLDER));
  await db.write((tx) => tx.run('DELETE FROM friendPictures'));
}
