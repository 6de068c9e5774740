import { useEffect } from 'react';
import { services } from '@/lib/boot/services';
import { startSync } from '@/lib/sync/engine';
import { restoreServerTime } from '@/lib/sync/serverTime';
import { useAccountStore } from '@/stores/accountStore';
import { takeReport, useSyncStore } from '@/stores/syncStore';
import { syncNow } from './syncNow';
import { useForeground } from './useForeground';

export function useSyncUpkeep(): void {
  const accountId = useAccountStore((state) => state.me?.id);

  // At launch this comes before there is an engine, which then starts with a sync of its own.
  useForeground(syncNow);

  useEffect(() => void restoreServerTime(services()), []);

  useEffect(() => {
    if (!accountId) return;
    const engine = startSync(services(), takeReport);
    useSyncStore.setState({ engine });
    return () => {
      engine.stop();
      useSyncStore.setState(useSyncStore.getInitialState());
    };
  }, [accountId]);
}
