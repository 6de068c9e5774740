import type { Reader, Transaction } from '@/lib/db/database';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import { putRecords } from '@/lib/db/table';
import { throwIfCut, type Link } from './link';
import { fromWire, KINDS, TABLES, type Kind, type Reply, type WireRow } from './wire';

/** For a row of `photos`: its picture's files are on this phone, or are being made here. */
export const PICTURE_ON_PHONE = `EXISTS (
  SELECT 1 FROM pictures WHERE pictures.id = photos.pictureId AND +state IN ('arriving', 'rendering', 'ready'))`;

export async function readCursor(db: Reader, account: string): Promise<number> {
  const row = await db.first<{ version: number }>('SELECT version FROM syncCursors WHERE accountId = ?', [account]);
  return row?.version ?? 0;
}

/** An unsent edit to a meal that was deleted elsewhere may go on as a draft, so its photos are offered again too. */
async function offerPhotosAgain(tx: Transaction, reviews: readonly WireRow[]): Promise<void> {
  const deleted = reviews.filter((review) => review.deleted_at !== null).map(({ id }) => id);
  if (deleted.length === 0) return;
  const offered = await tx.run(
    `UPDATE photos SET dirty = 1 WHERE deletedAt IS NULL AND ${PICTURE_ON_PHONE}
       AND reviewId IN (SELECT id FROM reviews WHERE +dirty AND deletedAt IS NULL AND id IN ${ANY_OF})`,
    [anyOf(deleted)],
  );
  if (offered > 0) tx.touch('photos');
}

async function notePictures(tx: Transaction, photos: readonly WireRow[]): Promise<void> {
  const shown = photos.filter((photo) => photo.picture_id !== null);
  const added = await tx.run(
    `INSERT INTO pictures (id, state, width, height, createdAt)
     SELECT value ->> 0, 'remote', value ->> 1, value ->> 2, 0 FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET width = excluded.width, height = excluded.height
       WHERE width IS NULL AND excluded.width IS NOT NULL`,
    [JSON.stringify(shown.map((photo) => [photo.picture_id, photo.width, photo.height]))],
  );
  if (added > 0)
    tx.touch(
      'pictures',
      shown.map((photo) => String(photo.picture_id)),
    );
}

// A row with unsent changes is left alone. Pushing it settles which version wins, and brings that one back.
async function takeRows(tx: Transaction, kind: Kind, rows: readonly WireRow[], account: string): Promise<void> {
  const unsent = await tx.all<{ id: string }>(`SELECT id FROM ${kind} WHERE +dirty AND id IN ${ANY_OF}`, [
    anyOf(rows.map(({ id }) => id)),
  ]);
  const kept = new Set(unsent.map(({ id }) => id));
  const taken = rows.filter(({ id }) => !kept.has(id));
  await putRecords(
    tx,
    TABLES[kind],
    taken.map((row) => fromWire(kind, row, account)),
  );
  if (kind === 'photos') await notePictures(tx, taken);
}

/** Takes in a reply's rows and moves the cursor, in one transaction. `settle` first clears the marks of what was sent. */
export function applyReply(link: Link, reply: Reply, settle?: (tx: Transaction) => Promise<void>): Promise<void> {
  const { db, account } = link;
  return db.write(async (tx) => {
    throwIfCut(link);
    await offerPhotosAgain(tx, reply.rows.reviews ?? []);
    await settle?.(tx);
    for (const kind of KINDS) {
      const rows = reply.rows[kind];
      if (rows?.length) await takeRows(tx, kind, rows, account);
    }
    if ((await readCursor(tx, account)) === reply.previous)
      await tx.run('INSERT OR REPLACE INTO syncCursors VALUES (?, ?)', [account, reply.version]);
  });
}
