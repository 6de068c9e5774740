import { UserError } from '@/lib/base/errors';
import { isRefusal, needRemote, unwrap } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';
import type { MessageKey } from '@/locales';
import { readCurrentAccount } from './records';
import { checked, codeRule, emailRule, newPasswordRule, passwordRule } from './rules';

/** Someone who has just proved who they are. */
export interface Login {
  id: string;
  email: string;
}

export type CodePurpose = 'signIn' | 'confirm' | 'recover';

const REASONS: Record<string, MessageKey | undefined> = {
  invalid_credentials: 'account.refused.wrongPassword',
  user_already_exists: 'account.refused.emailInUse',
  email_exists: 'account.refused.emailInUse',
  otp_expired: 'account.refused.wrongCode',
  weak_password: 'account.refused.weakPassword',
  validation_failed: 'account.refused.email',
  email_address_invalid: 'account.refused.email',
  email_address_not_authorized: 'account.refused.email',
  signup_disabled: 'account.refused.closed',
  email_provider_disabled: 'account.refused.closed',
  otp_disabled: 'account.refused.closed',
  user_banned: 'account.refused.suspended',
  reauthentication_needed: 'account.refused.signInAgain',
};

function inPlainWords(cause: unknown): never {
  if (!isRefusal(cause)) throw cause;
  const otherwise = cause.status === 429 ? 'account.refused.tooOften' : 'account.refused.other';
  throw new UserError(REASONS[cause.code] ?? otherwise, {}, { cause });
}

const authOf = (services: Services) => needRemote(services).auth;

/** Null if the address must first be confirmed with the code that was sent to it. */
export async function signUp(services: Services, typedEmail: string, password: string): Promise<Login | null> {
  const email = checked(emailRule, typedEmail);
  const request = authOf(services).signUp({ email, password: checked(newPasswordRule, password) });
  const { user, session } = await unwrap(request).catch(inPlainWords);
  // Where addresses are confirmed, one that is in use gets a made-up user and no e-mail.
  if (!session && user?.identities?.length === 0) throw new UserError('account.refused.emailInUse');
  return session && { id: session.user.id, email };
}

/** Null if the address was never confirmed. A new code for that is then on its way. */
export async function signInWithPassword(
  services: Services,
  typedEmail: string,
  password: string,
): Promise<Login | null> {
  const email = checked(emailRule, typedEmail);
  const request = authOf(services).signInWithPassword({ email, password: checked(passwordRule, password) });
  try {
    return { id: (await unwrap(request)).user.id, email };
  } catch (error) {
    if (!isRefusal(error, 'email_not_confirmed')) inPlainWords(error);
    await sendCode(services, email, 'confirm');
    return null;
  }
}

/** A code to sign in also makes the account, if the address has none. */
export async function sendCode(services: Services, typedEmail: string, purpose: CodePurpose): Promise<void> {
  const email = checked(emailRule, typedEmail);
  const auth = authOf(services);
  const requests = {
    signIn: () => auth.signInWithOtp({ email }),
    confirm: () => auth.resend({ type: 'signup', email }),
    recover: () => auth.resetPasswordForEmail(email),
  };
  await unwrap<{ error: Error | null }>(requests[purpose]()).catch(inPlainWords);
}

export async function verifyCode(
  services: Services,
  typedEmail: string,
  purpose: CodePurpose,
  code: string,
): Promise<Login> {
  const email = checked(emailRule, typedEmail);
  const type = purpose === 'recover' ? 'recovery' : 'email';
  const request = authOf(services).verifyOtp({ email, type, token: checked(codeRule, code) });
  const { user } = await unwrap(request).catch(inPlainWords);
  if (!user) throw new UserError('account.refused.wrongCode');
  return { id: user.id, email };
}

export async function setPassword(services: Services, password: string): Promise<void> {
  const request = authOf(services).updateUser({ password: checked(newPasswordRule, password) });
  // The same password again is what a retry sends after a lost reply, and it is what the user asked for.
  await unwrap(request).catch((error) => isRefusal(error, 'same_password') || inPlainWords(error));
}

const GOODBYE_LIMIT_MS = 3000;

/** Ends this device's login and no other's. The server is told if it can be reached. */
export async function endLogin(services: Services): Promise<void> {
  const remote = needRemote(services);
  await unwrap(remote.auth.signOut({ scope: 'local' }), undefined, GOODBYE_LIMIT_MS).catch(remote.forgetLogin);
}

/** For a sign-in that was given up after the password or code was accepted. */
export async function endUnusedLogin(services: Services): Promise<void> {
  if ((await services.remote?.hasLogin()) && !(await readCurrentAccount(services.db))) await endLogin(services);
}

/** Renews the login before it expires, until the returned function is called. */
export function keepLoginFresh({ remote }: Services): () => void {
  void remote?.auth.startAutoRefresh();
  return () => void remote?.auth.stopAutoRefresh();
}

/** Calls back when the SDK drops the login: on signing out, or when the server refuses to renew it. */
export function onLoginDropped({ remote }: Services, listener: () => void): () => void {
  const watch = remote?.auth.onAuthStateChange((event) => {
    if (event === 'SIGNED_OUT') listener();
  });
  return () => watch?.data.subscription.unsubscribe();
}
