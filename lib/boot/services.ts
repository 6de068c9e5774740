import { randomUUID } from 'expo-crypto';
import { createClock } from '@/lib/base/clock';
import { openDatabase } from '@/lib/db/database';
import { openExpoDriver } from '@/lib/db/expoDriver';
import { files } from '@/lib/device/files';
import { keyValue } from '@/lib/device/keyValue';
import { ensureStarterList } from '@/lib/lists/lists';
import type { Services } from '@/lib/services';
import { openRemote, restoreAccount } from './account';

let opened: Services | null = null;

/** This device. No screen is drawn until it is open. */
export function services(): Services {
  if (!opened) throw new Error('The journal is not open yet.');
  return opened;
}

async function readDeviceId(): Promise<string> {
  const known = await keyValue.getItem('deviceId');
  if (known) return known;
  const deviceId = randomUUID();
  await keyValue.setItem('deviceId', deviceId);
  return deviceId;
}

export async function openServices(): Promise<void> {
  const [driver, deviceId] = await Promise.all([openExpoDriver(), readDeviceId()]);
  const clock = createClock();
  const identity = { deviceId, accountId: null };
  const db = await openDatabase(driver, clock, identity);
  opened = { db, clock, identity, files, keyValue, remote: openRemote(), newId: randomUUID };
  await restoreAccount(opened);
  await db.write(ensureStarterList);
}
