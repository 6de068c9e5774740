import type { Size } from '@/lib/base/geometry';

/** The most that a copy may measure. Nothing is ever enlarged. */
export interface JpegSize {
  longestSide: number;
  /** A bound on area keeps a panorama's small copy as sharp as any other. */
  pixels?: number;
  /** From 0 to 1. */
  quality: number;
}

export interface Jpeg extends Size {
  bytes: Uint8Array;
}

/** Decodes an image once, and makes an upright JPEG in each size. Sizes go from largest to smallest. */
export type Reencode = (uri: string, sizes: readonly JpegSize[]) => Promise<Jpeg[]>;

/** The file itself is at fault, so trying again will not help. */
export class NotAnImage extends Error {}

export function fitWithin({ width, height }: Size, { longestSide, pixels = Infinity }: JpegSize): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height), Math.sqrt(pixels / (width * height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
