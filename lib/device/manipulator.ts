// The manipulator works on its own threads, and goes by a file's bytes and not its name. Bitmaps are released by hand,
// since thirty of them would fill the phone's memory before the garbage collector came.
import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  type SaveOptions,
} from 'expo-image-manipulator';
import type { Size } from '@/lib/base/geometry';
import { fitWithin, type SizeLimit } from './jpegSizes';

export async function render(
  source: string | ImageRef,
  change?: (context: ImageManipulatorContext) => void,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    change?.(context);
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

export const shrink = (image: ImageRef, limit: SizeLimit): Promise<ImageRef> =>
  render(image, (context) => stepsDown(image, fitWithin(image, limit)).forEach((size) => context.resize(size)));

export async function encode(image: ImageRef, options: SaveOptions): Promise<Uint8Array> {
  const file = new File((await image.saveAsync(options)).uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}
