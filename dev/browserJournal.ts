import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import type { Services } from '@/lib/services';
import { exportZips } from './archives';

/** Presses a button that opens a picker, and answers with these files. */
export async function chooseFiles(page: Page, button: string, paths: string[]): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: button, exact: true }).click(),
  ]);
  await chooser.setFiles(paths);
}

/** Puts a journal made under Node into the open app as a user would, by export and restore, and returns to Home. */
export async function fillJournal(page: Page, services: Services): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'dishmanac-'));
  try {
    const paths = (await exportZips(services)).map(({ name, buffer }) => {
      writeFileSync(join(folder, name), buffer);
      return join(folder, name);
    });
    await page.goto(new URL('/settings/data', page.url()).href);
    await chooseFiles(page, 'Restore from an export', paths);
    await page.getByText(/^(Journal restored|Nothing new to restore)$/).waitFor({ timeout: 180_000 });
    await page.goto(new URL('/', page.url()).href);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
