import { calendarDate } from '@/lib/base/dates';
import type { PhotoRef, Place } from '@/lib/base/types';
import type { Reader } from '@/lib/db/database';
import type { Services } from '@/lib/services';
import { readReview } from './detail';
import { newDraft, type Draft } from './draft';
import { readMeals } from './meals';
import { readWorkInProgress } from './workInProgress';

/** With no account a meal is private, so that signing in later shares nothing by surprise. */
export function startDraft({ clock, identity, newId }: Services, place: Place | null = null): Draft {
  const audience = identity.accountId ? 'followers' : 'private';
  return newDraft(newId(), { place, audience, visitedOn: calendarDate(clock.now()) });
}

/** An edit that was cut short, or else the stored review ready for editing. */
export async function reopenDraft(db: Reader, reviewId: string): Promise<Draft | null> {
  const unfinished = (await readWorkInProgress(db)).find((draft) => draft.reviewId === reviewId);
  const review = unfinished ? null : await readReview(db, reviewId);
  if (!review) return unfinished ?? null;
  const { place, dish, note, verdict, visitedOn, audience, coverPhotoId, published } = review;
  const photos = review.photos.map(({ id, pictureId, remoteKey }) => ({ id, pictureId, remoteKey }));
  const draft = newDraft(reviewId, { place, dish, note, verdict, visitedOn, audience });
  return { ...draft, photos, coverPhotoId, opened: { published, visitedOn, photos } };
}

export interface ShelvedDraft {
  id: string;
  placeName: string | null;
  dish: string;
  cover: PhotoRef | null;
  /** Unsaved changes to a meal that is already in the journal. */
  isEdit: boolean;
}

export async function readDraftShelf(db: Reader): Promise<ShelvedDraft[]> {
  const [unfinished, saved] = await Promise.all([readWorkInProgress(db), readMeals(db, { drafts: true })]);
  return [
    ...unfinished.map(({ reviewId, place, dish, photos, coverPhotoId, opened }) => ({
      id: reviewId,
      placeName: place?.name ?? null,
      dish,
      cover: photos.find(({ id }) => id === coverPhotoId) ?? null,
      isEdit: opened?.published ?? false,
    })),
    ...saved
      .filter(({ id }) => !unfinished.some(({ reviewId }) => reviewId === id))
      .map(({ id, place, dish, cover }) => ({ id, placeName: place.name, dish, cover, isEdit: false })),
  ];
}
