import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { verdictLook } from '@/components/ui/verdictLook';
import { useToday } from '@/hooks/useNow';
import { shortDate } from '@/lib/base/dates';
import { fold } from '@/lib/base/text';
import type { PastDish } from '@/lib/reviews/history';
import type { Meal } from '@/lib/reviews/meals';

const MOST_SUGGESTIONS = 8;

export function LastVisit({ meal: { dish, verdict, visitedOn } }: { meal: Meal }) {
  const { t } = useTranslation();
  const date = shortDate(visitedOn, useToday());
  if (!verdict) return null;
  return (
    <View style={styles.line}>
      <Icon name="time-outline" size={16} color="fgQuiet" />
      <Txt variant="caption" style={styles.words}>
        {t(dish ? 'compose.lastTime' : 'compose.lastTimeWithoutDish', {
          date,
          dish,
          verdict: t(`journal.aVerdict.${verdict}`),
        })}
      </Txt>
    </View>
  );
}

interface Props {
  dishes: PastDish[];
  typed: string;
  onPick(dish: string): void;
}

export function PastDishes({ dishes, typed, onPick }: Props) {
  const { t } = useTranslation();
  const wanted = fold(typed);
  const suggestions = dishes
    .filter(({ name }) => name !== typed && fold(name).includes(wanted))
    .slice(0, MOST_SUGGESTIONS);
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map(({ name, verdict }) => (
        <Chip
          key={name}
          label={name}
          spoken={t('compose.pastDish', { dish: name, verdict: t(`journal.aVerdict.${verdict}`) })}
          icon={verdictLook[verdict].outline}
          onPress={() => onPick(name)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  words: { flex: 1 },
});
