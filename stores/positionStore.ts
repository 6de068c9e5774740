import { create } from 'zustand';
import type { LatLng } from '@/lib/base/types';
import { locationPermission, requestLocationPermission, type LocationPermission } from '@/lib/device/location';
import { t } from '@/locales';
import { confirm, offerSettings } from './promptStore';

interface PositionState {
  /** Null until the system has been asked what it allows. */
  permission: LocationPermission | null;
  fix: LatLng | null;
}

export const usePositionStore = create<PositionState>(() => ({ permission: null, fix: null }));

export const useFix = (): LatLng | null => usePositionStore((state) => state.fix);

export const setFix = (fix: LatLng | null): void => usePositionStore.setState({ fix });

async function record(answer: Promise<LocationPermission>): Promise<boolean> {
  const permission = await answer.catch(() => 'denied' as const);
  usePositionStore.setState(({ fix }) => ({ permission, fix: permission === 'granted' ? fix : null }));
  return permission === 'granted';
}

export const checkLocationPermission = (): Promise<boolean> => record(locationPermission());

/** Explains, then lets the system ask. Resolves to whether location is allowed: the fix itself follows in the store. */
export async function askForLocation(): Promise<boolean> {
  if (await checkLocationPermission()) return true;
  const firstTime = usePositionStore.getState().permission === 'undetermined';
  const explanation = {
    title: t('common.location.title'),
    body: t('common.location.why'),
    action: t('common.continue'),
    dismissLabel: t('common.notNow'),
  };
  if (firstTime && !(await confirm(explanation))) return false;
  if (await record(requestLocationPermission())) return true;
  if (!firstTime) await offerSettings(t('common.location.offTitle'), t('common.location.off'));
  return false;
}
