'worklet';

import { clamp } from '@/lib/base/geometry';
import { blankLike, OPAQUE, packed, type Pixels } from '@/lib/photos/pixels/image';
import { curve, meanColour, measured, percentiles } from './survey';

const VIBRANCE = 0.45;

/** A curve a channel, for white balance, black and white points, and a middle tone near the middle. */
function levelCurves(survey: Pixels): Uint8ClampedArray[] {
  const light = measured(survey, (red, green, blue) => (5 * red + 9 * green + 2 * blue) >> 4);
  const [darkest, middle] = percentiles(light, [0.005, 0.5]);
  const [brightest] = percentiles(measured(survey, Math.max), [0.995]);
  const black = Math.min(darkest, 60) / 255;
  const range = Math.max(brightest, 140) / 255 - black;
  const gamma = clamp(Math.log(0.52) / Math.log(clamp((middle / 255 - black) / range, 0.05, 0.95)), 0.72, 1);

  // The palest pixels show the colour of the lamp, unless they are rice or a crust. So the cast is only partly taken out.
  const pallor = measured(survey, (...colour) => Math.min(...colour) ** 3 / (Math.max(...colour) ** 2 + 1));
  const lamp = meanColour(survey, pallor, percentiles(pallor, [0.96])[0]);
  const grey = (lamp[0] + lamp[1] + lamp[2]) / 3;
  return lamp.map((level) => {
    const gain = clamp((grey / level) ** 0.6, 0.9, 1.18);
    return curve((value) => {
      const tone = clamp((value * gain - black) / range, 0, 1) ** gamma;
      return tone + 0.25 * tone * (1 - tone) * (2 * tone - 1);
    });
  });
}

/** In 256ths, by saturation in 64ths. Muted colours gain most. Greys stay grey, and no channel passes zero. */
function vibranceGains(): Int32Array {
  return Int32Array.from(
    { length: 65 },
    (_, step) => 256 * (1 + VIBRANCE * Math.min(1, step / 20) * (1 - (step + 1) / 65)),
  );
}

/** Sets levels, white balance and vibrance from the photo's histogram. */
export function magic(image: Pixels, survey: Pixels): Pixels {
  const [reds, greens, blues] = levelCurves(survey);
  const gains = vibranceGains();
  const result = blankLike(image, image);
  const from = packed(image);
  const to = packed(result);
  const opaque = OPAQUE;
  for (let at = 0, end = from.length; at < end; at++) {
    const pixel = from[at];
    const red = reds[pixel & 255];
    const green = greens[(pixel >> 8) & 255];
    const blue = blues[(pixel >> 16) & 255];
    let high = red;
    let low = green;
    if (green > red) {
      high = green;
      low = red;
    }
    if (blue < low) low = blue;
    else if (blue > high) high = blue;
    const gain = gains[(((high - low) << 6) / high) | 0];
    to[at] =
      opaque |
      (high - (((high - red) * gain) >> 8)) |
      ((high - (((high - green) * gain) >> 8)) << 8) |
      ((high - (((high - blue) * gain) >> 8)) << 16);
  }
  return result;
}
