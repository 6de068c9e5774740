import { useEffect, useRef, useState } from 'react';
import { endUnusedLogin, type CodePurpose, type Login } from '@/lib/account/login';
import type { Person } from '@/lib/base/types';
import { enterAccount } from '@/lib/boot/accountEntry';
import { services } from '@/lib/boot/services';
import { t } from '@/locales';
import { useAccountStore } from '@/stores/accountStore';
import { snack } from '@/stores/promptStore';
import { askToShare } from './accountPrompts';
import { goBack } from './goBack';
import { signInClosed } from './requireSignIn';
import { useLeaveGuard } from './useLeaveGuard';
import { withRetry } from './withRetry';

type Step =
  | { name: 'email' }
  | { name: 'code'; purpose: CodePurpose; sentTo: string }
  | { name: 'newPassword'; login: Login }
  | { name: 'profile' };

/** All steps share one screen, so that finishing goes straight back to wherever the user came from. */
export function useSignInSteps() {
  const [step, goTo] = useState<Step>(() => ({
    name: useAccountStore.getState().status === 'needsProfile' ? 'profile' : 'email',
  }));
  const open = useRef(false);
  const entering = useRef<Promise<unknown>>(null);

  useEffect(
    () =>
      useAccountStore.subscribe(({ status }, before) => {
        if (status === 'signedOut' && before.status === 'needsProfile') goTo({ name: 'email' });
      }),
    [],
  );

  useEffect(() => {
    open.current = true;
    return () => {
      open.current = false;
      signInClosed.emit();
      Promise.allSettled([entering.current])
        .then(() => endUnusedLogin(services()))
        .catch(console.warn);
    };
  }, []);

  const release = useLeaveGuard(step.name === 'code', async () => {
    goTo({ name: 'email' });
    return false;
  });

  function finish(person: Person) {
    snack(t('account.entry.signedIn', { handle: person.handle }));
    release();
    if (open.current) goBack();
  }

  async function enter(login: Login) {
    const person = await (entering.current = withRetry(() => enterAccount(services(), login, askToShare)));
    if (person) finish(person);
    else goTo({ name: 'profile' });
  }

  return { step, goTo, enter, finish };
}
