import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Driver } from './driver';

async function connect(): Promise<SQLiteDatabase> {
  const sqlite = await openDatabaseAsync('dishmanac.db');
  // The cache has room for a large journal, so that a search reads it from memory.
  await sqlite.execAsync('PRAGMA foreign_keys = ON; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY');
  return sqlite;
}

export async function openExpoDriver(): Promise<Driver> {
  let sqlite: SQLiteDatabase | null = await connect();
  let jammed = false;

  // In a browser, a commit that meets a full disk leaves its connection unable ever to commit again.
  async function connection(): Promise<SQLiteDatabase> {
    if (jammed) {
      await sqlite?.closeAsync();
      [sqlite, jammed] = [null, false];
    }
    return (sqlite ??= await connect());
  }

  return {
    all: async (sql, params) => (await connection()).getAllAsync(sql, params),
    run: async (sql, params) => (await (await connection()).runAsync(sql, params)).changes,
    script: async (sql) =>
      (await connection()).execAsync(sql).catch((error: unknown) => {
        jammed = true;
        throw error;
      }),
  };
}
