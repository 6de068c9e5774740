import { LISBON } from '@/dev/journal';
import { button, expect, expectAccessible, tap, test, text } from './support/app';
import { away, givePlaces } from './support/map';

const openNearby = (page) => page.getByRole('tab', { name: 'Nearby' }).click();
const rows = (page) => button(page, /\d k?m\b/);
const walkTo = (page, { lat, lng }) => page.context().setGeolocation({ latitude: lat, longitude: lng });

test('check 8: of places at 2.9 km and 3.2 km, Nearby lists only the first', async ({ newPhone }) => {
  const { page } = await newPhone({ at: LISBON });
  await givePlaces(page, [
    { name: 'Inside', pin: away(2900) },
    { name: 'Outside', pin: away(3200) },
  ]);
  await openNearby(page);
  await expect(rows(page)).toHaveText([/Inside.*2\.9 km/]);

  await walkTo(page, away(3100));
  await expect(rows(page)).toHaveText([/Outside.*100 m/, /Inside.*200 m/]);
  await walkTo(page, away(-2000));
  await expect(text(page, 'Your closest saved place is Inside, 4.9 km away.')).toBeVisible();
  await tap(page, 'Show on map');
  await expect(page.getByRole('dialog', { name: 'Inside' })).toBeVisible();
});

test('rows say why they are there, follow the chips, and close as time passes', async ({ newPhone }) => {
  const { page } = await newPhone({ at: LISBON });
  const lunch = { timezone: 'Europe/Lisbon', hours: [{ day: 5, open: '12:00', close: '15:00' }] };
  await givePlaces(page, [
    { name: 'Olive', pin: away(850), verdict: 'gem', ...lunch },
    { name: 'Pho', pin: away(210), tips: [{ userId: crypto.randomUUID(), name: 'Mara', message: '' }] },
    { name: 'Gone', pin: away(20), closedPermanently: true },
  ]);
  await page.clock.install({ time: new Date('2037-01-09T14:50:00Z') });
  await page.reload();
  await openNearby(page);
  await expect(rows(page)).toHaveText([/Pho210 mIn To try, from Mara$/, /Olive850 mYour gemOpen now$/]);
  await expectAccessible(page);

  await tap(page, 'Disappointments');
  await expect(text(page, 'No disappointments nearby')).toBeVisible();
  await tap(page, 'All');
  await tap(page, 'Open now');
  await expect(rows(page)).toHaveText([/Olive/]);
  await page.clock.fastForward('11:00');
  await tap(page, 'Show them anyway');
  await expect(rows(page)).toHaveText([/Pho/, /Olive.*Opens Fri 12:00/]);
});

test('no permission and no fix each have their own state', async ({ page }) => {
  await openNearby(page);
  await expect(text(page, /^(See what’s close|Location is off)$/)).toBeVisible();
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(null);
  await page.reload();
  await openNearby(page);
  await expect(text(page, 'Finding where you are…')).toBeVisible();
  await walkTo(page, LISBON);
  await expect(text(page, 'Nothing within 3 km')).toBeVisible();
});
