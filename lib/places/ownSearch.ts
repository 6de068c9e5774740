import { fold } from '@/lib/base/text';
import type { LatLng, Place } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import { readWhere } from '@/lib/db/table';
import { placesTable } from '@/lib/db/tables';
import { matchingText } from '@/lib/db/textSearch';
import { IS_IN_USE, readPlaceSummaries, type PlaceSummary } from '@/lib/reviews/placeSummaries';
import { metresTo, pinOf } from './distance';

const SHOWN = 5;
const MATCHES_SHOWN = 12;
const WALK_METRES = 1000;
// Further apart than this, two places of one name are branches of a chain.
const TWIN_METRES = 500;
const UNKNOWN_METRES = 1e9;

type Candidate = Pick<Place, 'id' | 'lat' | 'lng'>;

const metresOrFar = (place: Candidate, near: LatLng | null) => metresTo(place, near) ?? UNKNOWN_METRES;

async function summariesOf(db: Reader, places: readonly { id: string }[]): Promise<PlaceSummary[]> {
  const ids = places.map(({ id }) => id);
  return (await readPlaceSummaries(db, { ids })).sort((a, b) => ids.indexOf(a.place.id) - ids.indexOf(b.place.id));
}

async function withinAWalk(db: Reader, centre: LatLng): Promise<PlaceSummary[]> {
  return (await readPlaceSummaries(db, { within: { centre, metres: WALK_METRES } }))
    .filter(({ place }) => !place.closedPermanently && metresOrFar(place, centre) <= WALK_METRES)
    .sort((a, b) => metresOrFar(a.place, centre) - metresOrFar(b.place, centre))
    .slice(0, SHOWN);
}

const latestUsed = (db: Reader) =>
  db.all<{ id: string }>(
    `SELECT placeId AS id FROM (
       SELECT * FROM (SELECT placeId, createdAt AS at FROM reviews WHERE deletedAt IS NULL AND published = 1 ORDER BY visitedOn DESC LIMIT 200)
       UNION ALL SELECT placeId, createdAt FROM reviews WHERE deletedAt IS NULL AND published = 0
       UNION ALL SELECT * FROM (SELECT placeId, addedAt FROM listEntries WHERE removedAt IS NULL ORDER BY addedAt DESC LIMIT 3)
     ) GROUP BY placeId ORDER BY max(at) DESC LIMIT ?`,
    [SHOWN * 2],
  );

async function matching(db: Reader, query: string, near: LatLng | null): Promise<Candidate[]> {
  const rows = `FROM places p WHERE ${IS_IN_USE}`;
  const { sql, params } = matchingText([{ column: 'p.folded', rows }], query);
  const found = await db.all<Candidate & { startsWord: number }>(
    `SELECT id, lat, lng, instr(' ' || folded, ?) > 0 AS startsWord ${rows} AND ${sql} ORDER BY folded`,
    [` ${fold(query)}`, ...params],
  );
  return found
    .map((place) => ({ ...place, metres: metresOrFar(place, near) }))
    .sort((a, b) => b.startsWord - a.startsWord || a.metres - b.metres)
    .slice(0, MATCHES_SHOWN);
}

export type OwnPlaces = Record<'nearby' | 'recent' | 'matches', PlaceSummary[]>;

/** The user's places that match what they typed or, before any typing, those close by and last used. */
export async function findOwnPlaces(db: Reader, query: string, near: LatLng | null): Promise<OwnPlaces> {
  if (fold(query)) return { nearby: [], recent: [], matches: await summariesOf(db, await matching(db, query, near)) };
  const nearby = near ? await withinAWalk(db, near) : [];
  const others = (await latestUsed(db)).filter(({ id }) => !nearby.some(({ place }) => place.id === id));
  return { nearby, recent: await summariesOf(db, others.slice(0, Math.max(2, SHOWN - nearby.length))), matches: [] };
}

const bare = (name: string) => fold(name).replace(/^the |[\s'".,!&-]/g, '');

/** Places that a new one may be a second copy of, nearest first. Its pin may only be where the user sat writing. */
export async function findTwins(db: Reader, place: Place): Promise<Place[]> {
  const name = bare(place.name);
  const pin = pinOf(place);
  const letters = Array.from(name.slice(0, 12), (letter) => (/[a-z0-9]/.test(letter) ? `${letter}%` : '')).join('');
  const candidates = await readWhere(db, placesTable, 'deletedAt IS NULL AND (folded LIKE ? OR instr(?, folded))', [
    `%${letters}`,
    fold(place.name),
  ]);
  const isTwin = (known: Place) => {
    const knownName = bare(known.name);
    return (
      knownName === name ||
      (metresOrFar(known, pin) <= TWIN_METRES && (knownName.includes(name) || name.includes(knownName)))
    );
  };
  return candidates
    .filter(isTwin)
    .sort((a, b) => metresOrFar(a, pin) - metresOrFar(b, pin))
    .slice(0, SHOWN);
}
