import { useEffect, useState } from 'react';
import type { PhotoRef, PhotoSize } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { readById } from '@/lib/db/table';
import { picturePath, picturesTable } from '@/lib/photos/pictures';
import { fetchPicture } from '@/lib/sync/downloads';
import { useConnectionStore } from '@/stores/connectionStore';

export interface PictureSource {
  /** While an edit is `unfinished`, this is its original. */
  uri: string | null;
  status: 'looking' | 'unfinished' | 'found' | 'missing';
}

const LOOKING: PictureSource = { uri: null, status: 'looking' };
const MISSING: PictureSource = { uri: null, status: 'missing' };

async function locate(photo: PhotoRef, size: PhotoSize): Promise<PictureSource> {
  const { db, files } = services();
  const own = await files.uri(picturePath(photo.pictureId, size));
  if (own) return { uri: own, status: 'found' };

  const picture = photo.remoteKey ? null : await readById(db, picturesTable, photo.pictureId);
  if (picture?.state === 'arriving' || picture?.state === 'rendering') {
    return { uri: picture.baseId && (await files.uri(picturePath(picture.baseId, 'small'))), status: 'unfinished' };
  }
  const fetched = await files.uri(await fetchPicture(services(), photo, size));
  return fetched ? { uri: fetched, status: 'found' } : MISSING;
}

/** Where to draw anyone's photo from. Until it is found, it is looked for again when it changes or the server is back. */
export function usePictureSource({ pictureId, remoteKey }: PhotoRef, size: PhotoSize): PictureSource {
  const [answer, setAnswer] = useState({ pictureId, source: LOOKING });

  useEffect(() => {
    let lastLook = 0;
    async function look() {
      const thisLook = ++lastLook;
      const source = await locate({ pictureId, remoteKey }, size).catch(() => MISSING);
      if (thisLook !== lastLook) return;
      setAnswer({ pictureId, source });
      if (source.status === 'found') stop();
    }
    const watchers = [
      services().db.onChange((changes) => {
        const ids = changes.get('pictures');
        if (ids && (ids.size === 0 || ids.has(pictureId))) void look();
      }),
      useConnectionStore.subscribe((now, before) => now.online && !before.online && look()),
    ];
    function stop() {
      lastLook++;
      for (const stopWatching of watchers) stopWatching();
    }
    void look();
    return stop;
  }, [pictureId, remoteKey, size]);

  return answer.pictureId === pictureId ? answer.source : LOOKING;
}
