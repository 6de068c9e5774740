import type { Instant } from '@/lib/base/types';
import type { Services } from '@/lib/services';

const OFFSET_KEY = 'sync.serverOffset';

/** So that edits made after an offline launch are still stamped on the server's clock. */
export async function restoreServerTime({ clock, keyValue }: Services): Promise<void> {
  clock.serverOffset = Number(await keyValue.getItem(OFFSET_KEY)) || clock.serverOffset;
}

/** The server read its clock between asking and hearing. An offset that agrees with that is left as it is. */
export async function learnServerTime({ clock, keyValue }: Services, askedAt: Instant, serverNow: Instant) {
  const [least, most] = [serverNow - clock.now(), serverNow - askedAt];
  if (clock.serverOffset >= least && clock.serverOffset <= most) return;
  clock.serverOffset = Math.round((least + most) / 2);
  await keyValue.setItem(OFFSET_KEY, String(clock.serverOffset)).catch(() => undefined);
}
