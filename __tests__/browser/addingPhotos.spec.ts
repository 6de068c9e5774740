import { readFileSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { chooseFiles } from '@/dev/browserJournal';
import { corpusPath, hasCorpus } from '@/dev/corpus';
import { meanDifference } from '@/dev/likeness';
import { imageOf, photoFile, pixelsOf, plate, platePhotos } from '@/dev/testPhotos';
import { button, expect, expectAccessible, sheet, tap, test, text } from './support/app';
import { addPlates, cornerColour, drawnFiles, openPhotosStep, platesIn, saveAsGem, tiles } from './support/photos';

const upTo = (count) => Array.from({ length: count }, (_, index) => index);

const largePlates = (count) =>
  Promise.all(upTo(count).map((index) => photoFile(`large-${index}.jpg`, () => plate(index, 4032, 3024).jpeg())));

test('check 2: one more than 30 photos says “30 photos max”, and the count stays 30', async ({ page }) => {
  const plates = await platePhotos(32);
  await addPlates(page, 28);
  await chooseFiles(page, 'Add photos', plates.slice(28));
  await expect(sheet(page)).toContainText('30 photos max');
  await expect(sheet(page)).toContainText('The last 2 were left out');
  await tap(sheet(page), 'OK');
  await expect.poll(() => platesIn(tiles(page))).toEqual(upTo(30));

  for (const source of ['Add photos', 'Camera']) {
    await expect(sheet(page)).toHaveCount(0);
    await tap(page, source);
    await expect(sheet(page)).toContainText('30 photos max');
    await tap(sheet(page), 'OK');
  }
  await expect(text(page, '30 / 30')).toBeVisible();
  await expect(tiles(page)).toHaveCount(30);
});

test('check 4: a camera shot joins the meal and is saved to the device', async ({ page }) => {
  const [shot] = await platePhotos(1);
  await openPhotosStep(page);
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), chooseFiles(page, 'Camera', [shot])]);
  expect(readFileSync(await download.path())).toEqual(readFileSync(shot));
  await expect.poll(() => platesIn(tiles(page))).toEqual([0]);
});

test('all eight EXIF orientations come out upright', async ({ page }) => {
  // What a camera held that way would have stored. sharp mirrors before it turns.
  const STORED = [
    [0, false],
    [0, true],
    [180, false],
    [180, true],
    [270, true],
    [270, false],
    [90, true],
    [90, false],
  ];
  const drawn = await Promise.all(
    STORED.map(([angle, mirrored], index) =>
      photoFile(`turned-${index + 1}.jpg`, () =>
        plate(5)
          .flop(mirrored)
          .rotate(angle)
          .withMetadata({ orientation: index + 1 })
          .jpeg(),
      ),
    ),
  );
  const files = [
    ...drawn,
    ...(hasCorpus ? upTo(8).map((index) => corpusPath('exif', `Landscape_${index + 1}.jpg`)) : []),
  ];
  await openPhotosStep(page);
  await chooseFiles(page, 'Add photos', files);
  await expect(tiles(page).locator('img')).toHaveCount(files.length, { timeout: 60_000 });

  const glance = (image) => pixelsOf(sharp(image).resize(48, 32, { fit: 'fill', fastShrinkOnLoad: false }));
  for (const [index, stored] of (await drawnFiles(tiles(page))).entries()) {
    const [seen, upright] = [await glance(stored), await glance(await sharp(files[index]).autoOrient().toBuffer())];
    const { width, height, orientation } = await sharp(stored).metadata();
    expect([width > height, orientation], files[index]).toEqual([true, undefined]);
    const mirrored = await pixelsOf(imageOf(upright).flop());
    expect(meanDifference(seen, upright), files[index]).toBeLessThan(meanDifference(seen, mirrored) / 3);
  }
});

test('PNG, WebP, a panorama and a misnamed file go in as bare JPEGs, and unreadable files are named', async ({
  page,
}, info) => {
  const exif = {
    IFD2: { DateTimeOriginal: '2024:05:03 19:22:11' },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 0/1', GPSLongitudeRef: 'W', GPSLongitude: '9/1 8/1 0/1' },
  };
  const [broken, notes] = [info.outputPath('broken.jpg'), info.outputPath('notes.txt')];
  for (const path of [broken, notes]) writeFileSync(path, 'not a picture');
  const files = [
    await photoFile('tagged.jpg', () => plate(1, 4032, 3024).withExif(exif).jpeg()),
    broken,
    await photoFile('clear.png', () =>
      sharp({ create: { width: 300, height: 200, channels: 4, background: 'transparent' } }).png(),
    ),
    await photoFile('really-webp.jpg', () => plate(2, 900, 1200).webp()),
    notes,
    await photoFile('panorama.jpg', () => plate(3, 10_000, 2000).jpeg()),
  ];
  await openPhotosStep(page);
  await chooseFiles(page, 'Add photos', files);
  await expect(sheet(page)).toContainText('broken.jpg, notes.txt');
  await tap(sheet(page), 'OK');
  await expect(text(page, '4 / 30')).toBeVisible();

  const describe = async (file) => {
    const { format, width, height, exif } = await sharp(file).metadata();
    return `${format} ${width}x${height}${exif ? ' with EXIF' : ''}`;
  };
  await expect(tiles(page).locator('img')).toHaveCount(4);
  const small = await drawnFiles(tiles(page));
  expect(await Promise.all(small.map(describe))).toEqual([
    'jpeg 720x540',
    'jpeg 300x200',
    'jpeg 540x720',
    'jpeg 1394x279',
  ]);
  expect(await cornerColour(small[1])).toEqual([255, 255, 255]);

  await tap(page, 'Next');
  await text(page, '3 May 2024, from your photo').click();
  await page.getByRole('radio', { name: 'Gem' }).click();
  await tap(page, 'Save');
  await expect(page.getByText('Friday 3 May 2024')).toBeVisible();
  const slide = page.getByRole('img', { name: 'Photo 1 of 4' });
  await expect
    .poll(async () => Promise.all((await drawnFiles(slide)).map(describe)))
    .toEqual(['jpeg 720x540', 'jpeg 2048x1536']);
});

test('a meal saved, and the app closed, while photos are still being added loses none', async ({ newPhone }) => {
  const plates = await largePlates(3);
  const picked = upTo(12).map((index) => index % 3);
  const phone = await newPhone();
  await openPhotosStep(phone.page);
  // Until the restart, the re-encoder never finishes loading.
  await phone.page.context().route('**/reencodeWorker*', () => {});
  await chooseFiles(
    phone.page,
    'Add photos',
    picked.map((index) => plates[index]),
  );
  await expect(text(phone.page, '12 / 30')).toBeVisible();
  await expect(text(phone.page, 'Adding 1 of 12')).toBeVisible();
  await expectAccessible(phone.page);
  await saveAsGem(phone.page);
  await expect(phone.page.locator('img[src^="blob:"]')).toHaveCount(0);

  const page = await phone.restart();
  await text(page, 'Little Olive Kitchen').click();
  await tap(page, 'Edit');
  await page.getByRole('tab', { name: 'Photos' }).click();
  await expect.poll(() => platesIn(tiles(page)), { timeout: 60_000 }).toEqual(picked);
});

test('a picker that never answers leaves the editor usable, and Stop keeps the photos that are done', async ({
  page,
}) => {
  const [large] = await largePlates(1);
  await openPhotosStep(page);
  await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add photos')]);

  await chooseFiles(page, 'Add photos', Array(30).fill(large));
  await expect(tiles(page).first()).toBeVisible();
  await tap(page, 'Stop adding');
  await expect(button(page, 'Stop adding')).toHaveCount(0);
  const kept = await tiles(page).count();
  expect(kept).toBeLessThan(30);
  await saveAsGem(page);
  await expect(text(page, `1 / ${kept}`)).toBeVisible();
});
