import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findProgram } from './findProgram';

export const chromiumPath = process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser', 'google-chrome');

export const launchOptions: LaunchOptions = {
  executablePath: chromiumPath,
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};

export const phoneOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Lisbon',
  colorScheme: 'dark',
} satisfies BrowserContextOptions;
