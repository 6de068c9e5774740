import fc from 'fast-check';
import { openNodeDriver } from '@/dev/nodeDriver';
import { openNodeServices } from '@/dev/nodeServices';
import { defineUnsent, dropUnsent } from '@/lib/inbox/unsent';

async function setUp(driver = openNodeDriver()) {
  const services = await openNodeServices({ driver, identity: { deviceId: 'phone', accountId: 'mara' } });
  const send = jest.fn();
  const queue = defineUnsent('test', async (_, action) => send(action));
  const add = (subject, action) => services.db.write((tx) => queue.add(tx, subject, action));
  return { services, queue, send, add, flush: () => queue.flush(services), sent: () => send.mock.calls.flat() };
}

test('actions outlast a failure and a restart, and leave in order, once', async () => {
  const driver = openNodeDriver();
  const before = await setUp(driver);
  for (const subject of ['a', 'b', 'c']) await before.add(subject, subject);
  before.send.mockResolvedValueOnce().mockRejectedValueOnce(new Error('offline'));
  await expect(before.flush()).rejects.toThrow('offline');

  const after = await setUp(driver);
  await Promise.all([after.flush(), after.flush()]);

  expect(after.sent()).toEqual(['b', 'c']);
});

test('an action is sent only as the account that took it, and is dropped with that account', async () => {
  const { services, add, flush, sent } = await setUp();
  await add('a', 'from Mara');

  services.identity.accountId = 'theo';
  await flush();
  await add('a', 'from Theo');
  await services.db.write((tx) => dropUnsent(tx, 'theo'));
  await flush();
  expect(sent()).toEqual([]);

  services.identity.accountId = 'mara';
  await flush();
  expect(sent()).toEqual(['from Mara']);
});

test('an action can be withdrawn, but not once it is on its way', async () => {
  const { services, queue, add, flush, sent } = await setUp();
  await add('a', 'withdrawn');
  await add('b', 'too late');

  expect(await queue.withdraw(services, 'a')).toBe(true);
  expect(await Promise.all([flush(), queue.withdraw(services, 'b')])).toEqual([undefined, false]);
  expect(sent()).toEqual(['too late']);
});

test('the server ends with the last word on each subject, whatever fails or changes in flight', async () => {
  const step = fc.record({
    subject: fc.constantFrom('a', 'b', 'c'),
    network: fc.constantFrom('fine', 'offline', 'replyLost', 'changedInFlight'),
  });
  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    const { services, queue, send, add, flush } = await setUp();
    const [wanted, server] = [{}, {}];
    let version = 0;
    const choose = (subject) => add(subject, { [subject]: (wanted[subject] = ++version) });

    for (const { subject, network } of steps) {
      await choose(subject);
      send.mockImplementation((action) => Object.assign(server, action));
      send.mockImplementationOnce(async (action) => {
        if (network !== 'offline') Object.assign(server, action);
        if (network === 'changedInFlight') await choose(Object.keys(action)[0]);
        else if (network !== 'fine') throw new Error(network);
      });
      await flush().catch(() => undefined);
    }
    await flush();

    expect([server, await queue.read(services.db, 'mara')]).toEqual([wanted, []]);
  });
  await fc.assert(property, { seed: 5, numRuns: 40 });
});
