import { decode } from 'base64-arraybuffer';
import { SaveFormat } from 'expo-image-manipulator';
import { createWorkletRuntime, runOnRuntimeAsync, type WorkletRuntime } from 'react-native-worklets';
import { encode, render, shrink } from '@/lib/device/manipulator';
import { scratchImage } from '@/lib/device/scratchImages';
import * as jobs from '@/lib/photos/pixels/jobs';
import { encodePng, pixelsFromRows } from '@/lib/photos/pixels/png';
import type { PixelDevice } from './pixelPort';
import { decodePng } from './readPng';

/** Android never answers for a view that is not drawn, as when the app has gone to the background. */
const SNAPSHOT_TIMEOUT_MS = 15_000;

let runtime: WorkletRuntime | undefined;

const inBackground = <Args extends unknown[], Result>(job: (...args: Args) => Result, ...args: Args) =>
  runOnRuntimeAsync((runtime ??= createWorkletRuntime({ name: 'photos' })), job, ...args);

const pixelsIn = (png: Uint8Array) => decodePng(png, (rows, layout) => inBackground(pixelsFromRows, rows, layout));

// A phone gives JavaScript no pixels, so they travel as PNG files.
export const pixelDevice: PixelDevice = {
  previewLimit: { longestSide: 1600, pixels: 800 * 600 },
  async measure(uri) {
    const image = await render(uri);
    const { width, height } = image;
    image.release();
    return { width, height };
  },
  async read(uri, limit) {
    const whole = await render(uri);
    const fitted = await shrink(whole, limit).finally(() => whole.release());
    return pixelsIn(await encode(fitted, { format: SaveFormat.PNG }).finally(() => fitted.release()));
  },
  async snapshot({ svg }) {
    const base64 = await new Promise<string>((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error('The drawing was never made.')), SNAPSHOT_TIMEOUT_MS);
      svg.toDataURL((drawn) => {
        clearTimeout(timer);
        resolve(drawn);
      });
    });
    return pixelsIn(new Uint8Array(decode(base64)));
  },
  write: async (pixels) => scratchImage(await inBackground(encodePng, pixels), 'png'),
  run: ((name, ...args) => inBackground(jobs[name] as (...args: unknown[]) => unknown, ...args)) as PixelDevice['run'],
};
