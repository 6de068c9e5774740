import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildFolder } from '@/dev/webBuild';

const NEVER_SHIPPED = /^\/?(dev|scripts|__tests__|supabase)\//;
const ALWAYS_SHIPPED = /^\/?app\/_layout\.tsx$/;

// A source map names every file that went into its bundle.
for (const platform of ['ios', 'android']) {
  const folder = join(buildFolder('phones'), '_expo/static/js', platform);
  const sources = readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources);
  if (!sources.some((source) => ALWAYS_SHIPPED.test(source)))
    throw new Error(`The ${platform} source map does not name the app’s own files.`);
  const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, scripts/ or the tests`);
}
