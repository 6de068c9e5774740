import { limits } from '@/constants/limits';
import { groupBy } from '@/lib/base/collections';
import type { LatLng, Person, Place, Verdict } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import { metresTo } from '@/lib/places/distance';
import { readPlaceSummaries, type PlaceScope, type PlaceSummary } from '@/lib/reviews/placeSummaries';
import { bareSummary } from './pins';

export interface FriendFind {
  place: Place;
  verdict: Verdict;
  author: Person;
}

export interface NearbyPlace {
  summary: PlaceSummary;
  /** One for each friend who has been, latest first. */
  finds: FriendFind[];
  /** The user's own, or else the latest of their friends'. */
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

const isAuthorsLatest = (find: FriendFind, index: number, finds: FriendFind[]) =>
  finds.findIndex(({ author }) => author.id === find.author.id) === index;

/** One row for each place, nearest first. `finds` come latest first. The user's own copy of a place wins over a friend's. */
export function nearbyPlaces(fix: LatLng, own: readonly PlaceSummary[], finds: readonly FriendFind[]): NearbyPlace[] {
  const findsAt = groupBy(finds, ({ place }) => place.id);
  const summaries = new Map([...findsAt].map(([id, [{ place }]]) => [id, bareSummary(place)]));
  for (const summary of own) summaries.set(summary.place.id, summary);

  const nearby: NearbyPlace[] = [];
  for (const [id, summary] of summaries) {
    const metres = metresTo(summary.place, fix);
    if (metres === null || metres > FURTHEST_METRES || summary.place.closedPermanently) continue;
    const here = findsAt.get(id)?.filter(isAuthorsLatest) ?? [];
    nearby.push({ summary, finds: here, verdict: summary.verdict ?? here.at(0)?.verdict ?? null, metres });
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
