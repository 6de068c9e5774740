import type { PushKind, PushSender, PushToken } from '../_shared/pushSender.ts';
import { wordPush, type Subject } from './wording.ts';

export interface LeasedPush {
  id: string;
  userId: string;
  kind: PushKind;
  actor: string;
  /** Null for a push that is no longer to be sent. */
  subject: Subject | null;
  tokens: PushToken[];
}

export interface Outbox {
  lease(size: number): Promise<LeasedPush[]>;
  finish(ids: string[]): Promise<void>;
}

const AT_ONCE = 100;
const TIME_ALLOWED_MS = 8000;

async function deliver(sender: PushSender, { id, userId, kind, actor, subject, tokens }: LeasedPush): Promise<string> {
  if (subject) {
    const data = { kind, subjectId: subject.id, userId };
    await sender.send(userId, kind, { id, tokens, ...wordPush(kind, actor, subject), data });
  }
  return id;
}

/** A push that fails stays in the outbox, and is due again when its lease ends. */
export async function emptyOutbox(outbox: Outbox, sender: PushSender): Promise<void> {
  const deadline = Date.now() + TIME_ALLOWED_MS;
  while (Date.now() < deadline) {
    const leased = await outbox.lease(AT_ONCE);
    const outcomes = await Promise.allSettled(leased.map((push) => deliver(sender, push)));
    const done = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []));
    if (done.length > 0) await outbox.finish(done);
    if (done.length < leased.length) console.warn(`${leased.length - done.length} of ${leased.length} pushes failed`);
    if (leased.length < AT_ONCE) return;
  }
}
