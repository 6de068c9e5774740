import { Cancelled } from '@/lib/base/errors';
import { nudgePushes } from '@/lib/inbox/pushes';
import { isRefusal } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';
import { readCursor } from './apply';
import { openLink, type Link } from './link';
import { pull } from './pull';
import { push } from './push';
import { isLoginRefusal, removeLeftovers } from './server';
import { uploadPhotos } from './uploads';

export const syncRows = (link: Link): Promise<void> =>
  link.device.rowsInTurn(async () => {
    const pushed = await push(link).catch(async (error) => {
      // A server that takes nothing may still have something to give.
      if (isRefusal(error) && !isLoginRefusal(error)) await pull(link);
      throw error;
    });
    if (pushed) nudgePushes(link);
    const upToDate = pushed !== null && pushed.version === (await readCursor(link.db, link.account));
    await removeLeftovers(link, upToDate ? pushed : await pull(link));
  });

export const syncPhotos = (link: Link): Promise<void> => link.device.uploadsInTurn(() => uploadPhotos(link));

/** Pushes, pulls and uploads what is due. Does nothing while signed out or paused, and throws if the server is out of reach. */
export async function syncOnce(services: Services): Promise<void> {
  const link = openLink(services);
  if (!link) return;
  try {
    await syncRows(link);
    await syncPhotos(link);
  } catch (error) {
    if (!(error instanceof Cancelled)) throw error;
  }
}
