import { memoryKeyValue } from '@/dev/nodeServices';
import { unreachable } from '@/dev/sync/network';
import { Cancelled } from '@/lib/base/errors';
import { invoke, needRemote, rpc, unwrap } from '@/lib/remote/calls';
import { createRemote } from '@/lib/remote/client';
import { uploadJpeg } from '@/lib/remote/objects';

const remoteOver = (fetch) => createRemote({ url: 'http://127.0.0.1', key: 'key', storage: memoryKeyValue(), fetch });
const silence = (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));

const CALLS = Object.entries({
  'signing in': (remote) => unwrap(remote.auth.signInWithOtp({ email: 'mara@example.com' })),
  'a table read': (remote) => unwrap(remote.from('users').select()),
  'a database function': (remote) => rpc(remote, 'anything'),
  'an Edge Function': (remote) => invoke(remote, 'anything'),
  'signing a URL': (remote) => unwrap(remote.storage.from('photos').createSignedUrl('a.jpg', 60)),
});

async function outcomeAfter(milliseconds, outcome) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  return Promise.race([outcome, 'waiting']);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(CALLS)('%s stops at 15 seconds', async (_, call) => {
  const outcome = call(remoteOver(silence)).catch((error) => error.key);
  expect(await outcomeAfter(14_900, outcome)).toBe('waiting');
  expect(await outcomeAfter(200, outcome)).toBe('errors.tooSlow');
});

test.each(CALLS)('%s says at once that the server is out of reach', async (_, call) => {
  const remote = remoteOver(unreachable);
  const heard = jest.fn();
  remote.onReachable(heard);
  expect(
    await outcomeAfter(
      10,
      call(remote).catch((error) => error.key),
    ),
  ).toBe('errors.offline');
  expect(heard.mock.calls).toEqual([[false]]);
});

test('an upload gets two minutes', async () => {
  const outcome = uploadJpeg(remoteOver(silence), 'photos', 'a.jpg', new Uint8Array(1)).catch((error) => error.key);
  expect(await outcomeAfter(119_000, outcome)).toBe('waiting');
  expect(await outcomeAfter(2000, outcome)).toBe('errors.tooSlow');
});

test('a call that the user cancels is not taken for being offline', async () => {
  const remote = remoteOver(silence);
  const heard = jest.fn();
  remote.onReachable(heard);
  const search = new AbortController();
  const outcome = rpc(remote, 'anything', {}, search.signal).catch((error) => error);
  setTimeout(() => search.abort(), 5);
  expect(await outcomeAfter(10, outcome)).toBeInstanceOf(Cancelled);
  expect(heard).not.toHaveBeenCalled();
});

test('a build without settings says so', () => {
  expect(() => needRemote({ remote: null })).toThrow('account.notSetUp.body');
});
