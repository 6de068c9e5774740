import { useEffect } from 'react';
import { services } from '@/lib/boot/services';
import { forgetSharedZips } from '@/lib/device/shareZip';
import { cleanUpPictures, GRACE_MS } from '@/lib/photos/cleanUp';
import { finishArrivals } from './addingPhotos';
import { useForeground } from './useForeground';

/** Carries on with photos that were still being added or edited, and removes the files that nothing refers to. */
export function usePictureUpkeep(): void {
  useForeground(finishArrivals);

  useEffect(() => {
    forgetSharedZips();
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
}
