import dayjs from 'dayjs';
import type { CalendarDate } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import type { Tally } from './history';

const MEALS = 'FROM reviews WHERE deletedAt IS NULL AND published = 1';
const TALLY = `count(*) FILTER (WHERE verdict = 'gem') AS gem, count(*) FILTER (WHERE verdict = 'disappointment') AS disappointment`;

export async function readTally(db: Reader): Promise<Tally> {
  const [tally] = await db.all<Tally>(
    `SELECT (SELECT count(*) ${MEALS} AND verdict = 'gem') AS gem,
       (SELECT count(*) ${MEALS} AND verdict = 'disappointment') AS disappointment`,
  );
  return tally;
}

export type MonthTally = Tally & { month: string };

/** The last `count` months, oldest first, empty ones included. */
async function readMonths(db: Reader, today: CalendarDate, count: number): Promise<MonthTally[]> {
  const months = Array.from({ length: count }, (_, index) =>
    dayjs(today)
      .subtract(count - 1 - index, 'month')
      .format('YYYY-MM'),
  );
  const rows = await db.all<MonthTally>(
    `SELECT substr(visitedOn, 1, 7) AS month, ${TALLY} ${MEALS} AND visitedOn >= ? GROUP BY 1`,
    [months[0]],
  );
  return months.map((month) => rows.find((row) => row.month === month) ?? { month, gem: 0, disappointment: 0 });
}

export type PlaceTally = Tally & { id: string; name: string; category: string | null };

/** Every place with a meal, most gems first. */
export const readPlaceTallies = (db: Reader): Promise<PlaceTally[]> =>
  db.all(
    `SELECT id, name, category, gem, disappointment
     FROM (SELECT placeId, max(visitedOn) AS latest, ${TALLY} ${MEALS} GROUP BY placeId) JOIN places ON id = placeId
     ORDER BY gem DESC, disappointment, latest DESC`,
  );

const MONTHS_CHARTED = 6;
const TOP_PLACES = 3;

export async function readJournalStats(db: Reader, today: CalendarDate) {
  const [tally, months, places] = await Promise.all([
    readTally(db),
    readMonths(db, today, MONTHS_CHARTED),
    readPlaceTallies(db),
  ]);
  return { tally, months, places: places.length, mostGems: places.slice(0, TOP_PLACES).filter(({ gem }) => gem > 0) };
}
