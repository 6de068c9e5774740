import { fitWithin, type Jpeg, type JpegSize } from './jpegSizes';
import { serveJobs } from './workerJobs';

function shrink(source: ImageBitmap | OffscreenCanvas, size: JpegSize): OffscreenCanvas {
  const { width, height } = fitWithin(source, size);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('No canvas to draw on.');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}

/** Null if the file is not an image. */
async function reencode(uri: string, sizes: readonly JpegSize[]): Promise<Jpeg[] | null> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob()).catch(() => null);
  if (!bitmap) return null;
  const canvases: OffscreenCanvas[] = [];
  try {
    const jpegs: Jpeg[] = [];
    for (const size of sizes) {
      const canvas = shrink(canvases.at(-1) ?? bitmap, size);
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
