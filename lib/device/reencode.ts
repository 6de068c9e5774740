import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { Size } from '@/lib/base/geometry';
import { fitWithin, NotAnImage, type Jpeg, type Reencode } from './jpegSizes';

async function render(source: string | ImageRef, resizes: Size[] = []): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const size of resizes) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Android samples only four pixels when it shrinks, so a step of much more than half would come out grainy. */
function stepsDown(from: Size, to: Size): Size[] {
  if (from.width <= to.width * 2.2) return [to];
  const half = { width: Math.ceil(from.width / 2), height: Math.ceil(from.height / 2) };
  return [half, ...stepsDown(half, to)];
}

async function encode(image: ImageRef, quality: number): Promise<Jpeg> {
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  const file = new File(uri);
  try {
    return { bytes: await file.bytes(), width, height };
  } finally {
    file.delete();
  }
}

// The manipulator works on its own threads, and goes by a file's bytes and not its name. Bitmaps are released by hand,
// since thirty of them would fill the phone's memory before the garbage collector came.
export const reencode: Reencode = async (uri, sizes) => {
  let image = await render(uri).catch((cause: unknown) => {
    throw new NotAnImage(uri, { cause });
  });
  try {
    const jpegs: Jpeg[] = [];
    for (const size of sizes) {
      const larger = image;
      image = await render(larger, stepsDown(larger, fitWithin(larger, size)));
      larger.release();
      jpegs.push(await encode(image, size.quality));
    }
    return jpegs;
  } finally {
    image.release();
  }
};
