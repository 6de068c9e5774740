import type { Person } from '@/lib/base/types';
import type { Services } from '@/lib/services';
import { personOf, readCurrentAccount } from './records';

export interface AccountState {
  status: 'unconfigured' | 'signedOut' | 'needsProfile' | 'signedIn';
  /** Set only when signed in. */
  me: Person | null;
  email: string | null;
}

/** From the device alone, so that an offline launch keeps the user signed in. */
export async function readAccountState({ db, remote }: Services): Promise<AccountState> {
  if (!remote) return { status: 'unconfigured', me: null, email: null };
  const account = await readCurrentAccount(db);
  if (!account) return { status: 'signedOut', me: null, email: null };
  const me = personOf(account);
  return { status: me ? 'signedIn' : 'needsProfile', me, email: account.email };
}
