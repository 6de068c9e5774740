import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';
import { springs } from '@/theme';

interface Props {
  children: ReactNode;
  /** Its turn among neighbours that enter one after another. */
  order?: number;
  style?: StyleProp<ViewStyle>;
}

const STAGGER_MS = 70;

/** Fades in and rises when first drawn. */
export function Entrance({ children, order = 0, style }: Props) {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withDelay(order * STAGGER_MS, withSpring(1, springs.firm))), [order, shown]);
  const rise = useAnimatedStyle(() => ({ opacity: shown.get(), transform: [{ translateY: (1 - shown.get()) * 12 }] }));
  return <Animated.View style={[style, rise]}>{children}</Animated.View>;
}
