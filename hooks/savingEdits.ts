import { createLane } from '@/lib/base/async';
import { services } from '@/lib/boot/services';
import { reencode } from '@/lib/device/reencode';
import { forgetUnsaved, type OpenedPicture } from '@/lib/photos/editing/opening';
import { pixelDevice } from '@/lib/photos/editing/pixelDevice';
import { queueRender, renderWaiting } from '@/lib/photos/editing/renders';
import { NO_EDITS, sameEdits, type PhotoEdits } from '@/lib/photos/edits';
import { reduceDraft } from '@/lib/reviews/draft';
import { keepWork } from '@/lib/reviews/workInProgress';
import { dispatchDraft, useDraftStore } from '@/stores/draftStore';
import { drawInk } from '@/stores/inkStore';
import { sayingFailuresOnce } from './sayingFailuresOnce';

const inTurn = createLane();

export const finishRenders = sayingFailuresOnce(() =>
  inTurn(() => renderWaiting(services(), { pixels: pixelDevice, reencode, drawInk })),
);

/** Points the draft's photo at a new picture, and does not wait for its file. */
export async function savePhotoEdits(
  id: string,
  { originalId, saved }: OpenedPicture,
  edits: PhotoEdits,
): Promise<void> {
  const { draft } = useDraftStore.getState();
  if (draft && !sameEdits(edits, saved)) {
    const pictureId = sameEdits(edits, NO_EDITS) ? originalId : services().newId();
    const replacement = { type: 'replacePicture', id, pictureId } as const;
    await services().db.write(async (tx) => {
      if (pictureId !== originalId) await queueRender(tx, pictureId, originalId, edits);
      await keepWork(tx, reduceDraft(draft, replacement));
    });
    dispatchDraft(replacement);
    void finishRenders();
  }
  await forgetUnsaved(services());
}
