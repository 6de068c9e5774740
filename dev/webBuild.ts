import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';
import { startLocalSupabase } from './localSupabase';

/** `local` has no settings at all. `connected` uses the local Supabase and the loopback tile server. */
export type Flavour = 'local' | 'connected';

const SOURCE_FOLDERS = ['app', 'assets', 'components', 'constants', 'hooks', 'lib', 'locales', 'stores', 'theme'];
const SOURCE_FILES = ['app.config.ts', 'metro.config.js', 'package-lock.json'];

export const buildFolder = (name: string): string => join('.builds', name);

async function settingsFor(flavour: Flavour): Promise<Record<string, string>> {
  if (flavour === 'local') return {};
  const { url, anonKey, tilePort } = await startLocalSupabase();
  return {
    EXPO_PUBLIC_SUPABASE_URL: url,
    EXPO_PUBLIC_SUPABASE_ANON_KEY: anonKey,
    EXPO_PUBLIC_MAP_TILE_URL: `http://127.0.0.1:${tilePort}/{z}/{x}/{y}.png`,
    EXPO_PUBLIC_MAP_ATTRIBUTION: 'Invented streets',
  };
}

function fingerprint(settings: Record<string, string>): string {
  const sources = SOURCE_FOLDERS.flatMap((folder) => readdirSync(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of [...SOURCE_FILES, ...sources.sort()]) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Makes a release build for the browser, unless the last one is still current. */
export async function buildWeb(flavour: Flavour): Promise<void> {
  const settings = await settingsFor(flavour);
  const stampFile = `${buildFolder(flavour)}.stamp`;
  const stamp = fingerprint(settings);
  const built = [stampFile, join(buildFolder(flavour), 'index.html')].every(existsSync);
  if (built && readFileSync(stampFile, 'utf8') === stamp) return;

  const inherited = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !name.startsWith('EXPO_PUBLIC_')),
  );
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', buildFolder(flavour)], {
    env: {
      ...inherited,
      ...settings,
      NODE_ENV: 'production',
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  writeFileSync(stampFile, stamp);
}

export interface Site {
  url: string;
  close(): void;
}

export async function serveWeb(flavour: Flavour, port = 0): Promise<Site> {
  const server = createServer(sirv(buildFolder(flavour), { single: true, etag: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
