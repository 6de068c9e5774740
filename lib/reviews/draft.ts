import { limits } from '@/constants/limits';
import { moveItem } from '@/lib/base/collections';
import type { Audience, CalendarDate, LatLng, PhotoRef, Place, Verdict } from '@/lib/base/types';

export const STEPS = ['place', 'photos', 'details'] as const;
export type Step = (typeof STEPS)[number];

export interface DraftPhoto extends PhotoRef {
  id: string;
  /** What the picker knew about the shot. Offered as hints, and never saved with the review. */
  takenOn?: CalendarDate;
  takenAt?: LatLng;
}

export interface DraftFields {
  place: Place | null;
  dish: string;
  note: string;
  verdict: Verdict | null;
  visitedOn: CalendarDate;
  audience: Audience;
}

/** A meal being written or edited. Nothing in it reaches the journal until it is saved. */
export interface Draft extends DraftFields {
  reviewId: string;
  step: Step;
  photos: DraftPhoto[];
  coverPhotoId: string | null;
  /** The review as it was opened, or null for a new meal. */
  opened: { published: boolean; visitedOn: CalendarDate; photos: DraftPhoto[] } | null;
  dirty: boolean;
}

export type DraftAction =
  | { type: 'goTo'; step: Step }
  | { type: 'edit'; fields: Partial<DraftFields> }
  | { type: 'addPhotos'; photos: DraftPhoto[] }
  | { type: 'removePhotos'; ids: string[] }
  | { type: 'restorePhoto'; photo: DraftPhoto; position: number; wasCover: boolean }
  | { type: 'movePhoto'; id: string; position: number }
  | { type: 'setCover'; id: string }
  | { type: 'replacePicture'; id: string; pictureId: string };

export function newDraft(
  reviewId: string,
  fields: Pick<DraftFields, 'visitedOn' | 'audience'> & Partial<DraftFields>,
): Draft {
  const blank = { place: null, dish: '', note: '', verdict: null, photos: [], coverPhotoId: null, opened: null };
  return { ...blank, ...fields, reviewId, step: fields.place ? 'details' : 'place', dirty: false };
}

export const roomForPhotos = (draft: Draft): number => Math.max(0, limits.photos - draft.photos.length);

function withoutPhotos(draft: Draft, ids: string[]): Partial<Draft> {
  const stays = (photo: DraftPhoto) => !ids.includes(photo.id);
  const coverAt = Math.max(
    0,
    draft.photos.findIndex(({ id }) => id === draft.coverPhotoId),
  );
  const photos = draft.photos.filter(stays);
  const cover = draft.photos.slice(coverAt).find(stays) ?? photos.at(0);
  return { photos, coverPhotoId: cover?.id ?? null };
}

/** What an action changes, or null if it does not apply. */
function changeFor(draft: Draft, action: Exclude<DraftAction, { type: 'goTo' }>): Partial<Draft> | null {
  const positionOf = (id: string) => draft.photos.findIndex((photo) => photo.id === id);
  if ('id' in action && positionOf(action.id) < 0) return null;

  switch (action.type) {
    case 'edit':
      return action.fields;
    case 'addPhotos': {
      const added = action.photos.slice(0, roomForPhotos(draft));
      if (added.length === 0) return null;
      const photos = [...draft.photos, ...added];
      return { photos, coverPhotoId: draft.coverPhotoId ?? photos[0].id };
    }
    case 'removePhotos':
      return action.ids.some((id) => positionOf(id) >= 0) ? withoutPhotos(draft, action.ids) : null;
    case 'restorePhoto': {
      if (roomForPhotos(draft) === 0 || positionOf(action.photo.id) >= 0) return null;
      const photos = moveItem([...draft.photos, action.photo], draft.photos.length, action.position);
      return { photos, coverPhotoId: action.wasCover || !draft.coverPhotoId ? action.photo.id : draft.coverPhotoId };
    }
    case 'movePhoto':
      return { photos: moveItem(draft.photos, positionOf(action.id), action.position) };
    case 'setCover':
      return { coverPhotoId: action.id };
    case 'replacePicture': {
      const replaced = { pictureId: action.pictureId, remoteKey: null };
      return { photos: draft.photos.map((photo) => (photo.id === action.id ? { ...photo, ...replaced } : photo)) };
    }
  }
}

/** The one owner of the draft, its dirty flag, its cover and the photo cap. */
export function reduceDraft(draft: Draft, action: DraftAction): Draft {
  if (action.type === 'goTo') return { ...draft, step: action.step };
  const change = changeFor(draft, action);
  return change ? { ...draft, ...change, dirty: true } : draft;
}
