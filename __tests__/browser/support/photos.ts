import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { chooseFiles } from '@/dev/browserJournal';
import { clothHue, platePhotos } from '@/dev/testPhotos';
import { button, expect, tap } from './app';

export const tiles = (page: Page) => button(page, /^Edit photo \d+$/);

export async function openPhotosStep(page: Page) {
  await tap(page, 'Log a meal');
  await page.getByLabel('Search places').fill('Little Olive Kitchen');
  await tap(page, 'Add a place by name');
  await tap(page, 'Use this place');
  await tap(page, 'Save without a pin');
}

export async function addPlates(page: Page, count: number) {
  await openPhotosStep(page);
  await chooseFiles(page, 'Add photos', await platePhotos(count));
  await expect(tiles(page).locator('img')).toHaveCount(count, { timeout: 60_000 });
}

export async function saveAsGem(page: Page) {
  await tap(page, 'Next');
  await page.getByRole('radio', { name: 'Gem' }).click();
  await tap(page, 'Save');
  await expect(button(page, /^View full screen/)).toBeVisible();
}

/** The files that the images inside these elements are drawn from. */
export async function drawnFiles(within: Locator): Promise<Buffer[]> {
  const files = await within.locator('img').evaluateAll((images) =>
    Promise.all(
      images.map(async ({ src }) => {
        const bytes = new Uint8Array(await (await fetch(src)).arrayBuffer());
        return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
      }),
    ),
  );
  return files.map((file) => Buffer.from(file, 'latin1'));
}

export const cornerColour = async (image: Buffer) => [
  ...(await sharp(image).extract({ left: 4, top: 4, width: 1, height: 1 }).removeAlpha().raw().toBuffer()),
];

const cloths = Promise.all(
  Array.from({ length: 32 }, (_, index) =>
    sharp({ create: { width: 1, height: 1, channels: 3, background: `hsl(${clothHue(index)}, 60%, 40%)` } })
      .raw()
      .toBuffer(),
  ),
);

/** Which of the drawn plates these elements show, in order. */
export async function platesIn(within: Locator): Promise<number[]> {
  const known = await cloths;
  return Promise.all(
    (await drawnFiles(within)).map(async (file) => {
      const colour = await cornerColour(file);
      const distances = known.map((cloth) => Math.hypot(...colour.map((value, channel) => value - cloth[channel])));
      return distances.indexOf(Math.min(...distances));
    }),
  );
}

export async function middleOf(element: Locator) {
  const { x, y, width, height } = await element.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Dispatches touch events through CDP, because Playwright's touchscreen API supports only taps. */
export async function createTouchInput(page: Page) {
  const session = await page.context().newCDPSession(page);
  let down = [];
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: (down = points).map((point, id) => ({ ...point, id })),
    });
  return {
    press: (...points) => send('touchStart', points),
    lift: () => send('touchEnd', []),
    async slide(...targets) {
      const from = down;
      for (let step = 1; step <= 10; step++) {
        const along = (start, end) => start + ((end - start) * step) / 10;
        await send(
          'touchMove',
          targets.map(({ x, y }, index) => ({ x: along(from[index].x, x), y: along(from[index].y, y) })),
        );
      }
    },
    async swipe(start, end) {
      await this.press(start);
      await this.slide(end);
      await this.lift();
    },
  };
}
