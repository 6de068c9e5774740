import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useLatest } from './useLatest';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export const useIsInFront = (): boolean =>
  useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');

/** Calls back on mounting, and each time the app returns to the front. */
export function useForeground(callback: () => unknown): void {
  const latest = useLatest(callback);
  const inFront = useIsInFront();
  useEffect(() => {
    if (inFront) latest.current();
  }, [inFront, latest]);
}
