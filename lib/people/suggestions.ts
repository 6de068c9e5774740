import type { Reader, Transaction } from '@/lib/db/database';
import { ANY_OF, anyOf } from '@/lib/db/driver';
import { putRecords, readWhere } from '@/lib/db/table';
import type { Services } from '@/lib/services';
import { suggestionsTable, type ContactMatch, type Suggestion } from './tables';

export const SUGGESTION_TABLES = ['suggestions', 'friends'] as const;

const IN_ORDER = 'ORDER BY createdAt DESC, contactName COLLATE NOCASE, id';

/** For the Inbox: contacts who are not followed, blocked or dismissed. */
export const readSuggestions = (db: Reader): Promise<Suggestion[]> =>
  readWhere(
    db,
    suggestionsTable,
    `NOT dismissed AND id NOT IN (SELECT id FROM friends WHERE following OR blocked) ${IN_ORDER}`,
  );

/** Someone who matched before keeps their place and their marks, so a second check brings only new people. */
export async function keepMatches(tx: Transaction, matches: readonly ContactMatch[]): Promise<void> {
  const known = new Map((await readWhere(tx, suggestionsTable, 'TRUE')).map((held) => [held.id, held]));
  const fresh = { createdAt: tx.clock.now(), read: false, dismissed: false };
  await putRecords(
    tx,
    suggestionsTable,
    matches.map((match) => ({ ...fresh, ...known.get(match.id), ...match })),
  );
}

/** All of them, unless some are named. */
export function markSuggestionsRead({ db }: Services, ids?: readonly string[]): Promise<void> {
  return db.write(async (tx) => {
    if (ids) await tx.run(`UPDATE suggestions SET read = 1 WHERE id IN ${ANY_OF}`, [anyOf(ids)]);
    else await tx.run('UPDATE suggestions SET read = 1');
    tx.touch('suggestions', ids);
  });
}

/** Pass false to undo. */
export function dismissSuggestion({ db }: Services, id: string, dismissed = true): Promise<void> {
  return db.write(async (tx) => {
    await tx.run('UPDATE suggestions SET read = 1, dismissed = ? WHERE id = ?', [Number(dismissed), id]);
    tx.touch('suggestions', [id]);
  });
}
