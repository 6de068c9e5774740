import dayjs from 'dayjs';
import JSZip from 'jszip';
import { chunk } from '@/lib/base/collections';
import { createPace, stretchOf, type Pace } from '@/lib/base/pacing';
import { picturePath } from '@/lib/photos/pictures';
import type { Services } from '@/lib/services';
import { CHECKSUMS_FILE, JOURNAL_FILE, type Task } from './format';
import { writeJournal } from './journalJson';
import type { ExportPlan, Part } from './plan';

interface Packing extends Task {
  /** Receives the zip in order, a piece at a time, so that it is never whole in memory. */
  write(piece: Uint8Array): void;
}

/** The share of the work that is done once every photo has been read. */
const READ = 0.4;

// On a phone jszip never yields to the screen by itself, so its stream is paused between slices.
const pour = (zip: JSZip, write: Packing['write'], pace: Pace) =>
  new Promise<void>((resolve, reject) => {
    const stream = zip.generateInternalStream({ type: 'uint8array' });
    stream.on('error', reject).on('end', resolve);
    stream.on('data', (piece, { percent }) => {
      stream.pause();
      try {
        write(piece);
        pace(percent / 100).then(() => stream.resume(), reject);
      } catch (error) {
        reject(error);
      }
    });
    stream.resume();
  });

/** Writes one part. Nothing is compressed: photos are nearly all of it, and they do not shrink. */
export async function packPart(
  { files }: Services,
  plan: ExportPlan,
  { journal }: Part,
  packing: Packing,
): Promise<void> {
  const pace = createPace({ signal: packing.signal });
  const zip = new JSZip();
  const checksums: string[] = [];
  // A zip's dates are local time, and jszip writes them as UTC.
  const date = dayjs(journal.exportedAt).add(dayjs(journal.exportedAt).utcOffset(), 'minute').toDate();

  async function add(name: string, bytes: Uint8Array) {
    zip.file(name, bytes, { date, createFolders: false });
    checksums.push(`${await packing.digest(bytes)}  ${name}\n`);
  }

  await add(JOURNAL_FILE, new TextEncoder().encode(await writeJournal(journal, pace)));
  for (const [name, bytes] of plan.readable) await add(name, bytes);

  const batches = chunk(journal.pictures, 4);
  for (const [index, batch] of batches.entries()) {
    await pace();
    packing.onProgress?.((READ * index) / batches.length);
    await Promise.all(
      batch.map(async ({ id, file, smallFile }) => {
        await add(file, await files.read(picturePath(id, 'full')));
        await add(smallFile, await files.read(picturePath(id, 'small')));
      }),
    );
  }

  zip.file(CHECKSUMS_FILE, new TextEncoder().encode(checksums.join('')), { date });
  await pour(zip, packing.write, stretchOf(createPace(packing), READ, 1));
  packing.onProgress?.(1);
}
