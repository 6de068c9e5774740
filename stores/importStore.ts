import { create } from 'zustand';
import type { PickedDocument } from '@/lib/device/documents';

/** The file on its way from the picker to the Import summary. `picks` tells a new pick of the same file from the last. */
export const useImportStore = create<{ file: PickedDocument | null; picks: number }>(() => ({ file: null, picks: 0 }));

export const setImportFile = (file: PickedDocument): void =>
  useImportStore.setState(({ picks }) => ({ file, picks: picks + 1 }));
