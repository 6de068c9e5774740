import type { Page } from '@playwright/test';
import { signUpDevice } from '@/dev/accounts';
import { signIn } from '@/dev/browserAccount';
import { chooseFiles } from '@/dev/browserJournal';
import { serverSql } from '@/dev/serverSql';
import { writeMeal } from '@/dev/sync/meals';
import { platePhotos } from '@/dev/testPhotos';
import { syncOnce } from '@/lib/sync/run';
import { button, expect, expectAccessible, tap, test, text } from './support/app';
import { tiles } from './support/photos';
import { addPlaceByName, fillDetails, logMealAt } from './support/steps';

const UPLOADS = '**/storage/v1/object/photos/**';

/** Lets the first few requests through, and keeps the rest waiting until the function that it returns is called. */
async function holdRequests(page: Page, pattern: string, after = 0) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(pattern, async (route) => {
    if (after-- <= 0) await released;
    await route.continue();
  });
  return release;
}

async function logMealWithPhotos(page: Page, count: number) {
  await tap(page, 'Log a meal');
  await addPlaceByName(page, 'Forno Basso', '38.714, -9.139');
  await chooseFiles(page, 'Add photos', await platePhotos(count));
  await expect(tiles(page).locator('img')).toHaveCount(count);
  await tap(page, 'Next');
  await fillDetails(page, { dish: 'Margherita' });
  await tap(page, 'Save');
  await expect(button(page, 'Log again')).toBeVisible();
}

const drawnPhotos = (page: Page) =>
  page
    .locator('img[src^="blob:"]')
    .evaluateAll((images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length);

test('check 5: a draft written in airplane mode moves from syncing to synced after signing in', async ({ page }) => {
  const account = await signUpDevice();
  await page.context().setOffline(true);
  await tap(page, 'Log a meal');
  await addPlaceByName(page, 'The Tunnel Café', '38.714, -9.139');
  await tap(page, 'Next');
  await page.getByRole('textbox', { name: 'Dish' }).fill('Cheese toastie');
  await tap(page, 'Save draft');
  const draft = page.getByRole('button').filter({ hasText: 'The Tunnel Café' });
  await expect(draft).toBeVisible();
  await expect(draft).not.toContainText('Sync');

  await page.context().setOffline(false);
  const release = await holdRequests(page, '**/rpc/sync_push');
  await signIn(page, account);
  await expect(text(draft, 'Syncing')).toBeVisible();
  release();
  await expect(text(draft, 'Synced')).toBeVisible();

  const stored = await serverSql(
    'select name, dish, published from reviews join saved_places place using (owner_id) where owner_id = $1 and place.id = place_id',
    [account.person.id],
  );
  expect(stored).toEqual([{ name: 'The Tunnel Café', dish: 'Cheese toastie', published: false }]);
});

test('Profile shows photos going up, and a second phone keeps them for offline use', async ({ page, newPhone }) => {
  const account = await signUpDevice();
  await signIn(page, account);
  const releaseRows = await holdRequests(page, '**/rpc/sync_push');
  const releaseUploads = await holdRequests(page, UPLOADS, 2);
  await logMealWithPhotos(page, 3);
  await expect(text(page, 'Syncing')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Profile');
  await expect(text(page, '0 of 3 done')).toBeVisible();
  releaseRows();
  await expect(text(page, '1 of 3 done')).toBeVisible();
  await expectAccessible(page);
  releaseUploads();
  await expect(text(page, 'All synced')).toBeVisible();

  const { page: second } = await newPhone();
  await signIn(second, account);
  await expect(second.getByRole('img', { name: 'Synced' })).toBeVisible();
  await tap(second, 'Profile');
  await expect(text(second, 'All synced')).toBeVisible();
  await second.route('**/v1/**', (route) => route.abort());
  await second.goto('/');
  await text(second, 'Margherita').click();
  await expect.poll(() => drawnPhotos(second)).toBeGreaterThanOrEqual(4);
});

test('sync runs by itself when the network returns, and on return to the foreground', async ({ page }) => {
  const account = await signUpDevice();
  await signIn(page, account);
  await page.context().setOffline(true);
  await logMealAt(page, 'Pho Lantern');
  await expect(text(page, 'Waiting to sync')).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, 'Synced')).toBeVisible({ timeout: 30_000 });

  await tap(page, 'Back');
  const turn = (state: string) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await turn('hidden');
  await writeMeal(account.services, { dish: 'From the other phone' });
  await syncOnce(account.services);
  await turn('visible');
  await expect(text(page, 'From the other phone')).toBeVisible();
});

test('a meal that could not sync says so, and Retry sends it', async ({ page }) => {
  await signIn(page, await signUpDevice());
  await page.route(UPLOADS, (route) => route.fulfill({ status: 413, json: { message: 'Too large' } }));
  await logMealWithPhotos(page, 1);
  await expect(text(page, 'Sync failed')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Profile');
  await expect(text(page, '1 change didn’t sync')).toBeVisible();
  await expect(button(page, /Margherita.*Not every photo could be uploaded/)).toBeVisible();
  await expectAccessible(page);

  await page.unroute(UPLOADS);
  await tap(page, 'Retry');

  await expect(text(page, 'All synced')).toBeVisible();
});
