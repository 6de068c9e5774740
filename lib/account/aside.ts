import type { Transaction } from '@/lib/db/database';
import { listEntriesTable, listsTable, photosTable, placesTable, reviewsTable } from '@/lib/db/tables';
import { ensureStarterList, STARTER_LIST_ID } from '@/lib/lists/lists';
import { holdPictures, PHOTO_MAY_NEED_UPLOAD } from '@/lib/photos/pictures';

export const JOURNAL_TABLES = [placesTable, reviewsTable, photosTable, listsTable, listEntriesTable];

const OF_THEIR_REVIEWS = 'reviewId IN (SELECT id FROM reviews WHERE ownerId = ?1)';

// What was added to their meals and lists while signed out has no owner, and goes with its parent. Children come first.
const THEIRS = {
  photos: `ownerId = ?1 OR ${OF_THEIR_REVIEWS}`,
  workInProgress: `reviewId IN (SELECT reviewId FROM workOwners WHERE ownerId = ?1) OR ${OF_THEIR_REVIEWS}`,
  listEntries: `ownerId = ?1 OR listId IN (SELECT id FROM lists WHERE ownerId = ?1 AND id <> '${STARTER_LIST_ID}')`,
  reviews: 'ownerId = ?1',
  lists: 'ownerId = ?1',
};
const THEIR_PLACES = `(ownerId = ?1 OR id IN (
  SELECT placeId FROM reviewsAside WHERE keptFor = ?1 UNION SELECT placeId FROM listEntriesAside WHERE keptFor = ?1))`;

const holderFor = (ownerId: string) => `aside:${ownerId}`;

export function touchJournal(tx: Transaction): void {
  for (const { name } of JOURNAL_TABLES) tx.touch(name);
  tx.touch('workInProgress');
  tx.touch('accounts');
}

/** Moves the journal's owner's rows out of the live tables, so that no query has to ask whose a row is. */
async function setJournalAside(tx: Transaction): Promise<void> {
  const owner = await tx.first<{ id: string }>('SELECT id FROM accounts WHERE ownsJournal');
  if (!owner) return;
  const run = (sql: string) => tx.run(sql, [owner.id]);

  for (const [table, theirs] of Object.entries(THEIRS)) {
    await run(`INSERT INTO ${table}Aside SELECT ?1, * FROM ${table} WHERE ${theirs}`);
    await run(`DELETE FROM ${table} WHERE ${theirs}`);
  }
  // A place that both journals need is copied. The copy that stays is dated zero, so that it overwrites nothing.
  await run(`INSERT INTO placesAside SELECT ?1, * FROM places WHERE ${THEIR_PLACES}`);
  await run(`DELETE FROM places WHERE ${THEIR_PLACES}
             AND id NOT IN (SELECT placeId FROM reviews UNION SELECT placeId FROM listEntries)`);
  await run('UPDATE places SET ownerId = NULL, updatedAt = 0, dirty = 1 WHERE ownerId = ?');

  const photos = await tx.all<{ pictureId: string }>(
    `SELECT pictureId FROM photosAside WHERE keptFor = ? AND (deletedAt IS NULL OR ${PHOTO_MAY_NEED_UPLOAD})`,
    [owner.id],
  );
  await holdPictures(
    tx,
    holderFor(owner.id),
    photos.map(({ pictureId }) => pictureId),
  );
  await run('UPDATE accounts SET ownsJournal = 0 WHERE id = ?');
  await ensureStarterList(tx);
  touchJournal(tx);
}

async function emptyAside(tx: Transaction, ownerId: string): Promise<void> {
  for (const { name } of JOURNAL_TABLES) await tx.run(`DELETE FROM ${name}Aside WHERE keptFor = ?`, [ownerId]);
  await holdPictures(tx, holderFor(ownerId), []);
}

/** Puts this account's journal on the screens, in place of anyone else's. Rows with no owner stay where they are. */
export async function showJournalOf(tx: Transaction, ownerId: string): Promise<void> {
  if (await tx.first('SELECT 1 FROM accounts WHERE ownsJournal AND id = ?', [ownerId])) return;
  await setJournalAside(tx);
  const run = (sql: string) => tx.run(sql, [ownerId]);

  for (const { name, columns } of JOURNAL_TABLES) {
    await run(`INSERT OR REPLACE INTO ${name} (${columns.join()}) SELECT ${columns.join()} FROM ${name}Aside AS kept
               WHERE keptFor = ? AND NOT EXISTS (SELECT 1 FROM ${name} WHERE id = kept.id AND updatedAt > kept.updatedAt)`);
  }
  await run('INSERT OR IGNORE INTO workInProgress SELECT reviewId, draft FROM workInProgressAside WHERE keptFor = ?');
  await run('DELETE FROM workInProgressAside WHERE keptFor = ?');
  await emptyAside(tx, ownerId);
  await run('UPDATE accounts SET ownsJournal = 1 WHERE id = ?');
  touchJournal(tx);
}

/** Drops what the server can give back. Work in progress never syncs, so that alone stays set aside. */
export async function discardSyncedJournal(tx: Transaction, ownerId: string): Promise<void> {
  await setJournalAside(tx);
  await emptyAside(tx, ownerId);
  await tx.run('DELETE FROM accounts WHERE id = ? AND id NOT IN (SELECT keptFor FROM workInProgressAside)', [ownerId]);
}
