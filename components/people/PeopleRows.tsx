import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFetched } from '@/hooks/useFetched';
import { useLive } from '@/hooks/useLive';
import { readFriendCounts, refreshFriends } from '@/lib/people/follows';
import { useAccountStore } from '@/stores/accountStore';
import { Counts } from './Counts';

/** The friends' part of Profile. */
export function PeopleRows() {
  const { t } = useTranslation();
  const signedIn = useAccountStore(({ status }) => status === 'signedIn');
  const counts = useLive(readFriendCounts, ['friends']).data;
  useFetched(useIsFocused() ? refreshFriends : null);

  const cells = (['followers', 'following'] as const).map((side) => ({
    label: t(`people.counts.${side}`),
    count: counts?.[side],
    onPress: () => router.navigate({ pathname: '/people', params: { side } }),
  }));
  return (
    <Section title={t('people.title')}>
      <RowGroup>
        {signedIn && <Counts cells={cells} />}
        <Row icon="person-add" title={t('people.find.title')} onPress={() => router.navigate('/people/find')} />
        {signedIn && (
          <Row icon="eye" title={t('people.discovery.title')} onPress={() => router.navigate('/settings/discovery')} />
        )}
        {signedIn && (
          <Row icon="ban" title={t('people.blocked.title')} onPress={() => router.navigate('/settings/blocked')} />
        )}
      </RowGroup>
    </Section>
  );
}
