import { serverSql } from '@/dev/serverSql';
import { editNote, writeMeal } from '@/dev/sync/meals';
import { loseReply } from '@/dev/sync/network';
import { objectsOf } from '@/dev/sync/serverJournal';
import { putRecords, readWhere } from '@/lib/db/table';
import { picturesTable } from '@/lib/photos/pictures';
import { deleteReview } from '@/lib/reviews/save';
import { resetSync, withSyncPaused } from '@/lib/sync/control';
import { isAllSynced, readSyncStatus } from '@/lib/sync/status';
import { KINDS, TABLES } from '@/lib/sync/wire';
import { mealsOn, openPhone, picturesOn, sync, twoPhones, type Phone } from './support/phones';

const serverRowsOf = async ({ remote, id }: Phone) =>
  (await remote.rpc('sync_pull', { account: id, since: 0, most: 100 })).data.rows;

/** What restoring an archive does: the same ids and stamps, unsent, under whoever is signed in. */
async function copyJournal(from: Phone, to: Phone) {
  for (const path of await from.files.list('pictures')) await to.files.write(path, await from.files.read(path));
  await to.db.write(async (tx) => {
    await putRecords(tx, picturesTable, await readWhere(from.db, picturesTable, 'true'));
    for (const kind of KINDS) {
      const rows = await readWhere(from.db, TABLES[kind], 'true');
      await putRecords(
        tx,
        TABLES[kind],
        rows.map((row) => ({ ...row, ownerId: to.id, dirty: true })),
      );
    }
  });
}

describe('a journal whose ids are already another account’s', () => {
  let first, second, secondsOther, meal;
  beforeEach(async () => {
    first = await openPhone();
    [second, secondsOther] = await twoPhones();
    meal = await writeMeal(first, { note: 'Original', photos: ['one', 'two'] });
    await sync(first);
    await copyJournal(first, second);
  });

  test('syncs whole, and editing or deleting it never touches the other’s rows', async () => {
    const before = [await serverRowsOf(first), await objectsOf(first)];
    await editNote(second, meal.id, 'Now mine');

    await sync(second, secondsOther);

    const meals = await mealsOn(secondsOther);
    expect(meals).toMatchObject([{ note: 'Now mine', published: true, coverPhotoId: meal.photos[0].id }]);
    expect(await mealsOn(second)).toEqual(meals);
    expect(await picturesOn(secondsOther, meals[0].id)).toEqual(['one', 'two']);
    expect(await isAllSynced(second)).toBe(true);

    await deleteReview(second, meals[0].id);
    await sync(second);
    expect(await objectsOf(second)).toEqual([]);
    expect([await serverRowsOf(first), await objectsOf(first)]).toEqual(before);
  });

  test('makes no twin after a lost reply, on a second phone, or once the other account is gone', async () => {
    second.network.once('sync_push', loseReply);
    await expect(sync(second)).rejects.toThrow();
    await copyJournal(first, secondsOther);
    await sync(secondsOther);
    await serverSql('delete from auth.users where id = $1', [first.id]);

    await sync(second, secondsOther);

    expect(await mealsOn(second)).toHaveLength(1);
    expect(await mealsOn(secondsOther)).toEqual(await mealsOn(second));
  });
});

test('rows of another account, or of none, are never pushed', async () => {
  const a = await openPhone();
  for (const accountId of [a.newId(), null]) {
    a.identity.accountId = accountId;
    await writeMeal(a, { dish: 'Not theirs', photos: ['one'] });
  }
  a.identity.accountId = a.id;
  await writeMeal(a, { dish: 'Theirs' });

  await sync(a);

  expect(await serverRowsOf(a)).toMatchObject({ places: [{}], reviews: [{ dish: 'Theirs' }], photos: null });
  expect(await objectsOf(a)).toEqual([]);
});

test('a pending edit is not pushed under a login that changed before the app knew', async () => {
  const [a, other] = [await openPhone(), await openPhone()];
  const { id } = await writeMeal(a);
  await a.remote.auth.signInWithPassword(other.account);

  await expect(sync(a)).rejects.toThrow('wrong_account');

  expect(await serverSql('select from reviews where id = $1', [id])).toEqual([]);
  await a.remote.auth.signInWithPassword(a.account);
  await sync(a);
  expect(await serverSql('select owner_id from reviews where id = $1', [id])).toEqual([{ owner_id: a.id }]);
});

test('a reply that arrives after sign-out writes nothing', async () => {
  const [a, b] = await twoPhones();
  await writeMeal(a);
  b.network.once('sync_pull', (pass) => pass().finally(() => (b.identity.accountId = null)));

  await sync(a, b);

  expect(await mealsOn(b)).toEqual([]);
});

test('pausing cuts an upload that hangs, lets nothing start, and loses nothing', async () => {
  const a = await openPhone();
  await writeMeal(a, { photos: ['one'] });
  const hanging = new Promise((started) => a.network.once('/storage/', () => new Promise(started)));
  const cut = sync(a);
  const answerAtLast = await hanging;

  await withSyncPaused(a, async () => {
    await cut;
    await resetSync(a);
    a.network.takeSent();
    await sync(a);
    expect(a.network.takeSent()).toEqual([]);
  });

  answerAtLast(new Response(null, { status: 504 }));
  expect(await readSyncStatus(a)).toMatchObject({ photosToUpload: 1, failures: [] });
  await sync(a);
  expect(await isAllSynced(a)).toBe(true);
});
