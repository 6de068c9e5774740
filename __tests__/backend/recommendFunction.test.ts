import { randomUUID } from 'node:crypto';
import { signedOutDevice } from '@/dev/accounts';
import { freshRecommendations, inventPlace, newFriends, sendPlaces } from '@/dev/recommending';
import { writeMeal } from '@/dev/sync/meals';
import { unsentRecommendations } from '@/lib/inbox/sending';
import { follow } from '@/lib/people/follows';
import { invoke, rpc } from '@/lib/remote/calls';
import { syncOnce } from '@/lib/sync/run';

const DENIED = { code: '42501' };

const call = (from, to, changes = {}) =>
  invoke(from.remote, 'recommend', { id: randomUUID(), to: [to.id], places: [inventPlace(from)], ...changes });

test('the sender is whoever is signed in, not whoever the request names', async () => {
  const [theo, mara, june] = await newFriends('Theo', 'Mara', 'June');

  await call(june, theo, { sender: mara.id, fromUserId: mara.id });

  expect(await freshRecommendations(theo)).toMatchObject([{ from: june.person }]);
  const { services: visitor } = await signedOutDevice();
  await expect(call(visitor, theo, { sender: mara.id })).rejects.toMatchObject({ status: 401 });
});

test('clients can write neither a recommendation nor an Inbox item, nor read or answer another person’s', async () => {
  const [mara, theo] = await newFriends('Mara', 'Theo');
  const place = inventPlace(mara);
  await sendPlaces(mara, [theo], [place]);
  const [item] = await freshRecommendations(theo);
  const rows = {
    recommendations: {
      request_id: randomUUID(),
      from_user_id: mara.id,
      to_user_id: theo.id,
      place_id: place.id,
      place,
    },
    inbox_items: { user_id: theo.id, kind: 'follower', actor_id: mara.id, ref_id: randomUUID() },
  };

  for (const { remote } of [mara, theo]) {
    for (const [table, row] of Object.entries(rows)) {
      expect((await remote.from(table).insert(row)).error).toMatchObject(DENIED);
      expect((await remote.from(table).update(row).eq('id', item.id)).error).toMatchObject(DENIED);
    }
  }
  const direct = { sender: mara.id, request: randomUUID(), friends: [theo.id], places: [place], message: '' };
  await expect(rpc(mara.remote, 'deliver_recommendations', direct)).rejects.toMatchObject(DENIED);
  expect((await mara.remote.from('recommendations').select()).data).toEqual([]);
  expect((await mara.remote.from('inbox_items').select().eq('user_id', theo.id)).data).toEqual([]);
  await rpc(mara.remote, 'mark_inbox', { items: [item.id], through: item.position, answer: 'added' });
  expect(await freshRecommendations(theo)).toEqual([item]);
});

test('someone else’s review lends nothing, even one that the friend may read', async () => {
  const [mara, theo, june] = await newFriends('Mara', 'Theo', 'June');
  await follow(theo, june.person);
  const meal = await writeMeal(june, { photos: ['bowl'], audience: 'followers' });
  await syncOnce(june);

  await call(mara, theo, { review: { id: meal.id, verdict: 'gem', dish: 'Shakshuka' } });

  expect(await freshRecommendations(theo)).toMatchObject([{ verdict: null, dish: '', review: null }]);
  expect((await theo.remote.from('recommendations').select('review_id')).data).toEqual([{ review_id: null }]);
});

test('a message of 200 characters goes, counting an emoji as one, and one of 201 does not', async () => {
  const [mara, theo] = await newFriends('Mara', 'Theo');
  const message = '🍜'.repeat(200);

  await expect(call(mara, theo, { message: 'a'.repeat(201) })).rejects.toMatchObject({ code: 'bad_message' });
  await expect(sendPlaces(mara, [theo], [inventPlace(mara)], { message: `${message}!` })).rejects.toThrow(
    'inbox.send.messageTooLong',
  );
  await sendPlaces(mara, [theo], [inventPlace(mara)], { message });

  expect(await freshRecommendations(theo)).toMatchObject([{ message }]);
});

test('a malformed request is refused whole', async () => {
  const [mara, theo] = await newFriends('Mara', 'Theo');
  const place = inventPlace(mara);
  const badFacts = [
    { name: ' ' },
    { name: 'a\0b' },
    { id: 'one' },
    { lat: 91 },
    { lng: null },
    { source: 'advert' },
    { address: { a: 1 } },
    { hours: [{ day: 8, open: '12:00', close: '14:00' }] },
    { hours: [{ day: 1, open: 'noon', close: '14:00' }] },
  ];
  const cases = [
    ...badFacts.map((facts) => [{ places: [inventPlace(mara), { ...place, ...facts }] }, 'bad_place']),
    [{ places: [] }, 'bad_place'],
    [{ places: [place, place] }, 'bad_place'],
    [{ places: Array.from({ length: 21 }, () => inventPlace(mara)) }, 'bad_place'],
    [{ id: 7 }, 'bad_request'],
    [{ to: [] }, 'bad_recipients'],
    [{ to: Array.from({ length: 21 }, () => theo.id) }, 'bad_recipients'],
    [{ message: '\ud83c' }, 'bad_message'],
    [{ review: { id: randomUUID(), verdict: 'five stars' } }, 'bad_review'],
  ];

  for (const [changes, code] of cases) await expect(call(mara, theo, changes)).rejects.toMatchObject({ code });

  expect(await call(mara, mara)).toEqual({ refusals: { [mara.id]: 'notFriends' } });
  expect(await freshRecommendations(theo)).toEqual([]);
});

test('a send that can never succeed is reported, and holds up nothing behind it', async () => {
  const [mara, theo] = await newFriends('Mara', 'Theo');

  const { refusals } = await sendPlaces(mara, [theo], [{ ...inventPlace(mara), lat: 91 }]);

  expect(refusals).toEqual({ [theo.id]: 'invalid' });
  expect(await unsentRecommendations.read(mara.db, mara.id)).toEqual([]);
});
