import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { VerdictBadge } from '@/components/ui/VerdictBadge';
import { verdictLook } from '@/components/ui/verdictLook';
import { Thumbnail } from '@/components/wall/Thumbnail';
import { openReview } from '@/hooks/openReview';
import { useLive } from '@/hooks/useLive';
import { useToday } from '@/hooks/useNow';
import { longDate } from '@/lib/base/dates';
import { VERDICTS } from '@/lib/base/types';
import { readPlaceHistory, tallyInWords, type PlaceHistory } from '@/lib/reviews/history';
import { MEAL_TABLES } from '@/lib/reviews/meals';
import { radius, space, useTheme } from '@/theme';

interface Props {
  placeId: string;
}

const VISITS_SHOWN = 20;

function Standing({ visits: [latest], tally, dishes }: PlaceHistory) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card glowing={latest.verdict === 'gem' ? 'gem' : undefined}>
      <View style={styles.line}>
        <Txt variant="heading">{tallyInWords(tally)}</Txt>
        <View style={styles.latest}>
          <Txt variant="caption">{t('journal.history.latest')}</Txt>
          {latest.verdict && <VerdictBadge verdict={latest.verdict} />}
        </View>
      </View>
      <View style={styles.bar}>
        {VERDICTS.filter((verdict) => tally[verdict] > 0).map((verdict) => (
          <View
            key={verdict}
            style={[styles.share, { flex: tally[verdict], backgroundColor: colors[verdictLook[verdict].color] }]}
          />
        ))}
      </View>
      {VERDICTS.map((verdict) => {
        const judged = dishes.filter((dish) => dish.verdict === verdict);
        return (
          judged.length > 0 && (
            <Section key={verdict} title={t(`journal.history.${verdict}`)}>
              <ChipRow wrap>
                {judged.map(({ name, times, reviewId }) => (
                  <Chip
                    tinted
                    key={reviewId}
                    label={times > 1 ? t('journal.history.times', { dish: name, count: times }) : name}
                    icon={verdictLook[verdict].icon}
                    accent={verdictLook[verdict].color}
                    onPress={() => openReview(reviewId)}
                  />
                ))}
              </ChipRow>
            </Section>
          )
        );
      })}
    </Card>
  );
}

function Visits({ visits, placeId }: Pick<PlaceHistory, 'visits'> & Props) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <RowGroup>
      {visits.slice(0, VISITS_SHOWN).map(({ id, dish, cover, verdict, visitedOn }) => (
        <Row
          key={id}
          leading={<Thumbnail photo={cover} icon="restaurant" color="action" />}
          title={dish || t('journal.history.noDish')}
          caption={longDate(visitedOn, today)}
          trailing={verdict && <VerdictBadge inRow verdict={verdict} />}
          onPress={() => openReview(id)}
        />
      ))}
      {visits.length > VISITS_SHOWN && (
        <Row
          title={t('journal.history.allVisits', { count: visits.length })}
          onPress={() => router.push({ pathname: '/journal/meals', params: { placeId } })}
        />
      )}
    </RowGroup>
  );
}

/** The user's tally at a place, what to order again and to skip, and every visit. */
export function VerdictHistory({ placeId }: Props) {
  const { t } = useTranslation();
  const live = useLive(readPlaceHistory, MEAL_TABLES, placeId);
  return (
    <Loaded live={live} skeleton={<Skeleton count={1} />}>
      {(history) =>
        history.visits.length === 0 ? (
          <Section title={t('journal.history.visits')}>
            <Card>
              <Txt color="fgQuiet">{t('journal.history.none')}</Txt>
            </Card>
          </Section>
        ) : (
          <>
            <Section title={t('journal.history.title')}>
              <Standing {...history} />
            </Section>
            <Section title={t('journal.history.visits')}>
              <Visits visits={history.visits} placeId={placeId} />
            </Section>
          </>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.gap,
  },
  latest: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  bar: { flexDirection: 'row', gap: space.tight },
  share: { height: 5, borderRadius: radius.round },
});
