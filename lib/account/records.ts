import type { Person } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import { defineTable, readWhere } from '@/lib/db/table';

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
  /** What the user chose for the journal, from when they confirmed deleting the account until that is done. */
  deleting: 'keepJournal' | 'erasePhone' | null;
}

export const accountsTable = defineTable<Account>('accounts', {
  id: 'plain',
  email: 'plain',
  handle: 'plain',
  displayName: 'plain',
  avatarKey: 'plain',
  hasLogin: 'flag',
  ownsJournal: 'flag',
  deleting: 'plain',
});

export const readAccounts = (db: Reader): Promise<Account[]> => readWhere(db, accountsTable, 'true');

/** The account whose login this device holds. */
export const readCurrentAccount = async (db: Reader): Promise<Account | null> =>
  (await readWhere(db, accountsTable, 'hasLogin'))[0] ?? null;

export const personOf = ({ id, handle, displayName, avatarKey }: Account): Person | null =>
  handle === null ? null : { id, handle, displayName: displayName ?? handle, avatarKey };
