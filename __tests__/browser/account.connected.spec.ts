import { inventLogin, signUpDevice } from '@/dev/accounts';
import { signIn, submitSignIn } from '@/dev/browserAccount';
import { chooseFiles } from '@/dev/browserJournal';
import { codeSentBy } from '@/dev/mail';
import { serverSql } from '@/dev/serverSql';
import { writeMeal } from '@/dev/sync/meals';
import { platePhotos } from '@/dev/testPhotos';
import { signInWithPassword } from '@/lib/account/login';
import { deleteAccount } from '@/lib/boot/accountRemoval';
import { syncOnce } from '@/lib/sync/run';
import { button, expect, expectAccessible, sheet, tap, test, text } from './support/app';
import { logMealAt } from './support/steps';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function openSignIn(page, email) {
  await tap(page, 'Profile');
  await tap(page, 'Sign in');
  await field(page, 'E-mail').fill(email);
}

async function accountWithMeal(dish) {
  const account = await signUpDevice();
  await writeMeal(account.services, { dish });
  await syncOnce(account.services);
  return account;
}

test('signing up: a checked handle, an avatar, a number, the sharing sheet, and editing it all', async ({ page }) => {
  const [{ email, password, handle }, other] = [inventLogin(), await signUpDevice()];
  const stored = async () =>
    (
      await serverSql(
        `select handle, display_name, avatar_key is not null as avatar, audience,
           exists (select from contact_hashes where user_id = users.id and kind = 'phone') as number
         from users join auth.users login using (id) join reviews on owner_id = users.id where email = $1`,
        [email],
      )
    )[0];
  await logMealAt(page, 'Pho Lantern');
  await tap(page, 'Back');
  await openSignIn(page, email);
  await page.getByRole('tab', { name: 'Create account' }).click();
  await tap(page, 'Create account');
  await expect(text(page, 'Use at least 8 characters.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Password').fill(password);
  await tap(page, 'Create account');

  await field(page, 'Display name').fill('Inês Faria');
  await expect(field(page, 'Handle')).toHaveValue('ines_faria');
  await field(page, 'Handle').fill(other.person.handle);
  await expect(text(page, 'That handle is taken. Try another.')).toBeVisible();
  await field(page, 'Handle').fill(`@${handle.toUpperCase()} `);
  await expect(text(page, `@${handle} is free.`)).toBeVisible();
  await field(page, /phone number/).fill('+44 7400 123456');
  await chooseFiles(page, 'Add a photo', await platePhotos(1));
  await expect(button(page, 'Change photo')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Done');
  await expect(text(page, 'Who can see your earlier meal?')).toBeVisible();
  await tap(sheet(page), 'Share with followers');
  await expect
    .poll(stored)
    .toEqual({ handle, display_name: 'Inês Faria', avatar: true, number: true, audience: 'followers' });

  await tap(page, 'Edit profile');
  await tap(page, 'Change photo');
  await tap(sheet(page), 'Remove photo');
  await expect(button(page, 'Add a photo')).toBeVisible();
  await field(page, 'Handle').fill(`${handle}_2`);
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(text(page, `@${handle}_2`)).toBeVisible();
  expect(await stored()).toMatchObject({ handle: `${handle}_2`, avatar: false });
});

test('a one-time code can be wrong, sent again and pasted, and leads back to where the user was', async ({ page }) => {
  const { email, person } = await signUpDevice();
  await tap(page, 'Inbox');
  await tap(page, 'Sign in');
  await field(page, 'E-mail').fill(`typo.${email}`);
  await tap(page, 'E-mail me a code instead');
  await expect(text(page, `typo.${email}`)).toBeVisible();
  await tap(page, 'Back');
  await field(page, 'E-mail').fill(email);
  const code = await codeSentBy(email, () => tap(page, 'E-mail me a code instead'));

  await field(page, 'Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(sheet(page)).toContainText('That code is wrong or has expired.');
  await tap(sheet(page), 'OK');
  await expectAccessible(page);
  await page.clock.setFixedTime(Date.now() + 61_000);
  const fresh = await codeSentBy(email, () => tap(page, 'Send a new code'));
  await expect(text(page, 'A new code is on its way')).toBeVisible();
  await field(page, 'Six-digit code').fill(`${fresh.slice(0, 3)} ${fresh.slice(3)}`);
  await expect(text(page, `Signed in as @${person.handle}`)).toBeVisible();
  await expect(page).toHaveURL(/\/inbox$/);
});

test('a wrong password is explained, and a forgotten one is replaced by code', async ({ page }) => {
  const { email, person, services } = await signUpDevice();
  const { password } = inventLogin();
  await openSignIn(page, email);
  await field(page, 'Password').fill(password);
  await tap(page, 'Sign in');
  await expect(sheet(page)).toContainText('That e-mail and password don’t match.');
  await tap(sheet(page), 'OK');

  await field(page, 'Six-digit code').fill(await codeSentBy(email, () => tap(page, 'Forgot your password?')));
  await field(page, 'New password').fill(password);
  await tap(page, 'Save password');
  await expect(text(page, `@${person.handle}`)).toBeVisible();
  expect(await signInWithPassword(services, email, password)).toMatchObject({ id: person.id });
});

test('a slow or unreachable server offers a retry, and an offline launch stays signed in', async ({ page }) => {
  const { email, password, person } = await accountWithMeal('Brisket pho');
  const server = /\/(auth|rest|storage|functions)\/v1\//;
  await page.clock.install();
  await page.reload();
  await openSignIn(page, email);
  await field(page, 'Password').fill(password);

  await page.route(server, () => undefined);
  await tap(page, 'Sign in');
  await expect(button(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(15_000);
  await expect(sheet(page)).toContainText('This is taking too long.');

  await page.route(server, (route) => route.abort());
  await tap(sheet(page), 'Try again');
  const offline = sheet(page).filter({ hasText: 'You’re offline' });
  await expect(offline).toBeVisible();
  await page.unroute(server);
  await tap(offline, 'Try again');
  await expect(text(page, 'All synced')).toBeVisible();

  await page.route(server, (route) => route.abort());
  await page.reload();
  await expect(text(page, `@${person.handle}`)).toBeVisible();
  await tap(page, 'Home');
  await expect(text(page, 'Brisket pho')).toBeVisible();
});

test('two accounts take turns on one phone, and one removes its journal', async ({ page }) => {
  const [mara, theo] = await Promise.all([accountWithMeal('Mara’s pho'), accountWithMeal('Theo’s rice')]);
  const expectMeals = (...dishes) => expect(text(page, /^(Mara|Theo)’s/)).toHaveText(dishes);
  async function signOut(choice) {
    await tap(page, 'Profile');
    await expect(text(page, 'All synced')).toBeVisible();
    await tap(page, /^Sign out/);
    await tap(sheet(page), choice);
    await expect(text(page, 'Signed out')).toBeVisible();
    await tap(page, 'Home');
  }

  await signIn(page, mara);
  await signOut('Sign out');
  await expectMeals('Mara’s pho');
  await signIn(page, theo);
  await expectMeals('Theo’s rice');
  await signOut('Sign out and remove journal');
  await expect(button(page, 'Log your first meal')).toBeVisible();

  await tap(page, 'Profile');
  await tap(page, 'Erase this phone');
  await expect(sheet(page)).toContainText(`That includes the journal kept here for @${mara.person.handle}.`);
});

test('deleting an account keeps the journal unless the phone is to be erased too', async ({ page }) => {
  const [first, second] = await Promise.all([accountWithMeal('Brisket pho'), signUpDevice()]);
  async function deleteSignedIn(erase) {
    await tap(page, 'Profile');
    await tap(page, 'Delete account');
    if (erase) await page.getByRole('switch', { name: 'Erase this phone' }).click();
    else await expectAccessible(page);
    await tap(page, 'Delete account');
    await tap(sheet(page), 'Delete for good');
    await tap(sheet(page), 'OK');
    await tap(page, 'Home');
  }

  await signIn(page, first);
  await deleteSignedIn(false);
  await expect(text(page, 'Brisket pho')).toBeVisible();
  await signIn(page, second);
  await deleteSignedIn(true);
  await expect(button(page, 'Log your first meal')).toBeVisible();
  expect(await serverSql('select from auth.users where email = any($1)', [[first.email, second.email]])).toEqual([]);
});

test('a second device signs in from the welcome screen, and later learns that the account was deleted', async ({
  newPhone,
}) => {
  const account = await accountWithMeal('Brisket pho');
  const { page } = await newPhone({ atWelcome: true });
  await tap(page, /^Sign in/);
  await submitSignIn(page, account);
  await expect(text(page, 'Brisket pho')).toBeVisible();

  await deleteAccount(account.services, 'erasePhone');
  await page.reload();
  await tap(sheet(page), 'Keep my journal');
  await expect(text(page, 'Brisket pho')).toBeVisible();
  await tap(page, 'Profile');
  await expect(button(page, 'Sign in')).toBeVisible();
});
