import { useEffect } from 'react';
import { AppState } from 'react-native';
import { services } from '@/lib/boot/services';
import type { UnsentQueue } from '@/lib/inbox/unsent';
import { waitAfter } from '@/lib/sync/backoff';
import { useAccountStore } from '@/stores/accountStore';
import { useConnectionStore } from '@/stores/connectionStore';

const LONGEST_WAIT_MS = 30_000;

/** Sends a queue's actions as they are taken, and keeps trying for as long as any is left. */
export function useUnsentUpkeep<T>(queue: UnsentQueue<T>): void {
  const accountId = useAccountStore((state) => state.me?.id);

  useEffect(() => {
    if (!accountId) return;
    let failures = 0;
    let stopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function send() {
      clearTimeout(timer);
      queue.flush(services()).then(
        () => (failures = 0),
        () => {
          clearTimeout(timer);
          if (!stopped) timer = setTimeout(send, Math.min(LONGEST_WAIT_MS, waitAfter(++failures)));
        },
      );
    }

    send();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && send());
    const stopWatchingQueue = services().db.onChange(
      (changes) => changes.get('unsentActions')?.has(queue.kind) && send(),
    );
    const stopWatchingConnection = useConnectionStore.subscribe(
      (now, before) => now.online && !before.online && send(),
    );
    return () => {
      stopped = true;
      clearTimeout(timer);
      foreground.remove();
      stopWatchingQueue();
      stopWatchingConnection();
    };
  }, [accountId, queue]);
}
