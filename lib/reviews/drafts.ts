import { limits } from '@/constants/limits';
import { calendarDate } from '@/lib/base/dates';
import type { PhotoRef, Place } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import type { Services } from '@/lib/services';
import { readReview } from './detail';
import { newDraft, type Draft } from './draft';
import { readMeals } from './meals';
import { deleteReview } from './save';
import { readWorkInProgress } from './workInProgress';

export function startDraft({ clock, newId }: Services, place: Place | null = null): Draft {
  return newDraft(newId(), { place, audience: 'followers', visitedOn: calendarDate(clock.now()) });
}

/** An edit that was cut short, or else the stored review ready for editing. */
export async function reopenDraft(db: Reader, reviewId: string): Promise<Draft | null> {
  const unfinished = (await readWorkInProgress(db)).find((draft) => draft.reviewId === reviewId);
  const review = unfinished ? null : await readReview(db, reviewId);
  if (!review) return unfinished ?? null;
  const { place, dish, note, verdict, visitedOn, audience, coverPhotoId, published } = review;
  const photos = review.photos.map(({ id, pictureId, remoteKey }) => ({ id, pictureId, remoteKey }));
  const draft = newDraft(reviewId, { place, dish, note, verdict, visitedOn, audience });
  const step = photos.length > limits.photos ? 'photos' : 'details';
  return { ...draft, step, photos, coverPhotoId, opened: { published, visitedOn, photos } };
}

/** Spares one that was published, here or on another phone, while the user was being asked. */
export async function deleteDraft(services: Services, id: string): Promise<void> {
  if (!(await readReview(services.db, id))?.published) await deleteReview(services, id);
}

export interface ShelvedDraft {
  id: string;
  placeName: string | null;
  dish: string;
  cover: PhotoRef | null;
  /** `edited` is a meal already in the journal, with changes that were never saved. */
  state: 'saved' | 'unsaved' | 'edited';
}

export async function readDraftShelf(db: Reader): Promise<ShelvedDraft[]> {
  const [unfinished, saved] = await Promise.all([readWorkInProgress(db), readMeals(db, { drafts: true })]);
  return [
    ...unfinished.map(({ reviewId, place, dish, photos, coverPhotoId, opened }): ShelvedDraft => ({
      id: reviewId,
      placeName: place?.name ?? null,
      dish,
      cover: photos.find(({ id }) => id === coverPhotoId) ?? null,
      state: opened?.published ? 'edited' : 'unsaved',
    })),
    ...saved
      .filter(({ id }) => !unfinished.some(({ reviewId }) => reviewId === id))
      .map(({ id, place, dish, cover }): ShelvedDraft => ({ id, placeName: place.name, dish, cover, state: 'saved' })),
  ];
}
