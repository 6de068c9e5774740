import { inventJournal } from '@/dev/journal';
import { memoryKeyValue, openNodeServices } from '@/dev/nodeServices';
import { editNote, writeMeal } from '@/dev/sync/meals';
import { createQueue, QUEUE_KEY } from '@/lib/sync/queue';

const signedIn = (parts = {}) => openNodeServices({ identity: { deviceId: 'phone', accountId: 'mara' }, ...parts });

async function queueOf(services, account = 'mara') {
  const queue = createQueue(services);
  await queue.reconcile(account);
  return queue;
}

test('a large backlog is queued a part at a time, parents first, within what Android can store', async () => {
  const services = await signedIn();
  await inventJournal(services, { reviews: 30_000, places: 10 });

  const kinds = (await queueOf(services)).due().map(({ kind }) => kind);

  expect([...new Set(kinds)]).toEqual(['places', 'reviews']);
  expect((await services.keyValue.getItem(QUEUE_KEY)).length).toBeLessThan(500_000);
});

test('a failure outlasts a restart, and ends with the next edit', async () => {
  const services = await signedIn();
  const { id } = await writeMeal(services);
  const queue = await queueOf(services);
  await queue.noteRefusal(
    queue.due().filter((item) => item.id === id),
    'notAccepted',
  );

  expect((await queueOf(services)).failed()).toMatchObject([{ id }]);
  await editNote(services, id, 'Mended');
  expect((await queueOf(services)).failed()).toEqual([]);
});

test('another account’s queue starts empty', async () => {
  const services = await signedIn();
  await writeMeal(services);
  await queueOf(services);

  expect((await queueOf(services, 'theo')).due()).toEqual([]);
});

test('changes are still due when the queue cannot be saved', async () => {
  const services = await signedIn({
    keyValue: { ...memoryKeyValue(), setItem: () => Promise.reject(new Error('Full')) },
  });
  await writeMeal(services);

  expect((await queueOf(services)).due()).toHaveLength(2);
});
