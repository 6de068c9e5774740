'worklet';

import { clamp, grownWithin, type Rect } from '@/lib/base/geometry';
import { bridge } from './eraser/bridge';
import { inherit, layField, type Field } from './eraser/field';
import { copyMatches, hideSeam, vote } from './eraser/fill';
import { eachRun, halve, type Level } from './eraser/levels';
import { createDice, improve } from './eraser/search';
import { copyOf, cut, packed, patched, type Pixels } from './image';

/** Matches are sought at a scale where the hole has no more pixels than this, so a large stroke costs little more. */
const MOST_SEARCHED = 4000;
/** The first guess is made at a scale where no pixel of the hole is farther than this from its edge. */
const DEEPEST_GUESS = 15;
/** How many patch searches one scale may spend. */
const SEARCHES = 2500;

/** How far around a hole of this many pixels its fill may be taken from. */
export function surroundingsOf(area: number): number {
  return Math.max(48, 1.3 * Math.sqrt(area));
}

function measureHole(hole: Uint8Array, width: number): { box: Rect; area: number } {
  let [left, top, right, bottom, area] = [Infinity, Infinity, 0, 0, 0];
  eachRun(hole, width, (y, start, end) => {
    left = Math.min(left, start);
    right = Math.max(right, end);
    top = Math.min(top, y);
    bottom = y + 1;
    area += end - start;
  });
  return { box: { x: left, y: top, width: right - left, height: bottom - top }, area };
}

/** Coarsest first. Empty if the hole leaves no whole patch to copy. */
function layFields(finest: Level): Field[] {
  const fields: Field[] = [];
  for (let level = finest; ; level = halve(level, true)) {
    const field = layField(level);
    if (!field.sources.includes(1)) return fields;
    fields.unshift(field);
    if (field.deepest <= DEEPEST_GUESS) return fields;
  }
}

function findMatches(fields: Field[]): void {
  const roll = createDice();
  fields.forEach((field, step) => {
    const first = step === 0;
    if (first) bridge(field.level);
    inherit(field, fields[step - 1]);
    const rounds = first ? 3 : clamp(Math.round(SEARCHES / field.cells.length), 1, 3);
    const radius = rounds > 1 ? Math.min(field.level.width, field.level.height) >> 1 : 2;
    for (let round = 0; round < rounds; round++) {
      // The guess stands until the patches have had two rounds to fit it.
      if (!first || round > 1) vote(field);
      improve(field, { backwards: round % 2 === 1, radius, leaps: first ? 6 : 0 }, roll);
    }
  });
}

function rebuild(full: Level, area: number): void {
  let finest = halve(full, false);
  let scale = 2;
  for (; area / scale ** 2 > MOST_SEARCHED; scale *= 2) finest = halve(finest, true);

  const fields = layFields(finest);
  if (fields.length > 0) {
    findMatches(fields);
    hideSeam(fields[fields.length - 1]);
    return copyMatches(fields[fields.length - 1], full, scale);
  }
  bridge(finest);
  eachRun(full.hole, full.width, (y, left, right) => {
    for (let x = left, at = y * full.width + left; x < right; x++, at++) {
      const guess = finest.pixels[Math.floor(y / scale) * finest.width + Math.floor(x / scale)];
      full.pixels[at] = (full.pixels[at] & ~0xffffff) | (guess & 0xffffff);
    }
  });
}

/** Removes what `mask` covers (any byte but 0) by rebuilding it from patches of its surroundings. */
export function erase(image: Pixels, mask: ArrayLike<number>): Pixels {
  const flags = new Uint8Array(image.width * image.height);
  if (mask.length !== flags.length) throw new RangeError('The mask needs one byte for each pixel.');
  for (let at = 0, end = flags.length; at < end; at++) if (mask[at]) flags[at] = 1;
  const { box, area } = measureHole(flags, image.width);
  if (area === 0) return copyOf(image);

  const region = cut(image, grownWithin(box, surroundingsOf(area), image));
  const { width, height } = region;
  const hole = new Uint8Array(width * height);
  for (let row = 0, start = region.y * image.width + region.x; row < height; row++, start += image.width)
    hole.set(flags.subarray(start, start + width), row * width);

  rebuild({ width, height, pixels: packed(region), hole }, area);
  return patched(image, [region]);
}
