import { limits } from '@/constants/limits';
import { chunk } from '@/lib/base/collections';
import { isUnreachable, throwIfCancelled } from '@/lib/base/errors';
import { derivedId } from '@/lib/base/ids';
import { createPace, mapPaced, stretchOf, type Job, type Pace } from '@/lib/base/pacing';
import { clip, fold, tidy } from '@/lib/base/text';
import type { LatLng, Place, PlaceFacts } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import { placesTable } from '@/lib/db/tables';
import { cellOf, cellsNear, fetchCells } from '@/lib/places/catalogue';
import { metresTo } from '@/lib/places/distance';
import { ownPlace, placeFrom } from '@/lib/places/records';
import { IS_IN_USE } from '@/lib/reviews/placeSummaries';
import type { Services } from '@/lib/services';
import { t } from '@/locales';
import { createPlaceFinder, MATCH_METRES, type PlaceFinder } from './placeFinder';
import { hasPin, type Placemark } from './reading';

export interface Match {
  placemark: Placemark;
  /** Null where there is no position. Repeats of one pin share a place. */
  place: Place | null;
  /** The journal has this place already. */
  known: boolean;
}

export interface Matching {
  matches: Match[];
  /** Why the catalogue played no part. Null if it did, or if this build has none. */
  lookupProblem: 'offline' | 'failed' | null;
}

const CELLS_A_STEP = 250;
const PLACES_A_READ = 1000;
// Two branches of a chain can face each other across a street, so a repeat must be closer than a match.
const REPEAT_METRES = 10;

const oneLine = (text: string, most: number) => clip(tidy(text).replace(/\s+/g, ' '), most);

/** Its id comes from its name and pin, so the same file gives the same places again, and on another phone. */
function manualPlace({ name, address }: Placemark, pin: LatLng): Place {
  const id = derivedId('import', fold(name), pin.lat.toFixed(5), pin.lng.toFixed(5));
  const shownName = oneLine(name, limits.placeName) || oneLine(address, limits.placeName) || t('importing.unnamed');
  return ownPlace(id, { name: shownName, address: oneLine(address, limits.address), pin }, 'import');
}

/** Gives back the first place of that name on that spot, which is the place itself unless it is a repeat. */
function createRepeatFinder(): (place: Place, pin: LatLng) => Place {
  const namesakes = new Map<string, Place[]>();
  return (place, pin) => {
    const name = fold(place.name);
    const first = cellsNear(pin, REPEAT_METRES)
      .flatMap((cell) => namesakes.get(`${cell} ${name}`) ?? [])
      .find((other) => (metresTo(other, pin) ?? Infinity) <= REPEAT_METRES);
    const key = `${cellOf(pin)} ${name}`;
    if (!first) namesakes.set(key, [...(namesakes.get(key) ?? []), place]);
    return first ?? place;
  };
}

async function readJournalPlaces(db: Reader, pace: Pace) {
  const byId = new Map<string, Place>();
  const finder = createPlaceFinder<Place>();
  let page: Place[] = [];
  do {
    const sql = `SELECT * FROM places p WHERE id > ? AND deletedAt IS NULL AND ${IS_IN_USE} ORDER BY id LIMIT ?`;
    page = (await db.all(sql, [page.at(-1)?.id ?? '', PLACES_A_READ])).map(placesTable.decode);
    for (const place of page) {
      byId.set(place.id, place);
      finder.add(place);
    }
    await pace(0);
  } while (page.length === PLACES_A_READ);
  return { ...finder, byId };
}

async function fetchCandidates(services: Services, placemarks: readonly Placemark[], pace: Pace, signal?: AbortSignal) {
  const cells = new Set<number>();
  await mapPaced(placemarks.filter(hasPin), stretchOf(pace, 0, 0), ({ position }) =>
    cellsNear(position, MATCH_METRES).forEach((cell) => cells.add(cell)),
  );
  const finder = createPlaceFinder<PlaceFacts>();
  // Sorted, so that the server cannot tell in what order the places were saved.
  const steps = chunk(
    [...cells].sort((a, b) => a - b),
    CELLS_A_STEP,
  );
  for (const [index, step] of steps.entries()) {
    const stretch = stretchOf(pace, index / steps.length, (index + 1) / steps.length);
    await stretch(0);
    await mapPaced(await fetchCells(services, step, signal), stretch, finder.add);
  }
  return finder;
}

/** Finds the place that each placemark stands for. Only coarse cells go to the server: names and pins stay here. */
export async function matchPlacemarks(
  services: Services,
  placemarks: readonly Placemark[],
  job: Job = {},
): Promise<Matching> {
  const pace = createPace(job);
  const journal = await readJournalPlaces(services.db, pace);
  const firstSeen = createRepeatFinder();
  let catalogue: PlaceFinder<PlaceFacts> | undefined;
  let lookupProblem: Matching['lookupProblem'] = null;
  try {
    if (services.remote) catalogue = await fetchCandidates(services, placemarks, stretchOf(pace, 0, 0.7), job.signal);
  } catch (error) {
    throwIfCancelled(job.signal);
    lookupProblem = isUnreachable(error) ? 'offline' : 'failed';
  }

  function placeFor(placemark: Placemark, pin: LatLng): Place {
    const manual = manualPlace(placemark, pin);
    if (journal.byId.has(manual.id)) return manual;

    // The user's own pin for a restaurant wins over the catalogue's, or the journal would hold it twice.
    const own = journal.find(placemark.name, pin);
    const listed = catalogue?.find(placemark.name, pin);
    if (own && (own.place.source !== 'provider' || own.likeness >= (listed?.likeness ?? 0))) return own.place;
    return listed ? placeFrom(listed.place) : firstSeen(manual, pin);
  }

  const matches: Match[] = [];
  await mapPaced(placemarks, stretchOf(pace, catalogue ? 0.7 : 0, 1), (placemark) => {
    const place = hasPin(placemark) ? placeFor(placemark, placemark.position) : null;
    const kept = place && journal.byId.get(place.id);
    matches.push({ placemark, place: kept ?? place, known: Boolean(kept) });
  });
  return { matches, lookupProblem };
}
