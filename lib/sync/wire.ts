import type { Instant, Stored } from '@/lib/base/types';
import type { Table } from '@/lib/db/table';
import { listEntriesTable, listsTable, photosTable, placesTable, reviewsTable } from '@/lib/db/tables';

/** Parents first: rows are pushed in this order. */
export const KINDS = ['places', 'reviews', 'photos', 'lists', 'listEntries'] as const;
export type Kind = (typeof KINDS)[number];

export type SyncedRecord = Stored<{ id: string }>;

export const TABLES: Record<Kind, Table<SyncedRecord>> = {
  places: placesTable,
  reviews: reviewsTable,
  photos: photosTable,
  lists: listsTable,
  listEntries: listEntriesTable,
};

/** A row under the server's column names. */
export interface WireRow {
  id: string;
  updated_at: Instant;
  device_id: string;
  [column: string]: unknown;
}

export type WireRows = Partial<Record<Kind, WireRow[] | null>>;

/** What every sync call answers with. */
export interface Reply {
  rows: WireRows;
  /** With these rows, a device that had everything up to `previous` has everything up to `version`. */
  previous: number;
  version: number;
  /** Objects that no photo shows any more. */
  leftovers: string[];
  now: Instant;
}

const DEVICE_ONLY = ['folded', 'dirty', 'ownerId', 'uploadState'];
const NO_ID = '00000000-0000-0000-0000-000000000000';

// A tombstone comes with its content purged, and the device's columns take no null.
const BLANKS: Record<string, string> = { placeId: NO_ID, pictureId: NO_ID, visitedOn: '1970-01-01' };

const NAMES = Object.fromEntries(
  KINDS.map((kind) => [
    kind,
    TABLES[kind].columns
      .filter((field) => !DEVICE_ONLY.includes(field))
      .map((field) => ({ field, column: field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`) })),
  ]),
);

export function toWire(kind: Kind, record: SyncedRecord): WireRow {
  const row: WireRow = { id: record.id, updated_at: record.updatedAt, device_id: record.deviceId };
  for (const { field, column } of NAMES[kind]) row[column] = record[field as keyof SyncedRecord];
  return row;
}

export function fromWire(kind: Kind, row: WireRow, ownerId: string): SyncedRecord {
  const record: SyncedRecord & Record<string, unknown> = {
    id: row.id,
    updatedAt: row.updated_at,
    deviceId: row.device_id,
    ownerId,
    dirty: false,
  };
  for (const { field, column } of NAMES[kind]) record[field] = row[column] ?? BLANKS[field] ?? null;
  if (kind === 'photos') record.uploadState = row.remote_key ? 'uploaded' : 'pending';
  return record;
}
