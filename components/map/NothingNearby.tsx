import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Scroller } from '@/components/ui/Scroller';
import { logMeal } from '@/hooks/composing';
import { useLive } from '@/hooks/useLive';
import type { LatLng } from '@/lib/base/types';
import { NEARBY_KILOMETRES as kilometres, readClosestPlace } from '@/lib/map/nearby';
import { formatDistance } from '@/lib/places/distance';
import { SUMMARY_TABLES } from '@/lib/reviews/placeSummaries';

interface Props {
  fix: LatLng;
}

export function NothingNearby({ fix }: Props) {
  const { t } = useTranslation();
  const live = useLive(readClosestPlace, SUMMARY_TABLES, fix);
  const title = t('map.nearby.nothing.title', { kilometres });
  return (
    <Scroller>
      <Loaded live={live}>
        {(closest) =>
          closest ? (
            <Notice
              icon="walk"
              title={title}
              body={t('map.nearby.nothing.closest', { name: closest.name, distance: formatDistance(closest.metres) })}
            >
              <Button
                label={t('map.showPlace')}
                onPress={() => router.push({ pathname: '/map', params: { place: closest.id } })}
              />
            </Notice>
          ) : (
            <Notice icon="walk" title={title} body={t('map.nearby.nothing.body')}>
              <Button label={t('map.nearby.nothing.log')} onPress={logMeal} />
            </Notice>
          )
        }
      </Loaded>
    </Scroller>
  );
}
