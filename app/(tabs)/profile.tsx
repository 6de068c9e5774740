import { useTranslation } from 'react-i18next';
import { AccountHeader } from '@/components/account/AccountHeader';
import { AccountRows } from '@/components/account/AccountRows';
import { PeopleRows } from '@/components/people/PeopleRows';
import { JournalStats } from '@/components/profile/JournalStats';
import { SettingsRows } from '@/components/profile/SettingsRows';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { Scroller } from '@/components/ui/Scroller';
import { TabPage } from '@/components/ui/TabPage';

export default function ProfileRoute() {
  const { t } = useTranslation();
  return (
    <TabPage title={t('profile.title')}>
      <Scroller>
        <AccountHeader />
        <SyncStatusCard />
        <JournalStats />
        <PeopleRows />
        <SettingsRows />
        <AccountRows />
      </Scroller>
    </TabPage>
  );
}
