import { create } from 'zustand';
import { explain } from '@/lib/base/explain';
import { services } from '@/lib/boot/services';
import { reduceDraft, type Draft, type DraftAction } from '@/lib/reviews/draft';
import { keepWork } from '@/lib/reviews/workInProgress';

interface DraftState {
  draft: Draft | null;
  /** Why the work in progress could not be stored, for as long as that lasts. */
  keepFailure: string | null;
}

export const useDraftStore = create<DraftState>(() => ({ draft: null, keepFailure: null }));

let unkept: Draft | null = null;
let sealed = false;

// Changes that come faster than the disk share one write, and none waits on a timer that a kill could beat.
function keep(draft: Draft): void {
  const queued = unkept !== null;
  unkept = draft;
  if (queued) return;
  services()
    .db.write(async (tx) => {
      const latest = unkept;
      unkept = null;
      if (latest) await keepWork(tx, latest);
    })
    .then(
      () => useDraftStore.setState({ keepFailure: null }),
      (error: unknown) => {
        unkept = null;
        useDraftStore.setState({ keepFailure: explain(error) });
      },
    );
}

export function dispatchDraft(action: DraftAction): void {
  const before = useDraftStore.getState().draft;
  if (!before) return;
  const draft = reduceDraft(before, action);
  useDraftStore.setState({ draft });
  if (draft !== before && draft.dirty && !sealed) keep(draft);
}

export function setDraft(draft: Draft | null): void {
  sealed = false;
  useDraftStore.setState({ draft, keepFailure: null });
}

/** Saves or discards the draft. Unless that fails, a late change cannot bring it back as work in progress. */
export async function concludeDraft<T>(conclude: () => Promise<T>): Promise<T> {
  sealed = true;
  try {
    return await conclude();
  } catch (error) {
    sealed = false;
    throw error;
  }
}
