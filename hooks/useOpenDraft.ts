import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { services } from '@/lib/boot/services';
import type { Draft } from '@/lib/reviews/draft';
import { reopenDraft, startDraft } from '@/lib/reviews/drafts';
import { setDraft, useDraftStore } from '@/stores/draftStore';
import type { Live } from './useLive';

/** Puts the review with this id in the draft store, or a new meal if there is none. */
export function useOpenDraft(id: string | undefined): Live<Draft> {
  const data = useDraftStore(({ draft }) => (draft?.reviewId === id ? (draft ?? undefined) : undefined));
  const [error, setError] = useState<unknown>(null);
  const isOpen = data !== undefined;

  const open = useCallback(() => {
    if (isOpen) return;
    reopenDraft(services().db, id ?? '').then((reopened) => {
      const draft = reopened ?? startDraft(services());
      setDraft(draft);
      if (!reopened) router.setParams({ id: draft.reviewId });
    }, setError);
  }, [id, isOpen]);
  useFocusEffect(open);

  return { data, error, reload: open };
}
