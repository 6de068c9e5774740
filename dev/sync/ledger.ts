import assert from 'node:assert/strict';
import { groupBy } from '@/lib/base/collections';
import type { Photo, Review, Stored } from '@/lib/base/types';
import { readWhere } from '@/lib/db/table';
import { picturePath } from '@/lib/photos/pictures';
import type { Services } from '@/lib/services';
import { objectName } from '@/lib/sync/server';
import { KINDS, TABLES, type Kind, type SyncedRecord } from '@/lib/sync/wire';

export type Journal = Record<Exclude<Kind, 'reviews' | 'photos'>, SyncedRecord[]> & {
  reviews: Stored<Review>[];
  photos: Stored<Photo>[];
};

export async function readJournal({ db }: Services): Promise<Journal> {
  const tables = KINDS.map(async (kind) => [kind, await readWhere(db, TABLES[kind], 'true ORDER BY id')]);
  return Object.fromEntries(await Promise.all(tables));
}

const isLater = (a: SyncedRecord, b: SyncedRecord) =>
  a.updatedAt > b.updatedAt || (a.updatedAt === b.updatedAt && a.deviceId > b.deviceId);
const lastOf = <T extends SyncedRecord>(writes: T[]) => writes.reduce((a, b) => (isLater(b, a) ? b : a));
const isLive = ({ deletedAt }: { deletedAt: number | null }) => deletedAt === null;
const byId = <T extends SyncedRecord>(rows: T[]) => groupBy(rows, ({ id }) => id);

/** Notes what users wrote on each phone, and judges the outcome by that alone. */
export function createLedger() {
  const writes: Journal = { places: [], reviews: [], photos: [], lists: [], listEntries: [] };
  const pictures = new Map<string, Uint8Array>();
  const replacedPictures = new Set<string>();
  const mealsWithEditedPictures = new Set<string | undefined>();
  const seenDeleted = new Set<string>();

  function checkReviews({ reviews }: Journal): number {
    const live = reviews.filter(isLive);
    const deletedIds = new Set(writes.reviews.filter((write) => !isLive(write)).map(({ id }) => id));
    assert.deepEqual(
      live.filter(({ id }) => deletedIds.has(id)),
      [],
      'A deleted review returned',
    );

    let survivors = 0;
    // Each meal has a place of its own, which names it through every draft that takes over from it.
    for (const [placeId, all] of groupBy(writes.reviews, (write) => write.placeId)) {
      const standing = live.filter((review) => review.placeId === placeId);
      const own = all.filter(({ id }) => id === all[0].id);
      const firstDelete = own.filter((write) => !isLive(write)).sort((a, b) => (isLater(a, b) ? 1 : -1))[0];
      if (!firstDelete) {
        assert.deepEqual(
          standing.find(({ id }) => id === all[0].id),
          { ...lastOf(own), dirty: false },
        );
      } else if (isLater(firstDelete, lastOf(all.filter(isLive))) && !mealsWithEditedPictures.has(placeId)) {
        assert.deepEqual(standing, [], `${all[0].dish} was deleted after its last edit, and left a draft`);
      }

      const last = lastOf(all);
      if (!isLive(last)) continue;
      const wasDeleted = deletedIds.has(last.id);
      const kept = standing.some(({ note, published }) => note === last.note && !(wasDeleted && published));
      assert.ok(kept, `The last edit, ${last.note}, was lost`);
      if (wasDeleted) survivors++;
    }
    return survivors;
  }

  async function checkPhotos({ reviews, photos }: Journal, { files }: Services, objects: string[]) {
    const live = photos.filter(isLive);
    const liveReviews = byId(reviews.filter(isLive));
    for (const { id, reviewId, pictureId, remoteKey } of live) {
      assert.ok(liveReviews.has(reviewId), `Photo ${id} outlived its review`);
      assert.ok(remoteKey, `Photo ${id} was never uploaded`);
      const bytes = await files.read(picturePath(pictureId, 'full'));
      assert.equal(Buffer.from(bytes).toString(), pictures.get(pictureId)?.toString());
    }
    for (const [id, all] of byId(writes.photos)) {
      const held = live.find((photo) => photo.id === id);
      const removal = all.find((write) => !isLive(write));
      if (removal) assert.notEqual(held?.reviewId, removal.reviewId, `Photo ${id} returned to its meal`);
      else if (liveReviews.has(all[0].reviewId)) {
        assert.ok(held, `Photo ${id} was lost`);
        assert.ok(!replacedPictures.has(`${id} ${held.pictureId}`), `Photo ${id} went back to before an edit`);
      }
    }
    const wanted = live.flatMap(({ remoteKey }) => [remoteKey, objectName(remoteKey ?? '', 'small')]);
    assert.equal(
      [...objects].sort().join('\n'),
      wanted.sort().join('\n'),
      'The bucket does not hold just the live photos',
    );
  }

  return {
    /** Runs a user's action, and notes the rows that it wrote. */
    async witness(services: Services, action: () => Promise<unknown>) {
      const before = await readJournal(services);
      await action();
      const after = await readJournal(services);
      const written = <T extends SyncedRecord>(now: T[], then: SyncedRecord[]) =>
        now.filter((row) => row.dirty && !then.some((old) => old.id === row.id && old.updatedAt === row.updatedAt));
      for (const kind of KINDS)
        Object.assign(writes, { [kind]: [...writes[kind], ...written(after[kind], before[kind])] });

      for (const { id, pictureId, reviewId } of written(after.photos, before.photos)) {
        const old = before.photos.find((photo) => photo.id === id);
        if (old?.pictureId === pictureId) continue;
        pictures.set(pictureId, await services.files.read(picturePath(pictureId, 'full')));
        if (!old) continue;
        replacedPictures.add(`${id} ${old.pictureId}`);
        mealsWithEditedPictures.add(after.reviews.find((review) => review.id === reviewId)?.placeId);
      }
    },

    /** Not even for a moment may a phone show a review again that it has seen deleted. */
    async watch(services: Services) {
      for (const review of (await readJournal(services)).reviews) {
        const key = `${services.identity.deviceId} ${review.id}`;
        if (isLive(review)) assert.ok(!seenDeleted.has(key), `A deleted review returned: ${key}`);
        else seenDeleted.add(key);
      }
    },

    /** Returns how many edits made after a delete it found as drafts. */
    async check(newcomer: Services, objects: string[]): Promise<number> {
      const journal = await readJournal(newcomer);
      for (const kind of ['places', 'lists', 'listEntries'] as const)
        for (const [id, all] of byId(writes[kind]))
          assert.deepEqual(
            journal[kind].find((row) => row.id === id),
            { ...lastOf(all), dirty: false },
          );
      await checkPhotos(journal, newcomer, objects);
      return checkReviews(journal);
    },
  };
}
