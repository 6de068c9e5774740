import { limits } from '@/constants/limits';
import type { LatLng, Place, Verdict } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import type { FriendPlace } from '@/lib/people/verdicts';
import { metresTo } from '@/lib/places/distance';
import { readPlaceSummaries, type PlaceScope, type PlaceSummary } from '@/lib/reviews/placeSummaries';
import { bareSummary } from './pins';

export interface NearbyPlace {
  summary: PlaceSummary;
  /** The latest visit by a friend. */
  find: FriendPlace | undefined;
  /** The user's own, or else the friend's. */
  verdict: Verdict | null;
  metres: number;
}

export const NEARBY_KILOMETRES = limits.nearbyMetres / 1000;

// Coordinates are saved to about 10 cm, so that much cannot put a place at exactly 3.0 km outside.
const FURTHEST_METRES = limits.nearbyMetres + 0.1;

const BLOCKS_A_DEGREE = 1000;
const BLOCK_METRES = 80;

/** The places to read for a fix. It stays the same within a city block, so that each step does not read them again. */
export function neighbourhoodOf({ lat, lng }: LatLng): PlaceScope {
  const snap = (degrees: number) => Math.round(degrees * BLOCKS_A_DEGREE) / BLOCKS_A_DEGREE;
  return { within: { centre: { lat: snap(lat), lng: snap(lng) }, metres: FURTHEST_METRES + BLOCK_METRES } };
}

/** One row for each place, nearest first. The user's own copy of a place, with its corrections, wins over a friend's. */
export function nearbyPlaces(fix: LatLng, own: readonly PlaceSummary[], finds: readonly FriendPlace[]): NearbyPlace[] {
  const findAt = new Map(finds.map((find) => [find.place.id, find]));
  const summaries = new Map(finds.map(({ place }) => [place.id, bareSummary(place)]));
  for (const summary of own) summaries.set(summary.place.id, summary);

  const nearby: NearbyPlace[] = [];
  for (const [id, summary] of summaries) {
    const metres = metresTo(summary.place, fix);
    if (metres === null || metres > FURTHEST_METRES || summary.place.closedPermanently) continue;
    const find = findAt.get(id);
    nearby.push({ summary, find, verdict: summary.verdict ?? find?.verdict ?? null, metres });
  }
  return nearby.sort((a, b) => a.metres - b.metres);
}

/** The closest reviewed or listed place that has not closed for good, however far away. */
export async function readClosestPlace(db: Reader, fix: LatLng): Promise<(Place & { metres: number }) | null> {
  let closest: (Place & { metres: number }) | null = null;
  for (const { place } of await readPlaceSummaries(db)) {
    const metres = place.closedPermanently ? null : metresTo(place, fix);
    if (metres !== null && (!closest || metres < closest.metres)) closest = { ...place, metres };
  }
  return closest;
}
