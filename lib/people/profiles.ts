import { isId } from '@/lib/base/ids';
import { fold, tidy } from '@/lib/base/text';
import type { Person } from '@/lib/base/types';
import { needRemote, rpc } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';
import { dropPictures } from './cache';
import { keepFriends } from './follows';
import { fetchAndKeep } from './server';
import type { Friend } from './tables';

export interface ProfileCounts {
  /** These two are for followers only. */
  meals: number | null;
  gems: number | null;
  followers: number;
  following: number;
}

export interface Profile extends Friend {
  /** Null for someone whom the user has blocked. */
  counts: ProfileCounts | null;
}

export const SHORTEST_SEARCH = 2;

/** "@Mara " as the start of a handle. */
export const handleSought = (typed: string): string => fold(tidy(typed)).replace(/^@ ?/, '').replace(/ /g, '_');

/** People whose handle begins with what was typed, an exact match first. */
export const findPeople = (services: Services, typed: string, signal?: AbortSignal): Promise<Person[]> =>
  rpc(needRemote(services), 'find_people', { prefix: handleSought(typed) }, signal);

/** Null if they have left or have blocked the user, and then nothing of them stays on the phone. */
export async function fetchProfile(services: Services, id: string): Promise<Profile | null> {
  if (!isId(id)) return null;
  const found = await fetchAndKeep(services, 'person_profile', { person: id }, async (tx, profile: Profile | null) => {
    if (!profile)
      for (const table of ['friends', 'suggestions']) await tx.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
    await keepFriends(tx, profile ? [profile] : []);
    return profile;
  });
  if (!found?.following) await dropPictures(services);
  return found;
}
