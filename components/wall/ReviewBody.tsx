import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoCarousel } from '@/components/photos/PhotoCarousel';
import { PlaceRow } from '@/components/places/PlaceRow';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Scroller } from '@/components/ui/Scroller';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { VerdictBadge } from '@/components/ui/VerdictBadge';
import { useToday } from '@/hooks/useNow';
import { longDate } from '@/lib/base/dates';
import type { PhotoRef, PlaceFacts, Review } from '@/lib/base/types';
import { sizes, space } from '@/theme';
import { VerdictCover } from './VerdictCover';

interface Props {
  review: Pick<Review, 'dish' | 'note' | 'verdict' | 'visitedOn'> & { place: PlaceFacts; photos: PhotoRef[] };
  /** The cover's index among the photos. */
  startAt: number;
  /** Above the verdict: whose review it is. */
  byline?: ReactNode;
  onChangeVerdict?(): void;
  onRefresh?(): Promise<unknown>;
  /** Under the place: reactions and the like. */
  children?: ReactNode;
}

/** Anyone's review, for a Page with `scroll={false}`. */
export function ReviewBody({ review, startAt, byline, onChangeVerdict, onRefresh, children }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { place, photos, verdict, dish, note } = review;
  const badge = verdict ? (
    <VerdictBadge verdict={verdict} />
  ) : (
    <Badge color="highlight" label={t('journal.review.draft')} />
  );
  return (
    <Scroller flush onRefresh={onRefresh}>
      {photos.length > 0 ? (
        <PhotoCarousel photos={photos} startAt={startAt} />
      ) : (
        verdict && <VerdictCover verdict={verdict} />
      )}
      <View style={styles.words}>
        {byline}
        <View>
          <View style={styles.line}>
            {verdict && onChangeVerdict ? (
              <Tap
                label={t('journal.review.verdictButton', { verdict: t(`common.verdict.${verdict}`) })}
                onPress={onChangeVerdict}
                style={[styles.line, styles.close]}
              >
                {badge}
                <Icon name="chevron-down" size={14} color="fgQuiet" />
              </Tap>
            ) : (
              badge
            )}
            <Txt variant="caption" style={styles.date}>
              {longDate(review.visitedOn, today)}
            </Txt>
          </View>
          <Txt selectable variant="subtitle" role="heading" aria-level={2}>
            {dish || t('journal.review.untitled', { place: place.name })}
          </Txt>
        </View>
        {note ? (
          <Txt selectable style={styles.note}>
            {note}
          </Txt>
        ) : null}
        <Card flush>
          <PlaceRow detailed place={place} />
        </Card>
        {children}
      </View>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.wide, paddingHorizontal: space.gutter, paddingTop: space.tight, paddingBottom: space.section },
  line: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: 10 },
  close: { gap: 3 },
  date: { flex: 1 },
  note: { textAlign: 'auto' },
});
