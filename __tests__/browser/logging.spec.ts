import { chooseFiles, fillJournal } from '@/dev/browserJournal';
import { LISBON } from '@/dev/journal';
import { openNodeServices } from '@/dev/nodeServices';
import { writeMeal } from '@/dev/sync/meals';
import { testPhotos } from '@/dev/testPhotos';
import { button, expect, expectAccessible, sheet, tap, test, text } from './support/app';
import { addPlaceByName, fillDetails, logMealAt, scrollUntilVisible } from './support/steps';

const dishField = (page) => page.getByRole('textbox', { name: 'Dish' });
const step = (page, name) => page.getByRole('tab', { name });

test('a newcomer logs a gem with three photos, and finds it after a restart', async ({ newPhone }) => {
  const phone = await newPhone({ atWelcome: true });
  let { page } = phone;
  await expect(button(page, 'Allow location')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Continue without account');
  await tap(page, 'Log your first meal');
  await addPlaceByName(page, 'Little Olive Kitchen');
  await tap(page, 'Save without a pin');
  await chooseFiles(page, 'Add photos', await testPhotos(3));
  await tap(page, 'Next');
  await fillDetails(page, { dish: 'Shakshuka', note: '<b>Still</b> bubbling' });
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(text(page, '<b>Still</b> bubbling')).toBeVisible();
  await expectAccessible(page);

  page = await phone.restart();
  const card = button(page, /3 photos Little Olive Kitchen Gem Shakshuka You · Today/);
  await expect.poll(() => card.locator('img').evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await expectAccessible(page);
});

test('a known place nearby takes five taps, and Log again three', async ({ newPhone }) => {
  const { page } = await newPhone({ at: LISBON });
  await logMealAt(page, 'Pho Lantern', { dish: 'Brisket pho' });
  await tap(page, 'Back');

  await tap(page, 'Log a meal');
  await tap(page, /^Pho Lantern \d+ m · Last time: Brisket pho/);
  await tap(page, 'Next');
  await expect(text(page, /^Last time, .*: Brisket pho, a gem$/)).toBeVisible();
  await expect(button(page, 'Brisket pho, last time a gem')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await page.getByRole('radio', { name: 'Gem' }).click();
  await tap(page, 'Save');

  await tap(page, 'Log again');
  await page.getByRole('radio', { name: 'Disappointment' }).click();
  await tap(page, 'Save');

  await tap(page, /^Pho Lantern/);
  await expect(text(page, '2 gems, 1 disappointment')).toBeVisible();
  await expect(text(page, 'Order again')).toBeVisible();
});

test('what is missing is named, nothing is cut short, and a double tap saves once', async ({ newPhone }) => {
  const { page } = await newPhone({ at: LISBON });
  await tap(page, 'Log a meal');
  await step(page, 'Details').click();
  await dishField(page).fill('a'.repeat(123));
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText([
    'Choose where you ate.',
    'Choose Gem or Disappointment.',
    '3 characters too long',
  ]);

  await fillDetails(page, { dish: 'Ramen' });
  await tap(page, 'Pick a date');
  await sheet(page).getByLabel('Visited').fill('2999-01-01');
  await expect(button(page, 'Use this date')).toBeDisabled();
  await sheet(page).getByLabel('Visited').fill('2024-02-29');
  await tap(page, 'Use this date');
  await tap(page, 'Choose a place');
  await addPlaceByName(page, 'Noodle Bar');
  await button(page, 'Save').dblclick();
  await expect(text(page, 'Thursday 29 February 2024')).toBeVisible();

  await page.goto('/');
  await expect(text(page, '1 meal · 1 gem')).toBeVisible();
  await expect(text(page, 'February 2024')).toBeVisible();
});

test('work in progress outlives the app, and Back offers to keep it as a draft', async ({ newPhone }) => {
  const phone = await newPhone({ at: LISBON });
  let { page } = phone;
  await tap(page, 'Log a meal');
  await addPlaceByName(page, 'Morning Crumb');
  await step(page, 'Details').click();
  await dishField(page).fill('Cardamom b');
  await step(page, 'Photos').click();
  await chooseFiles(page, 'Add photos', await testPhotos(1));
  await expect(page.locator('img').first()).toBeAttached();

  page = await phone.restart();
  await tap(page, /^Morning Crumb/);
  await expect(text(page, '1 / 30')).toBeVisible();
  await tap(page, 'Next');
  await expect(dishField(page)).toHaveValue('Cardamom b');
  await tap(page, 'Back');
  await expect(sheet(page)).toHaveAccessibleName('Keep draft?');
  await expectAccessible(page);
  await tap(page, 'Keep draft');

  await tap(page, 'Delete draft: Morning Crumb');
  await tap(page, 'Delete');
  await expect(text(page, 'Drafts')).toBeHidden();
});

test('a review’s verdict changes with undo, an abandoned edit changes nothing, and it can be deleted', async ({
  page,
}) => {
  await logMealAt(page, 'Trattoria Nove', { dish: 'Penne' });
  await tap(page, 'Gem. Change verdict');
  await page.getByRole('radio', { name: 'Disappointment' }).click();
  await expect(button(page, 'Disappointment. Change verdict')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, 'Gem. Change verdict')).toBeVisible();

  await tap(page, 'Edit');
  await dishField(page).fill('Abandoned');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await tap(page, 'Edit');
  await expect(dishField(page)).toHaveValue('Penne');
  await dishField(page).fill('Penne alla vodka');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Penne alla vodka' })).toBeVisible();

  const link = page.url();
  await tap(page, 'More');
  await tap(page, 'Delete');
  await tap(page.getByRole('dialog', { name: 'Delete this meal?' }), 'Delete');
  await expect(button(page, 'Log your first meal')).toBeVisible();
  await page.goto(link);
  await expect(text(page, 'This meal isn’t here')).toBeVisible();
});

test('a place that exists is offered before its twin is made', async ({ page }) => {
  await logMealAt(page, 'Joe’s Café');
  await tap(page, 'Back');
  await tap(page, 'Log a meal');
  await addPlaceByName(page, 'joes cafe');
  await tap(page.getByRole('dialog', { name: 'Is it one of yours?' }), 'Joe’s Café');
  await expect(page.getByRole('heading', { name: 'Joe’s Café' })).toBeVisible();
});

test('the chips, search and Profile each lead to the right meals', async ({ page }) => {
  const cards = button(page, /You · Today/);
  await logMealAt(page, 'Café Łódź', { dish: 'Crème brûlée' });
  await tap(page, 'Back');
  await logMealAt(page, '東京食堂', { dish: '味噌ラーメン', verdict: 'Disappointment' });
  await tap(page, 'Back');
  await tap(page, 'Gems');
  await expect(cards).toHaveText([/Crème/]);

  await tap(page, 'Search');
  await page.getByRole('textbox').fill('ラーメン');
  await expect(cards).toHaveText([/味噌/]);
  await page.getByRole('textbox').fill('lodz brullee');
  await expect(cards).toHaveText([/Crème/]);
  await page.getByRole('textbox').fill('%');
  await expect(text(page, 'Nothing found')).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Profile');
  await expect(button(page, 'Café Łódź 1 gem')).toBeVisible();
  await expectAccessible(page);
  await tap(page, '1 Disappointments');
  await expect(cards).toHaveText([/味噌/]);
  await tap(page, 'Back');
  await tap(page, /^1 gem, 1 disappointment/);
  await expect(cards).toHaveCount(2);
});

test('scrolling Home loads every page down to the oldest meal', async ({ page }) => {
  const services = await openNodeServices();
  await writeMeal(services, { dish: 'Oldest soup', visitedOn: '2020-01-01' });
  for (let index = 0; index < 60; index++) await writeMeal(services, { dish: `Toast ${index}` });
  await fillJournal(page, services);

  await text(page, 'Toast 59').hover();
  await scrollUntilVisible(page, text(page, 'Oldest soup'));
  await expect(text(page, 'January 2020')).toBeVisible();
});
