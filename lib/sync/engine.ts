import { Cancelled, isUnreachable } from '@/lib/base/errors';
import type { Instant } from '@/lib/base/types';
import { isRefusal } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';
import { waitAfter } from './backoff';
import { coalesce } from './coalesce';
import { downloadAllPictures } from './downloads';
import { deviceSync, openLink, type Link } from './link';
import { syncPhotos, syncRows } from './run';
import { readSyncStatus, type SyncStatus } from './status';
import { KINDS } from './wire';

/** Lets a burst of edits go as one push. */
const SETTLE_MS = 300;
// Nothing tells the app that a phone's network is back, so while offline it keeps asking.
const LONGEST_OFFLINE_WAIT_MS = 20_000;

/** Counting a large backlog must not take the time that sending it needs. */
const restAfterReport = (tookMs: number) => Math.min(5_000, Math.max(200, 3 * tookMs));

type Stage = 'rows' | 'uploads' | 'downloads';
type Obstacle = 'offline' | 'trouble';

export interface SyncReport extends SyncStatus {
  /** Why the last try stopped, if it did. Sync tries again by itself. */
  obstacle: Obstacle | null;
  lastSyncedAt: Instant | null;
}

export interface Engine {
  /** Resolves once rows have gone both ways, or could not. Photos carry on behind. */
  syncNow(): Promise<void>;
  stop(): void;
}

/** Keeps the signed-in account in sync: now, after each change, when the network returns and when a wait is over. */
export function startSync(services: Services, onReport: (report: SyncReport) => void): Engine {
  const device = deviceSync(services);
  const obstacles = new Map<Stage, Obstacle>();
  const running = new Set<Stage>();
  let lastSyncedAt: Instant | null = null;
  let setbacks = 0;
  let reachable = true;
  let stopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let settleTimer: ReturnType<typeof setTimeout> | undefined;

  function obstacleFor({ unsentRows, photosToUpload }: SyncStatus): Obstacle | null {
    // A stage that is under way again is past whatever stopped it last time.
    const holding = (name: Stage) => (running.has(name) && reachable ? undefined : obstacles.get(name));
    const refused = device.queue.nextRetryIn() < Infinity ? 'trouble' : undefined;
    return (
      holding('rows') ??
      (unsentRows + photosToUpload > 0 ? (holding('uploads') ?? refused) : holding('downloads')) ??
      null
    );
  }

  const report = coalesce(async () => {
    const status = await readSyncStatus(services).catch(console.warn);
    if (status && !stopped) onReport({ ...status, obstacle: obstacleFor(status), lastSyncedAt });
  }, restAfterReport);

  function planRetry() {
    clearTimeout(retryTimer);
    if (obstacles.size === 0) setbacks = 0;
    const sendingStopped = obstacles.has('rows') || obstacles.has('uploads');
    const wait = Math.min(
      obstacles.size > 0 ? waitAfter(setbacks + 1) : Infinity,
      [...obstacles.values()].includes('offline') ? LONGEST_OFFLINE_WAIT_MS : Infinity,
      sendingStopped ? Infinity : Math.max(waitAfter(1), device.queue.nextRetryIn()),
    );
    if (stopped || wait === Infinity) return;
    retryTimer = setTimeout(() => {
      setbacks++;
      void syncNow();
    }, wait);
  }

  const stage = (name: Stage, work: (link: Link) => Promise<void>) =>
    coalesce(async () => {
      const link = stopped ? null : openLink(services);
      if (!link) return;
      running.add(name);
      void report();
      try {
        await work(link);
        obstacles.delete(name);
      } catch (error) {
        if (error instanceof Cancelled) return;
        obstacles.set(name, isUnreachable(error) ? 'offline' : 'trouble');
        if (!isUnreachable(error) && !isRefusal(error)) console.warn(error);
      } finally {
        running.delete(name);
        planRetry();
        void report();
      }
    });

  const download = stage('downloads', (link) => downloadAllPictures(link, undefined, link.signal));
  const upload = stage('uploads', syncPhotos);
  const syncNow = stage('rows', async (link) => {
    await syncRows(link);
    lastSyncedAt = services.clock.now();
    void upload();
    void download();
  });

  // Sync's own writes come here too, and end here because they leave nothing due.
  async function sendWhatChanged() {
    settleTimer = undefined;
    const link = openLink(services);
    if (!link) return;
    await device.queue.reconcile(link.account);
    const due = device.queue.due();
    if (due.some(({ kind }) => kind !== 'uploads')) await syncNow();
    else if (due.length > 0) await upload();
  }

  const subscriptions = [
    services.db.onChange((changes) => {
      if (!changes.has('pictures') && !KINDS.some((kind) => changes.has(kind))) return;
      void report();
      settleTimer ??= setTimeout(() => sendWhatChanged().catch(console.warn), SETTLE_MS);
    }),
    services.remote?.onReachable((answered) => {
      if (answered && !reachable && running.size === 0) void syncNow();
      reachable = answered;
    }),
    device.resumed.listen(syncNow),
    device.queue.onChange(report),
  ];
  void syncNow();

  return {
    syncNow: () => syncNow().then(report),
    stop() {
      stopped = true;
      clearTimeout(retryTimer);
      clearTimeout(settleTimer);
      for (const unsubscribe of subscriptions) unsubscribe?.();
    },
  };
}
