import { groupBy } from '@/lib/base/collections';
import type { List, PhotoRef, Place } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import type { SqlRow } from '@/lib/db/driver';
import { placesTable } from '@/lib/db/tables';
import { COVER_COLUMNS, JOIN_PLACE_COVER } from '@/lib/reviews/covers';

const COVERS_SHOWN = 3;
const ENTRIES_OF_LIST = 'FROM listEntries WHERE listId = l.id AND removedAt IS NULL';
const LISTED_PLACES = 'FROM listEntries e JOIN places p ON p.id = e.placeId AND e.removedAt IS NULL';
const RECENT_PLACE_NAMES = `SELECT group_concat(name, ', ') FROM (
  SELECT p.name ${LISTED_PLACES} WHERE e.listId = l.id ORDER BY e.addedAt DESC LIMIT 4)`;

export interface CountedList extends List {
  count: number;
}

export interface ListTile extends CountedList {
  /** Comma-separated names of the most recently added places, or null for an empty list. */
  recentPlaceNames: string | null;
  covers: PhotoRef[];
  placesWithHours: Place[];
}

/** The grid of lists, and how many different places they hold between them. */
export async function readListTiles(db: Reader): Promise<{ tiles: ListTile[]; places: number }> {
  const [lists, covers, timed, [{ places }]] = await Promise.all([
    db.all<CountedList & Pick<ListTile, 'recentPlaceNames'>>(
      `SELECT l.*, (SELECT count(*) ${ENTRIES_OF_LIST}) AS count, (${RECENT_PLACE_NAMES}) AS recentPlaceNames
       FROM lists l WHERE deletedAt IS NULL ORDER BY position, id`,
    ),
    db.all<PhotoRef & { listId: string }>(
      `SELECT listId, pictureId, remoteKey FROM (
         SELECT e.listId, ${COVER_COLUMNS}, row_number() OVER (PARTITION BY e.listId ORDER BY r.visitedOn DESC, r.id) AS rank
         ${LISTED_PLACES} ${JOIN_PLACE_COVER} WHERE cover.id IS NOT NULL
       ) WHERE rank <= ${COVERS_SHOWN}`,
    ),
    db.all<SqlRow>(`SELECT p.*, e.listId ${LISTED_PLACES} WHERE p.hours IS NOT NULL`),
    db.all<{ places: number }>(
      `SELECT count(DISTINCT p.id) AS places ${LISTED_PLACES} JOIN lists l ON l.id = e.listId WHERE l.deletedAt IS NULL`,
    ),
  ]);
  const coversOf = groupBy(covers, ({ listId }) => listId);
  const timedOf = groupBy(timed, ({ listId }) => listId);
  const tiles = lists.map((list) => ({
    ...list,
    covers: coversOf.get(list.id) ?? [],
    placesWithHours: timedOf.get(list.id)?.map(placesTable.decode) ?? [],
  }));
  return { tiles, places };
}

/** For the picker: last added to first, each saying whether it holds this place. */
export const readListChoices = (db: Reader, placeId: string | null): Promise<(CountedList & { holds: number })[]> =>
  db.all(
    `SELECT l.*, (SELECT count(*) ${ENTRIES_OF_LIST}) AS count, EXISTS (SELECT 1 ${ENTRIES_OF_LIST} AND placeId = ?) AS holds
     FROM lists l WHERE deletedAt IS NULL ORDER BY (SELECT max(addedAt) ${ENTRIES_OF_LIST}) DESC, position, id`,
    [placeId],
  );
