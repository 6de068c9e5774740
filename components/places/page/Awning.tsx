import { StyleSheet, View } from 'react-native';
import { alpha, radius, useTheme, type ColorName } from '@/theme';

interface Props {
  color: ColorName;
}

export const AWNING_HEIGHT = 46;

const STRIPES = Array.from({ length: 11 }, (_, index) => index);

/** The striped, scalloped canopy over a shopfront. It hangs over whatever follows it. */
export function Awning({ color }: Props) {
  const { colors, dark } = useTheme();
  const cloth = [alpha(colors[color], 0.82), alpha(colors[color], dark ? 0.2 : 0.12)];
  return (
    <View aria-hidden style={styles.awning}>
      {STRIPES.map((index) => (
        <View key={index} style={[styles.stripe, { backgroundColor: colors.panel }]}>
          <View style={[styles.stripe, { backgroundColor: cloth[index % 2] }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  awning: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: AWNING_HEIGHT,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  stripe: { flex: 1, borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
});
