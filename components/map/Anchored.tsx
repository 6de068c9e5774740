import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Point, Size } from '@/lib/base/geometry';
import { worldSize } from '@/lib/map/camera';
import { CHILDREN_ONLY, PLANE_MIDDLE, usePlane } from './mapContext';

interface Props extends Point, Size {
  /** How far below its top edge the spot is. Halfway unless given. */
  foot?: number;
  raised?: boolean;
  children: ReactNode;
}

/** A box that stays on a spot of the map, the same size at every zoom. */
export function Anchored({ x, y, width, height, foot = height / 2, raised, children }: Props) {
  const { origin, zoom } = usePlane();
  const [east, south] = [x - origin.x, y - origin.y];
  const onSpot = useAnimatedStyle(() => {
    const world = worldSize(zoom.get());
    return { transform: [{ translateX: east * world }, { translateY: south * world }] };
  });
  const box = { left: PLANE_MIDDLE - width / 2, top: PLANE_MIDDLE - foot, width, height, zIndex: raised ? 1 : 0 };
  return <Animated.View style={[styles.anchored, box, onSpot]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchored: { position: 'absolute', pointerEvents: CHILDREN_ONLY },
});
