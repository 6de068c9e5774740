import { defineConfig } from '@playwright/test';
import { launchOptions, phoneOptions } from './dev/chromium';

const CONNECTED = /\.connected\.spec\.ts$/;

export default defineConfig({
  testDir: '__tests__/browser',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  // The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { ...phoneOptions, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'build local', testMatch: 'support/build.setup.ts', grep: /without settings/ },
    { name: 'build connected', testMatch: 'support/build.setup.ts', grep: /with the local server/ },
    { name: 'local', testMatch: /\.spec\.ts$/, testIgnore: CONNECTED, dependencies: ['build local'] },
    { name: 'connected', testMatch: CONNECTED, dependencies: ['build connected'] },
  ],
});
