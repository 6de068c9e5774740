import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { Scroller } from '@/components/ui/Scroller';
import { useAccountStore } from '@/stores/accountStore';

interface Props {
  /** Content that scrolls by itself. */
  children: ReactNode;
}

/** Shows the way to sign in until there is an account. */
export function SignedIn({ children }: Props) {
  const { t } = useTranslation();
  const signedIn = useAccountStore(({ status }) => status === 'signedIn');
  if (signedIn) return children;
  return (
    <Scroller>
      <SignInPrompt title={t('people.signIn.title')} body={t('people.signIn.body')} />
    </Scroller>
  );
}
