import { View } from 'react-native';
import { radius, sizes, themedStyles, tint, useTheme, type Accent } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  label: string;
  onPress(): void;
  /** Left out for a chip that only acts, such as a suggestion. */
  selected?: boolean;
  icon?: IconName;
  accent?: Accent;
  /** In its accent, as when selected. */
  tinted?: boolean;
  spoken?: string;
}

export function Chip({ label, onPress, selected, icon, accent = 'action', tinted = selected, spoken }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = tinted ? accent : 'fgBody';
  return (
    // Browsers read aria-pressed and phones read the state.
    <Tap
      label={spoken}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={styles.ground}>
        <View style={[styles.chip, tinted && tint(colors[accent])]}>
          {icon && <Icon name={icon} size={15} color={ink} />}
          <Txt variant="chip" color={ink} numberOfLines={1} style={styles.label}>
            {label}
          </Txt>
        </View>
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((c) => ({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, maxWidth: 260, justifyContent: 'center' },
  ground: { borderRadius: radius.chip, backgroundColor: c.panel },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 12,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: c.hairline,
  },
  label: { flexShrink: 1 },
}));
