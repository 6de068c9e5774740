import { cataloguePlace, SKIPS, type CataloguePlace } from './cataloguePlace';
import { LoadError, readRecords } from './osmFile';
import { osmObjects } from './osmObjects';

export interface Batch {
  places: CataloguePlace[];
  closures: string[];
}

export interface Progress {
  bytes: number;
  places: number;
  closures: number;
  skipped: Map<keyof typeof SKIPS, number>;
}

const BATCH_SIZE = 500;

export const describeSkips = ({ skipped }: Progress): string =>
  [...skipped].map(([reason, count]) => `\n  ${count.toLocaleString('en')} skipped: ${SKIPS[reason]}`).join('');

/** Hands a file's places to `write` in batches. A place that the file repeats is given once. */
export async function loadFile(
  path: string,
  write: (batch: Batch, progress: Progress) => Promise<unknown>,
): Promise<Progress> {
  const progress: Progress = { bytes: 0, places: 0, closures: 0, skipped: new Map() };
  const seen = new Set<string | null>();
  let batch: Batch = { places: [], closures: [] };

  async function flush() {
    progress.places += batch.places.length;
    progress.closures += batch.closures.length;
    await write(batch, progress);
    batch = { places: [], closures: [] };
  }

  for await (const object of osmObjects(readRecords(path, (count) => (progress.bytes += count)))) {
    if (seen.has(object.ref)) continue;
    const outcome = cataloguePlace(object);
    if ('skip' in outcome) {
      progress.skipped.set(outcome.skip, (progress.skipped.get(outcome.skip) ?? 0) + 1);
      continue;
    }
    seen.add(object.ref);
    if ('place' in outcome) batch.places.push(outcome.place);
    else batch.closures.push(outcome.closure);
    if (seen.size % BATCH_SIZE === 0) await flush();
  }
  if (seen.size === 0) throw new LoadError(`${path}: There are no places in this file.${describeSkips(progress)}`);
  await flush();
  return progress;
}
