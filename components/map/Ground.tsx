import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PLANE_MIDDLE, usePlane } from './mapContext';

interface Props {
  /** The zoom that its children are laid out for, measured from the plane's origin. Key it by this too. */
  level: number;
  children: ReactNode;
}

/** Scenery that grows and shrinks with the map. */
export function Ground({ level, children }: Props) {
  const { zoom } = usePlane();
  const scaled = useAnimatedStyle(() => ({ transform: [{ scale: 2 ** (zoom.get() - level) }] }));
  return (
    <Animated.View aria-hidden style={[styles.ground, scaled]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', left: PLANE_MIDDLE, top: PLANE_MIDDLE, pointerEvents: 'none' },
});
