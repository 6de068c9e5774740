/** `unavailable` is a browser, or a build that cannot receive pushes. */
export type PushPermission = 'granted' | 'undetermined' | 'denied' | 'unavailable';

/** The phone's own address at Apple or Google. No other service stands between. */
export interface PushToken {
  platform: 'ios' | 'android';
  value: string;
}

interface PushListeners {
  /** A push came while the app was in front. */
  onArrival(): void;
  /** Also for the tap that launched the app. */
  onTap(data: Record<string, unknown>): void;
  onNewToken(token: PushToken): void;
}

export interface PushPort {
  permission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  token(): Promise<PushToken | null>;
  /** Returns the way to stop listening. */
  listen(listeners: PushListeners): () => void;
  /** Takes this app's pushes off the lock screen. */
  clearShown(): Promise<void>;
}

export const noPush: PushPort = {
  permission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  token: async () => null,
  listen: () => () => undefined,
  clearShown: async () => undefined,
};
