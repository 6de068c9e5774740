import { create } from 'zustand';
import { keyValue } from '@/lib/device/keyValue';
import type { ListOrder } from '@/lib/lists/contents';
import type { ThemeChoice } from '@/theme';

interface Preferences {
  welcomed: boolean;
  theme: ThemeChoice;
  listOrder: ListOrder;
  /** The ISO country whose local numbers the address book holds. */
  homeCountry: string | null;
}

const KEY = 'preferences';

export const usePreferencesStore = create<Preferences>(() => ({
  welcomed: false,
  theme: 'system',
  listOrder: 'added',
  homeCountry: null,
}));

export async function loadPreferences(): Promise<void> {
  usePreferencesStore.setState(JSON.parse((await keyValue.getItem(KEY)) ?? '{}'));
}

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
  keyValue.setItem(KEY, JSON.stringify(usePreferencesStore.getState())).catch(console.warn);
}
