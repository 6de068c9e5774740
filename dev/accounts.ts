import { randomBytes } from 'node:crypto';
import { signInWithPassword, signUp } from '@/lib/account/login';
import type { ProfileInput } from '@/lib/account/profile';
import type { Person } from '@/lib/base/types';
import { completeProfile, enterAccount } from '@/lib/boot/accountEntry';
import { ensureStarterList } from '@/lib/lists/lists';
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
  const services = { ...(await openNodeServices(parts)), remote };
  await services.db.write(ensureStarterList);
  return { services };
}

/** A login and a handle that nobody has yet. */
export function inventLogin(): Login & { handle: string } {
  const handle = `t${randomBytes(6).toString('hex')}`;
  return { handle, email: `${handle}@dishmanac.test`, password: randomBytes(12).toString('hex') };
}

/** Signs a device in as the app does. `shareBacklog` answers the question about earlier meals. */
export async function signInDevice(
  services: Services,
  { email, password }: Login,
  shareBacklog = false,
): Promise<void> {
  const login = await signInWithPassword(services, email, password);
  if (!login) throw new Error(`${email} is not confirmed.`);
  await enterAccount(services, login, async () => shareBacklog);
}

type Details = Partial<Login & ProfileInput & { shareBacklog: boolean }>;

/** Makes an account on this device through ordinary sign-up. */
export async function signUpOn(services: ConnectedServices, details: Details = {}): Promise<AccountDevice> {
  const { email, password, handle, displayName = handle, shareBacklog = false } = { ...inventLogin(), ...details };
  const login = await signUp(services, email, password);
  if (!login) throw new Error('The local server must have enable_confirmations = false.');
  await enterAccount(services, login, async () => shareBacklog);
  const person = await completeProfile(services, { handle, displayName }, async () => shareBacklog);
  return { services, person, email, password };
}

/** A throw-away account with a handle, signed in on a new device. */
export async function signUpDevice(options: DeviceParts & Details = {}): Promise<AccountDevice> {
  return signUpOn((await signedOutDevice(options)).services, options);
}

/** The same account, signed in on one more device. */
export async function anotherDevice(account: AccountDevice, parts: DeviceParts = {}): Promise<AccountDevice> {
  const { services } = await signedOutDevice(parts);
  await signInDevice(services, account);
  return { ...account, services };
}
