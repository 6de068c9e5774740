import { readUnreadCount, UNREAD_TABLES } from '@/lib/inbox/sections';
import { useAccountStore } from '@/stores/accountStore';
import { useLive } from './useLive';

export function useUnreadCount(): number {
  const signedIn = useAccountStore((state) => state.status === 'signedIn');
  const { data = 0 } = useLive(readUnreadCount, UNREAD_TABLES);
  return signedIn ? data : 0;
}
