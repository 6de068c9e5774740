import { router } from 'expo-router';
import { createSignal } from '@/lib/base/signal';
import { services } from '@/lib/boot/services';
import { t } from '@/locales';
import { useAccountStore } from '@/stores/accountStore';
import { notify } from '@/stores/promptStore';

export const signInClosed = createSignal();

const status = () => useAccountStore.getState().status;

/** Goes to sign-in if need be, and answers once the user is back where they were. */
export async function requireSignIn(): Promise<boolean> {
  if (status() === 'unconfigured') await notify(t('account.notSetUp.title'), t('account.notSetUp.body'));
  else if (status() !== 'signedIn') {
    router.navigate('/sign-in');
    await new Promise<void>((resolve) => {
      const stopListening = signInClosed.listen(() => {
        stopListening();
        resolve();
      });
    });
  }
  // The store hears of a sign-in a moment after its screen has closed.
  return services().identity.accountId !== null;
}
