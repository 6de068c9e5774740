import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { LocalSupabase } from './localSupabase';

const FILE = 'supabase/functions/.env';
const SETTING = /^PUSH_URL=(.*)\n?/m;
const THIS_COMPUTER = /^(http:\/\/(127\.0\.0\.1|host\.docker\.internal):\d+)?$/;

/** Sets the local functions' PUSH_URL to the fake sender. True if that changed it, and so needs a restart. */
export function pointPushesAtFake({ pushPort, mailpitUrl }: LocalSupabase): boolean {
  // Only the Docker stack has Mailpit, and inside a container 127.0.0.1 is the container.
  const wanted = `http://${mailpitUrl ? 'host.docker.internal' : '127.0.0.1'}:${pushPort}`;
  const settings = existsSync(FILE) ? readFileSync(FILE, 'utf8') : '';
  const present = SETTING.exec(settings)?.[1] ?? '';
  if (present === wanted) return false;
  if (!THIS_COMPUTER.test(present)) throw new Error(`Take PUSH_URL out of ${FILE}: tests must not send real pushes.`);
  writeFileSync(FILE, `PUSH_URL=${wanted}\n${settings.replace(SETTING, '')}`);
  return true;
}
