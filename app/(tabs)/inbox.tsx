import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { InboxPage } from '@/components/inbox/InboxPage';
import { Scroller } from '@/components/ui/Scroller';
import { TabPage } from '@/components/ui/TabPage';
import { useAccountStore } from '@/stores/accountStore';

export default function InboxScreen() {
  const { t } = useTranslation();
  const accountId = useAccountStore((state) => state.me?.id);
  if (accountId) return <InboxPage key={accountId} />;
  return (
    <TabPage title={t('common.tabs.inbox')}>
      <Scroller>
        <SignInPrompt icon="paper-plane" title={t('inbox.signIn.title')} body={t('inbox.signIn.body')} />
      </Scroller>
    </TabPage>
  );
}
