import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import { SignInPrompt } from './SignInPrompt';

/** What a link to one of the account's screens opens when nobody is signed in. */
export function NoAccountPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('account.title')}>
      <SignInPrompt icon="person" title={t('account.edit.signedOutTitle')} body={t('account.edit.signedOutBody')} />
    </Page>
  );
}
