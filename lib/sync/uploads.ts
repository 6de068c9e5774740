import { readById } from '@/lib/db/table';
import { picturePath, picturesTable } from '@/lib/photos/pictures';
import { isRefusal, Refusal } from '@/lib/remote/calls';
import { uploadJpeg } from '@/lib/remote/objects';
import { applyReply } from './apply';
import { throwIfCut, untilCut, type Link } from './link';
import type { QueueItem } from './queue';
import { BUCKET, callServer, isLoginRefusal, objectName, removeLeftovers } from './server';

/** So many refusals in a row are the server's doing, and the photos behind them need not be sent to learn that. */
const REFUSALS_IN_A_ROW = 3;

const TOO_LARGE_OR_NO_JPEG = ['413', '415'];

async function upload(link: Link, item: QueueItem): Promise<void> {
  const { db, files, remote, account, device } = link;
  const pictureId = String(item.edition);
  const key = `${account}/${item.id}/${pictureId}.jpg`;

  for (const size of ['small', 'full'] as const) {
    const bytes = await files.read(picturePath(pictureId, size)).catch(() => null);
    if (!bytes) return device.queue.noteRefusal([item], 'photo');
    await untilCut(link, () => uploadJpeg(remote, BUCKET, objectName(key, size), bytes));
  }

  const { width = null, height = null } = (await readById(db, picturesTable, pictureId)) ?? {};
  const reply = await device.rowsInTurn(async () => {
    const finished = await callServer(link, 'finish_upload', { photo: item.id, picture: pictureId, width, height });
    await applyReply(link, finished);
    return finished;
  });
  const held = reply.rows.photos?.[0];
  if (!held || (held.picture_id === pictureId && !held.remote_key)) throw new Refusal(409, 'incomplete', key);
  await removeLeftovers(link, reply);
}

/** A failed upload is recorded on its photo, which then leaves the queue until the user retries. */
async function markFailed(link: Link): Promise<void> {
  const failed = link.device.queue.failed().filter(({ kind }) => kind === 'uploads');
  if (failed.length === 0) return;
  await link.db.write(async (tx) => {
    for (const { id, edition } of failed) {
      await tx.run(`UPDATE photos SET uploadState = 'failed' WHERE id = ? AND pictureId = ? AND remoteKey IS NULL`, [
        id,
        edition,
      ]);
      tx.touch('photos', [id]);
    }
  });
}

/** Uploads every photo that is due, one at a time. A meal saved meanwhile goes ahead of an older backlog. */
export async function uploadPhotos(link: Link): Promise<void> {
  const { queue } = link.device;
  let refusals = 0;
  for (;;) {
    throwIfCut(link);
    await queue.reconcile(link.account);
    await markFailed(link);
    const due = queue.due().filter(({ kind }) => kind === 'uploads');
    if (due.length === 0) return;
    if (refusals === REFUSALS_IN_A_ROW) return queue.noteRefusal(due).then(() => markFailed(link));
    try {
      await upload(link, due[0]);
      refusals = 0;
    } catch (error) {
      if (!isRefusal(error) || isLoginRefusal(error)) throw error;
      const hopeless = [error.code, String(error.status)].some((code) => TOO_LARGE_OR_NO_JPEG.includes(code));
      await queue.noteRefusal([due[0]], hopeless ? 'photo' : undefined);
      if (!hopeless) refusals++;
    }
  }
}
