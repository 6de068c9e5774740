import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { radius, springs, themedStyles } from '@/theme';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'title' | 'caption' | 'icon' | 'color' | 'flush'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: Props) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(value ? 20 : 0, springs.firm) }] }));
  return (
    <Row
      {...row}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, value && styles.thumbOn, slide]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((c) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: c.fieldEdge,
    backgroundColor: c.track,
  },
  trackOn: { borderColor: c.action, backgroundColor: c.action },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: c.fgQuiet },
  thumbOn: { backgroundColor: c.onSolid },
}));
