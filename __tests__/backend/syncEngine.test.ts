import { editNote, writeMeal } from '@/dev/sync/meals';
import { answerWith, unreachable } from '@/dev/sync/network';
import { withSyncPaused } from '@/lib/sync/control';
import { startSync, type SyncReport } from '@/lib/sync/engine';
import { mealsOn, openPhone, picturesOn, sync, twoPhones, type Phone } from './support/phones';

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
const engines = [];
afterEach(() => engines.splice(0).forEach((engine) => engine.stop()));

const isSettled = (report: SyncReport) =>
  report.lastSyncedAt !== null &&
  !report.obstacle &&
  report.unsentRows + report.photosToUpload + report.photosToDownload === 0;

function launch(phone: Phone) {
  const reports: SyncReport[] = [];
  const engine = startSync(phone, (report) => reports.push(report));
  engines.push(engine);
  /** Waits for the next report of that sort. */
  async function until(matches: (report: SyncReport) => unknown) {
    const deadline = Date.now() + 60_000;
    for (let report = reports.shift(); !report || !matches(report); report = reports.shift()) {
      if (Date.now() > deadline) throw new Error(`No report came for ${matches}`);
      await pause(5);
    }
  }
  return { ...engine, until };
}

/** Keeps the next upload waiting until the function returned is called. */
function holdUpload(phone: Phone) {
  let carryOn;
  const held = new Promise((resolve) => (carryOn = resolve));
  phone.network.once('/storage/', (pass) => held.then(() => pass()));
  return carryOn;
}

test('it syncs at launch and after each change, photos and all, and then goes quiet', async () => {
  const [a, b] = await twoPhones();
  const earlier = await writeMeal(b, { photos: ['earlier'] });
  await sync(b);

  const engine = launch(a);
  await engine.until(isSettled);
  expect(await a.db.all('SELECT state FROM pictures')).toEqual([{ state: 'ready' }]);

  const carryOn = holdUpload(a);
  const { id } = await writeMeal(a, { photos: ['later'] });
  await engine.until(({ reviews }) => reviews.get(id) === 'syncing' && !reviews.has(earlier.id));
  carryOn();
  await engine.until(isSettled);
  await sync(b);
  expect(await picturesOn(b, id)).toEqual(['later']);

  a.network.takeSent();
  await pause(2_500);
  expect(a.network.takeSent()).toEqual([]);
});

test('it says when it is offline, and carries on by itself when the network returns', async () => {
  const a = await openPhone();
  await writeMeal(a);
  a.network.on('', unreachable);
  const engine = launch(a);
  await engine.until(({ obstacle, unsentRows }) => obstacle === 'offline' && unsentRows > 0);

  a.network.mend();

  await engine.until(isSettled);
  expect(await mealsOn(a)).toMatchObject([{ dirty: false }]);
});

test.each(['sync_push', '/storage/'])('it tries again by itself after %s is refused', async (path) => {
  const [a, b] = await twoPhones();
  const { id } = await writeMeal(a, { photos: ['one'] });
  a.network.once(path, answerWith(503));
  const engine = launch(a);

  await engine.until(({ obstacle }) => obstacle === 'trouble');
  await engine.until(isSettled);

  await sync(b);
  expect(await picturesOn(b, id)).toEqual(['one']);
});

test('it stops saying offline as soon as a cut upload is under way again', async () => {
  const a = await openPhone();
  await writeMeal(a, { photos: ['one'] });
  a.network.on('/storage/', unreachable);
  const engine = launch(a);
  await engine.until(({ obstacle }) => obstacle === 'offline');

  a.network.mend();
  const carryOn = holdUpload(a);
  await engine.until(({ obstacle, photosToUpload }) => !obstacle && photosToUpload === 1);

  carryOn();
  await engine.until(isSettled);
  expect(await a.db.all('SELECT uploadState FROM photos')).toEqual([{ uploadState: 'uploaded' }]);
});

test('pull-to-refresh ends once the other phone’s edit is here, and never throws', async () => {
  const [a, b] = await twoPhones();
  const engine = launch(a);
  await engine.until(isSettled);
  await writeMeal(b, { note: 'From the other phone' });
  await sync(b);

  await engine.syncNow();
  expect(await mealsOn(a)).toMatchObject([{ note: 'From the other phone' }]);

  a.network.on('', unreachable);
  await expect(engine.syncNow()).resolves.toBeUndefined();
});

test('it picks up after a pause, and does nothing once stopped', async () => {
  const a = await openPhone();
  const engine = launch(a);
  await engine.until(isSettled);
  const { id } = await withSyncPaused(a, () => writeMeal(a).finally(() => pause(600)));
  await engine.until(({ unsentRows }) => unsentRows > 0);
  await engine.until(isSettled);

  engine.stop();
  await editNote(a, id, 'After sign-out');
  await pause(600);

  expect(await mealsOn(a)).toMatchObject([{ dirty: true }]);
});
