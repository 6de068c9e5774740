export type PushKind = 'friendPost' | 'recommendation' | 'follower' | 'reaction';

/** A phone's own address at Apple or Google. */
export interface PushToken {
  platform: 'ios' | 'android';
  value: string;
}

export interface PushPayload {
  /** The same on every try, so that a sender can drop a repeat. */
  id: string;
  /** The phones that the user is signed in on now. */
  tokens: PushToken[];
  title: string;
  body: string;
  /** Reaches the app when the push is tapped. */
  data: { kind: PushKind; subjectId: string; userId: string };
}

/** All that the server knows of whoever delivers pushes. Both methods reject if they failed. */
export interface PushSender {
  register(token: PushToken): Promise<void>;
  send(userId: string, kind: PushKind, payload: PushPayload): Promise<void>;
}

const ANSWER_LIMIT_MS = 5000;

/** Posts each call to `url` as JSON. With no URL it does nothing, so the outbox empties all the same. */
export function httpPushSender(url: string | undefined, secret?: string): PushSender {
  async function post(call: object) {
    if (!url) return;
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(secret && { Authorization: `Bearer ${secret}` }) },
      body: JSON.stringify(call),
      redirect: 'error',
      signal: AbortSignal.timeout(ANSWER_LIMIT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The push sender answered ${response.status}`);
  }
  return {
    register: (token) => post({ call: 'register', token }),
    send: (userId, kind, payload) => post({ call: 'send', userId, kind, payload }),
  };
}
