import { limits } from '@/constants/limits';
import { clamp, type Point, type Size } from '@/lib/base/geometry';
import type { LatLng } from '@/lib/base/types';
import { metresBetween } from '@/lib/places/distance';
import {
  isInView,
  MAX_ZOOM,
  MIN_ZOOM,
  nearestCopy,
  panBy,
  project,
  TILE_SIZE,
  unproject,
  worldSize,
  type Camera,
} from './camera';

/** How much of the map's top and bottom is covered by other things. */
export interface Insets {
  top: number;
  bottom: number;
}

export const STREET_ZOOM = 16;
const DISTRICT_ZOOM = 14;
const HOMING_LEVELS = 2.5;
const FIT_MARGIN = 64;
const NEIGHBOURS_SHOWN = 6;

export const WHOLE_WORLD: Camera = { x: 0.5, y: 0.47, zoom: 1.5 };

export const closeOn = (pin: LatLng): Camera => ({ ...project(pin), zoom: STREET_ZOOM });

export const overDistrict = (pin: LatLng): Camera => ({ ...project(pin), zoom: DISTRICT_ZOOM });

/** A tap from far out is only a rough aim, so the map comes closer for the next one. */
export const homeInOn = (point: Point, camera: Camera): Camera =>
  camera.zoom < DISTRICT_ZOOM ? { ...point, zoom: Math.min(STREET_ZOOM, camera.zoom + HOMING_LEVELS) } : camera;

/** For a pin that moved by itself, as it does with the fix. The map goes after it, unless the user was looking elsewhere. */
export function followPin(pin: LatLng, before: LatLng | null, camera: Camera, size: Size): Camera {
  const shows = (spot: LatLng) => isInView(project(spot), camera, size, 0);
  if (camera.zoom <= WHOLE_WORLD.zoom) return closeOn(pin);
  return shows(pin) || (before && !shows(before)) ? camera : closeOn(pin);
}

/** The shortest stretch of longitude that holds every point, which may cross the antimeridian. */
function eastWestSpan(points: readonly Point[]): [west: number, east: number] {
  const sorted = Float64Array.from(points, ({ x }) => x - Math.floor(x)).sort();
  let span: [number, number] = [sorted[0], sorted[sorted.length - 1]];
  for (let index = 1; index < sorted.length; index++) {
    if (sorted[index - 1] + 1 - sorted[index] < span[1] - span[0]) span = [sorted[index], sorted[index - 1] + 1];
  }
  return span;
}

/** Shows one or more points in the uncovered part of the map, no closer than `closest`. */
export function fitCamera(points: readonly Point[], size: Size, insets: Insets, closest: number): Camera {
  const [west, east] = eastWestSpan(points);
  const north = points.reduce((least, { y }) => Math.min(least, y), 1);
  const south = points.reduce((most, { y }) => Math.max(most, y), 0);
  const zoomToHold = (span: number, room: number) =>
    span > 0 ? Math.log2(Math.max(FIT_MARGIN, room - 2 * FIT_MARGIN) / (span * TILE_SIZE)) : Infinity;
  const zoom = clamp(
    Math.min(zoomToHold(east - west, size.width), zoomToHold(south - north, size.height - insets.top - insets.bottom)),
    MIN_ZOOM,
    closest,
  );
  return panBy({ x: (west + east) / 2, y: (north + south) / 2, zoom }, 0, (insets.top - insets.bottom) / 2);
}

/** Centred on the user, and wide enough for the closest few of the points that are nearby. */
export function aroundUser(fix: LatLng, points: readonly Point[], size: Size, insets: Insets): Camera {
  const user = project(fix);
  const closest = points
    .map((point) => ({ point, metres: metresBetween(fix, unproject(point)) }))
    .filter(({ metres }) => metres <= limits.nearbyMetres)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, NEIGHBOURS_SHOWN);
  const balanced = closest.flatMap(({ point }) => [point, { x: 2 * user.x - point.x, y: 2 * user.y - point.y }]);
  return fitCamera([user, ...balanced], size, insets, closest.length > 0 ? STREET_ZOOM : DISTRICT_ZOOM);
}

/** Spreads a cluster out. It always comes closer, even where the members already fill the map. */
export function intoCluster(members: readonly Point[], camera: Camera, size: Size, insets: Insets): Camera {
  const fitted = fitCamera(members, size, insets, MAX_ZOOM);
  return { ...fitted, zoom: clamp(camera.zoom + 1, fitted.zoom, MAX_ZOOM) };
}

/** Slides no further than it takes to bring a point clear of the edges, and of whatever covers them. */
export function uncover(point: Point, camera: Camera, size: Size, insets: Insets): Camera {
  const world = worldSize(camera.zoom);
  const left = (nearestCopy(point.x, camera.x) - camera.x) * world + size.width / 2;
  const top = (point.y - camera.y) * world + size.height / 2;
  return panBy(
    camera,
    clamp(left, FIT_MARGIN, size.width - FIT_MARGIN * 2) - left,
    clamp(top, insets.top + FIT_MARGIN, size.height - insets.bottom - FIT_MARGIN * 1.5) - top,
  );
}
