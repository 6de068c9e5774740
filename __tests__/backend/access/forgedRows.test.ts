import { randomUUID } from 'node:crypto';
import { serverSql } from '@/dev/serverSql';
import { invoke, rpc } from '@/lib/remote/calls';
import { expectNoLeak, setScene, type Actor, type Scene } from './scene';

let scene: Scene;
beforeAll(async () => (scene = await setScene()));

const push = ({ remote, id }: Actor, changes: object) => rpc(remote, 'sync_push', { account: id, changes });
const rowsOf = async ({ remote, id }: Actor) =>
  (await rpc(remote, 'sync_pull', { account: id, since: 0, most: 999 })).rows;

const marks = () => ({ id: randomUUID(), updated_at: Date.now(), device_id: 'forger' });
const place = (fields = {}) => ({ ...marks(), name: 'Mine', closed_permanently: false, source: 'manual', ...fields });
const photo = (fields = {}) => ({ ...marks(), position: 0, picture_id: randomUUID(), ...fields });
const review = (fields = {}) => ({
  ...marks(),
  ...{ place_id: randomUUID(), dish: '', note: '', verdict: 'gem', visited_on: '2026-01-01', created_at: 0 },
  ...{ published: true, audience: 'followers', ...fields },
});

describe.each(['follower', 'stranger'] as const)('a %s', (role) => {
  test('who pushes later versions of the owner’s rows, or their tombstones, changes and learns nothing', async () => {
    const before = await rowsOf(scene.owner);
    const blank = { name: 'Forged', dish: '', note: '', timezone: null, updated_at: 9e14 };
    for (const forgery of [
      { ...blank, updated_at: 0 },
      blank,
      { ...blank, deleted_at: 1, removed_at: 1, updated_at: 9e14 + 1 },
    ]) {
      const changes = Object.entries(before).map(([kind, rows]) => [kind, rows.map((row) => ({ ...row, ...forgery }))]);
      expectNoLeak('stranger', await push(scene[role], Object.fromEntries(changes)));
    }

    expect(await rowsOf(scene.owner)).toEqual(before);
  });

  test('who claims the key of the owner’s draft photo gets no URL for it', async () => {
    const [{ id, pictureId }] = scene.meals.draft.photos;
    const { remote, id: account } = scene[role];
    const key = `${scene.owner.id}/${id}/${pictureId}.jpg`;
    const own = review();
    const claim = photo({ review_id: own.id, picture_id: pictureId, remote_key: key, owner_id: scene.owner.id });

    await push(scene[role], { reviews: [own], photos: [claim] });
    const { rows } = await rpc(remote, 'finish_upload', {
      account,
      photo: claim.id,
      picture: pictureId,
      width: 1,
      height: 1,
    });

    expect(rows.photos).toMatchObject([{ owner_id: account, remote_key: null }]);
    expect((await remote.storage.from('photos').createSignedUrl(key, 60)).data).toBeNull();
    await expect(serverSql('update photos set remote_key = $1 where id = $2', [key, claim.id])).rejects.toThrow(
      'photo_own_key',
    );
  });

  test('cannot attach a photo to the owner’s review', async () => {
    const target = review();
    await push(scene.owner, { reviews: [target] });

    const { refused } = await push(scene[role], { photos: [photo({ review_id: target.id })] });

    expect(refused).toMatchObject([{ rule: 'photo_review' }]);
    expect(await serverSql('select from photos where review_id = $1', [target.id])).toEqual([]);
  });
});

test.each([
  ['reviews', review, { dish: '🍜'.repeat(121) }],
  ['reviews', review, { note: 'x'.repeat(2001) }],
  ['reviews', review, { verdict: 'three stars' }],
  ['reviews', review, { verdict: null }],
  ['reviews', review, { audience: 'everyone' }],
  ['reviews', review, { visited_on: '2026-02-30' }],
  ['reviews', review, { visited_on: 'infinity' }],
  ['reviews', review, { place_id: null }],
  ['reviews', review, { id: 'not an id' }],
  ['reviews', review, { id: null }],
  ['reviews', review, { updated_at: null }],
  ['reviews', review, { device_id: 'x'.repeat(500) }],
  ['places', place, { name: '' }],
  ['places', place, { lat: 91, lng: 0 }],
  ['places', place, { lat: 1, lng: null }],
  ['places', place, { lat: 'NaN', lng: 'NaN' }],
  ['places', place, { hours: 'always' }],
  ['places', place, { hours: [{ day: 8, open: '09:00', close: '17:00' }] }],
  ['places', place, { hours: [{ day: 1 }] }],
  ['places', place, { original: { name: { markup: true } } }],
  ['places', place, { original: { id: randomUUID() } }],
])('a bad row among %s is refused alone (%#)', async (kind, make, fields) => {
  const [bad, good] = [make(fields), make()];

  const { refused } = await push(scene.stranger, { [kind]: [bad, good] });

  expect(refused).toMatchObject([{ kind, id: bad.id, code: expect.stringMatching(/^2[23]/) }]);
  expect((await rowsOf(scene.stranger))[kind]).toContainEqual(expect.objectContaining(good));
});

test('a push of over 1,000 rows is refused whole', async () => {
  await expect(push(scene.stranger, { places: Array.from({ length: 1001 }, () => place()) })).rejects.toThrow(
    'too_many_rows',
  );
});

test('making a meal “Only me” takes it and its photos from followers at once', async () => {
  const { remote } = scene.follower;
  const { reviews, photos } = await rowsOf(scene.owner);
  const shared = reviews.find(({ id }) => id === scene.meals.corrected.id);
  const key = photos.find(({ review_id }) => review_id === shared.id).remote_key;
  expect((await remote.storage.from('photos').createSignedUrl(key, 60)).data).not.toBeNull();

  await push(scene.owner, { reviews: [{ ...shared, audience: 'private', updated_at: shared.updated_at + 1 }] });

  expect((await remote.from('reviews').select().eq('id', shared.id)).data).toEqual([]);
  expect((await remote.storage.from('photos').createSignedUrl(key, 60)).data).toBeNull();
});

test('a friend’s meal at the owner’s private place does not hold up the deletion of the owner’s account', async () => {
  const copy = place({ id: scene.meals.shared.place.id, shared_by: scene.owner.id });
  const meal = review({ place_id: copy.id });
  await push(scene.removed, { places: [copy], reviews: [meal] });

  await invoke(scene.owner.remote, 'delete-account');

  expect(await serverSql('select from auth.users where id = $1', [scene.owner.id])).toEqual([]);
  expect(await rowsOf(scene.removed)).toMatchObject({ places: [copy], reviews: [meal] });
});
