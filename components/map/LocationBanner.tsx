import { useTranslation } from 'react-i18next';
import { Strip } from '@/components/ui/Strip';
import { openSystemSettings } from '@/lib/device/systemSettings';
import { askForLocation, usePositionStore } from '@/stores/positionStore';

/** A browser has no settings to open, so there the user is told where to find them. */
export const openLocationSettings = openSystemSettings ?? askForLocation;

export function LocationBanner() {
  const { t } = useTranslation();
  const permission = usePositionStore((state) => state.permission);
  if (permission === null || permission === 'granted') return null;
  // The system's settings have no switch for a permission that was never asked for.
  const action =
    permission === 'undetermined'
      ? { label: t('map.turnOn'), onPress: askForLocation }
      : { label: t('common.openSettings'), onPress: openLocationSettings };
  return <Strip icon="navigate-outline" text={t('map.locationOff')} action={action} />;
}
