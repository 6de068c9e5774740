'worklet';

import { clamp } from '@/lib/base/geometry';
import { findSources, measureDepth, REACH, type Level } from './levels';

/** Pixels from one patch to the next. */
export const STRIDE = 2;

/** A grid of the patches that touch the hole, each with the place that it copies from. */
export interface Field {
  level: Level;
  sources: Uint8Array;
  depths: Uint8Array;
  deepest: number;
  columns: number;
  rows: number;
  /** The grid cells in use, in reading order. The arrays below are indexed by cell. */
  cells: number[];
  centres: Int32Array;
  /** From a patch's centre to its source's, as a difference of pixel indices. */
  shifts: Int32Array;
  /** Three a cell: what to add to the source's red, green and blue, so that it takes on the light around the hole. */
  tints: Int32Array;
  costs: Int32Array;
}

export function layField(level: Level): Field {
  const { width, height } = level;
  const sources = findSources(level);
  const columns = Math.max(0, Math.ceil((width - 1 - 2 * REACH) / STRIDE) + 1);
  const rows = Math.max(0, Math.ceil((height - 1 - 2 * REACH) / STRIDE) + 1);
  const centres = new Int32Array(columns * rows);
  const cells: number[] = [];
  const lastX = width - 1 - REACH;
  for (let row = 0, cell = 0; row < rows; row++) {
    const start = Math.min(REACH + row * STRIDE, height - 1 - REACH) * width;
    for (let x = REACH, end = cell + columns; cell < end; cell++, x += STRIDE) {
      const centre = start + (x < lastX ? x : lastX);
      if (sources[centre]) continue;
      centres[cell] = centre;
      cells.push(cell);
    }
  }
  const shifts = new Int32Array(centres.length);
  const tints = new Int32Array(centres.length * 3);
  const costs = new Int32Array(centres.length);
  return { level, sources, ...measureDepth(level), columns, rows, cells, centres, shifts, tints, costs };
}

/** A cell's shift as it applies to an image that is `scale` times the size and `width` wide. */
export function scaledShift({ level, centres, shifts }: Field, cell: number, scale: number, width: number): number {
  const down = (((centres[cell] + shifts[cell]) / level.width) | 0) - ((centres[cell] / level.width) | 0);
  return (down * width + shifts[cell] - down * level.width) * scale;
}

/** Starts a field from the one at half its scale, if there is one. */
export function inherit(field: Field, coarse: Field | undefined): void {
  const { level, centres, shifts, sources, tints } = field;
  const anySource = sources.indexOf(1);
  for (const cell of field.cells) {
    const centre = centres[cell];
    shifts[cell] = anySource - centre;
    if (!coarse) continue;
    const column = clamp((((centre % level.width) / 2 - REACH) / STRIDE + 0.4) | 0, 0, coarse.columns - 1);
    const row = clamp(((((centre / level.width) | 0) / 2 - REACH) / STRIDE + 0.4) | 0, 0, coarse.rows - 1);
    const parent = row * coarse.columns + column;
    const shift = scaledShift(coarse, parent, 2, level.width);
    if (sources[centre + shift]) shifts[cell] = shift;
    field.costs[cell] = coarse.costs[parent];
    for (let channel = 0; channel < 3; channel++) tints[3 * cell + channel] = coarse.tints[3 * parent + channel];
  }
}
