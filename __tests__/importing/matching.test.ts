import fc from 'fast-check';
import { LISBON } from '@/dev/journal';
import { openNodeServices } from '@/dev/nodeServices';
import { inventSavedPlaces, kmlOf, picked } from '@/dev/savedPlaces';
import { Cancelled } from '@/lib/base/errors';
import { matchPlacemarks } from '@/lib/importing/matching';
import { createPlaceFinder } from '@/lib/importing/placeFinder';
import { readPlacesFile } from '@/lib/importing/readFile';
import { saveImport } from '@/lib/importing/save';
import { readListedIds, summarise } from '@/lib/importing/summary';
import { outcomeInWords } from '@/lib/importing/wording';
import { addToList } from '@/lib/lists/entries';
import { createList, ensureStarterList, STARTER_LIST_ID } from '@/lib/lists/lists';
import { METRES_A_DEGREE, metresBetween } from '@/lib/places/distance';
import { editPlace } from '@/lib/places/editing';
import { ownPlace } from '@/lib/places/records';
import { readPlaceSummaries } from '@/lib/reviews/placeSummaries';

const north = (metres) => ({ lat: LISBON.lat + metres / METRES_A_DEGREE, lng: LISBON.lng });

describe('finding a place by name within 50 m', () => {
  function find(name, ...neighbours) {
    const finder = createPlaceFinder();
    for (const [neighbour, metres = 20] of neighbours) finder.add({ name: neighbour, metres, ...north(metres) });
    return finder.find(name, LISBON)?.place ?? null;
  }

  test.each([
    ['Café Été', 'CAFE ETE'],
    ['Joe’s Pizza', 'Joes Pizzeria'],
    ['Ramiro', 'Cervejaria Ramiro'],
    ['Restaurante O Trevo', 'Trevo'],
    ['Salt & Lime', 'Salt and Lime'],
    ['Dishoom Covent Garden', 'Dishoom'],
    ['Mantegaria', 'Manteigaria'],
    ['Ресторан Пушкинъ', 'Пушкинъ'],
    ['すし大', 'すし 大'],
    ['Burger Bar', 'Burger Bar'],
  ])('%s is %s', (saved, listed) => {
    expect(find(saved, [listed])).toMatchObject({ name: listed });
  });

  test.each([
    ['Restaurant Sol', 'Restaurant Mar'],
    ['Café Central', 'Restaurante Central'],
    ['Tasca 1', 'Tasca 2'],
    ['Counter 101', 'Counter 102'],
    ['Sol', 'Sal'],
    ['Chiado', 'Santini Chiado'],
    ['Café', 'Café Nicola'],
    ['Burger Bar', 'Burger King'],
    ['', '!!!'],
  ])('%j is not %j', (saved, listed) => {
    expect(find(saved, [listed])).toBeNull();
  });

  test('the better name wins, and then the nearer place', () => {
    expect(find('Ramiro', ['Ramiro Express', 2], ['Ramiro', 45], ['Ramiro', -30])).toMatchObject({ metres: -30 });
  });

  test('50 m holds in every direction, across cells and the antimeridian', () => {
    const offset = fc.integer({ min: -700, max: 700 }).map((value) => value / 1e6);
    const corner = fc.constantFrom(
      { lat: 38.72, lng: -9.14 },
      { lat: -16.8, lng: 179.9999 },
      { lat: 69.66, lng: 18.96 },
    );
    fc.assert(
      fc.property(corner, offset, offset, (pin, up, right) => {
        const other = { name: 'Tasca', lat: pin.lat + up, lng: ((pin.lng + right + 180) % 360) - 180 };
        const finder = createPlaceFinder();
        finder.add(other);
        expect(finder.find('Tasca', pin) !== null).toBe(metresBetween(pin, other) <= 50);
      }),
      { seed: 9, numRuns: 500 },
    );
  });
});

describe('importing', () => {
  let services;
  const newPhone = async () => {
    services = await openNodeServices();
    await services.db.write(ensureStarterList);
  };
  beforeEach(newPhone);

  const matchesFor = async (places) =>
    (await matchPlacemarks(services, (await readPlacesFile(picked('a.kml', kmlOf(places)))).placemarks)).matches;
  const journal = () => readPlaceSummaries(services.db);
  const rows = () =>
    services.db.first('SELECT (SELECT count(*) FROM places) AS places, (SELECT count(*) FROM listEntries) AS entries');

  async function bring(places, listId = STARTER_LIST_ID) {
    const matches = await matchesFor(places);
    const summary = summarise(matches, await readListedIds(services.db, listId));
    expect(await saveImport(services, listId, matches)).toBe(summary.matched.length + summary.manual.length);
    return summary.read.map((line) => outcomeInWords(line, 'To try'));
  }

  test('keeps pins with their notes, and gives each skip its reason', async () => {
    const outcomes = await bring([
      { name: 'Tasca', pin: north(0), note: 'Clams' },
      { name: 'TASCA ', pin: north(3), note: 'Cash only' },
      { name: 'Tasca', pin: north(40) },
      { name: 'Lost' },
    ]);
    expect(outcomes).toEqual([
      'Kept as a manual pin',
      'Repeated in this file',
      'Kept as a manual pin',
      'It has no position',
    ]);
    expect(await journal()).toMatchObject([
      { place: { name: 'Tasca', source: 'import', ...north(0) }, lists: [{ note: 'Clams\n\nCash only' }] },
      { place: north(40) },
    ]);
  });

  test('a second import adds no twin, even after a pin was moved or into another list', async () => {
    const places = [...inventSavedPlaces(1200, 1), { name: '', pin: north(0) }];
    await bring(places);
    await editPlace(services, (await journal())[0].place, { pin: north(9000) });
    expect(new Set(await bring(places))).toEqual(new Set(['Already in To try']));

    const trip = await services.db.write((tx) => createList(tx, services.newId(), { name: 'Trip', icon: 'boat' }));
    await bring(places, trip.id);
    expect(await rows()).toEqual({ places: 1201, entries: 2402 });
  });

  test('two phones give the same pin the same id', async () => {
    const [first] = await matchesFor([{ name: 'Tasca', pin: LISBON }]);
    await newPhone();
    expect(await matchesFor([{ name: 'Tasca', pin: LISBON }])).toMatchObject([{ place: { id: first.place.id } }]);
  });

  test('a place that the user pinned by hand is used, not doubled', async () => {
    const place = ownPlace(services.newId(), { name: 'Ramiro', pin: north(30) });
    const trip = await services.db.write((tx) => createList(tx, services.newId(), { name: 'Trip', icon: 'boat' }));
    await services.db.write((tx) => addToList(tx, trip.id, [{ place }]));
    expect(await bring([{ name: 'Cervejaria Ramiro', pin: LISBON }])).toEqual(['Your own place, Ramiro']);
    expect(await rows()).toEqual({ places: 1, entries: 2 });
  });

  test('odd names and long notes are kept within the journal’s limits', async () => {
    await bring([
      { name: '🍜'.repeat(500), pin: north(0), note: 'n'.repeat(5000) },
      { name: '', pin: north(100) },
      { name: "Rosa's\n  ); DROP TABLE places", pin: north(200) },
    ]);
    const kept = await journal();
    expect(kept.map(({ place }) => place.name)).toEqual([
      '🍜'.repeat(200),
      'Unnamed pin',
      "Rosa's ); DROP TABLE places",
    ]);
    expect(kept[0].lists[0].note).toHaveLength(2000);
  });

  test('a cancel part of the way through leaves nothing', async () => {
    const controller = new AbortController();
    const job = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(
      saveImport(services, STARTER_LIST_ID, await matchesFor(inventSavedPlaces(5000, 2)), job),
    ).rejects.toBeInstanceOf(Cancelled);
    expect(await rows()).toEqual({ places: 0, entries: 0 });
  });

  test('a disk that fills part of the way through leaves nothing', async () => {
    const matches = await matchesFor(inventSavedPlaces(5000, 2));
    const { page_count: pages } = await services.db.first('PRAGMA page_count');
    await services.db.all(`PRAGMA max_page_count = ${pages + 200}`);
    await expect(saveImport(services, STARTER_LIST_ID, matches)).rejects.toMatchObject({ key: 'errors.couldNotSave' });
    expect(await rows()).toEqual({ places: 0, entries: 0 });
  });
});
