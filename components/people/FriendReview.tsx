import { useTranslation } from 'react-i18next';
import { recommend } from '@/components/inbox/recommend';
import { savePlaceToList } from '@/components/lists/pickList';
import { Missing } from '@/components/shell/Missing';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { LoadedPage } from '@/components/ui/LoadedPage';
import { Page } from '@/components/ui/Page';
import { ReviewBody } from '@/components/wall/ReviewBody';
import { useFromFriends } from '@/hooks/useFromFriends';
import { useLive } from '@/hooks/useLive';
import { services } from '@/lib/boot/services';
import { placeOf, readFriendMeal, refreshFriendMeal, type FriendMeal } from '@/lib/people/friendMeals';
import { refreshReactions } from '@/lib/people/reactions';
import { readPlace } from '@/lib/places/records';
import { showPersonMenu } from './personMenu';
import { PersonRow } from './PersonRow';
import { ReactionBar } from './ReactionBar';
import { StaleStrip } from './StaleStrip';

interface Props {
  id: string;
}

// The friend may have eaten at a place that is the user's own.
const ownCopyOf = async (meal: FriendMeal) => (await readPlace(services().db, meal.place.id)) ?? placeOf(meal);

export function FriendReview({ id }: Props) {
  const { t } = useTranslation();
  const kept = useLive(readFriendMeal, ['friendMeals'], id);
  const { data: readable, error, reload } = useFromFriends(refreshFriendMeal, id);
  const title = t('journal.review.title');
  if (readable === false) return <Missing title={t('people.review.goneTitle')} body={t('people.review.goneBody')} />;

  return (
    <LoadedPage title={title} live={{ data: kept.data ?? undefined, error: error ?? kept.error, reload }}>
      {(meal) => (
        <Page
          title={title}
          scroll={false}
          actions={
            <IconButton
              bare
              icon="ellipsis-horizontal"
              label={t('common.more')}
              onPress={() => showPersonMenu(meal.author, id)}
            />
          }
          top={<StaleStrip error={error} onRetry={reload} />}
          footer={
            <ButtonRow>
              <Button
                grow
                kind="outline"
                icon="bookmark"
                label={t('lists.addToList')}
                onPress={() => ownCopyOf(meal).then(savePlaceToList)}
              />
              <Button
                grow
                kind="gold"
                icon="paper-plane"
                label={t('journal.review.recommend')}
                onPress={async () => recommend({ places: [await ownCopyOf(meal)] })}
              />
            </ButtonRow>
          }
        >
          <ReviewBody
            review={meal}
            startAt={meal.coverAt}
            byline={<PersonRow flush brief person={meal.author} />}
            onRefresh={() => Promise.allSettled([reload(), refreshReactions(services(), id)])}
          >
            <ReactionBar reviewId={id} />
          </ReviewBody>
        </Page>
      )}
    </LoadedPage>
  );
}
