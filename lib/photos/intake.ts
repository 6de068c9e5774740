import { createLane } from '@/lib/base/async';
import { UserError } from '@/lib/base/errors';
import { putRecords } from '@/lib/db/table';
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
}

/** For this long a new picture counts as wanted, since the draft may not have put its hold on it yet. */
const SETTLING_MS = 1500;

const DECODING_KEY = 'pictures.decoding';
const MOST_TRIES = 3;

export function createIntake(services: Services, device: IntakeDevice): Intake {
  const { db, clock, files, keyValue } = services;
  const copyInTurn = createLane();
  const workInTurn = createLane();
  const copies = new Map<string, Promise<void>>();

  const giveUp = (id: string, { named }: { named: boolean }) =>
    db.write((tx) => {
      tx.touch('pictures', [id]);
      return tx.run(`UPDATE pictures SET state = 'unreadable', sourceName = iif(?, sourceName, NULL) WHERE id = ?`, [
        Number(named),
        id,
      ]);
    });

  async function copy({ pictureId, uri }: Arrival): Promise<void> {
    try {
      await device.copyIntoFiles(uri, arrivalPath(pictureId));
    } catch (cause) {
      await giveUp(pictureId, { named: false });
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

  // A picture that was removed while it waited is passed over. It is taken up again if the removal is undone.
  const nextWanted = () =>
    db.first<{ id: string }>(
      `SELECT id FROM pictures WHERE state = 'arriving' AND (createdAt > ? OR ${PICTURE_IN_USE}) ORDER BY rowid LIMIT 1`,
      [clock.now() - SETTLING_MS],
    );

  async function work(): Promise<void> {
    for (let next = await nextWanted(); next; next = await nextWanted()) {
      await Promise.allSettled([copies.get(next.id)]);
      const jpegs = await decode(next.id);
      await (jpegs ? storePicture(services, next.id, jpegs) : giveUp(next.id, { named: true }));
      await files.remove([arrivalPath(next.id)]);
    }
  }

  return { receive, work: () => workInTurn(work) };
}
