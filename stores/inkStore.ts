import { create } from 'zustand';
import type { Rect } from '@/lib/base/geometry';
import type { PhotoEdits } from '@/lib/photos/edits';
import type { Pixels } from '@/lib/photos/pixels/image';

export interface InkOrder {
  id: number;
  edits: PhotoEdits;
  part: Rect;
  deliver(pixels: Promise<Pixels>): void;
}

/** Only a mounted view can draw text, so a render asks the InkPress through here. */
export const useInkStore = create<{ order: InkOrder | null }>(() => ({ order: null }));

let orders = 0;

export const drawInk = (edits: PhotoEdits, part: Rect): Promise<Pixels> =>
  new Promise<Pixels>((deliver) => useInkStore.setState({ order: { id: ++orders, edits, part, deliver } })).finally(
    () => useInkStore.setState({ order: null }),
  );
