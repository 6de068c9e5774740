import { existsSync, mkdirSync, readdirSync, renameSync } from 'node:fs';
import { resolve } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import type { Pixels } from '@/lib/photos/pixels/image';
import { corpusPath, hasCorpus } from './corpus';
import { seededRandom } from './random';

const FOLDER = resolve('.builds/photos');

/** Writes an image once, and gives its path. Several test workers may ask for it at the same time. */
export async function photoFile(name: string, draw: () => Sharp | Promise<Sharp>): Promise<string> {
  const path = resolve(FOLDER, name);
  if (!existsSync(path)) {
    mkdirSync(FOLDER, { recursive: true });
    await (await draw()).toFile(`${path}.${process.pid}`);
    renameSync(`${path}.${process.pid}`, path);
  }
  return path;
}

export async function pixelsOf(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: new Uint8Array(data) };
}

export const imageOf = ({ data, width, height }: Pixels): Sharp => sharp(data, { raw: { width, height, channels: 4 } });

/** The hue of the cloth in plate number `index`, by which a test tells one photo from another. */
export const clothHue = (index: number): number => (index * 78.75) % 360;

/** A plate of something on a plain cloth. */
export function plate(index: number, width = 1200, height = 900): Sharp {
  const random = seededRandom(index);
  const morsels = Array.from({ length: 60 }, () => {
    const [angle, reach] = [random.next() * 2 * Math.PI, Math.sqrt(random.next()) * 24];
    const colour = `hsl(${random.pick([8, 24, 40, 96])} 70% ${35 + random.below(30)}%)`;
    return `<circle cx="${Math.cos(angle) * reach}" cy="${Math.sin(angle) * reach}" r="${2 + random.below(4)}" fill="${colour}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="-50 -50 100 100">
    <rect x="-2000" y="-2000" width="4000" height="4000" fill="hsl(${clothHue(index)} 60% 40%)"/>
    <circle r="40" fill="ivory"/><circle r="32" fill="none" stroke="gainsboro"/>${morsels.join('')}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}

/** Paths of `count` different JPEGs, drawn in code. */
export const platePhotos = (count: number): Promise<string[]> =>
  Promise.all(Array.from({ length: count }, (_, index) => photoFile(`plate-${index}.jpg`, () => plate(index).jpeg())));

/** Paths of `count` JPEGs: real food where the corpus is present, and drawn plates after that or without it. */
export async function testPhotos(count: number): Promise<string[]> {
  const names = hasCorpus ? readdirSync(corpusPath('photos')).filter((name) => name.endsWith('.jpg')) : [];
  const real = names.slice(0, count).map((name) => corpusPath('photos', name));
  return [...real, ...(await platePhotos(count - real.length))];
}

/** Paths of 12 megapixel JPEGs, with enough sensor noise to weigh what a phone's do. */
export async function cameraPhotos(count: number, seed: number): Promise<string[]> {
  const size = { width: 4032, height: 3024 };
  const noise = { type: 'gaussian', mean: 128, sigma: 7 } as const;
  const grain = await sharp({ create: { width: 509, height: 509, channels: 3, background: 'grey', noise } })
    .png()
    .toBuffer();
  return Promise.all(
    (await testPhotos(count)).map((source, index) =>
      photoFile(`camera-${seed}-${index}.jpg`, () =>
        sharp(source)
          .resize(size)
          .linear(1, (seed + index) % 16)
          .composite([{ input: grain, tile: true, blend: 'overlay' }])
          .withMetadata({ orientation: (seed + index) % 3 === 0 ? 6 : 1 })
          .jpeg({ quality: 92 }),
      ),
    ),
  );
}
