// What a finger on the photo does with each tool. Every point here is in pixels of the original.
import { wholeOf, type Point, type Rect, type Size } from '@/lib/base/geometry';
import type { PhotoEdits, Trail } from '@/lib/photos/edits';
import type { InkName } from '@/theme/inks';
import { draggedCrop, gripAt, hasShape, type ShapeName } from './crop';
import { handleOf, layerAt, movedLayer, twistedLayer, withLayer } from './lettering';
import type { PhotoView } from './view';

export const TOOLS = ['crop', 'filter', 'draw', 'text', 'erase'] as const;
export type Tool = (typeof TOOLS)[number];

/** In points on screen. */
export const BRUSHES = {
  draw: { small: 3, medium: 7, large: 14 },
  erase: { small: 18, medium: 36, large: 60 },
} as const;
export type BrushSize = keyof typeof BRUSHES.draw;

/** What the user has in hand. Undo leaves it alone. */
export interface Kit {
  tool: Tool;
  ink: InkName;
  draw: BrushSize;
  erase: BrushSize;
  shape: ShapeName | null;
  /** The index of the chosen text, or -1. */
  layer: number;
}

export const FIRST_KIT: Kit = { tool: 'filter', ink: 'white', draw: 'medium', erase: 'medium', shape: null, layer: -1 };

export interface Bench {
  photo: Size;
  edits: PhotoEdits;
  kit: Kit;
}

export interface Drag {
  /** The text that it picks up, or -1 if it puts the chosen one down. */
  layer?: number;
  to(finger: Point): PhotoEdits;
}

const FINGER_POINTS = 24;

export const cropOf = ({ photo, edits }: Pick<Bench, 'photo' | 'edits'>): Rect => edits.crop ?? wholeOf(photo);

/** Undo can take the crop out of the shape that was chosen. */
export const heldShape = (bench: Bench): ShapeName | null =>
  bench.kit.shape && hasShape(cropOf(bench), bench.kit.shape) ? bench.kit.shape : null;

const between = (from: Point, to: Point): Point => ({ x: to.x - from.x, y: to.y - from.y });
const distance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);
const bearing = (from: Point, to: Point) => (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;

function dragCrop(bench: Bench, { scale }: PhotoView, start: Point): Drag {
  const crop = cropOf(bench);
  const grip = gripAt(crop, start, FINGER_POINTS / scale);
  const keepShape = heldShape(bench) !== null;
  return {
    to: (finger) => ({ ...bench.edits, crop: draggedCrop(crop, bench.photo, grip, between(start, finger), keepShape) }),
  };
}

function dragBrush({ edits, kit }: Bench, { scale, part }: PhotoView, start: Point, tool: 'draw' | 'erase'): Drag {
  let trail: Trail = { points: [start], width: BRUSHES[tool][kit[tool]] / scale };
  const radius = trail.width / 2;
  const touches = ({ x, y }: Point) =>
    x > part.x - radius && x < part.x + part.width + radius && y > part.y - radius && y < part.y + part.height + radius;
  return {
    to(finger) {
      if (distance(trail.points[trail.points.length - 1], finger) * scale > 2)
        trail = { ...trail, points: [...trail.points, finger] };
      if (!trail.points.some(touches)) return edits;
      return tool === 'draw'
        ? { ...edits, strokes: [...edits.strokes, { ...trail, ink: kit.ink }] }
        : { ...edits, eraseMasks: [...edits.eraseMasks, trail] };
    },
  };
}

function dragText({ edits, kit }: Bench, { scale, part }: PhotoView, start: Point): Drag {
  const reach = FINGER_POINTS / scale;
  const chosen = edits.textLayers[kit.layer];
  if (chosen && distance(handleOf(chosen), start) < Math.min(reach, distance(chosen, start))) {
    const twist = (finger: Point) =>
      twistedLayer(
        chosen,
        distance(chosen, finger) / distance(chosen, start),
        bearing(chosen, finger) - bearing(chosen, start),
        part,
      );
    return { to: (finger) => withLayer(edits, kit.layer, () => twist(finger)) };
  }
  const layer = layerAt(edits.textLayers, start, reach);
  return { layer, to: (finger) => withLayer(edits, layer, (held) => movedLayer(held, between(start, finger), part)) };
}

export function startDrag(bench: Bench, view: PhotoView, start: Point): Drag | null {
  const { tool } = bench.kit;
  if (tool === 'filter') return null;
  if (tool === 'crop') return dragCrop(bench, view, start);
  return tool === 'text' ? dragText(bench, view, start) : dragBrush(bench, view, start, tool);
}
