import { spawnSync } from 'node:child_process';
import { chromiumPath } from '@/dev/chromium';
import { findProgram } from '@/dev/findProgram';

const noSupabase = !findProgram('supabase') && 'the `supabase` command is not on PATH';
const noChromium = !chromiumPath && 'Chromium is not on PATH, and CHROMIUM_PATH is not set';

const SUITES = [
  { name: 'Logic', command: 'npm run test:logic' },
  { name: 'Screens', command: 'npm run test:screens' },
  { name: 'Back end', command: 'npm run test:backend', lacking: noSupabase },
  { name: 'Database', command: 'supabase test db', lacking: noSupabase },
  { name: 'Browser', command: 'npm run test:browser -- --project local', lacking: noChromium },
  {
    name: 'Browser with a server',
    command: 'npm run test:browser -- --project connected',
    lacking: noChromium || noSupabase,
  },
];

const outcomes = SUITES.map(({ name, command, lacking }) => {
  // In CI a suite that cannot run is a failure.
  if (lacking) return { ok: !process.env.CI, line: `${name}: skipped, because ${lacking}` };
  console.log(`\n=== ${name} ===`);
  const ok = spawnSync(command, { shell: true, stdio: 'inherit' }).status === 0;
  return { ok, line: `${name}: ${ok ? 'passed' : 'FAILED'}` };
});

console.log(`\n${outcomes.map(({ line }) => line).join('\n')}`);
process.exitCode = outcomes.every(({ ok }) => ok) ? 0 : 1;
