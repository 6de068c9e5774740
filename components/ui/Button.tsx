import type { StyleProp, ViewStyle } from 'react-native';
import { radius, sizes, space, themedStyles, tint, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { joinStyles } from './joinStyles';
import { Spinner } from './Spinner';
import { Tap } from './Tap';
import { Txt } from './Txt';

const INKS = {
  solid: 'onSolid',
  gold: 'onSolid',
  outline: 'fgStrong',
  tinted: 'action',
  danger: 'hazard',
  plain: 'action',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof INKS;
  icon?: IconName;
  /** A pill that fits at the end of a row. */
  small?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, such as "Follow Mara". */
  spoken?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = 'solid', icon, small, grow, busy, disabled, spoken, style }: Props) {
  const styles = useStyles();
  return (
    <Tap
      label={spoken}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[joinStyles(styles, 'button', kind, { small, grow, disabled }), style]}
    >
      {busy ? (
        <Spinner silent color={INKS[kind]} />
      ) : (
        icon && <Icon name={icon} color={INKS[kind]} size={small ? 15 : 18} />
      )}
      <Txt center variant={small ? 'chip' : 'button'} color={INKS[kind]} style={styles.label}>
        {label}
      </Txt>
    </Tap>
  );
}

const useStyles = themedStyles((c) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    paddingHorizontal: 10,
    paddingVertical: space.tight,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  solid: { backgroundColor: c.action },
  gold: { backgroundColor: c.highlight },
  outline: { borderColor: c.fieldEdge },
  tinted: tint(c.action),
  danger: tint(c.hazard),
  plain: { minHeight: sizes.touch },
  small: { minHeight: sizes.touch, gap: 6, paddingHorizontal: 14, borderRadius: radius.round },
  // The reduced padding fits an icon and a nine-letter label in half of a 320-point row.
  grow: { flex: 1, paddingHorizontal: space.tight },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
