'worklet';

import { clamp } from '@/lib/base/geometry';
import type { Field } from './field';
import { REACH } from './levels';

const SIDE = 2 * REACH + 1;
const SAMPLES = (SIDE * SIDE + 1) / 2;

/** A match's cost is raised by this many sixteenths for each seam that it makes, and for each hole's depth of distance. */
const SEAM_PENALTY = 4;
const DISTANCE_PENALTY = 3;

/** The most levels by which a copied patch may be lightened or darkened, and by which its hue may move. */
const MOST_LIFT = 48;
const MOST_HUE = 16;

/** Seeded, so that the saved file gets the very fill that the preview showed. */
export function createDice(): (sides: number) => number {
  let state = 0x2545f491;
  return (sides) => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 2) % sides;
  };
}

/** Every other pixel of a patch, shuffled so that the first few already span it. */
function sampleOffsets(width: number): Int32Array {
  return Int32Array.from({ length: SAMPLES }, (_, n) => {
    const place = 2 * ((12 + n * 9) % SAMPLES);
    return (Math.floor(place / SIDE) - REACH) * width + (place % SIDE) - REACH;
  });
}

/**
 * How badly the patch at `source` stands in for the samples `wanted`. Most of an even difference in colour is forgiven,
 * and left in `drift` for a tint to make up. An even difference in roughness costs extra, or smooth patches would win.
 */
function costOf(
  pixels: Int32Array,
  source: number,
  offsets: Int32Array,
  wanted: Int32Array,
  limit: number,
  drift: Int32Array,
): number {
  let squares = 0;
  let red = 0;
  let green = 0;
  let blue = 0;
  let grain = 0;
  let cost = 0;
  // Most candidates pass the limit within their first few samples.
  for (let n = 0; n < SAMPLES;) {
    for (const stop = n + 5; n < stop; n++) {
      const a = wanted[n];
      const b = pixels[source + offsets[n]];
      const r = (a & 255) - (b & 255);
      const g = ((a >> 8) & 255) - ((b >> 8) & 255);
      const u = ((a >> 16) & 255) - ((b >> 16) & 255);
      const rough = (a >> 24) - (b >> 24);
      squares += r * r + g * g + u * u + 2 * rough * rough;
      red += r;
      green += g;
      blue += u;
      grain += rough;
    }
    cost = squares + (((10 * grain * grain - ((3 * (red * red + green * green + blue * blue)) >> 2)) / n) | 0);
    if (cost >= limit) return cost;
  }
  drift[0] = red;
  drift[1] = green;
  drift[2] = blue;
  return cost;
}

export interface Sweep {
  backwards: boolean;
  /** How far from its source a patch looks for a better one. */
  radius: number;
  /** How many places it also tries anywhere at all. */
  leaps: number;
}

/** One pass of PatchMatch: each patch tries its neighbours' shifts, then random ones ever closer to its best. */
export function improve(field: Field, { backwards, radius, leaps }: Sweep, roll: (sides: number) => number): void {
  const { level, sources, columns, centres, shifts, tints, costs, deepest } = field;
  const { width, pixels } = level;
  const offsets = sampleOffsets(width);
  const wanted = new Int32Array(SAMPLES);
  const drift = new Int32Array(3);

  for (const cell of backwards ? field.cells.slice().reverse() : field.cells) {
    const centre = centres[cell];
    for (let n = 0; n < SAMPLES; n++) wanted[n] = pixels[centre + offsets[n]];
    // Cells that are unused or off the grid give 0, which points into the hole and so is refused.
    const beside = [cell - 1, cell + 1, cell - columns, cell + columns].map((neighbour) => shifts[neighbour] | 0);
    let best = 0x3fffffff;

    const consider = (shift: number) => {
      if (!sources[centre + shift]) return;
      const down = Math.round(shift / width);
      let penalty = 16 + (((DISTANCE_PENALTY * (Math.abs(down) + Math.abs(shift - down * width))) / deepest) | 0);
      for (let side = 0; side < 4; side++) if (beside[side] !== shift) penalty += SEAM_PENALTY;
      const limit = (best / penalty) | 0;
      const cost = costOf(pixels, centre + shift, offsets, wanted, limit, drift);
      if (cost >= limit) return;
      best = cost * penalty;
      shifts[cell] = shift;
      costs[cell] = cost;
    };
    new Set([shifts[cell], ...beside]).forEach(consider);
    for (let leap = 0; leap < leaps; leap++) consider(roll(pixels.length) - centre);
    for (let range = radius; range > 0; range >>= 1)
      consider(shifts[cell] + (roll(2 * range + 1) - range) * width + roll(2 * range + 1) - range);

    const light = (drift[0] + drift[1] + drift[2]) / 3 / SAMPLES;
    for (let channel = 0; channel < 3; channel++) {
      const hue = clamp(drift[channel] / SAMPLES - light, -MOST_HUE, MOST_HUE);
      tints[3 * cell + channel] = Math.round(clamp(light, -MOST_LIFT, MOST_LIFT) + hue);
    }
  }
}
