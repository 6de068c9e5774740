import type { Stored } from '@/lib/base/types';
import type { Reader, Transaction } from '@/lib/db/database';
import { putRecords, readByIds, type Table } from '@/lib/db/table';
import type { Stamp } from './format';

type Row = Stored<{ id: string }>;
type Archived = Stamp & { id: string };

export async function localRows<T extends Row>(
  db: Reader,
  table: Table<T>,
  rows: readonly { id: string }[],
): Promise<Map<string, T>> {
  const found = await readByIds(
    db,
    table,
    rows.map(({ id }) => id),
  );
  return new Map(found.map((row) => [row.id, row]));
}

/**
 * Pairs archived rows with rows that are here under another id, as they are once a journal has left an account, or
 * when two phones each made the same list. No row is paired twice.
 */
export function pairTwins<T extends { id: string }>(
  archived: readonly T[],
  sameIds: ReadonlyMap<string, unknown>,
  candidates: readonly T[],
  likeness: (row: T) => string,
): Map<string, string> {
  const unpaired = new Map(candidates.filter(({ id }) => !sameIds.has(id)).map((row) => [likeness(row), row.id]));
  const twins = new Map<string, string>();
  for (const row of unpaired.size > 0 ? archived : []) {
    const twinId = unpaired.get(likeness(row));
    if (!twinId) continue;
    twins.set(row.id, twinId);
    unpaired.delete(likeness(row));
  }
  return twins;
}

/**
 * Writes the rows that are missing here or newer than ours, and returns them. They keep their old stamps, so that
 * syncing them can never undo a later edit made on another phone.
 */
export async function putNewer<T extends Row, A extends Archived & Omit<T, 'ownerId' | 'dirty'>>(
  tx: Transaction,
  table: Table<T>,
  rows: readonly A[],
  local: ReadonlyMap<string, T>,
): Promise<A[]> {
  const newer = rows.filter(({ id, updatedAt }) => updatedAt > (local.get(id)?.updatedAt ?? -1));
  const ownerOf = (id: string) => local.get(id)?.ownerId ?? tx.identity.accountId;
  await putRecords<Row>(
    tx,
    table,
    newer.map((row) => ({ ...row, ownerId: ownerOf(row.id), dirty: true })),
  );
  return newer;
}
