import { Database } from 'node-sqlite3-wasm';
import type { Driver, SqlValue } from '@/lib/db/driver';

export interface NodeDriver extends Driver {
  close(): void;
}

/** Real SQLite under Node, built to WebAssembly so that installing it compiles nothing. */
export function openNodeDriver(file = ':memory:'): NodeDriver {
  const sqlite = new Database(file);
  sqlite.exec('PRAGMA foreign_keys = ON');
  return {
    all: async <T>(sql: string, params: SqlValue[]) => sqlite.all(sql, params) as T[],
    run: async (sql, params) => sqlite.run(sql, params).changes,
    script: async (sql) => sqlite.exec(sql),
    close: () => sqlite.close(),
  };
}
