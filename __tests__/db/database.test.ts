import { openNodeDriver } from '@/dev/nodeDriver';
import { openNodeServices } from '@/dev/nodeServices';
import { createClock } from '@/lib/base/clock';
import { migrate, MIGRATIONS } from '@/lib/db/migrations';
import { putRecords, readById, saveEdits } from '@/lib/db/table';
import { listsTable } from '@/lib/db/tables';

const LIST = { id: 'a', name: 'Brunch', icon: 'cafe', position: 0, deletedAt: null };
const schemaOf = (driver) =>
  driver.all('SELECT sql FROM sqlite_schema UNION ALL SELECT * FROM pragma_user_version', []);

test('a migration that fails half way leaves the file as it was', async () => {
  const driver = openNodeDriver();
  await migrate(driver);
  const before = await schemaOf(driver);
  await expect(migrate(driver, [...MIGRATIONS, 'DROP TABLE lists; NONSENSE;'])).rejects.toBeDefined();
  expect(await schemaOf(driver)).toEqual(before);
});

test('a file from a newer release is refused, and left alone', async () => {
  const driver = openNodeDriver();
  await migrate(driver, [...MIGRATIONS, 'CREATE TABLE later (id);']);
  const before = await schemaOf(driver);
  await expect(openNodeServices({ driver })).rejects.toMatchObject({ key: 'errors.newerJournal' });
  expect(await schemaOf(driver)).toEqual(before);
});

test('a transaction that throws is never seen, by a read or by a listener', async () => {
  const { db } = await openNodeServices();
  const changed = jest.fn();
  db.onChange(changed);
  const failing = db.write(async (tx) => {
    await saveEdits(tx, listsTable, [LIST]);
    throw new Error('midway');
  });
  const during = db.all('SELECT * FROM lists');
  await expect(failing).rejects.toThrow('midway');
  expect(await during).toEqual([]);

  await db.write((tx) => saveEdits(tx, listsTable, [LIST]));
  expect(changed.mock.calls).toEqual([[new Map([['lists', new Set(['a'])]])]]);
});

test('an edit beats the version it was made from, and keeps its owner', async () => {
  const { db } = await openNodeServices({ clock: createClock(() => 1000) });
  await db.write((tx) =>
    putRecords(tx, listsTable, [{ ...LIST, ownerId: 'mara', deviceId: 'fast', updatedAt: 5000, dirty: false }]),
  );
  await db.write((tx) => saveEdits(tx, listsTable, [{ ...LIST, name: 'Lunch' }]));
  expect(await readById(db, listsTable, 'a')).toMatchObject({
    name: 'Lunch',
    ownerId: 'mara',
    updatedAt: 5001,
    dirty: true,
  });
});
