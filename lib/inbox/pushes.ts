import { invoke } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';

/** Asks the server to send the pushes that are due. Nothing waits for it: what it misses goes with the next nudge. */
export function nudgePushes({ remote, identity }: Services): void {
  if (remote && identity.accountId) invoke(remote, 'send-pushes').catch(() => undefined);
}
