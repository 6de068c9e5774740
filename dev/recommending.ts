import type { Place } from '@/lib/base/types';
import { refreshInbox } from '@/lib/inbox/cache';
import { readInbox, type Inbox } from '@/lib/inbox/sections';
import {
  forgetDelivery,
  queueRecommendation,
  readNextDelivery,
  readOffer,
  unsentRecommendations,
  type Delivery,
} from '@/lib/inbox/sending';
import { follow } from '@/lib/people/follows';
import { ownPlace } from '@/lib/places/records';
import type { Services } from '@/lib/services';
import { anotherDevice, signUpDevice, type AccountDevice } from './accounts';
import { createNetwork } from './sync/network';

export type Diner = Awaited<ReturnType<typeof newDiner>>;

/** A signed-in device on a network that can be cut: a new account by its name, or another phone of an existing one. */
export async function newDiner(who: string | AccountDevice) {
  const network = createNetwork();
  const { fetch } = network;
  const account = await (typeof who === 'string'
    ? signUpDevice({ displayName: who, fetch })
    : anotherDevice(who, { fetch }));
  return { ...account.services, id: account.person.id, person: account.person, account, network };
}

export const newDiners = (...names: string[]): Promise<Diner[]> => Promise.all(names.map(newDiner));

/** New accounts, of which the first and each of the others follow one another. */
export async function newFriends(...names: string[]): Promise<Diner[]> {
  const [first, ...others] = await newDiners(...names);
  await Promise.all(others.flatMap((other) => [follow(first, other.person), follow(other, first.person)]));
  return [first, ...others];
}

export const inventPlace = ({ newId }: Services, name = 'Pho Lantern'): Place =>
  ownPlace(newId(), { name, address: '12 Quince Lane', pin: { lat: 38.712, lng: -9.139 } });

/** Does what the send sheet does, and answers with how it fared. */
export async function sendPlaces(
  from: Services,
  to: Pick<Diner, 'person'>[],
  places: Place[],
  { message = '', reviewId }: { message?: string; reviewId?: string } = {},
): Promise<Delivery> {
  const people = to.map(({ person }) => person);
  await queueRecommendation(from, await readOffer(from.db, places, reviewId), people, message);
  await unsentRecommendations.flush(from);
  const delivery = (await readNextDelivery(from.db))!;
  await forgetDelivery(from, delivery.id);
  return delivery;
}

/** Everything that the phone holds. */
export const keptInbox = ({ db }: Services): Promise<Inbox> =>
  readInbox(db, { recommendation: 1000, follower: 1000, reaction: 1000, suggestedFriend: 1000 });

export async function freshInbox(services: Services): Promise<Inbox> {
  await refreshInbox(services);
  return keptInbox(services);
}

export const freshCards = async (services: Services) => (await freshInbox(services)).recommendation.shown;

export const freshRecommendations = async (services: Services) =>
  (await freshCards(services)).flatMap(({ recommendations }) => recommendations);
