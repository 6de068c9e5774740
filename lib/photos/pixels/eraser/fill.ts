'worklet';

import { clamp } from '@/lib/base/geometry';
import { scaledShift, STRIDE, type Field } from './field';
import { eachRun, REACH, type Level } from './levels';

/** A step of more levels than this at the hole's edge is another object, and must not bleed in. */
const MOST_SEAM = 30;
const SEAM_SWEEPS = 12;
/** Of 256: how much of a mismatch passes from one cell to the next. */
const SEAM_FADE = 250;

/** Refills the hole, in place, with the weighted mean of what each patch over a pixel would copy there. */
export function vote({ level, cells, centres, shifts, tints, costs, depths }: Field): void {
  const { width, pixels, hole } = level;
  const sums = new Int32Array(pixels.length * 5);
  const usualCost = cells.reduce((sum, cell) => sum + costs[cell], 0) / cells.length + 1;
  for (const cell of cells) {
    const centre = centres[cell];
    const shift = shifts[cell];
    const red = tints[3 * cell];
    const green = tints[3 * cell + 1];
    const blue = tints[3 * cell + 2];
    // Patches that fit well, and those that see the most of the real photo, have the most say.
    const fit = usualCost / (usualCost + costs[cell]);
    const say = 1 + (((4000 * fit * fit) / (1 + depths[centre] * 3)) | 0);
    for (let down = -REACH; down <= REACH; down++) {
      const rowSay = say * (REACH + 1 - Math.abs(down));
      const middle = centre + down * width;
      for (
        let at = middle - REACH, end = middle + REACH, weight = rowSay;
        at <= end;
        weight += at++ < middle ? rowSay : -rowSay
      ) {
        if (hole[at] === 0) continue;
        const pixel = pixels[at + shift];
        const sum = at * 5;
        sums[sum] += weight * ((pixel & 255) + red);
        sums[sum + 1] += weight * (((pixel >> 8) & 255) + green);
        sums[sum + 2] += weight * (((pixel >> 16) & 255) + blue);
        sums[sum + 3] += weight * (pixel >>> 24);
        sums[sum + 4] += weight;
      }
    }
  }
  const bytes = new Uint8ClampedArray(pixels.buffer);
  eachRun(hole, width, (y, left, right) => {
    for (let at = y * width + left, end = y * width + right; at < end; at++) {
      const total = sums[at * 5 + 4];
      for (let byte = 0; byte < 4; byte++) bytes[at * 4 + byte] = sums[at * 5 + byte] / total;
    }
  });
}

/**
 * Fills the hole of the full-size level, in place. A vote blurs, so each pixel is copied through its four nearest patches
 * alone, which mostly agree.
 */
export function copyMatches(field: Field, full: Level, scale: number): void {
  const { columns, rows, tints } = field;
  const { width, pixels } = full;
  const shifts = new Int32Array(field.shifts.length);
  for (const cell of field.cells) shifts[cell] = scaledShift(field, cell, scale, width);
  // Positions on the grid, in sixteenths of a cell.
  const onGrid = (pixel: number, count: number) =>
    clamp(Math.round((16 * ((pixel + 0.5) / scale - 0.5 - REACH)) / STRIDE), 0, 16 * (count - 1));
  const acrossAt = Int32Array.from({ length: width }, (_, x) => onGrid(x, columns));
  const bytes = new Uint8ClampedArray(pixels.buffer);
  eachRun(full.hole, width, (y, left, right) => {
    const down = onGrid(y, rows);
    for (let x = left, at = y * width + left; x < right; x++, at++) {
      const across = acrossAt[x];
      const first = (down >> 4) * columns + (across >> 4);
      let red = 128;
      let green = 128;
      let blue = 128;
      for (let corner = 0; corner < 4; corner++) {
        const weight = (corner & 1 ? across & 15 : 16 - (across & 15)) * (corner & 2 ? down & 15 : 16 - (down & 15));
        if (weight === 0) continue;
        const cell = first + (corner & 1) + (corner >> 1) * columns;
        const pixel = pixels[at + shifts[cell]];
        red += weight * ((pixel & 255) + tints[3 * cell]);
        green += weight * (((pixel >> 8) & 255) + tints[3 * cell + 1]);
        blue += weight * (((pixel >> 16) & 255) + tints[3 * cell + 2]);
      }
      bytes[4 * at] = red >> 8;
      bytes[4 * at + 1] = green >> 8;
      bytes[4 * at + 2] = blue >> 8;
    }
  });
}

/** Spreads what is left of the mismatch at the hole's edge a short way inwards, so that no outline shows. */
export function hideSeam({ level, cells, centres, shifts, tints, columns }: Field): void {
  const bytes = new Uint8Array(level.pixels.buffer);
  const inner = cells.filter((cell) => level.hole[centres[cell]]);
  for (let channel = 0; channel < 3; channel++) {
    // In sixteenths of a level.
    const mismatch = new Int32Array(centres.length);
    for (const cell of cells) {
      if (level.hole[centres[cell]]) continue;
      const at = 4 * centres[cell] + channel;
      mismatch[cell] =
        16 * clamp(bytes[at] - bytes[at + 4 * shifts[cell]] - tints[3 * cell + channel], -MOST_SEAM, MOST_SEAM);
    }
    for (let sweep = 0; sweep < SEAM_SWEEPS; sweep++) {
      for (const cell of inner.reverse()) {
        const around =
          (mismatch[cell - 1] | 0) +
          (mismatch[cell + 1] | 0) +
          (mismatch[cell - columns] | 0) +
          (mismatch[cell + columns] | 0);
        mismatch[cell] = (around * SEAM_FADE + 512) >> 10;
      }
    }
    for (const cell of cells) tints[3 * cell + channel] += (mismatch[cell] + 8) >> 4;
  }
}
