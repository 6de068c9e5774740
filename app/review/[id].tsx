import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FriendReview } from '@/components/people/FriendReview';
import { Missing } from '@/components/shell/Missing';
import { LoadedPage } from '@/components/ui/LoadedPage';
import { OwnReview } from '@/components/wall/OwnReview';
import { useLive } from '@/hooks/useLive';
import { isId } from '@/lib/base/ids';
import { readReview } from '@/lib/reviews/detail';
import { MEAL_TABLES } from '@/lib/reviews/meals';
import { useAccountStore } from '@/stores/accountStore';

export default function ReviewRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const live = useLive(readReview, MEAL_TABLES, id);
  const signedIn = useAccountStore((state) => state.status === 'signedIn');
  return (
    <LoadedPage title={t('journal.review.title')} live={live}>
      {(review) => {
        if (review) return <OwnReview review={review} />;
        if (signedIn && isId(id)) return <FriendReview id={id} />;
        return <Missing title={t('journal.review.missingTitle')} body={t('journal.review.missingBody')} />;
      }}
    </LoadedPage>
  );
}
