import { clearAvatars } from '@/lib/account/avatars';
import { readCurrentAccount } from '@/lib/account/records';
import type { Transaction } from '@/lib/db/database';
import { clearInboxCache } from '@/lib/inbox/cache';
import { clearPeopleCache } from '@/lib/people/cache';
import type { Services } from '@/lib/services';
import { forgetSyncState, resetSync, withSyncPaused } from '@/lib/sync/control';

/** What the server showed one account must not be there for the next, or for nobody. */
async function clearCaches(services: Services): Promise<void> {
  await resetSync(services);
  await clearPeopleCache(services);
  await clearInboxCache(services);
  await clearAvatars(services);
}

/** Changes who is signed in, or whose journal is on the screens, in one transaction that sync cannot come between. */
export const changeAccount = (services: Services, change: (tx: Transaction) => Promise<void>): Promise<void> =>
  withSyncPaused(services, async () => {
    const { db, identity } = services;
    const before = identity.accountId;
    // The app may have been killed between the last sign-out and its clearing.
    if (!before) await clearCaches(services);
    try {
      await db.write(async (tx) => {
        // Nothing made during the change, such as a fresh starter list, belongs to whoever is leaving.
        identity.accountId = null;
        await change(tx);
        await forgetSyncState(tx);
        const account = await readCurrentAccount(tx);
        identity.accountId = account?.handle ? account.id : null;
      });
    } catch (error) {
      identity.accountId = before;
      throw error;
    }
    if (before && before !== identity.accountId) await clearCaches(services);
  });
