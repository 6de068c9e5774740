import { randomInt } from 'node:crypto';
import { signedOutDevice } from '@/dev/accounts';
import { addToCatalogue } from '@/dev/catalogue';
import { matchPlacemarks } from '@/lib/importing/matching';
import { saveImport } from '@/lib/importing/save';
import { ensureStarterList, STARTER_LIST_ID } from '@/lib/lists/lists';
import { METRES_A_DEGREE } from '@/lib/places/distance';
import { readPlaceSummaries } from '@/lib/reviews/placeSummaries';

let services, fetching, north;
const saved = (name, position) => ({ name, address: '', note: '', position });

beforeEach(async () => {
  fetching = jest.fn(fetch);
  ({ services } = await signedOutDevice({ fetch: fetching }));
  await services.db.write(ensureStarterList);
  // On the edge between two cells, somewhere in the Pacific that no other test has used.
  const edge = { lat: -30 - randomInt(500) / 50, lng: -140 + randomInt(1e6) / 1e5 };
  north = (metres) => ({ ...edge, lat: edge.lat + metres / METRES_A_DEGREE });
});

test('a pin takes the catalogue’s place and hours if the name agrees within 50 m, across a cell’s edge', async () => {
  const hours = [{ day: 5, open: '12:00', close: '15:00' }];
  const [ramiro] = await addToCatalogue([
    { name: 'Cervejaria Ramiro', ...north(25), hours, timezone: 'UTC' },
    { name: 'Restaurante Mar', ...north(-20) },
    { name: 'Manteigaria', ...north(35) },
  ]);
  const names = ['Ramiro', 'Restaurante Sol', 'Manteigaria'];
  const { matches, lookupProblem } = await matchPlacemarks(
    services,
    names.map((name) => saved(name, north(-20))),
  );
  expect(lookupProblem).toBeNull();
  expect(matches.map(({ place }) => place.source)).toEqual(['provider', 'import', 'import']);

  await saveImport(services, STARTER_LIST_ID, matches);
  expect(await readPlaceSummaries(services.db, { ids: [ramiro.id] })).toMatchObject([
    { place: { name: 'Cervejaria Ramiro', hours } },
  ]);
});

test('the server hears cells in batches, and no name or pin', async () => {
  await matchPlacemarks(
    services,
    Array.from({ length: 300 }, (_, index) => saved('Rosa’s flat', north(1000 + index * 2224))),
  );
  const bodies = fetching.mock.calls.map(([, { body }]) => JSON.parse(body));
  expect(bodies.map((body) => [Object.keys(body), body.cells.length])).toEqual([
    [['cells'], 250],
    [['cells'], 50],
  ]);
  expect(bodies.flatMap(({ cells }) => cells).every(Number.isInteger)).toBe(true);
});

test('offline, every pin is manual, and importing again online adds no twin', async () => {
  await addToCatalogue([{ name: 'Ramiro', ...north(5) }]);
  fetching.mockRejectedValue(new TypeError('Network request failed'));
  const offline = await matchPlacemarks(services, [saved('Ramiro', north(0))]);
  expect(offline).toMatchObject({ lookupProblem: 'offline', matches: [{ place: { source: 'import' } }] });
  await saveImport(services, STARTER_LIST_ID, offline.matches);

  fetching.mockImplementation(fetch);
  const { matches } = await matchPlacemarks(services, [
    saved('Ramiro', north(0)),
    saved('Cervejaria Ramiro', north(9)),
  ]);
  expect(await saveImport(services, STARTER_LIST_ID, matches)).toBe(0);
});
