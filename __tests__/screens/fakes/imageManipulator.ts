// expo-image-manipulator over sharp and the fake disk. Like the native modules, it turns an image upright as it loads.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { File, Paths } from './fileSystem';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** Contexts and bitmaps that have not been released. */
export const unreleased = new Set();

function shared(object) {
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}

const open = ({ data, info: { width, height, channels } }) => sharp(data, { raw: { width, height, channels } });
const flatten = (image) => image.raw().toBuffer({ resolveWithObject: true });

function pixelsOf(image) {
  if (!unreleased.has(image)) throw new Error('The image has been released.');
  return image.pixels;
}

const imageRef = (pixels) =>
  shared({
    pixels,
    width: pixels.info.width,
    height: pixels.info.height,
    async saveAsync({ format = 'jpeg', compress = 1 } = {}) {
      const file = new File(Paths.cache, `${randomUUID()}.${format}`);
      const image = open(pixelsOf(this));
      // iOS adds an EXIF block of its own.
      file.write(
        await (
          format === 'jpeg' ? image.withExif({}).jpeg({ quality: Math.round(compress * 100) }) : image.toFormat(format)
        ).toBuffer(),
      );
      return { uri: file.uri, width: this.width, height: this.height };
    },
  });

export const ImageManipulator = {
  manipulate(source) {
    const steps = [];
    const then = (step) => (steps.push(step), context);
    const context = shared({
      resize: (size) => then((image) => image.resize({ ...size, fit: size.width && size.height ? 'fill' : 'inside' })),
      rotate: (degrees) => then((image) => image.rotate(degrees)),
      crop: ({ originX: left, originY: top, width, height }) =>
        then((image) => image.extract({ left, top, width, height })),
      async renderAsync() {
        let pixels =
          typeof source === 'string'
            ? await flatten(sharp(Buffer.from(await new File(source).bytes())).autoOrient())
            : pixelsOf(source);
        for (const step of steps) pixels = await flatten(step(open(pixels)));
        return imageRef(pixels);
      },
    });
    return context;
  },
};
