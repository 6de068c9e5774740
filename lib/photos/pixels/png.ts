'worklet';

// The slow halves of reading and writing a PNG, which is the only way that a phone hands pixels to JavaScript.

import { joinBytes } from '@/lib/base/bytes';
import { crc32 } from '@/lib/base/crc32';
import type { Size } from '@/lib/base/geometry';
import { OPAQUE, type Pixels } from './image';

export const PNG_SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];

export interface PngLayout extends Size {
  /** Grey or red, green and blue, with or without alpha. */
  channels: number;
  bytesAChannel: number;
}

/** Undoes one row's filter, in place. `line` and `above` each start with one pixel of zeros. */
function unfilter(filter: number, line: Uint8Array, above: Uint8Array, step: number): void {
  const end = line.length;
  let at = step;
  if (filter === 1) for (; at < end; at++) line[at] += line[at - step];
  else if (filter === 2) for (; at < end; at++) line[at] += above[at];
  else if (filter === 3) for (; at < end; at++) line[at] += (line[at - step] + above[at]) >> 1;
  else if (filter === 4) {
    for (; at < end; at++) {
      const left = line[at - step];
      const up = above[at];
      const corner = above[at - step];
      const offLeft = up > corner ? up - corner : corner - up;
      const offUp = left > corner ? left - corner : corner - left;
      const both = left + up - corner - corner;
      const offCorner = both < 0 ? -both : both;
      line[at] += offLeft <= offUp && offLeft <= offCorner ? left : offUp <= offCorner ? up : corner;
    }
  }
}

/** From a PNG's inflated rows. Of a 16-bit channel the high byte is kept. */
export function pixelsFromRows(rows: Uint8Array, { width, height, channels, bytesAChannel }: PngLayout): Pixels {
  const step = channels * bytesAChannel;
  const length = width * step;
  const green = channels < 3 ? 0 : bytesAChannel;
  const blue = 2 * green;
  const alpha = channels % 2 === 0 ? step - bytesAChannel : 0;
  const lines = [new Uint8Array(step + length), new Uint8Array(step + length)];
  const pixels = new Int32Array(width * height);
  const data = new Uint8Array(pixels.buffer);
  for (let y = 0, start = 1; y < height; y++, start += length + 1) {
    const line = lines[y & 1];
    line.set(rows.subarray(start, start + length), step);
    unfilter(rows[start - 1], line, lines[~y & 1], step);
    if (alpha === 3) {
      data.set(line.subarray(step), y * length);
      continue;
    }
    for (let at = step, target = y * width; at <= length; at += step)
      pixels[target++] =
        line[at] | (line[at + green] << 8) | (line[at + blue] << 16) | (alpha ? line[at + alpha] << 24 : OPAQUE);
  }
  return { width, height, data };
}

function bigEndian(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function chunk(type: string, pieces: Uint8Array[]): Uint8Array[] {
  const body = joinBytes([Uint8Array.from(type, (letter) => letter.charCodeAt(0)), ...pieces]);
  return [bigEndian(body.length - 4), body, bigEndian(crc32(body))];
}

/** A zlib stream with one stored block a row. The file lives for a moment, so compressing it would only cost time. */
function storedRows({ data, width, height }: Pixels): Uint8Array[] {
  const length = 4 * width + 1;
  const blockAndFilter = Uint8Array.of(0, length, length >> 8, ~length, ~length >> 8, 0);
  const pieces: Uint8Array[] = [Uint8Array.of(0x78, 1)];
  let low = 1;
  let high = 0;
  for (let y = 0; y < height; y++) {
    const row = new Uint8Array(data.buffer, data.byteOffset + 4 * width * y, 4 * width);
    pieces.push(blockAndFilter, row);
    high += low;
    // Adler-32, reduced before its sums can outgrow a small integer.
    for (let at = 0; at < row.length; low %= 65521, high %= 65521) {
      for (const stop = Math.min(row.length, at + 2048); at < stop; at++) high += low += row[at];
    }
  }
  return [...pieces, Uint8Array.of(1, 0, 0, 255, 255), bigEndian((high << 16) | low)];
}

export function encodePng(image: Pixels): Uint8Array {
  return joinBytes([
    Uint8Array.from(PNG_SIGNATURE),
    ...chunk('IHDR', [bigEndian(image.width), bigEndian(image.height), Uint8Array.of(8, 6, 0, 0, 0)]),
    image.profile ?? new Uint8Array(),
    ...chunk('IDAT', storedRows(image)),
    ...chunk('IEND', []),
  ]);
}
