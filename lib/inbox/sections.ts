import { groupBy } from '@/lib/base/collections';
import type { Place } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import { readSuggestions, SUGGESTION_TABLES } from '@/lib/people/suggestions';
import type { Suggestion } from '@/lib/people/tables';
import { placeFrom } from '@/lib/places/records';
import { readPlaceSummaries, type PlaceSummary } from '@/lib/reviews/placeSummaries';
import {
  ITEM_KINDS,
  IS_SHOWN,
  readItems,
  type ItemKind,
  type NewFollower,
  type NewReaction,
  type Recommendation,
} from './items';

/** One place, with every friend who sent it. */
export interface PlaceCard {
  /** The user's own copy if they have one, since that holds their corrections. */
  place: Place;
  /** Newest first. */
  recommendations: Recommendation[];
  /** The user's visits and lists, for a place that is in their journal. */
  known: PlaceSummary | null;
}

export type SectionName = ItemKind | 'suggestedFriend';

export interface Section<T> {
  shown: T[];
  hasMore: boolean;
  /** Shown or not. */
  unread: number;
}

export interface Inbox {
  /** False until the server has answered once. */
  fetched: boolean;
  recommendation: Section<PlaceCard>;
  follower: Section<NewFollower>;
  reaction: Section<NewReaction>;
  suggestedFriend: Section<Suggestion>;
}

export const UNREAD_TABLES = ['inboxItems', ...SUGGESTION_TABLES] as const;
export const INBOX_TABLES = [...UNREAD_TABLES, 'places', 'reviews', 'lists', 'listEntries'] as const;

const ON_NEWEST_CARDS = `cardId IN (
  SELECT cardId FROM inboxItems WHERE kind = ? AND ${IS_SHOWN} GROUP BY cardId ORDER BY max(position) DESC LIMIT ?
)`;

/** The unread count takes in pages not yet fetched. */
const readPaging = (db: Reader) =>
  db.all<{ kind: ItemKind; next: number | null; unread: number }>(
    `SELECT kind, next,
       unreadAfter + (SELECT count(*) FROM inboxItems WHERE kind = section.kind AND NOT read AND ${IS_SHOWN}) AS unread
     FROM inboxSections section`,
  );

const countUnread = (suggestions: Suggestion[]) => suggestions.filter(({ read }) => !read).length;

async function intoCards(db: Reader, all: Recommendation[]): Promise<PlaceCard[]> {
  const byPlace = groupBy(all, ({ place }) => place.id);
  const summaries = await readPlaceSummaries(db, { ids: [...byPlace.keys()] });
  return Array.from(byPlace, ([id, recommendations]) => {
    const known = summaries.find(({ place }) => place.id === id && place.deletedAt === null) ?? null;
    const [{ place, sharedBy }] = recommendations;
    return { place: known?.place ?? placeFrom(place, sharedBy), recommendations, known };
  });
}

/** The first `sizes` cards or rows of each section, from the phone alone. */
export async function readInbox(db: Reader, sizes: Record<SectionName, number>): Promise<Inbox> {
  const [items, pages, suggestions] = await Promise.all([
    readItems(
      db,
      ITEM_KINDS.map(() => ON_NEWEST_CARDS).join(' OR '),
      ITEM_KINDS.flatMap((kind) => [kind, sizes[kind] + 1]),
    ),
    readPaging(db),
    readSuggestions(db),
  ]);
  const section = <T>(name: SectionName, all: T[]): Section<T> => {
    const { next = null, unread = 0 } = pages.find(({ kind }) => kind === name) ?? {};
    return { shown: all.slice(0, sizes[name]), hasMore: all.length > sizes[name] || next !== null, unread };
  };
  const recommendations = items.filter((item) => item.kind === 'recommendation');
  const followers = items.filter((item) => item.kind === 'follower');
  const reactions = items.filter((item) => item.kind === 'reaction');
  return {
    fetched: pages.length > 0,
    recommendation: section('recommendation', await intoCards(db, recommendations)),
    follower: section('follower', followers),
    reaction: section('reaction', reactions),
    suggestedFriend: { ...section('suggestedFriend', suggestions), unread: countUnread(suggestions) },
  };
}

export async function readUnreadCount(db: Reader): Promise<number> {
  const [pages, suggestions] = await Promise.all([readPaging(db), readSuggestions(db)]);
  return pages.reduce((sum, { unread }) => sum + unread, countUnread(suggestions));
}
