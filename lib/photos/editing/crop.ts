import { clamp, middleOf, type Point, type Rect, type Size } from '@/lib/base/geometry';

/** Width over height, lying down. */
export const SHAPES = { square: 1, classic: 4 / 3, wide: 16 / 9 } as const;
export type ShapeName = keyof typeof SHAPES;

const SHORTEST_SIDE = 96;

/** Whole pixels inside the photo, or null for all of it. */
function settled(rect: Rect, photo: Size): Rect | null {
  const width = clamp(Math.round(rect.width), 1, photo.width);
  const height = clamp(Math.round(rect.height), 1, photo.height);
  const x = clamp(Math.round(rect.x), 0, photo.width - width);
  const y = clamp(Math.round(rect.y), 0, photo.height - height);
  return width === photo.width && height === photo.height ? null : { x, y, width, height };
}

/** Lying down or standing up. */
export const hasShape = ({ width, height }: Size, shape: ShapeName): boolean =>
  Math.abs(Math.max(width, height) - SHAPES[shape] * Math.min(width, height)) < 2;

/** The exact ratio of a crop that has one of the shapes, so that rounding never adds up. */
function ratioOf(crop: Size): number {
  const shape = (Object.keys(SHAPES) as ShapeName[]).find((name) => hasShape(crop, name));
  return shape ? SHAPES[shape] ** Math.sign(crop.width - crop.height) : crop.width / crop.height;
}

const leastWidth = (ratio: number) => SHORTEST_SIDE * Math.max(1, ratio);

/** A crop of this ratio about the same middle, as near to `width` as fits. */
export function shapedCrop(crop: Rect, photo: Size, ratio: number, width = Infinity): Rect | null {
  const fitted = Math.min(Math.max(width, leastWidth(ratio)), photo.width, photo.height * ratio);
  const { x, y } = middleOf(crop);
  return settled({ x: x - fitted / 2, y: y - fitted / ratio / 2, width: fitted, height: fitted / ratio }, photo);
}

export const scaledCrop = (crop: Rect, photo: Size, factor: number): Rect | null =>
  shapedCrop(crop, photo, ratioOf(crop), crop.width * factor);

export const movedCrop = (crop: Rect, photo: Size, by: Point): Rect | null =>
  settled({ ...crop, x: crop.x + by.x, y: crop.y + by.y }, photo);

/** The edges within `reach` of a finger: -1 for left or top, 1 for right or bottom, 0 for neither. */
export function gripAt(crop: Rect, finger: Point, reach: number): Point {
  const side = (offset: number, length: number) => {
    const inward = Math.min(reach, length / 3);
    return offset < inward ? -1 : offset > length - inward ? 1 : 0;
  };
  return { x: side(finger.x - crop.x, crop.width), y: side(finger.y - crop.y, crop.height) };
}

/** Moves the gripped edges while the opposite ones stay. With no edge gripped, it moves the whole. */
export function draggedCrop(crop: Rect, photo: Size, grip: Point, by: Point, keepShape: boolean): Rect | null {
  if (grip.x === 0 && grip.y === 0) return movedCrop(crop, photo, by);
  const room = (side: number, start: number, length: number, whole: number) =>
    side < 0 ? start + length : side > 0 ? whole - start : whole;
  const mostWidth = room(grip.x, crop.x, crop.width, photo.width);
  const mostHeight = room(grip.y, crop.y, crop.height, photo.height);
  let width = Math.min(mostWidth, Math.max(SHORTEST_SIDE, crop.width + grip.x * by.x));
  let height = Math.min(mostHeight, Math.max(SHORTEST_SIDE, crop.height + grip.y * by.y));
  if (keepShape) {
    const ratio = ratioOf(crop);
    const wanted = grip.x && grip.y ? (width + height * ratio) / 2 : grip.x ? width : height * ratio;
    width = Math.min(Math.max(wanted, leastWidth(ratio)), mostWidth, mostHeight * ratio);
    height = width / ratio;
  }
  const x = crop.x + ((crop.width - width) * (1 - grip.x)) / 2;
  const y = crop.y + ((crop.height - height) * (1 - grip.y)) / 2;
  return settled({ x, y, width, height }, photo);
}
