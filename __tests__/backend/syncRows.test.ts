import { inventJournal } from '@/dev/journal';
import { serverSql } from '@/dev/serverSql';
import { editNote, writeMeal } from '@/dev/sync/meals';
import { answerWith, loseReply, unreachable } from '@/dev/sync/network';
import { readById, readWhere, saveEdits } from '@/lib/db/table';
import { listEntriesTable, placesTable } from '@/lib/db/tables';
import { addToList, removeFromList, undoRemoval } from '@/lib/lists/entries';
import { createList, deleteList, ensureStarterList, readLists, relabelList, STARTER_LIST_ID } from '@/lib/lists/lists';
import { ownPlace } from '@/lib/places/records';
import { restoreServerTime } from '@/lib/sync/serverTime';
import { isAllSynced } from '@/lib/sync/status';
import { KINDS, TABLES } from '@/lib/sync/wire';
import { aMomentPasses, HOUR, mealsOn, openPhone, sync, twoPhones, type Phone } from './support/phones';

const notesOn = async (phone: Phone) => (await mealsOn(phone)).map(({ note }) => note);
const listed = ({ db }: Phone) => readWhere(db, listEntriesTable, 'removedAt IS NULL');
const journalOn = ({ db }: Phone) => Promise.all(KINDS.map((kind) => readWhere(db, TABLES[kind], 'true ORDER BY id')));

const cataloguePlace = (id: string) => ({
  ...ownPlace(id, {
    name: 'مطعم الزيتون "Olive" 🫒',
    address: 'Rua d’Ouro 1',
    pin: { lat: 0.1 + 0.2, lng: -9.139412345678901 },
  }),
  source: 'provider' as const,
  providerId: 'node/1',
  timezone: 'Europe/Lisbon',
  hours: [{ day: 5, open: '19:00', close: '02:00' }],
});

test('places, reviews, drafts, photos, lists and entries reach a second phone exactly as they were', async () => {
  const [a, b] = await twoPhones();
  const place = { ...cataloguePlace(a.newId()), original: { hours: null, lat: 1.5 } };
  await writeMeal(a, {
    place,
    note: `'); drop table reviews; -- \\ <b>\n${'🍳'.repeat(1900)}`,
    photos: ['one', 'two'],
  });
  await writeMeal(a, { publish: false, verdict: null, dish: '', visitedOn: '2024-02-29' });
  await a.db.write(async (tx) => {
    const list = await createList(tx, a.newId(), { name: 'Date night', icon: 'wine' });
    await addToList(tx, list.id, [
      { place, note: 'Book ahead', tips: [{ userId: a.id, name: 'Mara', message: 'Go' }] },
    ]);
  });

  await sync(a, b, a);

  expect((await journalOn(b)).map((rows) => rows.length)).toEqual([2, 2, 2, 2, 1]);
  expect(await journalOn(b)).toEqual(await journalOn(a));
  expect(await isAllSynced(a)).toBe(true);
});

test('an idle sync is one request, and so is one edit', async () => {
  const a = await openPhone();
  const { id } = await writeMeal(a);
  await sync(a);
  const calls = () => a.network.takeSent().flatMap(({ path }) => (path.includes('send-pushes') ? [] : path));
  calls();

  await sync(a);
  expect(calls()).toEqual(['/rest/v1/rpc/sync_pull']);
  await editNote(a, id, 'Again');
  await sync(a);
  expect(calls()).toEqual(['/rest/v1/rpc/sync_push']);
});

test.each(['first', 'last'])('the later edit wins when it is pushed %s', async (order) => {
  const [a, b] = await twoPhones();
  const { id } = await writeMeal(a);
  await sync(a, b);
  await editNote(a, id, 'Earlier');
  await aMomentPasses();
  await editNote(b, id, 'Later');

  await (order === 'first' ? sync(b, a) : sync(a, b, a));

  expect([await notesOn(a), await notesOn(b)]).toEqual([['Later'], ['Later']]);
});

test('edits with the same stamp go by device id', async () => {
  const [a, b] = (await twoPhones()).sort((x, y) => (x.identity.deviceId < y.identity.deviceId ? -1 : 1));
  const { id } = await writeMeal(a);
  await sync(a, b);
  const stamp = Date.now() + 1000;
  a.clock.stamp = b.clock.stamp = () => stamp;
  await editNote(a, id, 'Lower id');
  await editNote(b, id, 'Higher id');

  await sync(b, a, b);

  expect([await notesOn(a), await notesOn(b)]).toEqual([['Higher id'], ['Higher id']]);
});

test('a phone whose clock is hours fast stamps by the server’s, also after an offline launch', async () => {
  const [a, b] = await twoPhones();
  const { id } = await writeMeal(a);
  b.time.ahead = 5 * HOUR;
  await sync(a, b);
  b.clock.serverOffset = 0;
  await restoreServerTime(b);

  await editNote(b, id, 'On the fast phone');

  expect(Math.abs((await mealsOn(b))[0].updatedAt - Date.now())).toBeLessThan(15_000);
});

test('a stamp from the future is stored as it is, so its retry cannot overwrite a later edit', async () => {
  const [a, b] = await twoPhones();
  a.time.ahead = HOUR;
  const { id } = await writeMeal(a, { note: 'From the future', visitedOn: '2025-01-01' });
  a.network.once('sync_push', loseReply);
  await expect(sync(a)).rejects.toThrow('errors.offline');
  await sync(b);
  await editNote(b, id, 'Made after seeing it');

  await sync(b, a, b);

  expect([await notesOn(a), await notesOn(b)]).toEqual([['Made after seeing it'], ['Made after seeing it']]);
});

test('pushing twice changes nothing', async () => {
  const a = await openPhone();
  const { place } = await writeMeal(a, { photos: ['one'] });
  await a.db.write((tx) => ensureStarterList(tx).then(() => addToList(tx, STARTER_LIST_ID, [{ place }])));
  const pushAndLook = async () => {
    a.network.once('sync_push', loseReply);
    await expect(sync(a)).rejects.toThrow();
    const { data } = await a.remote.rpc('sync_pull', { account: a.id, since: 0, most: 100 });
    return [data.version, data.rows];
  };

  const first = await pushAndLook();

  expect(first[0]).toBe(1);
  expect(await pushAndLook()).toEqual(first);
});

test('an edit made while its row is being pushed still arrives', async () => {
  const [a, b] = await twoPhones();
  const { id } = await writeMeal(a, { note: 'First thought' });
  a.network.once('sync_push', async (pass) => {
    const response = await pass();
    await editNote(a, id, 'Second thought');
    return response;
  });

  await sync(a, b);

  expect([await notesOn(a), await notesOn(b)]).toEqual([['Second thought'], ['Second thought']]);
});

test('an offline edit from 10:00, pushed at 10:10, reaches a phone that pulled at 10:05', async () => {
  const [a, b] = await twoPhones();
  const { id } = await writeMeal(a);
  await sync(a, b);
  const at = (minutes: number) => () => new Date().setUTCHours(24 + 10, minutes);

  a.clock.stamp = at(0);
  a.network.on('', unreachable);
  await editNote(a, id, 'Written in the tunnel');
  await expect(sync(a)).rejects.toThrow('errors.offline');
  b.clock.stamp = at(5);
  await writeMeal(b, { note: 'Written above ground' });
  await sync(b, b);
  a.network.mend();
  await sync(a, b);

  expect(await notesOn(b)).toEqual(['Written in the tunnel', 'Written above ground']);
});

test('1,364 rows with one timestamp all reach a second phone, even if its pull is cut short', async () => {
  const [a, b] = await twoPhones();
  await inventJournal(a, { reviews: 1364, places: 1 });
  expect(await a.db.all('SELECT DISTINCT updatedAt FROM reviews')).toHaveLength(1);
  await sync(a);

  b.network.once('sync_pull', (pass) => pass());
  b.network.once('sync_pull', unreachable);
  await expect(sync(b)).rejects.toThrow('errors.offline');
  expect((await mealsOn(b)).length).toBeGreaterThan(0);
  await sync(b);

  expect(await mealsOn(b)).toHaveLength(1364);
});

test('a phone that pulls while three others push misses nothing', async () => {
  const reader = await openPhone();
  const writers = await Promise.all([1, 2, 3].map(() => openPhone(reader.account)));
  let writing = true;
  const written = Promise.all(
    writers.map(async (writer, index) => {
      for (let round = 0; round < 10; round++) {
        await inventJournal(writer, { reviews: 1 + 40 * ((round + index) % 2), places: 1 });
        await sync(writer);
      }
    }),
  ).finally(() => (writing = false));
  while (writing) await sync(reader);
  await written;

  await sync(reader);

  expect(await mealsOn(reader)).toHaveLength(3 * 5 * 42);
});

test('a pull never drops unsent work', async () => {
  const [a, b] = await twoPhones();
  const { id } = await writeMeal(a);
  await sync(a, b);
  await editNote(a, id, 'Theirs');
  await sync(a);
  await aMomentPasses();
  await editNote(b, id, 'Mine, unsent');
  await writeMeal(a, { note: 'Another meal' });
  await sync(a);

  b.network.once('sync_push', answerWith(503));
  await expect(sync(b)).rejects.toThrow();

  expect(await notesOn(b)).toEqual(['Mine, unsent', 'Another meal']);
  expect(await isAllSynced(b)).toBe(false);
});

test('a second phone that logs a meal at a catalogue place keeps the corrections made on the first', async () => {
  const [a, b] = await twoPhones();
  const place = cataloguePlace(a.newId());
  await writeMeal(a, { place });
  const corrected = { closedPermanently: true, original: { closedPermanently: false } };
  await a.db.write((tx) => saveEdits(tx, placesTable, [{ ...place, ...corrected }]));
  await aMomentPasses();
  await writeMeal(b, { place });

  await sync(a, b, a);

  for (const { db } of [a, b]) expect(await readById(db, placesTable, place.id)).toMatchObject(corrected);
});

describe('lists', () => {
  test('two phones that add the same place to “To try” make one list with one entry', async () => {
    const [a, b] = await twoPhones();
    const place = cataloguePlace(a.newId());
    for (const { db } of [a, b])
      await db.write((tx) => ensureStarterList(tx).then(() => addToList(tx, STARTER_LIST_ID, [{ place }])));

    await sync(a, b, a);

    expect([(await readLists(a.db)).length, (await listed(a)).length]).toEqual([1, 1]);
    expect(await journalOn(a)).toEqual(await journalOn(b));
  });

  test('a new phone’s untouched “To try” undoes neither a rename nor a delete', async () => {
    const [a, b] = await twoPhones();
    await a.db.write((tx) =>
      ensureStarterList(tx).then(() => relabelList(tx, STARTER_LIST_ID, { name: 'Soon', icon: 'star' })),
    );
    await b.db.write(ensureStarterList);
    await sync(a, b);
    expect(await readLists(b.db)).toMatchObject([{ name: 'Soon' }]);

    const c = await openPhone(a.account);
    await a.db.write((tx) => deleteList(tx, STARTER_LIST_ID));
    await c.db.write(ensureStarterList);
    await sync(a, c);
    expect(await readLists(c.db)).toEqual([]);
  });

  test('undo brings back an entry whose removal has already synced', async () => {
    const [a, b] = await twoPhones();
    const place = cataloguePlace(a.newId());
    await a.db.write((tx) => ensureStarterList(tx).then(() => addToList(tx, STARTER_LIST_ID, [{ place }])));
    await a.db.write((tx) => removeFromList(tx, STARTER_LIST_ID, [place.id]));
    await sync(a, b);
    expect(await listed(b)).toEqual([]);

    await a.db.write((tx) => undoRemoval(tx, STARTER_LIST_ID, [place.id]));
    await sync(a, b);
    expect(await listed(b)).toHaveLength(1);
  });
});

test('a meal is news when it is first shared, but not if it was published before the account or long ago', async () => {
  const a = await openPhone();
  a.time.ahead = -30 * 24 * HOUR;
  await writeMeal(a, { dish: 'Restored' });
  a.time.ahead = 0;
  a.identity.accountId = null;
  await writeMeal(a, { dish: 'Backlog', audience: 'followers' });
  a.identity.accountId = a.id;
  await a.db.write((tx) => tx.run('UPDATE reviews SET ownerId = ? WHERE ownerId IS NULL', [a.id]));
  await writeMeal(a, { dish: 'Fresh' });
  await writeMeal(a, { dish: 'Only me', audience: 'private' });
  await writeMeal(a, { dish: 'Draft', publish: false });

  await sync(a);

  const rows = await serverSql('select dish, is_news from reviews where owner_id = $1', [a.id]);
  expect(rows).toHaveLength(5);
  expect(rows.filter((row) => row.is_news)).toMatchObject([{ dish: 'Fresh' }]);
});
