import { UserError } from '@/lib/base/errors';
import type { Driver } from '@/lib/db/driver';
import { journal, type JournalTable } from './001-journal';
import { sync, type SyncTable } from './002-sync';
import { accounts, type AccountTable } from './003-accounts';
import { people, type PeopleTable } from './004-people';
import { inbox, type InboxTable } from './005-inbox';
import { places, type PlaceTable } from './006-places';

export type TableName = JournalTable | SyncTable | AccountTable | PeopleTable | InboxTable | PlaceTable;

// Append only: a phone that has run one of these never runs it again.
export const MIGRATIONS = [journal, sync, accounts, people, inbox, places];

/** Brings the file up to date in one transaction. A failure, or a file from a newer release, leaves it as it was. */
export async function migrate(driver: Driver, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  const [{ user_version: version }] = await driver.all<{ user_version: number }>('PRAGMA user_version', []);
  if (version > migrations.length) throw new UserError('errors.newerJournal');
  if (version === migrations.length) return;
  try {
    await driver.script(
      `BEGIN; ${migrations.slice(version).join('\n')} PRAGMA user_version = ${migrations.length}; COMMIT;`,
    );
  } catch (error) {
    await driver.script('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
