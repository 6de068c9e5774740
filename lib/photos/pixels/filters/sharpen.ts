'worklet';

import { clamp } from '@/lib/base/geometry';
import { copyOf, type Pixels } from '@/lib/photos/pixels/image';

const AMOUNT = 1.1;
/** Detail fainter than this is noise, and a lift of more than this would be a halo. */
const FAINTEST = 1.5;
const MOST_LIFT = 44;

/** An unsharp mask. Its radius grows with the photo, so that the saved file looks like the preview. */
export function sharpen(image: Pixels): Pixels {
  const { width, height, data: from } = image;
  const radius = Math.max(1, Math.round(Math.sqrt(width * height) / 750));
  const side = 2 * radius + 1;
  const area = side * side;
  const none = 255 * area;
  const lifts = new Int8Array(2 * none + 1);
  for (let detail = Math.ceil(FAINTEST * area); detail <= none; detail++) {
    lifts[none + detail] = Math.min(MOST_LIFT, AMOUNT * (detail / area - FAINTEST) + 0.5);
    lifts[none - detail] = -lifts[none + detail];
  }

  // Green stands for brightness. Each column's sum over the window slides down the image, and their total slides across.
  const result = copyOf(image);
  const to = result.data;
  const columns = new Int32Array(width + side);
  const greenOfRow = (y: number) => 4 * width * clamp(y, 0, height - 1) + 1;
  for (let row = -radius; row <= radius; row++) {
    for (let column = 0, green = greenOfRow(row); column < width; column++, green += 4)
      columns[radius + column] += from[green];
  }
  for (let y = 0, at = 0; y < height; y++) {
    columns.fill(columns[radius], 0, radius).fill(columns[radius + width - 1], radius + width);
    let blur = columns.subarray(0, side).reduce((sum, column) => sum + column) - none;
    for (let x = 0; x < width; x++, at += 4) {
      const level = from[at + 1];
      const lift = lifts[level * area - blur];
      blur += columns[x + side] - columns[x];
      if (lift === 0) continue;
      to[at] = from[at] + lift;
      to[at + 1] = level + lift;
      to[at + 2] = from[at + 2] + lift;
    }
    let leaving = greenOfRow(y - radius);
    const entering = greenOfRow(y + radius + 1) - leaving;
    for (let slot = radius, end = radius + width; slot < end; slot++, leaving += 4)
      columns[slot] += from[leaving + entering] - from[leaving];
  }
  return result;
}
