import { inventJournal } from '@/dev/journal';
import { openNodeServices } from '@/dev/nodeServices';
import { breathe } from '@/lib/base/async';
import { createClock } from '@/lib/base/clock';
import { putRecords } from '@/lib/db/table';
import { changePictureFiles, cleanUpPictures, GRACE_MS } from '@/lib/photos/cleanUp';
import { arrivalPath, holdPictures, picturePath, picturesTable } from '@/lib/photos/pictures';
import { deleteReview } from '@/lib/reviews/save';

const jpeg = Uint8Array.of(1);

async function newPhone() {
  let now = Date.UTC(2025, 0, 1);
  const services = await openNodeServices({ clock: createClock(() => now) });
  const { db, files } = services;
  const addRow = (id, fields = {}) =>
    db.write((tx) => putRecords(tx, picturesTable, [{ id, state: 'ready', createdAt: now, ...fields }]));
  return {
    services,
    addRow,
    add: (id, fields) => addRow(id, fields).then(() => files.write(picturePath(id, 'full'), jpeg)),
    hold: (...ids) => db.write((tx) => holdPictures(tx, 'draft', ids)),
    async filesAfter(milliseconds) {
      now += milliseconds;
      await cleanUpPictures(services);
      return (await files.list('pictures')).map((path) => path.replace(/^pictures\/|\.jpg$/g, '')).sort();
    },
  };
}

test('a deleted meal’s files go, and no other’s', async () => {
  const { services, filesAfter } = await newPhone();
  const { reviews } = await inventJournal(services, { reviews: 2, photos: { count: 2, jpeg, width: 1, height: 1 } });
  expect(await filesAfter(GRACE_MS)).toHaveLength(4);
  await deleteReview(services, reviews[0].id);
  const { pictureId } = await services.db.first('SELECT pictureId FROM photos WHERE reviewId = ?', [reviews[1].id]);
  expect(await filesAfter(0)).toEqual([pictureId, `${pictureId}.small`]);
});

test('a new picture has time to be held', async () => {
  const { add, hold, filesAfter } = await newPhone();
  await add('kept');
  await add('forgotten');
  expect(await filesAfter(GRACE_MS - 1)).toEqual(['forgotten', 'kept']);
  await hold('kept');
  expect(await filesAfter(1)).toEqual(['kept']);
});

test('an original stays while its edit renders or its meal is open, and goes once that is saved', async () => {
  const { services, add, hold, filesAfter } = await newPhone();
  await inventJournal(services, { reviews: 1, photos: { count: 1, jpeg, width: 1, height: 1 } });
  await services.db.write((tx) => tx.run(`UPDATE photos SET pictureId = 'edited'`));
  const edit = { baseId: 'original', edits: { filter: 'magic' } };
  await add('original');
  await add('edited', { ...edit, state: 'rendering' });
  expect(await filesAfter(GRACE_MS)).toEqual(['edited', 'original']);

  await add('edited', edit);
  await hold('edited');
  expect(await filesAfter(GRACE_MS)).toEqual(['edited', 'original']);

  await hold();
  expect(await filesAfter(0)).toEqual(['edited']);
  expect(await services.db.all('SELECT baseId, edits FROM pictures')).toEqual([{ baseId: null, edits: null }]);
});

test('a picked file, with its position, does not outlive its re-encoding', async () => {
  const { services, addRow, hold, filesAfter } = await newPhone();
  await addRow('done');
  await addRow('waiting', { state: 'arriving' });
  await hold('done', 'waiting');
  for (const id of ['done', 'waiting']) await services.files.write(arrivalPath(id), jpeg);
  expect(await filesAfter(0)).toEqual(['arriving/waiting']);
});

test('clean-up waits for work whose files come before their rows', async () => {
  const { services, addRow, filesAfter } = await newPhone();
  void changePictureFiles(services, async () => {
    await services.files.write(picturePath('restored', 'full'), jpeg);
    await breathe().then(breathe).then(breathe);
    await addRow('restored');
  });
  await breathe();
  expect(await filesAfter(0)).toEqual(['restored']);
});

test('files left by an app that was ended in the middle of such work go at the next clean-up', async () => {
  const { services, add, hold, filesAfter } = await newPhone();
  await add('kept');
  await hold('kept');
  await new Promise((ended) =>
    jest.isolateModules(() =>
      jest.requireActual('@/lib/photos/cleanUp').changePictureFiles(services, async () => {
        await services.files.write(picturePath('stray', 'full'), jpeg);
        await new Promise(() => ended());
      }),
    ),
  );
  expect(await filesAfter(0)).toEqual(['kept']);
});
