import { refreshInbox } from '@/lib/inbox/cache';
import { refreshFriends } from '@/lib/people/follows';
import { refreshReactionsToMine } from '@/lib/people/reactions';
import type { Services } from '@/lib/services';
import { useInboxStore } from '@/stores/inboxStore';

/** Refreshes the Inbox, and then whatever else its news has put out of date. */
export async function checkInbox(services: Services): Promise<void> {
  const arrived = await refreshInbox(services, useInboxStore.getState().sizes);
  await Promise.allSettled([
    arrived.includes('follower') && refreshFriends(services),
    arrived.includes('reaction') && refreshReactionsToMine(services),
  ]);
}
