import { randomUUID } from 'node:crypto';
import { serverSql } from '@/dev/serverSql';
import { objectName } from '@/lib/sync/server';
import {
  NOBODY,
  OWNER,
  OWNER_AND_FOLLOWER,
  setScene,
  UNBLOCKED_ACCOUNTS,
  ACCOUNTS,
  whoCan,
  type Actor,
  type Scene,
} from './scene';

const JPEG = { contentType: 'image/jpeg' };

let scene: Scene;
beforeAll(async () => (scene = await setScene()));

function keyOf(meal: keyof Scene['meals']) {
  const [{ id, pictureId }] = scene.meals[meal].photos;
  return `${scene.owner.id}/${id}/${pictureId}.jpg`;
}

const OBJECT_RULES = [
  { bucket: 'avatars', object: 'an avatar', key: () => scene.avatarKey, read: UNBLOCKED_ACCOUNTS, remove: OWNER },
  ...(['shared', 'draft', 'onlyMe'] as const).flatMap((meal) =>
    (['small', 'full'] as const).map((size) => ({
      bucket: 'photos',
      object: `${size} picture (${meal})`,
      key: () => objectName(keyOf(meal), size),
      read: meal === 'shared' ? OWNER_AND_FOLLOWER : OWNER,
      remove: NOBODY,
    })),
  ),
];

const stored = async (bucket: string, key: string) =>
  (
    await serverSql(
      'select concat(id, version, metadata) as state from storage.objects where bucket_id = $1 and name = $2',
      [bucket, key],
    )
  )[0]?.state;

const whoUploads = (bucket: string, key: (actor: Actor) => string, options = JPEG) =>
  whoCan(
    scene,
    async (actor) => !(await actor.remote.storage.from(bucket).upload(key(actor), Buffer.from('new'), options)).error,
  );

test('every bucket has a rule, is private, and limits size and type', async () => {
  const buckets = await serverSql('select id, public, file_size_limit::int, allowed_mime_types from storage.buckets');

  expect(new Set(OBJECT_RULES.map(({ bucket }) => bucket))).toEqual(new Set(buckets.map(({ id }) => id)));
  for (const bucket of buckets)
    expect(bucket).toMatchObject({
      public: false,
      file_size_limit: expect.any(Number),
      allowed_mime_types: ['image/jpeg'],
    });
});

describe.each(OBJECT_RULES)('$bucket: $object', ({ bucket, key, read, remove }) => {
  const files = ({ remote }: Actor) => remote.storage.from(bucket);

  test(`is signed, downloaded and listed by: ${read.join(', ')}`, async () => {
    const [, folder, name] = key().match(/(.*)\/(.*)/);
    expect(await whoCan(scene, async (actor) => (await files(actor).createSignedUrl(key(), 60)).data)).toEqual(read);
    expect(await whoCan(scene, async (actor) => (await files(actor).download(key())).data)).toEqual(read);
    expect(
      await whoCan(scene, async (actor) => JSON.stringify((await files(actor).list(folder)).data).includes(name)),
    ).toEqual(read);
    expect((await fetch(files(scene.signedOut).getPublicUrl(key()).data.publicUrl)).ok).toBe(false);
  });

  test(`is overwritten or moved by nobody, and removed by: ${remove.join(', ') || 'nobody'}`, async () => {
    const before = await stored(bucket, key());
    const whoChanges = (attempt: (actor: Actor) => Promise<unknown>) =>
      whoCan(scene, (actor) => attempt(actor).then(async () => (await stored(bucket, key())) !== before));

    expect(
      await whoChanges((actor) => files(actor).upload(key(), Buffer.from('new'), { ...JPEG, upsert: true })),
    ).toEqual(NOBODY);
    expect(await whoChanges((actor) => files(actor).move(key(), `${actor.id}/${randomUUID()}.jpg`))).toEqual(NOBODY);
    expect(await (await files(scene.owner).download(key())).data?.text()).toMatch(/avatar|shared|secret/);
    expect(await whoChanges((actor) => files(actor).remove([key()]))).toEqual(remove);
  });
});

describe('uploading', () => {
  test('nothing but a JPEG is taken', async () => {
    expect(await whoUploads('photos', () => keyOf('unuploaded'), { contentType: 'text/html' })).toEqual(NOBODY);
  });

  test.each([
    ['the picture that a photo waits for', 'photos', () => keyOf('unuploaded'), OWNER],
    ['the picture of a deleted meal', 'photos', () => keyOf('deleted'), NOBODY],
    [
      'a picture of no photo, in their own folder',
      'photos',
      ({ id }) => `${id}/${randomUUID()}/${randomUUID()}.jpg`,
      NOBODY,
    ],
    ['a file outside any folder', 'photos', () => 'loose.jpg', NOBODY],
    ['an avatar in the owner’s folder', 'avatars', () => `${scene.owner.id}/${randomUUID()}.jpg`, OWNER],
    [
      'an avatar in their own folder, which a deleted account’s token cannot',
      'avatars',
      ({ id }) => `${id}/${randomUUID()}.jpg`,
      ACCOUNTS,
    ],
  ])('%s', async (_, bucket, key, who) => {
    expect(await whoUploads(bucket, key)).toEqual(who);
  });
});
