import { button, expect, tap, test, text } from './support/app';
import { addPlaceByName, fillDetails, logMealAt } from './support/steps';

test('a second tab says where the journal is, and takes over when the first closes', async ({ page }) => {
  await logMealAt(page, 'Forno Basso');
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(text(second, 'Dishmanac is open in another tab')).toBeVisible();
  await page.close();
  await expect(text(second, 'Forno Basso')).toBeVisible();
});

test('with no settings the app asks nothing of any other address', async ({ page }) => {
  const origins = new Set();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.reload();
  await logMealAt(page, 'Forno Basso');
  expect([...origins]).toEqual([new URL(page.url()).origin]);
});

test('a full disk says so and keeps what was typed', async ({ newPhone }) => {
  const { page, errors } = await newPhone();
  await tap(page, 'Log a meal');
  await addPlaceByName(page, 'Forno Basso', '38.7, -9.1');
  await tap(page, 'Next');
  // SQLite writes through this call in its worker. Chromium's own limit is only felt a megabyte later.
  const setDiskFull = (full) =>
    Promise.all(
      page.workers().map((worker) =>
        worker.evaluate(`{
          const file = FileSystemSyncAccessHandle.prototype;
          file.realWrite ??= file.write;
          file.write = ${full} ? () => { throw new DOMException('', 'QuotaExceededError'); } : file.realWrite;
          undefined }`),
      ),
    );
  await setDiskFull(true);
  await fillDetails(page, { dish: 'Margherita' });
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('storage may be full');
  await tap(page, 'OK');

  await setDiskFull(false);
  // SQLite's worker reports each refused write as an error of its own.
  errors.length = 0;
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Margherita' })).toBeVisible();
});

test('the chosen theme is remembered', async ({ page }) => {
  await tap(page, 'Profile');
  await tap(page, /^Appearance/);
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(button(page, 'Appearance Light')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(243, 247, 251)');
});

test('a link to nowhere leads back to Home', async ({ page }) => {
  for (const link of ['/no/such/screen', '/list/gone', '/review/gone']) {
    await page.goto(link);
    await tap(page, 'Go to Home');
    await expect(button(page, 'Log your first meal')).toBeVisible();
  }
});
