import { settings } from '@/constants/settings';
import { loginStorage } from '@/lib/account/loginStorage';
import { readAccountState, type AccountState } from '@/lib/account/state';
import { createSignal } from '@/lib/base/signal';
import { secureStorage } from '@/lib/device/secureStorage';
import { createRemote, type Remote } from '@/lib/remote/client';
import type { Services } from '@/lib/services';
import { resumeAccount } from './accountCheck';

let state: AccountState = { status: 'unconfigured', me: null, email: null };
const changed = createSignal<AccountState>();

export const accountState = (): AccountState => state;
export const onAccountChange = changed.listen;

export function openRemote(): Remote | null {
  const { supabaseUrl: url, supabaseKey: key } = settings;
  return url && key ? createRemote({ url, key, storage: loginStorage(secureStorage) }) : null;
}

/** Picks up where the last launch left off. It never waits on the network. */
export async function restoreAccount(services: Services): Promise<void> {
  const publish = async () => changed.emit((state = await readAccountState(services)));
  // A keychain that will not open must not keep the user from their journal.
  await resumeAccount(services).catch(console.warn);
  await publish();
  services.db.onChange((changes) => changes.has('accounts') && void publish());
}
