import { create } from 'zustand';
import type { SectionName } from '@/lib/inbox/sections';
import type { Outgoing } from '@/lib/inbox/sending';

interface InboxState {
  /** How many cards or rows each section shows. They start few, so that all four are within a short scroll. */
  sizes: Record<SectionName, number>;
  /** The last recommendation that reached nobody. */
  refused: Outgoing | null;
}

export const useInboxStore = create<InboxState>(() => ({
  sizes: { recommendation: 5, follower: 3, reaction: 4, suggestedFriend: 3 },
  refused: null,
}));

export const growSection = (name: SectionName, by: number): void =>
  useInboxStore.setState(({ sizes }) => ({ sizes: { ...sizes, [name]: sizes[name] + by } }));

/** Trying the same place again starts with the message that did not get through. */
export function takeRefusedMessage(places: readonly { id: string }[]): string {
  const { refused } = useInboxStore.getState();
  if (!refused || !places.some(({ id }) => id === refused.places[0].id)) return '';
  useInboxStore.setState({ refused: null });
  return refused.message;
}

export const resetInbox = (): void => useInboxStore.setState(useInboxStore.getInitialState());
