import { create } from 'zustand';
import type { Engine, SyncReport } from '@/lib/sync/engine';

interface SyncState {
  /** Both are null while signed out. */
  engine: Engine | null;
  report: SyncReport | null;
  /** How many photos have gone each way since there were last none to go. */
  uploaded: number;
  downloaded: number;
}

export const useSyncStore = create<SyncState>(() => ({ engine: null, report: null, uploaded: 0, downloaded: 0 }));

const tally = (done: number, before = 0, left: number) => (left === 0 ? 0 : done + Math.max(0, before - left));

export const takeReport = (report: SyncReport): void =>
  useSyncStore.setState((state) => ({
    report,
    uploaded: tally(state.uploaded, state.report?.photosToUpload, report.photosToUpload),
    downloaded: tally(state.downloaded, state.report?.photosToDownload, report.photosToDownload),
  }));
