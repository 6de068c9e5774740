import { useEffect, useRef } from 'react';
import { watchFix } from '@/lib/device/watchFix';
import { checkLocationPermission, setFix, usePositionStore } from '@/stores/positionStore';
import { useForeground, useIsInFront } from './useForeground';

// After this long away the user may be anywhere, and the old fix would pin a new place in the wrong street.
const FIX_LASTS_MS = 5 * 60_000;

/** Follows the user while the app is in front and allowed to. */
export function usePositionUpkeep(): void {
  const inFront = useIsInFront();
  const allowed = usePositionStore((state) => state.permission === 'granted');
  const watchedUntil = useRef(0);
  useForeground(checkLocationPermission);

  useEffect(() => {
    if (!inFront || !allowed) return;
    if (Date.now() - watchedUntil.current > FIX_LASTS_MS) setFix(null);
    // It fails when location is switched off for the whole phone. Screens then say that there is no fix.
    const watching = watchFix(setFix).catch(() => null);
    return () => {
      watchedUntil.current = Date.now();
      void watching.then((stop) => stop?.());
    };
  }, [inFront, allowed]);
}
