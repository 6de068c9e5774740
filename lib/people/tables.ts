import { fold } from '@/lib/base/text';
import type { Instant, Person, PhotoRef, PlaceFacts, Review, Verdict } from '@/lib/base/types';
import { defineTable, type Columns } from '@/lib/db/table';

export interface Friend extends Person {
  following: boolean;
  followsMe: boolean;
  /** By the user. Nobody is told that they are blocked. */
  blocked: boolean;
}

export interface SharedReview extends Pick<Review, 'id' | 'dish' | 'note' | 'visitedOn' | 'createdAt'> {
  verdict: Verdict;
  author: Person;
  place: PlaceFacts;
  photos: PhotoRef[];
  coverAt: number;
}

export const EMOJIS = ['yum', 'want', 'wow'] as const;
export type Emoji = (typeof EMOJIS)[number];

export interface Reactor extends Person {
  emoji: Emoji;
}

export interface Reactions {
  /** The review's. */
  id: string;
  mine: Emoji | null;
  /** Everyone but the user. */
  tally: Record<Emoji, number>;
  /** Null until the review has been opened. */
  people: Reactor[] | null;
}

export interface ContactMatch extends Person {
  /** Their name in the address book. It may be empty. */
  contactName: string;
  /** An e-mail address is confirmed. A number is only what its owner typed. */
  matchedBy: 'email' | 'phone';
}

export interface Suggestion extends ContactMatch {
  createdAt: Instant;
  read: boolean;
  dismissed: boolean;
}

const personColumns: Columns<Person> = { id: 'plain', handle: 'plain', displayName: 'plain', avatarKey: 'plain' };

export const friendsTable = defineTable<Friend>(
  'friends',
  { ...personColumns, following: 'flag', followsMe: 'flag', blocked: 'flag' },
  (friend) => fold(`${friend.displayName} @${friend.handle}`),
);

export const friendMealsTable = defineTable<SharedReview & { keptAt: Instant }>('friendMeals', {
  id: 'plain',
  dish: 'plain',
  note: 'plain',
  verdict: 'plain',
  visitedOn: 'plain',
  createdAt: 'plain',
  keptAt: 'plain',
  author: 'json',
  place: 'json',
  photos: 'json',
  coverAt: 'plain',
});

export const reactionsTable = defineTable<Reactions>('reactions', {
  id: 'plain',
  mine: 'plain',
  tally: 'json',
  people: 'json',
});

export const suggestionsTable = defineTable<Suggestion>('suggestions', {
  ...personColumns,
  contactName: 'plain',
  matchedBy: 'plain',
  createdAt: 'plain',
  read: 'flag',
  dismissed: 'flag',
});
