import { chunk } from '@/lib/base/collections';
import { Cancelled, throwIfCancelled, UserError } from '@/lib/base/errors';
import type { PhotoRef, PhotoSize } from '@/lib/base/types';
import { readById } from '@/lib/db/table';
import { cacheFriendPicture, friendPicturePath } from '@/lib/photos/friendPictures';
import { picturePath, picturesTable } from '@/lib/photos/pictures';
import { isRefusal, needRemote } from '@/lib/remote/calls';
import { downloadObject } from '@/lib/remote/objects';
import type { Services } from '@/lib/services';
import { deviceSync } from './link';
import { BUCKET, objectName } from './server';

const AT_ONCE = 3;

/** The account's photos that are on the server and not yet whole on this phone. */
export const STILL_TO_DOWNLOAD = `
  pictures CROSS JOIN photos ON photos.pictureId = pictures.id
  WHERE state IN ('remote', 'preview') AND ownerId = ?1 AND remoteKey IS NOT NULL AND deletedAt IS NULL`;

/** However many views ask for a file, it is fetched once. */
function once(services: Services, path: string, job: () => Promise<void>): Promise<void> {
  const { downloads } = deviceSync(services);
  const running = downloads.get(path) ?? job().finally(() => downloads.delete(path));
  downloads.set(path, running);
  return running;
}

async function download(services: Services, remoteKey: string, size: PhotoSize): Promise<Uint8Array> {
  const { accountId } = services.identity;
  const bytes = await downloadObject(needRemote(services), BUCKET, objectName(remoteKey, size));
  if (services.identity.accountId !== accountId) throw new Cancelled();
  return bytes;
}

async function keepOwnPicture(services: Services, pictureId: string, remoteKey: string, size: PhotoSize) {
  const { db, files } = services;
  const path = picturePath(pictureId, size);
  if (size === 'full') await keepOwnPicture(services, pictureId, remoteKey, 'small');
  await once(services, path, async () => {
    if (!(await files.exists(path))) await files.write(path, await download(services, remoteKey, size));
    const [from, to] = size === 'small' ? ['remote', 'preview'] : ['preview', 'ready'];
    const picture = await readById(db, picturesTable, pictureId);
    // The photo was deleted, or the phone erased, while the file was on its way.
    if (!picture) return files.remove([path]);
    if (picture.state !== from) return;
    await db.write(async (tx) => {
      await tx.run('UPDATE pictures SET state = ? WHERE id = ? AND state = ?', [to, pictureId, from]);
      tx.touch('pictures', [pictureId]);
    });
  });
}

/** The relative path of anyone's photo, downloaded first if it is not on this phone. */
export async function fetchPicture(services: Services, photo: PhotoRef, size: PhotoSize): Promise<string> {
  const { db, files, identity } = services;
  const { pictureId, remoteKey } = photo;
  const ownPath = picturePath(pictureId, size);
  if (!remoteKey || !identity.accountId) {
    if (await files.exists(ownPath)) return ownPath;
    throw new UserError('sync.photoNotHere');
  }

  const [owner] = remoteKey.split('/');
  // The Inbox can show the user's own photo before its row has been pulled. Until then it is cached like a friend's.
  if (owner === identity.accountId && (await readById(db, picturesTable, pictureId))) {
    await keepOwnPicture(services, pictureId, remoteKey, size);
    return ownPath;
  }

  const path = friendPicturePath(owner, pictureId, size);
  await once(services, path, async () => {
    if (!(await files.exists(path)))
      await cacheFriendPicture(services, path, await download(services, remoteKey, size));
  });
  return path;
}

/**
 * Brings every one of the user's own photos onto this phone: all the small copies first, newest first. A photo that
 * the server refuses holds up no other, and is thrown at the end. Progress counts whole photos.
 */
export async function downloadAllPictures(
  services: Services,
  onProgress?: (done: number, total: number) => void,
  signal?: AbortSignal,
): Promise<void> {
  const photos = await services.db.all<PhotoRef & { state: string }>(
    `SELECT pictureId, remoteKey, state FROM ${STILL_TO_DOWNLOAD}
     ORDER BY (SELECT visitedOn FROM reviews WHERE id = reviewId) DESC, reviewId, position`,
    [services.identity.accountId],
  );
  const refusals: unknown[] = [];
  let done = 0;
  onProgress?.(done, photos.length);

  for (const size of ['small', 'full'] as const) {
    const wanted = photos.filter(({ state }) => size === 'full' || state === 'remote');
    for (const group of chunk(wanted, AT_ONCE)) {
      throwIfCancelled(signal);
      for (const outcome of await Promise.allSettled(group.map((photo) => fetchPicture(services, photo, size)))) {
        if (outcome.status === 'fulfilled') continue;
        if (!isRefusal(outcome.reason)) throw outcome.reason;
        refusals.push(outcome.reason);
      }
      if (size === 'full') onProgress?.((done += group.length), photos.length);
    }
  }
  if (refusals.length > 0) throw refusals[0];
}
