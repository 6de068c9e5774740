import { createLane } from '@/lib/base/async';
import { UserError } from '@/lib/base/errors';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import { putRecords, readByIds } from '@/lib/db/table';
import { NotAnImage, type Jpeg, type Reencode } from '@/lib/device/jpegSizes';
import type { Services } from '@/lib/services';
import { arrivalPath, PICTURE_IN_USE, picturesTable, type Picture } from './pictures';
import { PICTURE_SIZES, storePicture } from './store';

export interface IntakeDevice {
  copyIntoFiles(uri: string, path: string): Promise<void>;
  reencode: Reencode;
}

export interface Arrival {
  pictureId: string;
  uri: string;
  name: string;
}

/** Turns picked files into pictures. All it has to do is in the database, so it outlasts the screen and the app. */
export interface Intake {
  /** Resolves once the files are safe in the app's own storage. Call `work` without waiting for that. */
  receive(arrivals: readonly Arrival[]): Promise<void>;
  /** Re-encodes what has arrived, in order and one at a time, until nothing is left. */
  work(): Promise<void>;
  cancel(pictureIds: readonly string[]): Promise<void>;
  /** After `receive` has failed: the pictures that it could not keep. */
  lostAmong(pictureIds: readonly string[]): Promise<string[]>;
}

const DECODING_KEY = 'pictures.decoding';
const MOST_TRIES = 3;

export function createIntake(services: Services, device: IntakeDevice): Intake {
  const { db, clock, files, keyValue } = services;
  const copyInTurn = createLane();
  const workInTurn = createLane();
  const copies = new Map<string, Promise<void>>();

  const giveUp = (ids: readonly string[], { named }: { named: boolean }) =>
    db.write(async (tx) => {
      tx.touch('pictures', ids);
      await tx.run(
        `UPDATE pictures SET state = 'unreadable', sourceName = iif(?, sourceName, NULL)
         WHERE state = 'arriving' AND id IN ${ANY_OF}`,
        [Number(named), anyOf(ids)],
      );
    });

  async function copy({ pictureId, uri }: Arrival): Promise<void> {
    try {
      await device.copyIntoFiles(uri, arrivalPath(pictureId));
    } catch (cause) {
      await giveUp([pictureId], { named: false });
      throw new UserError('photos.noSpace', {}, { cause });
    }
  }

  async function receive(arrivals: readonly Arrival[]): Promise<void> {
    const blank = { baseId: null, edits: null, width: null, height: null, createdAt: clock.now() };
    const rows = arrivals.map(({ pictureId, name }): Picture => ({
      ...blank,
      id: pictureId,
      state: 'arriving',
      sourceName: name,
    }));
    const listed = db.write((tx) => putRecords(tx, picturesTable, rows));
    const copying = arrivals.map((arrival) => {
      const copied = copyInTurn(() => listed.then(() => copy(arrival)));
      copies.set(arrival.pictureId, copied);
      return copied.finally(() => copies.delete(arrival.pictureId));
    });
    // One failure must not let the caller release files that are still being copied.
    await Promise.allSettled(copying);
    await Promise.all(copying);
  }

  /** Null for a file that is missing, is no image, or is so large that the system keeps ending the app over it. */
  async function decode(id: string): Promise<Jpeg[] | null> {
    const [uri, unfinished] = await Promise.all([files.uri(arrivalPath(id)), keyValue.getItem(DECODING_KEY)]);
    const tries = unfinished?.startsWith(id) ? Number(unfinished.slice(id.length)) : 0;
    if (!uri || tries >= MOST_TRIES) return null;
    await keyValue.setItem(DECODING_KEY, `${id} ${tries + 1}`);
    try {
      return await device.reencode(uri, PICTURE_SIZES);
    } catch (error) {
      if (error instanceof NotAnImage) return null;
      throw error;
    } finally {
      await keyValue.removeItem(DECODING_KEY);
    }
  }

  // The pictures of a meal that was discarded are passed over.
  const nextWanted = () =>
    db.first<{ id: string }>(
      `SELECT id FROM pictures WHERE state = 'arriving' AND ${PICTURE_IN_USE} ORDER BY rowid LIMIT 1`,
    );

  async function work(): Promise<void> {
    for (let next = await nextWanted(); next; next = await nextWanted()) {
      await Promise.allSettled([copies.get(next.id)]);
      const jpegs = await decode(next.id);
      await (jpegs ? storePicture(services, next.id, jpegs) : giveUp([next.id], { named: true }));
      await files.remove([arrivalPath(next.id)]);
    }
  }

  async function lostAmong(ids: readonly string[]): Promise<string[]> {
    const kept = (await readByIds(db, picturesTable, ids)).filter(({ state }) => state !== 'unreadable');
    return ids.filter((id) => !kept.some((picture) => picture.id === id));
  }

  return { receive, lostAmong, work: () => workInTurn(work), cancel: (ids) => giveUp(ids, { named: false }) };
}
