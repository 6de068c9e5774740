import { useTranslation } from 'react-i18next';
import { DiscoveryForm } from '@/components/people/DiscoveryForm';
import { SignedIn } from '@/components/people/SignedIn';
import { Loaded } from '@/components/ui/Loaded';
import { Page } from '@/components/ui/Page';
import { Scroller } from '@/components/ui/Scroller';
import { useFetched } from '@/hooks/useFetched';
import { fetchDiscovery } from '@/lib/people/discovery';

export default function DiscoveryRoute() {
  const { t } = useTranslation();
  const discovery = useFetched(fetchDiscovery);
  return (
    <Page title={t('people.discovery.title')} scroll={false}>
      <SignedIn>
        <Scroller>
          <Loaded live={discovery}>{(opened) => <DiscoveryForm opened={opened} />}</Loaded>
        </Scroller>
      </SignedIn>
    </Page>
  );
}
