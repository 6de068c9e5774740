import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { signedOutDevice, signInDevice } from '@/dev/accounts';
import { exportZips, restoreZips } from '@/dev/archives';
import { startFakePushSender } from '@/dev/fakePush';
import { localSupabase } from '@/dev/localSupabase';
import { outboxOf, settlePushes } from '@/dev/pushOutbox';
import { freshCards, freshInbox, inventPlace, newDiner, newDiners, newFriends, sendPlaces } from '@/dev/recommending';
import { serverSql } from '@/dev/serverSql';
import { editMeal, writeMeal } from '@/dev/sync/meals';
import { unreachable } from '@/dev/sync/network';
import { PREF_NAMES, readPrefs, refreshPrefs, setPref, unsentPrefs } from '@/lib/inbox/prefs';
import { registerPush, subjectOfPush, unregisterPush } from '@/lib/inbox/pushes';
import { block, follow, unfollow } from '@/lib/people/follows';
import { invoke, rpc } from '@/lib/remote/calls';
import { syncOnce } from '@/lib/sync/run';

let fake;
beforeAll(async () => (fake = await startFakePushSender()));
afterEach(() => (fake.mode = 'deliver'));
afterAll(() => fake.close());

const to = (diner, pushes) => pushes.filter(({ userId }) => userId === diner.id);

/** What has been sent to them since this was last asked. */
async function takePushes(diner) {
  await settlePushes(diner);
  const theirs = to(diner, fake.sent);
  fake.sent = fake.sent.filter((push) => !theirs.includes(push));
  return theirs;
}

const takeKinds = async (diner) => (await takePushes(diner)).map(({ kind }) => kind).sort();

async function quietFriends(...names) {
  const diners = await newFriends(...names);
  for (const diner of diners) await takePushes(diner);
  return diners;
}

async function shareMeal(diner, recipe = {}) {
  const meal = await writeMeal(diner, { audience: 'followers', ...recipe });
  await syncOnce(diner);
  return meal;
}

const react = ({ remote }, meal, choice) => rpc(remote, 'set_reaction', { review: meal.id, choice });

const makeDue = ({ id }) => serverSql('update private.push_outbox set due_at = now() where user_id = $1', [id]);

async function until(holds) {
  while (!holds()) await sleep(20);
}

/** Mara follows Theo, reacts to his meal, posts one of her own and recommends a place to him. */
async function doEverythingTo(theo) {
  const mara = await newDiner('Mara');
  await follow(theo, mara.person);
  const his = await shareMeal(theo, { dish: 'Fondant' });
  await follow(mara, theo.person);
  await react(mara, his, 'yum');
  const hers = await shareMeal(mara);
  const place = inventPlace(mara);
  await sendPlaces(mara, [theo], [place], { message: 'The brisket pho' });
  return { mara, his, hers, place };
}

describe('what is sent', () => {
  test('each kind reaches the sender in words, and leads to its subject', async () => {
    const theo = await newDiner('Theo');
    const { mara, his, hers, place } = await doEverythingTo(theo);

    const pushes = (await takePushes(theo)).map(({ payload: { title, body, data } }) => [
      title,
      body,
      subjectOfPush(data, theo.id),
    ]);

    expect(pushes.sort()).toEqual([
      ['Mara ate at Little Olive Kitchen', 'A gem: Shakshuka', { screen: 'review', id: hers.id }],
      ['Mara recommends Pho Lantern', 'The brisket pho', { screen: 'inbox', id: place.id }],
      ['Mara said Yum', 'Fondant at Little Olive Kitchen', { screen: 'review', id: his.id }],
      ['Mara started following you', 'They can see the meals that you share.', { screen: 'person', id: mara.id }],
    ]);
  });

  test.each([
    ['friendPost', ['follower', 'reaction']],
    ['newFollower', ['friendPost', 'reaction', 'recommendation']],
    ['reaction', ['follower', 'friendPost', 'recommendation']],
  ])('with %s off only the others are sent, and the Inbox still fills', async (name, kinds) => {
    const theo = await newDiner('Theo');
    await setPref(theo, name, false);
    await unsentPrefs.flush(theo);

    await doEverythingTo(theo);

    expect(await takeKinds(theo)).toEqual(kinds);
    const one = { shown: { length: 1 } };
    expect(await freshInbox(theo)).toMatchObject({ recommendation: one, follower: one, reaction: one });
  });

  test('toggling a follow, a reaction or who may see a meal repeats nothing', async () => {
    const theo = await newDiner('Theo');
    const { mara, his, hers } = await doEverythingTo(theo);
    await takePushes(theo);

    for (const choice of [undefined, 'wow', 'want']) await react(mara, his, choice);
    await react(theo, his, 'yum');
    await unfollow(mara, theo.person);
    await follow(mara, theo.person);
    for (const audience of ['private', 'followers']) {
      await editMeal(mara, hers.id, { type: 'edit', fields: { audience } });
      await syncOnce(mara);
    }

    expect(await takeKinds(theo)).toEqual([]);
  });

  test('a draft, an "Only me" meal and the backlog of a sign-in notify nobody', async () => {
    const [mara, theo] = await quietFriends('Mara', 'Theo');
    await shareMeal(mara, { publish: false });
    await shareMeal(mara, { audience: 'private' });
    const { services: oldPhone } = await signedOutDevice();
    const earlier = await writeMeal(oldPhone);

    await signInDevice(oldPhone, mara.account, true);
    await syncOnce(oldPhone);

    expect((await theo.remote.from('reviews').select('id')).data).toEqual([{ id: earlier.id }]);
    expect(await takeKinds(theo)).toEqual([]);
  });

  test('a restored archive notifies nobody', async () => {
    const [mara, theo] = await quietFriends('Mara', 'Theo');
    const lostPhone = await newDiner(mara.account);
    await writeMeal(lostPhone, { audience: 'followers' });

    await restoreZips(mara, await exportZips(lostPhone));
    await syncOnce(mara);

    expect((await mara.remote.from('reviews').select('published')).data).toEqual([{ published: true }]);
    expect(await takeKinds(theo)).toEqual([]);
  });

  test('several places make one push, and none goes to someone who does not follow the sender', async () => {
    const [mara, theo, june] = await quietFriends('Mara', 'Theo', 'June');
    await unfollow(june, mara.person);

    await sendPlaces(mara, [theo, june], [inventPlace(mara), inventPlace(mara), inventPlace(mara)]);

    expect(await takePushes(theo)).toMatchObject([{ payload: { title: 'Mara recommends 3 places' } }]);
    expect([await takeKinds(june), (await freshCards(june)).length]).toEqual([[], 3]);
  });

  test('what was hidden or blocked while its push waited is never sent', async () => {
    const [mara, theo, june] = await quietFriends('Mara', 'Theo', 'June');
    fake.mode = 'fail';
    const meal = await shareMeal(mara);
    await sendPlaces(mara, [june], [meal.place]);
    await until(() => to(theo, fake.lost).length === 1 && to(june, fake.lost).length === 2);

    await editMeal(mara, meal.id, { type: 'edit', fields: { audience: 'private' } });
    await Promise.all([syncOnce(mara), block(june, mara.person)]);
    fake.mode = 'deliver';
    await Promise.all([theo, june].map(makeDue));

    expect([await takeKinds(theo), await takeKinds(june)]).toEqual([[], []]);
  });
});

describe('a sender in trouble', () => {
  test('a failed push costs no Inbox item, and is sent once on a later try however many ask', async () => {
    const [mara, theo] = await quietFriends('Mara', 'Theo');
    fake.mode = 'fail';

    expect((await sendPlaces(mara, [theo], [inventPlace(mara)])).refusals).toEqual({});
    await until(() => to(theo, fake.lost).length > 0);
    expect(await freshCards(theo)).toHaveLength(1);
    expect(await outboxOf(theo)).toEqual([{ kind: 'recommendation', attempts: 1 }]);

    fake.mode = 'deliver';
    await makeDue(theo);
    await Promise.all(Array.from({ length: 6 }, () => invoke(mara.remote, 'send-pushes')));
    expect(await takePushes(theo)).toEqual(to(theo, fake.lost));
  });

  test('a push that keeps failing is dropped after five tries', async () => {
    const [mara, theo] = await quietFriends('Mara', 'Theo');
    fake.mode = 'fail';
    await sendPlaces(mara, [theo], [inventPlace(mara)]);
    await until(() => to(theo, fake.lost).length > 0);

    const { url, serviceKey } = localSupabase();
    for (let sweep = 0; sweep < 6; sweep++) {
      await makeDue(theo);
      const request = { method: 'POST', headers: { Authorization: `Bearer ${serviceKey}` }, body: '{}' };
      expect((await fetch(`${url}/functions/v1/send-pushes`, request)).status).toBe(200);
    }

    expect([to(theo, fake.lost).length, await outboxOf(theo)]).toEqual([5, []]);
  });

  test('a sender that hangs holds up nobody', async () => {
    const [mara, theo] = await quietFriends('Mara', 'Theo');
    fake.mode = 'hang';
    let nudgeEnded = false;
    mara.network.once('send-pushes', (pass) => pass().finally(() => (nudgeEnded = true)));

    await sendPlaces(mara, [theo], [inventPlace(mara)]);
    await until(() => to(theo, fake.lost).length > 0);

    expect([(await freshCards(theo)).length, nudgeEnded]).toEqual([1, false]);
    await until(() => nudgeEnded);
    expect(await outboxOf(theo)).toEqual([{ kind: 'recommendation', attempts: 1 }]);
  });
});

describe('tokens and switches', () => {
  const newToken = () => ({ platform: 'ios', value: randomBytes(32).toString('hex') });

  async function tokensOf(diner, friend) {
    await sendPlaces(friend, [diner], [inventPlace(friend)]);
    return (await takePushes(diner))[0].payload.tokens;
  }

  test('a token is registered with the sender, replaces the phone’s last one, and is read by no client', async () => {
    const [mara, theo] = await quietFriends('Mara', 'Theo');
    const token = newToken();

    await registerPush(theo, newToken());
    await registerPush(theo, token);

    expect(fake.registered).toContainEqual(token);
    expect(await tokensOf(theo, mara)).toEqual([token]);
    for (const { remote } of [mara, theo]) {
      expect((await remote.schema('private').from('push_tokens').select()).data).toBeNull();
      await expect(rpc(remote, 'lease_pushes', { size: 1 })).rejects.toMatchObject({ code: '42501' });
    }
  });

  test('a phone that signed out offline removes its token later, with no login', async () => {
    const [mara, theo] = await quietFriends('Mara', 'Theo');
    const [phone, kept] = [await newDiner(theo.account), newToken()];
    await registerPush(theo, kept);
    await registerPush(phone, newToken());

    phone.network.on('/', unreachable);
    await expect(unregisterPush(phone)).rejects.toThrow('errors.offline');
    await unregisterPush((await signedOutDevice({ keyValue: phone.keyValue })).services);

    expect(await tokensOf(theo, mara)).toEqual([kept]);
  });

  test('a phone gets only the pushes of whoever signed in on it last', async () => {
    const [mara, theo] = await quietFriends('Mara', 'Theo');
    const token = newToken();
    for (const diner of [theo, mara]) await registerPush(diner, token);
    expect([await tokensOf(theo, mara), await tokensOf(mara, theo)]).toEqual([[], [token]]);
  });

  test('switches set on two phones both hold, offline too, and are nobody else’s to read or set', async () => {
    const [mara, theo] = await newDiners('Mara', 'Theo');
    const tablet = await newDiner(theo.account);
    await refreshPrefs(theo);
    expect(await readPrefs(theo.db)).toEqual(Object.fromEntries(PREF_NAMES.map((name) => [name, true])));

    await Promise.all([setPref(theo, 'reaction', false), setPref(tablet, 'friendPost', false)]);
    await unsentPrefs.flush(tablet);
    await refreshPrefs(theo);
    await unsentPrefs.flush(theo);
    await refreshPrefs(tablet);

    for (const { db } of [theo, tablet])
      expect(await readPrefs(db)).toEqual({ friendPost: false, newFollower: true, reaction: false });
    const prefs = () => mara.remote.from('notification_prefs');
    expect((await prefs().select()).data).toEqual([]);
    expect((await prefs().upsert({ user_id: theo.id, reaction: true })).error).toMatchObject({ code: '42501' });
  });
});
