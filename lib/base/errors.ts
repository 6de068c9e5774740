import type { MessageKey } from '@/locales';

/** A failure that has words for the user. Any other error is shown as "Something went wrong". */
export class UserError extends Error {
  readonly key: MessageKey;
  readonly values: Record<string, string | number>;

  constructor(key: MessageKey, values: Record<string, string | number> = {}, options?: { cause?: unknown }) {
    super(key, options);
    this.name = 'UserError';
    this.key = key;
    this.values = values;
  }
}

export const isUserError = (error: unknown, ...keys: MessageKey[]): error is UserError =>
  error instanceof UserError && (keys.length === 0 || keys.includes(error.key));

/** The server was not reached, or did not answer in time. Trying again later may work. */
export const isUnreachable = (error: unknown): boolean => isUserError(error, 'errors.offline', 'errors.tooSlow');

/** The user stopped the work, so there is nothing to tell them. */
export class Cancelled extends Error {}

// React Native's AbortSignal has no throwIfAborted.
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Cancelled();
}
