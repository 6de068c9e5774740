import type { Transaction } from '@/lib/db/database';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import { markSuggestionsRead } from '@/lib/people/suggestions';
import { needRemote, rpc } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';
import { keepItems, type Recommendation } from './items';
import { defineUnsent } from './unsent';

/** The arguments of mark_inbox. */
interface Mark {
  items?: string[];
  /** Everything up to this position is read, on pages not yet fetched too. What arrives later stays new. */
  through?: number;
  answer?: Recommendation['state'];
}

export const unsentMarks = defineUnsent<Mark>('inboxMark', (services, mark) =>
  rpc(needRemote(services), 'mark_inbox', mark),
);

/** Does on the phone what mark_inbox does on the server. */
export async function applyMark(tx: Transaction, { items = [], through = 0, answer }: Mark): Promise<void> {
  await tx.run(`UPDATE inboxItems SET read = 1, state = coalesce(?, state) WHERE id IN ${ANY_OF} OR position <= ?`, [
    answer ?? null,
    anyOf(items),
    through,
  ]);
  if (through) await tx.run('UPDATE inboxSections SET unreadAfter = 0 WHERE next - 1 <= ?', [through]);
  tx.touch('inboxItems');
}

async function leaveMark(tx: Transaction, mark: Mark): Promise<void> {
  await applyMark(tx, mark);
  // A later answer replaces an earlier one that is still waiting, but reading an item never replaces its answer.
  await unsentMarks.add(tx, [mark.answer ? 'answer' : 'read', mark.items ?? mark.through].join(), mark);
}

export const answerRecommendations = (
  tx: Transaction,
  recommendations: readonly Recommendation[],
  answer: Recommendation['state'],
): Promise<void> => leaveMark(tx, { items: recommendations.map(({ id }) => id), answer });

/** Returns the way to undo it. */
export async function dismissRecommendations(
  { db }: Services,
  recommendations: readonly Recommendation[],
): Promise<() => Promise<void>> {
  const accountId = await db.write(async (tx) => {
    await answerRecommendations(tx, recommendations, 'dismissed');
    return tx.identity.accountId;
  });
  return () =>
    db.write(async (tx) => {
      if (tx.identity.accountId !== accountId) return;
      // A refresh may have taken them off the phone meanwhile.
      await keepItems(tx, recommendations);
      for (const recommendation of recommendations)
        await answerRecommendations(tx, [recommendation], recommendation.state);
    });
}

/** Ids that are not of unread items are passed over. */
export const markRead = ({ db }: Services, ids: readonly string[]): Promise<void> =>
  db.write(async (tx) => {
    const unread = await tx.all<{ id: string }>(`SELECT id FROM inboxItems WHERE NOT read AND id IN ${ANY_OF}`, [
      anyOf(ids),
    ]);
    if (unread.length > 0) await leaveMark(tx, { items: unread.map(({ id }) => id) });
  });

export async function markAllRead(services: Services): Promise<void> {
  await services.db.write(async (tx) => {
    const newest = await tx.first<{ position: number }>('SELECT position FROM inboxItems ORDER BY 1 DESC LIMIT 1');
    if (newest) await leaveMark(tx, { through: newest.position });
  });
  await markSuggestionsRead(services);
}
