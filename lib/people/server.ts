import { Cancelled, UserError } from '@/lib/base/errors';
import type { Database, Transaction } from '@/lib/db/database';
import { isRefusal, needRemote, rpc } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';
import type { MessageKey } from '@/locales';

const REFUSALS: Record<string, MessageKey> = {
  person_unavailable: 'people.refused.person',
  review_unavailable: 'people.refused.review',
  too_many_follows: 'people.refused.follows',
  too_many_reports: 'people.refused.reports',
  quota_reached: 'people.refused.quota',
};

/** Throws the error again, in words for the user where there are some. */
export function inWords(error: unknown): never {
  const reason = Object.keys(REFUSALS).find((code) => isRefusal(error, code));
  throw reason ? new UserError(REFUSALS[reason], {}, { cause: error }) : error;
}

const changesMade = new WeakMap<Database, number>();

/** Changes something on the server, which makes every answer already on its way out of date. */
export async function change(services: Services, call: string, args: object): Promise<void> {
  const { db, identity } = services;
  const { accountId } = identity;
  await rpc(needRemote(services), call, args).catch(inWords);
  changesMade.set(db, (changesMade.get(db) ?? 0) + 1);
  if (identity.accountId !== accountId) throw new Cancelled();
}

/**
 * Asks the server and keeps its answer. It asks again if a change overtook the answer, so that a slow page cannot
 * bring back someone who was unfollowed meanwhile, and keeps nothing once the user has signed out.
 */
export async function fetchAndKeep<Reply, Kept>(
  services: Services,
  call: string,
  args: object,
  keep: (tx: Transaction, reply: Reply) => Promise<Kept>,
): Promise<Kept> {
  const { db, identity } = services;
  const { accountId } = identity;
  for (;;) {
    const changes = changesMade.get(db);
    const reply = await rpc<Reply>(needRemote(services), call, args);
    const outcome = await db.write(async (tx) => {
      if (identity.accountId !== accountId) throw new Cancelled();
      return changesMade.get(db) === changes && { kept: await keep(tx, reply) };
    });
    if (outcome) return outcome.kept;
  }
}
