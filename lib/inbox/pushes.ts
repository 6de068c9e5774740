import { createLane } from '@/lib/base/async';
import { isId } from '@/lib/base/ids';
import type { PushToken } from '@/lib/device/pushPort';
import { invoke, needRemote, rpc } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';

/** Asks the server to send the pushes that are due. Nothing waits for it: what it misses goes with the next nudge. */
export function nudgePushes({ remote, identity }: Services): void {
  if (remote && identity.accountId) invoke(remote, 'send-pushes').catch(() => undefined);
}

// The token that the server may hold for this phone. It is kept until the server has confirmed forgetting it.
const TOKEN_KEY = 'push.token';

// A registration still on its way must not overtake the sign-out that follows it.
const inTurn = createLane();

async function forgetToken(services: Services, except?: string): Promise<void> {
  const token = await services.keyValue.getItem(TOKEN_KEY);
  if (!token || token === except) return;
  await rpc(needRemote(services), 'forget_push_token', { device_token: token });
  await services.keyValue.removeItem(TOKEN_KEY);
}

export const registerPush = (services: Services, token: PushToken): Promise<void> =>
  inTurn(async () => {
    if (!services.identity.accountId) return;
    await forgetToken(services, token.value);
    await services.keyValue.setItem(TOKEN_KEY, token.value);
    await invoke(needRemote(services), 'register-push', token);
  });

/** It needs no login, so after a sign-out offline it can be called again once the server is in reach. */
export const unregisterPush = (services: Services): Promise<void> => inTurn(() => forgetToken(services));

const SCREENS = { friendPost: 'review', reaction: 'review', follower: 'person', recommendation: 'inbox' } as const;

interface PushSubject {
  screen: (typeof SCREENS)[keyof typeof SCREENS];
  id: string;
}

/** What a tapped push is about. Null for one that was meant for another account, or that this release cannot read. */
export function subjectOfPush(data: Record<string, unknown>, accountId: string | null): PushSubject | null {
  const screen = Object.entries(SCREENS).find(([kind]) => kind === data.kind)?.[1];
  return screen && accountId && data.userId === accountId && isId(data.subjectId)
    ? { screen, id: data.subjectId }
    : null;
}
