import { useEffect, useMemo, useReducer, useState } from 'react';
import type { LatLng, PlaceFacts } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { coarsely, fetchAround, fetchCandidates } from '@/lib/places/catalogueSearch';
import { nearestFirst, rankMatches } from '@/lib/places/ranking';
import { useLatest } from './useLatest';

export interface Found {
  places: PlaceFacts[];
  /** A newer answer is on its way. Meanwhile `places` holds what the last one has to offer. */
  waiting: boolean;
  error: unknown;
  retry(): void;
}

const TYPING_PAUSE_MS = 150;

/** Asks again when `question` changes. The earlier request is cancelled, so a late reply never replaces a newer one. */
function useNewestReply<T>(question: unknown[], request: (signal: AbortSignal) => Promise<T[]>, delayMs: number) {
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

export function useCatalogueMatches(words: string[], near: LatLng | null): Found {
  const { rows, ...state } = useNewestReply(
    [words, near && coarsely(near)],
    (signal) => fetchCandidates(services(), words, near, signal),
    TYPING_PAUSE_MS,
  );
  return { ...state, places: useMemo(() => rankMatches(rows, words, near), [rows, words, near]) };
}

export function useCatalogueAround(near: LatLng): Found {
  const { rows, ...state } = useNewestReply([coarsely(near)], (signal) => fetchAround(services(), near, signal), 0);
  return { ...state, places: useMemo(() => nearestFirst(rows, near), [rows, near]) };
}
