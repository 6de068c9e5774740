import { LISBON } from '@/dev/journal';
import { openNodeServices } from '@/dev/nodeServices';
import { saveEdits } from '@/lib/db/table';
import { reviewsTable } from '@/lib/db/tables';
import { addToList } from '@/lib/lists/entries';
import { createList, ensureStarterList, STARTER_LIST_ID } from '@/lib/lists/lists';
import { nearbyPlaces, neighbourhoodOf, readClosestPlace } from '@/lib/map/nearby';
import { EVERY_PIN, pinsFor, readMapContents } from '@/lib/map/pins';
import { clusterInWords, pinInWords, standingInWords } from '@/lib/map/wording';
import { METRES_A_DEGREE } from '@/lib/places/distance';
import { ownPlace, keepPlaces, rememberPlaces } from '@/lib/places/records';
import { readPlaceSummaries } from '@/lib/reviews/placeSummaries';

let services;
beforeEach(async () => {
  services = await openNodeServices();
  await services.db.write(ensureStarterList);
});

const north = (metres, from = LISBON) => ({ lat: from.lat + metres / METRES_A_DEGREE, lng: from.lng });
const place = (name, pin, facts = {}) => ({ ...ownPlace(services.newId(), { name, pin }), ...facts });
const list = (listed, { listId = STARTER_LIST_ID, tips = [] } = {}) =>
  services.db.write((tx) => addToList(tx, listId, [{ place: listed, tips }]));
const review = (reviewed, verdict, more = {}) =>
  services.db.write(async (tx) => {
    await keepPlaces(tx, [reviewed]);
    const words = { dish: '', note: '', visitedOn: '2026-05-01', audience: 'private', published: true };
    await saveEdits(tx, reviewsTable, [
      { id: services.newId(), placeId: reviewed.id, verdict, createdAt: tx.clock.stamp(), ...words, ...more },
    ]);
  });

describe('pins', () => {
  const FRIDAY_LUNCH = new Date('2027-01-08T13:00:00Z');
  const pins = async (filter = {}, guestId?) =>
    pinsFor((await readMapContents(services.db, guestId)).summaries, { ...EVERY_PIN, ...filter }, FRIDAY_LUNCH);
  const spoken = async (filter?) => (await pins(filter)).map(({ summary }) => pinInWords(summary));

  test('a place has one pin, by its latest visit, else its list', async () => {
    const olive = place('Olive', north(100));
    await review(olive, 'disappointment', { visitedOn: '2026-09-01' });
    await review(olive, 'gem');
    await list(olive);
    await list(place('Pho', north(200)));
    await review(place('Gone', north(300), { closedPermanently: true }), 'gem');
    await review(place('Draft', north(400)), 'gem', { published: false });
    await review(place('Nowhere', null), 'gem');

    expect(await spoken()).toEqual(['Pho, In To try', 'Olive, Disappointment', 'Gone, Gem, Permanently closed']);
    expect((await pins()).map(({ kind }) => kind)).toEqual(['listed', 'disappointment', 'closed']);
    expect(clusterInWords(await pins())).toBe('3 places, 1 disappointment');
  });

  test('the verdict, the list and Open now narrow them together', async () => {
    const lunch = { hours: [{ day: 5, open: '12:00', close: '15:00' }], timezone: 'Europe/Lisbon' };
    const dates = await services.db.write((tx) => createList(tx, services.newId(), { name: 'Dates', icon: 'heart' }));
    const [open, unknown, both] = [
      place('Open', north(1), lunch),
      place('Unknown', north(2)),
      place('Both', north(3), lunch),
    ];
    await Promise.all([review(open, 'gem'), review(unknown, 'gem'), list(both), list(both, { listId: dates.id })]);

    expect(await spoken({ verdict: 'gem', openOnly: true })).toEqual(['Open, Gem']);
    expect(await spoken({ verdict: 'disappointment' })).toEqual([]);
    expect(await spoken({ listId: dates.id })).toEqual(['Both, In Dates']);
  });

  test('the last pin is the place most recently reviewed or listed that has one', async () => {
    expect((await readMapContents(services.db)).lastPin).toBeNull();
    await review(place('Older', north(100)), 'gem');
    await list(place('Newer', north(900)));
    await review(place('Nowhere', null), 'gem');
    expect((await readMapContents(services.db)).lastPin).toEqual(north(900));
  });

  test('a place seen only in search shows when the map is opened on it', async () => {
    const seen = place('Seen', north(50));
    await services.db.write((tx) => rememberPlaces(tx, [seen]));
    expect(await pins()).toEqual([]);
    expect(await pins({}, seen.id)).toMatchObject([{ name: 'Seen', kind: 'other' }]);
  });
});

describe('Nearby', () => {
  const rows = async (fix = LISBON, finds = []) =>
    nearbyPlaces(fix, await readPlaceSummaries(services.db, neighbourhoodOf(fix)), finds);
  const names = async (fix?, finds?) => (await rows(fix, finds)).map(({ summary }) => summary.place.name);
  const theo = (found, verdict) => ({ place: found, verdict, author: { id: 'theo', displayName: 'Theo' } });

  test.each([38.7139, 38.71449, 38.71351])('reaches exactly 3.0 km from latitude %d, nearest first', async (lat) => {
    const fix = { ...LISBON, lat };
    for (const metres of [3200, 3001, 3000, 2900, -2999, -3001, 40]) await list(place(`${metres}`, north(metres, fix)));
    expect(await names(fix)).toEqual(['40', '2900', '-2999', '3000']);
  });

  test('reaches across the antimeridian', async () => {
    await list(place('Tomorrow', { lat: -16.8, lng: -179.99 }));
    expect(await rows({ lat: -16.8, lng: 179.9999 })).toMatchObject([{ metres: expect.closeTo(1075, -1) }]);
  });

  test('has one row a place, which says why it is there', async () => {
    const [olive, pho] = [place('Olive', north(100)), place('Pho', north(200))];
    await Promise.all([review(olive, 'gem'), review(olive, 'gem')]);
    await list(pho, { tips: [{ userId: 'mara', name: 'Mara', message: '' }] });
    const found = await rows(LISBON, [theo(olive, 'disappointment'), theo(place('Forno', north(300)), 'gem')]);
    expect(found.map(({ summary, find, verdict }) => [standingInWords(summary, find), verdict])).toEqual([
      ['Your gem · Theo’s disappointment', 'gem'],
      ['In To try, from Mara', null],
      ['Theo’s gem', 'gem'],
    ]);
  });

  test('leaves out a place that the user marked closed, whatever a friend’s copy says', async () => {
    const gone = place('Gone', north(100), { closedPermanently: true });
    await list(gone);
    expect(await names(LISBON, [theo({ ...gone, closedPermanently: false }, 'gem')])).toEqual([]);
  });

  test('names the closest saved place that is still there', async () => {
    expect(await readClosestPlace(services.db, LISBON)).toBeNull();
    await list(place('Gone', north(4000), { closedPermanently: true }));
    await list(place('Far', north(90_000)));
    await review(place('Closest', north(-5000)), 'gem');
    await services.db.write((tx) => keepPlaces(tx, [place('Unlisted', north(3500))]));
    expect(await readClosestPlace(services.db, LISBON)).toMatchObject({
      name: 'Closest',
      metres: expect.closeTo(5000),
    });
  });
});
