import type { Point, Size } from '@/lib/base/geometry';
import { isInView, nearestCopy, OVERSCAN, type Camera } from './camera';
import { markerLevel, type Cluster } from './clusters';
import { labelWidths } from './labels';

export interface Marker<T> extends Cluster<T> {
  labelWidth: number;
  offScreen: boolean;
}

/** What to draw for a camera. However many places there are, it is no more than fits on a screen and its overscan. */
export function markersInView<T extends Point & { name: string }>(
  clustersAt: (level: number) => Cluster<T>[],
  camera: Camera,
  size: Size,
): Marker<T>[] {
  const level = markerLevel(camera.zoom);
  const clusters = clustersAt(level)
    .filter((cluster) => isInView(cluster, camera, size, OVERSCAN))
    .map((cluster) => ({ ...cluster, x: nearestCopy(cluster.x, camera.x) }));
  const widths = labelWidths(clusters, level);
  return clusters.map((cluster, index) => ({
    ...cluster,
    labelWidth: widths[index],
    offScreen: !isInView(cluster, camera, size, 0),
  }));
}
