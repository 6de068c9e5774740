import { mapPaced, type Pace } from '@/lib/base/pacing';
import { validPin } from '@/lib/map/coordinates';
import { plainText } from './markup';
import { checkCount, checkDepth, damaged, otherKind, type Placemark, type Reading } from './reading';

type Fields = Record<string, unknown>;

const isObject = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** Takeout has changed the case of its field names over the years. */
const lowerCased = (value: unknown): Fields =>
  Object.fromEntries(Object.entries(isObject(value) ? value : {}).map(([key, field]) => [key.toLowerCase(), field]));

const textOf = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';

const firstText = (...values: unknown[]): string => values.map(textOf).find(Boolean) ?? '';

function checkNesting(value: unknown, depth: number) {
  if (!isObject(value)) return;
  checkDepth(depth);
  for (const inner of Object.values(value)) checkNesting(inner, depth + 1);
}

function pointOf(coordinates: unknown): Placemark['position'] {
  if (!Array.isArray(coordinates) || coordinates.length === 0) return 'noPosition';
  const [lng, lat] = coordinates.map((value) => Number(textOf(value) || NaN));
  return validPin(lat, lng) ?? (lat === 0 && lng === 0 ? 'noPosition' : 'badPosition');
}

function positionOf(geometry: unknown): Placemark['position'] {
  if (!isObject(geometry)) return 'noPosition';
  const { type = 'Point', coordinates, geometries } = geometry;
  if (type === 'Point') return pointOf(coordinates);
  if (type === 'MultiPoint' && Array.isArray(coordinates)) return pointOf(coordinates[0]);
  const parts = Array.isArray(geometries) ? geometries.map(positionOf) : [];
  return parts.find((position) => typeof position !== 'string') ?? 'lineOrArea';
}

/** Where Takeout knows nothing else about a place, its link still holds what was searched for. */
const searchedFor = (link: string): string => new URLSearchParams(link.split('?')[1]).get('q') ?? '';

function placemarkOf(feature: unknown): Placemark {
  const { geometry, properties } = isObject(feature) ? feature : ({} as Fields);
  const about = lowerCased(properties);
  const location = lowerCased(about.location);
  return {
    name:
      firstText(location.name, location['business name'], about.name, about.title) ||
      searchedFor(firstText(about.google_maps_url, about['google maps url'])),
    address: firstText(location.address, about.address),
    note: plainText(textOf(about.description)) || firstText(about.comment, about.note, about.review_text_published),
    position: positionOf(geometry),
  };
}

function parse(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw damaged(cause);
  }
}

/** Adds the features of a GeoJSON file, such as Takeout's saved places, to the reading. */
export async function readGeoJson(json: string, reading: Reading, pace: Pace): Promise<void> {
  const root = parse(json);
  const features = isObject(root) && (root.type === 'Feature' ? [root] : root.features);
  if (!Array.isArray(features)) throw otherKind();
  checkCount(reading.placemarks.length + features.length);
  await mapPaced(features, pace, (feature) => {
    checkNesting(feature, 3);
    reading.placemarks.push(placemarkOf(feature));
  });
}
