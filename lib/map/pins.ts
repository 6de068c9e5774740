import { groupBy } from '@/lib/base/collections';
import type { Point } from '@/lib/base/geometry';
import type { LatLng, Place, PlaceFacts, VerdictFilter } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import { pinOf } from '@/lib/places/distance';
import { isOpenNow } from '@/lib/places/openState';
import { readPlace } from '@/lib/places/records';
import { readPlaceSummaries, type PlaceSummary } from '@/lib/reviews/placeSummaries';
import { project } from './camera';

/** In the order in which they win a crowded spot or a label. */
export const PIN_KINDS = ['gem', 'listed', 'disappointment', 'other', 'closed'] as const;
export type PinKind = (typeof PIN_KINDS)[number];

/** What decides how a place's pin looks. */
export type Standing = Pick<PlaceSummary, 'verdict' | 'lists'> & { place: PlaceFacts };

export interface Pin extends Point {
  id: string;
  name: string;
  kind: PinKind;
  summary: PlaceSummary;
}

export interface PinFilter {
  verdict: VerdictFilter;
  listId: string | null;
  openOnly: boolean;
}

export const EVERY_PIN: PinFilter = { verdict: 'all', listId: null, openOnly: false };

export interface MapContents {
  summaries: PlaceSummary[];
  /** Of the place most recently reviewed or listed. */
  lastPin: LatLng | null;
}

export function pinKind({ place, verdict, lists }: Standing): PinKind {
  if (place.closedPermanently) return 'closed';
  return verdict ?? (lists.length > 0 ? 'listed' : 'other');
}

/** For a place that the user has neither reviewed nor listed. */
export const bareSummary = (place: Place): PlaceSummary => ({
  place,
  verdict: null,
  dish: '',
  visitedOn: null,
  visits: 0,
  cover: null,
  lists: [],
});

export const readLastPin = (db: Reader): Promise<LatLng | null> =>
  db.first<LatLng>(
    `SELECT lat, lng FROM (
       SELECT placeId, createdAt AS at FROM reviews WHERE published = 1 AND deletedAt IS NULL
       UNION ALL SELECT placeId, addedAt FROM listEntries WHERE removedAt IS NULL
     ) CROSS JOIN places ON places.id = placeId WHERE lat IS NOT NULL ORDER BY at DESC LIMIT 1`,
  );

/** `guestId` is a place to show even if it is not part of the journal. */
export async function readMapContents(db: Reader, guestId?: string): Promise<MapContents> {
  const summaries = await readPlaceSummaries(db);
  const guest = guestId && !summaries.some(({ place }) => place.id === guestId) && (await readPlace(db, guestId));
  return { summaries: guest ? [...summaries, bareSummary(guest)] : summaries, lastPin: await readLastPin(db) };
}

/** One pin for each place that has a position and passes the filter. */
export function pinsFor(
  summaries: readonly PlaceSummary[],
  { verdict, listId, openOnly }: PinFilter,
  now: Date,
): Pin[] {
  const pins: Pin[] = [];
  for (const whole of summaries) {
    const { place } = whole;
    const position = pinOf(place);
    if (!position || (verdict !== 'all' && whole.verdict !== verdict)) continue;
    // Within one list, a pin wears that list's icon.
    const summary = listId ? { ...whole, lists: whole.lists.filter(({ id }) => id === listId) } : whole;
    if ((listId && summary.lists.length === 0) || (openOnly && !isOpenNow(place, now))) continue;
    const { x, y } = project(position);
    pins.push({ x, y, id: place.id, name: place.name, kind: pinKind(summary), summary });
  }
  const byKind = groupBy(pins, ({ kind }) => kind);
  return PIN_KINDS.flatMap((kind) => byKind.get(kind) ?? []);
}

export function tallyKinds(pins: readonly Pin[]): Record<PinKind, number> {
  const tally = { gem: 0, listed: 0, disappointment: 0, other: 0, closed: 0 };
  for (const { kind } of pins) tally[kind]++;
  return tally;
}
