import { useTranslation } from 'react-i18next';
import type { Review, Verdict } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { changeReview, deleteReview } from '@/lib/reviews/save';
import { confirm, snack } from '@/stores/promptStore';
import { goBack } from './goBack';
import { useAction } from './useAction';

export function useReviewActions({ id, verdict: before }: Review) {
  const { t } = useTranslation();

  const [setVerdict] = useAction(async (verdict: Verdict) => {
    if (verdict === before) return;
    await changeReview(services(), id, { verdict });
    snack(t('journal.review.changed', { verdict: t(`journal.aVerdict.${verdict}`) }), () =>
      changeReview(services(), id, { verdict: before }),
    );
  });

  const [remove] = useAction(async () => {
    const question = { title: t('journal.review.deleteTitle'), body: t('journal.review.deleteBody') };
    if (!(await confirm({ ...question, action: t('common.delete'), danger: true }))) return;
    // Leaving first spares the user a glimpse of "This meal isn't here".
    goBack();
    await deleteReview(services(), id);
    snack(t('journal.review.deleted'));
  });

  return { setVerdict, remove };
}
