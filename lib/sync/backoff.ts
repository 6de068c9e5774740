import type { Instant } from '@/lib/base/types';
import type { MessageKey } from '@/locales';

const FIRST_WAIT_MS = 2_000;
const LONGEST_WAIT_MS = 30 * 60_000;
const GIVE_UP_AFTER_MS = 24 * 3_600_000;

export type Reason = MessageKey extends infer Key ? (Key extends `sync.reasons.${infer Name}` ? Name : never) : never;

/** What has gone wrong so far with one queued change. */
export interface Trouble {
  attempts: number;
  lastAt: Instant;
  failingMs: number;
  /** Set once it has failed for good. It then waits for the user to retry, or to edit it. */
  reason: Reason | null;
}

export const waitAfter = (attempts: number): number => Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (attempts - 1));

/**
 * Notes that the server answered and refused. Only the planned wait counts towards the 24 hours, so time spent
 * offline, signed out or with the app closed fails nothing.
 */
export function afterRefusal(before: Trouble | undefined, now: Instant, reason: Reason | null = null): Trouble {
  const waited = before ? Math.min(Math.max(0, now - before.lastAt), waitAfter(before.attempts)) : 0;
  const failingMs = (before?.failingMs ?? 0) + waited;
  return {
    attempts: (before?.attempts ?? 0) + 1,
    lastAt: now,
    failingMs,
    reason: reason ?? (failingMs >= GIVE_UP_AFTER_MS ? 'keptFailing' : null),
  };
}

/** Milliseconds until the next try, or Infinity if there is to be none. */
export function waitLeft(trouble: Trouble | undefined, now: Instant): number {
  if (trouble?.reason) return Infinity;
  // A clock that was set back must not hold a change for longer.
  if (!trouble || now < trouble.lastAt) return 0;
  return Math.max(0, trouble.lastAt + waitAfter(trouble.attempts) - now);
}
