import { breathe } from '@/lib/base/async';
import { throwIfCancelled } from '@/lib/base/errors';

const SLICE_MS = 24;

/** Keeps a long job from holding the screen, and stops it when the user cancels. */
export interface Pace {
  isDue(): boolean;
  rest(): Promise<void>;
  map<T, U>(items: readonly T[], convert: (item: T) => U): Promise<U[]>;
}

export function createPace(signal?: AbortSignal): Pace {
  let restedAt = Date.now();
  const isDue = () => Date.now() - restedAt > SLICE_MS || Boolean(signal?.aborted);

  async function rest() {
    if (!isDue()) return;
    await breathe();
    throwIfCancelled(signal);
    restedAt = Date.now();
  }

  async function map<T, U>(items: readonly T[], convert: (item: T) => U): Promise<U[]> {
    const results: U[] = [];
    for (const item of items) {
      if (isDue()) await rest();
      results.push(convert(item));
    }
    return results;
  }

  return { isDue, rest, map };
}
