import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { NotificationSwitches } from '@/components/inbox/NotificationSwitches';
import { Page } from '@/components/ui/Page';
import { useAccountStore } from '@/stores/accountStore';

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const signedIn = useAccountStore((state) => state.status === 'signedIn');
  return (
    <Page title={t('inbox.settings.title')}>
      {signedIn ? (
        <NotificationSwitches />
      ) : (
        <SignInPrompt
          icon="notifications"
          title={t('inbox.settings.signIn.title')}
          body={t('inbox.settings.signIn.body')}
        />
      )}
    </Page>
  );
}
