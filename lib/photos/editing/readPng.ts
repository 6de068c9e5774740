import JSZip from 'jszip';
import { joinBytes } from '@/lib/base/bytes';
import { readZipEntry } from '@/lib/base/zipEntries';
import type { Pixels } from '@/lib/photos/pixels/image';
import { PNG_SIGNATURE, type PngLayout } from '@/lib/photos/pixels/png';

const CHANNELS: Record<number, number | undefined> = { 0: 1, 2: 3, 4: 2, 6: 4 };
const COLOUR_SPACE_CHUNKS = ['iCCP', 'sRGB', 'cICP', 'cHRM', 'gAMA'];

function chunksOf(png: Uint8Array) {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const chunks: { type: string; whole: Uint8Array; content: Uint8Array }[] = [];
  for (let at = PNG_SIGNATURE.length; at + 12 <= png.length; at += 12 + view.getUint32(at)) {
    const whole = png.subarray(at, at + 12 + view.getUint32(at));
    chunks.push({ type: String.fromCharCode(...whole.subarray(4, 8)), whole, content: whole.subarray(8, -4) });
  }
  return (...types: string[]) => chunks.filter(({ type }) => types.includes(type));
}

/** Phones have no inflater but jszip's, which reads only zips. So the stream is dressed as a zip's one file. */
async function inflate(deflated: Uint8Array, length: number): Promise<Uint8Array | null> {
  const long = (value: number) => [value & 0xffff, value >>> 16];
  const record = (...shorts: number[]) => new Uint8Array(Uint16Array.of(0x4b50, ...shorts).buffer);
  const facts = [20, 0, 8, 0, 0, ...long(0), ...long(deflated.length), ...long(length), 2, 0];
  const name = 0x6161;
  const header = record(0x0403, ...facts, name);
  const directory = record(0x0201, 20, ...facts, 0, 0, 0, ...long(0), ...long(0), name);
  const end = record(0x0605, 0, 0, 1, 1, ...long(directory.length), ...long(header.length + deflated.length), 0);
  const zip = await JSZip.loadAsync(joinBytes([header, deflated, directory, end]));
  return readZipEntry(zip.files.aa, length);
}

/** Reads the kinds of PNG that iOS and Android write. `unpack` is `pixelsFromRows`, on whichever thread suits. */
export async function decodePng(
  png: Uint8Array,
  unpack: (rows: Uint8Array, layout: PngLayout) => Promise<Pixels>,
): Promise<Pixels> {
  if (PNG_SIGNATURE.some((byte, at) => png[at] !== byte)) throw new Error('Not a PNG.');
  const chunks = chunksOf(png);
  const header = joinBytes([chunks('IHDR')[0].content]);
  const [width, height] = [0, 4].map((at) => new DataView(header.buffer).getUint32(at));
  const [depth, colourType, , , interlaced] = header.subarray(8);
  const channels = CHANNELS[colourType];
  if (!channels || depth < 8 || interlaced) throw new Error('A PNG with a palette, packed pixels or interlacing.');

  const layout = { width, height, channels, bytesAChannel: depth / 8 };
  const zlibStream = joinBytes(chunks('IDAT').map(({ content }) => content));
  const rows = await inflate(zlibStream.subarray(2, -4), height * (1 + (width * channels * depth) / 8));
  if (!rows) throw new Error('A PNG with more pixels than it declares.');
  // A grey profile would be wrong for the colour file that is written back.
  const profile = joinBytes(channels < 3 ? [] : chunks(...COLOUR_SPACE_CHUNKS).map(({ whole }) => whole));
  return { ...(await unpack(rows, layout)), profile };
}
