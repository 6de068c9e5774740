import type { Rect, Size } from '@/lib/base/geometry';

/** The most that a copy may measure. Nothing is ever enlarged. */
export interface SizeLimit {
  longestSide: number;
  /** A bound on area keeps a panorama's small copy as sharp as any other. */
  pixels?: number;
}

export interface JpegSize extends SizeLimit {
  /** From 0 to 1. */
  quality: number;
}

export interface Jpeg extends Size {
  bytes: Uint8Array;
}

export interface Framing {
  /** In whole pixels of the upright image, before it is turned. */
  crop: Rect | null;
  /** Clockwise quarter turns, 0 to 3. */
  turns: number;
}

/** Decodes an image once, and makes an upright JPEG in each size. Sizes go from largest to smallest. */
export type Reencode = (uri: string, sizes: readonly JpegSize[], framing?: Framing) => Promise<Jpeg[]>;

/** The file itself is at fault, so trying again will not help. */
export class NotAnImage extends Error {}

export function fitWithin({ width, height }: Size, { longestSide, pixels = Infinity }: SizeLimit): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height), Math.sqrt(pixels / (width * height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
