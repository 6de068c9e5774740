import type { Locator, Page } from '@playwright/test';

export const shownPhoto = (page: Page): Locator => page.getByLabel('The photo being edited').locator('> div').first();

/** Drags through points given as shares of the shown photo's width and height. */
export async function dragOnPhoto(page: Page, ...points: [number, number][]): Promise<void> {
  const box = await shownPhoto(page).boundingBox();
  if (!box) throw new Error('No photo is being edited.');
  for (const [index, [across, down]] of points.entries()) {
    await page.mouse.move(box.x + across * box.width, box.y + down * box.height, { steps: 6 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}
