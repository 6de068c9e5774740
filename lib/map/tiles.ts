import type { Point, Size } from '@/lib/base/geometry';
import { TILE_SIZE, worldSize, type Camera } from './camera';

/** Like a point's, `x` runs on past the world's edges. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Only what is on screen, middle first: public tile servers forbid fetching ahead. */
export function tilesInView(camera: Camera, size: Size): Tile[] {
  const z = Math.round(camera.zoom);
  const count = 2 ** z;
  const [across, down] = [size.width, size.height].map((length) => (length / 2 / worldSize(camera.zoom)) * count);
  const [middleX, middleY] = [camera.x * count, camera.y * count];
  const tiles: Tile[] = [];
  for (let y = Math.max(0, Math.floor(middleY - down)); y < Math.min(count, middleY + down); y++) {
    for (let x = Math.floor(middleX - across); x < middleX + across; x++) tiles.push({ z, x, y });
  }
  const offCentre = ({ x, y }: Tile) => Math.hypot(x + 0.5 - middleX, y + 0.5 - middleY);
  return tiles.sort((a, b) => offCentre(a) - offCentre(b));
}

/** Where its top left corner lies at its own zoom, measured from the origin. */
export const tileCorner = ({ z, x, y }: Tile, origin: Point) => ({
  left: x * TILE_SIZE - Math.round(origin.x * worldSize(z)),
  top: y * TILE_SIZE - Math.round(origin.y * worldSize(z)),
});

function shareGround(a: Tile, b: Tile): boolean {
  const [coarse, fine] = a.z < b.z ? [a, b] : [b, a];
  const ratio = 2 ** (fine.z - coarse.z);
  return Math.floor(fine.x / ratio) === coarse.x && Math.floor(fine.y / ratio) === coarse.y;
}

// Enlarged any further, a tile is a smear and the grid says more.
const FURTHEST_STAND_IN = 4;

/** Loaded tiles of other zooms that cover for wanted ones which have not arrived. */
export function standIns(wanted: readonly Tile[], loaded: readonly Tile[]): Tile[] {
  const missing = wanted.filter((tile) => !loaded.some((other) => other.z === tile.z && shareGround(other, tile)));
  return loaded.filter((tile) =>
    missing.some((gap) => Math.abs(gap.z - tile.z) <= FURTHEST_STAND_IN && shareGround(gap, tile)),
  );
}

export function tileUrl(template: string, { z, x, y }: Tile): string {
  const count = 2 ** z;
  return template
    .replace('{z}', String(z))
    .replace('{x}', String(((x % count) + count) % count))
    .replace('{y}', String(y));
}
