import type { Place, PlaceFacts } from '@/lib/base/types';
import { stretchesOf } from './hours';
import { placeFrom } from './records';

/** The place as others know it: without the user's corrections, which are theirs alone. */
export function uncorrected({ original, ...place }: Place): PlaceFacts {
  const { id, providerId, name, lat, lng, address, category, hours, timezone, closedPermanently, source } = {
    ...place,
    ...original,
  };
  return { id, providerId, name, lat, lng, address, category, hours, timezone, closedPermanently, source };
}

/** What a user may correct on a catalogue place. Fields that only make sense together are corrected together. */
const CORRECTABLE = {
  pin: ['lat', 'lng'],
  hours: ['hours', 'timezone'],
  closed: ['closedPermanently'],
} as const;

export type Correction = keyof typeof CORRECTABLE;

const CORRECTIONS = Object.keys(CORRECTABLE) as Correction[];

const fieldsOf = (facts: PlaceFacts, corrections: Correction[]): Partial<PlaceFacts> =>
  Object.fromEntries(corrections.flatMap((name) => CORRECTABLE[name].map((field) => [field, facts[field]])));

/** Hours count as the same when they are open at the same times, however they are written. */
function sameFact(a: PlaceFacts, b: PlaceFacts, field: keyof PlaceFacts): boolean {
  if (field !== 'hours') return a[field] === b[field];
  return JSON.stringify(stretchesOf(a.hours ?? [])) === JSON.stringify(stretchesOf(b.hours ?? []));
}

export const correctionsOf = ({ original }: Place): Correction[] =>
  CORRECTIONS.filter((name) => original && CORRECTABLE[name][0] in original);

/** The catalogue's facts, with the user's own values wherever they differ in the given respects. */
export function corrected(catalogue: PlaceFacts, own: PlaceFacts, respects = CORRECTIONS): Place {
  const differing = respects.filter((name) => CORRECTABLE[name].some((field) => !sameFact(catalogue, own, field)));
  const original = differing.length > 0 ? fieldsOf(catalogue, differing) : null;
  return { ...placeFrom(catalogue), ...fieldsOf(own, differing), original };
}
