import { boxAround, grownWithin, rotated, type Point, type Rect, type Size } from '@/lib/base/geometry';
import type { PhotoEdits, TextLayer, Trail } from '@/lib/photos/edits';
import { labelOf } from './lettering';

// iOS lays text out within the height of its view, so a part is never cut close.
const LEAST_MARGIN = 200;

const pair = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** A smooth SVG path. It never has no length, since a single dab would then not be drawn. */
export function pathOf({ points }: Trail): string {
  const last = points[points.length - 1];
  const curves = points.slice(1, -1).map((point, index) => {
    const next = points[index + 2];
    return `Q${pair(point)} ${pair({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
  });
  return `M${pair(points[0])}${curves.join('')}L${pair({ x: last.x + 0.2, y: last.y })}`;
}

function cornersOf(layer: TextLayer): Point[] {
  const { width, height } = labelOf(layer);
  return [-width, width]
    .flatMap((x) => [-height, height].map((y) => rotated({ x: x / 2, y: y / 2 }, layer.angle)))
    .map(({ x, y }) => ({ x: layer.x + x, y: layer.y + y }));
}

/** The part of the photo that strokes and text can touch, or null if there is none. */
export function inkedPart({ strokes, textLayers }: PhotoEdits, photo: Size): Rect | null {
  const points = [...strokes.flatMap((stroke) => stroke.points), ...textLayers.flatMap(cornersOf)];
  if (points.length === 0) return null;
  const margin = Math.max(LEAST_MARGIN, ...strokes.map(({ width }) => width), ...textLayers.map(({ size }) => size));
  const part = grownWithin(boxAround(points), margin, photo);
  return part.width * part.height > 0 ? part : null;
}
