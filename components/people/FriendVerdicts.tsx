import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { VerdictBadge } from '@/components/ui/VerdictBadge';
import { Thumbnail } from '@/components/wall/Thumbnail';
import { openReview } from '@/hooks/openReview';
import { useFromFriends } from '@/hooks/useFromFriends';
import { useLive } from '@/hooks/useLive';
import { useToday } from '@/hooks/useNow';
import { recentDate } from '@/lib/base/dates';
import { readVerdictsAt, refreshVerdictsAt } from '@/lib/people/verdicts';
import { space } from '@/theme';
import { FoldedRows } from './FoldedRows';
import { PersonRow } from './PersonRow';

interface Props {
  placeId: string;
}

/** Nothing where no friend has been. */
export function FriendVerdicts({ placeId }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { data: visits = [] } = useLive(readVerdictsAt, ['friendMeals'], placeId);
  useFromFriends(refreshVerdictsAt, placeId);
  if (visits.length === 0) return null;

  return (
    <Section title={t('people.verdicts')}>
      <FoldedRows items={visits} atFirst={4}>
        {({ id, author, dish, verdict, visitedOn, cover }) => (
          <PersonRow
            key={id}
            brief
            person={author}
            caption={dish}
            trailing={cover && <Thumbnail photo={cover} icon="restaurant" color="action" />}
            onPress={() => openReview(id)}
          >
            <View style={styles.line}>
              <VerdictBadge verdict={verdict} />
              <Txt variant="caption">{recentDate(visitedOn, today)}</Txt>
            </View>
          </PersonRow>
        )}
      </FoldedRows>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.gap,
    rowGap: 2,
    paddingTop: space.tight,
  },
});
