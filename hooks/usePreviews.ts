import { useEffect, useRef, useState } from 'react';
import { UserError } from '@/lib/base/errors';
import type { ScratchImage } from '@/lib/device/ports';
import type { Darkroom, Retouching } from '@/lib/photos/editing/darkroom';
import { showError } from '@/stores/promptStore';

type Frame = ScratchImage & Retouching;

export interface Previews {
  /** The newest lies on top of the one before, which shows while it loads. Empty when the original is the preview. */
  frames: Frame[];
  working: boolean;
}

const releaseAll = (images: ScratchImage[]) => images.forEach((image) => image.release());

export function usePreviews(darkroom: Darkroom, { filter, eraseMasks }: Retouching): Previews {
  const held = useRef<Frame[]>([]);
  const [frames, setFrames] = useState<Frame[]>([]);
  const [settled, setSettled] = useState<Retouching>();
  const untouched = filter === 'none' && eraseMasks.length === 0;

  useEffect(() => {
    const retouching = { filter, eraseMasks };
    let wanted = true;
    function show(image: ScratchImage | null) {
      if (!wanted) return image?.release();
      const kept = image ? [...held.current.slice(-1), { ...image, ...retouching }] : [];
      releaseAll(held.current.filter((frame) => !kept.includes(frame)));
      setFrames((held.current = kept));
    }
    (untouched ? Promise.resolve(null) : darkroom.preview(retouching))
      .then(show, (cause: unknown) => wanted && void showError(new UserError('editor.noPreview', {}, { cause })))
      .finally(() => wanted && setSettled(retouching));
    return () => void (wanted = false);
  }, [darkroom, filter, eraseMasks, untouched]);
  useEffect(() => () => releaseAll(held.current), []);

  if (untouched) return { frames: [], working: false };
  return { frames, working: settled?.filter !== filter || settled.eraseMasks !== eraseMasks };
}

/** The addresses of this photo under each filter. Empty until they are made, and if they cannot be. */
export function useSwatches(darkroom: Darkroom): string[] {
  const [uris, setUris] = useState<string[]>([]);
  useEffect(() => {
    const made = darkroom.swatches().catch(() => []);
    void made.then((images) => setUris(images.map(({ uri }) => uri)));
    return () => void made.then(releaseAll);
  }, [darkroom]);
  return uris;
}
