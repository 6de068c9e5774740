// These run inside gestures, on a phone's UI thread.

import type { Point } from '@/lib/base/geometry';

export interface Grid {
  tile: number;
  /** From one tile's edge to the next one's. */
  pitch: number;
  count: number;
  height: number;
}

const COLUMNS = 3;

/** The band along a scrolling edge in which a held tile scrolls, and the most that it does so in points a millisecond. */
const EDGE = 72;
const FASTEST = 0.9;

export function layOutGrid(width: number, gap: number, count: number): Grid {
  const pitch = (width + gap) / COLUMNS;
  return { tile: pitch - gap, pitch, count, height: Math.max(0, Math.ceil(count / COLUMNS) * pitch - gap) };
}

export function cornerOf({ pitch }: Pick<Grid, 'pitch'>, slot: number): Point {
  'worklet';
  return { x: (slot % COLUMNS) * pitch, y: Math.floor(slot / COLUMNS) * pitch };
}

/** The nearest slot, which may lie past the last photo. */
export function slotAt({ pitch }: Grid, { x, y }: Point): number {
  'worklet';
  const column = Math.min(COLUMNS - 1, Math.max(0, Math.floor(x / pitch)));
  return Math.max(0, Math.floor(y / pitch)) * COLUMNS + column;
}

/** Negative near the top of a window of this height, positive near its bottom, and faster the nearer. */
export function edgeSpeed(y: number, height: number): number {
  'worklet';
  const depth = Math.max(0, y - (height - EDGE)) - Math.max(0, EDGE - y);
  return Math.min(1, Math.max(-1, depth / EDGE)) * FASTEST;
}
