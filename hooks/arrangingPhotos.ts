import { router } from 'expo-router';
import { t } from '@/locales';
import { dispatchDraft, useDraftStore } from '@/stores/draftStore';
import { showMenu, snack } from '@/stores/promptStore';

function find(id: string) {
  const { draft } = useDraftStore.getState();
  const position = draft?.photos.findIndex((photo) => photo.id === id) ?? -1;
  return draft && position >= 0 ? { draft, position, isCover: draft.coverPhotoId === id } : null;
}

export const editPhoto = (photo: string): void =>
  router.navigate({ pathname: '/compose/photo', params: { id: find(photo)?.draft.reviewId, photo } });

export const makeCover = (id: string): void => dispatchDraft({ type: 'setCover', id });

export const movePhoto = (id: string, position: number): void => dispatchDraft({ type: 'movePhoto', id, position });

function removePhoto(id: string): void {
  const found = find(id);
  if (!found) return;
  const { draft, position, isCover } = found;
  dispatchDraft({ type: 'removePhotos', ids: [id] });
  snack(t('photos.removed'), () => {
    if (useDraftStore.getState().draft?.reviewId === draft.reviewId) {
      dispatchDraft({ type: 'restorePhoto', photo: draft.photos[position], position, wasCover: isCover });
    }
    if (!find(id)) snack(t('photos.notRestored'));
  });
}

/** Everything that dragging and tapping can do, for those who would rather not. */
export async function showPhotoMenu(id: string): Promise<void> {
  const found = find(id);
  if (!found) return;
  const { draft, position, isCover } = found;
  const last = draft.photos.length - 1;
  await showMenu(t('photos.photoOf', { number: position + 1, total: last + 1 }), [
    { label: t('photos.menu.edit'), icon: 'color-wand-outline', run: () => editPhoto(id) },
    !isCover && { label: t('photos.menu.cover'), icon: 'star-outline', run: () => makeCover(id) },
    position > 1 && { label: t('photos.menu.first'), icon: 'play-skip-back-outline', run: () => movePhoto(id, 0) },
    position > 0 && { label: t('photos.menu.earlier'), icon: 'arrow-back', run: () => movePhoto(id, position - 1) },
    position < last && { label: t('photos.menu.later'), icon: 'arrow-forward', run: () => movePhoto(id, position + 1) },
    position < last - 1 && {
      label: t('photos.menu.last'),
      icon: 'play-skip-forward-outline',
      run: () => movePhoto(id, last),
    },
    { label: t('photos.menu.remove'), icon: 'trash-outline', kind: 'danger', run: () => removePhoto(id) },
  ]);
}
