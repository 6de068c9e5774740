export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export function clamp(value: number, low: number, high: number): number {
  'worklet';
  return value < low ? low : value > high ? high : value;
}

export const wholeOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, width, height });

export const middleOf = ({ x, y, width, height }: Rect): Point => ({ x: x + width / 2, y: y + height / 2 });

/** Clockwise about the origin, with y pointing down. */
export function rotated({ x, y }: Point, degrees: number): Point {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function boxAround(points: readonly Point[]): Rect {
  'worklet';
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** The whole pixels that lie within `margin` of a rectangle and inside `bounds`. It may be empty. */
export function grownWithin(rect: Rect, margin: number, bounds: Size): Rect {
  'worklet';
  const x = clamp(Math.floor(rect.x - margin), 0, bounds.width);
  const y = clamp(Math.floor(rect.y - margin), 0, bounds.height);
  const right = clamp(Math.ceil(rect.x + rect.width + margin), x, bounds.width);
  const bottom = clamp(Math.ceil(rect.y + rect.height + margin), y, bounds.height);
  return { x, y, width: right - x, height: bottom - y };
}

export const turnedSize = ({ width, height }: Size, quarterTurns: number): Size =>
  quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
