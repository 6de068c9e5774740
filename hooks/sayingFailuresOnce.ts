import { explain } from '@/lib/base/explain';
import { showError } from '@/stores/promptStore';

/** For work that is tried again by itself, and so need not say the same thing each time. */
export function sayingFailuresOnce(work: () => Promise<void>): () => Promise<void> {
  let lastFailure: string | null = null;
  return async () => {
    try {
      await work();
      lastFailure = null;
    } catch (error) {
      if (explain(error) !== lastFailure) void showError(error);
      lastFailure = explain(error);
    }
  };
}
