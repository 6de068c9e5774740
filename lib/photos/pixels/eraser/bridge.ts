'worklet';

import { eachRun, type Level } from './levels';

const LINES = 16;
/** Squared colour distances: the least that two ends count as differing by, and what a line with one end counts as. */
const ALIKE = 400;
const ONE_ENDED = 600;
const GREY = [128, 128, 128, 0];

function gapBetween(a: number, b: number): number {
  const red = (a & 255) - (b & 255);
  const green = ((a >> 8) & 255) - ((b >> 8) & 255);
  const blue = ((a >> 16) & 255) - ((b >> 16) & 255);
  return red * red + green * green + blue * blue;
}

/** A distance of 0 marks a ray that left the image. Rays `n` and `n + LINES` are the two halves of a line. */
function blendEnds(colours: Int32Array, distances: Int32Array): number[] {
  let [red, green, blue, rough, total] = [0, 0, 0, 0, 0];
  for (let n = 0; n < 2 * LINES; n++) {
    const near = distances[n];
    if (near === 0) continue;
    const colour = colours[n];
    const opposite = (n + LINES) % (2 * LINES);
    const far = distances[opposite] || near;
    const gap = distances[opposite] ? gapBetween(colour, colours[opposite]) : ONE_ENDED;
    const weight = far / ((near + far) * (ALIKE + gap)) ** 2;
    red += weight * (colour & 255);
    green += weight * ((colour >> 8) & 255);
    blue += weight * ((colour >> 16) & 255);
    rough += weight * (colour >>> 24);
    total += weight;
  }
  return total > 0 ? [red / total, green / total, blue / total, rough / total] : GREY;
}

/**
 * The first guess, in place. Through each pixel of the hole run lines from edge to edge, and those whose two ends look
 * alike count most. So a rim that enters the hole carries on across it, and a plate that only touches it does not spread.
 */
export function bridge({ width, height, pixels, hole }: Level): void {
  const rays = { length: 2 * LINES };
  const across = Int32Array.from(rays, (_, n) => Math.round(256 * Math.cos((n * Math.PI) / LINES)));
  const down = Int32Array.from(rays, (_, n) => Math.round(256 * Math.sin((n * Math.PI) / LINES)));
  const colours = new Int32Array(rays.length);
  const distances = new Int32Array(rays.length);
  const bytes = new Uint8ClampedArray(pixels.buffer);

  eachRun(hole, width, (y, left, right) => {
    for (let x = left; x < right; x++) {
      distances.fill(0);
      for (let n = 0; n < rays.length; n++) {
        const stepX = across[n];
        const stepY = down[n];
        for (let distance = 1; ; distance++) {
          const column = x + ((stepX * distance + 128) >> 8);
          const row = y + ((stepY * distance + 128) >> 8);
          if (column < 0 || row < 0 || column >= width || row >= height) break;
          if (hole[row * width + column]) continue;
          colours[n] = pixels[row * width + column];
          distances[n] = distance;
          break;
        }
      }
      bytes.set(blendEnds(colours, distances), 4 * (y * width + x));
    }
  });
}
