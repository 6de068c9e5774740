import { UserError } from '@/lib/base/errors';
import type { Person } from '@/lib/base/types';
import { isRefusal, needRemote, rpc, unwrap } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';
import { checked, displayNameRule, handleRule } from './rules';

/** As typed. With no display name, the handle stands in. */
export type ProfileInput = Pick<Person, 'handle' | 'displayName'>;

const PERSON = 'id, handle, displayName:display_name, avatarKey:avatar_key';

const profiles = (services: Services) => needRemote(services).from('users');

function columnsOf(input: ProfileInput) {
  const handle = checked(handleRule, input.handle);
  return { handle, display_name: checked(displayNameRule, input.displayName) || handle };
}

const isClash = (error: unknown) => isRefusal(error, '23505');

export const fetchProfile = (services: Services, id: string): Promise<Person | null> =>
  unwrap(profiles(services).select(PERSON).eq('id', id).maybeSingle<Person>());

/** The user's own handle counts as free. */
export const isHandleFree = (services: Services, typed: string, signal?: AbortSignal): Promise<boolean> =>
  rpc(needRemote(services), 'is_handle_free', { wanted: handleRule.read(typed) }, signal);

export async function claimProfile(services: Services, id: string, input: ProfileInput): Promise<Person> {
  try {
    const [person] = await unwrap(
      profiles(services)
        .insert({ id, ...columnsOf(input) })
        .select(PERSON),
    );
    return person;
  } catch (error) {
    if (!isClash(error)) throw error;
    // The clash may be with the user's own profile, claimed on another phone or before a lost reply.
    const claimed = await fetchProfile(services, id);
    if (!claimed) throw new UserError('account.invalid.handleTaken');
    return claimed;
  }
}

export async function rememberProfile({ db }: Services, { id, handle, displayName, avatarKey }: Person): Promise<void> {
  await db.write(async (tx) => {
    const changed = await tx.run(
      `UPDATE accounts SET (handle, displayName, avatarKey) = (?1, ?2, ?3)
       WHERE id = ?4 AND (handle, displayName, avatarKey) IS NOT (?1, ?2, ?3)`,
      [handle, displayName, avatarKey, id],
    );
    if (changed) tx.touch('accounts', [id]);
  });
}

export async function updateProfile(services: Services, id: string, columns: object): Promise<void> {
  const [person] = await unwrap(profiles(services).update(columns).eq('id', id).select(PERSON));
  if (!person) throw new UserError('account.signOut.lapsed');
  await rememberProfile(services, person);
}

export async function editProfile(services: Services, id: string, input: ProfileInput): Promise<void> {
  try {
    await updateProfile(services, id, columnsOf(input));
  } catch (error) {
    throw isClash(error) ? new UserError('account.invalid.handleTaken') : error;
  }
}
