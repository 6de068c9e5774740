import { limits } from '@/constants/limits';
import { UserError } from '@/lib/base/errors';
import { lengthOf, tidy } from '@/lib/base/text';
import type { LatLng, Place, PlaceFacts } from '@/lib/base/types';
import type { Reader, Transaction } from '@/lib/db/database';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import { putRecords, readById, saveDefaults, saveEdits } from '@/lib/db/table';
import { placesTable, seenPlacesTable } from '@/lib/db/tables';

export const placeFrom = (facts: PlaceFacts, sharedBy: string | null = null): Place => ({
  ...facts,
  original: null,
  sharedBy: facts.source === 'provider' ? null : sharedBy,
  deletedAt: null,
});

export interface OwnPlaceInput {
  name: string;
  address?: string | null;
  pin: LatLng | null;
}

export function ownPlace(id: string, input: OwnPlaceInput, source: 'manual' | 'import' = 'manual'): Place {
  const name = tidy(input.name);
  const address = tidy(input.address ?? '');
  if (!name) throw new UserError('errors.placeNameMissing');
  if (lengthOf(name) > limits.placeName) throw new UserError('errors.placeNameTooLong', { most: limits.placeName });
  if (lengthOf(address) > limits.address) throw new UserError('errors.addressTooLong', { most: limits.address });
  return placeFrom({
    id,
    providerId: null,
    name,
    lat: input.pin?.lat ?? null,
    lng: input.pin?.lng ?? null,
    address: address || null,
    category: null,
    hours: null,
    timezone: null,
    closedPermanently: false,
    source,
  });
}

/** The journal's own copy, or else one that search, the wall or the Inbox has shown. */
export async function readPlace(db: Reader, id: string): Promise<Place | null> {
  const kept = await readById(db, placesTable, id);
  return kept?.deletedAt === null ? kept : readById(db, seenPlacesTable, id);
}

/** Adds places to the journal. One that is already there stays as it is, with the user's corrections. */
export async function keepPlaces(tx: Transaction, places: readonly Place[]): Promise<void> {
  const missing = new Map(places.map((place) => [place.id, place]));
  const kept = await tx.all<{ id: string }>(`SELECT id FROM places WHERE deletedAt IS NULL AND id IN ${ANY_OF}`, [
    anyOf(missing.keys()),
  ]);
  for (const { id } of kept) missing.delete(id);

  const isOwn = ({ source, sharedBy }: Place) => source !== 'provider' && !sharedBy;
  const added = [...missing.values()];
  await saveEdits(tx, placesTable, added.filter(isOwn));
  await saveDefaults(
    tx,
    placesTable,
    added.filter((place) => !isOwn(place)),
  );
}

/** Lets the Place page open places that are not part of the journal. These never sync. */
export const rememberPlaces = (tx: Transaction, places: readonly Place[]): Promise<void> =>
  putRecords(tx, seenPlacesTable, places);
