import { dotted } from '@/lib/base/text';
import { listingInWords } from '@/lib/lists/wording';
import type { FriendPlace } from '@/lib/people/verdicts';
import { t } from '@/locales';
import { tallyKinds, type Pin, type Standing } from './pins';

const spoken = (...parts: (string | null | false)[]) => parts.filter(Boolean).join(', ');

/** "Little Olive Kitchen, Gem". */
export const pinInWords = ({ place, verdict, lists }: Standing): string =>
  spoken(
    place.name,
    verdict ? t(`common.verdict.${verdict}`) : listingInWords(lists),
    place.closedPermanently && t('places.state.closedPermanently'),
  );

/** "12 places, 7 gems, 1 disappointment". */
export function clusterInWords(pins: readonly Pin[]): string {
  const { gem, disappointment } = tallyKinds(pins);
  return spoken(
    t('map.cluster', { count: pins.length }),
    gem > 0 && t('map.tally.gem', { count: gem }),
    disappointment > 0 && t('map.tally.disappointment', { count: disappointment }),
  );
}

/** Fits a cluster's disc: "999", "1.2k", "34k". */
export const shortCount = (count: number): string =>
  count < 1000
    ? String(count)
    : t('map.thousands', { value: count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000) });

/** Why a place matters to the user: "Your gem · Theo’s gem · In To try, from Mara". */
export function standingInWords({ verdict, lists }: Standing, find?: FriendPlace): string {
  return dotted(
    verdict && t(`map.nearby.yours.${verdict}`),
    find && t(`map.nearby.friends.${find.verdict}`, { name: find.author.displayName }),
    listingInWords(lists),
  );
}
