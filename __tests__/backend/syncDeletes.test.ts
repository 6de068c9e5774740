import { serverSql } from '@/dev/serverSql';
import { editMeal, editNote, labelledPhoto, labelledPicture, writeMeal } from '@/dev/sync/meals';
import { answerWith, loseReply, unreachable } from '@/dev/sync/network';
import { objectsOf } from '@/dev/sync/serverJournal';
import { deleteReview } from '@/lib/reviews/save';
import { downloadAllPictures } from '@/lib/sync/downloads';
import { isAllSynced } from '@/lib/sync/status';
import {
  aMomentPasses,
  cleanUpAfterGracePeriod,
  mealsOn,
  MINUTE,
  openPhone,
  photosOn,
  picturesOn,
  sync,
  twoPhones,
} from './support/phones';

async function sharedMeal() {
  const [a, b] = await twoPhones();
  const meal = await writeMeal(a, { dish: 'Secret stew', note: 'Secret note', photos: ['one', 'two'] });
  await sync(a, b);
  await downloadAllPictures(b);
  return { a, b, ...meal };
}

test('deleting a review leaves only tombstones on the server', async () => {
  const { a, b, id } = await sharedMeal();
  expect(await objectsOf(a)).toHaveLength(4);

  await deleteReview(a, id);
  await sync(a, b);

  expect(await objectsOf(a)).toEqual([]);
  expect(await serverSql('select * from reviews where id = $1', [id])).toMatchObject([
    { dish: '', note: '', verdict: null, place_id: null, visited_on: null, cover_photo_id: null, published: false },
  ]);
  const purged = { picture_id: null, remote_key: null };
  expect(await serverSql('select * from photos where review_id = $1', [id])).toMatchObject([purged, purged]);
  expect(JSON.stringify(await b.db.all('SELECT * FROM reviews'))).not.toMatch(/secret/i);
  expect([await mealsOn(b), await photosOn(b, id)]).toEqual([[], []]);
});

test('deleting one photo removes its objects, by another phone if this one loses its signal', async () => {
  const { a, b, id, photos } = await sharedMeal();
  await editMeal(a, id, { type: 'removePhotos', ids: [photos[0].id] });
  a.network.on('/storage/', unreachable);
  await expect(sync(a)).rejects.toThrow('errors.offline');

  await sync(b);

  expect(await objectsOf(a)).toEqual([expect.stringContaining(photos[1].id), expect.stringContaining(photos[1].id)]);
  expect(await picturesOn(b, id)).toEqual(['two']);
});

test('a deleted photo is swept for as long as its objects remain, and no longer', async () => {
  const a = await openPhone();
  const { id } = await writeMeal(a, { photos: ['one'] });
  const pushDaysLater = async () => {
    await serverSql(`update photos set sweep_until = sweep_until - interval '2 days' where owner_id = $1`, [a.id]);
    await writeMeal(a);
    await sync(a);
  };
  await sync(a);
  a.network.on('/storage/', answerWith(503));
  await deleteReview(a, id);
  await sync(a);
  await pushDaysLater();
  expect(await objectsOf(a)).toHaveLength(2);

  a.network.mend();
  await sync(a);
  await pushDaysLater();

  expect(await objectsOf(a)).toEqual([]);
  expect(await serverSql('select sweep_until from photos where owner_id = $1', [a.id])).toEqual([
    { sweep_until: null },
  ]);
});

test('a meal that is deleted before it ever synced uploads nothing', async () => {
  const a = await openPhone();
  await deleteReview(a, (await writeMeal(a, { photos: ['one'] })).id);

  await sync(a);

  expect(await objectsOf(a)).toEqual([]);
  expect(await isAllSynced(a)).toBe(true);
});

describe.each(['delete', 'edit'])('when the %s reaches the server first', (first) => {
  const meet = ({ a, b }: Awaited<ReturnType<typeof sharedMeal>>) =>
    first === 'delete' ? sync(a, b, a) : sync(b, a, b);

  test('an edit made before the delete goes with the meal, and its new photo too', async () => {
    const scene = await sharedMeal();
    const { a, b, id } = scene;
    await editMeal(b, id, { type: 'addPhotos', photos: [await labelledPhoto(b, 'three')] });
    await aMomentPasses();
    await deleteReview(a, id);

    await meet(scene);

    expect([await mealsOn(a), await mealsOn(b), await photosOn(b, id), await objectsOf(a)]).toEqual([[], [], [], []]);
  });

  test('an edit made after the delete survives as a new draft, with its photos and cover', async () => {
    const scene = await sharedMeal();
    const { a, b, id, photos } = scene;
    await deleteReview(a, id);
    await aMomentPasses();
    await editMeal(
      b,
      id,
      { type: 'edit', fields: { note: 'Worth keeping' } },
      { type: 'addPhotos', photos: [await labelledPhoto(b, 'three')] },
      { type: 'setCover', id: photos[1].id },
    );

    await meet(scene);

    const c = await openPhone(a.account);
    await sync(c);
    for (const phone of [a, b, c]) {
      const meals = await mealsOn(phone);
      expect(meals).toMatchObject([{ dish: 'Secret stew', note: 'Worth keeping', published: false }]);
      expect(meals[0].id).not.toBe(id);
      expect(await picturesOn(phone, meals[0].id)).toEqual(['one', 'two', 'three']);
      expect(meals[0].coverPhotoId).toBe((await photosOn(phone, meals[0].id))[1].id);
    }
    expect(await objectsOf(a)).toHaveLength(6);
  });

  test('a picture edited after its photo was deleted survives in a draft, and stays out of the meal', async () => {
    const scene = await sharedMeal();
    const { a, b, id, photos } = scene;
    await editMeal(a, id, { type: 'removePhotos', ids: [photos[0].id] });
    await aMomentPasses();
    await editMeal(b, id, { type: 'replacePicture', id: photos[0].id, pictureId: await labelledPicture(b, 'edited') });

    await meet(scene);

    for (const phone of [a, b]) {
      const meals = await mealsOn(phone);
      expect(meals).toMatchObject([{ id, published: true }, { published: false }]);
      expect([await picturesOn(phone, id), await picturesOn(phone, meals[1].id)]).toEqual([['two'], ['edited']]);
    }
  });

  test('reordering after a photo was deleted does not bring it back', async () => {
    const scene = await sharedMeal();
    const { a, b, id, photos } = scene;
    await editMeal(a, id, { type: 'removePhotos', ids: [photos[0].id] });
    await aMomentPasses();
    await editMeal(b, id, { type: 'movePhoto', id: photos[0].id, position: 1 });

    await meet(scene);

    for (const phone of [a, b]) {
      expect(await mealsOn(phone)).toHaveLength(1);
      expect(await picturesOn(phone, id)).toEqual(['two']);
    }
  });
});

test('a lost reply and further edits make one draft, not several', async () => {
  const { a, b, id } = await sharedMeal();
  await deleteReview(a, id);
  await sync(a);
  await aMomentPasses();
  await editNote(b, id, 'First try');
  b.network.once('sync_push', loseReply);
  await expect(sync(b)).rejects.toThrow();
  await editNote(b, id, 'Second try');

  await sync(b, a);

  const meals = await mealsOn(a);
  expect(meals).toMatchObject([{ note: 'Second try', published: false }]);
  expect(await picturesOn(a, meals[0].id)).toEqual(['one', 'two']);
});

describe('a review deleted before its photo was uploaded', () => {
  let author;
  let otherPhone;
  let reviewId;

  beforeEach(async () => {
    [author, otherPhone] = await twoPhones();
    reviewId = (await writeMeal(author, { photos: ['one'] })).id;
    author.network.on('/storage/', unreachable);
    await expect(sync(author)).rejects.toThrow('errors.offline');
    author.network.mend();
    await sync(otherPhone);
    await deleteReview(author, reviewId);
    await cleanUpAfterGracePeriod(author);
  });

  test('uploads the photo if a later edit keeps the review as a draft', async () => {
    otherPhone.time.ahead = MINUTE;
    await editNote(otherPhone, reviewId, 'Edited after the delete');
    await sync(otherPhone, author, otherPhone);

    const [draft] = await mealsOn(otherPhone);
    expect(await picturesOn(otherPhone, draft.id)).toEqual(['one']);
  });

  test('has its files removed once the delete has synced', async () => {
    await sync(author);
    await cleanUpAfterGracePeriod(author);

    expect(await author.files.list('pictures')).toEqual([]);
  });
});
