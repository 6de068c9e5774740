import { breathe } from '@/lib/base/async';
import { throwIfCancelled } from '@/lib/base/errors';

const SLICE_MS = 16;

export interface Job {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

/** Called often during long work, with the share that is done. Once a frame's time is used, it lets the screen draw. */
export type Pace = (share: number) => Promise<void>;

export function createPace({ signal, onProgress }: Job): Pace {
  let sliceStart = performance.now();
  return async (share) => {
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
  (share) =>
    pace(from + (to - from) * share);

const ITEMS_A_CHECK = 100;

export async function forEachPaced<T>(items: readonly T[], pace: Pace, visit: (item: T) => void): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_A_CHECK === 0) await pace(index / items.length);
    visit(items[index]);
  }
}
