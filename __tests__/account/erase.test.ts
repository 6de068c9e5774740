import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openNodeDriver } from '@/dev/nodeDriver';
import { openNodeServices } from '@/dev/nodeServices';
import { writeMeal } from '@/dev/sync/meals';
import { erasePhone } from '@/lib/boot/accountRemoval';
import { addToList } from '@/lib/lists/entries';
import { createList, readLists } from '@/lib/lists/lists';
import { startDraft } from '@/lib/reviews/drafts';
import { keepWork } from '@/lib/reviews/workInProgress';

test('erasing a phone with no account leaves a fresh journal, and none of the old words in its file', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'dishmanac-'));
  const file = join(folder, 'journal.db');
  const services = await openNodeServices({ driver: openNodeDriver(file) });
  const { place } = await writeMeal(services, { note: 'Hush-hush '.repeat(190), photos: ['eggs'] });
  await services.db.write(async (tx) => {
    const list = await createList(tx, services.newId(), { name: 'Hush-hush', icon: 'heart' });
    await addToList(tx, list.id, [{ place, note: 'Hush-hush' }]);
    await keepWork(tx, { ...startDraft(services), dish: 'Hush-hush' });
  });
  expect(readFileSync(file).includes('Hush-hush')).toBe(true);
  const refreshed = [];
  services.db.onChange((changes) => refreshed.push(...changes.keys()));

  await erasePhone(services);

  expect(readFileSync(file, 'latin1')).not.toMatch(/hush-hush|little olive/i);
  expect(await services.files.list('pictures')).toEqual([]);
  expect(await readLists(services.db)).toMatchObject([{ name: 'To try' }]);
  expect(refreshed).toEqual(expect.arrayContaining(['reviews', 'lists', 'workInProgress']));
  rmSync(folder, { recursive: true });
});

test('each set-aside table has the columns of its live twin, so that a migration cannot forget one', async () => {
  const { db } = await openNodeServices();
  const columnsOf = async (table) =>
    (await db.all('SELECT name FROM pragma_table_info(?)', [table])).map(({ name }) => name);
  for (const table of ['places', 'reviews', 'photos', 'lists', 'listEntries', 'workInProgress'])
    expect(await columnsOf(`${table}Aside`)).toEqual(['keptFor', ...(await columnsOf(table))]);
});
