import { isRefusal, type Refusal } from '@/lib/remote/calls';
import { applyReply } from './apply';
import type { Reason } from './backoff';
import { clearMarks, followRename, readBatch } from './batch';
import type { Link } from './link';
import type { QueueItem } from './queue';
import { batchSize, callServer, isLoginRefusal } from './server';
import { KINDS, type Kind, type Reply, type WireRows } from './wire';

const ROWS_A_PUSH = 500;

interface RefusedRow {
  kind: Kind;
  id: string;
  /** The SQLSTATE. */
  code: string;
  /** The name of the constraint, if it was one. */
  rule: string;
}

interface PushReply extends Reply {
  refused: RefusedRow[];
  renamed: { id: string; to: string }[];
}

const REASONS: Record<string, Reason> = {
  review_dish: 'dishTooLong',
  review_note: 'noteTooLong',
  entry_note: 'noteTooLong',
  review_date: 'date',
  place_name: 'placeName',
  place_address: 'addressTooLong',
  place_pin: 'pin',
  place_hours: 'hours',
  list_name: 'listName',
};

/** SQLSTATE classes 22 and 23 are about the data, so sending the same again cannot help. */
const isAboutData = (code: string) => /^2[23]...$/.test(code);

const isUnreadable = ({ code, status }: Refusal) => isAboutData(code) || code === 'PGRST102' || status === 413;

const nameOf = ({ kind, id }: Pick<QueueItem, 'kind' | 'id'>) => `${kind} ${id}`;

async function takeReply(link: Link, items: QueueItem[], sent: WireRows, reply: PushReply): Promise<void> {
  const refused = new Map(reply.refused.map((row) => [nameOf(row), row]));
  await applyReply(link, reply, async (tx) => {
    for (const kind of KINDS)
      await clearMarks(tx, kind, sent[kind]?.filter(({ id }) => !refused.has(nameOf({ kind, id }))) ?? []);
    await followRename(tx, reply.renamed);
  });

  const byReason = new Map<Reason | undefined, QueueItem[]>();
  for (const item of items) {
    const row = refused.get(nameOf(item));
    // A photo that only waits for its review has done nothing wrong.
    if (!row || row.rule === 'review_refused') continue;
    const reason = isAboutData(row.code) ? (REASONS[row.rule] ?? 'notAccepted') : undefined;
    byReason.set(reason, [...(byReason.get(reason) ?? []), item]);
  }
  for (const [reason, group] of byReason) await link.device.queue.noteRefusal(group, reason);
}

/** Returns null if nothing reached the server's tables. */
async function pushBatch(link: Link, items: QueueItem[]): Promise<PushReply | null> {
  const { queue } = link.device;
  const changes = await readBatch(link, items);
  const sent = new Set(KINDS.flatMap((kind) => changes[kind]?.map(({ id }) => nameOf({ kind, id })) ?? []));
  await queue.startAfresh(items.filter((item) => item.trouble && !sent.has(nameOf(item))));
  if (sent.size === 0) return null;

  try {
    const reply = await callServer<PushReply>(link, 'sync_push', { changes });
    await takeReply(link, items, changes, reply);
    return reply;
  } catch (error) {
    if (!isRefusal(error) || !isUnreadable(error)) throw error;
  }

  // One row, such as a note with a NUL in it, made the whole request unreadable. Halving finds it.
  if (items.length === 1) {
    await queue.noteRefusal(items, 'notAccepted');
    return null;
  }
  const half = Math.ceil(items.length / 2);
  const first = await pushBatch(link, items.slice(0, half));
  return (await pushBatch(link, items.slice(half))) ?? first;
}

/** Sends every row that is due, those edited meanwhile too. Returns the last reply, or null if none was sent. */
export async function push(link: Link): Promise<Reply | null> {
  const { queue } = link.device;
  let last: Reply | null = null;
  let before: Reply | null;
  do {
    before = last;
    await queue.reconcile(link.account);
    const due = queue.due().filter(({ kind }) => kind !== 'uploads');
    while (due.length > 0) {
      const size = batchSize(link, ROWS_A_PUSH);
      try {
        last = (await pushBatch(link, due.slice(0, size))) ?? last;
      } catch (error) {
        if (isRefusal(error) && !isLoginRefusal(error)) await queue.noteRefusal(due);
        throw error;
      }
      due.splice(0, size);
    }
  } while (last !== before);
  return last;
}
