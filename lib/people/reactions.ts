import { isUserError } from '@/lib/base/errors';
import type { Reader, Transaction } from '@/lib/db/database';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import { putRecords, readById, readByIds, readWhere } from '@/lib/db/table';
import { reviewsTable } from '@/lib/db/tables';
import { nudgePushes } from '@/lib/inbox/pushes';
import { defineUnsent } from '@/lib/inbox/unsent';
import type { Services } from '@/lib/services';
import { change, fetchAndKeep } from './server';
import { EMOJIS, reactionsTable, type Emoji, type Reactions } from './tables';

type Choice = Pick<Reactions, 'id' | 'mine'>;

/** As the server sends them: with the people only for a review that was opened. */
export type FetchedReactions = Omit<Reactions, 'people'> & Partial<Reactions>;

async function sendChoice(services: Services, { id, mine }: Choice): Promise<void> {
  const { db } = services;
  try {
    await change(services, 'set_reaction', { review: id, choice: mine });
    if (mine) nudgePushes(services);
  } catch (error) {
    const own = await readById(db, reviewsTable, id);
    const stillToSync = own?.dirty && own.deletedAt === null;
    if (stillToSync || !isUserError(error, 'people.refused.review')) throw error;
    await db.write(async (tx) => {
      await tx.run('DELETE FROM reactions WHERE id = ?', [id]);
      tx.touch('reactions', [id]);
    });
  }
}

export const unsentReactions = defineUnsent('reaction', sendChoice);

/** These may have to wait for their review to sync, and must not hold up the others meanwhile. */
export const unsentOwnReactions = defineUnsent('ownReaction', sendChoice);

export const countOf = ({ tally, mine }: Reactions, emoji: Emoji): number => tally[emoji] + Number(mine === emoji);

export const totalOf = (reactions: Reactions): number =>
  EMOJIS.reduce((total, emoji) => total + countOf(reactions, emoji), 0);

export const readReactions = async (db: Reader, id: string): Promise<Reactions> =>
  (await readById(db, reactionsTable, id)) ?? { id, mine: null, tally: { yum: 0, want: 0, wow: 0 }, people: [] };

/** By review id. */
export async function readReactionCounts(db: Reader): Promise<Record<string, number>> {
  const all = await readWhere(db, reactionsTable, 'TRUE');
  return Object.fromEntries(all.map((reactions) => [reactions.id, totalOf(reactions)]));
}

/** Shows at once, and is sent when the server can be reached. Null takes the reaction back. */
export function react({ db }: Services, id: string, mine: Emoji | null): Promise<void> {
  return db.write(async (tx) => {
    await putRecords(tx, reactionsTable, [{ ...(await readReactions(tx, id)), mine }]);
    const queue = (await readById(tx, reviewsTable, id)) ? unsentOwnReactions : unsentReactions;
    await queue.add(tx, id, { id, mine });
  });
}

/** Stores what the server said, under any choice that it has not heard of yet. */
export async function keepReactions(tx: Transaction, fetched: readonly FetchedReactions[]): Promise<void> {
  const { accountId } = tx.identity;
  const choices = [...(await unsentReactions.read(tx, accountId)), ...(await unsentOwnReactions.read(tx, accountId))];
  const unsent = new Map(choices.map((choice) => [choice.id, choice]));
  const ids = fetched.map(({ id }) => id);
  const held = new Map((await readByIds(tx, reactionsTable, ids)).map((reactions) => [reactions.id, reactions]));

  const changed = fetched.flatMap((reactions) => {
    const before = held.get(reactions.id);
    const sameTally = before && EMOJIS.every((emoji) => before.tally[emoji] === reactions.tally[emoji]);
    const after = { people: sameTally ? before.people : null, ...reactions, ...unsent.get(reactions.id) };
    return sameTally && after.mine === before.mine && after.people === before.people ? [] : [after];
  });
  await putRecords(tx, reactionsTable, changed);
}

export const refreshReactions = (services: Services, id: string): Promise<void> =>
  fetchAndKeep(services, 'review_reactions', { review: id }, (tx, reactions: Reactions | null) =>
    keepReactions(tx, reactions ? [reactions] : []),
  );

export const refreshReactionsToMine = (services: Services): Promise<void> =>
  fetchAndKeep(services, 'reactions_to_mine', {}, async (tx, fetched: FetchedReactions[]) => {
    const unsent = await unsentOwnReactions.read(tx, tx.identity.accountId);
    const dropped = await tx.run(
      `DELETE FROM reactions WHERE id NOT IN (SELECT id FROM friendMeals) AND id NOT IN ${ANY_OF}`,
      [anyOf([...fetched, ...unsent].map(({ id }) => id))],
    );
    if (dropped > 0) tx.touch('reactions');
    await keepReactions(tx, fetched);
  });
