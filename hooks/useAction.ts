import { useCallback, useRef, useState } from 'react';
import { showError } from '@/stores/promptStore';
import { useLatest } from './useLatest';

/** Something that the user starts. A second tap while it runs does nothing, and a failure shows in a sheet. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => unknown,
): [run: (...args: Args) => Promise<void>, busy: boolean] {
  const latest = useLatest(work);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const run = useCallback(
    async (...args: Args) => {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      try {
        await latest.current(...args);
      } catch (error) {
        void showError(error);
      } finally {
        running.current = false;
        setBusy(false);
      }
    },
    [latest],
  );
  return [run, busy];
}
