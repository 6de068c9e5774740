import { anotherDevice, signUpDevice, type AccountDevice } from '@/dev/accounts';
import { openNodeDriver } from '@/dev/nodeDriver';
import { openNodeServices } from '@/dev/nodeServices';
import { createNetwork } from '@/dev/sync/network';
import { createClock } from '@/lib/base/clock';
import { readWhere } from '@/lib/db/table';
import { photosTable, reviewsTable } from '@/lib/db/tables';
import { cleanUpPictures, GRACE_MS } from '@/lib/photos/cleanUp';
import { fetchPicture } from '@/lib/sync/downloads';
import { syncOnce } from '@/lib/sync/run';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** A signed-in device whose network and clock a story controls. Without `account` it signs up a new one. */
export async function openPhone(account?: AccountDevice) {
  const network = createNetwork();
  const time = { ahead: 0 };
  const parts = { fetch: network.fetch, driver: openNodeDriver(), clock: createClock(() => Date.now() + time.ahead) };
  const device = await (account ? anotherDevice(account, parts) : signUpDevice(parts));
  network.takeSent();
  return { ...device.services, account: device, id: device.person.id, network, time, driver: parts.driver };
}

export async function twoPhones() {
  const first = await openPhone();
  return [first, await openPhone(first.account)];
}

/** The same storage under a freshly launched app. */
export const restart = async (phone: Phone): Promise<Phone> => ({ ...phone, db: (await openNodeServices(phone)).db });

export async function sync(...phones: Phone[]) {
  for (const phone of phones) await syncOnce(phone);
}

/** So that what happens next is plainly later, on any phone. */
export const aMomentPasses = () => new Promise((resolve) => setTimeout(resolve, 25));

export const cleanUpAfterGracePeriod = (services) =>
  cleanUpPictures({ ...services, clock: createClock(() => Date.now() + 2 * GRACE_MS) });

export const mealsOn = ({ db }: Phone) =>
  readWhere(db, reviewsTable, 'deletedAt IS NULL ORDER BY published DESC, createdAt');

export const photosOn = ({ db }: Phone, reviewId: string) =>
  readWhere(db, photosTable, 'reviewId = ? AND deletedAt IS NULL ORDER BY position, id', [reviewId]);

/** The labels of a meal's pictures in order, read from their full-size files. */
export async function picturesOn(phone: Phone, reviewId: string) {
  const paths = await Promise.all((await photosOn(phone, reviewId)).map((photo) => fetchPicture(phone, photo, 'full')));
  const files = await Promise.all(paths.map(phone.files.read));
  return files.map((bytes) => Buffer.from(bytes).toString().replace(' full', ''));
}

/** What the phone has uploaded since its requests were last looked at, as "label size". */
export const uploadsOf = ({ network }: Phone) =>
  network
    .takeSent()
    .filter(({ body }) => body && typeof body !== 'string')
    .map(({ body }) => Buffer.from(body as ArrayBuffer).toString());
