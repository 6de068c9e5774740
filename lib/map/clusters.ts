import type { Point } from '@/lib/base/geometry';
import { MAX_ZOOM, worldSize } from './camera';

/** Stands on its first member's spot. One member makes a plain pin. */
export interface Cluster<T> extends Point {
  members: T[];
}

const WALKING_ZOOM = 13;

/** No two markers come closer than this on both axes. Among streets it is just enough to tap each; further out, roomier. */
export const spacingAt = (level: number): Point => (level < WALKING_ZOOM ? { x: 64, y: 64 } : { x: 46, y: 60 });

// A point's own cell comes first: in a crowd, that is nearly always the answer.
const COLUMN_STEPS = [0, -1, 1, 0, 0, -1, 1, -1, 1];
const ROW_STEPS = [0, 0, 0, -1, 1, -1, -1, 1, 1];

/** Markers are arranged anew every quarter of a zoom. Rounding down means that, in between, they only move apart. */
export const markerLevel = (zoom: number): number => Math.floor(zoom * 4) / 4;

/**
 * One pass for one zoom level: each point joins a marker that is too close to it, or becomes one. Cells are the size of
 * the spacing, so each holds one marker at most. Where the camera looks plays no part, so panning regroups nothing.
 */
export function clusterPoints<T extends Point>(points: readonly T[], level: number): Cluster<T>[] {
  const columns = Math.floor(worldSize(level) / spacingAt(level).x);
  const rows = worldSize(level) / spacingAt(level).y;
  const cells = new Map<number, Cluster<T>>();

  for (const point of points) {
    const { x, y } = point;
    const column = Math.floor(x * columns) + columns;
    const row = Math.floor(y * rows);
    let joined: Cluster<T> | undefined;
    for (let step = 0; step < 9 && !joined; step++) {
      const other = cells.get((row + ROW_STEPS[step]) * columns + ((column + COLUMN_STEPS[step]) % columns));
      if (!other) continue;
      const apart = Math.abs(other.x - x);
      if (step === 0 || (Math.min(apart, 1 - apart) * columns < 1 && Math.abs(other.y - y) * rows < 1)) joined = other;
    }
    if (joined) joined.members.push(point);
    else cells.set(row * columns + (column % columns), { x, y, members: [point] });
  }
  return [...cells.values()];
}

/** Clusters each level when it is first looked at. */
export function clusterIndex<T extends Point>(points: readonly T[]): (level: number) => Cluster<T>[] {
  const levels = new Map<number, Cluster<T>[]>();
  return (level) => {
    const clusters = levels.get(level) ?? clusterPoints(points, level);
    levels.set(level, clusters);
    return clusters;
  };
}

/** True where no zoom would part them, as in a food hall. */
export const areAtOneSpot = (points: readonly Point[]): boolean => clusterPoints(points, MAX_ZOOM).length === 1;
