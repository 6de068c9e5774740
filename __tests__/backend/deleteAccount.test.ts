import { anotherDevice, signInDevice, signUpDevice, signUpOn } from '@/dev/accounts';
import { serverSql } from '@/dev/serverSql';
import { labelledPhoto, writeMeal } from '@/dev/sync/meals';
import { answerWith, createNetwork, loseReply, unreachable } from '@/dev/sync/network';
import { setAvatar } from '@/lib/account/avatars';
import { fetchStanding } from '@/lib/account/standing';
import { checkAccount } from '@/lib/boot/accountCheck';
import { signOut } from '@/lib/boot/accountExit';
import { deleteAccount } from '@/lib/boot/accountRemoval';
import { queueRecommendation, readOffer, unsentRecommendations } from '@/lib/inbox/sending';
import { addToList } from '@/lib/lists/entries';
import { STARTER_LIST_ID } from '@/lib/lists/lists';
import { follow } from '@/lib/people/follows';
import { react, unsentReactions } from '@/lib/people/reactions';
import { placeFrom } from '@/lib/places/records';
import { uploadJpeg } from '@/lib/remote/objects';
import { reduceDraft } from '@/lib/reviews/draft';
import { reopenDraft } from '@/lib/reviews/drafts';
import { deleteReview, saveReview } from '@/lib/reviews/save';
import { keepWork, readWorkInProgress } from '@/lib/reviews/workInProgress';
import { downloadAllPictures, fetchPicture } from '@/lib/sync/downloads';
import { syncOnce } from '@/lib/sync/run';
import { dishesIn, journalOf, journalOn, writeJournal } from './support/journals';

/** Every table with a row that mentions the account, in any column. Auth's audit log is the operator's. */
async function tracesOf({ person, email }) {
  const tables = await serverSql(`select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'private', 'storage', 'auth') and tablename not in ('audit_log_entries', 'places')`);
  const searches = tables.map(({ name }) => `select '${name}' as name from ${name} found where found::text ~ $1`);
  return (await serverSql(searches.join(' union '), [`${person.id}|${person.handle}|${email}`])).map(
    ({ name }) => name,
  );
}

async function accountWithJournal() {
  const network = createNetwork();
  const account = await signUpDevice(network);
  const meal = await writeJournal(account.services);
  await syncOnce(account.services);
  return { account, services: account.services, network, meal, journal: await journalOn(account.services) };
}

test('nothing of the account stays on the server, but a friend keeps the place they saved', async () => {
  const [{ account: mara, meal }, theo] = await Promise.all([accountWithJournal(), signUpDevice()]);
  const otherPhone = await anotherDevice(mara);
  const theosMeal = await writeMeal(theo.services, { dish: 'Pho', photos: ['bowl'] });
  await theo.services.db.write((tx) =>
    addToList(tx, STARTER_LIST_ID, [{ place: placeFrom(meal.place, mara.person.id) }]),
  );
  await syncOnce(theo.services);
  await setAvatar(mara.services, mara.person.id, Buffer.from('face'));
  for (const [{ services }, friend, own, theirs] of [
    [mara, theo, meal, theosMeal],
    [theo, mara, theosMeal, meal],
  ]) {
    await follow(services, friend.person);
    await react(services, theirs.id, 'yum');
    await queueRecommendation(services, await readOffer(services.db, [own.place], own.id), [friend.person], 'Go');
    await Promise.all([unsentReactions.flush(services), unsentRecommendations.flush(services)]);
  }
  const theosJournal = await journalOn(theo.services);
  expect((await tracesOf(mara)).join()).toMatch(/(?=.*hash)(?=.*objects)(?=.*reactions)(?=.*recommendations)/);

  await deleteAccount(mara.services, 'keepJournal');

  // That row is Theo's own copy of the place, which says who shared it.
  expect(await tracesOf(mara)).toEqual(['public.saved_places']);
  expect(await serverSql('select from saved_places where owner_id = $1', [mara.person.id])).toEqual([]);
  expect(await journalOf(theo)).toEqual(theosJournal);
  const key = `${mara.person.id}/${mara.services.newId()}.jpg`;
  await expect(uploadJpeg(otherPhone.services.remote, 'avatars', key, Buffer.from('late'))).rejects.toThrow();
});

test('the kept journal is fetched first, gets new ids, and syncs whole into a new account', async () => {
  const { account, meal, journal } = await accountWithJournal();
  const { services } = await anotherDevice(account);
  const onProgress = jest.fn();

  await deleteAccount(services, 'keepJournal', { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(2, 2);
  expect([await journalOn(services), services.identity.accountId]).toEqual([journal, null]);
  const rows = await Promise.all(
    ['places', 'reviews', 'photos', 'lists', 'listEntries'].map((table) => services.db.all(`SELECT * FROM ${table}`)),
  );
  for (const oldId of [account.person.id, meal.id, meal.place.id, meal.photos[0].id, meal.listId])
    expect(JSON.stringify(rows)).not.toContain(oldId);

  const renewed = await signUpOn(services, { email: account.email, handle: account.person.handle, shareBacklog: true });
  await syncOnce(services);
  expect(await journalOf(renewed)).toEqual(journal);
});

test('an unfinished edit still saves onto its meal afterwards', async () => {
  const { services, meal } = await accountWithJournal();
  const photos = [await labelledPhoto(services, 'extra')];
  const edit = reduceDraft(await reopenDraft(services.db, meal.id), { type: 'addPhotos', photos });
  await services.db.write((tx) => keepWork(tx, edit));
  await deleteAccount(services, 'keepJournal');

  await saveReview(services, (await readWorkInProgress(services.db))[0], { publish: true });
  const journal = await journalOn(services);
  expect(journal.meals).toHaveLength(3);
  expect(journal.photos.map(({ bytes }) => bytes)).toEqual(['pan full', 'bread full', 'extra full']);
});

test('nothing is deleted while a photo cannot be fetched, unless the phone is to be erased too', async () => {
  const { account, journal } = await accountWithJournal();
  const network = createNetwork();
  const { services } = await anotherDevice(account, network);
  network.on('/storage/', answerWith(500));

  await expect(deleteAccount(services, 'keepJournal')).rejects.toThrow('account.delete.downloadFailed');
  expect(await journalOf(account)).toEqual(journal);

  await deleteAccount(services, 'erasePhone');
  expect([await tracesOf(account), dishesIn(await journalOn(services)), await services.remote.hasLogin()]).toEqual([
    [],
    [],
    false,
  ]);
});

test('a deletion that is cut short on the server is finished by running it again', async () => {
  const { account, services, network, journal } = await accountWithJournal();
  network.once('/delete-account', async () => {
    await serverSql('select begin_closing_account($1)', [account.person.id]);
    return answerWith(504)();
  });
  await expect(deleteAccount(services, 'keepJournal')).rejects.toThrow('account.delete.interrupted');
  expect(await fetchStanding(services, account.person.id)).toBe('closing');
  await expect(setAvatar(services, account.person.id, Buffer.from('late'))).rejects.toThrow();

  await deleteAccount(services, 'keepJournal');
  expect([await tracesOf(account), await journalOn(services)]).toEqual([[], journal]);
});

test('a phone that never hears the answer finds out later, and erases nothing unasked', async () => {
  const { services, network, journal } = await accountWithJournal();
  network.once('/delete-account', (pass) => {
    network.on('/', unreachable);
    return loseReply(pass);
  });
  await expect(deleteAccount(services, 'erasePhone')).rejects.toThrow('account.delete.interrupted');
  network.mend();
  expect(await checkAccount(services)).toBe(true);
  expect([services.identity.accountId, await journalOn(services)]).toEqual([null, journal]);
});

test('two phones that kept the journal merge without twins, with the best photos and no deleted meal', async () => {
  const { account, services: first, journal } = await accountWithJournal();
  const regretted = await writeMeal(first, { dish: 'Regretted' });
  await syncOnce(first);
  const { services: second } = await anotherDevice(account);
  await syncOnce(second);
  await fetchPicture(second, await second.db.first('SELECT * FROM photos WHERE position = 0'), 'small');
  await deleteReview(first, regretted.id);
  await deleteAccount(first, 'keepJournal');

  expect(await checkAccount(second)).toBe(true);
  expect((await journalOn(second)).photos).toMatchObject([{ bytes: 'pan small' }]);

  const renewed = await signUpOn(second, { shareBacklog: true });
  await syncOnce(second);
  await signInDevice(first, renewed, true);
  for (const phone of [first, second]) await syncOnce(phone);
  await downloadAllPictures(second);
  expect([await journalOn(first), await journalOn(second), await journalOf(renewed)]).toEqual([
    journal,
    journal,
    journal,
  ]);
});

test('a journal that was set aside goes only to a new account with the same address', async () => {
  const { account: mara, services, journal } = await accountWithJournal();
  await signOut(services);
  const theo = await signUpOn(services);
  await deleteAccount((await anotherDevice(mara)).services, 'erasePhone');

  await signOut(services);
  await signInDevice(services, theo);
  expect(dishesIn(await journalOn(services))).toEqual([]);

  await writeMeal(services, { dish: 'Theo’s' });
  await signOut(services);
  const renewed = await signUpOn(services, { email: mara.email, shareBacklog: true });
  await syncOnce(services);
  expect(await journalOf(renewed)).toEqual(journal);
});
