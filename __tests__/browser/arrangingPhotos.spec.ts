import { fillJournal } from '@/dev/browserJournal';
import { openNodeServices } from '@/dev/nodeServices';
import { ownPlace } from '@/lib/places/records';
import { logMeal } from '../archive/sampleJournal';
import { button, expect, expectAccessible, sheet, tap, test, text } from './support/app';
import { addPlates, createTouchInput, middleOf, platesIn, saveAsGem, tiles } from './support/photos';

const expectOrder = (page, order) => expect.poll(() => platesIn(tiles(page))).toEqual(order);
const widthOf = async (element) => (await element.boundingBox()).width;
const expectLifted = (tile) => expect.poll(() => widthOf(tile)).toBeGreaterThan(118);

async function fromMenu(page, number, choice) {
  await tap(page, `Move or remove photo ${number}`);
  await sheet(page).getByText(choice, { exact: true }).click();
  await expect(sheet(page)).toHaveCount(0);
}

test('check 3: photo 3 of 4, starred, is the cover on Home', async ({ page }) => {
  await addPlates(page, 4);
  await expect(button(page, 'Photo 1 is the cover')).toBeVisible();
  await tap(page, 'Make photo 3 the cover');
  await expectAccessible(page);
  await saveAsGem(page);
  await tap(page, 'Back');
  await expect.poll(() => platesIn(button(page, /Little Olive Kitchen/))).toEqual([2]);
});

test('dragging and the menu reorder, the cover stays with its photo, and Remove can be undone', async ({ page }) => {
  await addPlates(page, 5);
  const [first, fifth] = [await middleOf(tiles(page).nth(0)), await middleOf(tiles(page).nth(4))];
  await page.mouse.move(first.x, first.y);
  await page.mouse.down();
  await expectLifted(tiles(page).first());
  await page.mouse.move(fifth.x, fifth.y, { steps: 8 });
  await expect.poll(() => middleOf(tiles(page).nth(1)), 'a neighbour moves aside').toEqual(first);
  await page.mouse.up();
  await expectOrder(page, [1, 2, 3, 4, 0]);
  await expect(button(page, 'Photo 5 is the cover')).toBeVisible();

  await fromMenu(page, 5, 'Move earlier');
  await fromMenu(page, 3, 'Move to start');
  await expectOrder(page, [3, 1, 2, 0, 4]);

  await fromMenu(page, 4, 'Remove photo');
  await expect(button(page, 'Photo 4 is the cover')).toBeVisible();
  await expect(tiles(page)).toHaveCount(4);
  await tap(page, /^Undo/);
  await expectOrder(page, [3, 1, 2, 0, 4]);
  await expect(button(page, 'Photo 4 is the cover')).toBeVisible();
});

test('a swipe that starts on a tile scrolls the grid', async ({ newPhone }) => {
  const { page } = await newPhone({ hasTouch: true });
  await addPlates(page, 24);
  await expect(tiles(page).last()).not.toBeInViewport();
  const touch = await createTouchInput(page);
  await touch.swipe({ x: 200, y: 700 }, { x: 200, y: 150 });
  await expect(tiles(page).last()).toBeInViewport();
});

test('dragging a tile to the bottom edge scrolls the grid', async ({ newPhone }) => {
  const { page } = await newPhone({ hasTouch: true });
  await addPlates(page, 24);
  const touch = await createTouchInput(page);
  await touch.press(await middleOf(tiles(page).first()));
  await expectLifted(tiles(page).first());
  await touch.slide({ x: 320, y: 750 });
  await expect(text(page, 'Hold to reorder, tap to edit')).toBeInViewport({ ratio: 1 });
  await touch.lift();
  await expectOrder(
    page,
    Array.from({ length: 24 }, (_, index) => (index + 1) % 24),
  );

  await touch.swipe({ x: 200, y: 200 }, { x: 200, y: 750 });
  await expect(tiles(page).first(), 'touch scrolling resumes after the drop').toBeInViewport();
});

test('the carousel swipes and jumps, and the viewer zooms, turns and is pulled away', async ({ newPhone }) => {
  const { page } = await newPhone({ hasTouch: true });
  await addPlates(page, 9);
  await saveAsGem(page);
  const touch = await createTouchInput(page);
  const fullSize = () =>
    page.evaluate(
      () => new Set([...document.images].filter((image) => image.naturalWidth === 1200).map(({ src }) => src)).size,
    );

  await expectAccessible(page);
  await touch.swipe({ x: 330, y: 200 }, { x: 40, y: 205 });
  await expect(text(page, '2 / 9')).toBeVisible();
  await tap(page, 'Show photo 6');
  await expect.poll(() => platesIn(page.getByRole('img', { name: 'Photo 6 of 9' }))).toEqual([5, 5]);
  await expect.poll(fullSize).toBe(3);

  await page.touchscreen.tap(200, 200);
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  const photo = viewer.getByRole('img', { name: /^Photo \d of 9$/ });
  await expect(text(viewer, '6 / 9')).toBeVisible();
  await expectAccessible(page);

  await page.mouse.dblclick(200, 420);
  await expect.poll(() => widthOf(photo)).toBe(390 * 2.5);
  await touch.swipe({ x: 330, y: 420 }, { x: 40, y: 420 });
  await expect(text(viewer, '6 / 9'), 'a zoomed photo moves, and the page does not turn').toBeVisible();
  await tap(viewer, 'Zoom out');
  await expect.poll(() => widthOf(photo)).toBe(390);

  await touch.press({ x: 160, y: 420 }, { x: 230, y: 420 });
  await touch.slide({ x: 50, y: 420 }, { x: 340, y: 420 });
  await touch.lift();
  await expect.poll(() => widthOf(photo)).toBeGreaterThan(390 * 2);
  await tap(viewer, 'Next photo');
  await expect.poll(() => photo.boundingBox()).toMatchObject({ x: 0, width: 390 });
  await touch.swipe({ x: 330, y: 420 }, { x: 40, y: 420 });
  await expect(text(viewer, '8 / 9')).toBeVisible();

  await touch.swipe({ x: 200, y: 300 }, { x: 205, y: 620 });
  await expect(viewer).toHaveCount(0);
  await expect(text(page, '8 / 9')).toBeVisible();
});

test('a meal that two phones took past 30 shows the first 30, and its grid asks to trim', async ({ page }) => {
  const services = await openNodeServices();
  const place = ownPlace(services.newId(), { name: 'Trattoria Nove', pin: null });
  const plates = Array(16).fill(0);
  const [kept, other] = [
    await logMeal(services, { place }, { plates }),
    await logMeal(services, { place }, { plates }),
  ];
  await services.db.write(async (tx) => {
    await tx.run('UPDATE photos SET reviewId = ?, position = position + 16 WHERE reviewId = ?', [kept, other]);
    await tx.run('DELETE FROM reviews WHERE id = ?', [other]);
  });
  await fillJournal(page, services);
  await text(page, 'Trattoria Nove').click();
  await expect(text(page, /^\d+ \/ 30$/)).toBeVisible();

  await tap(page, 'Edit');
  await page.getByRole('tab', { name: 'Photos' }).click();
  await expect(text(page, '32 / 30')).toBeVisible();
  await expect(text(page, /remove 2 photos/)).toBeVisible();
  await expect(text(page, 'Hidden')).toHaveCount(2);
  await fromMenu(page, 1, 'Remove photo');
  await fromMenu(page, 1, 'Remove photo');
  await expect(text(page, /Hidden|remove \d/)).toHaveCount(0);
});
