import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { keepLoginFresh, onLoginDropped } from '@/lib/account/login';
import { isUnreachable } from '@/lib/base/errors';
import { checkAccount, noticeLostLogin } from '@/lib/boot/accountCheck';
import { services } from '@/lib/boot/services';
import { t } from '@/locales';
import { useConnectionStore } from '@/stores/connectionStore';
import { snack } from '@/stores/promptStore';
import { useSyncStore } from '@/stores/syncStore';
import { announceDeletionElsewhere } from './accountPrompts';
import { useIsInFront } from './useForeground';

async function catchUp() {
  try {
    if (await checkAccount(services())) await announceDeletionElsewhere();
  } catch (error) {
    if (!isUnreachable(error)) console.warn(error);
  }
}

async function sayIfSignedOut() {
  if (await noticeLostLogin(services()).catch(console.warn)) snack(t('account.signOut.lapsed'));
}

export function useAccountUpkeep(): void {
  const inFront = useIsInFront();
  const online = useConnectionStore((state) => state.online);
  const syncRefused = useSyncStore((state) => state.report?.obstacle === 'trouble');
  // A deleted account's journal gets new ids, which must not happen under a meal that is open in the editor.
  const editing = usePathname().startsWith('/compose');

  useEffect(() => services().remote?.onReachable((online) => useConnectionStore.setState({ online })), []);
  useEffect(() => onLoginDropped(services(), sayIfSignedOut), []);
  useEffect(() => (inFront ? keepLoginFresh(services()) : undefined), [inFront]);
  useEffect(() => {
    if (inFront && !editing) void catchUp();
  }, [inFront, editing, online, syncRefused]);
}
