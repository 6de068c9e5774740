import { button, expect, expectAccessible, sheet, tap, test, text } from './support/app';
import { logMealAt } from './support/steps';

test('a build without settings says so, and its phone can still be erased', async ({ page }) => {
  await logMealAt(page, 'Pho Lantern', { dish: 'Brisket pho' });
  await page.goto('/sign-in');
  await expect(text(page, /^Accounts are not set up in this build/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Profile');
  await expect(text(page, /Accounts are not set up in this build/)).toBeVisible();
  await expect(button(page, 'Sign in')).toHaveCount(0);

  await tap(page, 'Erase this phone');
  await expectAccessible(page);
  await tap(sheet(page), 'Cancel');
  await tap(page, 'Home');
  await expect(text(page, 'Brisket pho')).toBeVisible();

  await tap(page, 'Profile');
  await tap(page, 'Erase this phone');
  await tap(sheet(page), 'Erase everything');
  await expect(text(page, 'Dishmanac is empty on this phone')).toBeVisible();
  await tap(page, 'Home');
  await expect(button(page, 'Log your first meal')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Log your first meal')).toBeVisible();
});
