import { chunk } from '@/lib/base/collections';
import { isUserError, throwIfCancelled, UserError } from '@/lib/base/errors';
import { createPace, type Pace } from '@/lib/base/pacing';
import { putRecords, readByIds } from '@/lib/db/table';
import type { PickedDocument } from '@/lib/device/documents';
import { changePictureFiles } from '@/lib/photos/cleanUp';
import { withoutMetadata } from '@/lib/photos/jpegMetadata';
import { picturePath, picturesTable, type Picture } from '@/lib/photos/pictures';
import type { Services } from '@/lib/services';
import type { PartLabel, Task } from './format';
import { COUNTED, mergeJournal, type Merged } from './merge';
import { openArchive, type Archive } from './unpack';

export interface Restored {
  counts: Record<keyof Merged, number>;
  /** The files that changed nothing, each with its cause. */
  refused: { name: string; cause: UserError }[];
  restored: PartLabel[];
}

interface Restoring extends Task {
  /** Also bring back what was deleted on this phone after the export. */
  revive?: boolean;
}

const PHOTOS_SHARE = 0.9;

/** Every photo is checked, but none that is here already is replaced. */
async function unpackPictures({ files }: Services, { journal, readPhoto }: Archive, { onProgress }: Task, pace: Pace) {
  async function unpack(name: string, path: string) {
    const bytes = await readPhoto(name);
    if (await files.exists(path)) return;
    await files.write(path, withoutMetadata(bytes)).catch((cause: unknown) => {
      throw new UserError('photos.noSpace', {}, { cause });
    });
  }
  const batches = chunk(journal.pictures, 4);
  for (const [index, batch] of batches.entries()) {
    onProgress?.((PHOTOS_SHARE * index) / batches.length);
    const writes = batch.flatMap(({ id, file, smallFile }) => [
      unpack(file, picturePath(id, 'full')),
      unpack(smallFile, picturePath(id, 'small')),
    ]);
    // All of them must have ended before a failure starts the tidying up.
    await Promise.allSettled(writes);
    await Promise.all(writes);
  }
}

/** Whole or not at all. */
async function restorePart(services: Services, document: PickedDocument, restoring: Restoring) {
  const pace = createPace({ signal: restoring.signal });
  const archive = await openArchive(document, restoring.digest, pace);
  const { exportedAt, part, parts, ...rows } = archive.journal;

  const merged = await changePictureFiles(services, async () => {
    await unpackPictures(services, archive, restoring, pace);
    restoring.onProgress?.(PHOTOS_SHARE);
    return services.db.write(async (tx) => {
      const known = await readByIds(
        tx,
        picturesTable,
        rows.pictures.map(({ id }) => id),
      );
      const ready = new Set(known.filter(({ state }) => state === 'ready').map(({ id }) => id));
      const fresh = { sourceName: null, baseId: null, edits: null, createdAt: tx.clock.now() };
      const pictures = rows.pictures
        .filter(({ id }) => !ready.has(id))
        .map((picture): Picture => ({ ...picture, ...fresh, state: 'ready' }));
      await putRecords(tx, picturesTable, pictures);
      const outcome = await mergeJournal(tx, rows, { revive: restoring.revive ?? false, newId: services.newId });
      throwIfCancelled(restoring.signal);
      return outcome;
    });
  });
  return { merged, label: { exportedAt, part, parts } };
}

/** Each file stands by itself, so one that is refused holds up none of the others. */
export async function restoreArchives(
  services: Services,
  documents: readonly PickedDocument[],
  restoring: Restoring,
): Promise<Restored> {
  const done: { merged: Merged; label: PartLabel }[] = [];
  const refused: Restored['refused'] = [];
  for (const [index, document] of documents.entries()) {
    const onProgress = (share: number) => restoring.onProgress?.((index + share) / documents.length);
    try {
      done.push(await restorePart(services, document, { ...restoring, onProgress }));
    } catch (error) {
      if (!isUserError(error) || !error.key.startsWith('archive.refused.')) throw error;
      refused.push({ name: document.name, cause: error });
    }
  }
  const counts = COUNTED.map((name) => [name, new Set(done.flatMap(({ merged }) => merged[name])).size]);
  return { counts: Object.fromEntries(counts), refused, restored: done.map(({ label }) => label) };
}

/** The parts of the newest of these exports that are not among them. */
export function missingParts(restored: readonly PartLabel[]): number[] {
  const newest = Math.max(...restored.map(({ exportedAt }) => exportedAt));
  const same = restored.filter(({ exportedAt }) => exportedAt === newest);
  const all = Array.from({ length: same.at(0)?.parts ?? 0 }, (_, index) => index + 1);
  return all.filter((number) => !same.some(({ part }) => part === number));
}
