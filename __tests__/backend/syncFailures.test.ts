import { inventJournal } from '@/dev/journal';
import { editNote, writeMeal } from '@/dev/sync/meals';
import { answerWith, unreachable } from '@/dev/sync/network';
import { picturePath } from '@/lib/photos/pictures';
import { retryFailed } from '@/lib/sync/control';
import { QUEUE_KEY } from '@/lib/sync/queue';
import { isAllSynced, readSyncStatus } from '@/lib/sync/status';
import {
  HOUR,
  mealsOn,
  MINUTE,
  openPhone,
  photosOn,
  picturesOn,
  restart,
  sync,
  twoPhones,
  uploadsOf,
  type Phone,
} from './support/phones';

const markOf = async (phone: Phone, id: string) => (await readSyncStatus(phone)).reviews.get(id) ?? 'synced';
const failuresOf = async (phone: Phone) => (await readSyncStatus(phone)).failures;
const pushesOf = (phone: Phone) => phone.network.takeSent().filter(({ path }) => path.includes('sync_push'));

async function keepTrying(phone: Phone, hours: number) {
  for (let tries = 0; tries < hours * 2; tries++) {
    await sync(phone).catch(() => undefined);
    phone.time.ahead += 30 * MINUTE;
  }
}

test.each([
  ['is too long', `hex(zeroblob(1001))`, 'noteTooLong'],
  ['makes the whole request unreadable', `'NUL'`, 'notAccepted'],
])('a note that %s fails at once with its reason, and holds up nothing', async (_, note, reason) => {
  const [a, b] = await twoPhones();
  a.network.on('sync_push', (pass, request) => pass(String(request.body).replace('NUL', '\\u0000')));
  await writeMeal(a, { dish: 'Before' });
  const bad = await writeMeal(a, { dish: 'Bad', photos: ['one'] });
  await writeMeal(a, { dish: 'After', photos: ['two'] });
  await a.db.write((tx) => tx.run(`UPDATE reviews SET note = ${note} WHERE id = ?`, [bad.id]));

  await sync(a, b);
  expect((await mealsOn(b)).map(({ dish }) => dish)).toEqual(['Before', 'After']);
  expect(await failuresOf(a)).toMatchObject([{ name: 'Bad', reason }]);
  expect([...(await readSyncStatus(a)).reviews]).toEqual([[bad.id, 'failed']]);
  pushesOf(a);
  await sync(await restart(a));
  expect(pushesOf(a)).toEqual([]);

  await editNote(a, bad.id, 'Mended');
  await sync(a, b);
  expect(await picturesOn(b, bad.id)).toEqual(['one']);
  expect(await failuresOf(a)).toEqual([]);
});

test('a meal whose place is refused shows as failed', async () => {
  const a = await openPhone();
  const { id, place } = await writeMeal(a);
  await a.db.write((tx) => tx.run('UPDATE places SET lat = 91, lng = 0'));

  await sync(a);

  expect(await failuresOf(a)).toMatchObject([{ name: place.name, reason: 'pin' }]);
  expect(await markOf(a, id)).toBe('failed');
});

test('a refused change backs off, fails after 24 hours across restarts, and syncs on Retry', async () => {
  let a = await openPhone();
  const { id } = await writeMeal(a);
  a.network.on('sync_push', answerWith(503));
  await expect(sync(a)).rejects.toThrow();
  a.time.ahead += MINUTE;
  await expect(sync(a)).rejects.toThrow();
  await sync(a);
  expect(pushesOf(a)).toHaveLength(2);

  await keepTrying(a, 23);
  expect(await markOf(a, id)).toBe('syncing');
  await keepTrying((a = await restart(a)), 7);
  expect(await markOf(a, id)).toBe('failed');
  expect(await failuresOf(a)).toContainEqual(expect.objectContaining({ id, reason: 'keptFailing' }));

  a.network.mend();
  await sync(a);
  expect(await markOf(a, id)).toBe('failed');
  await retryFailed(a);
  await sync(a);
  expect(await markOf(a, id)).toBe('synced');
});

test.each([
  ['offline', unreachable],
  ['with a login that the server will not take', answerWith(401)],
])('a week %s fails nothing', async (_, meddle) => {
  const a = await openPhone();
  const { id } = await writeMeal(a, { photos: ['one'] });
  a.network.once('sync_push', answerWith(503));
  await expect(sync(a)).rejects.toThrow();

  a.network.on('', meddle);
  await keepTrying(a, 7 * 24);
  a.network.mend();
  a.network.once('sync_push', answerWith(503));
  await keepTrying(a, 1);

  expect(await markOf(a, id)).toBe('synced');
});

test('uploads that keep being refused fail after 24 hours, without sending every photo each time', async () => {
  const a = await openPhone();
  const { id } = await writeMeal(a, { photos: ['1', '2', '3', '4', '5'] });
  a.network.on('/storage/', answerWith(503));
  await sync(a);
  expect(uploadsOf(a)).toEqual(['1 small', '2 small', '3 small']);

  await keepTrying(a, 31);
  expect((await photosOn(a, id)).map(({ uploadState }) => uploadState)).toEqual(Array(5).fill('failed'));
  expect(await markOf(a, id)).toBe('failed');

  a.network.mend();
  await retryFailed(a);
  await sync(a);
  expect(await isAllSynced(a)).toBe(true);
});

test('a photo that is too large, or whose file is gone, fails at once and the others still go', async () => {
  const a = await openPhone();
  const { id, photos } = await writeMeal(a, { photos: ['huge', 'gone', 'fine'] });
  a.network.on(photos[0].pictureId, answerWith(413));
  await a.files.remove([picturePath(photos[1].pictureId, 'full')]);

  await sync(a);

  expect((await photosOn(a, id)).map(({ uploadState }) => uploadState)).toEqual(['failed', 'failed', 'uploaded']);
  expect(await failuresOf(a)).toMatchObject([{ reviewId: id, reason: 'photo' }]);
});

test('batches shrink until they fit the time limit', async () => {
  const a = await openPhone();
  await inventJournal(a, { reviews: 200, places: 1 });
  const timedOut = async () => Response.json({ code: '57014', message: 'statement timeout' }, { status: 500 });
  a.network.on('sync_push', (pass, { body }) =>
    JSON.parse(String(body)).changes.reviews?.length > 50 ? timedOut() : pass(),
  );

  await keepTrying(a, 5);

  expect(await isAllSynced(a)).toBe(true);
});

test.each([null, '{"account":', '[]', '{"items":7}'])(
  'a queue stored as %s is made again from the marks',
  async (stored) => {
    const a = await openPhone();
    const { id } = await writeMeal(a);
    a.network.once('sync_push', unreachable);
    await expect(sync(a)).rejects.toThrow();
    expect(await a.keyValue.getItem(QUEUE_KEY)).toContain(id);

    await (stored ? a.keyValue.setItem(QUEUE_KEY, stored) : a.keyValue.removeItem(QUEUE_KEY));
    a.time.ahead = HOUR;
    await sync(await restart(a));

    expect(await isAllSynced(a)).toBe(true);
    expect(await a.keyValue.getItem(QUEUE_KEY)).not.toContain(id);
  },
);
