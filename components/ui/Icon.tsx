import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the control around it carries the name. */
export function Icon({ name, size = 20, color = 'fgStrong' }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
