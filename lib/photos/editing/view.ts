import { middleOf, rotated, turnedSize, type Point, type Rect, type Size } from '@/lib/base/geometry';

/** How a part of the photo lies on the stage: centred, turned, and as large as fits. */
export interface PhotoView {
  stage: Size;
  part: Rect;
  turns: number;
  /** Points on screen for each pixel of the original. */
  scale: number;
}

export function viewOf(stage: Size, part: Rect, turns: number, margin: number): PhotoView {
  const { width, height } = turnedSize(part, turns);
  const room = (length: number) => Math.max(1, length - 2 * margin);
  return { stage, part, turns, scale: Math.min(room(stage.width) / width, room(stage.height) / height) };
}

/** A movement on screen, as it runs across the original. */
export const unturned = (movement: Point, turns: number): Point => rotated(movement, -90 * turns);

export function pointInPhoto({ stage, part, turns, scale }: PhotoView, onStage: Point): Point {
  const offset = unturned({ x: onStage.x - stage.width / 2, y: onStage.y - stage.height / 2 }, turns);
  const middle = middleOf(part);
  return { x: middle.x + offset.x / scale, y: middle.y + offset.y / scale };
}
