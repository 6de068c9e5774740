import { useTranslation } from 'react-i18next';
import { FriendList } from '@/components/people/FriendList';
import { SignedIn } from '@/components/people/SignedIn';
import { Page } from '@/components/ui/Page';

export default function BlockedRoute() {
  const { t } = useTranslation();
  return (
    <Page title={t('people.blocked.title')} scroll={false}>
      <SignedIn>
        <FriendList circle="blocked" />
      </SignedIn>
    </Page>
  );
}
