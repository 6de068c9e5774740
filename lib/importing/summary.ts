import type { Reader } from '@/lib/db/database';
import type { Match } from './matching';
import type { NoPinReason } from './reading';

export type Outcome = 'matched' | 'known' | 'manual' | 'repeated' | 'listed' | NoPinReason;

export interface SummaryLine {
  match: Match;
  group: Group;
  outcome: Outcome;
}

export const GROUPS = ['read', 'matched', 'manual', 'skipped'] as const;
export type Group = (typeof GROUPS)[number];

/** Each placemark is in `read`, and in exactly one of the others. */
export type Summary = Record<Group, SummaryLine[]>;

export async function readListedIds(db: Reader, listId: string): Promise<Set<string>> {
  const sql = 'SELECT json_group_array(placeId) AS ids FROM listEntries WHERE listId = ? AND removedAt IS NULL';
  const [{ ids }] = await db.all<{ ids: string }>(sql, [listId]);
  return new Set<string>(JSON.parse(ids));
}

/** What importing would do to a list that already holds `listedIds`. */
export function summarise(matches: readonly Match[], listedIds: ReadonlySet<string>): Summary {
  const summary: Summary = { read: [], matched: [], manual: [], skipped: [] };
  const seen = new Set<string>();

  function judge({ placemark, place, known }: Match): [Group, Outcome] {
    if (!place) return ['skipped', typeof placemark.position === 'string' ? placemark.position : 'noPosition'];
    if (seen.has(place.id)) return ['skipped', 'repeated'];
    seen.add(place.id);
    if (listedIds.has(place.id)) return ['skipped', 'listed'];
    return place.source === 'provider' ? ['matched', 'matched'] : ['manual', known ? 'known' : 'manual'];
  }

  for (const match of matches) {
    const [group, outcome] = judge(match);
    const line = { match, group, outcome };
    summary.read.push(line);
    summary[group].push(line);
  }
  return summary;
}
