import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { chooseFiles } from './browserJournal';
import { buildFolder } from './webBuild';

const UPLOAD_DIRECTORY = buildFolder('uploads');

/** Clicks `button` to open the document picker, and selects a file with the given `name` and `content`. */
export async function selectFile(page: Page, button: string, name: string, content: string | Buffer): Promise<void> {
  // Playwright decodes an in-memory file on the page's main thread, which benchmarks would count as a long task.
  mkdirSync(UPLOAD_DIRECTORY, { recursive: true });
  const path = join(mkdtempSync(join(UPLOAD_DIRECTORY, 'file-')), name);
  writeFileSync(path, content);
  await chooseFiles(page, button, [path]);
}

/** Goes from any screen that has the bottom bar to the Import summary. */
export async function importFile(page: Page, name: string, content: string | Buffer): Promise<void> {
  await page.getByRole('button', { name: 'Lists', exact: true }).click();
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await selectFile(page, 'Import KMZ', name, content);
}
