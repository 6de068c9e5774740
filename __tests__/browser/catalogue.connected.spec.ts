import { addToCatalogue, removeFromCatalogue } from '@/dev/catalogue';
import { button, expect, expectAccessible, tap, test, text } from './support/app';
import { enterHours, saveMealAndOpenPlace } from './support/places';

const HERE = { lat: -37.0673, lng: -12.3101 };
const daily = (open, close) => [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, open, close }));

let places;
test.beforeEach(async () => {
  places = await addToCatalogue([
    { name: 'Forno Basso', category: 'Pizza', hours: daily('00:00', '00:00'), timezone: 'UTC', ...HERE, lat: -37.0665 },
    { name: 'Salt & Lime', category: 'Peruvian', ...HERE, lat: -37.0659 },
  ]);
});
test.afterEach(() => removeFromCatalogue(places));

test('search works without an account, shows only the newest reply, and says when it is offline', async ({
  newPhone,
}) => {
  const { page } = await newPhone({ at: HERE });
  const calls = [];
  page.on('request', (request) => request.url().includes('/rpc/') && calls.push(request.url()));
  await tap(page, 'Log your first meal');
  await expect(button(page, /^Show places around you/)).toBeVisible();
  await expectAccessible(page);
  expect(calls).toEqual([]);

  await tap(page, /^Show places around you/);
  await expect(button(page, /^Forno Basso.*Pizza · 89 m.*Open now/)).toBeVisible();
  await expect(text(page, '© OpenStreetMap contributors')).toBeVisible();
  await expectAccessible(page);

  const search = page.getByLabel('Search places');
  const held = [];
  await page.route('**/rpc/search_places', (route) => held.push(route), { times: 1 });
  await search.fill('forno');
  await expect.poll(() => held.length).toBe(1);
  await search.fill('slat lime');
  await expect(button(page, /^Salt & Lime.*156 m/)).toBeVisible();
  await held[0].fulfill({ response: await held[0].fetch() });
  await expectAccessible(page);
  await expect(button(page, /^Salt & Lime.*156 m/)).toBeVisible();

  await page.context().setOffline(true);
  await search.fill('for');
  await expect(text(page, 'Offline — add a place by name')).toBeVisible();
  await page.context().setOffline(false);
  await tap(page, 'Try again');
  await expect(button(page, /^Forno Basso.*89 m/)).toBeVisible();
});

test('a saved place follows the catalogue, under a correction that can be taken back', async ({ newPhone }) => {
  const { page } = await newPhone({ at: HERE });
  await tap(page, 'Log your first meal');
  await page.getByLabel('Search places').fill('for');
  await tap(page, /^Forno Basso.*89 m/);
  await saveMealAndOpenPlace(page, 'Forno Basso');

  await tap(page, 'Edit place');
  await enterHours(page, 1, ['Sunday'], '1200', '2230');
  await tap(page, 'Save');
  await expect(text(page, /Corrected by you/)).toBeVisible();

  await addToCatalogue([{ ...places[0], address: '4 Harbour Road', hours: daily('18:00', '23:00') }]);
  await page.reload();
  await expect(text(page, '4 Harbour Road')).toBeVisible();
  await expect(text(page, '12:00–22:30')).toBeVisible();

  await page.context().setOffline(true);
  await tap(page, 'Edit place');
  await tap(page, 'Remove my corrections');
  await expect(text(page, '18:00–23:00')).toBeVisible();
});
