import { createLane } from '@/lib/base/async';
import type { Clock } from '@/lib/base/clock';
import { UserError } from '@/lib/base/errors';
import { createSignal, type Signal } from '@/lib/base/signal';
import type { Identity } from '@/lib/base/types';
import type { Driver, SqlRow, SqlValue } from './driver';
import { migrate, type TableName } from './migrations';

export interface Reader {
  all<T = SqlRow>(sql: string, params?: SqlValue[]): Promise<T[]>;
  first<T = SqlRow>(sql: string, params?: SqlValue[]): Promise<T | null>;
}

export interface Transaction extends Reader {
  clock: Clock;
  identity: Identity;
  /** Returns how many rows changed. */
  run(sql: string, params?: SqlValue[]): Promise<number>;
  /** Names what the change event reports after the commit. No ids means that any row may have changed. */
  touch(table: TableName, ids?: Iterable<string>): void;
}

export type Changes = ReadonlyMap<TableName, ReadonlySet<string>>;

export interface Database extends Reader {
  /** One transaction. Inside it use `tx` alone: the database's own methods wait for it to end. */
  write<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  onChange: Signal<Changes>['listen'];
}

function failedWrite(cause: unknown): never {
  throw new UserError('errors.couldNotSave', {}, { cause });
}

export async function openDatabase(driver: Driver, clock: Clock, identity: Identity): Promise<Database> {
  await migrate(driver);

  // Reads share the connection with writes, so they queue too: otherwise a screen could show half a transaction.
  const inTurn = createLane();
  const committed = createSignal<Changes>();
  const reader: Reader = {
    all: (sql, params = []) => driver.all(sql, params),
    first: async <T>(sql: string, params: SqlValue[] = []) => (await driver.all<T>(sql, params))[0] ?? null,
  };

  async function write<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const changes = new Map<TableName, Set<string>>();
    const tx: Transaction = {
      ...reader,
      clock,
      identity,
      run: (sql, params = []) => driver.run(sql, params).catch(failedWrite),
      touch(table, ids = []) {
        const touched = changes.get(table) ?? new Set();
        for (const id of ids) touched.add(id);
        changes.set(table, touched);
      },
    };
    const result = await inTurn(async () => {
      await driver.script('BEGIN IMMEDIATE').catch(failedWrite);
      try {
        const value = await work(tx);
        await driver.script('COMMIT').catch(failedWrite);
        return value;
      } catch (error) {
        // On a full disk SQLite has rolled back by itself, and refuses to do it twice.
        await driver.script('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    if (changes.size > 0) committed.emit(changes);
    return result;
  }

  return {
    all: (sql, params) => inTurn(() => reader.all(sql, params)),
    first: (sql, params) => inTurn(() => reader.first(sql, params)),
    write,
    onChange: committed.listen,
  };
}
