import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { recommend } from '@/components/inbox/recommend';
import { savePlaceToList } from '@/components/lists/pickList';
import { ReactionBar } from '@/components/people/ReactionBar';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Strip } from '@/components/ui/Strip';
import { verdictLook } from '@/components/ui/verdictLook';
import { limits } from '@/constants/limits';
import { editMeal, logMeal } from '@/hooks/composing';
import { useReviewActions } from '@/hooks/useReviewActions';
import { VERDICTS } from '@/lib/base/types';
import type { ReviewDetail } from '@/lib/reviews/detail';
import { useAccountStore } from '@/stores/accountStore';
import { showMenu } from '@/stores/promptStore';
import { space } from '@/theme';
import { AUDIENCE_ICONS } from './audienceIcons';
import { ReviewBody } from './ReviewBody';

interface Props {
  review: ReviewDetail;
}

export function OwnReview({ review }: Props) {
  const { t } = useTranslation();
  const { id, place, photos, published, audience } = review;
  const { setVerdict, remove } = useReviewActions(review);
  const signedIn = useAccountStore((state) => state.status === 'signedIn');
  const edit = () => editMeal(id);

  const chooseVerdict = () =>
    showMenu(
      t('journal.review.changeVerdict'),
      VERDICTS.map((verdict) => ({
        ...verdictLook[verdict],
        label: t(`common.verdict.${verdict}`),
        checked: verdict === review.verdict,
        run: () => setVerdict(verdict),
      })),
    );
  const showMore = () =>
    showMenu(place.name, [
      { label: t('journal.review.changeVerdict'), icon: 'swap-horizontal', run: chooseVerdict },
      { label: t('lists.addToList'), icon: 'bookmark', run: () => savePlaceToList(place) },
      { label: t('common.delete'), icon: 'trash', kind: 'danger', run: remove },
    ]);

  return (
    <Page
      title={t('journal.review.title')}
      scroll={false}
      actions={
        <>
          <IconButton bare icon="create-outline" label={t('common.edit')} onPress={edit} />
          <IconButton bare icon="ellipsis-horizontal" label={t('common.more')} onPress={showMore} />
        </>
      }
      top={
        photos.length > limits.photos && (
          <Strip
            icon="images"
            text={t('journal.review.tooManyPhotos', { count: photos.length, most: limits.photos })}
            action={{ label: t('journal.review.trim'), onPress: edit }}
          />
        )
      }
      footer={
        published ? (
          <ButtonRow>
            <Button
              grow
              kind="outline"
              icon="repeat"
              label={t('journal.review.logAgain')}
              onPress={() => logMeal(place)}
            />
            <Button
              grow
              kind="gold"
              icon="paper-plane"
              label={t('journal.review.recommend')}
              onPress={() => recommend({ places: [place], reviewId: id })}
            />
          </ButtonRow>
        ) : (
          <Button label={t('journal.review.finishDraft')} onPress={edit} />
        )
      }
    >
      <ReviewBody
        review={review}
        startAt={photos.findIndex((photo) => photo.id === review.coverPhotoId)}
        onChangeVerdict={chooseVerdict}
      >
        {published && <ReactionBar reviewId={id} />}
        {signedIn && (
          <View style={styles.standing}>
            <Badge color="fgQuiet" icon={AUDIENCE_ICONS[audience]} label={t(`journal.audience.${audience}`)} />
            <SyncMark labelled withRetry reviewId={id} />
          </View>
        )}
      </ReviewBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  standing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.wide },
});
