import { drawnPixels, newCanvas } from '@/lib/device/canvas';
import { fitWithin, type SizeLimit } from '@/lib/device/jpegSizes';
import { serveJobs } from '@/lib/device/workerJobs';
import type { Pixels } from '@/lib/photos/pixels/image';
import * as pixelJobs from '@/lib/photos/pixels/jobs';

async function read(uri: string, limit: SizeLimit): Promise<Pixels> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const pixels = drawnPixels(bitmap, fitWithin(bitmap, limit));
  bitmap.close();
  return pixels;
}

async function write({ data, width, height }: Pixels): Promise<Uint8Array> {
  const context = newCanvas({ width, height });
  context.putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
  const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 1 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

const jobs = { ...pixelJobs, read, write };
export type PixelWorkerJobs = typeof jobs;

serveJobs(jobs);
