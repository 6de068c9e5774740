import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Toolbar } from '@/components/ui/Toolbar';
import { VerdictChips } from '@/components/ui/VerdictChips';
import { MealList } from '@/components/wall/MealList';
import { logMeal } from '@/hooks/composing';
import { useLive } from '@/hooks/useLive';
import { monthName } from '@/lib/base/dates';
import type { VerdictFilter } from '@/lib/base/types';
import { readPlace } from '@/lib/places/records';

export default function MealsRoute() {
  const { t } = useTranslation();
  const {
    verdict: first = 'all',
    month,
    placeId = '',
  } = useLocalSearchParams<{ verdict?: VerdictFilter; month?: string; placeId?: string }>();
  const [verdict, setVerdict] = useState(first);
  const place = useLive(readPlace, ['places'], placeId).data ?? undefined;
  return (
    <Page title={place?.name ?? (month ? monthName(month) : t('journal.meals.title'))} scroll={false}>
      <Toolbar>
        <VerdictChips value={verdict} onChange={setVerdict} />
      </Toolbar>
      <MealList
        query={{ verdict, month, placeId }}
        empty={() => (
          <Notice icon="restaurant" title={t('journal.meals.noneTitle')} body={t('journal.meals.noneBody')}>
            <Button icon="add" label={t('compose.title')} onPress={() => logMeal(place)} />
          </Notice>
        )}
      />
    </Page>
  );
}
