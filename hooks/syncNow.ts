import { services } from '@/lib/boot/services';
import { retryFailed } from '@/lib/sync/control';
import { useSyncStore } from '@/stores/syncStore';

/** For pull-to-refresh. It never throws, and does nothing while signed out. */
export async function syncNow(): Promise<void> {
  await useSyncStore.getState().engine?.syncNow();
}

/** Also sends what has failed or is waiting out a refusal. */
export async function retrySync(): Promise<void> {
  await retryFailed(services());
  await syncNow();
}
