import sharp from 'sharp';
import { openNodeDriver } from '@/dev/nodeDriver';
import { nodeReencode } from '@/dev/nodeReencode';
import { memoryFiles, memoryKeyValue, openNodeServices } from '@/dev/nodeServices';
import { plate } from '@/dev/testPhotos';
import { breathe } from '@/lib/base/async';
import { admit } from '@/lib/photos/admission';
import { createIntake } from '@/lib/photos/intake';
import { picturePath } from '@/lib/photos/pictures';
import { dropUnreadable } from '@/lib/photos/unreadable';
import { ownPlace } from '@/lib/places/records';
import { newDraft, reduceDraft } from '@/lib/reviews/draft';
import { saveReview } from '@/lib/reviews/save';
import { forgetWork, keepWork } from '@/lib/reviews/workInProgress';

const never = () => new Promise(() => {});
const file = (name, size = 1) => ({ uri: name, name, size, exif: {}, release() {} });

async function until(condition) {
  while (!condition()) await breathe();
}

/** A phone whose picker's files are images, unless their names say otherwise. `launch` starts the app on it. */
async function newPhone() {
  const parts = { driver: openNodeDriver(), files: memoryFiles(), keyValue: memoryKeyValue() };
  const image = await plate(1, 300, 200).jpeg().toBuffer();
  const device = {
    copyIntoFiles: (uri, path) => parts.files.write(path, uri.startsWith('bad') ? Buffer.from('not an image') : image),
    reencode: async (uri, sizes) => nodeReencode(await parts.files.read(uri.replace('memory:', '')), sizes),
  };
  async function launch(overrides = {}) {
    const services = await openNodeServices(parts);
    const intake = createIntake(services, { ...device, ...overrides });
    function pick(...names) {
      const { arrivals, photos } = admit(
        services,
        names.map((name) => file(name)),
        30,
      );
      const place = ownPlace(services.newId(), { name: 'Nove', pin: null });
      const blank = newDraft(services.newId(), { place, verdict: 'gem', visitedOn: '2024-05-01', audience: 'private' });
      const draft = reduceDraft(blank, { type: 'addPhotos', photos });
      const received = intake.receive(arrivals);
      void services.db.write((tx) => keepWork(tx, draft));
      return { draft, received, ids: photos.map(({ pictureId }) => pictureId) };
    }
    const states = async () =>
      (await services.db.all('SELECT state FROM pictures ORDER BY rowid')).map(({ state }) => state);
    return { services, intake, pick, states };
  }
  return { launch, device, files: parts.files };
}

test('photos fill in in the order picked, one decode at a time, and the picked files go', async () => {
  const phone = await newPhone();
  const decoded = [];
  let [busy, mostAtOnce] = [0, 0];
  const app = await phone.launch({
    async reencode(uri, sizes) {
      decoded.push(uri.split('/').at(-1));
      mostAtOnce = Math.max(mostAtOnce, ++busy);
      return phone.device.reencode(uri, sizes).finally(() => busy--);
    },
  });
  const first = app.pick('a', 'b', 'c');
  const working = app.intake.work();
  const second = app.pick('d', 'e');
  await Promise.all([working, app.intake.work()]);

  expect(decoded).toEqual([...first.ids, ...second.ids]);
  expect(mostAtOnce).toBe(1);
  expect(await app.states()).toEqual(Array(5).fill('ready'));
  expect(await phone.files.list('pictures')).toHaveLength(10);
});

test('an encoder that writes EXIF of its own leaves none in either copy', async () => {
  const phone = await newPhone();
  const tagged = await plate(2, 60, 40)
    .withExif({ IFD3: { GPSLatitude: '38/1 42/1 0/1' } })
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  const app = await phone.launch({
    reencode: async (_, sizes) => sizes.map(() => ({ bytes: tagged, width: 60, height: 40 })),
  });
  const { ids } = app.pick('a');
  await app.intake.work();
  for (const size of ['full', 'small']) {
    const stored = sharp(await phone.files.read(picturePath(ids[0], size)));
    const { exif, icc } = await stored.metadata();
    expect([exif, Boolean(icc)]).toEqual([undefined, true]);
    expect(await stored.raw().toBuffer()).toEqual(await sharp(tagged).raw().toBuffer());
  }
});

test('a meal saved before its photos are done gets them all, even across a restart', async () => {
  const phone = await newPhone();
  const before = await phone.launch({ reencode: never });
  const { draft, received } = before.pick('a', 'b', 'c');
  void before.intake.work();
  await saveReview(before.services, draft, { publish: true });
  await received;
  expect(await before.states()).toEqual(Array(3).fill('arriving'));

  const after = await phone.launch({ copyIntoFiles: never });
  await after.intake.work();
  expect(await after.states()).toEqual(Array(3).fill('ready'));
});

test('an unreadable file is named once, leaves its saved meal, and hands the cover to the next photo', async () => {
  const app = await (await newPhone()).launch();
  const { draft, ids } = app.pick('a', 'bad.jpg', 'c');
  await saveReview(app.services, reduceDraft(draft, { type: 'setCover', id: draft.photos[1].id }), { publish: true });
  await app.intake.work();

  expect(await dropUnreadable(app.services)).toEqual({ pictureIds: [ids[1]], names: ['bad.jpg'] });
  expect(await dropUnreadable(app.services)).toEqual({ pictureIds: [], names: [] });
  const { db } = app.services;
  expect(await db.all('SELECT pictureId FROM photos WHERE deletedAt IS NULL ORDER BY position')).toEqual([
    { pictureId: ids[0] },
    { pictureId: ids[2] },
  ]);
  expect(await db.first('SELECT coverPhotoId FROM reviews')).toEqual({ coverPhotoId: draft.photos[2].id });
});

test('a file that ends the app each time it is decoded is given up, and the rest go in', async () => {
  const phone = await newPhone();
  await (await phone.launch()).pick('enormous.jpg', 'b').received;
  for (let launch = 0; launch < 3; launch++) {
    const reencode = jest.fn(never);
    void (await phone.launch({ reencode })).intake.work();
    await until(() => reencode.mock.calls.length > 0);
  }
  const app = await phone.launch();
  await app.intake.work();
  expect(await app.states()).toEqual(['unreadable', 'ready']);
  expect((await dropUnreadable(app.services)).names).toEqual(['enormous.jpg']);
});

test('a disk that fills during re-encoding loses nothing, however often it is tried', async () => {
  const phone = await newPhone();
  const app = await phone.launch();
  await app.pick('a').received;
  const write = jest.spyOn(phone.files, 'write').mockRejectedValue(new Error('ENOSPC'));
  for (let attempt = 0; attempt < 5; attempt++) await expect(app.intake.work()).rejects.toThrow('photos.noSpace');
  write.mockRestore();
  await app.intake.work();
  expect(await app.states()).toEqual(['ready']);
});

test('a file that there is no room to copy is not called unreadable', async () => {
  const phone = await newPhone();
  const app = await phone.launch({
    copyIntoFiles: (uri, path) =>
      uri === 'b' ? Promise.reject(new Error('ENOSPC')) : phone.device.copyIntoFiles(uri, path),
  });
  const { received, ids } = app.pick('a', 'b', 'c');
  await Promise.all([expect(received).rejects.toThrow('photos.noSpace'), app.intake.work()]);
  expect(await app.intake.lostAmong(ids)).toEqual([ids[1]]);
  expect((await dropUnreadable(app.services)).names).toEqual([]);
});

test('nothing is decoded for photos that were stopped, or for a meal that was discarded', async () => {
  const reencode = jest.fn();
  const app = await (await newPhone()).launch({ reencode });
  await app.intake.cancel(app.pick('a', 'b').ids);
  const { draft } = app.pick('c');
  await app.services.db.write((tx) => forgetWork(tx, draft.reviewId));
  await app.intake.work();
  expect(reencode).not.toHaveBeenCalled();
  expect((await dropUnreadable(app.services)).names).toEqual([]);
});

test('those that fit are admitted in order, and a huge file takes no one’s place', async () => {
  const picked = [file('a'), file('film.mov', 2 ** 31), file('b'), file('c')];
  const { arrivals, tooLarge, leftOut } = admit(await openNodeServices(), picked, 2);
  expect([arrivals.map(({ name }) => name), tooLarge, leftOut]).toEqual([['a', 'b'], ['film.mov'], 1]);
});
