import { discardPickedCopies } from '@/lib/device/pickedCopies';
import { forgetScratchImages } from '@/lib/device/scratchImages';
import { forgetSharedZips } from '@/lib/device/shareZip';
import { clearTiles } from './tiles';

/** Exports, picked files and the editor's previews pass through the cache, and each holds some of the journal. */
export function forgetLeftovers(): void {
  forgetSharedZips();
  discardPickedCopies();
  forgetScratchImages();
}

/** For erasing the phone. */
export function emptyCaches(): void {
  forgetLeftovers();
  clearTiles();
}
