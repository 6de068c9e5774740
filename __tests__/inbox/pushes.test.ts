import { randomUUID } from 'node:crypto';
import { subjectOfPush } from '@/lib/inbox/pushes';
import { httpPushSender } from '@/supabase/functions/_shared/pushSender';
import { emptyOutbox } from '@/supabase/functions/send-pushes/outbox';

function outboxOf(count) {
  const due = Array.from({ length: count }, (_, index) => ({
    id: `push ${index}`,
    userId: `user ${index}`,
    kind: 'follower',
    actor: 'Mara',
    subject: { id: 'mara' },
    tokens: [],
  }));
  const left = new Set(due.map(({ id }) => id));
  return {
    left,
    lease: async (size) => due.splice(0, size),
    finish: async (ids) => ids.forEach((id) => left.delete(id)),
  };
}

afterEach(() => jest.restoreAllMocks());

test('with no PUSH_URL nothing is sent and nothing piles up', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch');
  const outbox = outboxOf(250);

  await emptyOutbox(outbox, httpPushSender(undefined));

  expect([fetch.mock.calls, outbox.left.size]).toEqual([[], 0]);
});

test('each push is posted with the secret, and only one that is refused stays', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (_, { body }) => new Response('', { status: body.includes('"user 7"') ? 500 : 200 }));
  const outbox = outboxOf(120);

  await emptyOutbox(outbox, httpPushSender('http://127.0.0.1/', 'shh'));

  expect(fetch).toHaveBeenCalledTimes(120);
  expect(fetch.mock.calls[0][1].headers).toMatchObject({ Authorization: 'Bearer shh' });
  expect([...outbox.left]).toEqual(['push 7']);
});

test('a tapped push leads nowhere if it is for another account or cannot be read', () => {
  const data = { kind: 'reaction', userId: 'theo', subjectId: randomUUID() };
  expect(subjectOfPush(data, 'theo')).toEqual({ screen: 'review', id: data.subjectId });

  for (const changes of [{ userId: 'mara' }, { kind: 'constructor' }, { subjectId: '../settings' }])
    expect(subjectOfPush({ ...data, ...changes }, 'theo')).toBeNull();
  expect(subjectOfPush({ ...data, userId: null }, null)).toBeNull();
});
