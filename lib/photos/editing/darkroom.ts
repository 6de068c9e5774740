import { createLane, memoised } from '@/lib/base/async';
import { fitWithin } from '@/lib/device/jpegSizes';
import type { ScratchImage } from '@/lib/device/ports';
import type { PhotoEdits, Trail } from '@/lib/photos/edits';
import { surveyOf } from '@/lib/photos/pixels/filters/survey';
import type { Patch } from '@/lib/photos/pixels/image';
import type { Erasure } from '@/lib/photos/pixels/jobs';
import type { PixelDevice } from './pixelPort';

const SWATCH = { longestSide: 480, pixels: 200 * 150 };

export type Retouching = Pick<PhotoEdits, 'filter' | 'eraseMasks'>;

/** Makes pictures from one original. Preview and print share every step, so the saved file matches the screen. */
export interface Darkroom {
  /** In the order of FILTERS. */
  swatches(): Promise<ScratchImage[]>;
  /** Null if a newer preview was asked for before this one's turn came. */
  preview(retouching: Retouching): Promise<ScratchImage | null>;
  /** At full size, and not yet cropped or turned. */
  print(retouching: Retouching, ink?: Patch): Promise<ScratchImage>;
  /** Starts the decoding that the eraser needs, which takes a phone seconds. */
  warmUpEraser(): void;
}

export function openDarkroom(device: PixelDevice, uri: string): Darkroom {
  const full = memoised(() => device.read(uri, { longestSide: Infinity }));
  const small = memoised(() => device.read(uri, device.previewLimit));
  const survey = memoised(() => small().then(surveyOf));
  const inTurn = createLane();
  let newest: Retouching | undefined;

  // Trails are only ever added at the end, so the same trail always follows the same ones.
  const made = new WeakMap<Trail, Erasure>();
  async function erasuresFor(trails: Trail[], scale: keyof Erasure): Promise<Patch[]> {
    const erasures: Erasure[] = [];
    for (const trail of trails) {
      const earlier = erasures.map((erasure) => erasure.full);
      const { width, height } = await small();
      const erasure =
        made.get(trail) ?? (await device.run('eraseTrail', await full(), earlier, trail, { width, height }));
      made.set(trail, erasure);
      erasures.push(erasure);
    }
    return erasures.map((erasure) => erasure[scale]);
  }

  async function develop(scale: keyof Erasure, { filter, eraseMasks }: Retouching, ink?: Patch) {
    const erasures = await erasuresFor(eraseMasks, scale);
    const image = await (scale === 'full' ? full() : small());
    return device.write(await device.run('develop', image, erasures, filter, await survey(), ink));
  }

  return {
    async swatches() {
      const image = await small();
      const swatches = await device.run('swatches', image, fitWithin(image, SWATCH), await survey());
      return Promise.all(swatches.map(device.write));
    },
    preview(retouching) {
      newest = retouching;
      return inTurn(async () => (newest === retouching ? develop('preview', retouching) : null));
    },
    print: (retouching, ink) => develop('full', retouching, ink),
    // A failure shows when the eraser is used, which tries again.
    warmUpEraser: () => void full().catch(() => undefined),
  };
}
