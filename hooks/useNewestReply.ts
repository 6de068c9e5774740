import { useEffect, useReducer, useState } from 'react';
import { useLatest } from './useLatest';

const TYPING_PAUSE_MS = 150;

/** Asks again when `question` changes. The earlier request is cancelled, so a late reply never replaces a newer one. */
export function useNewestReply<T>(
  question: unknown[],
  request: (signal: AbortSignal) => Promise<T[]>,
  delayMs = TYPING_PAUSE_MS,
) {
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const asked = JSON.stringify([attempt, ...question]);
  const [reply, setReply] = useState<{ to: string; rows: T[]; error?: unknown }>({ to: '', rows: [] });
  const latest = useLatest(request);

  useEffect(() => {
    const asking = new AbortController();
    const timer = setTimeout(async () => {
      const outcome = await latest.current(asking.signal).then(
        (rows) => ({ rows }),
        (error: unknown) => ({ rows: [], error }),
      );
      if (!asking.signal.aborted) setReply({ to: asked, ...outcome });
    }, delayMs);
    return () => {
      clearTimeout(timer);
      asking.abort();
    };
  }, [asked, delayMs, latest]);

  return { rows: reply.rows, error: reply.error, waiting: reply.to !== asked, retry };
}
