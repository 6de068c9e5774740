import { groupBy } from '@/lib/base/collections';
import type { Place, Tip } from '@/lib/base/types';
import type { Reader, Transaction } from '@/lib/db/database';
import { addToList, removeFromList } from '@/lib/lists/entries';
import { readRecommendationsOf, type Recommendation } from './items';
import { answerRecommendations } from './marks';

const tipOf = ({ from, message, dish, verdict }: Recommendation): Tip => ({
  userId: from.id,
  name: from.displayName,
  // With no message, the dish that they loved is the reason.
  message: message || (verdict === 'gem' ? dish : ''),
});

/** A friend who sent the same words twice is heard once. */
export const withoutRepeats = (recommendations: readonly Recommendation[]): Recommendation[] =>
  Array.from(groupBy(recommendations, (one) => one.from.id + tipOf(one).message).values(), ([newest]) => newest);

interface Addition {
  /** False for a place that the list held already. */
  isNew: boolean;
  undo(tx: Transaction): Promise<void>;
}

/** Adds a place to a list with what friends said of it, and marks their recommendations added. */
export async function addWithTips(tx: Transaction, listId: string, place: Place): Promise<Addition> {
  const recommendations = await readRecommendationsOf(tx, place.id);
  const waiting = recommendations.filter(({ state }) => state === 'new');
  const tips = withoutRepeats(recommendations).map(tipOf).reverse();
  const isNew = (await addToList(tx, listId, [{ place, tips }])) > 0;
  if (waiting.length > 0) await answerRecommendations(tx, waiting, 'added');
  return {
    isNew,
    async undo(later) {
      if (isNew) await removeFromList(later, listId, [place.id]);
      if (waiting.length > 0) await answerRecommendations(later, waiting, 'new');
    },
  };
}

/** From the Inbox pages on this phone, and from the tips that lists have kept. */
export const readRecommendedToMe = (db: Reader): Promise<{ placeId: string; senderId: string }[]> =>
  db.all(
    `SELECT cardId AS placeId, fromId AS senderId FROM inboxItems
     WHERE kind = 'recommendation' AND NOT item ->> 'isReply'
     UNION SELECT placeId, tip.value ->> 'userId' FROM listEntries, json_each(tips) tip WHERE tips <> '[]'`,
  );
