import { anotherDevice, inventLogin, signedOutDevice, signInDevice, signUpDevice } from '@/dev/accounts';
import { localSupabase } from '@/dev/localSupabase';
import { codeSentBy } from '@/dev/mail';
import { openNodeDriver } from '@/dev/nodeDriver';
import { memoryKeyValue } from '@/dev/nodeServices';
import { serverSql } from '@/dev/serverSql';
import { writeMeal } from '@/dev/sync/meals';
import { answerWith, createNetwork, loseReply, unreachable } from '@/dev/sync/network';
import { avatarUri, setAvatar } from '@/lib/account/avatars';
import { sendCode, setPassword, signInWithPassword, signUp, verifyCode } from '@/lib/account/login';
import { editProfile, isHandleFree } from '@/lib/account/profile';
import { readAccountState } from '@/lib/account/state';
import { checkAccount, noticeLostLogin, resumeAccount } from '@/lib/boot/accountCheck';
import { completeProfile, enterAccount } from '@/lib/boot/accountEntry';
import { signOut } from '@/lib/boot/accountExit';
import { createRemote } from '@/lib/remote/client';
import { dishesIn, journalOn } from './support/journals';

const keepPrivate = async () => false;
const statusOf = async (services) => (await readAccountState(services)).status;

describe('proving who you are', () => {
  test('a code makes an account for a new address, and only the latest code works, once', async () => {
    const { services } = await signedOutDevice();
    const { email } = inventLogin();
    const first = await codeSentBy(email, () => sendCode(services, ` ${email.toUpperCase()}`, 'signIn'));
    await new Promise((resolve) => setTimeout(resolve, 1100));
    const latest = await codeSentBy(email, () => sendCode(services, email, 'signIn'));

    await expect(verifyCode(services, email, 'signIn', first)).rejects.toThrow('account.refused.wrongCode');
    await enterAccount(services, await verifyCode(services, email, 'signIn', latest), keepPrivate);
    expect(await readAccountState(services)).toEqual({ status: 'needsProfile', me: null, email });
    expect(services.identity.accountId).toBeNull();
    await expect(verifyCode(services, email, 'signIn', latest)).rejects.toThrow('account.refused.wrongCode');
  });

  test('an unconfirmed address is sent a code at its next sign-in', async () => {
    const { email, password, person } = await signUpDevice();
    await serverSql('update auth.users set email_confirmed_at = null where id = $1', [person.id]);
    const { services } = await signedOutDevice();
    const code = await codeSentBy(email, async () =>
      expect(await signInWithPassword(services, email, password)).toBeNull(),
    );
    expect(await verifyCode(services, email, 'confirm', code)).toEqual({ id: person.id, email });
  });

  test('where addresses are confirmed, sign-up waits for a code unless the address is in use', async () => {
    const network = createNetwork();
    const { services } = await signedOutDevice(network);
    const { email, password } = inventLogin();
    for (const identities of [[{ provider: 'email' }], []])
      network.once('/signup', async () => Response.json({ id: services.newId(), email, identities }));
    expect(await signUp(services, email, password)).toBeNull();
    await expect(signUp(services, email, password)).rejects.toThrow('account.refused.emailInUse');
  });

  test('a forgotten password is replaced by code, even if the reply is lost', async () => {
    const { email, password } = await signUpDevice();
    const network = createNetwork();
    const { services } = await signedOutDevice(network);
    await verifyCode(services, email, 'recover', await codeSentBy(email, () => sendCode(services, email, 'recover')));
    const chosen = inventLogin().password;
    network.once('/auth/v1/user', loseReply);
    await expect(setPassword(services, chosen)).rejects.toThrow('errors.offline');
    await setPassword(services, chosen);

    await expect(signInWithPassword(services, email, password)).rejects.toThrow('account.refused.wrongPassword');
    expect(await signInWithPassword(services, email, chosen)).toMatchObject({ email });
  });

  test('each refusal has plain words', async () => {
    const { email, password } = await signUpDevice();
    const network = createNetwork();
    const { services } = await signedOutDevice(network);
    await expect(signUp(services, email, password)).rejects.toThrow('account.refused.emailInUse');
    network.once('/otp', answerWith(429));
    await expect(sendCode(services, email, 'signIn')).rejects.toThrow('account.refused.tooOften');
    network.once('/otp', answerWith(500));
    await expect(sendCode(services, email, 'signIn')).rejects.toThrow('account.refused.other');
  });
});

describe('the profile', () => {
  test('a handle is unique in any case, and claiming it survives a lost reply', async () => {
    const other = await signUpDevice();
    const network = createNetwork();
    const { services } = await signedOutDevice(network);
    const { email, password, handle } = inventLogin();
    await enterAccount(services, await signUp(services, email, password), keepPrivate);
    const claim = (typed) =>
      completeProfile(services, { handle: `@${typed.toUpperCase()} `, displayName: ' ' }, keepPrivate);

    expect(await isHandleFree(services, other.person.handle.toUpperCase())).toBe(false);
    await expect(claim(other.person.handle)).rejects.toThrow('account.invalid.handleTaken');
    network.once('/rest/v1/users', loseReply);
    await expect(claim(handle)).rejects.toThrow('errors.offline');

    const person = await claim(handle);
    expect(person).toEqual({ id: services.identity.accountId, handle, displayName: handle, avatarKey: null });
    expect(await isHandleFree(services, handle)).toBe(true);
    await expect(editProfile(services, person.id, other.person)).rejects.toThrow('account.invalid.handleTaken');
  });

  test('edits reach the other phone, and a replaced avatar leaves the server', async () => {
    const { services, person, ...login } = await signUpDevice();
    const second = (await anotherDevice({ services, person, ...login })).services;
    const stored = () => serverSql(`select name from storage.objects where name like $1`, [`${person.id}/%`]);
    const edits = { handle: inventLogin().handle, displayName: 'مارا 🍜' };
    await editProfile(services, person.id, edits);
    for (const picture of ['old', 'new']) await setAvatar(services, person.id, Buffer.from(picture));

    await checkAccount(second);
    const { me } = await readAccountState(second);
    expect(me).toMatchObject(edits);
    expect(await stored()).toEqual([{ name: me.avatarKey }]);
    await avatarUri(second, me.avatarKey);
    expect(Buffer.from(await second.files.read(`avatars/${me.avatarKey}`)).toString()).toBe('new');

    await setAvatar(services, person.id, null);
    expect([await stored(), (await readAccountState(services)).me.avatarKey]).toEqual([[], null]);
  });
});

describe('staying signed in', () => {
  async function installedApp() {
    const network = createNetwork();
    const [driver, keychain] = [openNodeDriver(), memoryKeyValue()];
    async function launch({ storage = keychain, ...parts } = {}) {
      const { url, anonKey: key } = localSupabase();
      const { services } = await signedOutDevice({
        driver,
        ...parts,
        remote: createRemote({ url, key, storage, ...network }),
      });
      await resumeAccount(services);
      return services;
    }
    async function expireLogin() {
      const login = JSON.parse(await keychain.getItem('dishmanac.login'));
      await keychain.setItem('dishmanac.login', JSON.stringify({ ...login, expires_at: 1 }));
    }
    const account = await signUpDevice();
    const services = await launch();
    await signInDevice(services, account);
    await writeMeal(services);
    return { account, services, network, launch, expireLogin };
  }

  test('an offline launch with an expired login is still signed in, and asks the network nothing', async () => {
    const { account, network, launch, expireLogin } = await installedApp();
    await expireLogin();
    network.takeSent();
    const services = await launch();
    expect([await statusOf(services), services.identity.accountId]).toEqual(['signedIn', account.person.id]);
    expect(network.takeSent().filter(({ path }) => !path.endsWith('/token'))).toEqual([]);
    expect(await isHandleFree(services, account.person.handle)).toBe(true);
  });

  test('a login that the server has revoked signs the phone out and keeps the journal', async () => {
    const { account, services, expireLogin } = await installedApp();
    await account.services.remote.auth.signOut({ scope: 'global' });
    await expireLogin();
    await services.remote.auth.getSession();
    expect(await noticeLostLogin(services)).toBe(true);
    expect([await statusOf(services), dishesIn(await journalOn(services))]).toEqual(['signedOut', ['Shakshuka']]);
  });

  test('a backup restored without its keychain is signed out, and a reinstall forgets the old login', async () => {
    const { launch } = await installedApp();
    expect(await statusOf(await launch({ storage: memoryKeyValue() }))).toBe('signedOut');
    expect(await (await launch({ driver: openNodeDriver() })).remote.hasLogin()).toBe(false);
  });

  test('signing out ends this login only', async () => {
    const { account, services } = await installedApp();
    await signOut(services);
    expect(await serverSql('select from auth.sessions where user_id = $1', [account.person.id])).toHaveLength(1);
    expect((await account.services.remote.auth.refreshSession()).error).toBeNull();
  });

  test('signing out works offline', async () => {
    const { services, network, launch } = await installedApp();
    network.on('/', unreachable);
    await signOut(services);
    expect([await services.remote.hasLogin(), await statusOf(await launch())]).toEqual([false, 'signedOut']);
  });
});
