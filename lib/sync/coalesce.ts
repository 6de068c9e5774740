import { createLane } from '@/lib/base/async';

/** Calls made while the job runs, or rests afterwards, share one more run. Each resolves after a run begun since. */
export function coalesce(job: () => Promise<void>, restMs = 0): () => Promise<void> {
  const inTurn = createLane();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      if (restMs > 0) void inTurn(() => new Promise((resolve) => setTimeout(resolve, restMs)));
      return job();
    }));
}
