import type { Pixels } from '@/lib/photos/pixels/image';

/** Peak signal-to-noise ratio inside the mask, in decibels. An error of under one level counts as one. */
export function psnrInside(mask: Uint8Array, original: Pixels, filled: Pixels): number {
  let [squares, count] = [0, 0];
  mask.forEach((inside, at) => {
    for (let byte = 4 * at; inside && byte < 4 * at + 3; byte++, count++) {
      squares += (original.data[byte] - filled.data[byte]) ** 2;
    }
  });
  return 10 * Math.log10(255 ** 2 / Math.max(1, squares / count));
}

function laplacianInside(mask: Uint8Array, { data, width }: Pixels): number {
  const grey = (at: number) => 0.299 * data[4 * at] + 0.587 * data[4 * at + 1] + 0.114 * data[4 * at + 2];
  return mask.reduce(
    (sum, inside, at) =>
      inside ? sum + Math.abs(4 * grey(at) - grey(at - 1) - grey(at + 1) - grey(at - width) - grey(at + width)) : sum,
    0,
  );
}

/** Mean absolute Laplacian in the hole over the original's: near 0 for a smear, near 1 for a likeness. */
export const textureKept = (mask: Uint8Array, original: Pixels, filled: Pixels): number =>
  laplacianInside(mask, filled) / laplacianInside(mask, original);

/** The mean difference between two images of one size, in levels. */
export function meanDifference(a: Pixels, b: Pixels): number {
  if (a.width !== b.width || a.height !== b.height) return Infinity;
  let sum = 0;
  for (let byte = 0; byte < a.data.length; byte++)
    sum += a.data[byte] > b.data[byte] ? a.data[byte] - b.data[byte] : b.data[byte] - a.data[byte];
  return sum / (3 * a.width * a.height);
}
