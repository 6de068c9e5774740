import { parseArgs } from 'node:util';
import { startLocalSupabase } from '@/dev/localSupabase';
import { serverSql } from '@/dev/serverSql';
import { openStage, simulate } from '@/dev/sync/simulation';

async function main() {
  const { values } = parseArgs({
    options: { seeds: { type: 'string', default: '1000' }, from: { type: 'string', default: '1' } },
  });
  const [count, first] = [Number(values.seeds), Number(values.from)];
  if (!Number.isInteger(count) || !Number.isInteger(first) || count < 1)
    throw new Error('--seeds and --from take whole numbers.');

  await startLocalSupabase();
  const stage = await openStage();
  const totals: Record<string, number> = {};
  const failed: number[] = [];
  for (let seed = first; seed < first + count; seed++) {
    try {
      for (const [name, times] of Object.entries(await simulate(stage, seed)))
        totals[name] = (totals[name] ?? 0) + times;
    } catch (error) {
      failed.push(seed);
      console.error(`Seed ${seed}:`, error instanceof Error ? error.stack : error);
    }
    if (seed % 50 === 0) console.error(`Up to seed ${seed}`);
  }
  await serverSql('delete from auth.users where id = $1', [stage.account.person.id]);

  console.log(`${count - failed.length} of ${count} seeds passed.`, totals);
  if (failed.length > 0) {
    console.log(`Failed: ${failed.join(', ')}. Repeat one with --from ${failed[0]} --seeds 1.`);
    process.exitCode = 1;
  }
}

void main();
