import { createClient, type SupabaseClient, type WebSocketLikeConstructor } from '@supabase/supabase-js';
import { createSignal, type Signal } from '@/lib/base/signal';
import type { KeyValueStore } from '@/lib/device/ports';

export const CALL_LIMIT_MS = 15_000;
/** A photo on a weak signal needs far longer than a call. */
export const TRANSFER_LIMIT_MS = 120_000;

const LOGIN_KEY = 'dishmanac.login';

export interface RemoteOptions {
  url: string;
  key: string;
  /** Where the login is kept. */
  storage: KeyValueStore;
  fetch?: typeof fetch;
}

export type Remote = SupabaseClient & {
  /** Says after every request whether the server answered. */
  onReachable: Signal<boolean>['listen'];
  /** Fetches a signed URL, which needs no login. */
  fetchSigned(url: string, signal?: AbortSignal): Promise<Response>;
  /** Whether this device holds a login, without asking the server. */
  hasLogin(): Promise<boolean>;
  /** The SDK keeps the login when it signs out offline. */
  forgetLogin(): Promise<void>;
};

// The app uses no Realtime, but the SDK will not start on a runtime without WebSocket unless it is given a class.
const NoSocket = class {} as unknown as WebSocketLikeConstructor;

// A request that fails is given the gateway's status for the same thing. If it threw, the SDK would log an error and
// try reads three more times, and the user would wait seven seconds to hear that they are offline.
export const UNREACHABLE = 523;
export const TIMED_OUT = 524;
const noAnswer = (status: number) => new Response('{}', { status });

export function createRemote({ url, key, storage, fetch: send = (...args) => fetch(...args) }: RemoteOptions): Remote {
  const reachable = createSignal<boolean>();
  const hasLogin = async () => (await storage.getItem(LOGIN_KEY)) !== null;

  const limitedFetch: typeof fetch = async (address, init) => {
    const request = new AbortController();
    const stop = () => request.abort();
    const timer = setTimeout(stop, String(address).includes('/storage/v1/') ? TRANSFER_LIMIT_MS : CALL_LIMIT_MS);
    if (init?.signal?.aborted) stop();
    init?.signal?.addEventListener('abort', stop);
    try {
      const response = await send(address, { ...init, signal: request.signal });
      reachable.emit(true);
      return response;
    } catch {
      if (!init?.signal?.aborted) reachable.emit(false);
      return noAnswer(request.signal.aborted ? TIMED_OUT : UNREACHABLE);
    } finally {
      clearTimeout(timer);
      init?.signal?.removeEventListener('abort', stop);
    }
  };

  // While an expired login cannot be renewed, the SDK sends calls as a signed-out visitor. The server would refuse
  // them, or answer with nothing, and that would pass for its word on the user's data.
  const fetchAsUser: typeof fetch = async (address, init) => {
    const asVisitor = new Headers(init?.headers).get('Authorization') === `Bearer ${key}`;
    if (asVisitor && !String(address).includes('/auth/v1/') && (await hasLogin())) {
      reachable.emit(false);
      return noAnswer(UNREACHABLE);
    }
    return limitedFetch(address, init);
  };

  const client = createClient(url, key, {
    // Renewal on a timer is started and stopped with the app's state.
    auth: { storage, storageKey: LOGIN_KEY, autoRefreshToken: false, detectSessionInUrl: false },
    global: { fetch: fetchAsUser },
    realtime: { transport: NoSocket },
  });

  return Object.assign(client, {
    onReachable: reachable.listen,
    fetchSigned: (address: string, signal?: AbortSignal) => limitedFetch(address, { signal }),
    hasLogin,
    forgetLogin: () => storage.removeItem(LOGIN_KEY),
  });
}
