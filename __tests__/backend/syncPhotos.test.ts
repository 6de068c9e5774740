import { editMeal, editNote, labelledPicture, writeMeal } from '@/dev/sync/meals';
import { answerWith, loseReply, unreachable } from '@/dev/sync/network';
import { objectsOf } from '@/dev/sync/serverJournal';
import { putRecords, readById } from '@/lib/db/table';
import { follow } from '@/lib/people/follows';
import { cleanUpPictures } from '@/lib/photos/cleanUp';
import { picturePath, picturesTable } from '@/lib/photos/pictures';
import { deleteReview } from '@/lib/reviews/save';
import { downloadAllPictures, fetchPicture } from '@/lib/sync/downloads';
import { openLink } from '@/lib/sync/link';
import { syncRows } from '@/lib/sync/run';
import { isAllSynced, readSyncStatus } from '@/lib/sync/status';
import {
  aMomentPasses,
  HOUR,
  mealsOn,
  openPhone,
  photosOn,
  picturesOn,
  restart,
  sync,
  twoPhones,
  uploadsOf,
} from './support/phones';

const UPLOAD = '/storage/v1/object/photos/';
const SIGNED = '/storage/v1/object/sign/';

test('photos upload one at a time, cover first, each with its own state, and resume after a restart', async () => {
  let a = await openPhone();
  const { id, photos } = await writeMeal(a, { photos: ['one', 'two', 'three'] });
  await editMeal(a, id, { type: 'setCover', id: photos[2].id });
  let [started, finished] = [0, 0];
  a.network.on(UPLOAD, async (pass) => {
    expect(started++).toBe(finished);
    return (started > 3 ? loseReply(pass) : pass()).finally(() => finished++);
  });

  await expect(sync(a)).rejects.toThrow('errors.offline');
  expect(uploadsOf(a)).toEqual(['three small', 'three full', 'one small', 'one full']);
  expect((await photosOn(a, id)).map(({ uploadState }) => uploadState)).toEqual(['pending', 'pending', 'uploaded']);

  a.network.mend();
  a = await restart(a);
  await Promise.all([sync(a), sync(a)]);
  expect(uploadsOf(a)).toEqual(['one small', 'one full', 'two small', 'two full']);
  for (const photo of await photosOn(a, id))
    expect(photo).toMatchObject({ uploadState: 'uploaded', remoteKey: expect.stringMatching(`^${a.id}/`) });
});

test('finishing an upload is not an edit, and still reaches a phone that pulled before it', async () => {
  const [a, b] = await twoPhones();
  const { id } = await writeMeal(a, { photos: ['one'] });
  const [{ updatedAt }] = await photosOn(a, id);
  await syncRows(openLink(a)!);
  await sync(b);
  await expect(picturesOn(b, id)).rejects.toThrow('sync.photoNotHere');
  expect(await isAllSynced(b)).toBe(true);

  await sync(a, b);

  expect(await photosOn(b, id)).toMatchObject([{ updatedAt, uploadState: 'uploaded' }]);
  expect(await picturesOn(b, id)).toEqual(['one']);
});

test('a slow upload holds up no edit', async () => {
  const [a, b] = await twoPhones();
  const { id } = await writeMeal(a, { photos: ['one'] });
  let seenMeanwhile;
  a.network.once(UPLOAD, async (pass) => {
    await editNote(a, id, 'Meanwhile');
    await syncRows(openLink(a)!);
    await sync(b);
    seenMeanwhile = (await mealsOn(b))[0].note;
    return pass();
  });

  await sync(a);

  expect(seenMeanwhile).toBe('Meanwhile');
});

test('a review saved while an erase is still rendering never uploads the unedited photo', async () => {
  let a = await openPhone();
  const baseId = await labelledPicture(a, 'unedited');
  const erasing = { ...(await readById(a.db, picturesTable, baseId))!, id: a.newId(), baseId };
  await a.db.write((tx) => putRecords(tx, picturesTable, [{ ...erasing, state: 'rendering' }]));
  const { id } = await writeMeal(a);
  await editMeal(a, id, { type: 'addPhotos', photos: [{ id: a.newId(), pictureId: erasing.id, remoteKey: null }] });

  await sync(a);
  a.time.ahead = HOUR;
  await cleanUpPictures(a);
  await sync((a = await restart(a)));
  expect(uploadsOf(a)).toEqual([]);
  expect(await a.files.exists(picturePath(baseId, 'full'))).toBe(true);
  expect((await readSyncStatus(a)).reviews.get(id)).toBe('syncing');

  for (const size of ['small', 'full'] as const)
    await a.files.write(picturePath(erasing.id, size), Buffer.from(`erased ${size}`));
  await a.db.write((tx) => putRecords(tx, picturesTable, [{ ...erasing, state: 'ready' }]));
  await sync(a);
  expect(uploadsOf(a)).toEqual(['erased small', 'erased full']);
  expect((await readSyncStatus(a)).reviews.size).toBe(0);
});

test('once an edited picture is uploaded, no earlier version stays on the server', async () => {
  const [a, b] = await twoPhones();
  const { id, photos } = await writeMeal(a, { photos: ['before'] });
  await sync(a);
  const pictureId = await labelledPicture(a, 'after');

  await editMeal(a, id, { type: 'replacePicture', id: photos[0].id, pictureId });
  await sync(a, b);

  expect(await objectsOf(a)).toEqual([expect.stringContaining(pictureId), expect.stringContaining(pictureId)]);
  expect(await picturesOn(b, id)).toEqual(['after']);
});

test('followers lose the earlier picture at once, while the edited one is still to be uploaded', async () => {
  const [a, friend] = [await openPhone(), await openPhone()];
  const { id } = await writeMeal(a, { photos: ['before'] });
  await sync(a);
  await follow(friend, a.account.person);
  const [earlier] = await photosOn(a, id);
  await fetchPicture(friend, earlier, 'small');

  await editMeal(a, id, { type: 'replacePicture', id: earlier.id, pictureId: await labelledPicture(a, 'after') });
  await syncRows(openLink(a)!);

  await expect(fetchPicture(friend, earlier, 'full')).rejects.toThrow();
});

test.each(['erase', 'reorder'])(
  'a later reorder on another phone does not undo an erase (%s pushed first)',
  async (first) => {
    const [a, b] = await twoPhones();
    const { id, photos } = await writeMeal(a, { photos: ['unedited', 'other'] });
    await sync(a, b);
    await downloadAllPictures(b);
    await editMeal(a, id, { type: 'replacePicture', id: photos[0].id, pictureId: await labelledPicture(a, 'erased') });
    await aMomentPasses();
    await editMeal(b, id, { type: 'movePhoto', id: photos[0].id, position: 1 });

    await (first === 'erase' ? sync(a, b, a) : sync(b, a, b));

    for (const phone of [a, b]) expect(await picturesOn(phone, id)).toEqual(['other', 'erased']);
    expect(await objectsOf(a)).toHaveLength(4);
  },
);

test('a meal deleted elsewhere in the middle of its upload leaves nothing in the bucket', async () => {
  const [a, b] = await twoPhones();
  const { id } = await writeMeal(a, { photos: ['one'] });
  a.network.once(UPLOAD, async (pass) => {
    const response = await pass();
    await sync(b);
    await deleteReview(b, id);
    await sync(b);
    return response;
  });

  await sync(a, a);

  expect(await objectsOf(a)).toEqual([]);
  expect(await isAllSynced(a)).toBe(true);
});

test('two phones can together pass 30 photos, and none is dropped', async () => {
  const [a, b] = await twoPhones();
  const { id } = await writeMeal(a);
  await sync(a, b);
  for (const phone of [a, b]) {
    const photos = Array.from({ length: 20 }, () => ({ id: a.newId(), pictureId: a.newId(), remoteKey: null }));
    await editMeal(phone, id, { type: 'addPhotos', photos });
  }

  await sync(a, b, a);

  expect([(await photosOn(a, id)).length, (await photosOn(b, id)).length]).toEqual([40, 40]);
});

describe('reading photos', () => {
  let a, b, id;
  beforeAll(async () => {
    a = await openPhone();
    ({ id } = await writeMeal(a, { photos: ['one', 'two', 'three', 'four'] }));
    await sync(a);
  });
  beforeEach(async () => {
    await sync((b = await openPhone(a.account)));
    b.network.takeSent();
  });
  const loads = () => b.network.takeSent().filter(({ method }) => method === 'GET');

  test('a second phone takes the small copies first, and keeps its photos for offline use', async () => {
    const onProgress = jest.fn();
    await downloadAllPictures(b, onProgress);

    expect(loads().map(({ path }) => path.includes('.small.'))).toEqual([
      true,
      true,
      true,
      true,
      false,
      false,
      false,
      false,
    ]);
    expect(onProgress).toHaveBeenLastCalledWith(4, 4);
    expect(await b.db.all('SELECT DISTINCT state, width, height FROM pictures')).toEqual([
      { state: 'ready', width: 4, height: 3 },
    ]);
    b.network.on('', unreachable);
    expect(await picturesOn(await restart(b), id)).toEqual(['one', 'two', 'three', 'four']);
  });

  test('several views of one photo share a download', async () => {
    const [photo] = await photosOn(b, id);
    await Promise.all([1, 2, 3].map(() => fetchPicture(b, photo, 'small')));
    expect(loads()).toHaveLength(1);
  });

  test('an expired URL is fetched again, once', async () => {
    const [first, second] = await photosOn(b, id);
    let expired = 1;
    b.network.on(SIGNED, (pass, { method }) => (method === 'GET' && expired-- > 0 ? answerWith(400)() : pass()));
    expect(await b.files.exists(await fetchPicture(b, first, 'small'))).toBe(true);
    expect(loads()).toHaveLength(2);

    expired = Infinity;
    await expect(fetchPicture(b, second, 'small')).rejects.toThrow();
    expect(loads()).toHaveLength(2);
  });

  test('one photo that cannot be downloaded holds up no other, and is reported', async () => {
    const [broken] = await photosOn(b, id);
    b.network.on(broken.pictureId, answerWith(404));

    await expect(downloadAllPictures(b)).rejects.toThrow();

    expect((await readSyncStatus(b)).photosToDownload).toBe(1);
  });

  test('a friend’s photo is cached apart from the journal', async () => {
    const friend = await openPhone();
    await follow(friend, a.account.person);
    const [photo] = await photosOn(a, id);

    const path = await fetchPicture(friend, photo, 'small');
    friend.network.on('', unreachable);

    expect(path).toMatch(`friends/${a.id}/`);
    expect(Buffer.from(await friend.files.read(await fetchPicture(friend, photo, 'small'))).toString()).toBe(
      'one small',
    );
    expect(await friend.files.list('pictures')).toEqual([]);
  });
});
