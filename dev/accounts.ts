import { randomBytes } from 'node:crypto';
import { accountsTable } from '@/lib/account/records';
import type { Person } from '@/lib/base/types';
import { putRecords } from '@/lib/db/table';
import { unwrap } from '@/lib/remote/calls';
import { createRemote, type Remote } from '@/lib/remote/client';
import type { Services } from '@/lib/services';
import { localSupabase } from './localSupabase';
import { memoryKeyValue, openNodeServices, type NodeParts } from './nodeServices';

export type ConnectedServices = Services & { remote: Remote };

/** `fetch` stands in for the device's network: to count requests, lose replies or go offline. */
export type DeviceParts = NodeParts & { fetch?: typeof fetch };

export interface Login {
  email: string;
  password: string;
}

export interface AccountDevice extends Login {
  services: ConnectedServices;
  person: Person;
}

/** A device under Node that talks to the local Supabase. */
export async function signedOutDevice({ fetch, ...parts }: DeviceParts = {}): Promise<{ services: ConnectedServices }> {
  const { url, anonKey } = localSupabase();
  const remote = parts.remote ?? createRemote({ url, key: anonKey, storage: memoryKeyValue(), fetch });
  return { services: { ...(await openNodeServices(parts)), remote } };
}

/** A login and a handle that nobody has yet. */
export function inventLogin(): Login & { handle: string } {
  const handle = `t${randomBytes(6).toString('hex')}`;
  return { handle, email: `${handle}@dishmanac.test`, password: randomBytes(12).toString('hex') };
}

async function remember(services: Services, person: Person, email: string) {
  const account = { ...person, email, hasLogin: true, ownsJournal: true, deleting: null };
  await services.db.write((tx) => putRecords(tx, accountsTable, [account]));
  services.identity.accountId = person.id;
}

/** A throw-away account with a handle, signed in on a new device. */
export async function signUpDevice(
  options: DeviceParts & Partial<Login & Pick<Person, 'handle' | 'displayName'>> = {},
): Promise<AccountDevice> {
  const { email, password, handle, displayName = handle, ...parts } = { ...inventLogin(), ...options };
  const { services } = await signedOutDevice(parts);
  const { user } = await unwrap(services.remote.auth.signUp({ email, password }));
  const person = { id: user!.id, handle, displayName, avatarKey: null };
  await unwrap(services.remote.from('users').insert({ handle, display_name: displayName }));
  await remember(services, person, email);
  return { services, person, email, password };
}

/** The same account, signed in on one more device. */
export async function anotherDevice(account: AccountDevice, parts: DeviceParts = {}): Promise<AccountDevice> {
  const { services } = await signedOutDevice(parts);
  await unwrap(services.remote.auth.signInWithPassword(account));
  await remember(services, account.person, account.email);
  return { ...account, services };
}
