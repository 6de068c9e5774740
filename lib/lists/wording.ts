import type { Tip } from '@/lib/base/types';
import type { Listing } from '@/lib/reviews/placeSummaries';
import { t } from '@/locales';

/** "From Mara: the brisket pho". */
export const tipInWords = ({ name, message }: Tip): string =>
  message ? t('lists.tip', { name, message }) : t('lists.tipWithoutMessage', { name });

/** "In To try, from Mara", preferring a list where a friend's tip is kept. Null for a place in no list. */
export function listingInWords(lists: readonly Pick<Listing, 'name' | 'tips'>[]): string | null {
  const listing = lists.find(({ tips }) => tips.length > 0) ?? lists.at(0);
  if (!listing) return null;
  const [tip] = listing.tips;
  return tip
    ? t('lists.inListFrom', { list: listing.name, name: tip.name })
    : t('lists.inList', { list: listing.name });
}
