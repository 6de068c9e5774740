import { breathe } from './async';
import { throwIfCancelled } from './errors';

const SLICE_MS = 16;

export interface Job {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

/** Called often during long work, with the share that is done. Once a frame's time is used, it lets the screen draw. */
export type Pace = (share?: number) => Promise<void>;

export function createPace({ signal, onProgress }: Job): Pace {
  let sliceStart = performance.now();
  return async (share = 0) => {
    if (performance.now() - sliceStart >= SLICE_MS) {
      onProgress?.(share);
      await breathe();
      sliceStart = performance.now();
    }
    throwIfCancelled(signal);
  };
}

/** The pace of a step that makes up one stretch of the whole. */
export const stretchOf =
  (pace: Pace, from: number, to: number): Pace =>
  (share = 0) =>
    pace(from + (to - from) * share);

const ITEMS_A_CHECK = 100;

export async function mapPaced<T, U>(items: readonly T[], pace: Pace, convert: (item: T) => U): Promise<U[]> {
  const results: U[] = [];
  for (const item of items) {
    if (results.length % ITEMS_A_CHECK === 0) await pace(results.length / items.length);
    results.push(convert(item));
  }
  return results;
}
