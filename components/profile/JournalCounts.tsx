import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { verdictLook } from '@/components/ui/verdictLook';
import type { Tally } from '@/lib/reviews/history';
import { space, themedStyles } from '@/theme';

interface Props {
  tally: Tally;
  places: number;
}

export function JournalCounts({ tally, places }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cells = [
    { name: 'all', count: tally.gem + tally.disappointment, icon: 'restaurant', color: 'action' },
    { name: 'places', count: places, icon: 'location', color: 'highlight' },
    { name: 'gem', count: tally.gem, ...verdictLook.gem },
    { name: 'disappointment', count: tally.disappointment, ...verdictLook.disappointment },
  ] as const;
  return (
    <Card flush style={styles.grid}>
      {cells.map(({ name, count, icon, color }, index) => (
        <Tap
          key={name}
          onPress={() =>
            router.push(
              name === 'places' ? '/journal/places' : { pathname: '/journal/meals', params: { verdict: name } },
            )
          }
          style={[styles.cell, index % 2 === 1 && styles.right, index > 1 && styles.lower]}
        >
          <View style={styles.figure}>
            <Txt variant="subtitle">{t('journal.number', { count })}</Txt>
            <Icon name={icon} size={18} color={color} />
          </View>
          <Txt variant="caption" numberOfLines={1}>
            {t(`profile.counts.${name}`)}
          </Txt>
        </Tap>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((c) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', paddingHorizontal: 14, paddingVertical: space.wide, borderColor: c.hairline },
  right: { borderLeftWidth: 1 },
  lower: { borderTopWidth: 1 },
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
