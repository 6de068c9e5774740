import type { Reader, Transaction } from '@/lib/db/database';
import { holdPictures } from '@/lib/photos/pictures';
import type { Draft } from './draft';

const holderFor = (reviewId: string) => `draft:${reviewId}`;

/** Stores the editor's state beside the journal, so that it outlives the app being killed. It never syncs. */
export async function keepWork(tx: Transaction, draft: Draft): Promise<void> {
  await tx.run('INSERT OR REPLACE INTO workInProgress (reviewId, draft) VALUES (?, ?)', [
    draft.reviewId,
    JSON.stringify(draft),
  ]);
  tx.touch('workInProgress');

  // Holds only grow until the edit ends: undo and revert need the pictures that have left the draft.
  const holder = holderFor(draft.reviewId);
  const held = await tx.all<{ pictureId: string }>('SELECT pictureId FROM pictureHolds WHERE holder = ?', [holder]);
  const needed = new Set([...held, ...draft.photos].map(({ pictureId }) => pictureId));
  if (needed.size > held.length) await holdPictures(tx, holder, needed);
}

export async function forgetWork(tx: Transaction, reviewId: string): Promise<void> {
  if ((await tx.run('DELETE FROM workInProgress WHERE reviewId = ?', [reviewId])) === 0) return;
  tx.touch('workInProgress');
  await holdPictures(tx, holderFor(reviewId), []);
}

/** Newest first. */
export async function readWorkInProgress(db: Reader): Promise<Draft[]> {
  const rows = await db.all<{ draft: string }>('SELECT draft FROM workInProgress ORDER BY rowid DESC');
  return rows.map(({ draft }) => JSON.parse(draft));
}
