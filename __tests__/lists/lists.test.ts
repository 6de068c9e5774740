import { openJournal } from '@/__tests__/reviews/journal';
import { filterPlaces, readListContents, sortPlaces } from '@/lib/lists/contents';
import { addToList, moveToList, removeFromList, undoRemoval } from '@/lib/lists/entries';
import {
  createList,
  deleteList,
  ensureStarterList,
  moveList,
  readLists,
  relabelList,
  STARTER_LIST_ID as TO_TRY,
} from '@/lib/lists/lists';
import { readListChoices, readListTiles } from '@/lib/lists/overview';

const TIP = { userId: 'mara', name: 'Mara', message: 'The pho' };

async function withLists() {
  const journal = await openJournal();
  const run = (action, ...args) => journal.db.write((tx) => action(tx, ...args));
  await run(ensureStarterList);
  const { id: brunch } = await run(createList, journal.services.newId(), { name: ' Brunch ', icon: 'cafe' });
  const placesIn = async (id) => (await readListContents(journal.db, id)).places;
  const listNames = async () => (await readLists(journal.db)).map(({ name }) => name);
  return { ...journal, run, brunch, placesIn, listNames };
}

const namesOf = (listed) => listed.map(({ place }) => place.name);

test('the starter list is stamped at zero, and stays renamed or deleted', async () => {
  const { db, run, listNames } = await withLists();
  expect((await readLists(db))[0]).toMatchObject({ name: 'To try', updatedAt: 0 });
  await run(relabelList, TO_TRY, { name: 'Some day', icon: 'moon' });
  await run(ensureStarterList);
  expect(await listNames()).toEqual(['Some day', 'Brunch']);
  await run(deleteList, TO_TRY);
  await run(ensureStarterList);
  expect(await listNames()).toEqual(['Brunch']);
});

test('lists can be reordered, and need a name of 1 to 40 characters', async () => {
  const { run, brunch, listNames } = await withLists();
  await run(moveList, brunch, -1);
  await expect(run(createList, 'id', { name: '  ', icon: 'egg' })).rejects.toMatchObject({
    key: 'lists.form.nameMissing',
  });
  await expect(run(createList, 'id', { name: 'a'.repeat(41), icon: 'egg' })).rejects.toMatchObject({
    key: 'lists.form.nameTooLong',
  });
  expect(await listNames()).toEqual(['Brunch', 'To try']);
});

test('adding a place again makes no twin, and gathers its tips and notes once each', async () => {
  const { run, usual: place, placesIn } = await withLists();
  expect(await run(addToList, TO_TRY, [{ place, note: 'Book ahead' }, { place }])).toBe(1);
  expect(await run(addToList, TO_TRY, [{ place, tips: [TIP], note: 'Cash only' }])).toBe(0);
  expect(await run(addToList, TO_TRY, [{ place, tips: [TIP], note: 'Book ahead' }])).toBe(0);
  expect(await placesIn(TO_TRY)).toMatchObject([{ tips: [TIP], note: 'Book ahead\n\nCash only' }]);
});

test('undoing a removal brings the entry back as it was', async () => {
  const { run, usual: place, placesIn } = await withLists();
  await run(addToList, TO_TRY, [{ place, tips: [TIP] }]);
  const before = await placesIn(TO_TRY);
  await run(removeFromList, TO_TRY, [place.id]);
  expect(await placesIn(TO_TRY)).toEqual([]);
  await run(undoRemoval, TO_TRY, [place.id]);
  expect(await placesIn(TO_TRY)).toEqual(before);
});

test('moving takes the tip along, and adds nothing where the target holds the place', async () => {
  const { run, place, brunch, placesIn } = await withLists();
  const [pho, both] = [place('Pho'), place('Both')];
  await run(addToList, brunch, [{ place: both }]);
  const [untouched] = await placesIn(brunch);
  await run(addToList, TO_TRY, [{ place: pho, tips: [TIP] }, { place: both }]);
  await run(moveToList, TO_TRY, brunch, [pho.id, both.id]);

  expect(await placesIn(TO_TRY)).toEqual([]);
  expect(await placesIn(brunch)).toMatchObject([untouched, { place: { name: 'Pho' }, tips: [TIP] }]);
});

test('a move to a list that was just deleted loses nothing', async () => {
  const { run, usual: place, brunch, placesIn } = await withLists();
  await run(addToList, TO_TRY, [{ place }]);
  await run(deleteList, brunch);
  await expect(run(moveToList, TO_TRY, brunch, [place.id])).rejects.toMatchObject({ key: 'lists.gone.error' });
  expect(await placesIn(TO_TRY)).toHaveLength(1);
});

test('a list filters and sorts', async () => {
  const { run, place, log, placesIn } = await withLists();
  const hours = { timezone: 'UTC', hours: [{ day: 4, open: '09:00', close: '17:00' }] };
  const places = [
    place('Zinc', { lat: 1, lng: 1.1 }),
    place('Bar'),
    { ...place('Éclair', { lat: 1, lng: 2 }), ...hours },
  ];
  for (const one of places) await run(addToList, TO_TRY, [{ place: one }]);
  await log({ place: places[1] });
  await log({ place: places[0] }, false);

  const listed = await placesIn(TO_TRY);
  const thursdayNoon = new Date('2027-01-07T12:00Z');
  expect(namesOf(sortPlaces(listed, 'name', null))).toEqual(['Bar', 'Éclair', 'Zinc']);
  expect(namesOf(sortPlaces(listed, 'added', null))).toEqual(['Éclair', 'Bar', 'Zinc']);
  expect(namesOf(sortPlaces(listed, 'distance', { lat: 1, lng: 1 }))).toEqual(['Zinc', 'Éclair', 'Bar']);
  expect(namesOf(filterPlaces(listed, 'open', thursdayNoon))).toEqual(['Éclair']);
  expect(namesOf(filterPlaces(listed, 'reviewed', thursdayNoon))).toEqual(['Bar']);
});

test('a list longer than one read comes back whole', async () => {
  const { run, place, placesIn } = await withLists();
  await run(
    addToList,
    TO_TRY,
    Array.from({ length: 2001 }, (_, index) => ({ place: place(`Place ${index}`) })),
  );
  const names = namesOf(await placesIn(TO_TRY));
  expect([names.length, new Set(names).size]).toEqual([2001, 2001]);
});

test('the grid counts a place once, and the picker puts the last used list first', async () => {
  const { db, run, usual, place, brunch, log, photos } = await withLists();
  const [cover] = await photos(1);
  await log({ photos: [cover] });
  await run(addToList, TO_TRY, [{ place: usual }, { place: place('Other') }]);
  await run(addToList, brunch, [{ place: usual }]);

  expect(await readListTiles(db)).toMatchObject({
    places: 2,
    tiles: [{ count: 2, covers: [{ pictureId: cover.pictureId }] }, { count: 1 }],
  });
  expect(await readListChoices(db, usual.id)).toMatchObject([
    { name: 'Brunch', holds: 1 },
    { name: 'To try', holds: 1 },
  ]);
});

test('a tile names its most recently added places, excluding removed entries', async () => {
  const { db, run, place } = await withLists();
  const places = ['First', 'Removed', 'Last'].map((name) => place(name));
  for (const addedPlace of places) await run(addToList, TO_TRY, [{ place: addedPlace }]);
  await run(removeFromList, TO_TRY, [places[1].id]);

  const { tiles } = await readListTiles(db);
  expect(tiles.map(({ recentPlaceNames }) => recentPlaceNames)).toEqual(['Last, First', null]);
});
