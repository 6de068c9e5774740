import { createLane } from '@/lib/base/async';
import { createSignal } from '@/lib/base/signal';
import type { Reader } from '@/lib/db/database';
import type { Services } from '@/lib/services';
import { afterRefusal, waitLeft, type Reason, type Trouble } from './backoff';
import { KINDS, type Kind } from './wire';

export const QUEUE_KEY = 'sync.queue';

// Android cannot read back a stored value over 2 MB, so a large backlog passes through the queue a part at a time.
const MOST_ROWS = 2_000;
const MOST_UPLOADS = 100;

export interface QueueItem {
  kind: Kind | 'uploads';
  id: string;
  /** The row's stamp, or the picture to upload. A new edit starts with a clean record. */
  edition: number | string;
  trouble?: Trouble;
}

const keyOf = ({ kind, id, edition }: QueueItem) => `${kind} ${id} ${edition}`;

const UNSENT_ROWS = KINDS.map(
  (kind) => `SELECT '${kind}' AS kind, id, updatedAt AS edition FROM ${kind} WHERE dirty AND ownerId = ?1`,
).join(' UNION ALL ');

// Only a ready picture leaves the phone, and only once the server has its row. The newest meal goes first, cover first.
const UPLOADS = `
  SELECT 'uploads' AS kind, photo.id, photo.pictureId AS edition
  FROM photos photo
  CROSS JOIN pictures picture ON picture.id = photo.pictureId AND picture.state = 'ready'
  LEFT JOIN reviews review ON review.id = photo.reviewId
  WHERE photo.ownerId = ?1 AND photo.remoteKey IS NULL AND photo.deletedAt IS NULL
    AND NOT photo.dirty AND photo.uploadState <> 'failed' AND review.deletedAt IS NULL
  ORDER BY review.createdAt DESC, review.id, photo.id IS NOT review.coverPhotoId, photo.position`;

const readWaiting = (db: Reader, account: string, spare: number) =>
  db.all<QueueItem>(`SELECT * FROM (${UNSENT_ROWS} LIMIT ?2) UNION ALL SELECT * FROM (${UPLOADS} LIMIT ?3)`, [
    account,
    MOST_ROWS + spare,
    MOST_UPLOADS,
  ]);

function itemsIn(text: string | null, account: string): QueueItem[] {
  try {
    const saved: { account: string; items: QueueItem[] } = JSON.parse(text ?? '');
    return saved.account === account ? saved.items.filter(({ id }) => id) : [];
  } catch {
    // The dirty marks hold everything that matters, so a damaged queue is simply made again.
    return [];
  }
}

export type Queue = ReturnType<typeof createQueue>;

/** What waits to be sent, and how each try has gone. It cannot commit with SQLite, so the rows' marks are the truth. */
export function createQueue({ db, clock, keyValue }: Services) {
  const inTurn = createLane();
  const changed = createSignal();
  let account: string | null = null;
  let items = new Map<string, QueueItem>();
  let savedText: string | null = null;

  const all = () => [...items.values()];
  const failed = () => all().filter(({ trouble }) => trouble?.reason);
  const hold = (held: QueueItem[]) => (items = new Map(held.map((item) => [keyOf(item), item])));

  async function save() {
    const text = JSON.stringify({ account, items: all() });
    if (text === savedText) return;
    savedText = text;
    changed.emit();
    // On a full disk, sending the journal matters more than remembering how often it was tried.
    await keyValue.setItem(QUEUE_KEY, text).catch(() => undefined);
  }

  function update(targets: readonly QueueItem[], next: (trouble: Trouble | undefined) => Trouble | undefined) {
    for (const target of targets) {
      const item = items.get(keyOf(target));
      if (item) item.trouble = next(item.trouble);
    }
    return targets.length > 0 ? inTurn(save) : Promise.resolve();
  }

  return {
    /** Adds what is marked and not queued, and drops what is queued and no longer marked. */
    reconcile: (owner: string) =>
      inTurn(async () => {
        if (account !== owner) hold(itemsIn((savedText = await keyValue.getItem(QUEUE_KEY)), owner));
        account = owner;
        const waiting = await readWaiting(db, owner, failed().length);
        hold(waiting.map((item) => items.get(keyOf(item)) ?? item));
        await save();
      }),
    due: () => all().filter(({ trouble }) => waitLeft(trouble, clock.now()) === 0),
    failed,
    /** Milliseconds until a refused change is to be tried again, or Infinity. */
    nextRetryIn: () =>
      all().reduce(
        (least, { trouble }) => (trouble ? Math.min(least, waitLeft(trouble, clock.now())) : least),
        Infinity,
      ),
    /** With a reason they fail at once. Without one they are tried again later. */
    noteRefusal: (refused: readonly QueueItem[], reason?: Reason) =>
      update(refused, (trouble) => afterRefusal(trouble, clock.now(), reason)),
    startAfresh: (targets: readonly QueueItem[] = all()) => update(targets, () => undefined),
    clear: () =>
      inTurn(async () => {
        hold([]);
        account = null;
        await keyValue.removeItem(QUEUE_KEY);
        changed.emit();
      }),
    onChange: changed.listen,
  };
}
