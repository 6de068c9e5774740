import { limits } from '@/constants/limits';
import { UserError } from '@/lib/base/errors';
import { derivedId } from '@/lib/base/ids';
import { clip, lengthOf, tidy } from '@/lib/base/text';
import type { ListEntry, Place, Tip } from '@/lib/base/types';
import type { Transaction } from '@/lib/db/database';
import { readByIds, saveEdits } from '@/lib/db/table';
import { listEntriesTable } from '@/lib/db/tables';
import { keepPlaces } from '@/lib/places/records';
import { needList } from './lists';

/** Two phones that add the same place to the same list make the same entry. */
export const entryId = (listId: string, placeId: string): string => derivedId('entry', listId, placeId);

type Remarks = Partial<Pick<ListEntry, 'note' | 'tips'>>;

const readEntries = (tx: Transaction, listId: string, placeIds: readonly string[]) =>
  readByIds(
    tx,
    listEntriesTable,
    placeIds.map((placeId) => entryId(listId, placeId)),
  );

const isSameTip = (a: Tip, b: Tip) => a.userId === b.userId && a.message === b.message;

/** The entry itself if it already says all of this. */
function withRemarks(entry: ListEntry, { note = '', tips = [] }: Remarks): ListEntry {
  const newTips = tips.filter((tip) => !entry.tips.some((known) => isSameTip(known, tip)));
  const newNote = entry.note.includes(tidy(note))
    ? entry.note
    : clip(tidy(`${entry.note}\n\n${note}`), limits.entryNote);
  return newTips.length === 0 && newNote === entry.note
    ? entry
    : { ...entry, note: newNote, tips: [...entry.tips, ...newTips] };
}

async function enter(
  tx: Transaction,
  listId: string,
  items: readonly (Remarks & { placeId: string })[],
): Promise<number> {
  await needList(tx, listId);
  const stored = await readEntries(
    tx,
    listId,
    items.map(({ placeId }) => placeId),
  );
  const entries = new Map<string, ListEntry>(stored.map((entry) => [entry.placeId, entry]));
  const edits = new Map<string, ListEntry>();
  const addedAt = tx.clock.stamp();
  let added = 0;
  for (const { placeId, ...remarks } of items) {
    const before = edits.get(placeId) ?? entries.get(placeId);
    const listed =
      before?.removedAt === null
        ? before
        : { id: entryId(listId, placeId), listId, placeId, note: '', tips: [], ...before, addedAt, removedAt: null };
    const after = withRemarks(listed, remarks);
    if (listed !== before) added++;
    if (after !== before) edits.set(placeId, after);
  }
  await saveEdits(tx, listEntriesTable, [...edits.values()]);
  return added;
}

/** Returns how many places were new to the list. One that was there already only gains the note and tips. */
export async function addToList(
  tx: Transaction,
  listId: string,
  items: readonly (Remarks & { place: Place })[],
): Promise<number> {
  await keepPlaces(
    tx,
    items.map(({ place }) => place),
  );
  return enter(
    tx,
    listId,
    items.map(({ place, ...remarks }) => ({ placeId: place.id, ...remarks })),
  );
}

async function changeEntries(
  tx: Transaction,
  listId: string,
  placeIds: readonly string[],
  changes: Partial<ListEntry>,
) {
  const entries = await readEntries(tx, listId, placeIds);
  await saveEdits(
    tx,
    listEntriesTable,
    entries.map((entry) => ({ ...entry, ...changes })),
  );
}

export const removeFromList = (tx: Transaction, listId: string, placeIds: readonly string[]): Promise<void> =>
  changeEntries(tx, listId, placeIds, { removedAt: tx.clock.now() });

export const undoRemoval = (tx: Transaction, listId: string, placeIds: readonly string[]): Promise<void> =>
  changeEntries(tx, listId, placeIds, { removedAt: null });

export async function setEntryNote(tx: Transaction, listId: string, placeId: string, note: string): Promise<void> {
  if (lengthOf(tidy(note)) > limits.entryNote) throw new UserError('compose.problems.note', { most: limits.entryNote });
  await changeEntries(tx, listId, [placeId], { note: tidy(note) });
}

/** Notes and friends' tips go along, also to a list that already holds the place. */
export async function moveToList(
  tx: Transaction,
  fromId: string,
  toId: string,
  placeIds: readonly string[],
): Promise<void> {
  if (fromId === toId) return;
  await enter(tx, toId, await readEntries(tx, fromId, placeIds));
  await removeFromList(tx, fromId, placeIds);
}
