'worklet';

import { blankLike, OPAQUE, packed, type Pixels } from '@/lib/photos/pixels/image';
import { curve } from './survey';

const LIFT = 0.85;
const WARMTH = [0.16, 0.02, -0.24];

/** Lifts the shadows and warms the middle tones. Black and white stay as they are. */
export function ambiance(image: Pixels): Pixels {
  // All three channels take the gain of the strongest, so that a lifted colour keeps its hue and never clips.
  const gains = Int32Array.from({ length: 256 }, (_, level) => 256 * (1 + LIFT * (1 - level / 255) ** 3.2));
  const [reds, greens, blues] = WARMTH.map((warmth) => curve((value) => value + warmth * value * (1 - value)));
  const result = blankLike(image, image);
  const from = packed(image);
  const to = packed(result);
  const opaque = OPAQUE;
  for (let at = 0, end = from.length; at < end; at++) {
    const pixel = from[at];
    const red = pixel & 255;
    const green = (pixel >> 8) & 255;
    const blue = (pixel >> 16) & 255;
    const high = red > green ? red : green;
    const gain = gains[high > blue ? high : blue];
    to[at] = opaque | reds[(red * gain) >> 8] | (greens[(green * gain) >> 8] << 8) | (blues[(blue * gain) >> 8] << 16);
  }
  return result;
}
