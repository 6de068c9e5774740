import type { Page } from '@playwright/test';
import { signIn } from '@/dev/browserAccount';
import type { Diner } from '@/dev/recommending';
import { sheet } from './app';

const LISBON = { lat: 38.71, lng: -9.139 };

/** A fresh install on Home, signed in and 222 m from the places that `inventPlace` makes. */
export async function pageOf(diner: Diner, newPhone, options = {}): Promise<Page> {
  const { page } = await newPhone({ at: LISBON, ...options });
  await signIn(page, diner.account);
  return page;
}

export const inboxTab = (page: Page) => page.getByRole('navigation').getByRole('button', { name: /^Inbox/ });

export const friendBox = (page: Page, name: string) => sheet(page).getByRole('checkbox', { name });

export const messageBox = (page: Page) => sheet(page).getByRole('textbox', { name: 'Message' });
