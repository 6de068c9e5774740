import { adoptJournal, countBacklog } from '@/lib/account/adoption';
import { showJournalOf } from '@/lib/account/aside';
import type { Login } from '@/lib/account/login';
import { claimProfile, fetchProfile, type ProfileInput } from '@/lib/account/profile';
import { readAccounts, readCurrentAccount, recordLogin } from '@/lib/account/records';
import { fetchStanding } from '@/lib/account/standing';
import { UserError } from '@/lib/base/errors';
import type { Person } from '@/lib/base/types';
import type { Services } from '@/lib/services';
import { changeAccount } from './accountChange';
import { forgetDeletedAccount } from './accountRemoval';

/** Whether followers may see the meals that were written with no account. */
export type AskToShare = (meals: number) => Promise<boolean>;

/** A deleted account's journal is free to join another, if it is on the screens or was set aside for the same address. */
async function releaseDeletedJournals(services: Services, login: Login): Promise<void> {
  for (const account of await readAccounts(services.db)) {
    if (account.id === login.id || !(account.ownsJournal || account.email === login.email)) continue;
    if ((await fetchStanding(services, account.id)) === 'gone') await forgetDeletedAccount(services, account.id);
  }
}

async function join(services: Services, login: Login, person: Person, askToShare: AskToShare): Promise<Person> {
  await releaseDeletedJournals(services, login);
  const meals = await countBacklog(services.db);
  const share = meals > 0 && (await askToShare(meals));
  await changeAccount(services, async (tx) => {
    await recordLogin(tx, login, person);
    await showJournalOf(tx, login.id);
    await adoptJournal(tx, login.id, share);
  });
  return person;
}

/** Takes the device into an account whose login it has just been given. Null if that account has no profile yet. */
export async function enterAccount(services: Services, login: Login, askToShare: AskToShare): Promise<Person | null> {
  const person = await fetchProfile(services, login.id);
  if (person) return join(services, login, person, askToShare);
  await services.db.write((tx) => recordLogin(tx, login, null));
  return null;
}

export async function completeProfile(
  services: Services,
  input: ProfileInput,
  askToShare: AskToShare,
): Promise<Person> {
  const account = await readCurrentAccount(services.db);
  if (!account) throw new UserError('account.signOut.lapsed');
  return join(services, account, await claimProfile(services, account.id, input), askToShare);
}
