import { chunk } from '@/lib/base/collections';
import { createPace, type Job } from '@/lib/base/pacing';
import { addToList } from '@/lib/lists/entries';
import type { Services } from '@/lib/services';
import type { Match } from './matching';

const PLACES_A_STEP = 400;

/**
 * Adds the places to a list in one transaction, so that a cancel or a failure leaves nothing behind. A repeat, or a
 * place that the list already has, adds only its note. Returns how many were new to the list.
 */
export function saveImport(
  { db }: Services,
  listId: string,
  matches: readonly Match[],
  job: Job = {},
): Promise<number> {
  const pace = createPace(job);
  const steps = chunk(matches, PLACES_A_STEP);
  return db.write(async (tx) => {
    let added = 0;
    for (const [index, step] of steps.entries()) {
      const items = step.flatMap(({ place, placemark }) => (place ? { place, note: placemark.note } : []));
      added += await addToList(tx, listId, items);
      await pace((index + 1) / steps.length);
    }
    return added;
  });
}
