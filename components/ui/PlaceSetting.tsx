import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { alpha, useTheme, type Accent } from '@/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  color?: Accent;
}

/** The illustration of every empty state: a laid table, with the subject on the plate. */
export function PlaceSetting({ icon, color = 'action' }: Props) {
  const { colors } = useTheme();
  const accent = colors[color];
  return (
    <View aria-hidden>
      <Svg width={176} height={104} viewBox="0 0 176 104">
        <Circle cx={88} cy={52} r={49} fill={colors.inset} stroke={colors.hairline} strokeWidth={1.5} />
        <Circle cx={88} cy={52} r={35} fill={alpha(accent, 0.1)} stroke={alpha(accent, 0.35)} strokeWidth={1.5} />
        <G fill="none" stroke={colors.fieldEdge} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M13 22v16a8 8 0 0 0 16 0V22M21 22v62" />
          <Path d="M160 84V22c-8 5-10 20-9 34h9" />
        </G>
        <Path d="M134 2l2.2 5.8L142 10l-5.8 2.2L134 18l-2.2-5.8L126 10l5.8-2.2z" fill={colors.highlight} />
      </Svg>
      <View style={styles.subject}>
        <Icon name={icon} size={32} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  subject: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
