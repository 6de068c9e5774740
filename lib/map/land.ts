import type { Point } from '@/lib/base/geometry';
import { project } from './camera';
import { COASTS } from './coasts';

let outlines: Point[][] | undefined;

const outlineOf = (pairs: string): Point[] =>
  pairs.split(/\s+/).map((pair) => {
    const [lng, lat] = pair.split(',').map(Number);
    return project({ lat, lng });
  });

/** The stretches of a parallel that run over land, each from west to east. */
export function landAlong(y: number): [west: number, east: number][] {
  outlines ??= Object.values(COASTS).map(outlineOf);
  return outlines.flatMap((outline) => {
    const shores: number[] = [];
    outline.forEach((from, index) => {
      const to = outline[(index + 1) % outline.length];
      if (from.y <= y !== to.y <= y) shores.push(from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y));
    });
    shores.sort((a, b) => a - b);
    return Array.from({ length: shores.length / 2 }, (_, pair): [number, number] => [
      shores[pair * 2],
      shores[pair * 2 + 1],
    ]);
  });
}
