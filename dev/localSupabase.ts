import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { pointPushesAtFake } from './fakePushSettings';

export interface LocalSupabase {
  url: string;
  anonKey: string;
  serviceKey: string;
  dbUrl: string;
  mailpitUrl: string | undefined;
  /** Where the fake push sender and the tile server listen: beside the API, so that two checkouts never collide. */
  pushPort: number;
  tilePort: number;
}

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

function readAddresses(): LocalSupabase {
  const output = execFileSync('supabase', ['status', '-o', 'json'], { encoding: 'utf8', stdio: 'pipe' });
  const status: Record<string, string> = JSON.parse(output);
  for (const address of [status.API_URL, status.DB_URL]) {
    const { hostname } = new URL(address);
    if (!LOOPBACK.includes(hostname)) throw new Error(`Refusing to use ${hostname}: it is not this computer.`);
  }
  const port = Number(new URL(status.API_URL).port);
  return {
    url: status.API_URL,
    anonKey: status.ANON_KEY,
    serviceKey: status.SERVICE_ROLE_KEY,
    dbUrl: status.DB_URL,
    mailpitUrl: status.MAILPIT_URL,
    pushPort: port + 20,
    tilePort: port + 21,
  };
}

let addresses: LocalSupabase | undefined;

/** The addresses come from the CLI and never from .env, so that no test can reach a hosted project. */
export const localSupabase = (): LocalSupabase => (addresses ??= readAddresses());

async function isRunning(): Promise<boolean> {
  try {
    const { url, anonKey } = localSupabase();
    return (await fetch(`${url}/auth/v1/settings`, { headers: { apikey: anonKey } })).ok;
  } catch {
    return false;
  }
}

export async function startLocalSupabase(): Promise<LocalSupabase> {
  const run = (command: string) => execFileSync('supabase', [command], { stdio: ['ignore', 'ignore', 'inherit'] });
  if (!(await isRunning())) run('start');
  if (pointPushesAtFake(localSupabase())) ['stop', 'start'].forEach(run);
  // The server's first requests for data can trip over each other, so one goes ahead alone.
  const { url, anonKey } = localSupabase();
  await (await fetch(`${url}/rest/v1/places?limit=0`, { headers: { apikey: anonKey } })).text();
  return localSupabase();
}

/** The text of the log that `supabase status` names. The Docker-based CLI names none. */
export function serverLog(): string {
  const path = /^Log\b.*: (.+)$/m.exec(execFileSync('supabase', ['status'], { encoding: 'utf8', stdio: 'pipe' }))?.[1];
  return path ? readFileSync(path, 'utf8') : '';
}
