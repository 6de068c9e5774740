import { chunk } from '@/lib/base/collections';
import type { Instant, Stored } from '@/lib/base/types';
import type { Reader, Transaction } from './database';
import { ANY_OF, anyOf, type SqlRow, type SqlValue } from './driver';
import type { TableName } from './migrations';

export type Columns<T> = Record<keyof T & string, 'plain' | 'flag' | 'json'>;

/** How a record lies in SQLite. Columns are named like its fields. */
export interface Table<T> {
  name: TableName;
  columns: string[];
  encode(record: T): SqlValue[];
  decode(row: SqlRow): T;
}

interface Identified {
  id: string;
}

const ROWS_A_STATEMENT = 200;

/** `folded` gives the text that search looks in, for a table with a column of that name. */
export function defineTable<T extends Identified>(
  name: TableName,
  columns: Columns<T>,
  folded?: (record: T) => string,
): Table<T> {
  const fields = Object.keys(columns) as (keyof T & string)[];
  return {
    name,
    columns: folded ? [...fields, 'folded'] : fields,
    encode(record) {
      const values = fields.map((field): SqlValue => {
        const value = record[field] ?? null;
        if (value === null) return null;
        if (columns[field] === 'json') return JSON.stringify(value);
        return columns[field] === 'flag' ? Number(value) : (value as SqlValue);
      });
      if (folded) values.push(folded(record));
      return values;
    },
    decode(row) {
      const record: Record<string, unknown> = {};
      for (const field of fields) {
        const value = row[field];
        if (columns[field] === 'flag') record[field] = value === 1;
        else record[field] = columns[field] === 'json' && typeof value === 'string' ? JSON.parse(value) : value;
      }
      return record as T;
    },
  };
}

export async function readWhere<T>(
  db: Reader,
  table: Table<T>,
  condition: string,
  params: SqlValue[] = [],
): Promise<T[]> {
  return (await db.all(`SELECT * FROM ${table.name} WHERE ${condition}`, params)).map(table.decode);
}

/** Tombstones included. */
export const readByIds = <T>(db: Reader, table: Table<T>, ids: Iterable<string>): Promise<T[]> =>
  readWhere(db, table, `id IN ${ANY_OF}`, [anyOf(ids)]);

export const readById = async <T>(db: Reader, table: Table<T>, id: string): Promise<T | null> =>
  (await readWhere(db, table, 'id = ?', [id]))[0] ?? null;

async function upsert<T extends Identified>(
  tx: Transaction,
  table: Table<T>,
  records: readonly T[],
  onConflict: Record<string, string>,
) {
  const tuple = `(${table.columns.map(() => '?').join(',')})`;
  const updates = table.columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = ${onConflict[column] ?? `excluded.${column}`}`);
  for (const batch of chunk(records, ROWS_A_STATEMENT)) {
    await tx.run(
      `INSERT INTO ${table.name} (${table.columns.join(',')}) VALUES ${batch.map(() => tuple).join(',')}
       ON CONFLICT (id) DO UPDATE SET ${updates.join(',')}`,
      batch.flatMap(table.encode),
    );
    tx.touch(
      table.name,
      batch.map(({ id }) => id),
    );
  }
}

/** Writes records exactly as given: for caches, and for rows that come with their own sync marks. */
export const putRecords = <T extends Identified>(
  tx: Transaction,
  table: Table<T>,
  records: readonly NoInfer<T>[],
): Promise<void> => upsert(tx, table, records, {});

type Unmarked<T> = NoInfer<Omit<T, keyof Stored<object>>>;

function marked<T>({ identity }: Transaction, records: readonly Unmarked<T>[], updatedAt: Instant): T[] {
  const marks = { ownerId: identity.accountId, deviceId: identity.deviceId, updatedAt, dirty: true };
  return records.map((record) => ({ ...record, ...marks }) as T);
}

/** Writes the user's edits to a synced table, stamped and marked dirty. A row that exists keeps its owner. */
export function saveEdits<T extends Stored<Identified>>(
  tx: Transaction,
  table: Table<T>,
  records: readonly Unmarked<T>[],
): Promise<void> {
  // An edit must beat the version it was made from, even one stamped by a phone whose clock runs ahead.
  const onConflict = { ownerId: 'ownerId', updatedAt: 'max(excluded.updatedAt, updatedAt + 1)' };
  return upsert(tx, table, marked<T>(tx, records, tx.clock.stamp()), onConflict);
}

/** For rows that any phone may make for itself. They are stamped at time zero, so they never undo another's edit. */
export const saveDefaults = <T extends Stored<Identified>>(
  tx: Transaction,
  table: Table<T>,
  records: readonly Unmarked<T>[],
): Promise<void> => putRecords(tx, table, marked<T>(tx, records, 0));
