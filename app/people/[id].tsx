import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { FriendProfile } from '@/components/people/FriendProfile';
import { Page } from '@/components/ui/Page';
import { useAccountStore } from '@/stores/accountStore';

export default function FriendProfileRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useAccountStore((state) => state.me);
  if (me) return id === me.id ? <Redirect href="/profile" /> : <FriendProfile key={id} id={id} />;
  return (
    <Page title={t('people.profile.title')}>
      <SignInPrompt title={t('people.signIn.title')} body={t('people.signIn.body')} />
    </Page>
  );
}
