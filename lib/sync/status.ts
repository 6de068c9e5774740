import type { Reader } from '@/lib/db/database';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import type { Services } from '@/lib/services';
import { PICTURE_ON_PHONE } from './apply';
import type { Reason } from './backoff';
import { STILL_TO_DOWNLOAD } from './downloads';
import { deviceSync } from './link';
import type { QueueItem } from './queue';
import { KINDS } from './wire';

/** A meal, place, list or entry that waits for the user. A meal's photos count with the meal. */
export interface Failure {
  kind: QueueItem['kind'];
  id: string;
  reason: Reason;
  /** The dish, place or list, as the user named it. */
  name: string;
  reviewId: string | null;
}

export interface SyncStatus {
  unsentRows: number;
  photosToUpload: number;
  photosToDownload: number;
  failures: Failure[];
  /** Every review that is not here is synced. */
  reviews: ReadonlyMap<string, 'syncing' | 'failed'>;
}

const TO_UPLOAD = `photos WHERE ownerId = ?1 AND remoteKey IS NULL AND deletedAt IS NULL AND ${PICTURE_ON_PHONE}`;
const unsent = (table: string) => `${table} WHERE dirty AND ownerId = ?1`;

const MEAL_NAME = `coalesce(nullif(dish, ''), (SELECT name FROM places WHERE id = placeId))`;
const OF_PHOTO = `id, (SELECT ${MEAL_NAME} FROM reviews WHERE id = reviewId) AS name, reviewId FROM photos`;
const SUBJECTS: Record<Failure['kind'], string> = {
  places: 'id, name, NULL AS reviewId FROM places',
  reviews: `id, ${MEAL_NAME} AS name, id AS reviewId FROM reviews`,
  photos: OF_PHOTO,
  uploads: OF_PHOTO,
  lists: 'id, name, NULL AS reviewId FROM lists',
  listEntries: 'id, (SELECT name FROM places WHERE id = placeId) AS name, NULL AS reviewId FROM listEntries',
};

async function readCounts(db: Reader, account: string | null) {
  const [counts] = await db.all<Pick<SyncStatus, 'unsentRows' | 'photosToUpload' | 'photosToDownload'>>(
    `SELECT (SELECT count(*) FROM ${STILL_TO_DOWNLOAD}) AS photosToDownload,
       (SELECT count(*) FROM ${TO_UPLOAD}) AS photosToUpload,
       ${KINDS.map((kind) => `(SELECT count(*) FROM ${unsent(kind)})`).join(' + ')} AS unsentRows`,
    [account],
  );
  return counts;
}

async function readFailures(services: Services): Promise<Failure[]> {
  const { db, identity } = services;
  const uploads = await db.all<{ id: string }>(`SELECT id FROM ${TO_UPLOAD} AND uploadState = 'failed'`, [
    identity.accountId,
  ]);
  const queued = deviceSync(services).queue.failed();
  const failures = new Map<string, Failure>();
  for (const kind of [...KINDS, 'uploads'] as const) {
    const failed: Pick<QueueItem, 'id' | 'trouble'>[] =
      kind === 'uploads' ? uploads : queued.filter((item) => item.kind === kind);
    if (failed.length === 0) continue;
    const reasons = new Map(failed.map(({ id, trouble }) => [id, trouble?.reason]));
    const subjects = await db.all<{ id: string; name: string | null; reviewId: string | null }>(
      `SELECT ${SUBJECTS[kind]} WHERE id IN ${ANY_OF}`,
      [anyOf(reasons.keys())],
    );
    for (const { id, name, reviewId } of subjects)
      if (!failures.has(reviewId ?? id))
        failures.set(reviewId ?? id, { kind, id, reason: reasons.get(id) ?? 'photo', name: name ?? '', reviewId });
  }
  return [...failures.values()];
}

/** A review is synced once its own row, its place, its photos' rows and their pictures are all on the server. */
export async function readSyncStatus(services: Services): Promise<SyncStatus> {
  const { db, identity } = services;
  const [waiting, counts, failures] = await Promise.all([
    db.all<{ id: string; placeId: string | null }>(
      `SELECT id, NULL AS placeId FROM ${unsent('reviews')}
       UNION SELECT reviewId, NULL FROM ${unsent('photos')}
       UNION SELECT reviewId, NULL FROM ${TO_UPLOAD}
       UNION ALL SELECT id, placeId FROM reviews WHERE deletedAt IS NULL AND placeId IN (SELECT id FROM ${unsent('places')})`,
      [identity.accountId],
    ),
    readCounts(db, identity.accountId),
    readFailures(services),
  ]);

  const failedPlaces = new Set<string | null>(failures.filter(({ kind }) => kind === 'places').map(({ id }) => id));
  const reviews = new Map<string, 'syncing' | 'failed'>(waiting.map(({ id }) => [id, 'syncing']));
  for (const { id, placeId } of waiting) if (failedPlaces.has(placeId)) reviews.set(id, 'failed');
  for (const { reviewId } of failures) if (reviewId) reviews.set(reviewId, 'failed');
  return { ...counts, failures, reviews };
}

/** Whether the server has everything of this account's that is on this phone. */
export async function isAllSynced({ db, identity }: Services, account = identity.accountId): Promise<boolean> {
  const { unsentRows, photosToUpload } = await readCounts(db, account);
  return account !== null && unsentRows + photosToUpload === 0;
}
