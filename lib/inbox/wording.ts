import { clip, lengthOf } from '@/lib/base/text';
import type { Person, PlaceFacts } from '@/lib/base/types';
import { t } from '@/locales';
import type { Delivery } from './sending';

const LONGEST_NAME = 20;

/** For a name inside a sentence, which a very long one would push out of sight. */
export const shortName = ({ displayName }: Pick<Person, 'displayName'>): string =>
  lengthOf(displayName) > LONGEST_NAME ? `${clip(displayName, LONGEST_NAME - 2).trimEnd()}…` : displayName;

/** "Mara", "Mara and Theo", "Mara and 2 others". */
export function namesInWords(people: readonly Pick<Person, 'displayName'>[]): string {
  const [first, second] = people.map(shortName);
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

/** "3 new", "99+ new", and null for none. */
export const unreadInWords = (count: number): string | null =>
  count > 0 ? t('inbox.new', { number: count > 99 ? '99+' : count }) : null;
