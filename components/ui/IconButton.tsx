import type { StyleProp, ViewStyle } from 'react-native';
import { radius, sizes, themedStyles, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tap } from './Tap';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Without the disc, as in a page's header. */
  bare?: boolean;
  color?: ColorName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  bare,
  color = bare ? 'action' : 'fgStrong',
  busy,
  disabled,
  style,
}: Props) {
  const styles = useStyles();
  return (
    <Tap
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.target, !bare && styles.disc, disabled && styles.disabled, style]}
    >
      {busy ? <Spinner silent /> : <Icon name={icon} size={bare ? 22 : 20} color={color} />}
    </Tap>
  );
}

const useStyles = themedStyles((c) => ({
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disc: { backgroundColor: c.panel, borderColor: c.hairline, borderWidth: 1 },
  disabled: { opacity: 0.45 },
}));
