import { startFakePushSender } from '@/dev/fakePush';
import { settlePushes } from '@/dev/pushOutbox';
import { freshRecommendations, inventPlace, newDiner, newFriends, sendPlaces } from '@/dev/recommending';
import { writeMeal } from '@/dev/sync/meals';
import { readPrefs, refreshPrefs } from '@/lib/inbox/prefs';
import { follow } from '@/lib/people/follows';
import { syncOnce } from '@/lib/sync/run';
import { button, expect, expectAccessible, sheet, tap, test, text } from './support/app';
import { inboxTab, pageOf } from './support/inbox';
import { createTouchInput } from './support/photos';

test('check 12: with the reaction notification off, a reaction fills the Inbox and sends no push', async ({
  newPhone,
}) => {
  const fake = await startFakePushSender();
  try {
    const [mara, theo] = await newFriends('Mara', 'Theo');
    for (const dish of ['Fondant', 'Marinara']) await writeMeal(theo, { dish, audience: 'followers' });
    await writeMeal(mara, { audience: 'followers' });
    await Promise.all([mara, theo].map(syncOnce));
    const [hers, his] = await Promise.all([pageOf(mara, newPhone), pageOf(theo, newPhone)]);
    const hisPushes = async () => {
      await settlePushes(theo);
      return fake.sent
        .filter(({ userId }) => userId === theo.id)
        .map(({ kind }) => kind)
        .sort();
    };

    async function reactWithSwitch(on: boolean, dish: string) {
      await tap(his, 'Profile');
      await tap(his, /^Notification settings/);
      await his.getByRole('switch', { name: 'Reactions' }).click();
      await expect.poll(() => refreshPrefs(theo).then(() => readPrefs(theo.db))).toMatchObject({ reaction: on });
      await expectAccessible(his);
      await tap(his, 'Back');

      await text(hers, dish).click();
      await Promise.all([hers.waitForResponse(/set_reaction/), tap(hers, 'Yum')]);
      await tap(hers, 'Back');
      await inboxTab(his).click();
      await expect(button(his, new RegExp(`Mara said Yum ${dish}`))).toBeVisible();
    }

    await hers.getByRole('tab', { name: 'Friends' }).click();
    await reactWithSwitch(false, 'Fondant');
    expect(await hisPushes()).toEqual(['follower', 'friendPost']);

    await reactWithSwitch(true, 'Marinara');
    expect(await hisPushes()).toEqual(['follower', 'friendPost', 'reaction']);
  } finally {
    await fake.close();
  }
});

test('the dot counts what is new, seeing reads it, and the Inbox pages and refreshes on a pull', async ({
  newPhone,
}) => {
  const [theo, mara] = await newFriends('Theo', 'Mara');
  await follow(await newDiner('June'), theo.person);
  const places = Array.from({ length: 24 }, (_, index) => inventPlace(mara, `Place ${index + 1}`));
  for (const some of [places.slice(0, 12), places.slice(12)]) await sendPlaces(mara, [theo], some);
  const page = await pageOf(theo, newPhone, { hasTouch: true });

  await expect(inboxTab(page)).toHaveAccessibleName('Inbox, 26 unread');
  await inboxTab(page).click();
  await expect(text(page, 'Place 24')).toBeVisible();
  await expectAccessible(page);
  await expect(text(page, '26 new')).toBeVisible();
  await tap(page, 'Home');
  await expect(inboxTab(page)).toHaveAccessibleName(/Inbox, 2[34] unread/);

  await inboxTab(page).click();
  await tap(page, 'Follow back June');
  await expect(button(page, /^Following June/)).toBeVisible();
  await tap(page, /^Show more recommendations/);
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    await expect(text(page, 'Place 1')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [100] });
  await tap(page, 'Mark all read');
  await expect(inboxTab(page)).toHaveAccessibleName('Inbox');

  await inboxTab(page).click();
  await expect(page.getByRole('heading', { name: 'Recommendations' })).toBeInViewport({ ratio: 1 });
  await sendPlaces(mara, [theo], [inventPlace(mara, 'A latecomer')]);
  const touch = await createTouchInput(page);
  await expect(async () => {
    await touch.swipe({ x: 200, y: 90 }, { x: 200, y: 330 });
    await expect(text(page, 'A latecomer')).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 15_000 });
  await expect(text(page, '1 new')).toBeVisible();
});

test('offline the Inbox still reads, dismisses with undo and adds, and the server hears later', async ({
  newPhone,
}) => {
  const [theo, mara] = await newFriends('Theo', 'Mara');
  await sendPlaces(mara, [theo], [inventPlace(mara, 'Pho Lantern'), inventPlace(mara, 'Salt & Lime')]);
  const page = await pageOf(theo, newPhone, { colorScheme: 'light' });
  await expect(inboxTab(page)).toHaveAccessibleName('Inbox, 3 unread');

  await page.route('**/v1/**', (route) => route.abort());
  await page.goto('/inbox');
  await expect(text(page, /^You’re offline/)).toBeVisible();
  await button(page, 'Dismiss').first().click();
  await expect(text(page, 'Salt & Lime')).toBeHidden();
  await tap(page, /^Undo/);
  await expect(text(page, 'Salt & Lime')).toBeVisible();
  await button(page, 'Dismiss').first().click();
  await expect(text(page, 'Salt & Lime')).toBeHidden();
  await tap(page, 'Add to list');
  await tap(sheet(page), /^To try/);
  await expect(button(page, 'Added to To try')).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await tap(page, 'Refresh');
  await expect(text(page, /^You’re offline/)).toBeHidden();
  expect(await freshRecommendations(theo)).toMatchObject([{ place: { name: 'Pho Lantern' }, state: 'added' }]);
});
