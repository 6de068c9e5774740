import type { Instant, Person, PhotoRef, PlaceFacts, Verdict } from '@/lib/base/types';
import type { Reader, Transaction } from '@/lib/db/database';
import type { SqlValue } from '@/lib/db/driver';
import { defineTable, putRecords, readWhere } from '@/lib/db/table';
import type { Emoji } from '@/lib/people/tables';

interface Arrival {
  id: string;
  /** The server's order of arrival. */
  position: number;
  read: boolean;
  createdAt: Instant;
  from: Person;
}

interface ReviewLink {
  id: string;
  cover: PhotoRef | null;
}

export interface Recommendation extends Arrival {
  kind: 'recommendation';
  place: PlaceFacts;
  /** The friend whose private place it is. */
  sharedBy: string | null;
  message: string;
  verdict: Verdict | null;
  dish: string;
  /** Null unless the user may read the sender's review. */
  review: ReviewLink | null;
  /** The sender's verdict on a place that the user recommended to them. */
  isReply: boolean;
  state: 'new' | 'added' | 'dismissed';
}

export interface NewFollower extends Arrival {
  kind: 'follower';
}

export interface NewReaction extends Arrival {
  kind: 'reaction';
  emoji: Emoji;
  /** The place's name, for a meal without one. */
  dish: string;
  review: ReviewLink;
}

/** Suggested friends are not among these: they come from the address book, and never reach the server. */
export type InboxItem = Recommendation | NewFollower | NewReaction;
export type ItemKind = InboxItem['kind'];

export const ITEM_KINDS = ['recommendation', 'follower', 'reaction'] as const satisfies ItemKind[];

interface KeptItem extends Pick<InboxItem, 'id' | 'kind' | 'position' | 'read'> {
  /** Recommendations of one place share a card. */
  cardId: string;
  fromId: string;
  state: Recommendation['state'] | null;
  /** As the server sent it. `read` and `state` beside it hold the user's marks since. */
  item: InboxItem;
}

const itemsTable = defineTable<KeptItem>('inboxItems', {
  id: 'plain',
  kind: 'plain',
  cardId: 'plain',
  fromId: 'plain',
  position: 'plain',
  read: 'flag',
  state: 'plain',
  item: 'json',
});

export const keepItems = (tx: Transaction, items: readonly InboxItem[]): Promise<void> =>
  putRecords(
    tx,
    itemsTable,
    items.map((item) => {
      const cardId = item.kind === 'recommendation' ? item.place.id : item.id;
      return { state: null, ...item, item, cardId, fromId: item.from.id };
    }),
  );

/** A dismissal and a block take effect at once, before any refresh. */
export const IS_SHOWN = "state IS NOT 'dismissed' AND fromId NOT IN (SELECT id FROM friends WHERE blocked)";

/** Newest first. */
export async function readItems(db: Reader, which: string, params: SqlValue[] = []): Promise<InboxItem[]> {
  const rows = await readWhere(db, itemsTable, `${IS_SHOWN} AND (${which}) ORDER BY position DESC`, params);
  return rows.map(({ item, read, state }) => ({ ...item, read, ...(state && { state }) }));
}

export async function readRecommendationsOf(db: Reader, placeId: string): Promise<Recommendation[]> {
  return (await readItems(db, 'cardId = ?', [placeId])).filter((item) => item.kind === 'recommendation');
}
