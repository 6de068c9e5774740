import type { LatLng, List, ListEntry, Place, Verdict } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import type { SqlRow } from '@/lib/db/driver';
import { placesTable } from '@/lib/db/tables';
import { metresTo } from '@/lib/places/distance';
import { isOpenNow } from '@/lib/places/openState';
import { ofLatestVisit } from '@/lib/reviews/placeSummaries';
import { readList } from './lists';

export const LIST_FILTERS = ['all', 'open', 'reviewed'] as const;
export const LIST_ORDERS = ['distance', 'name', 'added'] as const;
export type ListFilter = (typeof LIST_FILTERS)[number];
export type ListOrder = (typeof LIST_ORDERS)[number];

export interface ListedPlace extends Pick<ListEntry, 'note' | 'tips' | 'addedAt'> {
  place: Place;
  verdict: Verdict | null;
  sortName: string;
}

export interface ListContents {
  list: List;
  places: ListedPlace[];
}

// An imported list can hold tens of thousands of places, and one reply that size would stall the screen.
const ROWS_A_READ = 1000;

type Row = SqlRow & Pick<ListedPlace, 'note' | 'addedAt' | 'verdict'> & { tips: string; folded: string; entry: number };

export async function readListContents(db: Reader, listId: string): Promise<ListContents | null> {
  const list = await readList(db, listId);
  if (!list) return null;
  const places: ListedPlace[] = [];
  let last: Pick<Row, 'addedAt' | 'entry'> | undefined = { addedAt: Number.MIN_SAFE_INTEGER, entry: 0 };
  while (last) {
    const rows: Row[] = await db.all<Row>(
      `SELECT p.*, e.rowid AS entry, e.note, e.tips, e.addedAt, ${ofLatestVisit('verdict')} AS verdict
       FROM listEntries e CROSS JOIN places p ON p.id = e.placeId
       WHERE e.listId = ? AND e.removedAt IS NULL AND (e.addedAt, e.rowid) > (?, ?)
       ORDER BY e.addedAt, e.rowid LIMIT ${ROWS_A_READ}`,
      [listId, last.addedAt, last.entry],
    );
    for (const row of rows) {
      const { note, addedAt, verdict, folded: sortName } = row;
      places.push({ place: placesTable.decode(row), tips: JSON.parse(row.tips), note, addedAt, verdict, sortName });
    }
    last = rows[ROWS_A_READ - 1];
  }
  return { list, places };
}

export function filterPlaces(places: ListedPlace[], filter: ListFilter, now: Date): ListedPlace[] {
  if (filter === 'all') return places;
  return places.filter(({ place, verdict }) => (filter === 'open' ? isOpenNow(place, now) : verdict));
}

/** Ties go by name, and so do places whose distance is unknown, which come last. */
export function sortPlaces(places: readonly ListedPlace[], order: ListOrder, fix: LatLng | null): ListedPlace[] {
  const rankOf = {
    distance: ({ place }: ListedPlace) => metresTo(place, fix) ?? Number.MAX_VALUE,
    added: ({ addedAt }: ListedPlace) => -addedAt,
    name: () => 0,
  }[order];
  return places
    .map((listed) => ({ listed, rank: rankOf(listed) }))
    .sort((a, b) => a.rank - b.rank || (a.listed.sortName < b.listed.sortName ? -1 : 1))
    .map(({ listed }) => listed);
}
