import { chunk } from '@/lib/base/collections';
import { unwrap } from '@/lib/remote/calls';
import { BUCKET } from '@/lib/sync/server';
import type { AccountDevice } from '../accounts';
import { serverSql } from '../serverSql';

export async function objectsOf({ id }: { id: string }): Promise<string[]> {
  const rows = await serverSql('select name from storage.objects where bucket_id = $1 and name like $2', [
    BUCKET,
    `${id}/%`,
  ]);
  return rows.map(({ name }) => name);
}

/** Leaves the account as it was before its first sync. */
export async function emptyServerJournal({ person, services }: AccountDevice): Promise<void> {
  const tables = ['saved_places', 'reviews', 'lists', 'list_entries', 'private.sync_counters'];
  const deletes = tables.map((table, index) => `gone${index} as (delete from ${table} where owner_id = $1)`);
  await serverSql(`with ${deletes.join(', ')} select`, [person.id]);
  for (const names of chunk(await objectsOf(person), 500))
    await unwrap(services.remote.storage.from(BUCKET).remove(names));
}
