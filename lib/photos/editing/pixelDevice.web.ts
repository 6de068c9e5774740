import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { encode } from 'base64-arraybuffer';
import { drawnPixels } from '@/lib/device/canvas';
import { scratchImage } from '@/lib/device/scratchImages';
import { connectWorker } from '@/lib/device/workerJobs';
import { fonts } from '@/theme/typography';
import type { PixelDevice } from './pixelPort';
import type { PixelWorkerJobs } from './pixelWorker';

const call = connectWorker<PixelWorkerJobs>(() => new Worker(new URL('./pixelWorker', window.location.href)));

/** An SVG that is drawn as an image cannot use the page's fonts. */
async function embeddedFont(): Promise<string> {
  const font = encode(await (await fetch(String(Inter_800ExtraBold))).arrayBuffer());
  return `<style>@font-face { font-family: ${fonts.heavy}; src: url(data:font/ttf;base64,${font}) }</style>`;
}

export const pixelDevice: PixelDevice = {
  previewLimit: { longestSide: 2048, pixels: 1280 * 960 },
  async measure(uri) {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    return { width: image.naturalWidth, height: image.naturalHeight };
  },
  read: (uri, limit) => call('read', uri, limit),
  // react-native-svg's own toDataURL turns " into ' in a browser.
  async snapshot({ frame }, size) {
    const markup = new XMLSerializer().serializeToString((frame as unknown as HTMLElement).children[0]);
    const file = new Blob([markup.replace('>', `>${await embeddedFont()}`)], { type: 'image/svg+xml' });
    const image = Object.assign(new Image(), { src: URL.createObjectURL(file) });
    await image.decode().finally(() => URL.revokeObjectURL(image.src));
    return drawnPixels(image, size);
  },
  write: async (pixels) => scratchImage(await call('write', pixels), 'jpeg'),
  run: call as PixelDevice['run'],
};
