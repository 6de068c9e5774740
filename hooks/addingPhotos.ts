import { limits } from '@/constants/limits';
import { intake } from '@/lib/boot/intake';
import { services } from '@/lib/boot/services';
import { saveToCameraRoll } from '@/lib/device/cameraRoll';
import { askForCamera, cameraAccess, interruptedPhotos, pickPhotos, takePhoto } from '@/lib/device/photoPicker';
import type { PickedPhoto } from '@/lib/device/pickedPhoto';
import { admit, MOST_MEGABYTES } from '@/lib/photos/admission';
import { dropUnreadable } from '@/lib/photos/unreadable';
import { roomForPhotos } from '@/lib/reviews/draft';
import { t } from '@/locales';
import { dispatchDraft, useDraftStore } from '@/stores/draftStore';
import { confirm, notify, offerSettings, showError, snack } from '@/stores/promptStore';
import { sayingFailuresOnce } from './sayingFailuresOnce';

const currentDraft = () => useDraftStore.getState().draft;

const sayLimit = (body: string) => notify(t('photos.limit', { most: limits.photos }), body);

function removeFromDraft(pictureIds: readonly string[]): void {
  const photos = currentDraft()?.photos.filter(({ pictureId }) => pictureIds.includes(pictureId)) ?? [];
  if (photos.length > 0) dispatchDraft({ type: 'removePhotos', ids: photos.map(({ id }) => id) });
}

/** Works through what has arrived, then names all that could not be read in one sheet. */
export const finishArrivals = sayingFailuresOnce(async () => {
  await intake().work();
  const { pictureIds, names } = await dropUnreadable(services());
  removeFromDraft(pictureIds);
  const count = names.length;
  if (count > 0)
    void notify(t('photos.unreadableTitle', { count }), t('photos.unreadable', { count, names: names.join(', ') }));
});

async function addToDraft(reviewId: string, picked: readonly PickedPhoto[]): Promise<void> {
  const draft = currentDraft();
  // A picker may answer long after it was opened, when another meal is being written.
  if (draft?.reviewId !== reviewId || picked.length === 0) return;
  const { arrivals, photos, tooLarge, leftOut } = admit(services(), picked, roomForPhotos(draft));
  const received = intake().receive(arrivals);
  dispatchDraft({ type: 'addPhotos', photos });
  void finishArrivals();

  if (leftOut > 0) void sayLimit(photos.length > 0 ? t('photos.limitSome', { count: leftOut }) : t('photos.limitFull'));
  if (tooLarge.length > 0)
    void notify(t('photos.tooLargeTitle'), t('photos.tooLarge', { most: MOST_MEGABYTES, names: tooLarge.join(', ') }));
  await received.catch(async (error: unknown) => {
    removeFromDraft(await intake().lostAmong(photos.map(({ pictureId }) => pictureId)));
    throw error;
  });
}

// Nothing is marked busy meanwhile, because a picker may never answer.
async function addFrom(
  source: (room: number) => Promise<PickedPhoto[]>,
  alsoKeep?: (photo: PickedPhoto) => Promise<void>,
) {
  const draft = currentDraft();
  if (!draft) return;
  try {
    const picked = await source(roomForPhotos(draft));
    await Promise.all([
      addToDraft(draft.reviewId, picked).catch(showError),
      ...picked.map((photo) => alsoKeep?.(photo)),
    ]);
    for (const photo of picked) photo.release();
  } catch (error) {
    await showError(error);
  }
}

const ifThereIsRoom = (source: (room: number) => Promise<PickedPhoto[]>) => (room: number) =>
  room > 0 ? source(room) : sayLimit(t('photos.limitFull')).then(() => []);

async function mayUseCamera(): Promise<boolean> {
  const access = await cameraAccess();
  if (access === 'granted') return true;
  if (access === 'askable') {
    const question = {
      title: t('photos.cameraAskTitle'),
      body: t('photos.cameraAsk'),
      dismissLabel: t('common.notNow'),
    };
    if (!(await confirm({ ...question, action: t('common.continue') }))) return false;
    if (await askForCamera()) return true;
  }
  await offerSettings(t('photos.cameraRefusedTitle'), t('photos.cameraRefused'));
  return false;
}

async function keepInCameraRoll(shot: PickedPhoto): Promise<void> {
  if (!(await saveToCameraRoll(shot).catch(() => false))) snack(t('photos.notInCameraRoll'));
}

export const addFromLibrary = (): Promise<void> => addFrom(ifThereIsRoom(pickPhotos));

export const addFromCamera = (): Promise<void> =>
  addFrom(
    ifThereIsRoom(async () => ((await mayUseCamera()) ? takePhoto() : [])),
    keepInCameraRoll,
  );

export const addInterrupted = (): Promise<void> => addFrom(interruptedPhotos);

export function stopAdding(pictureIds: readonly string[]): Promise<void> {
  removeFromDraft(pictureIds);
  return intake().cancel(pictureIds).catch(showError);
}
