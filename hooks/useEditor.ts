import { useEffect, useReducer } from 'react';
import { services } from '@/lib/boot/services';
import { FIRST_KIT, type Bench, type Kit } from '@/lib/photos/editing/drags';
import { reduceHistory, type HistoryAction } from '@/lib/photos/editing/history';
import { forgetUnsaved, keepUnsaved } from '@/lib/photos/editing/opening';
import { sameEdits } from '@/lib/photos/edits';
import type { Original } from './useOpenPicture';

export interface Editor extends Bench {
  changed: boolean;
  canUndo: boolean;
  canRedo: boolean;
  apply(action: HistoryAction): void;
  choose(choice: Partial<Kit>): void;
}

export function useEditor({ originalId, saved, unsaved, size }: Original): Editor {
  const first = unsaved ? { steps: [saved, unsaved], at: 1 } : { steps: [saved], at: 0 };
  const [{ steps, at }, apply] = useReducer(reduceHistory, first);
  const [kit, choose] = useReducer((held: Kit, choice: Partial<Kit>) => ({ ...held, ...choice }), FIRST_KIT);
  const edits = steps[at];
  const changed = !sameEdits(edits, saved);

  useEffect(() => {
    (changed ? keepUnsaved(services(), originalId, edits) : forgetUnsaved(services())).catch(console.warn);
  }, [changed, edits, originalId]);

  return { photo: size, edits, kit, changed, canUndo: at > 0, canRedo: at < steps.length - 1, apply, choose };
}
