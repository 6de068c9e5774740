import type { Reader, Transaction } from '@/lib/db/database';
import { JOURNAL_TABLES, touchJournal } from './aside';

const BACKLOG = `ownerId IS NULL AND deletedAt IS NULL AND audience = 'followers'`;

/** How many meals the next account to sign in must choose an audience for. One marked "Only me" stays so. */
export async function countBacklog(db: Reader): Promise<number> {
  const [{ meals }] = await db.all<{ meals: number }>(
    `SELECT count(*) AS meals FROM reviews WHERE ${BACKLOG} AND published`,
  );
  return meals;
}

/** Rows with no owner join the account. They keep their stamps, so an old archive cannot overwrite newer edits. */
export async function adoptJournal(tx: Transaction, ownerId: string, shareBacklog: boolean): Promise<void> {
  if (!shareBacklog) await tx.run(`UPDATE reviews SET audience = 'private' WHERE ${BACKLOG}`);
  for (const { name } of JOURNAL_TABLES)
    await tx.run(`UPDATE ${name} SET ownerId = ?, dirty = 1 WHERE ownerId IS NULL`, [ownerId]);
  await tx.run('DELETE FROM workOwners');
  touchJournal(tx);
}

/** Work in progress has no owner of its own, so whoever signs out is noted beside it. */
export async function noteWorkOwner(tx: Transaction, ownerId: string): Promise<void> {
  await tx.run('INSERT OR REPLACE INTO workOwners SELECT reviewId, ? FROM workInProgress', [ownerId]);
}
