import { expect, type Page } from '@playwright/test';
import type { Login } from './accounts';

/** Fills in the sign-in screen that is showing, and waits for it to close. Earlier meals stay "Only me". */
export async function submitSignIn(page: Page, { email, password }: Login): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  const field = page.getByLabel('Password', { exact: true });
  await field.fill(password);
  await field.press('Enter');

  const keepPrivate = page.getByRole('dialog').getByRole('button', { name: 'Only me' });
  await expect(async () => {
    if (await keepPrivate.isVisible()) await keepPrivate.click({ timeout: 2_000 });
    expect(await field.count()).toBe(0);
  }).toPass({ intervals: [100], timeout: 30_000 });
}

/** Signs in from any screen that has the bottom bar, and ends on Home. */
export async function signIn(page: Page, account: Login): Promise<void> {
  await page.getByRole('button', { name: 'Profile', exact: true }).click();
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await submitSignIn(page, account);
  await page.getByRole('button', { name: 'Home', exact: true }).click();
}
