import { randomUUID } from 'node:crypto';
import { exportZips, restoreZips } from '@/dev/archives';
import { openNodeServices } from '@/dev/nodeServices';
import { addToList, removeFromList } from '@/lib/lists/entries';
import { createList, deleteList, ensureStarterList, readLists } from '@/lib/lists/lists';
import { changeReview, deleteReview } from '@/lib/reviews/save';
import { fillSample, logMeal, snapshot } from './sampleJournal';

const phone = (accountId = null) => openNodeServices({ identity: { deviceId: randomUUID(), accountId } });
const column = async ({ db }, sql) => (await db.all(sql)).map((row) => Object.values(row)[0]);

async function exported(accountId = null) {
  const services = await phone(accountId);
  const sample = await fillSample(services);
  return { services, ...sample, zips: await exportZips(services) };
}

test('restored on an empty phone, it is the same journal, with photos equal byte for byte', async () => {
  const { services, zips } = await exported();
  const other = await phone();
  const { counts } = await restoreZips(other, zips);
  expect(counts).toMatchObject({ meals: 3, photos: 4, lists: 2, listed: 3, alreadyHere: 0 });
  expect(await snapshot(other)).toEqual(await snapshot(services));
});

test('restoring what is already here changes nothing', async () => {
  const { services, zips } = await exported();
  const before = await snapshot(services);
  const { counts } = await restoreZips(services, [...zips, ...zips]);
  expect(counts).toMatchObject({ meals: 0, updated: 0, photos: 0, lists: 0, listed: 0, alreadyHere: 3 });
  expect(await snapshot(services)).toEqual(before);
});

test('of two versions of a meal the later one stays, whichever side it is on', async () => {
  const { services, zips, meals } = await exported();
  const other = await phone();
  await restoreZips(other, zips);
  await changeReview(services, meals[0], { verdict: 'disappointment' });
  await changeReview(other, meals[1], { verdict: 'gem' });
  expect((await restoreZips(other, await exportZips(services))).counts).toMatchObject({ meals: 0, updated: 1 });
  expect(await column(other, 'SELECT verdict FROM reviews ORDER BY visitedOn')).toEqual([
    'disappointment',
    'gem',
    null,
  ]);
});

test('a place and a list that were made again on the new phone get no twins', async () => {
  const { zips, cafe } = await exported();
  const other = await phone();
  const again = { ...cafe, id: other.newId() };
  await logMeal(other, { place: again, visitedOn: '2024-08-08' });
  await other.db.write(async (tx) => {
    await ensureStarterList(tx);
    const { id } = await createList(tx, other.newId(), { name: 'date night / 2', icon: 'wine' });
    await addToList(tx, id, [{ place: again }]);
  });
  await restoreZips(other, zips);
  const { places, reviews, lists, listEntries } = await snapshot(other);
  expect([places, reviews, lists, listEntries].map(({ length }) => length)).toEqual([3, 4, 2, 3]);
  expect(reviews.filter(({ placeId }) => placeId === again.id)).toHaveLength(2);
});

test('what was deleted since stays deleted until it is asked for, and then comes back once', async () => {
  const { services, zips, meals, list } = await exported();
  await deleteReview(services, meals[0]);
  await services.db.write((tx) => deleteList(tx, list.id));
  const before = await snapshot(services);
  expect((await restoreZips(services, zips)).counts).toMatchObject({ meals: 0, deletedMeals: 1, deletedLists: 1 });
  expect(await snapshot(services)).toEqual(before);

  expect((await restoreZips(services, zips, { revive: true })).counts).toMatchObject({
    meals: 1,
    photos: 3,
    lists: 1,
    listed: 2,
  });
  expect((await restoreZips(services, zips, { revive: true })).counts).toMatchObject({ meals: 0, alreadyHere: 3 });
  expect(await readLists(services.db)).toHaveLength(2);
  const revived = await services.db.all(
    `SELECT reviews.id, audience, position FROM reviews JOIN photos ON photos.id = coverPhotoId WHERE dish LIKE 'Past%'`,
  );
  expect(revived).toEqual([{ id: expect.not.stringMatching(meals[0]), audience: 'private', position: 2 }]);
});

test('a place that was taken off a list since stays off', async () => {
  const { services, zips, list, cafe } = await exported();
  await services.db.write((tx) => removeFromList(tx, list.id, [cafe.id]));
  expect((await restoreZips(services, zips)).counts.listed).toBe(0);
});

test('restored rows belong to whoever is signed in, and wait to be synced', async () => {
  const { zips } = await exported('someone');
  for (const accountId of [null, 'me']) {
    const other = await phone(accountId);
    await restoreZips(other, zips);
    const { places, reviews, photos, lists, listEntries } = await snapshot(other);
    for (const row of [places, reviews, photos, lists, listEntries].flat())
      expect(row).toMatchObject({ ownerId: accountId, dirty: 1 });
    for (const photo of photos) expect(photo).toMatchObject({ remoteKey: null, uploadState: 'pending' });
  }
});

test.each([
  ['me', 'followers'],
  ['someone', 'private'],
  [null, 'private'],
])('a meal for the followers of %s, restored into my account, is for: %s', async (owner, audience) => {
  const mine = await phone('me');
  await restoreZips(mine, (await exported(owner)).zips);
  expect(await column(mine, `SELECT audience FROM reviews WHERE dish LIKE 'Past%'`)).toEqual([audience]);
});

test('photos that this phone has only heard of are filled in from the archive', async () => {
  const { services, zips } = await exported();
  const before = await snapshot(services);
  await services.files.remove(await services.files.list('pictures'));
  await services.db.write((tx) => tx.run(`UPDATE pictures SET state = 'remote'`));
  await restoreZips(services, zips);
  expect(await snapshot(services)).toEqual(before);
});
