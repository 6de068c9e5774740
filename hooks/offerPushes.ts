import { services } from '@/lib/boot/services';
import { askForPushes, checkPushPermission } from '@/stores/pushStore';

const OFFERED_KEY = 'push.offered';

async function offerOnce(): Promise<void> {
  const { keyValue } = services();
  if ((await keyValue.getItem(OFFERED_KEY)) || (await checkPushPermission()) !== 'undetermined') return;
  await keyValue.setItem(OFFERED_KEY, 'yes');
  await askForPushes();
}

let offering: Promise<void> | null = null;

/** For a moment when pushes have gained a use, such as a first follow. It asks once on a phone, and never rejects. */
export const offerPushes = (): Promise<void> =>
  (offering ??= offerOnce()
    .catch(console.warn)
    .finally(() => (offering = null)));
