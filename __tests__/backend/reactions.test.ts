import { serverSql } from '@/dev/serverSql';
import { writeMeal } from '@/dev/sync/meals';
import { loseReply, unreachable } from '@/dev/sync/network';
import { block } from '@/lib/people/follows';
import {
  react,
  readReactionCounts,
  readReactions,
  refreshReactions,
  refreshReactionsToMine,
  unsentOwnReactions,
  unsentReactions,
} from '@/lib/people/reactions';
import { fetchWallPage } from '@/lib/people/wall';
import { rpc, unwrap } from '@/lib/remote/calls';
import { deleteReview } from '@/lib/reviews/save';
import { followerOf, personOn, share } from './support/friends';
import { openPhone, sync, type Phone } from './support/phones';

let mara: Phone;
let theo: Phone;
let id: string;
beforeEach(async () => {
  mara = await openPhone();
  theo = await followerOf(mara);
  ({ id } = await share(mara));
  await fetchWallPage(theo);
});

const onServer = async (review = id) =>
  (await serverSql('select emoji from reactions where review_id = $1', [review])).map(({ emoji }) => emoji);

async function say(phone: Phone, emoji) {
  await react(phone, id, emoji);
  await unsentReactions.flush(phone);
}

test('a person has one reaction to a meal, which they can change and take back', async () => {
  for (const emoji of ['yum', 'yum', 'wow', null]) {
    await say(theo, emoji);
    await refreshReactionsToMine(mara);
    expect(await onServer()).toEqual(emoji ? [emoji] : []);
    expect(await readReactionCounts(mara.db)).toEqual(emoji ? { [id]: 1 } : {});
  }
});

test('author and followers see who reacted, apart from anyone blocked', async () => {
  const june = await followerOf(mara);
  await say(theo, 'yum');
  await say(june, 'want');
  const seenBy = (phone: Phone) => refreshReactions(phone, id).then(() => readReactions(phone.db, id));
  const [theoSaid, juneSaid] = [
    { ...personOn(theo), emoji: 'yum' },
    { ...personOn(june), emoji: 'want' },
  ];

  expect(await seenBy(mara)).toMatchObject({ mine: null, people: [juneSaid, theoSaid] });
  expect(await seenBy(theo)).toEqual({ id, mine: 'yum', tally: { yum: 0, want: 1, wow: 0 }, people: [juneSaid] });

  await block(june, personOn(theo));
  expect(await seenBy(theo)).toMatchObject({ tally: { want: 0 }, people: [] });
  expect(await unwrap(theo.remote.from('reactions').select('emoji').eq('review_id', id))).toEqual([{ emoji: 'yum' }]);
});

test('offline it shows at once, outlives a refresh, and only the last choice is sent', async () => {
  theo.network.on('set_reaction', unreachable);
  await expect(say(theo, 'yum')).rejects.toThrow('errors.offline');
  await react(theo, id, 'want');
  await fetchWallPage(theo);
  expect(await readReactions(theo.db, id)).toMatchObject({ mine: 'want' });

  theo.network.mend();
  theo.network.once('set_reaction', loseReply);
  await expect(unsentReactions.flush(theo)).rejects.toThrow('errors.offline');
  await unsentReactions.flush(theo);
  await fetchWallPage(theo);
  expect(await onServer()).toEqual(['want']);
  expect(await readReactionCounts(theo.db)).toEqual({ [id]: 1 });
});

test('a page that was on its way does not undo a reaction', async () => {
  theo.network.once('friend_meals_page', (pass) => pass().finally(() => say(theo, 'wow')));
  await fetchWallPage(theo);
  expect(await readReactions(theo.db, id)).toMatchObject({ mine: 'wow' });
});

test('one’s own waits for its meal to sync, and holds up no other', async () => {
  const own = await writeMeal(theo);
  await react(theo, own.id, 'yum');
  await expect(unsentOwnReactions.flush(theo)).rejects.toThrow();
  await say(theo, 'wow');
  await refreshReactionsToMine(theo);
  expect(await readReactionCounts(theo.db)).toEqual({ [own.id]: 1, [id]: 1 });

  await sync(theo);
  await unsentOwnReactions.flush(theo);
  expect([await onServer(own.id), await onServer()]).toEqual([['yum'], ['wow']]);
});

test('a deleted meal loses its reactions, and one still waiting is dropped', async () => {
  await say(theo, 'yum');
  await deleteReview(mara, id);
  await sync(mara);
  await say(theo, 'wow');
  expect(await onServer()).toEqual([]);
  expect(await unsentReactions.read(theo.db, theo.id)).toEqual([]);
  expect(await readReactionCounts(theo.db)).toEqual({});
});

test('the server refuses a stranger, a draft, a fourth kind and a direct write', async () => {
  const stranger = await openPhone();
  const draft = await share(mara, { publish: false });
  const send = ({ remote }: Phone, review: string, choice: string) => rpc(remote, 'set_reaction', { review, choice });
  await say(theo, 'yum');

  await expect(send(stranger, id, 'yum')).rejects.toThrow('review_unavailable');
  await expect(send(theo, draft.id, 'yum')).rejects.toThrow('review_unavailable');
  await expect(send(theo, id, 'meh')).rejects.toMatchObject({ code: '23514' });
  const forged = theo.remote.from('reactions').insert({ review_id: id, user_id: mara.id, emoji: 'wow' });
  await expect(unwrap(forged)).rejects.toMatchObject({ code: '42501' });
  expect(await rpc(stranger.remote, 'review_reactions', { review: id })).toBeNull();
  expect(await unwrap(stranger.remote.from('reactions').select().eq('review_id', id))).toEqual([]);
});
