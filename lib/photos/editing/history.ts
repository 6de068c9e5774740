import { sameEdits, type PhotoEdits } from '@/lib/photos/edits';

export interface History {
  steps: PhotoEdits[];
  at: number;
}

export type HistoryAction = 'undo' | 'redo' | ((edits: PhotoEdits) => PhotoEdits);

export function reduceHistory(history: History, action: HistoryAction): History {
  const { steps, at } = history;
  if (action === 'undo') return { steps, at: Math.max(0, at - 1) };
  if (action === 'redo') return { steps, at: Math.min(steps.length - 1, at + 1) };
  const next = action(steps[at]);
  return sameEdits(next, steps[at]) ? history : { steps: [...steps.slice(0, at + 1), next], at: at + 1 };
}
