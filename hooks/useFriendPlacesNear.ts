import type { LatLng } from '@/lib/base/types';
import { readFriendPlacesNear, refreshFriendPlacesNear, type FriendPlace } from '@/lib/people/verdicts';
import { coarsely } from '@/lib/places/catalogueSearch';
import { useFetched } from './useFetched';
import { useLive } from './useLive';
import { useNewFollow } from './useNewFollow';

const NONE: FriendPlace[] = [];

/** From the phone at once, and again when the server has added older visits. */
export function useFriendPlacesNear(fix: LatLng | null): FriendPlace[] {
  useNewFollow(useFetched(refreshFriendPlacesNear, fix && coarsely(fix)).reload);
  return useLive(readFriendPlacesNear, ['friendMeals'], fix).data ?? NONE;
}
