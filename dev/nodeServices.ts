import { randomUUID } from 'node:crypto';
import { createClock } from '@/lib/base/clock';
import { openDatabase } from '@/lib/db/database';
import type { Driver } from '@/lib/db/driver';
import type { FileStore, KeyValueStore } from '@/lib/device/ports';
import type { Services } from '@/lib/services';
import { openNodeDriver } from './nodeDriver';

export function memoryFiles(): FileStore {
  const files = new Map<string, Uint8Array>();
  return {
    async read(path) {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`No such file: ${path}`);
      return bytes;
    },
    write: async (path, bytes) => void files.set(path, bytes),
    exists: async (path) => files.has(path),
    size: async (path) => files.get(path)?.length ?? 0,
    remove: async (paths) => paths.forEach((path) => files.delete(path)),
    list: async (folder) => [...files.keys()].filter((path) => path.startsWith(`${folder}/`)),
    uri: async (path) => (files.has(path) ? `memory:${path}` : null),
  };
}

export function memoryKeyValue(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export type NodeParts = Partial<Omit<Services, 'db'>> & { driver?: Driver };

/** A device under Node: the app's own database code on real SQLite. Pass the same parts again to restart it. */
export async function openNodeServices({ driver = openNodeDriver(), ...parts }: NodeParts = {}): Promise<Services> {
  const device = {
    clock: createClock(),
    identity: { deviceId: randomUUID(), accountId: null },
    files: memoryFiles(),
    keyValue: memoryKeyValue(),
    remote: null,
    newId: () => randomUUID(),
    ...parts,
  };
  return { ...device, db: await openDatabase(driver, device.clock, device.identity) };
}
