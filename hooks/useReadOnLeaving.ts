import { useCallback, useEffect, useRef } from 'react';
import type { ViewToken } from 'react-native';
import { services } from '@/lib/boot/services';
import { markRead } from '@/lib/inbox/marks';
import { markSuggestionsRead } from '@/lib/people/suggestions';
import { useLatest } from './useLatest';

export interface Readable {
  key: string;
  unreadIds: string[];
}

/**
 * Whatever was on screen keeps its "new" mark while the user looks, and is read once they leave. Returns the list's
 * `onViewableItemsChanged`.
 */
export function useReadOnLeaving(blocks: readonly Readable[], inView: boolean) {
  const latest = useLatest(blocks);
  const visible = useRef<string[]>([]);
  const seen = useRef(new Set<string>());

  useEffect(() => {
    if (!inView) return;
    const keys = (seen.current = new Set(visible.current));
    const unreadSeen = () => latest.current.flatMap(({ key, unreadIds }) => (keys.has(key) ? unreadIds : []));
    return () => {
      const ids = unreadSeen();
      if (ids.length === 0 || !services().identity.accountId) return;
      Promise.all([markRead(services(), ids), markSuggestionsRead(services(), ids)]).catch(console.warn);
    };
  }, [inView, latest]);

  return useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    visible.current = viewableItems.map(({ key }) => key);
    for (const key of visible.current) seen.current.add(key);
  }, []);
}
