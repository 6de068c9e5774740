import type { LatLng } from '@/lib/base/types';
import { readFriendPlacesNear, refreshFriendPlacesNear, type FriendPlace } from '@/lib/people/verdicts';
import { coarsely } from '@/lib/places/catalogueSearch';
import { useFromFriends } from './useFromFriends';
import { useLive } from './useLive';

const NONE: FriendPlace[] = [];

/** From the phone at once, and again when the server has added older visits. */
export function useFriendPlacesNear(fix: LatLng | null): FriendPlace[] {
  useFromFriends(refreshFriendPlacesNear, fix && coarsely(fix));
  return useLive(readFriendPlacesNear, ['friendMeals'], fix).data ?? NONE;
}
