import { useTranslation } from 'react-i18next';
import { TallyRow } from '@/components/profile/TallyRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { logMeal } from '@/hooks/composing';
import { useLive } from '@/hooks/useLive';
import { readPlaceTallies } from '@/lib/reviews/stats';

export default function VisitedPlacesRoute() {
  const { t } = useTranslation();
  const live = useLive(readPlaceTallies, ['reviews', 'places']);
  return (
    <Page title={t('journal.places.title')} scroll={false}>
      <Loaded padded live={live}>
        {(places) => (
          <PagedList
            data={places}
            renderItem={({ item }) => (
              <Card flush>
                <TallyRow place={item} />
              </Card>
            )}
            ListEmptyComponent={
              <Notice icon="location" title={t('journal.places.noneTitle')} body={t('journal.places.noneBody')}>
                <Button icon="add" label={t('compose.title')} onPress={logMeal} />
              </Notice>
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
