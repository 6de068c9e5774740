import { randomInt } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { chunk } from '@/lib/base/collections';
import type { LatLng, PlaceFacts } from '@/lib/base/types';
import { placeIdOf, wordsFor } from '@/scripts/places/cataloguePlace';
import { loadFile, type Batch } from '@/scripts/places/loadFile';
import { corpusPath, hasCorpus } from './corpus';
import { serverSql } from './serverSql';

export type InventedPlace = Partial<PlaceFacts> & LatLng & { name: string };

const write = ({ places, closures }: Batch) =>
  serverSql('select public.load_places($1, $2)', [JSON.stringify(places), closures]);

/** Puts invented places in the local server's catalogue. Giving one again with its id updates it, as a load would. */
export async function addToCatalogue(invented: InventedPlace[]): Promise<(PlaceFacts & LatLng)[]> {
  const places = invented.map((given) => {
    const providerId = given.providerId ?? `invented/${randomInt(2 ** 47)}`;
    const unknown = { address: null, category: null, hours: null, timezone: null, closedPermanently: false };
    return { id: placeIdOf(providerId), ...unknown, ...given, providerId, source: 'provider' as const };
  });
  const rows = places.map((place) => ({
    ...place,
    nameWords: wordsFor([place.name]),
    kindWords: wordsFor([place.category ?? '']),
  }));
  for (const batch of chunk(rows, 2000)) await write({ places: batch, closures: [] });
  return places;
}

export async function removeFromCatalogue(places: { id: string }[]): Promise<void> {
  await serverSql('delete from public.places where id = any ($1)', [places.map(({ id }) => id)]);
}

export const corpusPlaceFiles = (): string[] =>
  (hasCorpus ? readdirSync(corpusPath('places')) : [])
    .filter((name) => name.endsWith('.gz'))
    .map((name) => corpusPath('places', name));

export async function loadCorpusPlaces(): Promise<void> {
  for (const path of corpusPlaceFiles()) await loadFile(path, write);
}
