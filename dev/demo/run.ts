import { find as timeZonesAt } from 'geo-tz/all';
import { parseArgs } from 'node:util';
import { loadCorpusPlaces } from '@/dev/catalogue';
import { hasCorpus } from '@/dev/corpus';
import { startFakePushSender } from '@/dev/fakePush';
import { findProgram } from '@/dev/findProgram';
import { LISBON } from '@/dev/journal';
import { startLocalSupabase } from '@/dev/localSupabase';
import { serverSql } from '@/dev/serverSql';
import { startTileServer } from '@/dev/tileServer';
import { buildWeb, serveWeb } from '@/dev/webBuild';
import type { LatLng } from '@/lib/base/types';
import { fillDemo } from './fill';
import { HANDLES, loginOf } from './story';

// Set last, so that a run which was cut short starts again, and a finished one keeps what has been changed since.
const markFilled = () =>
  serverSql(`update auth.users set raw_user_meta_data['demoFilled'] = 'true' where email = $1`, [
    loginOf('noor').email,
  ]);
const isFilled = async () =>
  (await serverSql(`select from auth.users where raw_user_meta_data ? 'demoFilled'`)).length > 0;

function readCentre(text: string): LatLng {
  const [lat, lng] = text.split(',').map(parseFloat);
  if (Math.abs(lat) < 85 && Math.abs(lng) < 179) return { lat, lng };
  throw new Error('--at takes a latitude and a longitude, such as --at=51.507,-0.128.');
}

function welcome(url: string): string {
  const [{ email, password }, ...friends] = HANDLES.map(loginOf);
  return `
Dishmanac is at ${url}

  Sign in as   ${email}
  Password     ${password}

Noor’s friends have the same password. Use a private window to be one of them:
  ${friends.map((friend) => friend.email).join('  ')}

The places are invented, and start out in Lisbon. For Nearby, move them to you: npm run demo -- --at=LAT,LNG
Pushes are printed here. Ctrl+C stops the demo, and \`supabase stop\` stops its server.
`;
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: { fresh: { type: 'boolean' }, at: { type: 'string' }, port: { type: 'string', default: '8090' } },
  });
  const centre = options.at ? readCentre(options.at) : LISBON;
  if (!findProgram('supabase', 'supabase.exe'))
    throw new Error('The demo needs the Supabase CLI on PATH. `npm run web` runs the app without it.');

  console.log('Starting the local Supabase…');
  const { tilePort } = await startLocalSupabase();
  await startTileServer(tilePort);
  let ready = false;
  await startFakePushSender(({ payload }) => ready && console.log(`Push: ${payload.title}. ${payload.body}`));

  if (options.fresh || options.at || !(await isFilled())) {
    console.log('Painting the dishes and filling the journals. The first time takes about a minute…');
    await fillDemo(centre, timeZonesAt(centre.lat, centre.lng)[0]);
    await markFilled();
  }
  console.log('Building the app…');
  await buildWeb('connected');
  console.log(welcome((await serveWeb('connected', Number(options.port))).url));
  ready = true;

  if (!hasCorpus) return;
  await loadCorpusPlaces();
  console.log('Place search now has the corpus’s places too.');
}

main().catch((error: NodeJS.ErrnoException) => {
  const hint = error.code === 'EADDRINUSE' ? '\nIs the demo, or a test run, already going?' : '';
  console.error(error.message + hint);
  process.exit(1);
});
