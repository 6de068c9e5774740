import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PIN } from '@/lib/map/labels';
import { useTheme, type ColorName } from '@/theme';

export interface PinLook {
  color: ColorName;
  icon: IconName;
}

interface Props extends PinLook {
  large?: boolean;
}

const DROP = 'M16 39.2C11.5 34.2 1 26.4 1 16a15 15 0 0 1 30 0c0 10.4-10.5 18.2-15 23.2Z';

/** Its tip is the middle of its bottom edge, large or not. */
export function PinShape({ color, icon, large }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pin, large && styles.large]}>
      <Svg {...PIN} style={StyleSheet.absoluteFill}>
        <Path d={DROP} fill={colors[color]} stroke={colors.onSolid} strokeWidth={1.5} strokeLinejoin="round" />
      </Svg>
      <Icon name={icon} size={16} color="onSolid" />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { ...PIN, alignSelf: 'center', alignItems: 'center', justifyContent: 'center', paddingBottom: 7 },
  large: { transform: [{ scale: 1.3 }], transformOrigin: 'bottom' },
});
