import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { verdictLook } from '@/components/ui/verdictLook';
import type { Verdict } from '@/lib/base/types';
import { useTheme } from '@/theme';

interface Props {
  verdict: Verdict;
  chosen: boolean;
  /** Runs from 0 to 1 as the verdict is chosen, and rests at 1. */
  flourish: SharedValue<number>;
}

type Flight = { x: number[]; y: number[] };

const BEATS = [0, 0.3, 0.6, 1];

// A gem jumps and throws sparks. A cloud sags, and it rains.
const MOTION: Record<Verdict, { scale: number[]; tilt: number[]; drop: number[]; angle: string; flights: Flight[] }> = {
  gem: {
    scale: [0.8, 1.3, 0.96, 1],
    tilt: [0, -12, 6, 0],
    drop: [0, -4, 0, 0],
    angle: '45deg',
    flights: [
      [-48, -6],
      [-34, -28],
      [0, -38],
      [34, -28],
      [48, -6],
    ].map(([x, y]) => ({ x: [x / 3, x], y: [y / 3, y] })),
  },
  disappointment: {
    scale: [1, 0.94, 0.98, 1],
    tilt: [0, 5, -4, 0],
    drop: [-3, 4, 2, 0],
    angle: '20deg',
    flights: [
      [-26, 22],
      [-14, 34],
      [4, 28],
      [20, 36],
      [30, 20],
    ].map(([x, y]) => ({ x: [x, x - 8], y: [y - 24, y] })),
  },
};

function Fleck({ verdict, flourish, flight }: Omit<Props, 'chosen'> & { flight: Flight }) {
  const backgroundColor = useTheme().colors[verdictLook[verdict].color];
  const { angle } = MOTION[verdict];
  const fly = useAnimatedStyle(() => ({
    opacity: interpolate(flourish.get(), BEATS, [0, 1, 1, 0]),
    transform: [
      { translateX: interpolate(flourish.get(), [0, 1], flight.x) },
      { translateY: interpolate(flourish.get(), [0, 1], flight.y) },
      { rotate: angle },
    ],
  }));
  return <Animated.View style={[styles[verdict], { backgroundColor }, fly]} />;
}

export function VerdictGlyph({ verdict, chosen, flourish }: Props) {
  const { color, icon, outline } = verdictLook[verdict];
  const { scale, tilt, drop, flights } = MOTION[verdict];
  const move = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(flourish.get(), BEATS, drop) },
      { scale: interpolate(flourish.get(), BEATS, scale) },
      { rotate: `${interpolate(flourish.get(), BEATS, tilt)}deg` },
    ],
  }));
  return (
    <View style={styles.stage}>
      {chosen &&
        flights.map((flight, index) => <Fleck key={index} verdict={verdict} flourish={flourish} flight={flight} />)}
      <Animated.View style={move}>
        <Icon name={chosen ? icon : outline} size={42} color={chosen ? color : 'fgQuiet'} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center' },
  gem: { position: 'absolute', width: 6, height: 6, borderRadius: 1 },
  disappointment: { position: 'absolute', width: 2, height: 9, borderRadius: 1 },
});
