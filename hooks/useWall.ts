import { useRef, useState } from 'react';
import { services } from '@/lib/boot/services';
import type { Reader } from '@/lib/db/database';
import type { FriendMeal } from '@/lib/people/friendMeals';
import { fetchWallPage, readWall, type WallMark, type WallQuery } from '@/lib/people/wall';
import { useFromFriends } from './useFromFriends';
import { useLive } from './useLive';

export interface Wall {
  /** The phone's copy until the server has answered. Undefined while there is neither. */
  meals: FriendMeal[] | undefined;
  error: unknown;
  followsAnyone: boolean;
  refresh(): Promise<void>;
  /** What lies beyond the last meal shown. */
  beyond: 'unknown' | 'more' | 'nothing';
  moreError: unknown;
  loadMore(): Promise<void>;
}

/** How far the user has paged. It holds for as long as a fresh first page still reaches down to `newest`. */
interface Depth {
  of: string;
  newest: WallMark;
  next: WallMark | null;
  error?: unknown;
}

async function readShown(db: Reader, query: WallQuery, reached: { next: WallMark | null } | null) {
  const meals = await readWall(db, query, reached?.next);
  return reached || meals.length > 0 ? meals : undefined;
}

export function useWall(query: WallQuery): Wall {
  const top = useFromFriends(fetchWallPage, query);
  const [paged, setPaged] = useState<Depth>();
  const loading = useRef(false);

  const of = JSON.stringify([query, top.followed]);
  const joinsUp = paged?.of === of && top.data?.next && top.data.next.createdAt <= paged.newest.createdAt;
  const depth = joinsUp ? paged : undefined;
  const reached = depth ?? top.data;
  const shown = useLive(readShown, ['friendMeals'], query, reached ? { next: reached.next } : null);

  async function loadMore() {
    if (loading.current || !reached?.newest || !reached.next) return;
    const { newest, next } = reached;
    loading.current = true;
    setPaged({ of, newest, next });
    const outcome = await fetchWallPage(services(), query, next).catch((error: unknown) => ({ next, error }));
    loading.current = false;
    setPaged({ ...outcome, of, newest });
  }

  return {
    meals: shown.data,
    error: top.error ?? shown.error,
    followsAnyone: Boolean(top.followed?.length),
    async refresh() {
      await top.reload();
      setPaged(undefined);
      shown.reload();
    },
    beyond: reached ? (reached.next ? 'more' : 'nothing') : 'unknown',
    moreError: depth?.error,
    loadMore,
  };
}
