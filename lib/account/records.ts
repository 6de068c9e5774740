import type { Person } from '@/lib/base/types';
import type { Reader, Transaction } from '@/lib/db/database';
import { defineTable, putRecords, readById, readWhere } from '@/lib/db/table';
import type { Login } from './login';

/** An account as this device knows it. */
export interface Account {
  id: string;
  email: string;
  /** Null, like the display name, until the profile is claimed. */
  handle: string | null;
  displayName: string | null;
  avatarKey: string | null;
  hasLogin: boolean;
  /** The journal on the screens is theirs. That outlasts signing out. */
  ownsJournal: boolean;
}

export const accountsTable = defineTable<Account>('accounts', {
  id: 'plain',
  email: 'plain',
  handle: 'plain',
  displayName: 'plain',
  avatarKey: 'plain',
  hasLogin: 'flag',
  ownsJournal: 'flag',
});

/** The one with the login comes first, then the journal's owner. */
export const readAccounts = (db: Reader): Promise<Account[]> =>
  readWhere(db, accountsTable, 'true ORDER BY hasLogin DESC, ownsJournal DESC');

/** The account whose login this device holds. */
export const readCurrentAccount = async (db: Reader): Promise<Account | null> =>
  (await readWhere(db, accountsTable, 'hasLogin'))[0] ?? null;

export const personOf = ({ id, handle, displayName, avatarKey }: Account): Person | null =>
  handle === null ? null : { id, handle, displayName: displayName ?? handle, avatarKey };

export async function recordLogin(tx: Transaction, { id, email }: Login, person: Person | null): Promise<void> {
  const known = await readById(tx, accountsTable, id);
  const blank = { handle: null, displayName: null, avatarKey: null, ownsJournal: false };
  await putRecords(tx, accountsTable, [{ ...blank, ...known, ...person, id, email, hasLogin: true }]);
}
