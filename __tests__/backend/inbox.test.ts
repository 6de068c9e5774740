import { addToCatalogue, removeFromCatalogue } from '@/dev/catalogue';
import {
  freshCards,
  freshInbox,
  freshRecommendations,
  inventPlace,
  keptInbox,
  newDiner,
  newDiners,
  newFriends,
  sendPlaces,
} from '@/dev/recommending';
import { serverSql } from '@/dev/serverSql';
import { writeMeal } from '@/dev/sync/meals';
import { answerWith, unreachable } from '@/dev/sync/network';
import { clearInboxCache, fetchOlderItems, refreshInbox } from '@/lib/inbox/cache';
import { dismissRecommendations, markAllRead, markRead, unsentMarks } from '@/lib/inbox/marks';
import { setPref, unsentPrefs } from '@/lib/inbox/prefs';
import { readUnreadCount } from '@/lib/inbox/sections';
import { addWithTips, readRecommendedToMe } from '@/lib/inbox/tips';
import { STARTER_LIST_ID } from '@/lib/lists/lists';
import { tipInWords } from '@/lib/lists/wording';
import { block, follow, unfollow } from '@/lib/people/follows';
import { keepMatches } from '@/lib/people/suggestions';
import { placeFrom } from '@/lib/places/records';
import { rpc } from '@/lib/remote/calls';
import { readPlaceSummaries } from '@/lib/reviews/placeSummaries';
import { deleteReview } from '@/lib/reviews/save';
import { syncOnce } from '@/lib/sync/run';

const addToTry = ({ db }, place) => db.write((tx) => addWithTips(tx, STARTER_LIST_ID, place));

const tipsOn = async ({ db }) =>
  (await readPlaceSummaries(db)).flatMap(({ place, lists }) =>
    lists.map(({ name, tips }) => [name, place.name, ...tips.map(tipInWords)]),
  );

async function freshUnread(phone) {
  await refreshInbox(phone);
  return readUnreadCount(phone.db);
}

async function sendMany(from, to, count) {
  const places = Array.from({ length: count }, (_, index) => inventPlace(from, `Place ${index}`));
  for (let start = 0; start < count; start += 20) await sendPlaces(from, [to], places.slice(start, start + 20));
}

test('adding and dismissing work offline, and reach the user’s other phone afterwards', async () => {
  const [mara, theo] = await newFriends('Mara', 'Theo');
  await sendPlaces(mara, [theo], [inventPlace(mara, 'Salt & Lime')]);
  await sendPlaces(mara, [theo], [inventPlace(mara)], { message: 'The brisket pho' });
  const [wanted, unwanted] = await freshCards(theo);

  theo.network.on('/', unreachable);
  await addToTry(theo, wanted.place);
  await dismissRecommendations(theo, unwanted.recommendations);
  await expect(refreshInbox(theo)).rejects.toThrow('errors.offline');
  const added = [{ known: { lists: [{ name: 'To try' }] }, recommendations: [{ state: 'added', read: true }] }];
  expect((await keptInbox(theo)).recommendation.shown).toMatchObject(added);

  theo.network.mend();
  await Promise.all([unsentMarks.flush(theo), syncOnce(theo)]);
  const tablet = await newDiner(theo.account);
  await syncOnce(tablet);
  expect(await tipsOn(tablet)).toEqual([['To try', 'Pho Lantern', 'From Mara: The brisket pho']]);
  expect(await readRecommendedToMe(tablet.db)).toEqual([{ placeId: wanted.place.id, senderId: mara.id }]);
  expect(await freshCards(tablet)).toMatchObject(added);
});

test('a dismissal can be undone after it has reached the server and the Inbox has refreshed', async () => {
  const [mara, theo] = await newFriends('Mara', 'Theo');
  await sendPlaces(mara, [theo], [inventPlace(mara)]);
  const undo = await dismissRecommendations(theo, await freshRecommendations(theo));
  expect(await freshCards(theo)).toEqual([]);

  await undo();

  expect((await keptInbox(theo)).recommendation.shown).toHaveLength(1);
  expect(await freshRecommendations(theo)).toMatchObject([{ state: 'new' }]);
});

test('a refresh undoes no mark, neither one that the server has not taken nor one made while it was on its way', async () => {
  const [mara, theo] = await newFriends('Mara', 'Theo');
  await sendMany(mara, theo, 2);
  const [first, second] = await freshRecommendations(theo);

  theo.network.once('inbox_pages', async (pass) => {
    const stale = await pass();
    await dismissRecommendations(theo, [first]);
    await Promise.race([unsentMarks.flush(theo), new Promise((resolve) => setTimeout(resolve, 300))]);
    return stale;
  });
  expect(await freshRecommendations(theo)).toEqual([second]);

  await unsentMarks.flush(theo);
  theo.network.on('mark_inbox', answerWith(503));
  await dismissRecommendations(theo, [second]);
  expect(await freshCards(theo)).toEqual([]);
});

test('the same place from several friends is one card, however many pages apart, and keeps every tip', async () => {
  const [theo, mara, june] = await newFriends('Theo', 'Mara', 'June');
  const listed = await addToCatalogue([{ name: 'Forno Basso', lat: -48.3, lng: -120.4 }]);
  const place = placeFrom(listed[0]);
  await sendPlaces(mara, [theo], [place], { message: 'The crust' });
  await sendMany(mara, theo, 25);
  await sendPlaces(june, [theo], [place], { message: 'The anchovies' });
  await removeFromCatalogue(listed);

  const [card] = await freshCards(theo);
  expect(card.recommendations.map(({ from }) => from.displayName)).toEqual(['June', 'Mara']);
  expect(await readUnreadCount(theo.db)).toBe(27 + 2);

  await addToTry(theo, card.place);
  expect(await tipsOn(theo)).toEqual([['To try', 'Forno Basso', 'From Mara: The crust', 'From June: The anchovies']]);
  expect(await freshUnread(theo)).toBe(25 + 2);
  await fetchOlderItems(theo, 'recommendation');
  expect((await keptInbox(theo)).recommendation.shown).toHaveLength(26);
});

test('it opens with one request, and pages to its end without a gap or a repeat while more arrives', async () => {
  const [mara, theo] = await newFriends('Mara', 'Theo');
  await sendMany(mara, theo, 45);

  theo.network.takeSent();
  expect((await freshInbox(theo)).recommendation).toMatchObject({ shown: { length: 20 }, hasMore: true });
  expect(theo.network.takeSent()).toHaveLength(1);

  await sendPlaces(mara, [theo], [inventPlace(mara, 'A latecomer')]);
  for (let page = 0; page < 3; page++) await fetchOlderItems(theo, 'recommendation');
  const { shown, hasMore } = (await keptInbox(theo)).recommendation;
  expect(shown.map(({ place }) => place.name)).toEqual(Array.from({ length: 45 }, (_, index) => `Place ${44 - index}`));
  expect([hasMore, await readUnreadCount(theo.db)]).toEqual([false, 45 + 1]);
});

test('read state crosses phones, and "mark all read" covers unfetched pages but not what came since', async () => {
  const [mara, theo] = await newFriends('Mara', 'Theo');
  const tablet = await newDiner(theo.account);
  await sendMany(mara, theo, 30);
  const [newest] = await freshRecommendations(theo);

  await markRead(theo, [newest.id]);
  await unsentMarks.flush(theo);
  expect(await freshUnread(tablet)).toBe(29 + 1);

  await sendPlaces(mara, [theo], [inventPlace(mara, 'Not yet seen')]);
  await markAllRead(theo);
  expect(await readUnreadCount(theo.db)).toBe(0);
  expect([await freshUnread(theo), await freshUnread(tablet)]).toEqual([1, 1]);
});

test('toggling a follow or a reaction hides its item and brings back the same one, still read', async () => {
  const [mara, theo] = await newDiners('Mara', 'Theo');
  const meal = await writeMeal(mara, { photos: ['bowl'], audience: 'followers' });
  await syncOnce(mara);
  const react = (diner, choice) => rpc(diner.remote, 'set_reaction', { review: meal.id, choice });
  const activity = async () => {
    const { follower, reaction } = await freshInbox(mara);
    return [...follower.shown, ...reaction.shown];
  };
  await follow(theo, mara.person);
  await Promise.all([react(theo, 'yum'), react(mara, 'wow')]);
  const [followed, reacted, ...others] = await activity();
  expect(others).toEqual([]);
  expect(reacted).toMatchObject({ from: theo.person, emoji: 'yum', dish: 'Shakshuka' });
  expect(reacted.review).toMatchObject({ id: meal.id, cover: { pictureId: meal.photos[0].pictureId } });
  await markAllRead(mara);
  await unsentMarks.flush(mara);

  await react(theo);
  await unfollow(theo, mara.person);
  expect(await activity()).toEqual([]);

  await follow(theo, mara.person);
  await react(theo, 'want');
  expect(await activity()).toEqual([
    { ...followed, read: true },
    { ...reacted, read: true, emoji: 'want' },
  ]);

  await deleteReview(mara, meal.id);
  await syncOnce(mara);
  expect(await activity()).toMatchObject([{ kind: 'follower' }]);
});

test('blocking someone takes their items off the phone without waiting for a refresh', async () => {
  const [mara, theo] = await newFriends('Mara', 'Theo');
  await sendMany(mara, theo, 1);
  expect(await freshUnread(theo)).toBe(2);

  await block(theo, mara.person);

  expect(await keptInbox(theo)).toMatchObject({ recommendation: { shown: [] }, follower: { shown: [] } });
  expect(await readUnreadCount(theo.db)).toBe(0);
});

test('suggested friends outlast a refresh, count as new, and are read without the server hearing of them', async () => {
  const [sam, theo] = await newDiners('Sam', 'Theo');
  await theo.db.write((tx) => keepMatches(tx, [{ ...sam.person, contactName: 'Sammy', matchedBy: 'email' }]));
  expect(await freshUnread(theo)).toBe(1);

  await markRead(theo, [sam.id]);
  await markAllRead(theo);

  expect((await freshInbox(theo)).suggestedFriend).toMatchObject({ shown: [{ contactName: 'Sammy' }], unread: 0 });
  expect(JSON.stringify(theo.network.takeSent())).not.toContain(sam.id);
});

test('an answer that comes after signing out leaves nothing on the phone', async () => {
  const [mara, theo] = await newFriends('Mara', 'Theo');
  await sendMany(mara, theo, 1);
  await refreshInbox(theo);
  theo.network.once('inbox_pages', async (pass) => {
    theo.identity.accountId = null;
    await clearInboxCache(theo);
    return pass();
  });

  await expect(refreshInbox(theo)).rejects.toThrow();

  expect(await keptInbox(theo)).toMatchObject({
    fetched: false,
    recommendation: { shown: [] },
    follower: { shown: [] },
  });
});

test('a deleted account leaves no row behind, and the place that a friend saved stays in their list', async () => {
  const [mara, theo] = await newFriends('Mara', 'Theo');
  for (const [from, to] of [
    [mara, theo],
    [theo, mara],
  ]) {
    const meal = await writeMeal(from, { audience: 'followers' });
    await syncOnce(from);
    await rpc(to.remote, 'set_reaction', { review: meal.id, choice: 'yum' });
    await sendPlaces(from, [to], [inventPlace(from)], { message: 'Go early' });
  }
  await setPref(mara, 'reaction', false);
  await unsentPrefs.flush(mara);
  await serverSql(`select public.keep_push_token($1, 'ios', $2)`, [mara.id, mara.newId()]);
  await addToTry(theo, (await freshCards(theo))[0].place);

  await serverSql('delete from auth.users where id = $1', [mara.id]);

  const tables = ['recommendations', 'inbox_items', 'notification_prefs'];
  for (const table of [...tables, 'private.recommendation_requests', 'private.push_tokens', 'private.push_outbox'])
    expect(await serverSql(`select * from ${table} t where strpos(t::text, $1) > 0`, [mara.id])).toEqual([]);
  expect([await freshCards(theo), await readUnreadCount(theo.db)]).toEqual([[], 0]);
  await syncOnce(theo);
  const tablet = await newDiner(theo.account);
  await syncOnce(tablet);
  expect(await tipsOn(tablet)).toEqual([['To try', 'Pho Lantern', 'From Mara: Go early']]);
});
