import { useEffect } from 'react';
import { newFollow } from '@/lib/people/follows';
import { useLatest } from './useLatest';

/** Calls back when the user follows someone, since there is then more to fetch. */
export function useNewFollow(callback: () => unknown): void {
  const latest = useLatest(callback);
  useEffect(() => newFollow.listen(() => latest.current()), [latest]);
}
