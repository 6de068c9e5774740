import { useEffect } from 'react';
import { createLane } from '@/lib/base/async';
import { isUnreachable } from '@/lib/base/errors';
import { services } from '@/lib/boot/services';
import { refreshSavedPlaces } from '@/lib/places/refresh';
import { useConnectionStore } from '@/stores/connectionStore';
import { useForeground } from './useForeground';

/** A sync or an import writes places many times in a row. */
const SETTLE_MS = 5000;

const inTurn = createLane();

function refresh() {
  inTurn(() => refreshSavedPlaces(services())).catch((error) => isUnreachable(error) || console.warn(error));
}

/** Keeps saved catalogue places up to date: on opening the app, on reconnecting, and after new ones arrive. */
export function usePlaceUpkeep(): void {
  useForeground(refresh);

  useEffect(() => useConnectionStore.subscribe((now, before) => now.online && !before.online && refresh()), []);

  useEffect(() => {
    let settling: ReturnType<typeof setTimeout> | undefined;
    const stop = services().db.onChange((changes) => {
      if (!changes.has('places')) return;
      clearTimeout(settling);
      settling = setTimeout(refresh, SETTLE_MS);
    });
    return () => {
      clearTimeout(settling);
      stop();
    };
  }, []);
}
