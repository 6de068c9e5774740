import { useIsFocused } from 'expo-router';
import { services } from '@/lib/boot/services';
import { CARDS_A_PAGE, fetchOlderItems } from '@/lib/inbox/cache';
import { INBOX_TABLES, readInbox, type SectionName } from '@/lib/inbox/sections';
import { growSection, useInboxStore } from '@/stores/inboxStore';
import { checkInbox } from './checkInbox';
import { useFetched } from './useFetched';
import { useIsInFront } from './useForeground';
import { useLive } from './useLive';

/** The phone's copy of the Inbox, refreshed each time that it comes into view. */
export function useInbox() {
  const focused = useIsFocused();
  const inView = useIsInFront() && focused;
  const sizes = useInboxStore((state) => state.sizes);
  return { inView, inbox: useLive(readInbox, INBOX_TABLES, sizes), refresh: useFetched(inView ? checkInbox : null) };
}

/** What the phone holds shows at once. Being offline is a failure only if that was nothing. */
export async function showMoreOf(name: SectionName, showing: number): Promise<void> {
  growSection(name, CARDS_A_PAGE);
  if (name === 'suggestedFriend') return;
  await fetchOlderItems(services(), name).catch(async (error) => {
    const inbox = await readInbox(services().db, useInboxStore.getState().sizes);
    if (inbox[name].shown.length <= showing) throw error;
  });
}
