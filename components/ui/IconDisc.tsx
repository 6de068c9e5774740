import { StyleSheet, View } from 'react-native';
import { radius, tint, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function IconDisc({ name, color = 'action', size = 40 }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, tint(colors[color]), { width: size, height: size }]}>
      <Icon name={name} color={color} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
