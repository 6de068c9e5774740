'worklet';

// All that the editor asks of its background thread. No job changes what it is given.

import { boxAround, grownWithin, wholeOf, type Size } from '@/lib/base/geometry';
import { FILTERS, type FilterName, type Trail } from '@/lib/photos/edits';
import { trailMask } from './brush';
import { erase, surroundingsOf } from './erase';
import { ambiance } from './filters/ambiance';
import { dehaze } from './filters/dehaze';
import { magic } from './filters/magic';
import { sharpen } from './filters/sharpen';
import { cut, overlaid, patched, shrunk, type Patch, type Pixels } from './image';

/** What one stroke of the eraser leaves, in the original and in its preview. */
export interface Erasure {
  full: Patch;
  preview: Patch;
}

export function eraseTrail(original: Pixels, earlier: Patch[], trail: Trail, previewSize: Size): Erasure {
  const image = patched(original, earlier);
  const box = grownWithin(boxAround(trail.points), trail.width / 2, image);
  const region = cut(image, grownWithin(box, surroundingsOf(box.width * box.height), image));
  const points = trail.points.map(({ x, y }) => ({ x: x - region.x, y: y - region.y }));
  const erased = patched(image, [{ ...region, ...erase(region, trailMask({ ...trail, points }, region)) }]);
  return { full: cut(erased, box), preview: shrunk(erased, box, previewSize) };
}

export function filtered(image: Pixels, filter: FilterName, survey: Pixels): Pixels {
  return filter === 'none' ? image : { magic, ambiance, sharpen, dehaze }[filter](image, survey);
}

export function develop(image: Pixels, erasures: Patch[], filter: FilterName, survey: Pixels, ink?: Patch): Pixels {
  const developed = filtered(patched(image, erasures), filter, survey);
  return ink ? overlaid(developed, ink) : developed;
}

/** A small copy under each filter. */
export function swatches(image: Pixels, size: Size, survey: Pixels): Pixels[] {
  const small = shrunk(image, wholeOf(image), size);
  return FILTERS.map((filter) => filtered(small, filter, survey));
}
