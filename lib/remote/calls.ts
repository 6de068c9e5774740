import { FunctionsHttpError } from '@supabase/supabase-js';
import { throwIfCancelled, UserError } from '@/lib/base/errors';
import { CALL_LIMIT_MS, TIMED_OUT, UNREACHABLE, type Remote } from './client';

/** The server answered, and said no. */
export class Refusal extends Error {
  readonly status: number;
  /** A SQLSTATE, an Auth or Storage error code, or the code that an Edge Function refused with. */
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
  }
}

/** A reason is a code, or the message of a SQL `raise exception`. */
export const isRefusal = (error: unknown, ...reasons: string[]): error is Refusal =>
  error instanceof Refusal && (reasons.length === 0 || reasons.includes(error.code) || reasons.includes(error.message));

export function needRemote({ remote }: { remote: Remote | null }): Remote {
  if (!remote) throw new UserError('account.notSetUp.body');
  return remote;
}

interface SdkError {
  message: string;
  code?: string;
  status?: number;
  statusCode?: string;
}

interface Reply {
  data?: unknown;
  error: SdkError | null;
  status?: number;
}

type DataOf<R extends Reply> = (R & { error: null })['data'];

async function failureOf(error: SdkError, replyStatus?: number): Promise<Error> {
  const functionReply: Response | undefined = error instanceof FunctionsHttpError ? error.context : undefined;
  const status = functionReply?.status ?? replyStatus ?? error.status;
  if (status === TIMED_OUT) return new UserError('errors.tooSlow');
  if (!status || status === UNREACHABLE) return new UserError('errors.offline', {}, { cause: error });
  const body: { code?: unknown } | undefined = await functionReply?.json().catch(() => undefined);
  return new Refusal(status, String(body?.code ?? error.code ?? error.statusCode ?? status), error.message);
}

/**
 * The data of any SDK reply: table, Auth, Storage or function. Throws `errors.offline`, `errors.tooSlow`, `Cancelled`
 * or a `Refusal`. The limit covers the whole wait, which may include renewing the login.
 */
export async function unwrap<R extends Reply>(
  request: PromiseLike<R>,
  signal?: AbortSignal,
  limitMs = CALL_LIMIT_MS,
): Promise<DataOf<R>> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooSlow = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new UserError('errors.tooSlow')), limitMs);
  });
  const reply = await Promise.race([request, tooSlow]).finally(() => clearTimeout(timer));
  throwIfCancelled(signal);
  if (reply.error) throw await failureOf(reply.error, reply.status);
  return reply.data;
}

export async function rpc<T = void>(remote: Remote, name: string, args: object = {}, signal?: AbortSignal): Promise<T> {
  const request = remote.rpc(name, args);
  return unwrap(signal ? request.abortSignal(signal) : request, signal);
}

export async function invoke<T = void>(remote: Remote, name: string, body: object = {}): Promise<T> {
  return unwrap(remote.functions.invoke(name, { body }));
}
