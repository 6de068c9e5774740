import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { Cancelled, isUnreachable, isUserError } from '@/lib/base/errors';
import { explain } from '@/lib/base/explain';
import { openSystemSettings } from '@/lib/device/systemSettings';
import { t } from '@/locales';
import type { Accent } from '@/theme';

export interface Choice<T> {
  label: string;
  value: T;
  kind?: 'solid' | 'gold' | 'outline' | 'danger';
  icon?: keyof typeof Ionicons.glyphMap;
  /** These three show in a menu only. */
  color?: Accent;
  caption?: string;
  checked?: boolean;
}

export interface QuestionContent<T> {
  title: string;
  body?: string;
  choices: Choice<T>[];
  /** Rows with icons in place of buttons. */
  menu?: boolean;
  /** "Cancel" unless given. Null leaves it out. */
  dismissLabel?: string | null;
}

interface CustomContent<T> {
  title: string;
  /** Returns an element. It is not a component, so it cannot call hooks itself. */
  render(close: (value?: T) => void): ReactNode;
  /** False where the content brings its own scrolling, such as a SheetBody or a PagedList. */
  scroll?: boolean;
}

export interface Sheet {
  id: number;
  content: QuestionContent<unknown> | CustomContent<unknown>;
  close(value?: unknown): void;
  /** It has answered, and is sliding away. */
  closing: boolean;
  /** It holds typed text that dismissing it would lose. */
  unsaved: boolean;
}

export interface Snack {
  id: number;
  message: string;
  undo?(): unknown;
}

interface PromptState {
  sheets: Sheet[];
  snacks: Snack[];
}

const SLIDE_AWAY_MS = 220;
const UNDO_MS = 5000;
const GLANCE_MS = 3000;

export const usePromptStore = create<PromptState>(() => ({ sheets: [], snacks: [] }));

export const topSheet = ({ sheets }: PromptState): Sheet | undefined => sheets.findLast(({ closing }) => !closing);

let lastId = 0;

export function markSheet(id: number, marks: Partial<Pick<Sheet, 'closing' | 'unsaved'>>): void {
  usePromptStore.setState(({ sheets }) => ({
    sheets: sheets.map((sheet) => (sheet.id === id ? { ...sheet, ...marks } : sheet)),
  }));
}

function present<T>(content: QuestionContent<T> | CustomContent<T>): Promise<T | undefined> {
  Keyboard.dismiss();
  const id = ++lastId;
  return new Promise((resolve) => {
    const close = (value?: T) => {
      markSheet(id, { closing: true });
      setTimeout(
        () => usePromptStore.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) })),
        SLIDE_AWAY_MS,
      );
      resolve(value);
    };
    usePromptStore.setState(({ sheets }) => ({
      sheets: [...sheets, { id, content, close, closing: false, unsaved: false }],
    }));
  });
}

/** Resolves to what `close` was given, or to undefined if the sheet was dismissed. */
export const openSheet: <T = void>(content: CustomContent<T>) => Promise<T | undefined> = present;

export const ask: <const T>(question: QuestionContent<T>) => Promise<T | undefined> = present;

interface Confirmation extends Pick<QuestionContent<true>, 'title' | 'body' | 'dismissLabel'> {
  action: string;
  danger?: boolean;
}

export async function confirm({ action, danger, ...question }: Confirmation): Promise<boolean> {
  return (
    (await ask({ ...question, choices: [{ label: action, value: true, kind: danger ? 'danger' : 'solid' }] })) ?? false
  );
}

export async function notify(title: string, body?: string): Promise<void> {
  await confirm({ title, body, action: t('common.ok'), dismissLabel: null });
}

export async function showError(
  error: unknown,
  title = t(isUnreachable(error) ? 'errors.offlineTitle' : 'errors.title'),
): Promise<void> {
  if (error instanceof Cancelled) return;
  if (!isUserError(error)) console.warn(error);
  await notify(title, explain(error));
}

export type MenuItem = Omit<Choice<unknown>, 'value'> & { run(): unknown };

/** Runs the item chosen, and shows its failure. */
export async function showMenu(title: string, items: (MenuItem | false | null | undefined)[]): Promise<void> {
  const choices = items.flatMap((item) => (item ? [{ ...item, value: item }] : []));
  await ask({ title, choices, menu: true })
    .then((item) => item?.run())
    .catch(showError);
}

/** For a permission that was refused, and that only the system's settings can now give. */
export async function offerSettings(title: string, body: string): Promise<void> {
  if (!openSystemSettings) return notify(title, `${body} ${t('common.siteSettings')}`);
  if (await confirm({ title, body, action: t('common.openSettings'), dismissLabel: t('common.notNow') }))
    await openSystemSettings();
}

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: t('common.discard.title'),
    body: t('common.discard.body'),
    action: t('common.discard.action'),
    danger: true,
    dismissLabel: t('common.discard.stay'),
  });

export async function dismissSheet(sheet: Sheet): Promise<void> {
  if (!sheet.unsaved || (await confirmDiscard())) sheet.close();
}

const hideSnack = (id: number) =>
  usePromptStore.setState(({ snacks }) => ({ snacks: snacks.filter((shown) => shown.id !== id) }));

/** A passing message. Those that can be undone stack up, so that each keeps its five seconds. */
export function snack(message: string, undo?: () => unknown): void {
  const id = ++lastId;
  usePromptStore.setState(({ snacks }) => ({
    snacks: [...snacks.filter((shown) => shown.undo), { id, message, undo }],
  }));
  setTimeout(() => hideSnack(id), undo ? UNDO_MS : GLANCE_MS);
}

export function undoSnack({ id, undo }: Snack): void {
  hideSnack(id);
  Promise.resolve().then(undo).catch(showError);
}
