import { useEffect, useReducer } from 'react';
import { avatarUri } from '@/lib/account/avatars';
import { createLane } from '@/lib/base/async';
import { services } from '@/lib/boot/services';
import { useAccountStore } from '@/stores/accountStore';
import { useConnectionStore } from '@/stores/connectionStore';

// One at a time, so that a wall full of one friend's meals fetches their avatar once.
const inTurn = createLane();
const found = new Map<string, string | null>();

// Signing out removes the files.
useAccountStore.subscribe(({ me }) => me ?? found.clear());

/** Null until the picture is here. One that could not be fetched is tried again when the network returns. */
export function useAvatarUri(avatarKey: string | null): string | null {
  const online = useConnectionStore((state) => state.online);
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!avatarKey || found.has(avatarKey)) return;
    inTurn(async () => found.set(avatarKey, await avatarUri(services(), avatarKey))).then(redraw, () => undefined);
  }, [avatarKey, online]);

  return (avatarKey && found.get(avatarKey)) ?? null;
}
