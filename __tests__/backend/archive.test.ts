import { anotherDevice, signedOutDevice, signInDevice, signUpDevice } from '@/dev/accounts';
import { exportZips, restoreZips } from '@/dev/archives';
import { openNodeServices } from '@/dev/nodeServices';
import { serverSql } from '@/dev/serverSql';
import { planExport } from '@/lib/archive/plan';
import { changeReview } from '@/lib/reviews/save';
import { downloadAllPictures } from '@/lib/sync/downloads';
import { syncOnce } from '@/lib/sync/run';
import { isAllSynced } from '@/lib/sync/status';
import { fillSample, snapshot } from '../archive/sampleJournal';

const photoHashes = async (services) => Object.values((await snapshot(services)).files).sort();
const meals = ({ db }) =>
  db.all('SELECT dish, verdict, audience FROM reviews WHERE deletedAt IS NULL ORDER BY visitedOn');

async function syncedAccount() {
  const account = await signUpDevice();
  const sample = await fillSample(account.services);
  await syncOnce(account.services);
  expect(await isAllSynced(account.services)).toBe(true);
  return { account, ...sample, zips: await exportZips(account.services) };
}

async function freshPhoneOf(account) {
  const { services } = await anotherDevice(account);
  await syncOnce(services);
  return services;
}

test('photos that are only on the server are in the export once they are fetched', async () => {
  const { account } = await syncedAccount();
  const second = await freshPhoneOf(account);
  expect((await planExport(second)).missingPhotos).toBe(4);
  await downloadAllPictures(second);
  const copy = await openNodeServices();
  await restoreZips(copy, await exportZips(second));
  expect(await photoHashes(copy)).toEqual(await photoHashes(account.services));
});

test('an archive from one account syncs whole into another, without twins, and leaves the first alone', async () => {
  const { account: first, zips } = await syncedAccount();
  const second = await signUpDevice();
  for (let round = 0; round < 2; round++) {
    await restoreZips(second.services, zips);
    await syncOnce(second.services);
  }
  expect(await isAllSynced(second.services)).toBe(true);

  const phone = await freshPhoneOf(second);
  await downloadAllPictures(phone);
  expect(await meals(phone)).toEqual((await meals(first.services)).map((meal) => ({ ...meal, audience: 'private' })));
  expect(await photoHashes(phone)).toEqual(await photoHashes(first.services));
  expect((await snapshot(phone)).listEntries).toHaveLength(3);
  expect(
    await serverSql('SELECT id FROM reviews WHERE owner_id = $1 AND deleted_at IS NULL', [first.person.id]),
  ).toHaveLength(3);
});

test('an old archive, restored before signing in, undoes no later edit', async () => {
  const { account, zips, meals: ids } = await syncedAccount();
  await changeReview(account.services, ids[1], { verdict: 'gem' });
  await syncOnce(account.services);

  const { services } = await signedOutDevice();
  await restoreZips(services, zips);
  await signInDevice(services, account);
  await syncOnce(services);
  expect(await isAllSynced(services)).toBe(true);
  expect((await meals(services))[1].verdict).toBe('gem');
  expect(await meals(services)).toEqual(await meals(await freshPhoneOf(account)));
});
