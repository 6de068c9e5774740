import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { readFollowedIds } from '@/lib/people/cache';
import type { Services } from '@/lib/services';
import { useFetched, type Fetched } from './useFetched';
import { useIsInFront } from './useForeground';
import { useLive } from './useLive';

/** useFetched for what friends share: it also asks again after a follow or unfollow, and when the screen returns. */
export function useFromFriends<T, Question>(
  ask: (services: Services, question: Question) => Promise<T>,
  question: Question,
): Fetched<T> & { followed: string[] | undefined } {
  const followed = useLive(readFollowedIds, ['friends']).data;
  const fetched = useFetched(followed ? (services, asked) => ask(services, asked.question) : null, {
    question,
    followed,
  });
  const { reload } = fetched;

  const showing = [useIsFocused(), useIsInFront()].every(Boolean);
  const wasShowing = useRef(showing);
  useEffect(() => {
    if (showing && !wasShowing.current) void reload();
    wasShowing.current = showing;
  }, [showing, reload]);

  return { ...fetched, followed };
}
