import type { Page } from '@playwright/test';
import { createHash, randomInt } from 'node:crypto';
import { signIn, submitSignIn } from '@/dev/browserAccount';
import { serverLog } from '@/dev/localSupabase';
import { inventPlace, newDiners, newFriends, sendPlaces } from '@/dev/recommending';
import { serverSql } from '@/dev/serverSql';
import { writeMeal } from '@/dev/sync/meals';
import { plate } from '@/dev/testPhotos';
import { follow } from '@/lib/people/follows';
import { picturePath } from '@/lib/photos/pictures';
import { syncOnce } from '@/lib/sync/run';
import { button, expect, expectAccessible, sheet, tap, test, text } from './support/app';
import { scrollUntilVisible } from './support/steps';

const hashOf = (form: string) => createHash('sha256').update(form).digest('hex');
const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

test('check 10: a contact with an account is suggested, and only 5-character prefixes leave the phone', async ({
  newPhone,
}) => {
  const [a, b] = await newDiners('Alex', 'Bea');
  const digits = `491${randomInt(1e5, 1e6)}`;
  const logStart = serverLog().length;

  const { page: phoneOfB } = await newPhone();
  await signIn(phoneOfB, b.account);
  await tap(phoneOfB, 'Profile');
  await tap(phoneOfB, 'Being found');
  await field(phoneOfB, 'Your phone number').fill('12');
  await tap(phoneOfB, 'Save number');
  await expect(text(phoneOfB, /doesn’t look like a phone number/)).toBeVisible();
  await field(phoneOfB, 'Your phone number').fill(`+61 ${digits}`);
  await tap(phoneOfB, 'Save number');
  await expect(text(phoneOfB, 'Your number is saved')).toBeVisible();
  await expect(button(phoneOfB, /^Australia/)).toBeVisible();
  await expectAccessible(phoneOfB);

  const { page } = await newPhone({ locale: 'en-SG', timezoneId: 'Asia/Singapore' });
  const requests: { url: string; headers: object; body: string | null }[] = [];
  page
    .context()
    .on('request', (request) =>
      requests.push({ url: decodeURIComponent(request.url()), headers: request.headers(), body: request.postData() }),
    );
  await signIn(page, a.account);
  await tap(page, 'Profile');
  await tap(page, 'Find friends');
  await tap(page, /^Singapore/);
  await field(page, 'Search countries').fill('austral');
  await page.getByRole('radio', { name: 'Australia' }).click();
  await field(page, 'Numbers and e-mail addresses').fill(
    `Beatrix Quill 0${digits}\nDr Molar (02) 5550 9988 surgery@teeth.example`,
  );
  await tap(page, 'Check contacts');

  await expect(button(page, /^Beatrix Quill/)).toContainText(b.person.handle);
  await expect(text(page, 'Matched by an unverified number')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Back');
  await tap(page, /^Inbox/);
  await expect(text(page, 'Suggested friends')).toBeVisible();
  await expect(button(page, 'Follow Bea')).toBeVisible();

  const hashes = [`+61${digits}`, '+61255509988', 'surgery@teeth.example'].map(hashOf);
  const lookups = requests.filter(({ url, body }) => url.endsWith('/match-contacts') && body);
  expect(lookups.map(({ body }) => JSON.parse(body!))).toEqual([
    { prefixes: hashes.map((hash) => hash.slice(0, 5)).sort() },
  ]);

  const everySent = JSON.stringify(requests).toLowerCase();
  const logged = serverLog().slice(logStart).toLowerCase();
  for (const secret of [
    'beatrix',
    'molar',
    digits,
    '55509988',
    '5550 9988',
    'teeth.example',
    ...hashes.map((hash) => hash.slice(0, 10)),
  ]) {
    expect(everySent).not.toContain(secret);
    expect(logged).not.toContain(secret);
  }
  // Nor does the server learn who matched.
  for (const match of [b.id, b.person.handle]) expect(everySent).not.toContain(match);

  await phoneOfB.getByRole('switch', { name: 'Let contacts find me' }).click();
  await expect(phoneOfB.getByRole('switch')).not.toBeChecked();
  await page.goto('/people/find');
  await field(page, 'Numbers and e-mail addresses').fill(`0${digits}`);
  await tap(page, 'Check contacts');
  await expect(text(page, 'Nobody new this time')).toBeVisible();
});

test('find and follow a friend, read and react to their meal offline, then unfollow', async ({ page }) => {
  const [me, mara] = await newDiners('Alex', 'Mara');
  const { id, photos } = await writeMeal(mara, { photos: ['a', 'b', 'c'], place: inventPlace(mara) });
  for (const [index, { pictureId }] of photos.entries())
    for (const size of ['small', 'full'] as const)
      await mara.files.write(picturePath(pictureId, size), await plate(index, 400, 300).jpeg().toBuffer());
  await writeMeal(mara, { dish: 'Cold soup', verdict: 'disappointment' });
  await syncOnce(mara);

  await openTab(page, 'Friends');
  await tap(page, 'Sign in');
  await submitSignIn(page, me.account);
  await tap(page, 'Find friends');
  await field(page, 'Search by handle').fill(`@${mara.person.handle.toUpperCase()}`);
  await tap(page, 'Follow Mara');
  await expect(button(page, /^Following Mara/)).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, /Cold soup/)).toBeVisible();
  await tap(page, 'Gems');
  await expect(button(page, /Shakshuka/).locator('img')).toBeAttached();
  await expect(button(page, /Cold soup/)).toBeHidden();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await tap(page, 'All');
  await expect(text(page, /You’re offline/)).toBeVisible();
  await tap(page, /Shakshuka/);
  await expect(text(page, '1 / 3')).toBeVisible();
  await tap(page, 'Wow');
  await tap(page, 'Yum');
  await expect(button(page, 'Yum 1')).toHaveAttribute('aria-pressed', 'true');
  await expect(button(page, 'Wow')).toHaveAttribute('aria-pressed', 'false');
  await page.context().setOffline(false);
  await expect
    .poll(() => serverSql('select emoji from reactions where review_id = $1', [id]), { timeout: 40_000 })
    .toEqual([{ emoji: 'yum' }]);

  await tap(page, 'You reacted');
  await expect(sheet(page)).toContainText(me.person.handle);
  await tap(sheet(page), 'Close');
  await expectAccessible(page);
  await tap(page, 'Add to list');
  await tap(sheet(page), /^To try/);
  await expect(text(page, /Added to To try/)).toBeVisible();
  await tap(page, 'Recommend');
  await expect(sheet(page)).toContainText('Pho Lantern');
  await tap(sheet(page), 'OK');

  await tap(page, /^Mara @/);
  await expect(page.getByText('2Meals')).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^Following Mara/);
  await expect(text(page, 'Meals are for followers')).toBeVisible();
  await tap(page, 'Back');
  await expect(text(page, 'This meal isn’t here')).toBeVisible();
  await tap(page, 'Back');
  await expect(text(page, 'Good food is better shared')).toBeVisible();
});

test('an old verdict shows in Nearby and on the Place page, and the wall pages down to it', async ({ newPhone }) => {
  const [me, mara] = await newFriends('Alex', 'Mara');
  const { place } = await writeMeal(mara, { place: inventPlace(mara), dish: 'Brisket pho', visitedOn: '2021-03-04' });
  for (let count = 0; count < 44; count++) await writeMeal(mara, { dish: `Toast ${count}` });
  // Rapid writes push timestamps ahead of the clock, and the wall caps a timestamp at its sync time.
  await expect.poll(() => Date.now()).toBeGreaterThan(mara.clock.stamp());
  await syncOnce(mara);
  await sendPlaces(mara, [me], [place]);

  const { page } = await newPhone({ at: { lat: 38.71, lng: -9.14 } });
  await signIn(page, me.account);
  await openTab(page, 'Nearby');
  await tap(page, /Pho Lantern/);
  await expect(button(page, /^Mara Brisket pho Gem/)).toContainText('4 Mar 2021');
  await tap(page, 'Back');

  await openTab(page, 'Friends');
  await button(page, /Toast 43/).hover();
  await scrollUntilVisible(page, text(page, 'You’re all caught up'));
  await expect(button(page, /Recommended to you/)).toContainText('Brisket pho');

  await tap(page, /Brisket pho/);
  const refreshed = page.waitForResponse(/friend_meals_page/);
  await tap(page, 'Back');
  await refreshed;
  await expect(button(page, /Brisket pho/)).toBeInViewport();
});

test('follow back, remove a follower, report, block and unblock', async ({ page }) => {
  const [me, theo, june] = await newDiners('Alex', 'Theo', 'June');
  for (const fan of [theo, june]) await follow(fan, me.person);
  await signIn(page, me.account);
  await tap(page, 'Profile');
  await tap(page, '2 Followers');
  await tap(page, 'Follow back Theo');
  await tap(page, 'More about Theo');
  await tap(sheet(page), 'Remove follower');
  await tap(page.getByRole('dialog', { name: 'Remove Theo?' }), 'Remove follower');
  await expect(button(page, 'More about Theo')).toBeHidden();
  await expectAccessible(page);

  await tap(page, 'More about June');
  await tap(sheet(page), 'Report this person');
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await field(page, 'Anything to add?').fill('Sells watches');
  await expectAccessible(page);
  await tap(page, 'Send report');
  await expect(text(page, 'Report sent. Thank you.')).toBeVisible();
  expect(await serverSql('select reason, details from reports where person_id = $1', [june.id])).toEqual([
    { reason: 'spam', details: 'Sells watches' },
  ]);

  await tap(page, 'More about June');
  await tap(sheet(page), 'Block');
  await tap(page.getByRole('dialog', { name: 'Block June?' }), 'Block');
  await expect(text(page, 'No followers yet')).toBeVisible();
  await openTab(page, 'Following');
  await expect(button(page, /^Theo @/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Blocked people');
  await tap(page, 'Unblock June');
  await expect(text(page, 'Nobody is blocked')).toBeVisible();
});
