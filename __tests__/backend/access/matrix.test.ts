import { readdirSync, readFileSync } from 'node:fs';
import { serverSql } from '@/dev/serverSql';
import { EDGE_RULES, SQL_RULES, type CallRule } from './functions';
import { expectNoLeak, NOBODY, restoreTies, setScene, whoCan, type Actor, type Scene } from './scene';
import { TABLE_RULES } from './tables';

const JOURNAL = ['saved_places', 'reviews', 'photos', 'lists', 'list_entries', 'users'];
const NOT_PERMITTED = '42501';

const migrations = readdirSync('supabase/migrations')
  .map((file) => readFileSync(`supabase/migrations/${file}`, 'utf8'))
  .join();

/** Leaves out what the server itself brings along. */
const ours = async (query: string) =>
  (await serverSql(query)).map(({ name }) => name).filter((name) => migrations.includes(name));
const relationsIn = (schema: string, condition = 'true') =>
  ours(`select relname as name from pg_class
        where relnamespace = '${schema}'::regnamespace and relkind in ('r', 'p', 'v', 'm', 'f') and ${condition}`);

let scene: Scene;
beforeAll(async () => (scene = await setScene()));

/** Changes with any write to a row that names the owner or one of their meals, even a write of the same values. */
async function versionsOf(...tables: string[]) {
  const rows = tables.map((table) => `select xmin::text || ctid::text from ${table} held where held::text ~ $1`);
  const pattern = [scene.owner, ...Object.values(scene.meals)].map(({ id }) => id).join('|');
  return JSON.stringify(await serverSql(`${rows.join(' union all ')} order by 1`, [pattern]));
}

describe('the matrix is complete', () => {
  test('every table has a rule', async () => {
    expect(new Set(TABLE_RULES.map(({ table }) => table))).toEqual(new Set(await relationsIn('public')));
  });

  test('every database function has a rule', async () => {
    const functions = await ours(`select proname as name from pg_proc where pronamespace = 'public'::regnamespace`);
    expect(new Set(SQL_RULES.map(({ name }) => name))).toEqual(new Set(functions));
  });

  test('every Edge Function has a rule', () => {
    const folders = readdirSync('supabase/functions').filter((name) => !/^_|\./.test(name));
    expect(new Set(EDGE_RULES.map(({ name }) => name))).toEqual(new Set(folders));
  });

  test.each(['public', 'private'])('every table in %s has row-level security', async (schema) => {
    expect(await relationsIn(schema, `relkind = 'r' and not relrowsecurity`)).toEqual([]);
  });

  test('no client may truncate a table, and every definer function has a fixed search path', async () => {
    const granted = `has_table_privilege('anon', oid, 'truncate') or has_table_privilege('authenticated', oid, 'truncate')`;
    expect(await relationsIn('public', `(${granted})`)).toEqual([]);
    expect(
      await ours(`select proname as name from pg_proc where pronamespace::regnamespace::text in ('public', 'private')
                  and prosecdef and coalesce(proconfig::text, '') not like '%search_path%'`),
    ).toEqual([]);
  });

  test('nobody reaches the private schema', async () => {
    const any = `'select, insert, update, delete'`;
    expect(
      await relationsIn(
        'private',
        `(has_table_privilege('anon', oid, ${any}) or has_table_privilege('authenticated', oid, ${any}))`,
      ),
    ).toEqual([]);
    for (const table of await relationsIn('private'))
      expect(
        await whoCan(scene, async ({ remote }) => !(await remote.schema('private').from(table).select()).error),
      ).toEqual(NOBODY);

    const args = { viewer: scene.follower.id, owner: scene.owner.id };
    expect(
      await whoCan(scene, async ({ remote }) => !(await remote.schema('private').rpc('is_following', args)).error),
    ).toEqual(NOBODY);
  });
});

describe.each(TABLE_RULES)('$table: $row', ({ table, match, read, write = NOBODY, columns }) => {
  let row: Record<string, unknown>;
  beforeAll(async () => {
    const [[column, value]] = Object.entries(match(scene));
    const [{ held }] = await serverSql(
      `select to_jsonb(held) - array(
         select attname::text from pg_attribute where attrelid = '${table}'::regclass and (attgenerated <> '' or attidentity <> '')
       ) as held from ${table} held where ${column} = $1`,
      [value],
    );
    row = Object.fromEntries(Object.entries(held).filter(([name]) => columns?.includes(name) ?? true));
  });

  test(`is read by: ${read.join(', ') || 'nobody'}`, async () => {
    const readers = await whoCan(scene, async ({ remote }, role) => {
      const { data } = await remote.from(table).select().match(match(scene));
      expectNoLeak(role, data);
      return data?.length;
    });
    expect(readers).toEqual(read);
  });

  test(`is written by: ${write.join(', ') || 'nobody'}`, async () => {
    const whoChanges = (request: (actor: Actor) => PromiseLike<{ error: { code: string } | null }>) => {
      let before = versionsOf(table);
      return whoCan(scene, async (actor) => {
        const unchanged = await before;
        if ((await request(actor)).error?.code === NOT_PERMITTED) return false;
        return (await (before = versionsOf(table))) !== unchanged;
      });
    };
    const lastColumn = Object.fromEntries(Object.entries(row).slice(-1));

    // The row is already there, so whoever gets as far as the clash was allowed to insert it.
    expect(
      await whoCan(scene, async ({ remote }) => (await remote.from(table).insert(row)).error?.code !== NOT_PERMITTED),
    ).toEqual(write);
    expect(await whoChanges(({ remote }) => remote.from(table).update(lastColumn).match(match(scene)))).toEqual(write);
    expect(await whoChanges(({ remote }) => remote.from(table).delete().match(match(scene)))).toEqual(NOBODY);
  });
});

const titled = (rules: CallRule[]) =>
  rules.map(
    (rule) =>
      [`${rule.name}${rule.about ? ` (${rule.about})` : ''}: ${rule.who.join(', ') || 'nobody'}`, rule] as const,
  );

describe.each([
  ['database functions', SQL_RULES, ({ remote }: Actor, name: string, args = {}) => remote.rpc(name, args)],
  [
    'Edge Functions',
    EDGE_RULES,
    ({ remote }: Actor, name: string, body = {}) => remote.functions.invoke(name, { body }),
  ],
])('%s', (_, rules, call) => {
  test.each(titled(rules))('%s', async (_title, { name, args, shows, changes, who }) => {
    const journal = await versionsOf(...JOURNAL);
    const able = await whoCan(scene, async (actor, role) => {
      if (role === 'owner') expect(await versionsOf(...JOURNAL)).toBe(journal);
      const before = changes && (await versionsOf(changes));
      const { data, error } = await call(actor, name, args?.(scene, actor));
      expectNoLeak(role, [data, error?.message, error?.details]);
      // So that a misspelt argument cannot pass for a refusal.
      if (who === NOBODY && !shows && !changes) expect(error?.code).toBe(NOT_PERMITTED);
      if (shows) return JSON.stringify(data).includes(shows(scene));
      if (!changes) return !error;

      const changed = (await versionsOf(changes)) !== before;
      if (changed && ['follows', 'blocks'].includes(changes)) await restoreTies(scene);
      return changed;
    });
    expect(able).toEqual(who);
  });
});
