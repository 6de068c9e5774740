import { isUserError } from '@/lib/base/errors';
import type { PhotoSize } from '@/lib/base/types';
import { isRefusal, rpc, unwrap } from '@/lib/remote/calls';
import { untilCut, type Link } from './link';
import { learnServerTime } from './serverTime';
import type { Reply } from './wire';

export const BUCKET = 'photos';

const SLOWEST_PACE = 1 / 256;
const BRISK_MS = 3_000;

export const objectName = (remoteKey: string, size: PhotoSize): string =>
  size === 'small' ? remoteKey.replace('.jpg', '.small.jpg') : remoteKey;

/** Batches shrink after a call runs out of time, so that a weak signal is slow and not stuck. */
export const batchSize = ({ device }: Link, full: number): number => Math.ceil(full * device.pace);

/** The server objects to who is asking. That is no change's fault, so it counts against none. */
export const isLoginRefusal = (error: unknown): boolean =>
  (isRefusal(error) && error.status === 401) || isRefusal(error, 'wrong_account', 'account_gone');

export async function callServer<T extends Reply>(link: Link, name: string, args: object): Promise<T> {
  const { remote, account, signal, clock, device } = link;
  const askedAt = clock.now();
  try {
    const reply = await untilCut(link, () => rpc<T>(remote, name, { account, ...args }, signal));
    if (clock.now() - askedAt < BRISK_MS) device.pace = Math.min(1, device.pace * 2);
    await learnServerTime(link, askedAt, reply.now);
    return reply;
  } catch (error) {
    // 57014 is the database's own time limit.
    if (isUserError(error, 'errors.tooSlow') || isRefusal(error, '57014'))
      device.pace = Math.max(SLOWEST_PACE, device.pace / 4);
    throw error;
  }
}

/** The server names these in every reply until they are gone, so a refusal needs no record. */
export async function removeLeftovers(link: Link, { leftovers }: Reply): Promise<void> {
  if (leftovers.length === 0) return;
  try {
    await untilCut(link, () => unwrap(link.remote.storage.from(BUCKET).remove(leftovers)));
  } catch (error) {
    if (!isRefusal(error)) throw error;
  }
}
