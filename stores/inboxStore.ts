import { create } from 'zustand';
import type { SectionName } from '@/lib/inbox/sections';

interface InboxState {
  /** How many cards or rows each section shows. They start few, so that all four are within a short scroll. */
  sizes: Record<SectionName, number>;
}

export const useInboxStore = create<InboxState>(() => ({
  sizes: { recommendation: 5, follower: 3, reaction: 4, suggestedFriend: 3 },
}));

export const growSection = (name: SectionName, by: number): void =>
  useInboxStore.setState(({ sizes }) => ({ sizes: { ...sizes, [name]: sizes[name] + by } }));
