import { test as base, expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';
import { openPhone, type Phone, type PhoneOptions } from '@/dev/browser';
import { serveWeb, type Flavour, type Site } from '@/dev/webBuild';

interface Fixtures {
  /** Each call gives another fresh install. The test fails if any of them logs an error. */
  newPhone(options?: PhoneOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures, { site: Site }>({
  site: [
    async ({ browserName: _ }, provide, { project }) => {
      const site = await serveWeb(project.name as Flavour);
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],
  async newPhone({ site }, provide) {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const phone = await openPhone(site.url, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
  },
  /** A fresh install on Home, with no location. */
  page: async ({ newPhone }, provide) => provide((await newPhone()).page),
});

export { expect };

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const tap = (within: Page | Locator, name: string | RegExp) => button(within, name).click();

/** Text on the screen in front, and not on those that it covers. */
export const text = (within: Page | Locator, words: string | RegExp) =>
  within.getByText(words, { exact: true }).filter({ visible: true });

export const sheet = (page: Page) => page.getByRole('dialog');

export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  // Text that is still fading in has too little contrast, so this waits for the screen to settle.
  await expect
    .poll(async () => {
      const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"] })');
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
    })
    .toEqual([]);
}
