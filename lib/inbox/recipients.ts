import { groupBy } from '@/lib/base/collections';
import { fold } from '@/lib/base/text';
import type { Instant, Person, Place } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import { readFriends } from '@/lib/people/follows';
import type { Friend } from '@/lib/people/tables';
import { unsentRecommendations } from './sending';
import { readSentPlaces, type SentPlace } from './sentPlaces';
import { readRecommendedToMe } from './tips';

export interface Recipient extends Friend {
  /** When they were last sent anything. Zero for never. */
  lastSentAt: Instant;
  /** How many of the places at hand they have been sent already, and when the last was. */
  had: { places: number; at: Instant; waiting: boolean } | null;
  /** They recommended one of these places to the user. */
  tipped: boolean;
}

export const RECIPIENT_TABLES = ['friends', 'sentPlaces'] as const;

const latest = (sends: readonly SentPlace[]) => Math.max(0, ...sends.map(({ sentAt }) => sentAt));

/** Everyone that places can be sent to: recent friends first, then mutual ones, then by name. */
export async function readRecipients(db: Reader, accountId: string | null, placeIds: string[]): Promise<Recipient[]> {
  const [friends, sent, unsent, tips] = await Promise.all([
    readFriends(db),
    readSentPlaces(db, placeIds),
    unsentRecommendations.read(db, accountId),
    readRecommendedToMe(db),
  ]);
  const waiting = unsent.flatMap(({ to, places, queuedAt }) =>
    to.flatMap((friend) => places.map((place) => ({ friendId: friend.id, placeId: place.id, sentAt: queuedAt }))),
  );
  const sendsTo = groupBy([...sent, ...waiting], ({ friendId }) => friendId);
  const isAtHand = ({ placeId }: { placeId: string }) => placeIds.includes(placeId);
  const tipsters = new Set(tips.filter(isAtHand).map(({ senderId }) => senderId));

  const recipients = friends.map((friend): Recipient => {
    const sends = sendsTo.get(friend.id) ?? [];
    const repeats = sends.filter(isAtHand);
    const had = {
      places: new Set(repeats.map(({ placeId }) => placeId)).size,
      at: latest(repeats),
      waiting: repeats.every((send) => waiting.includes(send)),
    };
    return { ...friend, lastSentAt: latest(sends), had: had.places > 0 ? had : null, tipped: tipsters.has(friend.id) };
  });
  const mutual = ({ following, followsMe }: Friend) => Number(following && followsMe);
  return recipients.sort((a, b) => b.lastSentAt - a.lastSentAt || mutual(b) - mutual(a));
}

export function searchPeople<T extends Person>(people: readonly T[], query: string): readonly T[] {
  if (!query) return people;
  const words = fold(query).split(' ');
  return people.filter(({ displayName, handle }) => {
    const text = fold(`${displayName} @${handle}`);
    return words.every((word) => text.includes(word));
  });
}

/** A friend's private place may be their home, so it can go back to them and to nobody else. */
export const isSomeoneElses = ({ sharedBy }: Place, accountId: string | null): boolean =>
  sharedBy !== null && sharedBy !== accountId;
