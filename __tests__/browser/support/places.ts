import type { Page } from '@playwright/test';
import { button, expect, tap } from './app';
import { fillDetails } from './steps';

/** From the editor's photo step, through saving a gem, to the Place page. */
export async function saveMealAndOpenPlace(page: Page, name: string) {
  await tap(page, 'Next');
  await fillDetails(page);
  await tap(page, 'Save');
  await expect(page).toHaveURL(/review/);
  await tap(page, new RegExp(`^${name}`));
  await expect(button(page, 'Edit place')).toBeVisible();
}

export async function enterHours(page: Page, slot: number, daysOff: string[], open: string, close: string) {
  const group = page.getByRole('group', { name: `Opening hours ${slot}` });
  for (const day of daysOff) await group.getByRole('checkbox', { name: day }).uncheck();
  await group.getByLabel('Opens').fill(open);
  await group.getByLabel('Closes').fill(close);
}
