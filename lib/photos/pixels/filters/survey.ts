'worklet';

import { blankLike, packed, type Pixels } from '@/lib/photos/pixels/image';

export const SURVEY_SIDE = 72;

/** An even scatter of a photo's pixels. Filters take their settings from this alone, so every size of it gets the same. */
export function surveyOf(image: Pixels): Pixels {
  const survey = blankLike(image, { width: SURVEY_SIDE, height: SURVEY_SIDE });
  const from = packed(image);
  const to = packed(survey);
  const along = (step: number, length: number) => Math.floor(((step + 0.5) * length) / SURVEY_SIDE);
  for (let at = 0; at < to.length; at++)
    to[at] =
      from[along(Math.floor(at / SURVEY_SIDE), image.height) * image.width + along(at % SURVEY_SIDE, image.width)];
  return survey;
}

/** One level for each pixel. */
export function measured({ data }: Pixels, measure: (red: number, green: number, blue: number) => number): Uint8Array {
  const levels = new Uint8Array(data.length / 4);
  for (let at = 0; at < levels.length; at++) levels[at] = measure(data[4 * at], data[4 * at + 1], data[4 * at + 2]);
  return levels;
}

/** For each share, the level that so many of the pixels lie below. */
export function percentiles(levels: Uint8Array, shares: number[]): number[] {
  const sorted = levels.slice().sort();
  return shares.map((share) => sorted[Math.floor(share * sorted.length)]);
}

/** The mean red, green and blue of the pixels whose level is at least `least`. None is ever zero. */
export function meanColour({ data }: Pixels, levels: Uint8Array, least: number): number[] {
  const sums = [0, 0, 0];
  let count = 0;
  for (let at = 0; at < levels.length; at++) {
    if (levels[at] < least) continue;
    for (let channel = 0; channel < 3; channel++) sums[channel] += data[4 * at + channel];
    count++;
  }
  return sums.map((sum) => Math.max(1, sum / count));
}

/** A table of what each of the 256 levels becomes, given a function from and to the range 0 to 1. */
export function curve(shape: (level: number) => number): Uint8ClampedArray {
  return Uint8ClampedArray.from({ length: 256 }, (_, level) => 255 * shape(level / 255));
}
