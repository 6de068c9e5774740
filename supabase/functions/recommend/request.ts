import { Refusal, type Body } from '../_shared/http.ts';

const MOST_FRIENDS = 20;
const MOST_PLACES = 20;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const isId = (value: unknown): value is string => typeof value === 'string' && UUID.test(value);

const isObject = (value: unknown): value is Body => typeof value === 'object' && value !== null;

const isOneOf = (value: unknown, ...allowed: string[]) => allowed.some((one) => one === value);

const isListOf = <T>(value: unknown, most: number, isItem: (item: unknown) => item is T): value is T[] =>
  Array.isArray(value) && value.length <= most && value.every(isItem);

/** Counted as Postgres counts, and without the NULs and half surrogate pairs that it cannot hold. */
const isText = (value: unknown, most: number): value is string =>
  typeof value === 'string' &&
  value.length <= 2 * most &&
  [...value].length <= most &&
  value.isWellFormed() &&
  !value.includes('\0');

function need(holds: boolean, code: string): asserts holds {
  if (!holds) throw new Refusal(400, code);
}

const isRange = (value: unknown): value is Body =>
  isObject(value) && typeof value.day === 'number' && isText(value.open, 5) && isText(value.close, 5);

/** Only the fields that a place has. The database then holds their values to the rules of any saved place. */
function readPlace(place: Body) {
  const { id, name, source, closedPermanently = false, lat = null, lng = null, hours = null } = place;
  const { providerId = null, address = null, category = null, timezone = null } = place;
  const details = { providerId, address, category, timezone };
  need(isId(id) && isText(name, 200) && name.trim() !== '' && typeof closedPermanently === 'boolean', 'bad_place');
  need(isOneOf(source, 'provider', 'manual', 'import'), 'bad_place');
  need(
    Object.values(details).every((detail) => detail === null || isText(detail, 300)),
    'bad_place',
  );
  need((lat === null && lng === null) || (typeof lat === 'number' && typeof lng === 'number'), 'bad_place');
  need(hours === null || isListOf(hours, 70, isRange), 'bad_place');
  const ranges = hours?.map(({ day, open, close }) => ({ day, open, close })) ?? null;
  return { id, name, source, closedPermanently, lat, lng, ...details, hours: ranges };
}

function readReview(review: unknown) {
  need(isObject(review), 'bad_review');
  const { id, verdict, dish = '' } = review;
  need(isId(id) && isOneOf(verdict, 'gem', 'disappointment') && isText(dish, 120), 'bad_review');
  return { id, verdict, dish };
}

/** The arguments of deliver_recommendations, but for the sender, who is never taken from the body. */
export function readRequest({ id, to, places, message = '', review }: Body) {
  need(isId(id), 'bad_request');
  need(isListOf(to, MOST_FRIENDS, isId) && to.length > 0, 'bad_recipients');
  need(isListOf(places, MOST_PLACES, isObject) && places.length > 0, 'bad_place');
  need(new Set(places.map((place) => place.id)).size === places.length, 'bad_place');
  need(isText(message, 200), 'bad_message');
  need(!review || places.length === 1, 'bad_review');
  return {
    request: id,
    friends: to,
    places: places.map(readPlace),
    message,
    review: review ? readReview(review) : undefined,
  };
}
