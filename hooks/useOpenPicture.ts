import { useEffect, useReducer, useState } from 'react';
import type { Size } from '@/lib/base/geometry';
import type { PhotoRef } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { openDarkroom, type Darkroom } from '@/lib/photos/editing/darkroom';
import { closePicture, openPicture, type OpenedPicture } from '@/lib/photos/editing/opening';
import { pixelDevice } from '@/lib/photos/editing/pixelDevice';
import { readArrived } from '@/lib/photos/pictures';
import { fetchPicture } from '@/lib/sync/downloads';
import { useLive, type Live } from './useLive';

export interface Original extends OpenedPicture {
  uri: string;
  size: Size;
  darkroom: Darkroom;
}

async function open({ pictureId, remoteKey }: PhotoRef): Promise<Original> {
  const opened = await openPicture(services(), pictureId);
  const original = { pictureId: opened.originalId, remoteKey: opened.originalId === pictureId ? remoteKey : null };
  const uri = (await services().files.uri(await fetchPicture(services(), original, 'full'))) ?? '';
  return { ...opened, uri, size: await pixelDevice.measure(uri), darkroom: openDarkroom(pixelDevice, uri) };
}

/** The photo as it was when the editor opened, once it has finished arriving or downloading. */
export function useOpenPicture(current: PhotoRef): Live<Original> {
  const [photo] = useState(current);
  const arrived = useLive(readArrived, ['pictures'], [photo.pictureId]).data?.has(photo.pictureId);
  const [answer, setAnswer] = useState<Omit<Live<Original>, 'reload'>>({ data: undefined, error: null });
  const [attempt, reload] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!arrived) return;
    const opening = open(photo).then(
      (data) => setAnswer({ data, error: null }),
      (error: unknown) => setAnswer({ data: undefined, error }),
    );
    return () => void opening.then(() => closePicture(services())).catch(console.warn);
  }, [photo, arrived, attempt]);

  return { ...answer, reload };
}
