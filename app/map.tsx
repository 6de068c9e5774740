import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LocationBanner } from '@/components/map/LocationBanner';
import { PlacesMap } from '@/components/map/PlacesMap';
import { Loaded } from '@/components/ui/Loaded';
import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLive } from '@/hooks/useLive';
import { readMapContents } from '@/lib/map/pins';
import { SUMMARY_TABLES } from '@/lib/reviews/placeSummaries';

export default function MapScreen() {
  const { t } = useTranslation();
  const { list, place } = useLocalSearchParams<{ list?: string; place?: string }>();
  const live = useLive(readMapContents, SUMMARY_TABLES, place);
  return (
    <Page title={t('map.title')} scroll={false} top={<LocationBanner />}>
      <Loaded padded live={live} skeleton={<Skeleton count={1} height={480} />}>
        {(contents) => <PlacesMap {...contents} listId={list} placeId={place} />}
      </Loaded>
    </Page>
  );
}
