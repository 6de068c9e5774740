import { submitSignIn } from '@/dev/browserAccount';
import { freshRecommendations, inventPlace, newDiner, newFriends } from '@/dev/recommending';
import { writeMeal } from '@/dev/sync/meals';
import { addToList } from '@/lib/lists/entries';
import { STARTER_LIST_ID } from '@/lib/lists/lists';
import { block } from '@/lib/people/follows';
import { syncOnce } from '@/lib/sync/run';
import { button, expect, expectAccessible, sheet, tap, test, text } from './support/app';
import { friendBox, inboxTab, messageBox, pageOf } from './support/inbox';
import { fillDetails, logMealAt } from './support/steps';

async function withMeal(diner) {
  await writeMeal(diner, { place: inventPlace(diner), dish: 'Brisket pho', audience: 'followers' });
  await syncOnce(diner);
  return diner;
}

test('check 11: a place recommended from its page goes from the Inbox into "To try", and the verdict comes back', async ({
  newPhone,
}) => {
  const [mara, theo] = await newFriends('Mara', 'Theo');
  const [hers, his] = await Promise.all([pageOf(await withMeal(mara), newPhone), pageOf(theo, newPhone)]);
  const message = 'Go <b>early</b> <img src=x onerror=alert(1)> {{name}} $t(common.ok)';

  await text(hers, 'Brisket pho').click();
  await expect(button(hers, 'Log again')).toBeVisible();
  await tap(hers, /^Pho Lantern/);
  await expect(button(hers, 'Edit place')).toBeVisible();
  await tap(hers, 'Recommend');
  await friendBox(hers, 'Theo').click();
  await messageBox(hers).fill(message);
  await tap(hers, 'Send to Theo');
  await expect(text(hers, 'Sent to Theo')).toBeVisible();

  await inboxTab(his).click();
  await expect(text(his, /^Mara recommends · /)).toBeVisible();
  await expect(text(his, `“${message}”`)).toBeVisible();
  await expect(text(his, '222 m')).toBeVisible();
  await tap(his, 'Add to list');
  await tap(sheet(his), /^To try/);

  await expect(button(his, 'Added to To try')).toBeVisible();
  await expect.poll(() => freshRecommendations(theo)).toMatchObject([{ state: 'added', read: true }]);
  await tap(his, 'Added to To try');
  await text(his, `From Mara: ${message}`).click();
  await expect(button(his, 'Log a meal here')).toBeVisible();
  await expect(text(his, `From Mara: ${message}`)).toBeVisible();

  await tap(his, 'Recommend');
  await expect(text(his, 'Not yours to pass on')).toBeVisible();
  await tap(his, 'OK');
  await tap(his, 'Log a meal here');
  await fillDetails(his, { verdict: 'Disappointment', dish: 'Cold pho' });
  await tap(his, 'Save');
  await expect(text(his, 'Tell Mara how it was?')).toBeVisible();
  await tap(his, 'Send to Mara');
  await expect(text(his, 'Sent to Mara')).toBeVisible();

  await hers.goto('/inbox');
  for (const words of [/^Theo tried your tip/, 'Disappointment', 'Ordered: Cold pho', 'You’ve been here: a gem'])
    await expect(text(hers, words)).toBeVisible();
});

test('three taps take a review to a friend, who is then first in the sheet and marked as having it', async ({
  newPhone,
}) => {
  const [mara, , zoe] = await newFriends('Mara', 'Ann', 'Zoë');
  const page = await pageOf(await withMeal(mara), newPhone, { viewport: { width: 320, height: 568 } });
  await text(page, 'Brisket pho').click();

  for (const control of [button(page, 'Recommend'), friendBox(page, 'Zoë'), button(page, 'Send to Zoë')]) {
    await expect(control).toBeInViewport({ ratio: 0.9 });
    await control.click();
  }

  await expect(text(page, 'Sent to Zoë')).toBeVisible();
  expect(await freshRecommendations(zoe)).toMatchObject([{ verdict: 'gem', dish: 'Brisket pho' }]);

  await tap(page, 'Recommend');
  const friends = sheet(page).getByRole('checkbox');
  await expect(friends).toHaveText([/Zoë.*Sent just now/, /Ann/]);
  await expect(text(sheet(page), 'Brisket pho')).toBeVisible();
  await expectAccessible(page);
  await sheet(page).getByRole('textbox', { name: 'Search friends' }).fill('zoe');
  await expect(friends).toHaveText([/Zoë/]);
  await friends.click();
  await messageBox(page).fill('a'.repeat(201));
  await expect(button(page, 'Send to Zoë')).toBeDisabled();
  await tap(page, 'Close');
  await expect(button(page, 'Discard')).toBeVisible();
});

test('several places sent offline wait through a reload, and a refusal names its friend', async ({ newPhone }) => {
  const [mara, theo, june] = await newFriends('Mara', 'Theo', 'June');
  const entries = ['Pho Lantern', 'Salt & Lime'].map((name) => ({ place: inventPlace(mara, name) }));
  await mara.db.write((tx) => addToList(tx, STARTER_LIST_ID, entries));
  await syncOnce(mara);
  const page = await pageOf(mara, newPhone);
  await tap(page, 'Lists');
  await tap(page, /^To try/);
  await expect(text(page, 'Salt & Lime')).toBeVisible();
  for (const step of ['More', 'Select places', 'Select all', 'Recommend']) await tap(page, step);
  for (const name of ['Theo', 'June']) await friendBox(page, name).click();

  await page.route('**/v1/**', (route) => route.abort());
  await tap(page, 'Send to 2 friends');
  await expect(text(page, 'You’re offline. It will be sent when you’re back.')).toBeVisible();
  await page.goto('/inbox');
  await expect(text(page, 'To June and Theo')).toBeVisible();
  await block(june, mara.person);
  await page.unrouteAll();

  await expect(sheet(page)).toContainText('June didn’t get it, because neither of you follows the other now.');
  await expect(sheet(page)).toContainText('Sent to Theo.');
  await expect(text(page, 'To June and Theo')).toBeHidden();
  expect(await freshRecommendations(theo)).toHaveLength(2);
});

test('signed out it leads to sign-in and back to the sheet, and with no friends on to the finder', async ({ page }) => {
  const mara = await newDiner('Mara');
  await inboxTab(page).click();
  await expect(text(page, /^Sign in to swap recommendations/)).toBeVisible();
  await logMealAt(page, 'Morning Crumb');

  await tap(page, 'Recommend');
  await submitSignIn(page, mara.account);

  await expect(page.getByRole('dialog', { name: 'Recommend Morning Crumb' })).toBeVisible();
  await expect(page).toHaveURL(/\/review\//);
  await tap(sheet(page), 'Find friends');
  await expect(page).toHaveURL(/\/people\/find/);
});
