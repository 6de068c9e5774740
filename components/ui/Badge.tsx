import { StyleSheet, View } from 'react-native';
import { radius, tint, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  label: string;
  icon?: IconName;
  /** `onPhoto` gives white on a dark ground, for lying over a picture. */
  color?: ColorName;
  /** The glyph alone, where a row has no room for the word. */
  compact?: boolean;
}

export function Badge({ label, icon, color = 'action', compact }: Props) {
  const { colors } = useTheme();
  const ground = color === 'onPhoto' ? { backgroundColor: colors.photoShade } : tint(colors[color]);
  return (
    <View style={[styles.badge, ground]} {...(compact && { accessible: true, role: 'img', 'aria-label': label })}>
      {icon && <Icon name={icon} size={13} color={color} />}
      {!compact && (
        <Txt variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {label}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 8,
    borderRadius: radius.badge,
  },
});
