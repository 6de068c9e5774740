import { inventLogin, signedOutDevice, signUpDevice } from '@/dev/accounts';
import { serverSql } from '@/dev/serverSql';
import { saveOwnNumber, setFindable } from '@/lib/people/discovery';
import {
  block,
  follow,
  readCircle,
  readFriends,
  refreshFriends,
  removeFollower,
  unblock,
  unfollow,
} from '@/lib/people/follows';
import { fetchProfile, findPeople } from '@/lib/people/profiles';
import { fileReport } from '@/lib/people/reports';
import { rpc, unwrap } from '@/lib/remote/calls';
import { check, dishesOn, followerOf, personOn, share, someDigits } from './support/friends';
import { openPhone, type Phone } from './support/phones';

async function tiesOn(phone: Phone) {
  await refreshFriends(phone);
  return (await readFriends(phone.db)).map(({ id, following, followsMe }) => ({ id, following, followsMe }));
}

const UNAVAILABLE = { key: 'people.refused.person' };
const DENIED = { code: '42501' };

test('a handle is found by its start, however it is typed, and an exact match comes first', async () => {
  const { handle } = inventLogin();
  const { services } = await signUpDevice({ handle: `${handle}me` });
  for (const ending of ['xb', '_b', '']) await signUpDevice({ handle: handle + ending });
  const found = async (typed) => (await findPeople(services, typed)).map((person) => person.handle);

  expect(await found(` @${handle.toUpperCase()} `)).toEqual([handle, `${handle}_b`, `${handle}xb`]);
  expect(await found(`${handle}_`)).toEqual([`${handle}_b`]);
  for (const typed of ['%%', 't%', '', "' or true --", 'a\0b']) expect(await found(typed)).toEqual([]);
  await expect(findPeople((await signedOutDevice()).services, handle)).rejects.toMatchObject(DENIED);
});

test('follow, follow back and unfollow show on both sides', async () => {
  const mara = await openPhone();
  const theo = await followerOf(mara, mara);
  expect(await tiesOn(mara)).toEqual([{ id: theo.id, following: false, followsMe: true }]);

  await follow(mara, personOn(theo));
  expect(await tiesOn(theo)).toEqual([{ id: mara.id, following: true, followsMe: true }]);

  await unfollow(theo, personOn(mara));
  expect(await tiesOn(mara)).toEqual([{ id: theo.id, following: true, followsMe: false }]);
  await expect(follow(mara, personOn(mara))).rejects.toMatchObject(UNAVAILABLE);
});

test('nobody makes, ends or sees a follow between other people', async () => {
  const [mara, stranger] = [await openPhone(), await openPhone()];
  const theo = await followerOf(mara);
  const follows = () => stranger.remote.from('follows');

  await expect(unwrap(follows().insert({ follower_id: mara.id, followee_id: stranger.id }))).rejects.toMatchObject(
    DENIED,
  );
  await expect(unwrap(follows().delete().eq('follower_id', theo.id))).rejects.toMatchObject(DENIED);
  await removeFollower(stranger, personOn(theo));
  expect(await unwrap(follows().select())).toEqual([]);
  expect(await tiesOn(theo)).toHaveLength(1);
});

test('a profile counts shared meals for followers only', async () => {
  const [mara, stranger] = [await openPhone(), await openPhone()];
  const theo = await followerOf(mara);
  for (const recipe of [{}, { verdict: 'disappointment' }, { audience: 'private' }, { publish: false }] as const)
    await share(mara, recipe);

  expect((await fetchProfile(theo, mara.id))?.counts).toEqual({ meals: 2, gems: 1, followers: 1, following: 0 });
  expect((await fetchProfile(stranger, mara.id))?.counts).toEqual({
    meals: null,
    gems: null,
    followers: 1,
    following: 0,
  });
  expect(await dishesOn(stranger, { authorId: mara.id })).toEqual([]);
  expect(await fetchProfile(theo, 'not an id')).toBeNull();
});

test('a removed follower loses the meals, and may follow again', async () => {
  const mara = await openPhone();
  const theo = await followerOf(mara);
  await share(mara);
  expect(await dishesOn(theo)).toHaveLength(1);

  await removeFollower(mara, personOn(theo));
  expect(await dishesOn(theo)).toEqual([]);
  expect(await readFriends(theo.db)).toEqual([]);

  await follow(theo, personOn(mara));
  expect(await dishesOn(theo)).toHaveLength(1);
});

test('a block ends both follows, hides both ways and stops reactions, until it is lifted', async () => {
  const mara = await openPhone();
  const theo = await followerOf(mara);
  await follow(mara, personOn(theo));
  const pairs = [
    [mara, theo, await share(theo)],
    [theo, mara, await share(mara)],
  ] as const;
  const sayYum = (phone: Phone, review: string) => rpc(phone.remote, 'set_reaction', { review, choice: 'yum' });
  for (const [one, , meal] of pairs) await sayYum(one, meal.id);

  await block(mara, personOn(theo));
  await unblock(theo, personOn(mara));

  for (const [one, other, meal] of pairs) {
    expect(await tiesOn(one)).toEqual([]);
    expect(await dishesOn(one)).toEqual([]);
    expect(await findPeople(one, personOn(other).handle)).toEqual([]);
    expect(await unwrap(one.remote.from('users').select().eq('id', other.id))).toEqual([]);
    expect(await serverSql('select from reactions where user_id = $1', [one.id])).toEqual([]);
    await expect(follow(one, personOn(other))).rejects.toMatchObject(UNAVAILABLE);
    await expect(sayYum(one, meal.id)).rejects.toThrow('review_unavailable');
  }
  expect(await fetchProfile(theo, mara.id)).toBeNull();
  expect(await unwrap(theo.remote.from('blocks').select())).toEqual([]);
  expect(await fetchProfile(mara, theo.id)).toMatchObject({ blocked: true, counts: null });
  expect(await readCircle(mara.db, 'blocked')).toMatchObject([personOn(theo)]);

  await unblock(mara, personOn(theo));
  expect(await tiesOn(theo)).toEqual([]);
  await follow(theo, personOn(mara));
  expect(await dishesOn(theo)).toHaveLength(1);
});

test('a follow made at the same moment as a block does not survive it', async () => {
  const [mara, theo] = [await openPhone(), await openPhone()];
  for (let round = 0; round < 10; round++) {
    await Promise.allSettled([follow(theo, personOn(mara)), block(mara, personOn(theo))]);
    expect(await tiesOn(theo)).toEqual([]);
    await unblock(mara, personOn(theo));
  }
});

describe('reports', () => {
  test('reach the operator once each, and no user can read them', async () => {
    const mara = await openPhone();
    const theo = await followerOf(mara);
    const { id } = await share(mara);
    await fileReport(theo, { personId: mara.id, reviewId: id, reason: 'spam', details: " <b>'ad'</b> " });
    await block(mara, personOn(theo));
    await fileReport(theo, { personId: mara.id, reason: 'other', details: '' });
    await fileReport(theo, { personId: mara.id, reason: 'abuse', details: 'Rude' });

    const filed = 'select review_id, reason, details from reports where reporter_id = $1 order by created_at';
    expect(await serverSql(filed, [theo.id])).toEqual([
      { review_id: id, reason: 'spam', details: "<b>'ad'</b>" },
      { review_id: null, reason: 'abuse', details: 'Rude' },
    ]);
    for (const { remote } of [mara, theo])
      await expect(unwrap(remote.from('reports').select())).rejects.toMatchObject(DENIED);
  });

  test('are refused for an unseen meal, when too long, and past twenty a day', async () => {
    const [mara, theo] = [await openPhone(), await openPhone()];
    const report = { personId: mara.id, reason: 'spam', details: '' } as const;
    const { id: reviewId } = await share(mara);
    await expect(fileReport(theo, { ...report, reviewId })).rejects.toThrow('people.refused.review');
    await expect(fileReport(theo, { ...report, details: 'x'.repeat(501) })).rejects.toThrow('errors.tooLong');

    await serverSql(
      `insert into reports (reporter_id, person_id, reason, details, handled_at)
       select $1, $2, 'spam', '', now() from generate_series(1, 20)`,
      [theo.id, mara.id],
    );
    await expect(fileReport(theo, report)).rejects.toThrow('people.refused.reports');
  });
});

test('deleting a user empties every table about people of them', async () => {
  const [mara, june] = [await openPhone(), await openPhone()];
  const theo = await followerOf(mara);
  await follow(mara, personOn(theo));
  for (const [one, other] of [
    [mara, theo],
    [theo, mara],
  ]) {
    const { id } = await share(other);
    await rpc(one.remote, 'set_reaction', { review: id, choice: 'wow' });
    await fileReport(one, { personId: other.id, reviewId: id, reason: 'spam', details: '' });
  }
  await block(mara, personOn(june));
  await block(june, personOn(mara));
  await saveOwnNumber(mara, `07${someDigits(9)}`, 'GB');
  await check(mara, 'nobody@example.com');
  await setFindable(mara, false);

  const tables = [
    'follows',
    'blocks',
    'reactions',
    'reports',
    'contact_hashes',
    'private.unfindable',
    'private.contact_lookups',
  ];
  const rowsOfMara = () =>
    Promise.all(
      tables.map(async (table) => (await serverSql(`select from ${table} t where t::text ~ $1`, [mara.id])).length),
    );
  expect(await rowsOfMara()).toEqual([2, 2, 1, 2, 2, 1, 1]);

  await serverSql('delete from auth.users where id = $1', [mara.id]);
  expect(await rowsOfMara()).toEqual(tables.map(() => 0));
  expect(await serverSql('select from reactions where user_id = $1', [theo.id])).toEqual([]);
  await expect(findPeople(mara, personOn(theo).handle)).rejects.toThrow('account_gone');
});
