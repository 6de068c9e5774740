import { limits } from '@/constants/limits';
import { moveItem } from '@/lib/base/collections';
import { UserError } from '@/lib/base/errors';
import { derivedId } from '@/lib/base/ids';
import { lengthOf, tidy } from '@/lib/base/text';
import type { List } from '@/lib/base/types';
import type { Reader, Transaction } from '@/lib/db/database';
import { readById, readWhere, saveDefaults, saveEdits } from '@/lib/db/table';
import { listEntriesTable, listsTable } from '@/lib/db/tables';
import { t } from '@/locales';

export const STARTER_LIST_ID = derivedId('list', 'starter');

export type ListLabel = Pick<List, 'name' | 'icon'>;

export async function ensureStarterList(tx: Transaction): Promise<void> {
  if (await readById(tx, listsTable, STARTER_LIST_ID)) return;
  const list = { id: STARTER_LIST_ID, name: t('lists.starter'), icon: 'bookmark', position: 0, deletedAt: null };
  await saveDefaults(tx, listsTable, [list]);
}

export const readLists = (db: Reader): Promise<List[]> =>
  readWhere(db, listsTable, 'deletedAt IS NULL ORDER BY position, id');

export async function readList(db: Reader, id: string): Promise<List | null> {
  const list = await readById(db, listsTable, id);
  return list?.deletedAt === null ? list : null;
}

export async function needList(db: Reader, id: string): Promise<List> {
  const list = await readList(db, id);
  if (!list) throw new UserError('lists.gone.error');
  return list;
}

export function problemWithListName(name: string): UserError | null {
  const length = lengthOf(tidy(name));
  if (length === 0) return new UserError('lists.form.nameMissing');
  return length > limits.listName ? new UserError('lists.form.nameTooLong', { most: limits.listName }) : null;
}

async function saveList(tx: Transaction, list: List): Promise<List> {
  const problem = problemWithListName(list.name);
  if (problem) throw problem;
  const tidied = { ...list, name: tidy(list.name) };
  await saveEdits(tx, listsTable, [tidied]);
  return tidied;
}

export async function createList(tx: Transaction, id: string, { name, icon }: ListLabel): Promise<List> {
  const last = (await readLists(tx)).at(-1);
  return saveList(tx, { id, name, icon, position: last ? last.position + 1 : 0, deletedAt: null });
}

export async function relabelList(tx: Transaction, id: string, { name, icon }: ListLabel): Promise<List> {
  return saveList(tx, { ...(await needList(tx, id)), name, icon });
}

export async function moveList(tx: Transaction, id: string, by: number): Promise<void> {
  const lists = await readLists(tx);
  const from = lists.findIndex((list) => list.id === id);
  if (from < 0) return;
  const moved = moveItem(lists, from, from + by).flatMap((list, position) =>
    list.position === position ? [] : [{ ...list, position }],
  );
  await saveEdits(tx, listsTable, moved);
}

export async function deleteList(tx: Transaction, id: string): Promise<void> {
  const now = tx.clock.now();
  const entries = await readWhere(tx, listEntriesTable, 'listId = ? AND removedAt IS NULL', [id]);
  await saveEdits(tx, listsTable, [{ ...(await needList(tx, id)), deletedAt: now }]);
  await saveEdits(
    tx,
    listEntriesTable,
    entries.map((entry) => ({ ...entry, removedAt: now })),
  );
}
