import type { Transaction } from '@/lib/db/database';
import { ANY_OF, anyOf, type SqlRow } from '@/lib/db/driver';
import { PICTURE_ON_PHONE } from './apply';
import type { Link } from './link';
import type { QueueItem } from './queue';
import { KINDS, TABLES, toWire, type Kind, type WireRow, type WireRows } from './wire';

const NEWS_FOR_MS = 7 * 24 * 3_600_000;

const EXTRA_COLUMNS: Partial<Record<Kind, string>> = {
  reviews: ', id IN backlog AS inBacklog',
  photos: `, ${PICTURE_ON_PHONE} AS onPhone, (SELECT dirty FROM reviews WHERE id = reviewId) AS reviewUnsent,
    photos.deletedAt = (SELECT deletedAt FROM reviews WHERE id = reviewId) AS withReview`,
};

function pack({ identity, clock }: Link, kind: Kind, stored: SqlRow): WireRow {
  const row = toWire(kind, TABLES[kind].decode(stored));
  if (kind === 'photos') Object.assign(row, { on_phone: stored.onPhone === 1, with_review: stored.withReview === 1 });
  // A restored meal keeps the stamp and the device of the edit that made it.
  if (kind === 'reviews')
    row.is_news =
      !stored.inBacklog &&
      row.device_id === identity.deviceId &&
      row.updated_at > clock.now() + clock.serverOffset - NEWS_FOR_MS;
  return row;
}

/** The account's queued rows as they now stand. A photo never travels ahead of its review. */
export async function readBatch(link: Link, items: readonly QueueItem[]): Promise<WireRows> {
  const batch: WireRows = {};
  for (const kind of KINDS) {
    const ids = items.filter((item) => item.kind === kind).map(({ id }) => id);
    if (ids.length === 0) continue;
    const stored = await link.db.all(
      `SELECT * ${EXTRA_COLUMNS[kind] ?? ''} FROM ${kind} WHERE id IN ${ANY_OF} AND +dirty AND +ownerId = ?`,
      [anyOf(ids), link.account],
    );
    const reviews = new Set<unknown>(batch.reviews?.map(({ id }) => id));
    const ready = stored.filter((row) => !row.reviewUnsent || reviews.has(row.reviewId));
    if (ready.length > 0) batch[kind] = ready.map((row) => pack(link, kind, row));
  }
  return batch;
}

/** A mark clears only if the row did not change in flight. */
export async function clearMarks(tx: Transaction, kind: Kind, sent: readonly WireRow[]): Promise<void> {
  if (sent.length === 0) return;
  await tx.run(
    `UPDATE ${kind} SET dirty = 0
     WHERE rowid IN (
       SELECT held.rowid FROM json_each(?) sent CROSS JOIN ${kind} held
       ON held.id = sent.value ->> 0 AND updatedAt = sent.value ->> 1 AND deviceId = sent.value ->> 2)`,
    [JSON.stringify(sent.map((row) => [row.id, row.updated_at, row.device_id]))],
  );
  tx.touch(
    kind,
    sent.map(({ id }) => id),
  );
}

/** A review whose id is another account's, as after restoring their archive, goes on under the id it was given. */
export async function followRename(tx: Transaction, renamed: readonly { id: string; to: string }[]): Promise<void> {
  if (renamed.length === 0) return;
  const ids = renamed.map(({ id }) => id);
  await tx.run(`DELETE FROM reviews WHERE NOT dirty AND id IN ${ANY_OF}`, [anyOf(ids)]);
  await tx.run(
    `UPDATE photos SET reviewId = renamed.value ->> 'to' FROM json_each(?) renamed
     WHERE reviewId = renamed.value ->> 'id' AND deletedAt IS NULL`,
    [JSON.stringify(renamed)],
  );
  await tx.run(`INSERT OR IGNORE INTO backlog SELECT value FROM json_each(?)`, [anyOf(renamed.map(({ to }) => to))]);
  tx.touch('reviews', ids);
  tx.touch('photos');
}
