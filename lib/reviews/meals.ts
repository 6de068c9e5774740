import type { PhotoRef, PlaceFacts, Review, VerdictFilter } from '@/lib/base/types';
import { condition, every } from '@/lib/db/conditions';
import type { Reader } from '@/lib/db/database';
import { matchingText } from '@/lib/db/textSearch';
import { COVER_COLUMNS, coverFrom, JOIN_COVER, type CoverColumns } from './covers';

/** What a card shows of a review, the user's own or a friend's. */
export interface Meal extends Pick<Review, 'id' | 'dish' | 'note' | 'verdict' | 'visitedOn' | 'createdAt'> {
  place: Pick<PlaceFacts, 'id' | 'name' | 'lat' | 'lng'>;
  cover: PhotoRef | null;
  photoCount: number;
  audience?: Review['audience'];
}

export interface MealQuery {
  verdict?: VerdictFilter;
  placeId?: string;
  /** YYYY-MM. */
  month?: string;
  text?: string;
  drafts?: boolean;
}

export const MEAL_TABLES = ['reviews', 'photos', 'places'] as const;

// CROSS JOIN keeps reviews as the outer loop, so that a page is read straight off their index.
const WITH_PLACES = 'FROM reviews r CROSS JOIN places p ON p.id = r.placeId';
const PUBLISHED = 'r.deletedAt IS NULL AND r.published = 1';
const SEARCHED = [
  // Reading every row is quicker in the table's own order than by way of an index.
  { column: 'r.folded', rows: `FROM reviews r NOT INDEXED WHERE ${PUBLISHED}` },
  { column: 'p.folded', rows: `FROM places p CROSS JOIN reviews r ON r.placeId = p.id WHERE ${PUBLISHED}` },
];
const NO_LIMIT = -1;

type MealRow = Omit<Meal, 'place' | 'cover'> & Omit<Meal['place'], 'id'> & CoverColumns & { placeId: string };

/** Latest visit first. Pass the last meal of one page as `after` for the next. */
export async function readMeals(db: Reader, query: MealQuery = {}, limit = NO_LIMIT, after?: Meal): Promise<Meal[]> {
  const { verdict = 'all', placeId, month, text, drafts = false } = query;
  const live = `r.deletedAt IS NULL AND r.published = ${Number(!drafts)}`;
  const wanted = every(
    verdict !== 'all' && condition('r.verdict = ?', verdict),
    placeId && condition('r.placeId = ?', placeId),
    month && condition('r.visitedOn BETWEEN ? AND ?', `${month}-01`, `${month}-31`),
    after && condition('(r.visitedOn, r.createdAt, r.id) < (?, ?, ?)', after.visitedOn, after.createdAt, after.id),
    text && matchingText(SEARCHED, text),
  );
  const rows = await db.all<MealRow>(
    `SELECT r.id, r.dish, r.note, r.verdict, r.visitedOn, r.createdAt, r.audience, r.placeId,
       p.name, p.lat, p.lng, ${COVER_COLUMNS},
       (SELECT count(*) FROM photos WHERE reviewId = r.id AND deletedAt IS NULL) AS photoCount
     ${WITH_PLACES} ${JOIN_COVER}
     WHERE ${live} AND ${wanted.sql}
     ORDER BY r.visitedOn DESC, r.createdAt DESC, r.id DESC LIMIT ?`,
    [...wanted.params, limit],
  );
  return rows.map(({ placeId: id, name, lat, lng, pictureId, remoteKey, ...review }) => ({
    ...review,
    place: { id, name, lat, lng },
    cover: coverFrom({ pictureId, remoteKey }),
  }));
}
