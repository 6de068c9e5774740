import fc from 'fast-check';
import sharp from 'sharp';
import { seededRandom } from '@/dev/random';
import { imageOf, pixelsOf, plate } from '@/dev/testPhotos';
import { decodePng } from '@/lib/photos/editing/readPng';
import { encodePng, pixelsFromRows } from '@/lib/photos/pixels/png';

const decode = (png) => decodePng(new Uint8Array(png), async (rows, layout) => pixelsFromRows(rows, layout));
const contentOf = ({ width, height, data }) => `${width}x${height} ${Buffer.from(data).toString('base64')}`;

/** Slopes under more or less noise, so that an encoder finds a use for each of its row filters. */
const images = fc
  .tuple(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 60 }), fc.nat())
  .map(([width, height, seed]) => {
    const { below, pick } = seededRandom(seed);
    const [across, down, noise] = [below(5), below(5), pick([1, 4, 30, 256])];
    const level = (_, byte) => across * ((byte >> 2) % width) + down * Math.floor(byte / 4 / width) + below(noise);
    return { width, height, data: Uint8Array.from({ length: 4 * width * height }, level) };
  });

test('reads what libvips writes: grey or colour, with or without alpha, in 8 or 16 bits', () =>
  fc.assert(
    fc.asyncProperty(images, fc.boolean(), fc.constantFrom('srgb', 'rgb16', 'b-w'), async (image, opaque, space) => {
      const source = opaque ? imageOf(image).removeAlpha() : imageOf(image);
      const png = await source.toColourspace(space).png({ adaptiveFiltering: true }).toBuffer();
      expect(contentOf(await decode(png))).toBe(contentOf(await pixelsOf(sharp(png))));
    }),
    { seed: 4, numRuns: 150 },
  ));

test('libvips reads what it writes, checksums and all', () =>
  fc.assert(
    fc.asyncProperty(images, async (image) => {
      expect(contentOf(await pixelsOf(sharp(encodePng(image))))).toBe(contentOf(image));
    }),
    { seed: 4, numRuns: 50 },
  ));

test('a wide photo goes in and out unchanged, with its colour profile', async () => {
  const png = await plate(1, 2048, 300).withIccProfile('p3').png({ adaptiveFiltering: true }).toBuffer();
  const again = encodePng(await decode(png));
  expect((await sharp(again).metadata()).icc).toEqual((await sharp(png).metadata()).icc);
  expect(contentOf(await pixelsOf(sharp(again))) === contentOf(await pixelsOf(sharp(png)))).toBe(true);
});

test('what it cannot read is refused, and never misread', async () => {
  const small = () => plate(1, 64, 64);
  await expect(decode(await small().jpeg().toBuffer())).rejects.toThrow('Not a PNG');
  await expect(decode(await small().png({ palette: true }).toBuffer())).rejects.toThrow('palette');
  await expect(decode(await small().png({ progressive: true }).toBuffer())).rejects.toThrow('interlacing');
  await expect(decode((await small().png().toBuffer()).subarray(0, 900))).rejects.toThrow();
});
