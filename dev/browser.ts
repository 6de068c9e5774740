import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { LatLng } from '@/lib/base/types';
import { launchOptions, phoneOptions } from './chromium';
import { buildWeb, serveWeb, type Flavour } from './webBuild';

export interface PhoneOptions extends BrowserContextOptions {
  /** Allows location and puts the phone here. */
  at?: LatLng;
  /** Stops at the welcome screen. Otherwise the phone is handed over on Home. */
  atWelcome?: boolean;
}

export interface Phone {
  page: Page;
  url: string;
  /** Uncaught errors and console errors, other than requests that failed. */
  errors: string[];
  /** Kills the browser and starts it again on the same storage. */
  restart(): Promise<Page>;
  close(): Promise<void>;
}

/** A phone-sized Chromium with storage of its own on disk, showing a fresh install of the app. */
export async function openPhone(url: string, { at, atWelcome, ...options }: PhoneOptions = {}): Promise<Phone> {
  const storage = mkdtempSync(join(tmpdir(), 'dishmanac-'));
  const located = at && { permissions: ['geolocation'], geolocation: { latitude: at.lat, longitude: at.lng } };
  const errors: string[] = [];

  async function start(): Promise<Page> {
    const context = await chromium.launchPersistentContext(storage, {
      ...launchOptions,
      ...phoneOptions,
      ...located,
      ...options,
      baseURL: url,
    });
    context.on('weberror', (failure) => errors.push(String(failure.error().stack)));
    context.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    const [page] = context.pages();
    await page.goto('/');
    return page;
  }

  const phone: Phone = {
    page: await start(),
    url,
    errors,
    async restart() {
      await phone.page.context().close();
      return (phone.page = await start());
    },
    async close() {
      await phone.page.context().close();
      rmSync(storage, { recursive: true, force: true });
    },
  };
  if (!atWelcome) {
    await phone.page.getByRole('button', { name: 'Continue without account' }).click({ timeout: 60_000 });
    await phone.page.getByRole('tab', { name: 'Mine' }).waitFor();
  }
  return phone;
}

/** For scripts and benchmarks: builds the app if it has changed, serves it and opens a phone on it. */
export async function openApp(flavour: Flavour, options?: PhoneOptions): Promise<Phone> {
  await buildWeb(flavour);
  const site = await serveWeb(flavour);
  const phone = await openPhone(site.url, options);
  const { close } = phone;
  return Object.assign(phone, { close: () => close().finally(site.close) });
}
