import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NearbyTab } from '@/components/map/NearbyTab';
import { FriendsWall } from '@/components/people/FriendsWall';
import { IconButton } from '@/components/ui/IconButton';
import { TabPage } from '@/components/ui/TabPage';
import { Toolbar } from '@/components/ui/Toolbar';
import { TopTabs } from '@/components/ui/TopTabs';
import { VerdictChips } from '@/components/ui/VerdictChips';
import { MyMeals } from '@/components/wall/MyMeals';
import { useLive } from '@/hooks/useLive';
import { dotted } from '@/lib/base/text';
import type { VerdictFilter } from '@/lib/base/types';
import { readTally } from '@/lib/reviews/stats';

const TABS = ['mine', 'friends', 'nearby'] as const;

export default function HomeRoute() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('mine');
  const [filter, setFilter] = useState<VerdictFilter>('all');
  const { gem = 0, disappointment = 0 } = useLive(readTally, ['reviews']).data ?? {};
  const meals = gem + disappointment;
  const counts = dotted(t('journal.counts.meal', { count: meals }), t('journal.counts.gem', { count: gem }));

  return (
    <TabPage
      title={t('common.appName')}
      caption={meals > 0 ? counts : t('journal.tagline')}
      actions={
        <>
          <IconButton
            icon="search"
            label={t('journal.search.title')}
            onPress={() => router.navigate('/journal/search')}
          />
          <IconButton icon="map-outline" label={t('journal.map')} onPress={() => router.navigate('/map')} />
        </>
      }
    >
      <TopTabs
        tabs={TABS.map((value) => ({ value, label: t(`journal.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <Toolbar>
        <VerdictChips value={filter} onChange={setFilter} />
      </Toolbar>
      {tab === 'mine' && <MyMeals filter={filter} hasMeals={meals > 0} onShowAll={() => setFilter('all')} />}
      {tab === 'friends' && <FriendsWall filter={filter} />}
      {tab === 'nearby' && <NearbyTab filter={filter} />}
    </TabPage>
  );
}
