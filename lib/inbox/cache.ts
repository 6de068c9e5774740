import { isUnreachable } from '@/lib/base/errors';
import type { Transaction } from '@/lib/db/database';
import { fetchAndKeep } from '@/lib/people/server';
import type { Services } from '@/lib/services';
import { ITEM_KINDS, keepItems, type InboxItem, type ItemKind } from './items';
import { applyMark, unsentMarks } from './marks';

export const CARDS_A_PAGE = 20;

interface PageRequest {
  kind: ItemKind;
  size: number;
  before?: number;
}

interface Page {
  kind: ItemKind;
  items: InboxItem[];
  /** The `before` of the next page, if there is one. */
  next: number | null;
  unreadAfter: number;
}

async function keepPages(tx: Transaction, pages: Page[]): Promise<void> {
  await keepItems(
    tx,
    pages.flatMap(({ items }) => items),
  );
  // A card brings its older recommendations along, and those must not be counted again as still to come.
  await tx.run(
    `INSERT OR REPLACE INTO inboxSections
     SELECT value ->> 0, value ->> 1, max(0, (value ->> 2) - (
       SELECT count(*) FROM inboxItems WHERE kind = value ->> 0 AND position < value ->> 1 AND NOT read
     )) FROM json_each(?)`,
    [JSON.stringify(pages.map(({ kind, next, unreadAfter }) => [kind, next, unreadAfter]))],
  );
  for (const mark of await unsentMarks.read(tx, tx.identity.accountId)) await applyMark(tx, mark);
  tx.touch('inboxItems');
}

/**
 * Replaces the phone's copy in one request, deep enough to hold the cards that each section is showing. Resolves to
 * the sections where something has arrived.
 */
export async function refreshInbox(
  services: Services,
  shown: Partial<Record<ItemKind, number>> = {},
): Promise<ItemKind[]> {
  await unsentMarks.flush(services).catch((error) => {
    if (isUnreachable(error)) throw error;
  });
  const wanted = ITEM_KINDS.map((kind): PageRequest => ({ kind, size: Math.max(CARDS_A_PAGE, shown[kind] ?? 0) }));
  return unsentMarks.meanwhile(services, () =>
    fetchAndKeep(services, 'inbox_pages', { wanted }, async (tx, pages: Page[]) => {
      const known = new Set((await tx.all('SELECT id FROM inboxItems')).map(({ id }) => id));
      await tx.run('DELETE FROM inboxItems');
      await keepPages(tx, pages);
      return pages.filter(({ items }) => items.some(({ id }) => !known.has(id))).map(({ kind }) => kind);
    }),
  );
}

/** Adds the next page of a section, if it has one. */
export const fetchOlderItems = (services: Services, kind: ItemKind): Promise<void> =>
  unsentMarks.meanwhile(services, async () => {
    const section = await services.db.first<Pick<Page, 'next'>>('SELECT next FROM inboxSections WHERE kind = ?', [
      kind,
    ]);
    if (!section?.next) return;
    const wanted: PageRequest[] = [{ kind, size: CARDS_A_PAGE, before: section.next }];
    await fetchAndKeep(services, 'inbox_pages', { wanted }, keepPages);
  });

const CACHES = [
  'inboxItems',
  'inboxSections',
  'sentPlaces',
  'deliveries',
  'verdictOffers',
  'notificationPrefs',
] as const;

export const clearInboxCache = ({ db }: Services): Promise<void> =>
  db.write(async (tx) => {
    for (const table of CACHES) {
      await tx.run(`DELETE FROM ${table}`);
      tx.touch(table);
    }
    await tx.run('DELETE FROM seenPlaces WHERE sharedBy IS NOT NULL');
    tx.touch('seenPlaces');
  });
