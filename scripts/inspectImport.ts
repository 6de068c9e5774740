import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { isUserError } from '@/lib/base/errors';
import { explain } from '@/lib/base/explain';
import { readPlacesFile } from '@/lib/importing/readFile';
import { hasPin, whyNothingToImport } from '@/lib/importing/reading';
import { refusalTitle } from '@/lib/importing/wording';

async function inspect(name: string) {
  // npm runs scripts from the project's root, wherever the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '', name);
  const reading = await readPlacesFile({ name, size: (await stat(path)).size, read: () => readFile(path) });
  const read = reading.placemarks.length;
  const places = reading.placemarks.filter(hasPin).map(({ name, position: { lat, lng } }) => ({ name, lat, lng }));

  const nothing = whyNothingToImport(reading);
  // A CSV's rows are not placemarks, so there are no true counts to give for one.
  if (isUserError(nothing, 'importing.errors.table')) throw nothing;
  if (nothing) console.error(`${refusalTitle(nothing)}. ${explain(nothing)}`);
  console.log(JSON.stringify({ read, skipped: read - places.length, places }, null, 2));
}

if (process.argv.length === 3) {
  inspect(process.argv[2]).catch((error: Error) => {
    console.error(`${refusalTitle(error)}. ${isUserError(error) ? explain(error) : error.message}`);
    process.exitCode = 1;
  });
} else {
  console.error('Usage: npm run import:inspect -- FILE');
  process.exitCode = 2;
}
