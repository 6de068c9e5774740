import { router } from 'expo-router';
import type { Place } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { startDraft } from '@/lib/reviews/drafts';
import { setDraft } from '@/stores/draftStore';

const openEditor = (id: string) => router.navigate({ pathname: '/compose', params: { id } });

/** Opens the editor on a review, a draft or work that was cut short. */
export function editMeal(id: string): void {
  setDraft(null);
  openEditor(id);
}

/** Starts a new meal. With a place it goes straight to the verdict. */
export function logMeal(place?: Place): void {
  const draft = startDraft(services(), place);
  setDraft(draft);
  openEditor(draft.reviewId);
}
