import { useEffect } from 'react';
import { unsentMarks } from '@/lib/inbox/marks';
import { unsentPrefs } from '@/lib/inbox/prefs';
import { unsentRecommendations } from '@/lib/inbox/sending';
import { refreshSentPlaces } from '@/lib/inbox/sentPlaces';
import { useAccountStore } from '@/stores/accountStore';
import { resetInbox } from '@/stores/inboxStore';
import { checkInbox } from './checkInbox';
import { useDeliveryNews } from './useDeliveryNews';
import { useFetched } from './useFetched';
import { useIsInFront } from './useForeground';
import { usePushUpkeep } from './usePushUpkeep';
import { useUnsentUpkeep } from './useUnsentUpkeep';

// Without pushes, this is what lights the dot while the app stays open.
const CHECK_EVERY_MS = 60_000;

export function useInboxUpkeep(): void {
  useUnsentUpkeep(unsentRecommendations);
  useUnsentUpkeep(unsentMarks);
  useUnsentUpkeep(unsentPrefs);
  useDeliveryNews();
  usePushUpkeep();
  useFetched(refreshSentPlaces);

  const accountId = useAccountStore((state) => state.me?.id);
  useEffect(() => resetInbox, [accountId]);

  const { reload } = useFetched(useIsInFront() ? checkInbox : null);
  useEffect(() => {
    const timer = setInterval(reload, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [reload]);
}
