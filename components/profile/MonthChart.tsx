import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { verdictLook } from '@/components/ui/verdictLook';
import { VERDICTS } from '@/lib/base/types';
import { tallyInWords } from '@/lib/reviews/history';
import type { MonthTally } from '@/lib/reviews/stats';
import { sizes, space, themedStyles, useTheme } from '@/theme';

interface Props {
  months: MonthTally[];
}

const TALLEST = 76;

const mealsIn = ({ gem, disappointment }: MonthTally) => gem + disappointment;

export function MonthChart({ months }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const unit = TALLEST / Math.max(3, ...months.map(mealsIn));
  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        {months.map((tally) => (
          <Tap
            key={tally.month}
            onPress={() => router.push({ pathname: '/journal/meals', params: { month: tally.month } })}
            style={styles.column}
          >
            {mealsIn(tally) > 0 && (
              <Txt aria-hidden variant="badge">
                {mealsIn(tally)}
              </Txt>
            )}
            <View role="img" aria-label={tallyInWords(tally) || t('profile.noMeals')} style={styles.stack}>
              {mealsIn(tally) === 0 && <View style={styles.block} />}
              {VERDICTS.filter((verdict) => tally[verdict] > 0).map((verdict) => (
                <View
                  key={verdict}
                  style={[
                    styles.block,
                    { height: tally[verdict] * unit, backgroundColor: colors[verdictLook[verdict].color] },
                  ]}
                />
              ))}
            </View>
            <Txt variant="label">{dayjs(tally.month).format('MMM')}</Txt>
          </Tap>
        ))}
      </View>
      <View style={styles.legend}>
        {VERDICTS.map((verdict) => (
          <View key={verdict} style={styles.key}>
            <Icon name={verdictLook[verdict].icon} color={verdictLook[verdict].color} size={13} />
            <Txt variant="caption">{t(`common.verdicts.${verdict}`)}</Txt>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((c) => ({
  card: { paddingHorizontal: space.gap },
  columns: { flexDirection: 'row' },
  column: { flex: 1, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  stack: { flexDirection: 'column-reverse', gap: 2 },
  block: { width: 26, minHeight: 4, borderRadius: 5, backgroundColor: c.track },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.gutter },
  key: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
