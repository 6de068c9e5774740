import type { Person } from '@/lib/base/types';
import { anyOf } from '@/lib/db/driver';
import { readReview } from '@/lib/reviews/detail';
import type { Services } from '@/lib/services';
import { isSomeoneElses, readRecipients } from './recipients';
import { readOffer, type Offer } from './sending';

interface VerdictBack {
  offer: Offer;
  to: Person[];
}

/**
 * The friends who recommended the place of this meal and have not heard how it was. Each comes up once, so that a
 * regular is not asked after every meal.
 */
export const claimVerdictBack = ({ db, identity }: Services, reviewId: string): Promise<VerdictBack | null> =>
  db.write(async (tx) => {
    const review = identity.accountId ? await readReview(tx, reviewId) : null;
    if (!review?.published) return null;
    const { place } = review;
    const offered = await tx.all<{ friendId: string }>('SELECT friendId FROM verdictOffers WHERE placeId = ?', [
      place.id,
    ]);
    const to = (await readRecipients(tx, identity.accountId, [place.id]))
      .filter(({ id, tipped, had }) => tipped && !had && !offered.some(({ friendId }) => friendId === id))
      .filter(({ id }) => id === place.sharedBy || !isSomeoneElses(place, identity.accountId));
    if (to.length === 0) return null;
    await tx.run('INSERT INTO verdictOffers SELECT value, ? FROM json_each(?)', [
      place.id,
      anyOf(to.map(({ id }) => id)),
    ]);
    return { offer: await readOffer(tx, [place], reviewId), to };
  });
