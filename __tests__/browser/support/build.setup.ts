import { existsSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { buildFolder, buildWeb } from '@/dev/webBuild';

test.setTimeout(900_000);

for (const [flavour, title] of [
  ['local', 'without settings'],
  ['connected', 'with the local server'],
] as const) {
  test(`the app builds ${title}`, async () => {
    await buildWeb(flavour);
    expect(existsSync(`${buildFolder(flavour)}/index.html`)).toBe(true);
  });
}
