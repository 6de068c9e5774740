import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { isUnreachable } from '@/lib/base/errors';
import { services } from '@/lib/boot/services';
import { push } from '@/lib/device/push';
import type { PushToken } from '@/lib/device/pushPort';
import { registerPush, subjectOfPush, unregisterPush } from '@/lib/inbox/pushes';
import { useAccountStore } from '@/stores/accountStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { checkPushPermission, usePushStore } from '@/stores/pushStore';
import { checkInbox } from './checkInbox';
import { openReview } from './openReview';
import { useForeground, useIsInFront } from './useForeground';

const warnUnlessOffline = (error: unknown) => isUnreachable(error) || console.warn(error);

function onArrival() {
  if (services().identity.accountId) checkInbox(services()).catch(warnUnlessOffline);
}

function onTap(data: Record<string, unknown>) {
  const subject = subjectOfPush(data, services().identity.accountId);
  onArrival();
  if (subject?.screen === 'review') openReview(subject.id);
  else if (subject?.screen === 'person') router.push({ pathname: '/people/[id]', params: { id: subject.id } });
  else router.navigate('/inbox');
}

/** Keeps this phone's token with whoever is signed in and with nobody else, and opens the pushes that are tapped. */
export function usePushUpkeep(): void {
  const accountId = useAccountStore((state) => state.me?.id);
  const permission = usePushStore((state) => state.permission);
  const online = useConnectionStore((state) => state.online);
  const inFront = useIsInFront();
  const [token, setToken] = useState<PushToken | null>(null);
  const registered = useRef<string | null>(null);

  useForeground(checkPushPermission);
  useEffect(() => push.listen({ onArrival, onTap, onNewToken: setToken }), []);

  useEffect(() => {
    if (!accountId) push.clearShown().catch(console.warn);
    else if (permission === 'granted' && inFront && !token) push.token().then(setToken, console.warn);
  }, [accountId, permission, inFront, token]);

  // A failure is tried again when the connection or the app comes back.
  useEffect(() => {
    const registration = accountId && token ? `${accountId} ${token.value}` : null;
    if (!accountId) {
      registered.current = null;
      unregisterPush(services()).catch(warnUnlessOffline);
    } else if (token && registration !== registered.current) {
      registered.current = registration;
      registerPush(services(), token).catch((error) => {
        registered.current = null;
        warnUnlessOffline(error);
      });
    }
  }, [accountId, token, online, inFront]);
}
