import { create } from 'zustand';
import { openServices } from '@/lib/boot/services';
import { becomeSoleInstance } from '@/lib/device/soleInstance';
import { loadPreferences } from './preferencesStore';

interface LaunchState {
  phase: 'opening' | 'openElsewhere' | 'failed' | 'ready';
  error: unknown;
}

export const useLaunchStore = create<LaunchState>(() => ({ phase: 'opening', error: null }));

let sole: Promise<void> | undefined;

/** Opens the journal. A failure changes nothing on the device, so it can simply be tried again. */
export async function launch(): Promise<void> {
  useLaunchStore.setState({ phase: 'opening' });
  try {
    sole ??= becomeSoleInstance(() => useLaunchStore.setState({ phase: 'openElsewhere' }));
    await sole;
    await Promise.all([loadPreferences(), openServices()]);
    useLaunchStore.setState({ phase: 'ready' });
  } catch (error) {
    useLaunchStore.setState({ phase: 'failed', error });
  }
}
