import { useTranslation } from 'react-i18next';
import { Finder } from '@/components/people/Finder';
import { SignedIn } from '@/components/people/SignedIn';
import { Page } from '@/components/ui/Page';

export default function FindFriendsRoute() {
  const { t } = useTranslation();
  return (
    <Page title={t('people.find.title')} scroll={false}>
      <SignedIn>
        <Finder />
      </SignedIn>
    </Page>
  );
}
