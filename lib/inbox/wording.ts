import type { Person, PlaceFacts } from '@/lib/base/types';
import { t } from '@/locales';
import type { Delivery } from './sending';

/** "Mara", "Mara and Theo", "Mara and 2 others". */
export function namesInWords(people: readonly Pick<Person, 'displayName'>[]): string {
  const [first, second] = people.map(({ displayName }) => displayName);
  if (people.length === 1) return first;
  return people.length === 2
    ? t('inbox.names.two', { first, second })
    : t('inbox.names.many', { first, others: people.length - 1 });
}

/** "Pho Lantern", "3 places". */
export const placesInWords = (places: readonly Pick<PlaceFacts, 'name'>[]): string =>
  places.length === 1 ? places[0].name : t('inbox.places', { places: places.length });

/** One sentence for each friend who was refused, and one for those who were reached. */
export function deliveryInWords({ outgoing, refusals }: Delivery): { sent: string | null; refused: string[] } {
  const reached = outgoing.to.filter(({ id }) => !refusals[id]);
  return {
    sent: reached.length > 0 ? t('inbox.delivery.sent', { names: namesInWords(reached) }) : null,
    refused: outgoing.to.flatMap(({ id, displayName: name }) => {
      const reason = refusals[id];
      return reason ? [t(`inbox.delivery.refused.${reason}`, { name })] : [];
    }),
  };
}
