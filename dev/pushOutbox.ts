import { setTimeout as sleep } from 'node:timers/promises';
import { invoke } from '@/lib/remote/calls';
import type { Diner } from './recommending';
import { serverSql } from './serverSql';

export const outboxOf = ({ id }: Pick<Diner, 'id'>) =>
  serverSql<{ kind: string; attempts: number }>('select kind, attempts from private.push_outbox where user_id = $1', [
    id,
  ]);

/** Resolves once nothing is left to send to this user, so that a push that has not come by then never will. */
export async function settlePushes(diner: Diner): Promise<void> {
  for (let tries = 0; tries < 100; tries++) {
    if ((await outboxOf(diner)).length === 0) return;
    await Promise.all([invoke(diner.remote, 'send-pushes'), sleep(100)]);
  }
  throw new Error(`Pushes are still waiting: ${JSON.stringify(await outboxOf(diner))}`);
}
