import { limits } from '@/constants/limits';
import { lengthOf, tidy } from '@/lib/base/text';
import type { LatLng, Place } from '@/lib/base/types';
import { pinOf } from './distance';
import type { PlaceEdits } from './editing';
import { hoursFrom, slotProblem, slotsFrom, type Slot } from './hoursForm';
import { deviceTimeZone } from './wallClock';

export interface PlaceForm {
  name: string;
  address: string;
  pin: LatLng | null;
  slots: Slot[];
  timezone: string;
  closedPermanently: boolean;
}

export const formOf = (place: Place): PlaceForm => ({
  name: place.name,
  address: place.address ?? '',
  pin: pinOf(place),
  slots: slotsFrom(place.hours),
  timezone: place.timezone ?? deviceTimeZone(),
  closedPermanently: place.closedPermanently,
});

export const isFaulty = ({ name, address, slots }: PlaceForm): boolean =>
  !tidy(name) ||
  lengthOf(tidy(name)) > limits.placeName ||
  lengthOf(tidy(address)) > limits.address ||
  slots.some(slotProblem);

export const changedFields = (before: PlaceForm, after: PlaceForm): (keyof PlaceForm)[] =>
  (Object.keys(after) as (keyof PlaceForm)[]).filter(
    (key) => JSON.stringify(before[key]) !== JSON.stringify(after[key]),
  );

/** Only what the user changed, so that saving keeps whatever another phone changed while the form was open. */
export function editsBetween(before: PlaceForm, after: PlaceForm): PlaceEdits {
  const edits = changedFields(before, after).map((field) =>
    field === 'slots' || field === 'timezone'
      ? { hours: hoursFrom(after.slots), timezone: after.timezone }
      : { [field]: after[field] },
  );
  return Object.assign({}, ...edits);
}
