import { signedOutDevice, signInDevice, signUpDevice, signUpOn } from '@/dev/accounts';
import { editMeal, labelledPhoto, writeMeal } from '@/dev/sync/meals';
import { signOut } from '@/lib/boot/accountExit';
import { refreshInbox } from '@/lib/inbox/cache';
import { addToList } from '@/lib/lists/entries';
import { relabelList, STARTER_LIST_ID } from '@/lib/lists/lists';
import { follow, refreshFriends } from '@/lib/people/follows';
import { picturePath } from '@/lib/photos/pictures';
import { ownPlace } from '@/lib/places/records';
import { startDraft } from '@/lib/reviews/drafts';
import { deleteReview } from '@/lib/reviews/save';
import { keepWork, readWorkInProgress } from '@/lib/reviews/workInProgress';
import { syncOnce } from '@/lib/sync/run';
import { dishesIn, journalOf, journalOn, writeJournal } from './support/journals';
import { cleanUpAfterGracePeriod } from './support/phones';

const leaveUnfinished = (services, dish, photos = []) =>
  services.db.write((tx) => keepWork(tx, { ...startDraft(services), dish, photos }));
const unfinishedOn = async ({ db }) => (await readWorkInProgress(db)).map(({ dish }) => dish);

test.each([
  [false, []],
  [true, [{ dish: 'Shakshuka' }]],
])('the first sign-in uploads the journal, and followers see it only if shared (%s)', async (share, seen) => {
  const [mara, follower, { services }] = await Promise.all([signUpDevice(), signUpDevice(), signedOutDevice()]);
  await follow(follower.services, mara.person);
  await writeJournal(services);
  await signInDevice(services, mara, share);
  await syncOnce(services);

  expect(dishesIn(await journalOn(services))).toHaveLength(3);
  expect(await journalOf(mara)).toEqual(await journalOn(services));
  expect((await follower.services.remote.from('reviews').select('dish')).data).toEqual(seen);
});

test('a second phone merges its own meals with the account, and has one starter list', async () => {
  const [mara, { services }] = await Promise.all([signUpDevice(), signedOutDevice()]);
  await writeMeal(mara.services, { dish: 'Pho' });
  await mara.services.db.write((tx) => relabelList(tx, STARTER_LIST_ID, { name: 'Soon', icon: 'star' }));
  await syncOnce(mara.services);
  await writeMeal(services, { dish: 'Ramen' });
  await signInDevice(services, mara);
  await syncOnce(services);

  const journal = await journalOn(services);
  expect([dishesIn(journal), journal.lists.map(({ name }) => name)]).toEqual([['Pho', 'Ramen'], ['Soon']]);
  expect(await journalOf(mara)).toEqual(journal);
});

test('signing out leaves the journal and takes other people away', async () => {
  const [{ services, person }, theo] = await Promise.all([signUpDevice(), signUpDevice()]);
  await writeJournal(services);
  await follow(theo.services, person);
  await Promise.all([refreshFriends(services), refreshInbox(services)]);
  const people = () => services.db.all('SELECT id FROM friends UNION ALL SELECT id FROM inboxItems');
  const journal = await journalOn(services);
  expect(await people()).toHaveLength(2);

  await signOut(services);
  expect([await journalOn(services), await people()]).toEqual([journal, []]);
});

test('the journal can be removed at sign-out only once it is synced, and then comes back whole', async () => {
  const mara = await signUpDevice();
  const { services } = mara;
  await writeJournal(services);
  await leaveUnfinished(services, 'Still typing');
  const journal = await journalOn(services);
  await expect(signOut(services, { removeJournal: true })).rejects.toThrow('account.signOut.notAllSynced');

  await syncOnce(services);
  await signOut(services, { removeJournal: true });
  await cleanUpAfterGracePeriod(services);
  expect(await journalOn(services)).toEqual({
    meals: [],
    photos: [],
    lists: [{ name: 'To try', place: null, note: null }],
  });
  expect([await services.files.list('pictures'), await unfinishedOn(services)]).toEqual([[], []]);

  await signInDevice(services, mara);
  await syncOnce(services);
  expect(await services.db.all('SELECT id FROM reviews')).toHaveLength(3);
  expect([await journalOf(mara), await unfinishedOn(services)]).toEqual([journal, ['Still typing']]);
});

test('another account on the same phone gets only what has no owner, and the first journal returns whole', async () => {
  const mara = await signUpDevice();
  const { services } = mara;
  const { id, place, listId } = await writeJournal(services);
  await syncOnce(services);
  await writeMeal(services, { dish: 'Never synced', photos: ['only copy'] });
  const unsavedPhoto = await labelledPhoto(services, 'unsaved');
  await leaveUnfinished(services, 'Mara typing', [unsavedPhoto]);
  await signOut(services);

  await editMeal(services, id, { type: 'addPhotos', photos: [await labelledPhoto(services, 'added later')] });
  const home = ownPlace(services.newId(), { name: 'Gran’s house', pin: null });
  await services.db.write((tx) => addToList(tx, listId, [{ place: home }]));
  const marasJournal = await journalOn(services);
  await writeMeal(services, { dish: 'Nobody’s', place, photos: ['loose'] });
  await leaveUnfinished(services, 'Nobody typing');

  const theo = await signUpOn(services);
  await syncOnce(services);
  await cleanUpAfterGracePeriod(services);
  const theosJournal = await journalOn(services);
  expect(theosJournal).toMatchObject({
    meals: [{ dish: 'Nobody’s', place: place.name, audience: 'private' }],
    photos: [{ bytes: 'loose full' }],
    lists: [{ name: 'To try', place: null }],
  });
  expect(await services.db.all('SELECT name FROM places')).toEqual([{ name: place.name }]);
  expect([await journalOf(theo), await unfinishedOn(services)]).toEqual([theosJournal, ['Nobody typing']]);

  await signOut(services);
  await signInDevice(services, mara);
  expect([await journalOn(services), await unfinishedOn(services)]).toEqual([marasJournal, ['Mara typing']]);
  expect(await services.files.exists(picturePath(unsavedPhoto.pictureId, 'full'))).toBe(true);
  await syncOnce(services);
  expect([await journalOf(mara), await journalOf(theo)]).toEqual([marasJournal, theosJournal]);
});

test('switching accounts retains the files of a pending upload whose delete has not synced', async () => {
  const { services } = await signUpDevice();
  const { id, photos } = await writeMeal(services, { photos: ['pending'] });
  await deleteReview(services, id);
  await signOut(services);
  await signUpOn(services);
  await cleanUpAfterGracePeriod(services);

  expect(await services.files.exists(picturePath(photos[0].pictureId, 'full'))).toBe(true);
});
