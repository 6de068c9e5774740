import { inventJournal } from '@/dev/journal';
import { addToList } from '@/lib/lists/entries';
import { ensureStarterList, STARTER_LIST_ID } from '@/lib/lists/lists';
import { findOwnPlaces, findTwins } from '@/lib/places/ownSearch';
import { readPlaceHistory, tallyInWords } from '@/lib/reviews/history';
import { readMeals } from '@/lib/reviews/meals';
import { readPlaceSummaries } from '@/lib/reviews/placeSummaries';
import { deleteReview } from '@/lib/reviews/save';
import { readJournalStats } from '@/lib/reviews/stats';
import { openJournal, TODAY } from './journal';

const HERE = { lat: 38.71, lng: -9.14 };
const north = (metres) => ({ ...HERE, lat: HERE.lat + metres / 111_195 });
const namesOf = (summaries) => summaries.map(({ place }) => place.name);

test('pages cover the journal once, latest first, under each filter', async () => {
  const { services, db } = await openJournal();
  const { reviews } = await inventJournal(services, { reviews: 101 });
  for (const verdict of ['all', 'gem', 'disappointment']) {
    const read = [];
    for (let page = 0; page < 16; page++) read.push(...(await readMeals(db, { verdict }, 7, read.at(-1))));
    const expected = reviews.filter((review) => verdict === 'all' || review.verdict === verdict);
    expect(read.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  }
});

test('the latest visit stands for a place and for each dish, whenever it was written down', async () => {
  const { db, log, usual } = await openJournal();
  await log({ dish: 'Ramen', verdict: 'disappointment', visitedOn: '2026-12-20' });
  await log({ dish: 'ramen', visitedOn: '2026-11-01' });
  await log({ dish: 'Gyoza', visitedOn: '2026-10-01' });
  await log({ visitedOn: '2026-09-01' });
  await log({ dish: 'Only a draft' }, false);

  const { tally, dishes } = await readPlaceHistory(db, usual.id);
  expect(tallyInWords(tally)).toBe('3 gems, 1 disappointment');
  expect(dishes).toMatchObject([
    { name: 'Ramen', verdict: 'disappointment', times: 2 },
    { name: 'Gyoza', verdict: 'gem', times: 1 },
  ]);
  expect(await readPlaceSummaries(db)).toMatchObject([{ verdict: 'disappointment', dish: 'Ramen', visits: 4 }]);
});

test('Profile’s figures agree with the meals that they open', async () => {
  const { db, log, place } = await openJournal();
  const best = place('Best');
  for (const visitedOn of ['2026-12-31', '2026-12-01', '2020-01-01']) await log({ place: best, visitedOn });
  await log();
  await log({ place: place('Worst'), verdict: 'disappointment' });

  const { tally, places, months, mostGems } = await readJournalStats(db, TODAY);
  expect({ tally, places }).toEqual({ tally: { gem: 4, disappointment: 1 }, places: 3 });
  expect(mostGems.map(({ name }) => name)).toEqual(['Best', 'Little Olive Kitchen']);
  expect(months.map(({ month }) => month)).toEqual(['2026-08', '2026-09', '2026-10', '2026-11', '2026-12', '2027-01']);
  expect(months.map(({ gem }) => gem)).toEqual([0, 0, 0, 0, 2, 1]);
  for (const { month, gem, disappointment } of months)
    expect(await readMeals(db, { month })).toHaveLength(gem + disappointment);
});

test('a search around a point reaches across the antimeridian', async () => {
  const { db, log, place } = await openJournal();
  await log({ place: place('Across', { lat: -16.8, lng: -179.995 }) });
  await log({ place: place('Far', { lat: -16.8, lng: 179 }) });
  expect(
    namesOf(await readPlaceSummaries(db, { within: { centre: { lat: -16.8, lng: 179.995 }, metres: 3000 } })),
  ).toEqual(['Across']);
});

describe('choosing a place', () => {
  test('offers nearby places, nearest first, then recent ones, and none that is out of use', async () => {
    const { services, db, log, place } = await openJournal();
    await log({ place: place('Far away', north(9000)) });
    await log({ place: place('Up the road', north(480)) });
    await log({ place: place('No pin') });
    await deleteReview(services, await log({ place: place('Mistake', north(5)) }));
    await db.write(async (tx) => {
      await ensureStarterList(tx);
      await addToList(tx, STARTER_LIST_ID, [{ place: place('Next door', north(40)) }]);
    });

    const { nearby, recent } = await findOwnPlaces(db, '', HERE);
    expect(namesOf(nearby)).toEqual(['Next door', 'Up the road']);
    expect(namesOf(recent)).toEqual(['No pin', 'Far away']);
    expect(namesOf((await findOwnPlaces(db, 'nxet', null)).matches)).toEqual(['Next door']);
    expect((await findOwnPlaces(db, 'mistake', null)).matches).toEqual([]);
  });

  test.each([
    ['joes cafe', null, true],
    ['The Joe’s Café', north(9000), true],
    ['Joe’s', north(20), true],
    ['Joe’s', north(9000), false],
    ['Moe’s Café', north(20), false],
    ['食堂', north(20), false],
  ])('%s at %j may be Joe’s Café: %s', async (name, pin, twin) => {
    const { db, log, place } = await openJournal();
    await log({ place: place('Joe’s Café', HERE) });
    expect(await findTwins(db, place(name, pin))).toHaveLength(Number(twin));
  });
});
