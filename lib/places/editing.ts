import { UserError } from '@/lib/base/errors';
import type { LatLng, Place, PlaceFacts } from '@/lib/base/types';
import { saveEdits } from '@/lib/db/table';
import { placesTable } from '@/lib/db/tables';
import type { Services } from '@/lib/services';
import { corrected, uncorrected } from './corrections';
import { pinOf } from './distance';
import { ownPlace, readPlace } from './records';
import { deviceTimeZone, isTimeZone } from './wallClock';

/** Only what is given changes. A catalogue place keeps the catalogue's name and address. */
export type PlaceEdits = Partial<
  Pick<PlaceFacts, 'name' | 'address' | 'hours' | 'timezone' | 'closedPermanently'> & { pin: LatLng | null }
>;

function withEdits(place: Place, { pin = pinOf(place), ...fields }: PlaceEdits): Place {
  const edited = { ...place, ...fields };
  const { name, address, lat, lng } = ownPlace(place.id, { ...edited, pin });
  const hours = edited.hours?.length ? edited.hours : null;
  const timezone = edited.timezone ?? (hours && deviceTimeZone());
  if (fields.timezone && !isTimeZone(fields.timezone)) throw new UserError('places.edit.unknownZone');
  const wanted = { ...edited, name, address, lat, lng, hours, timezone };
  return place.source === 'provider' ? corrected(uncorrected(place), wanted) : wanted;
}

/** Applies edits to the place as it is now, which a sync may have changed meanwhile, and keeps it in the journal. */
export function editPlace({ db }: Services, place: Place, edits: PlaceEdits): Promise<Place> {
  return db.write(async (tx) => {
    const edited = withEdits((await readPlace(tx, place.id)) ?? place, edits);
    await saveEdits(tx, placesTable, [edited]);
    return edited;
  });
}

/** The edits that give a place these facts again: the catalogue's, or the user's own for an undo. */
export function editsRestoring(facts: PlaceFacts): PlaceEdits {
  const { hours, timezone, closedPermanently } = facts;
  return { pin: pinOf(facts), hours, timezone, closedPermanently };
}
