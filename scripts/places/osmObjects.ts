import type { LatLng } from '@/lib/base/types';
import { tidy } from '@/lib/base/text';
import { isObject, type Json } from './osmFile';

export type Tags = Record<string, string | undefined>;

export interface OsmObject {
  /** "node/123", the same whichever tool wrote the file. */
  ref: string | null;
  tags: Tags;
  centre: LatLng | null;
}

const TYPES: Record<string, string> = { n: 'node', w: 'way', r: 'relation' };
const REF = /^(n|w|r|a|nodes?|ways?|relations?)(?:_[a-z]+)?\/?(\d+)$/;

const objectsIn = (value: unknown): Json[] => (Array.isArray(value) ? value.filter(isObject) : []);
const fieldsOf = (value: unknown): Json => (isObject(value) ? value : {});
const numberOf = (value: unknown) =>
  typeof value === 'number' || (typeof value === 'string' && value.trim()) ? Number(value) : NaN;
const point = (lat: unknown, lng: unknown): LatLng => ({ lat: numberOf(lat), lng: numberOf(lng) });

function tagsOf(fields: unknown): Tags {
  const tags: Tags = Object.create(null);
  for (const [key, value] of Object.entries(fieldsOf(fields))) {
    if (typeof value !== 'string' && typeof value !== 'number') continue;
    tags[key] = tidy(String(value).normalize().replace(/\s+/g, ' ')) || undefined;
  }
  return tags;
}

function refOf(...spellings: unknown[]): string | null {
  for (const spelling of spellings) {
    const [, type, id] = REF.exec(String(spelling).toLowerCase()) ?? [];
    // osmium numbers an area twice its way's id, or twice its relation's id and one.
    if (type === 'a') return `${Number(id) % 2 ? 'relation' : 'way'}/${Math.floor(Number(id) / 2)}`;
    if (type) return `${TYPES[type[0]]}/${id}`;
  }
  return null;
}

/** The middle of the bounding box, as Overpass has it, to OpenStreetMap's seven decimals. */
function centreOf(points: LatLng[]): LatLng | null {
  const middle = (values: number[]) =>
    Number(((values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2).toFixed(7));
  if (points.length === 0) return null;
  const lat = middle(points.map((each) => each.lat));
  const lng = middle(points.map((each) => each.lng));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

function geoJsonPoints(shape: unknown): LatLng[] {
  if (isObject(shape)) return geoJsonPoints(shape.coordinates ?? shape.geometries);
  if (!Array.isArray(shape)) return [];
  return typeof shape[0] === 'object' ? shape.flatMap(geoJsonPoints) : [point(shape[1], shape[0])];
}

function fromFeature({ id, properties, geometry }: Json): OsmObject {
  const given = fieldsOf(properties);
  const type = given['@type'] ?? given.osm_type ?? given.element_type ?? given.element ?? given.type;
  const number = given['@id'] ?? given.osm_id ?? given.osmid ?? given.id;
  return {
    ref: refOf(id, number, `${type}/${number}`),
    tags: tagsOf(isObject(given.tags) ? given.tags : given),
    centre: centreOf(geoJsonPoints(geometry)),
  };
}

/** Overpass gives a position in one of several ways, depending on the query's `out`. */
function overpassPoints({ lat, lon, center, bounds, geometry, members }: Json): LatLng[] {
  if (lat !== undefined) return [point(lat, lon)];
  if (isObject(center)) return overpassPoints(center);
  if (isObject(bounds)) return [point(bounds.minlat, bounds.minlon), point(bounds.maxlat, bounds.maxlon)];
  return objectsIn(geometry ?? members).flatMap(overpassPoints);
}

const partsOf = ({ nodes, members }: Json): string[] =>
  Array.isArray(nodes) ? nodes.map((id) => `node/${id}`) : objectsIn(members).map(({ type, ref }) => `${type}/${ref}`);

export async function* osmObjects(records: AsyncIterable<Json>): AsyncGenerator<OsmObject> {
  // After `out; >; out skel;` a building only names its corners, and they may come later in the file.
  const corners = new Map<string | null, LatLng>();
  const outlines = new Map<string | null, string[]>();
  const waiting: OsmObject[] = [];

  for await (const record of records) {
    if ('properties' in record) {
      yield fromFeature(record);
      continue;
    }
    const ref = refOf(`${record.type}/${record.id}`);
    const object = { ref, tags: tagsOf(record.tags), centre: centreOf(overpassPoints(record)) };
    if (object.centre) corners.set(ref, object.centre);
    else outlines.set(ref, partsOf(record));
    if (!record.tags) continue;
    if (object.centre) yield object;
    else waiting.push(object);
  }

  for (const object of waiting) {
    const parts = (outlines.get(object.ref) ?? []).flatMap((part) => outlines.get(part) ?? part);
    yield { ...object, centre: centreOf(parts.flatMap((part) => corners.get(part) ?? [])) };
  }
}
