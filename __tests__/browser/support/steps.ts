import type { Locator, Page } from '@playwright/test';
import { button, expect, sheet, tap } from './app';

/** From a place picker. Without coordinates the pin stays at the phone's fix. */
export async function addPlaceByName(page: Page, name: string, coordinates?: string) {
  await page.getByRole('textbox', { name: 'Search places' }).fill(name);
  await tap(page, 'Add a place by name');
  if (coordinates) await sheet(page).getByLabel('Coordinates').fill(coordinates);
  await tap(page, 'Use this place');
}

export async function fillDetails(page: Page, { verdict = 'Gem', dish = '', note = '' } = {}) {
  await page.getByRole('radio', { name: verdict }).click();
  await page.getByRole('textbox', { name: 'Dish' }).fill(dish);
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
}

/** From any tab to the new review's own screen. */
export async function logMealAt(page: Page, place: string, details = {}) {
  await tap(page, 'Log a meal');
  await addPlaceByName(page, place, '38.714, -9.139');
  await tap(page, 'Next');
  await fillDetails(page, details);
  await tap(page, 'Save');
  await expect(button(page, 'Log again')).toBeVisible();
}

/** Scrolls the list under the pointer until `target`, which is at its end, is in the viewport. */
export async function scrollUntilVisible(page: Page, target: Locator) {
  await expect(async () => {
    await page.mouse.wheel(0, 2500);
    await expect(target).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100] });
}
