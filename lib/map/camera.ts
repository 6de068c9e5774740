import { clamp, type Point, type Size } from '@/lib/base/geometry';
import type { LatLng } from '@/lib/base/types';

// Web Mercator, with the world one unit square. `x` runs on past 0 and 1, so that panning meets no seam.

/** The point in the middle of the map, and how closely it is seen. */
export interface Camera extends Point {
  zoom: number;
}

export const TILE_SIZE = 256;
export const MIN_ZOOM = 0;
export const MAX_ZOOM = 19;

/** Things are drawn this far beyond the map's edges, so that a drag finds them already there. */
export const OVERSCAN = 160;

const MAX_LATITUDE = 85.0511287798;
const RADIANS = Math.PI / 180;

/** The width of the whole world on screen. */
export function worldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

export function project({ lat, lng }: LatLng): Point {
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function unproject({ x, y }: Point): LatLng {
  return {
    lat: Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI)) / RADIANS,
    lng: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** The same meridian, in whichever copy of the world is closest to `near`. */
export const nearestCopy = (x: number, near: number): number => x + Math.round(near - x);

/** Follows a finger that moved so far on screen. */
export function panBy({ x, y, zoom }: Camera, right: number, down: number): Camera {
  'worklet';
  const world = worldSize(zoom);
  return { x: x - right / world, y: clamp(y - down / world, 0, 1), zoom };
}

/** What lies under a spot on screen, measured from the map's top left corner. */
export function pointAt(camera: Camera, size: Size, left: number, top: number): Point {
  'worklet';
  const world = worldSize(camera.zoom);
  return { x: camera.x + (left - size.width / 2) / world, y: camera.y + (top - size.height / 2) / world };
}

/** Zooms by some levels while `fixed` stays where it is on screen. */
export function zoomAbout(camera: Camera, levels: number, fixed: Point): Camera {
  'worklet';
  const zoom = clamp(camera.zoom + levels, MIN_ZOOM, MAX_ZOOM);
  const shrink = 2 ** (camera.zoom - zoom);
  return { x: fixed.x + (camera.x - fixed.x) * shrink, y: clamp(fixed.y + (camera.y - fixed.y) * shrink, 0, 1), zoom };
}

/** Part of the way from one camera to another, such that everything on screen travels in a straight line. */
export function partWay(from: Camera, to: Camera, share: number): Camera {
  'worklet';
  if (share >= 1) return to;
  const levels = to.zoom - from.zoom;
  const travelled = Math.abs(levels) < 1e-6 ? share : (1 - 2 ** (-levels * share)) / (1 - 2 ** -levels);
  return {
    x: from.x + (to.x - from.x) * travelled,
    y: from.y + (to.y - from.y) * travelled,
    zoom: from.zoom + levels * share,
  };
}

/** Whether a point is on the map, or within `margin` of its edges. */
export function isInView(point: Point, camera: Camera, size: Size, margin: number): boolean {
  const world = worldSize(camera.zoom);
  return (
    Math.abs(point.y - camera.y) * world <= size.height / 2 + margin &&
    Math.abs(nearestCopy(point.x, camera.x) - camera.x) * world <= size.width / 2 + margin
  );
}

/** A longer flight would be a blur, and would fetch every tile on its way. */
export const isShortFlight = (from: Camera, to: Camera, size: Size): boolean =>
  Math.abs(to.zoom - from.zoom) <= 5 &&
  isInView(to, { ...from, zoom: Math.min(from.zoom, to.zoom) }, size, size.height);

/** How far from the origin the camera may stray on screen. */
export const ORIGIN_REACH = 8192;

/** Views are placed in 32-bit floats, which are pixels out at street level unless measured from somewhere close. */
export function originFor(camera: Camera, current: Point): Point {
  const strayed = Math.hypot(camera.x - current.x, camera.y - current.y) * worldSize(camera.zoom);
  return strayed <= ORIGIN_REACH ? current : { x: camera.x, y: camera.y };
}
