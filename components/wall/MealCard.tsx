import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { VerdictBadge } from '@/components/ui/VerdictBadge';
import { limits } from '@/constants/limits';
import { openReview } from '@/hooks/openReview';
import { useToday } from '@/hooks/useNow';
import { recentDate } from '@/lib/base/dates';
import { dotted } from '@/lib/base/text';
import type { Person } from '@/lib/base/types';
import { distanceLabel } from '@/lib/places/distance';
import type { Meal } from '@/lib/reviews/meals';
import { useFix } from '@/stores/positionStore';
import { space } from '@/theme';
import { VerdictCover } from './VerdictCover';

interface Props {
  meal: Meal;
  /** Left out for the user's own. */
  author?: Pick<Person, 'displayName'>;
  reactions?: number;
  /** The part of the note that a search found. */
  excerpt?: string;
  /** A last line, such as a badge. */
  mark?: ReactNode;
}

export const MealCard = memo(function MealCard({ meal, author, reactions = 0, excerpt, mark }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const fix = useFix();
  const { id, place, cover, verdict, dish } = meal;
  const photos = Math.min(meal.photoCount, limits.photos);
  return (
    <Card flush onPress={() => openReview(id)}>
      {cover ? (
        <View>
          <PhotoImage photo={cover} size="small" style={styles.cover} />
          {photos > 1 && (
            <View role="img" aria-label={t('journal.counts.photo', { count: photos })} style={styles.photoCount}>
              <Badge color="onPhoto" icon="images" label={String(photos)} />
            </View>
          )}
        </View>
      ) : (
        verdict && <VerdictCover verdict={verdict} quote={excerpt || meal.note} />
      )}
      <View style={styles.words}>
        <View style={styles.line}>
          <Txt variant="heading" numberOfLines={2} style={styles.grow}>
            {place.name}
          </Txt>
          {verdict && <VerdictBadge inRow verdict={verdict} />}
        </View>
        {dish ? <Txt numberOfLines={2}>{dish}</Txt> : null}
        {cover && excerpt ? (
          <Txt variant="caption" numberOfLines={2}>
            {t('journal.quote', { quote: excerpt })}
          </Txt>
        ) : null}
        <View style={[styles.line, styles.footer]}>
          <View style={[styles.grow, styles.byline]}>
            <Txt variant="caption" numberOfLines={1} style={styles.author}>
              {author?.displayName ?? t('common.you')}
            </Txt>
            <Txt variant="caption">{` · ${dotted(recentDate(meal.visitedOn, today), distanceLabel(place, fix))}`}</Txt>
          </View>
          {reactions > 0 && (
            <View role="img" aria-label={t('journal.counts.reaction', { count: reactions })} style={styles.reactions}>
              <Icon name="happy-outline" size={15} color="fgQuiet" />
              <Txt variant="caption">{reactions}</Txt>
            </View>
          )}
          {!author && <SyncMark reviewId={id} />}
        </View>
        {mark ? <View style={[styles.line, styles.footer]}>{mark}</View> : null}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 16 / 9 },
  photoCount: { position: 'absolute', right: 10, bottom: 10 },
  words: { gap: 2, paddingHorizontal: 14, paddingVertical: space.wide },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  footer: { paddingTop: space.tight },
  grow: { flex: 1 },
  byline: { flexDirection: 'row', overflow: 'hidden' },
  author: { flexShrink: 1 },
  reactions: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
