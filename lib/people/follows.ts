import { fold } from '@/lib/base/text';
import type { Person } from '@/lib/base/types';
import { condition } from '@/lib/db/conditions';
import type { Reader, Transaction } from '@/lib/db/database';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import { putRecords, readById, readWhere } from '@/lib/db/table';
import { nudgePushes } from '@/lib/inbox/pushes';
import type { Services } from '@/lib/services';
import { dropMeals, dropPictures } from './cache';
import { change, fetchAndKeep } from './server';
import { friendsTable, type Friend } from './tables';

type Ties = Omit<Friend, keyof Person>;

const CIRCLES = { followers: 'followsMe', following: 'following', blocked: 'blocked' } as const;
export type Circle = keyof typeof CIRCLES;

const NO_TIES: Ties = { following: false, followsMe: false, blocked: false };

/** Everyone with a follow in either direction, by name. */
export const readFriends = (db: Reader): Promise<Friend[]> =>
  readWhere(db, friendsTable, 'following OR followsMe ORDER BY folded');

export const readCircle = (db: Reader, circle: Circle, typed = ''): Promise<Friend[]> =>
  readWhere(db, friendsTable, `${CIRCLES[circle]} AND instr(folded, ?) ORDER BY folded`, [fold(typed)]);

export const readFriend = (db: Reader, id: string): Promise<Friend | null> => readById(db, friendsTable, id);

export const readFriendCounts = (db: Reader): Promise<{ followers: number; following: number } | null> =>
  db.first('SELECT total(followsMe) AS followers, total(following) AS following FROM friends');

/** Stores how the user stands with these people, and drops the meals of anyone no longer followed. */
export async function keepFriends(tx: Transaction, friends: readonly Friend[]): Promise<void> {
  await putRecords(tx, friendsTable, friends);
  await dropMeals(tx, condition('authorId NOT IN (SELECT id FROM friends WHERE following)'));
  // Someone who is unfollowed or unblocked later does not come back as a suggestion.
  await tx.run('UPDATE suggestions SET dismissed = 1 WHERE id IN (SELECT id FROM friends WHERE following OR blocked)');
  tx.touch('friends');
  tx.touch('suggestions');
}

export async function refreshFriends(services: Services): Promise<void> {
  await fetchAndKeep(services, 'my_people', {}, async (tx, friends: Friend[]) => {
    await tx.run(`DELETE FROM friends WHERE id NOT IN ${ANY_OF}`, [anyOf(friends.map(({ id }) => id))]);
    await keepFriends(tx, friends);
  });
  await dropPictures(services);
}

async function changeTies(services: Services, person: Person, call: string, ties: Partial<Ties>): Promise<void> {
  const { id, handle, displayName, avatarKey } = person;
  await change(services, call, { person: id });
  await services.db.write(async (tx) => {
    const known = (await readFriend(tx, id)) ?? { id, handle, displayName, avatarKey, ...NO_TIES };
    await keepFriends(tx, [{ ...known, ...ties }]);
  });
  await dropPictures(services);
}

export async function follow(services: Services, person: Person): Promise<void> {
  await changeTies(services, person, 'follow_person', { following: true, blocked: false });
  nudgePushes(services);
}

export const unfollow = (services: Services, person: Person): Promise<void> =>
  changeTies(services, person, 'unfollow_person', { following: false });

export const removeFollower = (services: Services, person: Person): Promise<void> =>
  changeTies(services, person, 'remove_follower', { followsMe: false });

export const block = (services: Services, person: Person): Promise<void> =>
  changeTies(services, person, 'block_person', { ...NO_TIES, blocked: true });

export const unblock = (services: Services, person: Person): Promise<void> =>
  changeTies(services, person, 'unblock_person', { blocked: false });
