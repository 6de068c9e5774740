import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { services } from '@/lib/boot/services';
import type { Draft } from '@/lib/reviews/draft';
import { saveReview } from '@/lib/reviews/save';
import { problemsWith, type Problems } from '@/lib/reviews/validation';
import { forgetWork, keepWork } from '@/lib/reviews/workInProgress';
import { concludeDraft } from '@/stores/draftStore';
import { ask, snack } from '@/stores/promptStore';
import { goBack } from './goBack';
import { useAction } from './useAction';
import { useLeaveGuard } from './useLeaveGuard';
import { useToday } from './useNow';

interface Outcomes {
  onRefused(problems: Problems): void;
  onFirstPublished(reviewId: string): void;
}

/** The ways out of the editor: Save, Save draft, and Back with its question. */
export function useFinishDraft(draft: Draft, { onRefused, onFirstPublished }: Outcomes) {
  const { t } = useTranslation();
  const today = useToday();
  const [attempt, setAttempt] = useState<{ publish: boolean } | null>(null);
  const saved = useRef(false);
  const isEdit = draft.opened?.published ?? false;
  const isValid = (publish: boolean) => Object.keys(problemsWith(draft, publish, today)).length === 0;

  async function write(publish: boolean): Promise<string | null> {
    if (isValid(publish)) return concludeDraft(() => saveReview(services(), draft, { publish }));
    Keyboard.dismiss();
    setAttempt({ publish });
    onRefused(problemsWith(draft, publish, today));
    return null;
  }

  async function askToKeep(): Promise<boolean> {
    const keep = await ask({
      title: t(isEdit ? 'compose.keep.editTitle' : 'compose.keep.title'),
      body: t(isEdit ? 'compose.keep.editBody' : 'compose.keep.body'),
      choices: [
        { value: true, label: t(isEdit ? 'compose.keep.editAction' : 'compose.keep.action') },
        { value: false, label: t('common.discard.action'), kind: 'danger' },
      ],
      dismissLabel: t('common.discard.stay'),
    });
    if (keep === undefined) return false;
    if (keep && (isEdit || isValid(false))) return (await write(isEdit)) !== null;
    // What cannot be a draft yet, as with no place, waits on this phone as work in progress.
    await concludeDraft(() =>
      services().db.write((tx) => (keep ? keepWork(tx, draft) : forgetWork(tx, draft.reviewId))),
    );
    return true;
  }
  const allowLeaving = useLeaveGuard(draft.dirty, askToKeep);

  const [save] = useAction(async (publish: boolean) => {
    // The screen still takes taps while it slides away.
    const id = saved.current ? null : await write(publish);
    if (!id) return;
    saved.current = true;
    allowLeaving();
    const detail = { pathname: '/review/[id]', params: { id } } as const;
    if (isEdit) router.dismissTo(detail);
    else if (publish) {
      router.replace(detail);
      onFirstPublished(id);
    } else {
      goBack();
      snack(t('compose.draftSaved'));
    }
  });

  return { save, isEdit, problems: attempt ? problemsWith(draft, attempt.publish, today) : {} };
}
