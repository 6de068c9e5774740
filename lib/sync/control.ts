import type { Transaction } from '@/lib/db/database';
import { forgetFriendPictures } from '@/lib/photos/friendPictures';
import type { Services } from '@/lib/services';
import { deviceSync } from './link';

/** Cuts whatever sync is doing, and runs `job` while none of it can read or write the journal. */
export async function withSyncPaused<T>(services: Services, job: () => Promise<T>): Promise<T> {
  const device = deviceSync(services);
  device.pauses++;
  device.work.abort();
  try {
    await device.uploadsInTurn(() => device.rowsInTurn(async () => undefined));
    return await job();
  } finally {
    if (--device.pauses === 0) {
      device.work = new AbortController();
      device.resumed.emit();
    }
  }
}

/** For the transaction that takes an account's rows off this phone: its next sync pulls everything again. */
export async function forgetSyncState(tx: Transaction): Promise<void> {
  await tx.run('DELETE FROM syncCursors');
}

/** Forgets the cursor, the queue with its failures, and friends' photos. The rows' marks make the queue again. */
export async function resetSync(services: Services): Promise<void> {
  await services.db.write(forgetSyncState);
  await deviceSync(services).queue.clear();
  await forgetFriendPictures(services);
}

/** Gives every failed or waiting change a fresh 24 hours, starting now. */
export async function retryFailed(services: Services): Promise<void> {
  const { accountId } = services.identity;
  if (!accountId) return;
  const { queue } = deviceSync(services);
  await queue.reconcile(accountId);
  await queue.startAfresh();
  await services.db.write(async (tx) => {
    const revived = await tx.run(
      `UPDATE photos SET uploadState = 'pending'
       WHERE ownerId = ? AND remoteKey IS NULL AND deletedAt IS NULL AND uploadState = 'failed'`,
      [accountId],
    );
    if (revived > 0) tx.touch('photos');
  });
}
