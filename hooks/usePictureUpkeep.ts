import { useEffect } from 'react';
import { forgetLeftovers } from '@/lib/boot/leftovers';
import { services } from '@/lib/boot/services';
import { cleanUpPictures, GRACE_MS } from '@/lib/photos/cleanUp';
import { closePicture } from '@/lib/photos/editing/opening';
import { finishArrivals } from './addingPhotos';
import { finishRenders } from './savingEdits';
import { useForeground } from './useForeground';

/** Carries on with photos that were still being added or edited, and removes the files that nothing refers to. */
export function usePictureUpkeep(): void {
  useEffect(() => {
    forgetLeftovers();
    // The app may have been ended with the editor open.
    closePicture(services()).catch(console.warn);
    const cleanUpSoon = () => setTimeout(() => cleanUpPictures(services()).catch(console.warn), GRACE_MS);
    let timer = cleanUpSoon();
    const stopWatching = services().db.onChange((changes) => {
      if (!changes.has('photos') && !changes.has('pictures') && !changes.has('pictureHolds')) return;
      clearTimeout(timer);
      timer = cleanUpSoon();
    });
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, []);

  useForeground(finishArrivals);
  useForeground(finishRenders);
}
