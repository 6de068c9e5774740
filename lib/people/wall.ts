import type { VerdictFilter } from '@/lib/base/types';
import { condition, every } from '@/lib/db/conditions';
import type { Reader } from '@/lib/db/database';
import type { Services } from '@/lib/services';
import { fetchMeals, readFriendMeals, type FriendMeal } from './friendMeals';

export interface WallQuery {
  verdict?: VerdictFilter;
  /** One friend's meals, for their profile. */
  authorId?: string;
}

/** A spot on the wall, which runs from the latest meal logged to the earliest. */
export type WallMark = Pick<FriendMeal, 'createdAt' | 'id'>;

export interface WallPage {
  newest: WallMark | null;
  /** Where the next page starts. Null when there is none. */
  next: WallMark | null;
}

export const WALL_PAGE = 20;

const matching = ({ verdict = 'all', authorId }: WallQuery) =>
  every(verdict !== 'all' && condition('verdict = ?', verdict), authorId && condition('authorId = ?', authorId));

const compared = (operator: '<' | '>=', mark?: WallMark | null) =>
  mark && condition(`(createdAt, id) ${operator} (?, ?)`, mark.createdAt, mark.id);

const markOf = (meal?: WallMark): WallMark | null => (meal ? { createdAt: meal.createdAt, id: meal.id } : null);

/** One request. The first page also drops whatever on this phone has been deleted, hidden or unfollowed. */
export async function fetchWallPage(services: Services, query: WallQuery = {}, after?: WallMark): Promise<WallPage> {
  const meals = await fetchMeals(services, {
    call: 'friend_meals_page',
    args: {
      most: WALL_PAGE,
      author: query.authorId,
      only_verdict: query.verdict === 'all' ? undefined : query.verdict,
      before_at: after?.createdAt,
      before_id: after?.id,
    },
    recheck: after ? undefined : matching({ authorId: query.authorId }),
    covers: (page) => every(matching(query), compared('<', after), compared('>=', page[WALL_PAGE - 1])),
  });
  return { newest: markOf(meals[0]), next: markOf(meals[WALL_PAGE - 1]) };
}

/** What the phone has. Beyond the pages just fetched it can have gaps, so `downTo` stops at their end. */
export const readWall = (db: Reader, query: WallQuery = {}, downTo?: WallMark | null): Promise<FriendMeal[]> =>
  readFriendMeals(db, every(matching(query), compared('>=', downTo)), 'ORDER BY createdAt DESC, id DESC');
