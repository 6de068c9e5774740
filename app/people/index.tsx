import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FriendList } from '@/components/people/FriendList';
import { SignedIn } from '@/components/people/SignedIn';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { TopTabs } from '@/components/ui/TopTabs';

const SIDES = ['followers', 'following'] as const;

export default function FriendsRoute() {
  const { t } = useTranslation();
  const side = useLocalSearchParams().side === 'following' ? 'following' : 'followers';
  const tabs = SIDES.map((value) => ({ value, label: t(`people.counts.${value}`) }));
  return (
    <Page
      title={t('people.title')}
      scroll={false}
      actions={
        <IconButton
          bare
          icon="person-add-outline"
          label={t('people.find.title')}
          onPress={() => router.navigate('/people/find')}
        />
      }
    >
      <SignedIn>
        <TopTabs tabs={tabs} value={side} onChange={(chosen) => router.setParams({ side: chosen })} />
        <FriendList key={side} circle={side} />
      </SignedIn>
    </Page>
  );
}
