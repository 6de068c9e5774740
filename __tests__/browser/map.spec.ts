import { chooseFiles } from '@/dev/browserJournal';
import { LISBON } from '@/dev/journal';
import { platePhotos } from '@/dev/testPhotos';
import { palettes } from '@/theme/palettes';
import { button, expect, expectAccessible, sheet, tap, test, text } from './support/app';
import { apart, away, drag, givePlaces, tipOf } from './support/map';
import { addPlaceByName, fillDetails } from './support/steps';

const ALWAYS_OPEN = {
  timezone: 'Europe/Lisbon',
  hours: [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, open: '00:00', close: '00:00' })),
};
const expectColour = (pin, colour) => expect(pin.locator('path')).toHaveAttribute('fill', palettes.dark[colour]);
const scale = (page) => page.getByRole('img', { name: /^Scale/ });

test('check 1: a gem with three photos, logged with no account, is on Home and is a green pin', async ({
  newPhone,
}) => {
  const { page } = await newPhone({ at: LISBON });
  await tap(page, 'Log your first meal');
  await addPlaceByName(page, 'Little Olive Kitchen');
  await chooseFiles(page, 'Add photos', await platePhotos(3));
  await expect(button(page, 'Edit photo 3')).toBeVisible();
  await tap(page, 'Next');
  await fillDetails(page, { verdict: 'Gem' });
  await tap(page, 'Save');
  await expect(text(page, '1 / 3')).toBeVisible();
  await tap(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Mine', selected: true })).toBeVisible();
  await expect(button(page, /3 photos.*Little Olive Kitchen/)).toContainText('Gem');
  await tap(page, 'Map');
  await expectColour(button(page, 'Little Olive Kitchen, Gem'), 'gem');
});

test('pins show each verdict and list, follow the filters, and open the Place sheet', async ({ newPhone }) => {
  const { page } = await newPhone({ at: LISBON });
  await givePlaces(page, [
    { name: 'Olive', pin: away(600, -600), verdict: 'gem', ...ALWAYS_OPEN },
    { name: 'Nove', pin: away(-600, 300), verdict: 'disappointment' },
    { name: 'Pho', pin: away(300, 600) },
    { name: 'Gone', pin: away(-600, -500), verdict: 'gem', closedPermanently: true },
  ]);
  await tap(page, 'Map');
  const pins = button(page, /^(Olive|Nove|Pho|Gone),/);
  await expectColour(button(page, 'Nove, Disappointment'), 'letdown');
  await expectColour(button(page, 'Pho, In To try'), 'highlight');
  await expectColour(button(page, 'Gone, Gem, Permanently closed'), 'fieldEdge');

  await tap(page, 'Gems');
  await expect(pins).toHaveCount(2);
  await tap(page, 'Open now');
  await expect(pins).toHaveAccessibleName('Olive, Gem');
  await tap(page, 'Any list');
  await text(sheet(page), 'To try').click();
  await tap(page, 'Clear filters');
  await expect(pins).toHaveCount(4);

  await tap(page, 'Olive, Gem');
  await expect(sheet(page)).toContainText('849 m · Open 24 hours');
  await expectAccessible(page);
  await tap(page, 'View place');
  await expect(page).toHaveURL(/\/place\//);
  await tap(page, 'Show on map');
  await tap(sheet(page), 'Log again');
  await expect(text(page, 'How was it?')).toBeVisible();
});

test('the map drags, coasts and zooms every way, and a pin keeps its spot down to zoom 19', async ({ newPhone }) => {
  const { page } = await newPhone({ at: LISBON, hasTouch: true });
  await givePlaces(page, [{ name: 'Olive', pin: LISBON, verdict: 'gem' }]);
  await tap(page, 'Map');
  const pin = page.getByLabel('Olive, Gem', { exact: true });
  const start = await tipOf(pin);

  await drag(page, { x: start.x, y: start.y - 20 }, -60, 90);
  const spot = await tipOf(pin);
  expect(apart(spot, { x: start.x - 60, y: start.y + 90 })).toBeLessThan(12);
  await expect(sheet(page)).toBeHidden();

  await page.mouse.dblclick(spot.x, spot.y + 40);
  await expect(scale(page)).toHaveText('50 m');
  expect(apart(await tipOf(pin), { x: spot.x, y: spot.y - 40 })).toBeLessThan(3);
  await page.mouse.wheel(0, 200);
  await expect(scale(page)).toHaveText('100 m');
  expect(apart(await tipOf(pin), spot)).toBeLessThan(3);

  const devTools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints, timestamp?) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  const fingers = (reach) => [-1, 1].map((side, id) => ({ id, x: spot.x, y: spot.y + side * reach }));
  await touch('touchStart', fingers(200));
  for (let reach = 195; reach >= 50; reach -= 5) await touch('touchMove', fingers(reach));
  await touch('touchEnd', []);
  await expect(scale(page)).toHaveText('500 m');
  expect(apart(await tipOf(pin), spot)).toBeLessThan(12);

  const now = Date.now() / 1000;
  await touch('touchStart', [{ x: 250, y: 500 }], now);
  for (let step = 1; step <= 8; step++) await touch('touchMove', [{ x: 250, y: 500 - step * 8 }], now + step * 0.016);
  await touch('touchEnd', [], now + 0.13);
  expect(spot.y - (await tipOf(pin)).y).toBeGreaterThan(120);

  await tap(page, 'Near me');
  await expect(scale(page)).toHaveText('100 m');
  await page.mouse.move(start.x, start.y);
  await page.mouse.wheel(0, -2000);
  await expect(button(page, 'Zoom in')).toBeDisabled();
  const dot = await tipOf(page.getByLabel('You are here'));
  expect(apart(await tipOf(pin), { x: dot.x, y: dot.y - 17 })).toBeLessThan(0.5);
  expect(apart(await tipOf(pin), start)).toBeLessThan(5);
  await tap(page, 'Zoom out');
  await expect(scale(page)).toHaveText('20 m');
});

test('a list opens fitted across the antimeridian, a cluster opens, and one spot opens as a list', async ({ page }) => {
  const hall = { lat: -16.8, lng: 179.9 };
  await givePlaces(page, [
    { name: 'Stall A', pin: hall },
    { name: 'Stall B', pin: hall },
    { name: 'Next door', pin: { ...hall, lat: -16.801 } },
    { name: 'Tomorrow', pin: { lat: -16.8, lng: -179.9 } },
    { name: 'Olive', pin: LISBON, verdict: 'gem' },
  ]);
  await tap(page, 'Lists');
  await tap(page, /^To try/);
  await tap(page, 'More');
  await tap(page, 'Show on map');
  await expect(button(page, 'Tomorrow, In To try')).toBeInViewport();
  await tap(page, '3 places');
  await expect(button(page, 'Next door, In To try')).toBeInViewport();
  await tap(page, '2 places');
  await tap(page.getByRole('dialog', { name: '2 places here' }), /^Stall B/);
  await expect(page.getByRole('dialog', { name: 'Stall B' })).toBeVisible();
  await expect(button(page, 'Stall B, In To try')).toBeInViewport();
});

test('with no location it offers some, centres on the last pin, and offers to pin a place', async ({ page }) => {
  await tap(page, 'Map');
  await expect(text(page, 'Your map starts with a meal')).toBeVisible();
  await expect(text(page, /^Location is off/)).toBeVisible();
  await expect(button(page, /^(Turn on|Open settings)$/)).toBeVisible();
  await expectAccessible(page);

  await givePlaces(page, [
    { name: 'Older', pin: LISBON, verdict: 'gem' },
    { name: 'Latest', pin: { lat: 35.68, lng: 139.69 }, verdict: 'gem' },
    { name: 'Nowhere', pin: null, verdict: 'disappointment' },
  ]);
  await tap(page, 'Map');
  expect((await tipOf(button(page, 'Latest, Gem'))).x).toBeCloseTo(195, 0);

  await tap(page, 'Pin it');
  await tap(page, 'Save pin');
  await expect(text(page, 'Put the pin on the map first.')).toBeVisible();
  const coordinates = page.getByLabel('Coordinates');
  await page.getByRole('group', { name: 'Where it is' }).click();
  await expect(coordinates).toHaveValue(/^35\.6[78]\d+, 139\.6[89]\d+$/);
  await coordinates.fill('somewhere near the old fish market');
  await expect(text(page, /isn’t a position/)).toBeVisible();
  await coordinates.fill('41.1500° N, 8.6100° W');
  const tip = await tipOf(page.getByLabel('The place’s pin'));
  await drag(page, { x: tip.x, y: tip.y - 25 }, 56, 0);
  await expect(coordinates).toHaveValue(/^41\.15000, -8\.608\d+$/);
  await expectAccessible(page);
  await tap(page, 'Save pin');
  await expect(button(page, 'Nowhere, Disappointment')).toBeInViewport();
  await expect(button(page, 'Pin it')).toBeHidden();
});
