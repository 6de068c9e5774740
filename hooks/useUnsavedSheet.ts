import { createContext, useContext, useEffect } from 'react';
import { markSheet } from '@/stores/promptStore';

export const CurrentSheet = createContext(0);

/** While true, dismissing the sheet around the caller asks before its text is lost. */
export function useUnsavedSheet(unsaved: boolean): void {
  const id = useContext(CurrentSheet);
  useEffect(() => markSheet(id, { unsaved }), [id, unsaved]);
}
