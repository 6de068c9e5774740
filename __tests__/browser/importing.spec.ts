import { importFile, selectFile } from '@/dev/browserImport';
import { inventSavedPlaces, kmlAround, kmzOf } from '@/dev/savedPlaces';
import { button, expect, expectAccessible, sheet, tap, test, text } from './support/app';

test('check 7: a KMZ of ten placemarks, one without coordinates, gives 9 imported and 1 skipped', async ({ page }) => {
  const places = inventSavedPlaces(9, 1);
  const kmz = await kmzOf([...places, { name: 'Lost Tasca' }]);
  await importFile(page, 'Lisbon.kmz', kmz);
  for (const count of [/^Read .* 10$/, /^Matched .* 0$/, /^Manual pin .* 9$/])
    await expect(button(page, count)).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^Skipped .* 1$/);
  await expect(sheet(page)).toContainText('Lost TascaIt has no position');
  await page.keyboard.press('Escape');

  await tap(page, 'Confirm');
  await expect(text(page, 'They’re in To try, and on your map.')).toBeVisible();
  await expect(text(page, '9 imported, 1 skipped')).toBeVisible();
  await tap(page, 'Open list');
  for (const { name } of places) await expect(text(page, name)).toBeAttached();

  await tap(page, 'Back');
  await importFile(page, 'Lisbon.kmz', kmz);
  await expect(text(page, '0 imported, 10 skipped')).toBeVisible();
  await tap(page, 'Add to To try. Change list');
  await tap(sheet(page), 'New list');
  await page.getByLabel('List name').fill('Lisbon');
  await tap(page, 'Create list');
  await expect(text(page, 'Confirm to keep them in Lisbon.')).toBeVisible();
  await tap(page, 'Confirm');
  await tap(page, 'Show on map');
  await expect(button(page, 'List: Lisbon')).toBeVisible();
});

test('a bad file says why, and a cancelled import adds nothing', async ({ page }) => {
  await importFile(page, 'broken.kmz', 'PK, but no zip');
  await expect(text(page, 'This file could not be read')).toBeVisible();
  await expectAccessible(page);
  await selectFile(page, 'Choose another file', 'empty.kml', kmlAround(''));
  await expect(text(page, /^This export is empty/)).toBeVisible();

  await selectFile(page, 'Choose another file', 'world.kmz', await kmzOf(inventSavedPlaces(30_000, 2)));
  await tap(page, 'Confirm');
  await tap(page, 'Cancel');
  await expect(button(page, 'Confirm')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, /^To try/)).toContainText('0 places');
});
