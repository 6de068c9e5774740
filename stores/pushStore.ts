import { create } from 'zustand';
import { push } from '@/lib/device/push';
import type { PushPermission } from '@/lib/device/pushPort';
import { t } from '@/locales';
import { confirm, offerSettings } from './promptStore';

interface PushState {
  /** Null until the system has been asked what it allows. */
  permission: PushPermission | null;
}

export const usePushStore = create<PushState>(() => ({ permission: null }));

async function record(answer: Promise<PushPermission>): Promise<PushPermission> {
  const permission = await answer.catch(() => 'unavailable' as const);
  usePushStore.setState({ permission });
  return permission;
}

export const checkPushPermission = (): Promise<PushPermission> => record(push.permission());

/** Explains, then lets the system ask. Once the system will not ask again, it offers the phone's settings. */
export async function askForPushes(): Promise<void> {
  const permission = await checkPushPermission();
  if (permission === 'denied') return offerSettings(t('inbox.push.offTitle'), t('inbox.push.off'));
  const explanation = {
    title: t('inbox.push.title'),
    body: t('inbox.push.why'),
    action: t('common.continue'),
    dismissLabel: t('common.notNow'),
  };
  if (permission === 'undetermined' && (await confirm(explanation))) await record(push.requestPermission());
}
