import { once } from 'node:events';
import { existsSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { localSupabase } from '@/dev/localSupabase';
import { catalogueWriter, type Server, type Written } from './catalogueWriter';
import { describeSkips, loadFile, type Batch } from './loadFile';
import { LoadError } from './osmFile';

const USAGE = `Usage: npm run places:load -- [--dry-run] FILE...

Fills the places table from OpenStreetMap: Overpass JSON, GeoJSON or a GeoJSON sequence, gzipped or not.
It writes to EXPO_PUBLIC_SUPABASE_URL with SUPABASE_SERVICE_ROLE_KEY, or with neither set, to the local Supabase.

  --dry-run   Print each place as a line of JSON, and write nothing`;

const REPORT_EVERY_MS = 2000;

const figure = (count: number) => count.toLocaleString('en');

function chooseServer(): Server {
  if (existsSync('.env')) process.loadEnvFile();
  const url = process.env.EXPO_PUBLIC_SUPABASE_URL;
  const serviceKey = process.env.SUPABASE_SERVICE_ROLE_KEY;
  if (url && serviceKey) return { url, serviceKey };
  const advice =
    'Set both EXPO_PUBLIC_SUPABASE_URL and SUPABASE_SERVICE_ROLE_KEY, or neither and run "supabase start".';
  let local: Server;
  try {
    local = localSupabase();
  } catch (cause) {
    throw new LoadError(advice, { cause });
  }
  if (serviceKey || (url && url !== local.url)) throw new LoadError(advice);
  return local;
}

async function print({ places }: Batch): Promise<Written> {
  const lines = places.map(({ nameWords, kindWords, ...place }) => `${JSON.stringify(place)}\n`);
  if (!process.stdout.write(lines.join(''))) await once(process.stdout, 'drain');
  return { added: 0, updated: 0 };
}

async function load(path: string, write: (batch: Batch) => Promise<Written>) {
  const total = { added: 0, updated: 0 };
  let reportedAt = Date.now();
  const result = await loadFile(path, async (batch, { bytes, places }) => {
    const { added, updated } = await write(batch);
    total.added += added;
    total.updated += updated;
    if (Date.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = Date.now();
    console.error(`${path}: ${Math.floor((100 * bytes) / statSync(path).size)}% read, ${figure(places)} places`);
  });
  const changes = write === print ? '' : `, ${figure(total.added)} new, ${figure(total.updated)} updated`;
  console.error(`${path}: ${figure(result.places)} places${changes}${describeSkips(result)}`);
}

function fail(error: Error) {
  console.error(error.message);
  process.exitCode = 1;
}

async function main() {
  const options = { 'dry-run': { type: 'boolean' }, help: { type: 'boolean', short: 'h' } } as const;
  const { values, positionals: paths } = parseArgs({ options, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  if (paths.length === 0) throw new LoadError(USAGE);

  // npm keeps a --dry-run that comes before the "--" for itself.
  const dryRun = values['dry-run'] || process.env.npm_config_dry_run === 'true';
  const server = dryRun ? null : chooseServer();
  if (server) console.error(`Loading into ${server.url}`);
  const write = server ? catalogueWriter(server) : print;
  for (const path of paths) await load(path, write).catch(fail);
}

// A reader such as `head` may stop listening.
process.stdout.on('error', (error: NodeJS.ErrnoException) => (error.code === 'EPIPE' ? process.exit() : fail(error)));
main().catch(fail);
