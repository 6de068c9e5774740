import { addToCatalogue, removeFromCatalogue } from '@/dev/catalogue';
import {
  freshCards,
  freshRecommendations,
  inventPlace,
  newDiner,
  newDiners,
  newFriends,
  sendPlaces,
} from '@/dev/recommending';
import { serverSql } from '@/dev/serverSql';
import { writeMeal } from '@/dev/sync/meals';
import { loseReply, unreachable } from '@/dev/sync/network';
import { dismissRecommendations, unsentMarks } from '@/lib/inbox/marks';
import { readRecipients } from '@/lib/inbox/recipients';
import { isTooFast, unsentRecommendations } from '@/lib/inbox/sending';
import { refreshSentPlaces } from '@/lib/inbox/sentPlaces';
import { addWithTips } from '@/lib/inbox/tips';
import { claimVerdictBack } from '@/lib/inbox/verdictBack';
import { deliveryInWords } from '@/lib/inbox/wording';
import { STARTER_LIST_ID } from '@/lib/lists/lists';
import { block, follow, refreshFriends, unblock, unfollow } from '@/lib/people/follows';
import { corrected } from '@/lib/places/corrections';
import { deleteReview } from '@/lib/reviews/save';
import { fetchPicture } from '@/lib/sync/downloads';
import { syncOnce } from '@/lib/sync/run';

describe('who can be sent a place', () => {
  test('with no follow it is refused by name, and the other friends still get theirs', async () => {
    const [mara, theo] = await newFriends('Mara', 'Theo');
    const june = await newDiner('June');

    const delivery = await sendPlaces(mara, [june, theo], [inventPlace(mara)]);

    expect(deliveryInWords(delivery)).toEqual({
      sent: 'Sent to Theo',
      refused: ['June didn’t get it, because neither of you follows the other now.'],
    });
    expect(await freshCards(june)).toEqual([]);
    expect(await freshCards(theo)).toHaveLength(1);
  });

  test.each(['sender', 'recipient'])('a follow by the %s alone is enough', async (follower) => {
    const [mara, theo] = await newDiners('Mara', 'Theo');
    await (follower === 'sender' ? follow(mara, theo.person) : follow(theo, mara.person));

    const { refusals } = await sendPlaces(mara, [theo], [inventPlace(mara)], { message: 'The brisket pho' });

    expect(refusals).toEqual({});
    expect(await freshRecommendations(theo)).toMatchObject([
      { from: mara.person, message: 'The brisket pho', place: { name: 'Pho Lantern' }, state: 'new', read: false },
    ]);
  });

  test('at most five wait for someone who does not follow the sender, even when sent all at once', async () => {
    const [mara, theo] = await newDiners('Mara', 'Theo');
    await follow(mara, theo.person);
    const phones = await Promise.all(Array.from({ length: 7 }, () => newDiner(mara.account)));

    const outcomes = await Promise.all(phones.map((phone) => sendPlaces(phone, [theo], [inventPlace(mara)])));
    expect(outcomes.flatMap(({ refusals }) => Object.values(refusals))).toEqual(['tooManyWaiting', 'tooManyWaiting']);
    const waiting = await freshRecommendations(theo);
    expect(waiting).toHaveLength(5);

    await dismissRecommendations(theo, waiting.slice(0, 1));
    await unsentMarks.flush(theo);
    const two = [inventPlace(mara), inventPlace(mara)];
    expect((await sendPlaces(mara, [theo], two)).refusals).toEqual({ [theo.id]: 'tooManyWaiting' });
    expect((await sendPlaces(mara, [theo], [inventPlace(mara)])).refusals).toEqual({});

    await follow(theo, mara.person);
    expect((await sendPlaces(mara, [theo], two)).refusals).toEqual({});
  });

  test('a block takes away what was sent and stops more, both ways, without saying that it is a block', async () => {
    const [mara, theo] = await newFriends('Mara', 'Theo');
    await sendPlaces(mara, [theo], [inventPlace(mara)]);
    await sendPlaces(theo, [mara], [inventPlace(theo)]);

    await block(theo, mara.person);

    expect((await sendPlaces(mara, [theo], [inventPlace(mara)])).refusals).toEqual({ [theo.id]: 'notFriends' });
    expect((await sendPlaces(theo, [mara], [inventPlace(theo)])).refusals).toEqual({ [mara.id]: 'notFriends' });
    await unblock(theo, mara.person);
    for (const { remote } of [mara, theo]) expect((await remote.from('inbox_items').select()).data).toEqual([]);
  });

  test('recent friends come first, and another phone learns who has had the place', async () => {
    const [mara, ann, , zoe] = await newFriends('Mara', 'Ann', 'Bea', 'Zoe');
    const place = inventPlace(mara);
    await sendPlaces(mara, [ann], [place]);
    await sendPlaces(mara, [zoe], [inventPlace(mara)]);

    const tablet = await newDiner(mara.account);
    await Promise.all([refreshFriends(tablet), refreshSentPlaces(tablet, [place.id])]);

    for (const { db } of [mara, tablet]) {
      expect(await readRecipients(db, mara.id, [place.id])).toMatchObject([
        { displayName: 'Zoe', had: null },
        { displayName: 'Ann', had: { places: 1, waiting: false } },
        { displayName: 'Bea', had: null },
      ]);
    }
  });
});

describe('it is sent once', () => {
  test('offline it waits, and leaves when the server is back', async () => {
    const [mara, theo] = await newFriends('Mara', 'Theo');
    mara.network.on('/', unreachable);
    await expect(sendPlaces(mara, [theo], [inventPlace(mara)])).rejects.toThrow('errors.offline');
    expect(await freshCards(theo)).toEqual([]);

    mara.network.mend();
    await Promise.all([unsentRecommendations.flush(mara), unsentRecommendations.flush(mara)]);

    expect(await freshRecommendations(theo)).toHaveLength(1);
    expect(await unsentRecommendations.read(mara.db, mara.id)).toEqual([]);
  });

  test('a retry after a lost reply makes no second item', async () => {
    const [mara, theo] = await newFriends('Mara', 'Theo');
    mara.network.once('/recommend', loseReply);
    await expect(sendPlaces(mara, [theo], [inventPlace(mara)])).rejects.toThrow('errors.offline');
    expect(await freshRecommendations(theo)).toHaveLength(1);

    await unsentRecommendations.flush(mara);

    expect(await freshRecommendations(theo)).toHaveLength(1);
  });

  test('past 60 sends in an hour it waits, and goes when the hour is over', async () => {
    const [mara, theo] = await newFriends('Mara', 'Theo');
    await serverSql(
      `insert into private.recommendation_requests select $1, gen_random_uuid(), 1, '{}' from generate_series(1, 59)`,
      [mara.id],
    );
    await sendPlaces(mara, [theo], [inventPlace(mara)]);

    expect(await sendPlaces(mara, [theo], [inventPlace(mara)]).catch(isTooFast)).toBe(true);
    expect(await freshCards(theo)).toHaveLength(1);

    await serverSql(
      `update private.recommendation_requests set created_at = now() - interval '61 minutes' where sender_id = $1`,
      [mara.id],
    );
    await unsentRecommendations.flush(mara);
    expect(await freshCards(theo)).toHaveLength(2);
  });
});

describe('what it carries', () => {
  test('verdict and dish go at once, and the cover follows when the review has synced', async () => {
    const [mara, theo] = await newFriends('Mara', 'Theo');
    const meal = await writeMeal(mara, { dish: 'Brisket pho', photos: ['bowl'], audience: 'followers' });

    await sendPlaces(mara, [theo], [meal.place], { reviewId: meal.id });
    expect(await freshRecommendations(theo)).toMatchObject([{ verdict: 'gem', dish: 'Brisket pho', review: null }]);

    await syncOnce(mara);
    const [{ review }] = await freshRecommendations(theo);
    const cover = await theo.files.read(await fetchPicture(theo, review.cover, 'small'));
    expect([review.id, Buffer.from(cover).toString()]).toEqual([meal.id, 'bowl small']);
  });

  test.each(['is "Only me"', 'is by someone they do not follow'])('it opens no review that %s', async (reason) => {
    const [mara, theo] = await newFriends('Mara', 'Theo');
    const audience = reason.includes('Only me') ? 'private' : 'followers';
    const meal = await writeMeal(mara, { note: 'A secret', photos: ['bowl'], audience });
    await syncOnce(mara);
    if (audience === 'followers') await unfollow(theo, mara.person);

    await sendPlaces(mara, [theo], [meal.place], { reviewId: meal.id });

    expect(await freshRecommendations(theo)).toMatchObject([{ verdict: 'gem', dish: 'Shakshuka', review: null }]);
    expect((await theo.remote.from('reviews').select().eq('id', meal.id)).data).toEqual([]);
  });

  test('the place outlives the sender deleting it, and the words of their deleted review do not', async () => {
    const [mara, theo] = await newFriends('Mara', 'Theo');
    const meal = await writeMeal(mara, { place: inventPlace(mara), audience: 'followers' });
    await syncOnce(mara);
    await sendPlaces(mara, [theo], [meal.place], { reviewId: meal.id, message: 'Go early' });

    await deleteReview(mara, meal.id);
    await syncOnce(mara);
    await serverSql('delete from public.saved_places where owner_id = $1', [mara.id]);

    const [card] = await freshCards(theo);
    expect(card.place).toMatchObject({
      name: 'Pho Lantern',
      address: '12 Quince Lane',
      lat: 38.712,
      sharedBy: mara.id,
    });
    expect(card.recommendations).toMatchObject([{ message: 'Go early', verdict: null, dish: '', review: null }]);
  });

  test('a catalogue place goes as the catalogue has it, without corrections or forgeries', async () => {
    const [mara, theo] = await newFriends('Mara', 'Theo');
    const listed = await addToCatalogue([{ name: 'Forno Basso', lat: -48.1, lng: -120.2 }]);
    const [facts] = listed;

    await sendPlaces(mara, [theo], [corrected(facts, { ...facts, lat: -48.7654 })]);
    expect(JSON.stringify(mara.network.takeSent())).not.toContain('48.7654');
    await sendPlaces(mara, [theo], [{ ...inventPlace(mara, 'Something rude'), id: facts.id }]);
    await removeFromCatalogue(listed);

    expect((await freshRecommendations(theo)).map(({ place }) => place)).toEqual([facts, facts]);
  });

  test('markup in a message stays text', async () => {
    const [mara, theo] = await newFriends('Mara', 'Theo');
    const message = `<img src=x onerror=alert(1)> {{name}} $t(common.ok) '); drop table inbox_items; -- \\ 🍜`;
    await sendPlaces(mara, [theo], [inventPlace(mara)], { message });
    expect(await freshRecommendations(theo)).toMatchObject([{ message }]);
  });
});

describe('a friend’s own place', () => {
  test('cannot be forwarded, whatever it is passed off as', async () => {
    const [theo, mara, june] = await newFriends('Theo', 'Mara', 'June');
    await sendPlaces(mara, [theo], [inventPlace(mara, 'Gran’s kitchen')]);
    const [{ place: received }] = await freshCards(theo);
    const { place: seenOnWall } = await writeMeal(mara, { audience: 'followers' });
    await syncOnce(mara);

    for (const place of [received, seenOnWall, { ...received, source: 'provider' }])
      expect((await sendPlaces(theo, [june], [place])).refusals).toEqual({ [june.id]: 'privatePlace' });
    expect(await freshCards(june)).toEqual([]);
  });

  test('can go back to them with a verdict, which is offered once', async () => {
    const [mara, theo] = await newFriends('Mara', 'Theo');
    const { place: hers } = await writeMeal(mara, { place: inventPlace(mara) });
    await sendPlaces(mara, [theo], [hers]);
    const [{ place }] = await freshCards(theo);
    await theo.db.write((tx) => addWithTips(tx, STARTER_LIST_ID, place));
    const meal = await writeMeal(theo, { place, verdict: 'disappointment', dish: 'Cold pho' });
    await syncOnce(theo);

    expect(await claimVerdictBack(theo, meal.id)).toMatchObject({
      to: [mara.person],
      offer: { review: { id: meal.id } },
    });
    expect(await claimVerdictBack(theo, meal.id)).toBeNull();
    await sendPlaces(theo, [mara], [place], { reviewId: meal.id });

    expect(await freshCards(mara)).toMatchObject([
      {
        place: { id: hers.id, sharedBy: null },
        known: { visits: 1 },
        recommendations: [{ isReply: true, verdict: 'disappointment', dish: 'Cold pho', sharedBy: null }],
      },
    ]);
    const again = await writeMeal(mara, { place: hers });
    expect(await claimVerdictBack(mara, again.id)).toBeNull();
  });
});
