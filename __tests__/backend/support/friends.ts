import { createHash, randomInt } from 'node:crypto';
import { writeMeal } from '@/dev/sync/meals';
import { checkContacts } from '@/lib/people/contactMatching';
import { follow } from '@/lib/people/follows';
import { pastedContacts } from '@/lib/people/pastedContacts';
import { fetchWallPage, readWall, type WallQuery } from '@/lib/people/wall';
import { openPhone, sync, type Phone } from './phones';

export const personOn = (phone: Phone) => phone.account.person;

export async function followerOf(...authors: Phone[]) {
  const reader = await openPhone();
  for (const author of authors) await follow(reader, personOn(author));
  return reader;
}

export async function share(author: Phone, recipe?: Parameters<typeof writeMeal>[1]) {
  const meal = await writeMeal(author, recipe);
  await sync(author);
  return meal;
}

/** The first page, fresh from the server. */
export async function wallOn(reader: Phone, query?: WallQuery) {
  const { next } = await fetchWallPage(reader, query);
  return readWall(reader.db, query, next);
}

export const dishesOn = async (reader: Phone, query?: WallQuery) =>
  (await wallOn(reader, query)).map(({ dish }) => dish);

const sha256 = async (text: string) => createHash('sha256').update(text).digest('hex');

export const check = (phone: Phone, pasted: string, country = 'GB', onProgress?: (share: number) => void) =>
  checkContacts(phone, { book: pastedContacts(pasted), country, sha256, onProgress });

/** So that a number is nobody else's on a server that other runs have used. */
export const someDigits = (count: number) => String(randomInt(10 ** (count - 1), 10 ** count));
