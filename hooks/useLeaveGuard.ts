import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { confirmDiscard, showError } from '@/stores/promptStore';

/**
 * Asks before a screen with unsaved work is left, whether by its header, a swipe or Android's Back.
 * Call the function it returns before leaving on purpose, as after saving.
 */
export function useLeaveGuard(unsaved: boolean, mayLeave: () => Promise<boolean> = confirmDiscard): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await mayLeave().catch(showError))) navigation.dispatch(data.action);
  });
  return useCallback(() => void (released.current = true), []);
}
