'worklet';

// Files in this folder are worklets, so that phones can run them off the JavaScript thread. A worklet captures what it
// calls as it is defined: keep each function below those it uses. Hermes has no compiler, so inner loops keep to integers.

import { grownWithin, type Point, type Rect, type Size } from '@/lib/base/geometry';

/** Four bytes a pixel: red, green, blue, alpha. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
  /** The PNG chunks that name the colour space. Without them an iPhone's wide colours would come back dull. */
  profile?: Uint8Array;
}

/** Pixels that belong at a place in a larger image. */
export type Patch = Pixels & Point;

export const OPAQUE = 0xff << 24;

/** Picks bytes 0 and 2 of a pixel, so that two channels can be summed in one addition. */
export const LANES = 0x00ff00ff;

/** One number a pixel, red in its lowest byte. */
export function packed({ data }: Pixels): Int32Array {
  const aligned = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
  return new Int32Array(aligned.buffer, aligned.byteOffset, aligned.length / 4);
}

export function blankLike({ profile }: Pixels, { width, height }: Size): Pixels {
  return { width, height, data: new Uint8ClampedArray(width * height * 4), ...(profile && { profile }) };
}

export function copyOf(image: Pixels): Pixels {
  const copy = blankLike(image, image);
  packed(copy).set(packed(image));
  return copy;
}

export function cut(image: Pixels, rect: Rect): Patch {
  const part = blankLike(image, rect);
  const from = packed(image);
  const to = packed(part);
  for (let row = 0; row < rect.height; row++) {
    const start = (rect.y + row) * image.width + rect.x;
    to.set(from.subarray(start, start + rect.width), row * rect.width);
  }
  return { ...part, x: rect.x, y: rect.y };
}

export function patched(image: Pixels, patches: readonly Patch[]): Pixels {
  if (patches.length === 0) return image;
  const result = copyOf(image);
  const to = packed(result);
  for (const patch of patches) {
    const from = packed(patch);
    for (let row = 0; row < patch.height; row++)
      to.set(from.subarray(row * patch.width, (row + 1) * patch.width), (patch.y + row) * image.width + patch.x);
  }
  return result;
}

/** Blends `top` in by its alpha. A phone's snapshot may be a pixel larger than was asked for, so it is clipped. */
export function overlaid(image: Pixels, top: Patch): Pixels {
  const result = copyOf(image);
  const under = packed(result);
  const over = packed(top);
  const width = Math.min(image.width - top.x, top.width);
  for (let y = 0; y < Math.min(image.height - top.y, top.height); y++) {
    const shift = (top.y + y) * image.width + top.x - y * top.width;
    for (let at = y * top.width, end = at + width; at < end; at++) {
      const ink = over[at];
      if (ink >>> 24 === 0) continue;
      const share = (ink >>> 24) + (ink >>> 31);
      const paper = under[at + shift];
      const redBlue = ((ink & LANES) * share + (paper & LANES) * (256 - share)) >>> 8;
      const green = ((ink & 0xff00) * share + (paper & 0xff00) * (256 - share)) >>> 8;
      under[at + shift] = OPAQUE | (redBlue & LANES) | (green & 0xff00);
    }
  }
  return result;
}

/** What a rectangle of `large` looks like in a copy of the whole at the size `small`. */
export function shrunk(large: Pixels, part: Rect, small: Size): Patch {
  const across = large.width / small.width;
  const down = large.height / small.height;
  const scaled = { x: part.x / across, y: part.y / down, width: part.width / across, height: part.height / down };
  const rect = grownWithin(scaled, 0, small);
  const result = blankLike(large, rect);
  const from = packed(large);
  const to = packed(result);
  for (let y = rect.y, target = 0; y < rect.y + rect.height; y++) {
    const top = Math.round(y * down);
    const bottom = Math.round((y + 1) * down);
    for (let x = rect.x; x < rect.x + rect.width; x++) {
      const left = (x * across + 0.5) | 0;
      const right = ((x + 1) * across + 0.5) | 0;
      let redBlue = 0;
      let green = 0;
      for (let row = top * large.width; row < bottom * large.width; row += large.width) {
        for (let at = row + left; at < row + right; at++) {
          redBlue += from[at] & LANES;
          green += from[at] & 0xff00;
        }
      }
      const count = (right - left) * (bottom - top);
      const red = (redBlue & 0xffff) / count + 0.5;
      const blue = (redBlue >>> 16) / count + 0.5;
      to[target++] = OPAQUE | red | ((green / count + 128) & 0xff00) | (blue << 16);
    }
  }
  return { ...result, ...rect };
}
