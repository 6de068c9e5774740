import { ANYONE, NOBODY, OWNER, OWNER_AND_FOLLOWER, UNBLOCKED_ACCOUNTS, type Role, type Scene } from './scene';

interface RowRule {
  table: string;
  row: string;
  match(scene: Scene): Record<string, string>;
  read: Role[];
  /** Who may insert and update it, and in which columns. No client deletes a row of any table. */
  write?: Role[];
  columns?: string[];
}

const mealRules = (meal: keyof Scene['meals'], row: string, read: Role[]): RowRule[] => [
  { table: 'reviews', row, match: ({ meals }) => ({ id: meals[meal].id }), read },
  { table: 'photos', row: `of ${row}`, match: ({ meals }) => ({ review_id: meals[meal].id }), read },
  { table: 'saved_places', row: `of ${row}`, match: ({ meals }) => ({ id: meals[meal].place.id }), read: OWNER },
];

const owners = (table: string, column: string, read: Role[]): RowRule => ({
  table,
  row: 'the owner’s',
  match: ({ owner }) => ({ [column]: owner.id }),
  read,
});

export const TABLE_RULES: RowRule[] = [
  { table: 'places', row: 'a catalogue place', match: ({ listed }) => ({ id: listed.id }), read: ANYONE },
  ...mealRules('shared', 'a shared meal', OWNER_AND_FOLLOWER),
  ...mealRules('corrected', 'a shared meal at a corrected place', OWNER_AND_FOLLOWER),
  ...mealRules('draft', 'a draft', OWNER),
  ...mealRules('onlyMe', 'an “Only me” meal', OWNER),
  ...mealRules('deleted', 'a deleted meal', OWNER),
  owners('lists', 'owner_id', OWNER),
  owners('list_entries', 'owner_id', OWNER),
  { ...owners('users', 'id', UNBLOCKED_ACCOUNTS), write: OWNER, columns: ['id', 'handle', 'display_name'] },
  owners('follows', 'followee_id', OWNER_AND_FOLLOWER),
  owners('blocks', 'blocker_id', OWNER),
  {
    table: 'reactions',
    row: 'to a shared meal',
    match: ({ meals }) => ({ review_id: meals.shared.id }),
    read: OWNER_AND_FOLLOWER,
  },
  owners('contact_hashes', 'user_id', NOBODY),
  owners('reports', 'reporter_id', NOBODY),
  owners('recommendations', 'to_user_id', OWNER),
  owners('inbox_items', 'user_id', OWNER),
  { ...owners('notification_prefs', 'user_id', OWNER), write: OWNER },
];
