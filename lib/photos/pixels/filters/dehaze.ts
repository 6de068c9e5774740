'worklet';

import { clamp } from '@/lib/base/geometry';
import { copyOf, packed, type Pixels } from '@/lib/photos/pixels/image';
import { meanColour, measured, percentiles, SURVEY_SIDE } from './survey';

/** The veil is estimated at the corners of a grid with this many cells a side. */
const CELLS = 6;
const LEAST_CLEAR = 0.45;
/** A white plate has nothing dark in it either, so no part is taken to be much hazier than the clearest. */
const MOST_UNEVEN = 0.14;
/** Even a clear photo loses this much, as to a greasy lens. */
const LEAST_VEIL = 0.07;

/** How much of each corner's light is veil. Without haze, any patch of a photo has some channel near zero somewhere. */
function veilsOf(darks: Uint8Array): number[] {
  const step = SURVEY_SIDE / CELLS;
  const veils = Array.from({ length: (CELLS + 1) ** 2 }, (_, corner) => {
    const x = (corner % (CELLS + 1)) * step;
    const y = Math.floor(corner / (CELLS + 1)) * step;
    let darkest = 255;
    for (let row = Math.max(0, y - step); row < Math.min(SURVEY_SIDE, y + step); row++) {
      const start = row * SURVEY_SIDE;
      darkest = Math.min(
        darkest,
        ...darks.subarray(start + Math.max(0, x - step), start + Math.min(SURVEY_SIDE, x + step)),
      );
    }
    return darkest / 255;
  });
  const clearest = Math.min(...veils);
  return veils.map((veil) => Math.max(LEAST_VEIL, clearest + Math.min(MOST_UNEVEN, 0.7 * (veil - clearest))));
}

/** Estimates the colour and thickness of the veil by the dark channel prior, and takes it away. */
export function dehaze(image: Pixels, survey: Pixels): Pixels {
  const haziness = measured(survey, Math.min);
  const air = meanColour(survey, haziness, percentiles(haziness, [0.99])[0]).map(Math.round);
  const darks = measured(survey, (red, green, blue) => 255 * Math.min(1, red / air[0], green / air[1], blue / air[2]));
  const gains = veilsOf(darks).map((veil) => 65536 / clamp(1 - veil, LEAST_CLEAR, 1));
  const gainAt = (corner: number, down: number) => gains[corner] + (gains[corner + CELLS + 1] - gains[corner]) * down;

  const { width, height } = image;
  const [airRed, airGreen, airBlue] = air;
  const result = copyOf(image);
  const from = packed(image);
  const to = result.data;
  for (let y = 0, at = 0, byte = 0; y < height; y++) {
    const row = (y * CELLS) / height;
    for (let cell = 0; cell < CELLS; cell++) {
      const corner = Math.floor(row) * (CELLS + 1) + cell;
      const end = y * width + Math.round(((cell + 1) * width) / CELLS);
      let gain = gainAt(corner, row % 1) | 0;
      for (const slope = ((gainAt(corner + 1, row % 1) - gain) / (end - at)) | 0; at < end; byte += 4, gain += slope) {
        const pixel = from[at++];
        to[byte] = airRed + ((((pixel & 255) - airRed) * gain) >> 16);
        to[byte + 1] = airGreen + (((((pixel >> 8) & 255) - airGreen) * gain) >> 16);
        to[byte + 2] = airBlue + (((((pixel >> 16) & 255) - airBlue) * gain) >> 16);
      }
    }
  }
  return result;
}
