import { noteWorkOwner } from '@/lib/account/adoption';
import { discardSyncedJournal } from '@/lib/account/aside';
import { endLogin } from '@/lib/account/login';
import { readCurrentAccount } from '@/lib/account/records';
import { UserError } from '@/lib/base/errors';
import { cleanUpPictures } from '@/lib/photos/cleanUp';
import type { Services } from '@/lib/services';
import { isAllSynced } from '@/lib/sync/status';
import { changeAccount } from './accountChange';

/** The device's side of signing out. It needs no network. */
export const leaveAccount = (services: Services, removeJournal = false): Promise<void> =>
  changeAccount(services, async (tx) => {
    const account = await readCurrentAccount(tx);
    if (account?.ownsJournal) await noteWorkOwner(tx, account.id);
    await tx.run('DELETE FROM accounts WHERE handle IS NULL');
    await tx.run('UPDATE accounts SET hasLogin = 0');
    tx.touch('accounts');
    if (account?.ownsJournal && removeJournal) await discardSyncedJournal(tx, account.id);
  });

/** Works offline. The journal can be removed only once the server has all of it. */
export async function signOut(services: Services, { removeJournal = false } = {}): Promise<void> {
  if (removeJournal && !(await isAllSynced(services))) throw new UserError('account.signOut.notAllSynced');
  await leaveAccount(services, removeJournal);
  await endLogin(services);
  if (removeJournal) await cleanUpPictures(services);
}
