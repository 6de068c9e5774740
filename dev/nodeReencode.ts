import sharp from 'sharp';
import { fitWithin, NotAnImage, type Jpeg, type JpegSize } from '@/lib/device/jpegSizes';

/** What the phone's and the browser's re-encoders do, for tests and scripts under Node. */
export async function nodeReencode(image: Uint8Array | string, sizes: readonly JpegSize[]): Promise<Jpeg[]> {
  const { autoOrient: upright } = await sharp(image)
    .metadata()
    .catch(() => Promise.reject(new NotAnImage()));
  return Promise.all(
    sizes.map(async (size) => {
      const fitted = fitWithin(upright, size);
      const jpeg = sharp(image)
        .autoOrient()
        .resize(fitted)
        .jpeg({ quality: Math.round(size.quality * 100) });
      return { ...fitted, bytes: new Uint8Array(await jpeg.toBuffer()) };
    }),
  );
}
