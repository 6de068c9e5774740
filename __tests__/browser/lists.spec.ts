import { LISBON } from '@/dev/journal';
import { button, expect, expectAccessible, sheet, tap, test, text } from './support/app';
import { addPlaceByName } from './support/steps';

const rows = (page) => button(page, /^(Pho Lantern|Forno Basso|Salt & Lime)/);

async function openToTryWith(newPhone, places) {
  const { page } = await newPhone({ at: LISBON });
  await tap(page, 'Lists');
  await tap(page, /^To try/);
  for (const [index, name] of places.entries()) {
    await tap(page, 'Add a place');
    await addPlaceByName(page, name, `38.7${index + 2}, -9.14`);
    await expect(rows(page)).toHaveCount(index + 1);
  }
  await page.reload();
  return page;
}

async function swipeLeft(page, name, distance = 220) {
  const { y } = await text(page, name).boundingBox();
  await page.mouse.move(300, y + 10);
  await page.mouse.down();
  await page.mouse.move(300 - distance, y + 10, { steps: 8 });
  await page.mouse.up();
}

test('check 6: a place swiped out comes back with Undo', async ({ newPhone }) => {
  const page = await openToTryWith(newPhone, ['Pho Lantern', 'Forno Basso']);
  await swipeLeft(page, 'Pho Lantern');
  await expect(rows(page)).toHaveText([/Forno Basso/]);
  await tap(page, 'Undo');
  await expect(rows(page)).toHaveCount(2);
  await page.reload();
  await expect(rows(page)).toHaveText([/Forno Basso/, /Pho Lantern/]);
  await expectAccessible(page);
});

test('each of several swipes has its own undo, which runs out', async ({ newPhone }) => {
  const page = await openToTryWith(newPhone, ['Pho Lantern', 'Forno Basso']);
  await swipeLeft(page, 'Pho Lantern');
  await swipeLeft(page, 'Forno Basso');
  await expect(button(page, 'Undo')).toHaveCount(2);
  await button(page, 'Undo').first().click();
  await expect(button(page, 'Undo')).toHaveCount(0);
  await expect(rows(page)).toHaveText([/Pho Lantern/]);
});

test('places are sorted, moved by a long press, and removed together', async ({ newPhone }) => {
  const page = await openToTryWith(newPhone, ['Pho Lantern', 'Forno Basso', 'Salt & Lime']);
  await tap(page, /^Sort by/);
  await page.getByRole('radio', { name: 'Distance' }).click();
  await expect(rows(page)).toHaveText([/Pho Lantern680 m/, /Forno Basso1\.8 km/, /Salt & Lime2\.9 km/]);

  await rows(page).first().click({ delay: 900 });
  await tap(page, 'Move to another list');
  await tap(page, 'New list');
  await page.getByRole('textbox', { name: 'List name' }).fill('Date night');
  await page.getByRole('radio', { name: 'Heart' }).click();
  await expectAccessible(page);
  await tap(page, 'Create list');
  await expect(rows(page)).toHaveCount(2);

  await tap(page, 'More');
  await tap(page, 'Select places');
  await tap(page, 'Select all');
  await tap(page, 'Remove');
  await expect(text(page, 'Nothing here yet')).toBeVisible();
  await page.goto('/lists');
  await expect(button(page, / \d+ places?/)).toHaveText([/To try0 places/, /Date night1 place/]);
});

test('lists are made, reordered, renamed and deleted', async ({ page }) => {
  const tiles = button(page, / \d+ places?/);
  const name = page.getByRole('textbox', { name: 'List name' });
  await tap(page, 'Lists');
  await tap(page, 'New list');
  await tap(page, 'Create list');
  await expect(page.getByRole('alert')).toContainText('Give the list a name.');
  await name.fill('Brunch');
  await page.keyboard.press('Escape');
  await tap(page, 'Keep editing');
  await tap(page, 'Create list');

  await expect(tiles).toHaveCount(2);
  await tap(page, 'More');
  await tap(page, 'Reorder lists');
  await tap(page, 'Move Brunch up');
  await tap(page, 'Done');
  await expect(tiles).toHaveText([/Brunch/, /To try/]);
  await expectAccessible(page);

  await tap(page, /^Brunch/);
  await tap(page, 'More');
  await tap(page, 'Edit list');
  await name.fill('Weekends');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Weekends' })).toBeVisible();
  await tap(page, 'More');
  await tap(page, 'Delete list');
  await tap(sheet(page), 'Delete');
  await expect(tiles).toHaveText([/To try/]);
});
