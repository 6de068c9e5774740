// Captures the README's screenshots. It resets the demo data and runs no catalogue search, so that no third-party
// image or place appears.
import type { Page } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { openApp } from '@/dev/browser';
import { signIn } from '@/dev/browserAccount';
import { phoneOptions } from '@/dev/chromium';
import { fillDemo } from '@/dev/demo/fill';
import { loginOf } from '@/dev/demo/story';
import { LISBON } from '@/dev/journal';
import { startLocalSupabase } from '@/dev/localSupabase';
import { startTileServer } from '@/dev/tileServer';

const FOLDER = 'docs/screenshots';
const SCALE = 2;
const [WIDTH, HEIGHT] = [phoneOptions.viewport.width * SCALE, phoneOptions.viewport.height * SCALE];

const outline = (paint: string) =>
  Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect x="1" y="1" width="${WIDTH - 2}" height="${HEIGHT - 2}" rx="44" ${paint}/></svg>`,
  );

/** A zone where it is lunchtime now, so that places are open whenever this runs. */
function lunchtimeZone(): string {
  const hoursBehind = new Date().getUTCHours() - 13;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

async function tour(page: Page): Promise<void> {
  const tap = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).first().click();
  const openTab = (name: string) => page.getByRole('tab', { name }).click();

  async function shoot(name: string) {
    await page.waitForTimeout(2500);
    await sharp(await page.screenshot())
      .composite([
        { input: outline(''), blend: 'dest-in' },
        { input: outline('fill="none" stroke="#5c7b9e" stroke-width="2"') },
      ])
      .webp({ quality: 88, smartSubsample: true })
      .toFile(`${FOLDER}/${name}.webp`);
    console.log(`${FOLDER}/${name}.webp`);
  }

  await signIn(page, loginOf('noor'));
  await tap('Profile');
  await page.getByText('All synced').waitFor({ timeout: 120_000 });
  await page.getByText(/^Signed in as/).waitFor({ state: 'detached' });

  await tap('Home');
  await shoot('home');
  await tap(/Shakshuka with extra feta/);
  await shoot('review');
  await tap('Recommend');
  for (const name of [/Mara/, /Theo/]) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Go before noon and order the shakshuka.');
  await shoot('recommend');

  await page.goto('/');
  await tap(/My birthday/);
  await tap('Edit');
  await shoot('verdict');
  await openTab('Photos');
  await shoot('photos');
  await tap('Edit photo 1');
  await page.getByRole('radio', { name: 'Magic' }).click();
  await shoot('editor');

  await page.goto('/');
  await openTab('Friends');
  await shoot('friends');
  await tap(/^Inbox/);
  await shoot('inbox');

  await page.emulateMedia({ colorScheme: 'light' });
  await tap('Lists');
  await shoot('lists');
  await tap('Home');
  await openTab('Nearby');
  await shoot('nearby');
  await tap(/^Forno Basso/);
  await shoot('place');
  await tap('Back');
  await tap('Map');
  await shoot('map');
}

async function main(): Promise<void> {
  const tiles = await startTileServer((await startLocalSupabase()).tilePort);
  await fillDemo(LISBON, lunchtimeZone());
  mkdirSync(FOLDER, { recursive: true });
  const phone = await openApp('connected', { at: LISBON, deviceScaleFactor: SCALE });
  await tour(phone.page).finally(() => Promise.all([phone.close(), tiles.close()]));
}

void main();
