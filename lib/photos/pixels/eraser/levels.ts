'worklet';

import type { Size } from '@/lib/base/geometry';
import { LANES } from '@/lib/photos/pixels/image';

/** A patch is the square within this many pixels of its centre. */
export const REACH = 3;

/** The surroundings of a hole at one scale. */
export interface Level extends Size {
  /** Packed. In a halved level the fourth byte says how rough the original is there, so that grain is matched with grain. */
  pixels: Int32Array;
  hole: Uint8Array;
}

/** Calls back with the start and end of each stretch of ones in a row. */
export function eachRun(
  flags: Uint8Array,
  width: number,
  visit: (y: number, left: number, right: number) => void,
): void {
  for (let y = 0; y * width < flags.length; y++) {
    const row = flags.subarray(y * width, (y + 1) * width);
    for (let left = row.indexOf(1); left >= 0;) {
      const end = row.indexOf(0, left);
      visit(y, left, end < 0 ? width : end);
      left = end < 0 ? -1 : row.indexOf(1, end);
    }
  }
}

/** A pixel of the result is in the hole if any of its four was, so the erased object never tints a source. */
export function halve(level: Level, hasRoughness: boolean): Level {
  const width = (level.width + 1) >> 1;
  const height = (level.height + 1) >> 1;
  const pixels = new Int32Array(width * height);
  const hole = new Uint8Array(width * height);
  const fine = level.pixels;
  const lanes = LANES;
  for (let y = 0, at = 0; y < height; y++) {
    const below = 2 * y + 1 < level.height ? level.width : 0;
    const last = (2 * y + 1) * level.width - 1;
    for (let left = 2 * y * level.width; left <= last; left += 2) {
      const right = left < last ? left + 1 : left;
      const a = fine[left];
      const b = fine[right];
      const c = fine[left + below];
      const d = fine[right + below];
      const redBlue = ((a & lanes) + (b & lanes) + (c & lanes) + (d & lanes) + 0x20002) >> 2;
      const rest = (((a >> 8) & lanes) + ((b >> 8) & lanes) + ((c >> 8) & lanes) + ((d >> 8) & lanes) + 0x20002) >> 2;
      const falling = (a & 0xff00) - (d & 0xff00);
      const rising = (b & 0xff00) - (c & 0xff00);
      const detail = ((falling < 0 ? -falling : falling) + (rising < 0 ? -rising : rising)) >> 7;
      const rough = hasRoughness ? rest >> 16 : detail;
      pixels[at++] = (redBlue & lanes) | ((rest & 0xff) << 8) | ((rough > 127 ? 127 : rough) << 24);
    }
  }
  eachRun(level.hole, level.width, (y, left, right) =>
    hole.fill(1, (y >> 1) * width + (left >> 1), (y >> 1) * width + ((right + 1) >> 1)),
  );
  return { width, height, pixels, hole };
}

/** Flags the centres of the patches that lie inside the level and clear of its hole. */
export function findSources({ width, height, hole }: Level): Uint8Array {
  const sources = new Uint8Array(width * height);
  for (let y = REACH; y < height - REACH; y++) sources.fill(1, y * width + REACH, (y + 1) * width - REACH);
  eachRun(hole, width, (y, left, right) => {
    for (let row = Math.max(0, y - REACH); row <= y + REACH; row++) {
      sources.fill(0, row * width + Math.max(0, left - REACH), row * width + Math.min(width, right + REACH));
    }
  });
  return sources;
}

/** How many steps each pixel of the hole is from a known one, and the most of those. */
export function measureDepth({ width, height, hole }: Level): { depths: Uint8Array; deepest: number } {
  const far = 200;
  const depths = new Uint8Array(width * height);
  const inside: number[] = [];
  eachRun(hole, width, (y, left, right) => {
    for (let x = left, at = y * width + left; x < right; x++, at++) {
      depths[at] = Math.min(x > 0 ? depths[at - 1] : far, y > 0 ? depths[at - width] : far, far) + 1;
      inside.push(at);
    }
  });
  let deepest = 0;
  for (const at of inside.reverse()) {
    const right = (at + 1) % width > 0 ? depths[at + 1] : far;
    const below = at < (height - 1) * width ? depths[at + width] : far;
    depths[at] = Math.min(depths[at], right + 1, below + 1);
    if (depths[at] > deepest) deepest = depths[at];
  }
  return { depths, deepest };
}
