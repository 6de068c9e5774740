import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import type { LocationPermission } from '@/lib/device/location';
import { NEARBY_KILOMETRES as kilometres } from '@/lib/map/nearby';
import { askForLocation } from '@/stores/positionStore';
import { openLocationSettings } from './LocationBanner';

interface Props {
  permission: LocationPermission | null;
}

export function NoPosition({ permission }: Props) {
  const { t } = useTranslation();
  switch (permission) {
    case null:
      return <Skeleton height={76} />;
    case 'granted':
      return (
        <Notice icon="compass" title={t('map.nearby.finding')} body={t('map.noFix.body')}>
          <Button kind="outline" label={t('map.nearby.openMap')} onPress={() => router.push('/map')} />
        </Notice>
      );
    case 'undetermined':
      return (
        <Notice icon="navigate" title={t('map.nearby.ask.title')} body={t('map.nearby.ask.body', { kilometres })}>
          <Button label={t('map.useMyLocation')} onPress={askForLocation} />
        </Notice>
      );
    default:
      return (
        <Notice
          icon="navigate"
          color="highlight"
          title={t('map.nearby.off.title')}
          body={t('map.nearby.off.body', { kilometres })}
        >
          <Button label={t('common.openSettings')} onPress={openLocationSettings} />
        </Notice>
      );
  }
}
