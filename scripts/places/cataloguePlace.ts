import { find as timeZonesAt } from 'geo-tz/all';
import { v5 as uuidFrom } from 'uuid';
import { limits } from '@/constants/limits';
import { clip } from '@/lib/base/text';
import type { HoursRange, LatLng, PlaceFacts } from '@/lib/base/types';
import { findableWords } from '@/lib/places/searchWords';
import { addressOf, categoryOf, cuisinesOf, kindOf } from './describe';
import type { OsmObject, Tags } from './osmObjects';
import { usualHours } from './usualHours';

export type CataloguePlace = PlaceFacts & LatLng & { nameWords: string; kindWords: string };

export const SKIPS = {
  notFood: 'not a place to eat or drink',
  noName: 'no name',
  noPosition: 'no position (Overpass needs "out center"; GeoJSON needs longitude and latitude in WGS 84)',
  noId: 'no OpenStreetMap id (osmium export needs "--add-unique-id type_id")',
};

/** A closure is a place that is gone, name and all: it closes the row from an earlier load, and adds none. */
export type Outcome = { place: CataloguePlace } | { closure: string } | { skip: keyof typeof SKIPS };

const LONGEST_CATEGORY = 60;
const OTHER_NAME = /^(name:[a-z]{2,3}([-_][a-z]+)?|(alt|int|short|loc)_name)$/i;
const MOST_NAMES = 12;
const MOST_REMEMBERED_HOURS = 50_000;

/** Journals store these ids, so the recipe can never change. */
export const placeIdOf = (ref: string): string => uuidFrom(`https://www.openstreetmap.org/${ref}`, uuidFrom.URL);

export const wordsFor = (texts: string[]): string =>
  [...new Set(texts.map((text) => findableWords(clip(text, limits.placeName)).join(' ')))].join(' ').trim();

// Chains repeat the same hours, and reading them is the slowest step of a load.
const hoursByText = new Map<string, HoursRange[] | null>();

function hoursOf(text: string | undefined): HoursRange[] | null {
  if (!text) return null;
  if (hoursByText.size > MOST_REMEMBERED_HOURS) hoursByText.clear();
  if (!hoursByText.has(text)) hoursByText.set(text, usualHours(text));
  return hoursByText.get(text) ?? null;
}

function formerName(tags: Tags): string | undefined {
  // Where a bank has moved in, `name` is the bank's.
  const takenOver = [tags.amenity, tags.shop, tags.office].some((use) => use && use !== 'vacant' && use !== 'no');
  return tags['disused:name'] ?? tags['was:name'] ?? (takenOver ? undefined : tags.name) ?? tags.old_name;
}

export function cataloguePlace({ ref, tags, centre }: OsmObject): Outcome {
  const liveKind = kindOf(tags);
  const kind = liveKind ?? kindOf(tags, 'disused:') ?? kindOf(tags, 'was:');
  if (!kind) return { skip: 'notFood' };
  if (!ref) return { skip: 'noId' };
  const otherNames = Object.keys(tags)
    .filter((key) => OTHER_NAME.test(key))
    .sort()
    .flatMap((key) => tags[key] ?? []);
  const name = liveKind ? (tags.name ?? tags['name:en'] ?? otherNames[0] ?? tags.brand) : formerName(tags);
  if (!name) return liveKind ? { skip: 'noName' } : { closure: placeIdOf(ref) };
  if (!centre) return { skip: 'noPosition' };

  const [timezone] = timeZonesAt(centre.lat, centre.lng);
  const cuisines = cuisinesOf(tags);
  return {
    place: {
      id: placeIdOf(ref),
      providerId: ref,
      name: clip(name, limits.placeName),
      ...centre,
      address: clip(addressOf(tags, timezone), limits.address) || null,
      category: clip(categoryOf(kind, cuisines), LONGEST_CATEGORY),
      hours: hoursOf(tags.opening_hours),
      timezone,
      closedPermanently: !liveKind,
      source: 'provider',
      nameWords: wordsFor([name, ...otherNames].slice(0, MOST_NAMES)),
      kindWords: wordsFor([...cuisines, kind]),
    },
  };
}
