import { createLane, type Lane } from '@/lib/base/async';
import { Cancelled, throwIfCancelled } from '@/lib/base/errors';
import { createSignal, type Signal } from '@/lib/base/signal';
import type { Database } from '@/lib/db/database';
import type { Remote } from '@/lib/remote/client';
import type { Services } from '@/lib/services';
import { createQueue, type Queue } from './queue';

/** What all of one device's sync work shares while the app runs. */
interface DeviceSync {
  queue: Queue;
  /** Calls that carry rows take turns, so that an older reply is never applied over a newer one. */
  rowsInTurn: Lane;
  /** Uploads have a lane of their own, so that a slow photo holds up no edit. */
  uploadsInTurn: Lane;
  /** Aborted for as long as sync is paused. */
  work: AbortController;
  pauses: number;
  resumed: Signal<void>;
  /** The share of a full batch that the connection has lately managed in time. */
  pace: number;
  downloads: Map<string, Promise<void>>;
}

const devices = new WeakMap<Database, DeviceSync>();

export function deviceSync(services: Services): DeviceSync {
  const device = devices.get(services.db) ?? {
    queue: createQueue(services),
    rowsInTurn: createLane(),
    uploadsInTurn: createLane(),
    work: new AbortController(),
    pauses: 0,
    resumed: createSignal(),
    pace: 1,
    downloads: new Map(),
  };
  devices.set(services.db, device);
  return device;
}

/** A stretch of sync work, tied to the account that was signed in when it began. */
export interface Link extends Services {
  remote: Remote;
  account: string;
  signal: AbortSignal;
  device: DeviceSync;
}

/** Null while signed out or paused. */
export function openLink(services: Services): Link | null {
  const { remote, identity } = services;
  const device = deviceSync(services);
  if (!remote || !identity.accountId || device.pauses > 0) return null;
  return { ...services, remote, account: identity.accountId, signal: device.work.signal, device };
}

export function throwIfCut({ signal, identity, account }: Link): void {
  throwIfCancelled(signal);
  if (identity.accountId !== account) throw new Cancelled();
}

/** Stops waiting when sync is paused, since the SDK cannot abort an upload or the renewal of a login. */
export function untilCut<T>(link: Link, request: () => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    throwIfCut(link);
    const cut = () => reject(new Cancelled());
    link.signal.addEventListener('abort', cut);
    request()
      .then(resolve, reject)
      .finally(() => link.signal.removeEventListener('abort', cut));
  });
}
