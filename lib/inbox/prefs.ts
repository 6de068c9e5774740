import type { Reader, Transaction } from '@/lib/db/database';
import { needRemote, unwrap } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';
import { defineUnsent } from './unsent';

const COLUMNS = { friendPost: 'friend_post', newFollower: 'new_follower', reaction: 'reaction' } as const;

export type PrefName = keyof typeof COLUMNS;
type NotificationPrefs = Record<PrefName, boolean>;

export const PREF_NAMES = Object.keys(COLUMNS) as PrefName[];

interface Switch {
  name: PrefName;
  enabled: boolean;
}

// One column at a time, so that a switch on this phone never undoes another switch on another.
export const unsentPrefs = defineUnsent<Switch>('notificationPref', async (services, { name, enabled }) => {
  const row = { user_id: services.identity.accountId, [COLUMNS[name]]: enabled };
  await unwrap(needRemote(services).from('notification_prefs').upsert(row));
});

async function keepSwitches(tx: Transaction, switches: Switch[]): Promise<void> {
  await tx.run(
    "INSERT OR REPLACE INTO notificationPrefs SELECT value ->> 'name', value ->> 'enabled' FROM json_each(?)",
    [JSON.stringify(switches)],
  );
  tx.touch('notificationPrefs');
}

/** Null until they have been fetched once. */
export async function readPrefs(db: Reader): Promise<NotificationPrefs | null> {
  const rows = await db.all<{ name: PrefName; enabled: number }>('SELECT * FROM notificationPrefs');
  if (rows.length < PREF_NAMES.length) return null;
  return Object.fromEntries(rows.map(({ name, enabled }) => [name, enabled === 1])) as NotificationPrefs;
}

export const refreshPrefs = (services: Services): Promise<void> =>
  unsentPrefs.meanwhile(services, async () => {
    const { accountId } = services.identity;
    const [row] = (await unwrap(needRemote(services).from('notification_prefs').select())) ?? [];
    const fetched = PREF_NAMES.map((name): Switch => ({ name, enabled: row?.[COLUMNS[name]] ?? true }));
    await services.db.write(async (tx) => {
      if (tx.identity.accountId !== accountId) return;
      await keepSwitches(tx, [...fetched, ...(await unsentPrefs.read(tx, accountId))]);
    });
  });

export const setPref = ({ db }: Services, name: PrefName, enabled: boolean): Promise<void> =>
  db.write(async (tx) => {
    await keepSwitches(tx, [{ name, enabled }]);
    await unsentPrefs.add(tx, name, { name, enabled });
  });
