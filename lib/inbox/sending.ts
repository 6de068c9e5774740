import { limits } from '@/constants/limits';
import { UserError } from '@/lib/base/errors';
import { lengthOf, tidy } from '@/lib/base/text';
import type { Audience, Instant, Person, PhotoRef, Place, PlaceFacts, Verdict } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import { defineTable, putRecords, readWhere } from '@/lib/db/table';
import { uncorrected } from '@/lib/places/corrections';
import { invoke, isRefusal, needRemote } from '@/lib/remote/calls';
import { readReview } from '@/lib/reviews/detail';
import type { Services } from '@/lib/services';
import { nudgePushes } from './pushes';
import { keepSentPlaces } from './sentPlaces';
import { defineUnsent } from './unsent';

export const MOST_FRIENDS = 20;
export const MOST_PLACES = 20;

interface OwnVerdict {
  id: string;
  verdict: Verdict;
  dish: string;
}

/** What the user is about to send. */
export interface Offer {
  places: Place[];
  review: (OwnVerdict & { cover: PhotoRef | null; audience: Audience }) | null;
}

/** One tap of Send. Its id lets the server tell a retry from a second recommendation. */
export interface Outgoing {
  id: string;
  to: Person[];
  places: PlaceFacts[];
  message: string;
  review: OwnVerdict | null;
  queuedAt: Instant;
}

type RefusalReason = 'notFriends' | 'privatePlace' | 'tooManyWaiting' | 'invalid';

export interface Delivery {
  id: string;
  outgoing: Outgoing;
  /** By friend's id. Everyone else got theirs. */
  refusals: Partial<Record<string, RefusalReason>>;
}

const deliveriesTable = defineTable<Delivery>('deliveries', { id: 'plain', outgoing: 'json', refusals: 'json' });

/** A draft or a friend's review adds nothing: only the user's own published verdict goes with a place. */
export async function readOffer(db: Reader, places: Place[], reviewId?: string): Promise<Offer> {
  const own = reviewId ? await readReview(db, reviewId) : null;
  if (!own?.published || !own.verdict) return { places, review: null };
  const { id, verdict, dish, audience, photos, coverPhotoId } = own;
  const cover = photos.find((photo) => photo.id === coverPhotoId) ?? null;
  return { places, review: { id, verdict, dish, audience, cover } };
}

/** The user has sent a great deal this hour. The recommendation waits, as it would offline. */
export const isTooFast = (error: unknown): boolean => isRefusal(error, 'too_fast');

async function askServer(services: Services, { id, to, places, message, review }: Outgoing) {
  const request = { id, to: to.map((friend) => friend.id), places, message, review };
  try {
    return (await invoke<Pick<Delivery, 'refusals'>>(needRemote(services), 'recommend', request)).refusals;
  } catch (error) {
    if (!isRefusal(error) || !error.code.startsWith('bad_')) throw error;
    return Object.fromEntries(request.to.map((friendId) => [friendId, 'invalid' as const]));
  }
}

export const unsentRecommendations = defineUnsent<Outgoing>('recommendation', async (services, outgoing) => {
  const { accountId } = services.identity;
  const refusals = await askServer(services, outgoing);
  nudgePushes(services);
  const { id, to, places, queuedAt: sentAt } = outgoing;
  const reached = to.filter((friend) => !refusals[friend.id]);
  await services.db.write(async (tx) => {
    if (tx.identity.accountId !== accountId) return;
    await putRecords(tx, deliveriesTable, [{ id, outgoing, refusals }]);
    await keepSentPlaces(
      tx,
      reached.flatMap((friend) => places.map((place) => ({ friendId: friend.id, placeId: place.id, sentAt }))),
    );
  });
});

/** Keeps it on the phone until `unsentRecommendations` has been flushed. */
export async function queueRecommendation(
  { db, clock, newId }: Services,
  { places, review }: Offer,
  to: readonly Person[],
  typed: string,
): Promise<void> {
  const message = tidy(typed);
  if (to.length === 0) throw new UserError('inbox.send.choose');
  if (to.length > MOST_FRIENDS) throw new UserError('inbox.send.tooManyFriends', { most: MOST_FRIENDS });
  if (places.length > MOST_PLACES) throw new UserError('inbox.send.tooManyPlaces', { most: MOST_PLACES });
  if (lengthOf(message) > limits.message) throw new UserError('inbox.send.messageTooLong', { most: limits.message });
  const outgoing: Outgoing = {
    id: newId(),
    to: to.map(({ id, handle, displayName, avatarKey }) => ({ id, handle, displayName, avatarKey })),
    places: places.map(uncorrected),
    message,
    review: review && { id: review.id, verdict: review.verdict, dish: review.dish },
    queuedAt: clock.stamp(),
  };
  await db.write((tx) => unsentRecommendations.add(tx, outgoing.id, outgoing));
}

/** The oldest outcome that the user has not been told. */
export const readNextDelivery = async (db: Reader): Promise<Delivery | null> =>
  (await readWhere(db, deliveriesTable, 'TRUE ORDER BY rowid LIMIT 1')).at(0) ?? null;

export const forgetDelivery = ({ db }: Services, id: string): Promise<void> =>
  db.write(async (tx) => {
    await tx.run('DELETE FROM deliveries WHERE id = ?', [id]);
    tx.touch('deliveries');
  });
