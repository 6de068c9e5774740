import { openDatabaseAsync } from 'expo-sqlite';
import type { Driver } from './driver';

export async function openExpoDriver(): Promise<Driver> {
  const sqlite = await openDatabaseAsync('dishmanac.db');
  // Room for a large journal, so that a search reads it from memory.
  await sqlite.execAsync('PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY');
  return {
    all: (sql, params) => sqlite.getAllAsync(sql, params),
    run: async (sql, params) => (await sqlite.runAsync(sql, params)).changes,
    script: (sql) => sqlite.execAsync(sql),
  };
}
