import { openNodeDriver } from '@/dev/nodeDriver';
import { readReview } from '@/lib/reviews/detail';
import { reduceDraft } from '@/lib/reviews/draft';
import { deleteDraft, readDraftShelf, reopenDraft } from '@/lib/reviews/drafts';
import { readMeals } from '@/lib/reviews/meals';
import { changeReview, deleteReview } from '@/lib/reviews/save';
import { forgetWork, keepWork } from '@/lib/reviews/workInProgress';
import { openJournal } from './journal';

const idsOf = (items) => items.map(({ id }) => id);

describe('saving', () => {
  test('writes the place, the review and its photos, all waiting to sync', async () => {
    const { db, log, photos } = await openJournal();
    const shots = await photos(3);
    const id = await log({ dish: ' Shakshuka ', note: 'Still\u0000 bubbling', photos: shots });

    const review = await readReview(db, id);
    expect(review).toMatchObject({
      dish: 'Shakshuka',
      note: 'Still bubbling',
      published: true,
      dirty: true,
      coverPhotoId: shots[0].id,
    });
    expect(review.place).toMatchObject({ name: 'Little Olive Kitchen', lat: null, lng: null, dirty: true });
    expect(review.photos).toMatchObject(shots.map((shot, position) => ({ ...shot, position, dirty: true })));
  });

  test.each([
    ['place', { place: null }],
    ['verdict', { verdict: null }],
    ['dish', { dish: 'a'.repeat(121) }],
    ['note', { note: 'a'.repeat(2001) }],
    ['visitedOn', { visitedOn: '2027-01-08' }],
    ['visitedOn', { visitedOn: '2026-02-30' }],
  ])('refuses a bad %s by name and writes nothing', async (field, fields) => {
    const { db, log } = await openJournal();
    await expect(log(fields)).rejects.toMatchObject({ key: `compose.problems.${field}` });
    expect(await db.all('SELECT id FROM reviews UNION ALL SELECT id FROM places')).toEqual([]);
  });

  test('counts an emoji as one character', async () => {
    const { db, log } = await openJournal();
    expect((await readReview(db, await log({ dish: '🍜'.repeat(120) }))).dish).toHaveLength(240);
  });

  test('the same draft saved twice is one review', async () => {
    const { db, draft, save, photos } = await openJournal();
    const written = draft({ photos: await photos(2) });
    await Promise.all([save(written), save(written)]);
    expect(await readMeals(db)).toMatchObject([{ photoCount: 2 }]);
  });

  test('a full disk says so, writes nothing, and the same draft saves once there is room', async () => {
    const driver = openNodeDriver();
    const { db, draft, save, photos } = await openJournal({ driver });
    const written = draft({ note: '🍜'.repeat(2000), photos: await photos(30) });
    await driver.script('PRAGMA max_page_count = 1');

    await expect(save(written)).rejects.toMatchObject({ key: 'errors.couldNotSave' });
    expect(await db.all('SELECT id FROM places UNION ALL SELECT id FROM photos')).toEqual([]);

    await driver.script('PRAGMA max_page_count = 100000');
    expect((await readReview(db, await save(written))).photos).toHaveLength(30);
  });

  test('deleting leaves tombstones with no text, which a late undo cannot revive', async () => {
    const { services, db, log, photos } = await openJournal();
    const id = await log({ dish: 'Ramen', note: 'Secret', photos: await photos(2) });
    await deleteReview(services, id);
    await changeReview(services, id, { verdict: 'disappointment' });

    expect(await readReview(db, id)).toBeNull();
    expect(await db.all('SELECT dish, note, folded, verdict FROM reviews')).toEqual([
      { dish: '', note: '', folded: '', verdict: 'gem' },
    ]);
    expect(await db.all('SELECT id FROM photos WHERE deletedAt IS NULL')).toEqual([]);
  });
});

describe('drafts', () => {
  test('need no verdict, and wait on the shelf instead of the wall', async () => {
    const { db, log } = await openJournal();
    const id = await log({ verdict: null }, false);
    expect(await readMeals(db)).toEqual([]);
    expect(await readDraftShelf(db)).toMatchObject([{ id, state: 'saved', placeName: 'Little Olive Kitchen' }]);
  });

  test('work in progress reopens whole after a restart, and holds its pictures until it is saved', async () => {
    const driver = openNodeDriver();
    const before = await openJournal({ driver });
    const written = before.draft({ step: 'photos', dish: 'Half a wo', photos: await before.photos(2) });
    const trimmed = reduceDraft(written, { type: 'removePhotos', ids: [written.photos[0].id] });
    for (const draft of [written, trimmed]) await before.db.write((tx) => keepWork(tx, draft));

    const { db, save } = await openJournal({ driver });
    expect(await reopenDraft(db, written.reviewId)).toEqual(trimmed);
    expect(await db.all('SELECT * FROM pictureHolds')).toHaveLength(2);

    await save(trimmed);
    expect(await readDraftShelf(db)).toEqual([]);
    expect(await db.all('SELECT * FROM pictureHolds')).toEqual([]);
  });

  test('deleting from the shelf spares a meal that has just been published', async () => {
    const { services, db, log } = await openJournal();
    for (const id of [await log({ dish: 'Draft' }, false), await log({ dish: 'Published' })])
      await deleteDraft(services, id);
    expect(await db.all('SELECT dish FROM reviews WHERE deletedAt IS NULL')).toEqual([{ dish: 'Published' }]);
  });

  test('an abandoned edit leaves the review as it was', async () => {
    const { db, log, photos } = await openJournal();
    const id = await log({ dish: 'Ramen', photos: await photos(2) });
    const saved = await readReview(db, id);
    const edit = { ...(await reopenDraft(db, id)), dish: 'Udon', photos: [] };
    await db.write((tx) => keepWork(tx, edit));
    expect(await readDraftShelf(db)).toMatchObject([{ id, state: 'edited' }]);

    await db.write((tx) => forgetWork(tx, id));
    expect(await readReview(db, id)).toEqual(saved);
  });
});

describe('an edit made while another phone changes the review', () => {
  async function twoEdits(state) {
    const journal = await openJournal();
    const shots = [...(await journal.photos(2)), ...(await journal.photos(1, state))];
    const id = await journal.log({ photos: shots });
    const mine = await reopenDraft(journal.db, id);
    return { ...journal, id, shots, mine, elsewhere: (...actions) => journal.save(actions.reduce(reduceDraft, mine)) };
  }

  test('keeps the photos added, edited and deleted there', async () => {
    const { db, id, shots, mine, elsewhere, photos, save } = await twoEdits();
    const [added, retouched] = await photos(2);
    await elsewhere(
      { type: 'addPhotos', photos: [added] },
      { type: 'removePhotos', ids: [shots[0].id] },
      { type: 'replacePicture', id: shots[1].id, pictureId: retouched.pictureId },
    );
    await save({ ...mine, dish: 'Mine' });

    const review = await readReview(db, id);
    expect(idsOf(review.photos)).toEqual(idsOf([shots[1], shots[2], added]));
    expect(await readMeals(db)).toMatchObject([{ dish: 'Mine', cover: { pictureId: retouched.pictureId } }]);
  });

  test('keeps its own retouching of a photo deleted there, under a new id', async () => {
    const { db, id, shots, mine, elsewhere, photos, save } = await twoEdits();
    const [{ pictureId }] = await photos(1);
    await elsewhere({ type: 'removePhotos', ids: [shots[0].id] });
    await save(reduceDraft(mine, { type: 'replacePicture', id: shots[0].id, pictureId }));

    const [first] = (await readReview(db, id)).photos;
    expect(first.pictureId).toBe(pictureId);
    expect(first.id).not.toBe(shots[0].id);
  });

  test('becomes a new review if it was deleted there, with the photos that this phone holds', async () => {
    const { services, db, id, shots, mine, save } = await twoEdits('remote');
    await deleteReview(services, id);
    const review = await readReview(db, await save({ ...mine, note: 'Worth keeping' }));

    expect(await readReview(db, id)).toBeNull();
    expect(review.note).toBe('Worth keeping');
    expect(review.photos.map(({ pictureId }) => pictureId)).toEqual([shots[0].pictureId, shots[1].pictureId]);
  });
});
