import { useMemo, useState } from 'react';
import { readRecipients, RECIPIENT_TABLES, type Recipient } from '@/lib/inbox/recipients';
import { refreshSentPlaces } from '@/lib/inbox/sentPlaces';
import { refreshFriends } from '@/lib/people/follows';
import type { Services } from '@/lib/services';
import { useAccountStore } from '@/stores/accountStore';
import { useFetched } from './useFetched';
import { useLive, type Live } from './useLive';

const refresh = (services: Services, placeIds: string[]) =>
  Promise.all([refreshFriends(services), refreshSentPlaces(services, placeIds)]);

/** They keep the order they first showed in, so that a late answer from the server moves nobody under a finger. */
export function useRecipients(placeIds: string[]): Live<Recipient[]> {
  const accountId = useAccountStore((state) => state.me?.id ?? null);
  const fetched = useFetched(refresh, placeIds);
  const kept = useLive(readRecipients, RECIPIENT_TABLES, accountId, placeIds);
  const [ranks, setRanks] = useState<Map<string, number>>();
  if (!ranks && kept.data?.length) setRanks(new Map(kept.data.map(({ id }, rank) => [id, rank])));

  return useMemo(() => {
    // Only the server can say that the user has no friends.
    if (kept.data?.length === 0 && !fetched.data) return { ...fetched, data: undefined };
    const rankOf = ({ id }: Recipient) => ranks?.get(id) ?? ranks?.size ?? 0;
    return { ...kept, data: kept.data && [...kept.data].sort((a, b) => rankOf(a) - rankOf(b)) };
  }, [kept, fetched, ranks]);
}
