import { expect, expectAccessible, sheet, tap, test, text } from './support/app';
import { enterHours, saveMealAndOpenPlace } from './support/places';
import { addPlaceByName } from './support/steps';

async function openOwnPlace(page, name) {
  await tap(page, 'Log your first meal');
  await addPlaceByName(page, name);
  await saveMealAndOpenPlace(page, name);
}

test('check 9: a place open Fri 19:00–02:00 shows Open now at 01:00 on Saturday in its own time zone', async ({
  newPhone,
}) => {
  const { page } = await newPhone({ at: { lat: 35.66, lng: 139.7 }, timezoneId: 'America/Los_Angeles' });
  await openOwnPlace(page, 'Lantern Bar');
  await expect(text(page, 'Hours unknown')).toBeVisible();

  await tap(page, 'Add hours');
  await enterHours(page, 1, ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Saturday', 'Sunday'], '19', '200');
  await tap(page, /^Time zone.*Los Angeles/);
  await sheet(page).getByLabel('Search for a city').fill('tok');
  await sheet(page)
    .getByRole('radio', { name: /^Tokyo/ })
    .click();
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(text(page, '19:00–02:00')).toBeVisible();

  async function lookAt(tokyoTime) {
    await page.clock.setSystemTime(new Date(`${tokyoTime}+09:00`));
    await page.reload();
  }
  await lookAt('2030-03-02T01:00');
  await expect(text(page, 'Open now')).toBeVisible();
  await expect(text(page, 'Closes 02:00')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Today' })).toContainText('Sat');
  await expectAccessible(page);

  await lookAt('2030-03-02T02:00');
  await expect(text(page, 'Opens Fri 19:00')).toBeVisible();
  await expect(text(page, 'Open now')).toBeHidden();
});

test('an own place can be renamed, moved and closed, and a mistake loses nothing', async ({ newPhone }) => {
  const { page } = await newPhone({ at: { lat: 38.71, lng: -9.14 } });
  await openOwnPlace(page, 'Nonna');
  await tap(page, 'Edit place');
  await page.getByLabel('Name', { exact: true }).fill('Nonna Rosa');
  await page.getByLabel('Address').fill('4 Mill Lane');
  await page.getByLabel('Coordinates').fill('38.7316, -9.14');
  await page.getByRole('switch', { name: /^Permanently closed/ }).click();

  await tap(page, 'Add hours');
  await enterHours(page, 1, [], '12', '99');
  await tap(page, 'Save');
  await expect(text(page, /^Enter both times/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Remove these hours');
  await tap(page, 'Save');

  for (const words of ['Nonna Rosa', '4 Mill Lane', '2.4 km', 'Permanently closed']) {
    await expect(text(page, words)).toBeVisible();
  }
});
