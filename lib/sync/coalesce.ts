import { createLane } from '@/lib/base/async';

/** Calls made while the job runs, or rests afterwards, share one more run. Each resolves after a run begun since. */
export function coalesce(job: () => Promise<void>, restAfter?: (tookMs: number) => number): () => Promise<void> {
  const inTurn = createLane();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      const start = performance.now();
      if (restAfter)
        void inTurn(() => new Promise((resolve) => setTimeout(resolve, restAfter(performance.now() - start))));
      return job();
    }));
}
