import { fetchProfile, rememberProfile } from '@/lib/account/profile';
import { readAccounts, readCurrentAccount } from '@/lib/account/records';
import { closeAccount, fetchStanding } from '@/lib/account/standing';
import type { Services } from '@/lib/services';
import { leaveAccount } from './accountExit';
import { forgetDeletedAccount } from './accountRemoval';

/** Signs the device out if its login has gone: revoked, or left behind by a backup. Says whether it had. */
export async function noticeLostLogin(services: Services): Promise<boolean> {
  const lost = (await services.remote?.hasLogin()) === false && (await readCurrentAccount(services.db)) !== null;
  if (lost) await leaveAccount(services);
  return lost;
}

/** Brings the database and secure storage into step at launch, without the network. */
export async function resumeAccount(services: Services): Promise<void> {
  const { db, identity, remote } = services;
  if (!remote) return;
  const account = await readCurrentAccount(db);
  identity.accountId = account?.handle ? account.id : null;
  if (account) await noticeLostLogin(services);
  // The keychain outlives a reinstall, and a sign-in that was left half-way.
  else await remote.forgetLogin();
}

/** Catches up with what other devices did to the account. Says whether it has been deleted. */
export async function checkAccount(services: Services): Promise<boolean> {
  const account = (await readAccounts(services.db)).find(({ hasLogin, ownsJournal }) => hasLogin || ownsJournal);
  if (!account) return false;
  const standing = await fetchStanding(services, account.id);

  if (standing === 'open') {
    const person = account.hasLogin && account.handle && (await fetchProfile(services, account.id));
    if (person) await rememberProfile(services, person);
    return false;
  }
  if (standing === 'closing') {
    if (!account.hasLogin) return false;
    await closeAccount(services, account.id);
  }
  await forgetDeletedAccount(services, account.id);
  return true;
}
