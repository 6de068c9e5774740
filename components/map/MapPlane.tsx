import { useMemo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Size } from '@/lib/base/geometry';
import { worldSize, type Camera } from '@/lib/map/camera';
import { CHILDREN_ONLY, PLANE_MIDDLE, PlaneContext, type Plane } from './mapContext';

interface Props extends Omit<Plane, 'zoom'> {
  live: DerivedValue<Camera>;
  size: Size;
  children: ReactNode;
}

export function MapPlane({ live, origin, justDragged, size, children }: Props) {
  const density = PixelRatio.get();
  const zoom = useDerivedValue(() => live.get().zoom);
  const plane = useMemo(() => ({ origin, zoom, justDragged }), [origin, zoom, justDragged]);
  const shift = useAnimatedStyle(() => {
    const camera = live.get();
    const world = worldSize(camera.zoom);
    return {
      transform: [
        { translateX: Math.round(((origin.x - camera.x) * world + size.width / 2) * density) / density },
        { translateY: Math.round(((origin.y - camera.y) * world + size.height / 2) * density) / density },
      ],
    };
  });
  return (
    <Animated.View style={[styles.plane, shift]}>
      <PlaneContext value={plane}>{children}</PlaneContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  plane: {
    position: 'absolute',
    left: -PLANE_MIDDLE,
    top: -PLANE_MIDDLE,
    width: PLANE_MIDDLE * 2,
    height: PLANE_MIDDLE * 2,
    pointerEvents: CHILDREN_ONLY,
    // Gives it a layer of its own in a browser, which then slides it without painting.
    backfaceVisibility: 'hidden',
  },
});
