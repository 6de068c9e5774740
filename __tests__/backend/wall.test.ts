import { serverSql } from '@/dev/serverSql';
import { editMeal, writeMeal } from '@/dev/sync/meals';
import { unreachable } from '@/dev/sync/network';
import { clearPeopleCache } from '@/lib/people/cache';
import { follow, unfollow } from '@/lib/people/follows';
import { refreshFriendMeal } from '@/lib/people/friendMeals';
import {
  readFriendPlacesNear,
  readVerdictsAt,
  refreshFriendPlacesNear,
  refreshVerdictsAt,
} from '@/lib/people/verdicts';
import { fetchWallPage, readWall, WALL_PAGE } from '@/lib/people/wall';
import { METRES_A_DEGREE } from '@/lib/places/distance';
import { editPlace } from '@/lib/places/editing';
import { ownPlace, readPlace } from '@/lib/places/records';
import { deleteReview } from '@/lib/reviews/save';
import { fetchPicture } from '@/lib/sync/downloads';
import { dishesOn, followerOf, personOn, share, wallOn } from './support/friends';
import { aMomentPasses, HOUR, openPhone, sync, type Phone } from './support/phones';

const HERE = { lat: 38.71234, lng: -9.14321 };

const placeAt = (phone: Phone, name: string, metres = 0) =>
  ownPlace(phone.newId(), { name, address: '1 Rua Nova', pin: { ...HERE, lat: HERE.lat + metres / METRES_A_DEGREE } });

async function fillAPage(author: Phone) {
  for (let count = 0; count < WALL_PAGE; count++) await writeMeal(author, { dish: 'Toast' });
  await sync(author);
}

let mara: Phone;
let theo: Phone;
beforeEach(async () => {
  mara = await openPhone();
  theo = await followerOf(mara);
});

test('the wall has shared meals of followed people only, newest first, and the chips narrow it', async () => {
  const [june, fan] = [await openPhone(), await followerOf(theo)];
  await follow(theo, personOn(june));
  await share(mara, { dish: 'First' });
  await share(mara, { dish: 'Draft', publish: false });
  await share(mara, { dish: 'Only me', audience: 'private' });
  await share(june, { dish: 'Second', verdict: 'disappointment' });
  await share(fan, { dish: 'Not followed' });
  await share(theo, { dish: 'Own' });
  await share(mara, { dish: 'Third' });

  expect(await dishesOn(theo)).toEqual(['Third', 'Second', 'First']);
  expect(await dishesOn(theo, { verdict: 'gem' })).toEqual(['Third', 'First']);
  expect(await dishesOn(theo, { verdict: 'disappointment' })).toEqual(['Second']);
  expect(await dishesOn(theo, { authorId: june.id })).toEqual(['Second']);
});

test('pages take one request each and miss nothing, even when meals share a moment', async () => {
  for (let count = 0; count < 45; count++) await writeMeal(mara, { verdict: count % 3 ? 'gem' : 'disappointment' });
  await sync(mara);
  await serverSql('update reviews set created_at = created_at % 3 where owner_id = $1', [mara.id]);
  const inOrder = await serverSql('select id from reviews where owner_id = $1 order by created_at desc, id desc', [
    mara.id,
  ]);

  theo.network.takeSent();
  const lengths = [];
  for (let page; page?.next !== null;) {
    page = await fetchWallPage(theo, {}, page?.next);
    lengths.push((await readWall(theo.db, {}, page.next)).length);
  }
  expect(lengths).toEqual([20, 40, 45]);
  expect(theo.network.takeSent()).toHaveLength(3);
  expect(await readWall(theo.db)).toMatchObject(inOrder);
});

test('a clock that runs ahead does not hold a meal at the top', async () => {
  const { id } = await share(mara, { dish: 'From the future' });
  await serverSql('update reviews set created_at = created_at + $2 where id = $1', [id, 100 * HOUR]);
  await aMomentPasses();
  await share(mara, { dish: 'Later' });
  expect(await dishesOn(theo)).toEqual(['Later', 'From the future']);
});

test('a meal comes with all its photos and its cover, and reads offline', async () => {
  const { id, photos } = await writeMeal(mara, { photos: ['a', 'b', 'c'], note: 'Still bubbling' });
  await editMeal(mara, id, { type: 'setCover', id: photos[2].id });
  await sync(mara);
  const [meal] = await wallOn(theo);
  await fetchPicture(theo, meal.cover!, 'small');

  theo.network.on('/', unreachable);
  await expect(fetchWallPage(theo)).rejects.toThrow('errors.offline');
  const [kept] = await readWall(theo.db);
  expect(kept).toMatchObject({
    note: 'Still bubbling',
    author: personOn(mara),
    photos: photos.map(({ pictureId }) => ({ pictureId })),
  });
  expect(Buffer.from(await theo.files.read(await fetchPicture(theo, kept.cover!, 'small'))).toString()).toBe('c small');
});

describe('a meal, its cached photo and its private place leave the phone', () => {
  test.each([
    ['on unfollowing', () => unfollow(theo, personOn(mara))],
    ['on signing out', () => clearPeopleCache(theo)],
    [
      'on a refresh after unfollowing on another phone',
      async () => unfollow(await openPhone(theo.account), personOn(mara)).then(() => fetchWallPage(theo)),
    ],
    [
      'on a refresh after it is deleted',
      (id) =>
        deleteReview(mara, id)
          .then(() => sync(mara))
          .then(() => fetchWallPage(theo)),
    ],
    [
      'on opening it after it became "Only me"',
      async (id) => {
        await editMeal(mara, id, { type: 'edit', fields: { audience: 'private' } });
        await sync(mara);
        expect(await refreshFriendMeal(theo, id)).toBe(false);
      },
    ],
  ])('%s, however far down the wall it is', async (_, happen: (id: string) => Promise<unknown>) => {
    const { id, place } = await share(mara, { photos: ['a'] });
    await fetchPicture(theo, (await wallOn(theo))[0].cover!, 'small');
    const june = await openPhone();
    await follow(theo, personOn(june));
    await fillAPage(june);
    const traces = async () => [
      (await readWall(theo.db, { authorId: mara.id })).length,
      (await theo.files.list('friends')).length,
      Number(Boolean(await readPlace(theo.db, place.id))),
    ];
    await fetchWallPage(theo);
    expect(await traces()).toEqual([1, 1, 1]);

    await happen(id);
    expect(await traces()).toEqual([0, 0, 0]);
  });
});

test('a photo that its author removes leaves the cache', async () => {
  const { id, photos } = await share(mara, { photos: ['a', 'b'] });
  for (const photo of (await wallOn(theo))[0].photos) await fetchPicture(theo, photo, 'small');
  await editMeal(mara, id, { type: 'removePhotos', ids: [photos[0].id] });
  await sync(mara);
  await fetchWallPage(theo);
  expect(await theo.files.list('friends')).toEqual([expect.stringContaining(photos[1].pictureId)]);
});

test('a page that was on its way does not undo an unfollow', async () => {
  await share(mara);
  theo.network.once('friend_meals_page', async (pass) => {
    const reply = await pass();
    await unfollow(theo, personOn(mara));
    return reply;
  });
  expect(await dishesOn(theo)).toEqual([]);
});

describe('places', () => {
  test('a follower sees a catalogue place without the author’s corrections', async () => {
    const place = { ...placeAt(mara, 'Forno Basso'), source: 'provider', providerId: 'node/1' } as const;
    await writeMeal(mara, { place });
    const corrected = { lat: 10, lng: 10 };
    await editPlace(mara, place, { pin: corrected, closedPermanently: true });
    await sync(mara);

    await refreshFriendPlacesNear(theo, corrected);
    expect(await readWall(theo.db)).toEqual([]);
    await refreshFriendPlacesNear(theo, HERE);
    expect(await readPlace(theo.db, place.id)).toMatchObject({ ...HERE, closedPermanently: false, original: null });
  });

  test('a manual place shows only through a review that may be read', async () => {
    const home = placeAt(mara, 'Home');
    await share(mara, { place: home, audience: 'private' });
    const look = async (phone: Phone) => {
      await refreshVerdictsAt(phone, home.id);
      await refreshFriendPlacesNear(phone, HERE);
      return readPlace(phone.db, home.id);
    };
    expect(await look(theo)).toBeNull();

    await share(mara, { place: home });
    expect(await look(theo)).toMatchObject({ ...HERE, sharedBy: mara.id });
    expect(await look(await openPhone())).toBeNull();
  });

  test('a meal at a friend’s private place does not pass on where it is', async () => {
    const { place } = await share(mara, { place: placeAt(mara, 'Mara’s kitchen') });
    await fetchWallPage(theo);
    await share(theo, { place: await readPlace(theo.db, place.id) });

    const [ofTheo, ofBoth] = [await followerOf(theo), await followerOf(theo, mara)];
    await refreshFriendPlacesNear(ofTheo, HERE);
    expect(await readWall(ofTheo.db)).toEqual([]);
    expect(await wallOn(ofTheo)).toMatchObject([{ place: { name: place.name, lat: null, lng: null, address: null } }]);

    await fetchWallPage(ofBoth);
    await fetchWallPage(ofBoth, { authorId: theo.id });
    expect(await readPlace(ofBoth.db, place.id)).toMatchObject(HERE);
  });

  test('the Place page has each friend’s latest verdict, however old', async () => {
    const june = await openPhone();
    await follow(theo, personOn(june));
    const place = placeAt(mara, 'Pho Lantern');
    await share(mara, { place, visitedOn: '2020-05-01', verdict: 'disappointment' });
    await share(mara, { place, visitedOn: '2019-05-01' });
    await share(june, { place, visitedOn: '2018-05-01' });
    await fillAPage(june);
    await fetchWallPage(theo);
    expect(await readVerdictsAt(theo.db, place.id)).toEqual([]);

    await refreshVerdictsAt(theo, place.id);
    expect(await readVerdictsAt(theo.db, place.id)).toMatchObject([
      { author: { id: mara.id }, verdict: 'disappointment' },
      { author: { id: june.id }, verdict: 'gem' },
    ]);
  });

  test('Nearby has friends’ places within 3 km, however old, and sends only a rounded position', async () => {
    await writeMeal(mara, { place: placeAt(mara, 'At 2.9 km', 2900) });
    await writeMeal(mara, { place: placeAt(mara, 'At 3.2 km', 3200) });
    await fillAPage(mara);
    theo.network.takeSent();

    await refreshFriendPlacesNear(theo, HERE);
    expect(await readFriendPlacesNear(theo.db, HERE)).toMatchObject([
      { place: { name: 'At 2.9 km' }, author: { id: mara.id } },
    ]);
    expect(JSON.parse(String(theo.network.takeSent()[0].body))).toEqual({ near_lat: 38.71, near_lng: -9.14, held: [] });
  });

  test('Nearby reaches across the date line', async () => {
    await share(mara, { place: ownPlace(mara.newId(), { name: 'Taveuni', pin: { lat: -16.8, lng: -179.995 } }) });
    const fix = { lat: -16.8, lng: 179.99 };
    await refreshFriendPlacesNear(theo, fix);
    expect(await readFriendPlacesNear(theo.db, fix)).toHaveLength(1);
  });
});
