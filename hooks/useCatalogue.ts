import { useMemo } from 'react';
import type { LatLng, PlaceFacts } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { coarsely, fetchAround, fetchCandidates } from '@/lib/places/catalogueSearch';
import { nearestFirst, rankMatches } from '@/lib/places/ranking';
import { useNewestReply } from './useNewestReply';

export interface Found {
  places: PlaceFacts[];
  /** A newer answer is on its way. Meanwhile `places` holds what the last one has to offer. */
  waiting: boolean;
  error: unknown;
  retry(): void;
}

export function useCatalogueMatches(words: string[], near: LatLng | null): Found {
  const { rows, ...state } = useNewestReply([words, near && coarsely(near)], (signal) =>
    fetchCandidates(services(), words, near, signal),
  );
  return { ...state, places: useMemo(() => rankMatches(rows, words, near), [rows, words, near]) };
}

export function useCatalogueAround(near: LatLng): Found {
  const { rows, ...state } = useNewestReply([coarsely(near)], (signal) => fetchAround(services(), near, signal), 0);
  return { ...state, places: useMemo(() => nearestFirst(rows, near), [rows, near]) };
}
