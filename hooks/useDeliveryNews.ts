import { useEffect } from 'react';
import { services } from '@/lib/boot/services';
import { forgetDelivery, readNextDelivery, type Delivery } from '@/lib/inbox/sending';
import { deliveryInWords, placesInWords } from '@/lib/inbox/wording';
import { t } from '@/locales';
import { useInboxStore } from '@/stores/inboxStore';
import { notify, snack } from '@/stores/promptStore';
import { useLatest } from './useLatest';
import { useLive } from './useLive';

async function tell(delivery: Delivery): Promise<void> {
  const { sent, refused } = deliveryInWords(delivery);
  const what = placesInWords(delivery.outgoing.places);
  if (!sent) useInboxStore.setState({ refused: delivery.outgoing });
  if (sent && refused.length === 0) snack(sent);
  else if (sent) await notify(t('inbox.delivery.partly', { what }), [...refused, `${sent}.`].join('\n\n'));
  else await notify(t('inbox.delivery.none', { what }), refused.join('\n\n'));
  await forgetDelivery(services(), delivery.id);
}

/** Says how each recommendation fared, whether it left at once or after days offline. */
export function useDeliveryNews(): void {
  const { data } = useLive(readNextDelivery, ['deliveries']);
  const delivery = useLatest(data);
  useEffect(() => {
    if (delivery.current) tell(delivery.current).catch(console.warn);
  }, [data?.id, delivery]);
}
