import { randomInt } from 'node:crypto';
import sharp from 'sharp';
import { importFile } from '@/dev/browserImport';
import { addToCatalogue } from '@/dev/catalogue';
import { LISBON } from '@/dev/journal';
import { localSupabase } from '@/dev/localSupabase';
import { kmlOf } from '@/dev/savedPlaces';
import { startTileServer } from '@/dev/tileServer';
import { button, expect, tap, test, text } from './support/app';

test('tiles replace the grid once their server works, cover for the next zoom while it fails, and are dark at night', async ({
  newPhone,
}) => {
  const server = await startTileServer(localSupabase().tilePort);
  try {
    const { page } = await newPhone({ at: LISBON, colorScheme: 'light' });
    const tiles = (zoom) =>
      page
        .locator(`img[src*="/${zoom}/"]`)
        .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
    const brightness = async () =>
      (await sharp(await page.screenshot({ clip: { x: 0, y: 200, width: 300, height: 300 } })).stats()).channels[1]
        .mean;
    const refusal = () => page.waitForResponse((response) => response.status() === 503);

    server.failing = true;
    await Promise.all([refusal(), tap(page, 'Map')]);
    await expect(text(page, '1 km')).toBeVisible();
    expect(await tiles(14)).toBe(0);

    server.failing = false;
    await expect.poll(() => tiles(14)).toBeGreaterThanOrEqual(8);
    await expect(text(page, 'Invented streets')).toBeVisible();
    expect(await brightness()).toBeGreaterThan(200);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(brightness).toBeLessThan(60);

    server.failing = true;
    await Promise.all([refusal(), tap(page, 'Zoom in')]);
    expect([await tiles(15), (await tiles(14)) > 0]).toEqual([0, true]);
    server.failing = false;
    await expect.poll(() => tiles(14)).toBe(0);
    expect(await tiles(15)).toBeGreaterThanOrEqual(8);
  } finally {
    server.close();
  }
});

test('an import made offline says why nothing matched, and matches when tried again', async ({ page }) => {
  const pin = { lat: -40 - randomInt(1e6) / 1e5, lng: -120 };
  await addToCatalogue([{ name: 'Cervejaria Ramiro', ...pin }]);
  await page.context().setOffline(true);
  await importFile(
    page,
    'Trip.kml',
    kmlOf([
      { name: 'Ramiro', pin },
      { name: 'Rosa’s flat', pin },
    ]),
  );
  await expect(text(page, /^You’re offline, so these places weren’t looked up/)).toBeVisible();
  await expect(button(page, /^Manual pin .* 2$/)).toBeVisible();

  await page.context().setOffline(false);
  await tap(page, 'Try again');
  await tap(page, /^Matched .* 1$/);
  await expect(text(page, 'Matched to Cervejaria Ramiro')).toBeVisible();
});
