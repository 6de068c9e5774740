import type { Page } from '@playwright/test';

/** Presses a button that opens the document picker, and answers with a file made in memory. */
export async function offerFile(page: Page, button: string, name: string, content: string | Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: button, exact: true }).click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Goes from any screen that has the bottom bar to the Import summary. */
export async function importFile(page: Page, name: string, content: string | Buffer): Promise<void> {
  await page.getByRole('button', { name: 'Lists', exact: true }).click();
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await offerFile(page, 'Import KMZ', name, content);
}
