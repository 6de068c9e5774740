import sharp from 'sharp';
import { dragOnPhoto, shownPhoto } from '@/dev/browserEditor';
import { chooseFiles } from '@/dev/browserJournal';
import { meanDifference } from '@/dev/likeness';
import { photoFile, pixelsOf, plate } from '@/dev/testPhotos';
import { button, expect, expectAccessible, sheet, tap, test, text } from './support/app';
import { addPlates, drawnFiles, createTouchInput, middleOf, openPhotosStep, saveAsGem, tiles } from './support/photos';

const tool = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const choice = (page, name) => page.getByRole('radio', { name, exact: true });
const settled = (page) => expect(text(page, 'Working…').or(sheet(page))).toHaveCount(0);
const glance = (image) => pixelsOf(sharp(image).resize(128, 128, { fit: 'fill' }));
const onScreen = async (page) => glance(await shownPhoto(page).screenshot());
const differenceFrom = (page, earlier) => expect.poll(async () => meanDifference(await onScreen(page), earlier));

async function finish(page) {
  await tap(page, 'Done');
  await expect(tiles(page).locator('[role=progressbar]')).toHaveCount(0);
}

const tileShape = (page) =>
  expect.poll(async () => {
    const [file] = await drawnFiles(tiles(page).first());
    const { width, height } = file ? await sharp(file).metadata() : {};
    return width / height;
  });

async function write(page, words) {
  await tool(page, 'Text');
  await tap(page, 'Add text');
  await page.getByLabel('Your words').fill(words);
  await tap(page, 'Put on photo');
  await settled(page);
}

test('the saved photo matches the preview after every tool, with the crop and turn made last', async ({ page }) => {
  await addPlates(page, 1);
  await tap(page, 'Edit photo 1');
  await choice(page, 'Ambiance').click();
  await expectAccessible(page);
  await tool(page, 'Erase');
  await dragOnPhoto(page, [0.45, 0.35], [0.55, 0.35]);
  await tool(page, 'Draw');
  await choice(page, 'Yellow').click();
  await choice(page, 'Large').click();
  await dragOnPhoto(page, [0.2, 0.1], [0.8, 0.2]);
  await expectAccessible(page);
  await write(page, '"Crisp" <b> & 👩‍🍳\n美味しい لذيذ');
  await dragOnPhoto(page, [0.5, 0.5], [0.5, 0.75]);
  await expect(shownPhoto(page).locator('text')).toHaveText(['"Crisp" <b> & 👩‍🍳', '美味しい لذيذ']);
  await expectAccessible(page);
  await tool(page, 'Crop');
  await tap(page, 'Square');
  await tap(page, 'Rotate');
  await expectAccessible(page);
  await tool(page, 'Filter');
  await settled(page);
  const preview = await onScreen(page);

  await finish(page);
  await tileShape(page).toBe(1);

  expect(meanDifference(await glance((await drawnFiles(tiles(page)))[0]), preview)).toBeLessThan(3);
});

test('one stroke of the eraser removes a fork', async ({ page }) => {
  const fork = { input: { create: { width: 40, height: 500, channels: 3, background: 'silver' } }, left: 60, top: 200 };
  await openPhotosStep(page);
  await chooseFiles(page, 'Add photos', [await photoFile('fork.jpg', () => plate(1).composite([fork]).jpeg())]);
  await tap(page, 'Edit photo 1');
  await tool(page, 'Erase');
  const forkless = await glance(await plate(1).png().toBuffer());
  const before = meanDifference(await onScreen(page), forkless);

  await dragOnPhoto(page, [80 / 1200, 0.22], [80 / 1200, 0.78]);

  await differenceFrom(page, forkless).toBeLessThan(before - 1.5);
});

test('undo, redo, compare and revert, also after the editor was left', async ({ page }) => {
  await addPlates(page, 1);
  await tap(page, 'Edit photo 1');
  await expect(choice(page, 'Dehaze').locator('img')).toBeAttached();
  const original = await onScreen(page);
  await choice(page, 'Ambiance').click();
  await differenceFrom(page, original).toBeGreaterThan(2);
  await tap(page, 'Undo');
  await differenceFrom(page, original).toBeLessThan(0.2);
  await tap(page, 'Redo');
  await settled(page);
  await button(page, 'Hold to compare').hover();
  await page.mouse.down();
  await expect(text(page, 'Original')).toBeVisible();
  await differenceFrom(page, original).toBeLessThan(0.2);
  await page.mouse.up();
  await differenceFrom(page, original).toBeGreaterThan(2);

  await tool(page, 'Crop');
  await dragOnPhoto(page, [1, 1], [0.375, 1]);
  await finish(page);
  await tileShape(page).toBeCloseTo(0.5, 1);

  await tap(page, 'Edit photo 1');
  await expect(choice(page, 'Ambiance')).toBeChecked();
  await tap(page, 'Revert to original');
  await finish(page);
  await tileShape(page).toBeCloseTo(4 / 3);
});

test('Cancel asks before edits are lost, and being killed loses none', async ({ page }) => {
  await addPlates(page, 2);
  await tap(page, 'Edit photo 2');
  await choice(page, 'Magic').click();
  await page.reload();
  await expect(choice(page, 'Magic')).toBeChecked();

  await tap(page, 'Cancel');
  await tap(sheet(page), 'Discard');
  await tap(page, 'Edit photo 2');
  await expect(choice(page, 'None')).toBeChecked();
});

test('a meal saved before its edit is rendered gets the edit after a restart', async ({ newPhone }) => {
  const phone = await newPhone();
  let { page } = phone;
  await addPlates(page, 1);
  await tap(page, 'Edit photo 1');
  await write(page, 'Later');
  await tool(page, 'Crop');
  await tap(page, '16:9');
  await tap(page, 'Portrait');
  // The render fetches its font, and is left waiting for it.
  await page.route('**/*.ttf', () => undefined);
  await tap(page, 'Done');
  await saveAsGem(page);
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' }).locator('[role=progressbar]')).toBeAttached();

  page = await phone.restart();

  await expect(async () => {
    const [cover] = await drawnFiles(button(page, /Little Olive Kitchen/));
    const { width, height } = await sharp(cover).metadata();
    expect(width / height).toBeCloseTo(9 / 16);
  }).toPass();
});

test('two fingers size and turn text', async ({ newPhone }) => {
  const { page } = await newPhone({ hasTouch: true });
  await addPlates(page, 1);
  await tap(page, 'Edit photo 1');
  await write(page, 'Crisp');
  const label = shownPhoto(page).locator('rect');
  const { width } = await label.boundingBox();
  const { x, y } = await middleOf(label);

  const touch = await createTouchInput(page);
  await touch.press({ x: x - 30, y }, { x: x + 30, y });
  await touch.slide({ x: x - 60, y: y - 60 }, { x: x + 60, y: y + 60 });
  await touch.slide({ x, y: y - 110 }, { x, y: y + 110 });
  await touch.lift();

  const turned = await label.boundingBox();
  expect([turned.height > 1.5 * width, turned.height > turned.width]).toEqual([true, true]);
  await tap(page, 'Undo');
  expect((await label.boundingBox()).width).toBeCloseTo(width);
});

test('text that is empty or too long is refused beside the field', async ({ page }) => {
  await addPlates(page, 1);
  await tap(page, 'Edit photo 1');
  await tool(page, 'Text');
  await tap(page, 'Add text');
  await tap(page, 'Put on photo');
  await expect(text(page, 'Write something first.')).toBeVisible();
  await page.getByLabel('Your words').fill('a'.repeat(121));
  await tap(page, 'Put on photo');
  await expect(sheet(page)).toContainText('121 / 120');
});
