import { turnedSize } from '@/lib/base/geometry';
import { newCanvas } from './canvas';
import { fitWithin, type Framing, type Jpeg, type JpegSize } from './jpegSizes';
import { serveJobs } from './workerJobs';

function shrink(source: ImageBitmap | OffscreenCanvas, size: JpegSize, turns: number): OffscreenCanvas {
  const { width, height } = fitWithin(source, size);
  const context = newCanvas(turnedSize({ width, height }, turns));
  const { canvas } = context;
  // Bilinear sampling reads every source pixel up to a 2x reduction, and avoids the cost of building mipmaps.
  if (source.width <= width * 2) context.imageSmoothingQuality = 'low';
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((turns * Math.PI) / 2);
  context.drawImage(source, -width / 2, -height / 2, width, height);
  return canvas;
}

/** Null if the file is not an image. */
async function reencode(
  uri: string,
  sizes: readonly JpegSize[],
  { crop, turns = 0 }: Partial<Framing> = {},
): Promise<Jpeg[] | null> {
  const file = await (await fetch(uri)).blob();
  const decoding = crop ? createImageBitmap(file, crop.x, crop.y, crop.width, crop.height) : createImageBitmap(file);
  const bitmap = await decoding.catch(() => null);
  if (!bitmap) return null;
  const canvases: OffscreenCanvas[] = [];
  try {
    const jpegs: Jpeg[] = [];
    for (const size of sizes) {
      const larger = canvases.at(-1);
      const canvas = larger ? shrink(larger, size, 0) : shrink(bitmap, size, turns);
      canvases.push(canvas);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: size.quality });
      jpegs.push({ bytes: new Uint8Array(await blob.arrayBuffer()), width: canvas.width, height: canvas.height });
    }
    return jpegs;
  } finally {
    // Pixels are freed now, and not whenever the garbage collector comes.
    bitmap.close();
    for (const canvas of canvases) canvas.width = 0;
  }
}

const jobs = { reencode };
export type ReencodeJobs = typeof jobs;

serveJobs(jobs);
