import type { CalendarDate, LatLng, List, ListEntry, PhotoRef, Place, Verdict } from '@/lib/base/types';
import { condition, every, type Condition } from '@/lib/db/conditions';
import type { Reader } from '@/lib/db/database';
import { ANY_OF, anyOf, type SqlRow } from '@/lib/db/driver';
import { placesTable } from '@/lib/db/tables';
import { METRES_A_DEGREE } from '@/lib/places/distance';
import { COVER_COLUMNS, coverFrom, JOIN_PLACE_COVER, type CoverColumns } from './covers';

export type Listing = Pick<List, 'id' | 'name' | 'icon'> & Pick<ListEntry, 'tips' | 'note'>;

/** A place with what the journal knows of it. Verdict and dish are the latest visit's. */
export interface PlaceSummary {
  place: Place;
  verdict: Verdict | null;
  dish: string;
  visitedOn: CalendarDate | null;
  visits: number;
  cover: PhotoRef | null;
  lists: Listing[];
}

export interface PlaceScope {
  ids?: string[];
  /** A box that holds this circle, so callers still measure each distance. */
  within?: { centre: LatLng; metres: number };
}

export const SUMMARY_TABLES = ['places', 'reviews', 'photos', 'lists', 'listEntries'] as const;

const VISITS = 'FROM reviews WHERE placeId = p.id AND published = 1 AND deletedAt IS NULL';
const LISTINGS =
  'FROM listEntries e CROSS JOIN lists l ON l.id = e.listId WHERE e.placeId = p.id AND e.removedAt IS NULL AND l.deletedAt IS NULL';

/** A column of the latest visit to place `p`. Its verdict is the one that stands for the place. */
export const ofLatestVisit = (column: 'id' | 'verdict'): string =>
  `(SELECT ${column} ${VISITS} ORDER BY visitedOn DESC, createdAt DESC, id DESC LIMIT 1)`;

/** Place `p` has a meal or a draft, or is in a list. */
export const IS_IN_USE = `(EXISTS (SELECT 1 FROM reviews WHERE placeId = p.id AND deletedAt IS NULL) OR EXISTS (SELECT 1 ${LISTINGS}))`;

function inBox({ centre, metres }: NonNullable<PlaceScope['within']>): Condition {
  const latSpan = metres / METRES_A_DEGREE + 1e-6;
  const lngSpan = latSpan / Math.cos((Math.min(90, Math.abs(centre.lat) + latSpan) * Math.PI) / 180);
  return every(
    condition('p.lat BETWEEN ? AND ?', centre.lat - latSpan, centre.lat + latSpan),
    condition('180 - abs(180 - abs(p.lng - ?)) <= ?', centre.lng, Math.min(180, lngSpan)),
  );
}

type SummaryRow = SqlRow &
  CoverColumns &
  Pick<PlaceSummary, 'verdict' | 'dish' | 'visitedOn' | 'visits'> & { lists: string };

/** Every reviewed or listed place in the scope. Places asked for by id come back even if they are neither. */
export async function readPlaceSummaries(db: Reader, { ids, within }: PlaceScope = {}): Promise<PlaceSummary[]> {
  const scope = every(
    ids
      ? condition(`p.id IN ${ANY_OF}`, anyOf(ids))
      : condition(`(latest.id IS NOT NULL OR EXISTS (SELECT 1 ${LISTINGS}))`),
    within && inBox(within),
  );
  const rows = await db.all<SummaryRow>(
    `SELECT p.*, latest.verdict, coalesce(latest.dish, '') AS dish, latest.visitedOn, ${COVER_COLUMNS},
       (SELECT count(*) ${VISITS}) AS visits,
       (SELECT json_group_array(
          json_object('id', l.id, 'name', l.name, 'icon', l.icon, 'note', e.note, 'tips', json(e.tips)) ORDER BY l.position, l.id
        ) ${LISTINGS}) AS lists
     FROM places p LEFT JOIN reviews latest ON latest.id = ${ofLatestVisit('id')} ${JOIN_PLACE_COVER}
     WHERE ${scope.sql}`,
    scope.params,
  );
  return rows.map((row) => ({
    place: placesTable.decode(row),
    verdict: row.verdict,
    dish: row.dish,
    visitedOn: row.visitedOn,
    visits: row.visits,
    cover: coverFrom(row),
    lists: JSON.parse(row.lists),
  }));
}
