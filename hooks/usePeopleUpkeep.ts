import { refreshFriends } from '@/lib/people/follows';
import { refreshReactionsToMine, unsentOwnReactions, unsentReactions } from '@/lib/people/reactions';
import { useFetched } from './useFetched';
import { useIsInFront } from './useForeground';
import { useUnsentUpkeep } from './useUnsentUpkeep';

/** Sends reactions, and refreshes followers and reaction counts on signing in and on returning to the app. */
export function usePeopleUpkeep(): void {
  const inFront = useIsInFront();
  useFetched(inFront ? refreshFriends : null);
  useFetched(inFront ? refreshReactionsToMine : null);
  useUnsentUpkeep(unsentReactions);
  useUnsentUpkeep(unsentOwnReactions);
}
