import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { verdictLook } from '@/components/ui/verdictLook';
import { VERDICTS, type Verdict } from '@/lib/base/types';
import { alpha, fonts, glow, radius, space, themedStyles, useTheme } from '@/theme';
import { VerdictGlyph } from './VerdictGlyph';

interface Props {
  value: Verdict | null;
  onChange(verdict: Verdict): void;
}

const FLOURISH = { duration: 600, easing: Easing.out(Easing.quad) };

function VerdictTile({ verdict, value, onChange }: Props & { verdict: Verdict }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color } = verdictLook[verdict];
  const accent = useTheme().colors[color];
  const chosen = value === verdict;
  const flourish = useSharedValue(1);

  const choose = () => {
    flourish.set(0);
    flourish.set(withTiming(1, FLOURISH));
    AccessibilityInfo.announceForAccessibility(t(`compose.chosen.${verdict}`));
    onChange(verdict);
  };

  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      onPress={choose}
      style={[
        styles.tile,
        chosen && [styles.chosen, glow(accent), { borderColor: accent, backgroundColor: alpha(accent, 0.1) }],
      ]}
    >
      <VerdictGlyph verdict={verdict} chosen={chosen} flourish={flourish} />
      <Txt
        center
        variant="button"
        color={chosen ? color : 'fgQuiet'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.word}
      >
        {t(`common.verdict.${verdict}`)}
      </Txt>
    </Tap>
  );
}

export function VerdictChoice(props: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('compose.verdict')} style={styles.pair}>
      {VERDICTS.map((verdict) => (
        <VerdictTile key={verdict} verdict={verdict} {...props} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  pair: { flexDirection: 'row', gap: 10 },
  tile: {
    flex: 1,
    minHeight: 124,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    padding: 4,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: c.hairline,
    backgroundColor: c.panel,
  },
  chosen: { padding: 3, borderWidth: 2 },
  word: { fontFamily: fonts.heavy, fontSize: 16, letterSpacing: -0.3 },
}));
