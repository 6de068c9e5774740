import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { space, themedStyles } from '@/theme';

interface Props {
  /** A count that is not known shows as a dash. */
  cells: { label: string; count?: number | null; onPress?(): void }[];
}

export function Counts({ cells }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.cells}>
      {cells.map(({ label, count, onPress }, index) => {
        const Cell = onPress ? Tap : View;
        return (
          <Cell key={label} accessible {...(onPress && { onPress })} style={[styles.cell, index > 0 && styles.divided]}>
            <Txt variant="subtitle">
              {typeof count === 'number' ? t('people.counts.known', { count }) : t('people.counts.unknown')}
            </Txt>
            <Txt variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {label}
            </Txt>
          </Cell>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  cells: { flexDirection: 'row', paddingVertical: space.wide },
  cell: { flex: 1, alignItems: 'center' },
  divided: { borderLeftWidth: 1, borderColor: c.hairline },
}));
