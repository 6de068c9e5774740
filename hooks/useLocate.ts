import { useEffect, useRef } from 'react';
import type { LatLng } from '@/lib/base/types';
import { t } from '@/locales';
import { askForLocation, usePositionStore } from '@/stores/positionStore';
import { notify } from '@/stores/promptStore';
import { useAction } from './useAction';
import { useLatest } from './useLatest';

export const FIX_PATIENCE_MS = 10_000;

const nextFix = () =>
  new Promise<LatLng | null>((resolve) => {
    const finish = (fix: LatLng | null) => {
      clearTimeout(timer);
      stopWaiting();
      resolve(fix);
    };
    const timer = setTimeout(() => finish(null), FIX_PATIENCE_MS);
    const stopWaiting = usePositionStore.subscribe(({ fix }) => fix && finish(fix));
  });

/** Asks for location if need be, and waits for a fix. Says so when none comes. */
export function useLocate(onFix: (fix: LatLng) => void): [locate: () => Promise<void>, busy: boolean] {
  const latest = useLatest(onFix);
  const shown = useRef(false);
  useEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);

  return useAction(async () => {
    if (!(await askForLocation())) return;
    const fix = usePositionStore.getState().fix ?? (await nextFix());
    if (!shown.current) return;
    if (fix) latest.current(fix);
    else void notify(t('map.noFix.title'), t('map.noFix.body'));
  });
}
