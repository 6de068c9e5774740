import { createLane, type Lane } from '@/lib/base/async';
import type { Database, Reader, Transaction } from '@/lib/db/database';
import type { Services } from '@/lib/services';

/** Social actions of one kind that wait for the server. Each is sent only as the account that took it. */
export interface UnsentQueue<T> {
  /** The change event names it when an action is added. */
  kind: string;
  /** Replaces what was waiting about the same subject. */
  add(tx: Transaction, subject: string, action: T): Promise<void>;
  /** Oldest first. A refresh lays these over what the server said. */
  read(db: Reader, ownerId: string | null): Promise<T[]>;
  /** Stops at the first failure and throws it. That action stays, with those behind it. */
  flush(services: Services): Promise<void>;
  /** Runs a job while nothing is being sent, so that no action can be missing from both the queue and a reply. */
  meanwhile<R>(services: Services, job: () => Promise<R>): Promise<R>;
  /** Takes an action back, unless it has left already. */
  withdraw(services: Services, subject: string): Promise<boolean>;
}

interface Waiting {
  turn: number;
  action: string;
}

const OF_KIND = 'FROM unsentActions WHERE ownerId = ? AND kind = ?';

/**
 * A reply can be lost, so `send` must be safe to repeat. When it returns, the action is done with: it catches the
 * refusals that will never change, and throws the rest.
 */
export function defineUnsent<T>(kind: string, send: (services: Services, action: T) => Promise<void>): UnsentQueue<T> {
  const lanes = new WeakMap<Database, Lane>();
  const laneOf = (db: Database) => lanes.get(db) ?? lanes.set(db, createLane()).get(db)!;

  async function drain(services: Services) {
    const { db, identity } = services;
    for (;;) {
      const next = await db.first<Waiting>(`SELECT turn, action ${OF_KIND} ORDER BY turn LIMIT 1`, [
        identity.accountId,
        kind,
      ]);
      if (!next) return;
      await send(services, JSON.parse(next.action));
      await db.write(async (tx) => {
        // An action that was replaced in flight has a later turn, and so stays.
        await tx.run('DELETE FROM unsentActions WHERE turn = ?', [next.turn]);
        tx.touch('unsentActions');
      });
    }
  }

  return {
    kind,
    async add(tx, subject, action) {
      await tx.run('INSERT OR REPLACE INTO unsentActions (ownerId, kind, subject, action) VALUES (?, ?, ?, ?)', [
        tx.identity.accountId,
        kind,
        subject,
        JSON.stringify(action),
      ]);
      tx.touch('unsentActions', [kind]);
    },
    async read(db, ownerId) {
      const rows = await db.all<Waiting>(`SELECT action ${OF_KIND} ORDER BY turn`, [ownerId, kind]);
      return rows.map(({ action }) => JSON.parse(action));
    },
    flush: (services) => laneOf(services.db)(() => drain(services)),
    meanwhile: ({ db }, job) => laneOf(db)(job),
    withdraw: ({ db }, subject) =>
      laneOf(db)(() =>
        db.write(async (tx) => {
          tx.touch('unsentActions');
          return (await tx.run(`DELETE ${OF_KIND} AND subject = ?`, [tx.identity.accountId, kind, subject])) > 0;
        }),
      ),
  };
}

/** For an account that is deleted, or removed from this phone. After a plain sign-out its actions wait for it. */
export async function dropUnsent(tx: Transaction, ownerId: string): Promise<void> {
  await tx.run('DELETE FROM unsentActions WHERE ownerId = ?', [ownerId]);
  tx.touch('unsentActions');
}
