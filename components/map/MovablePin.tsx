import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/lib/base/geometry';
import { worldSize } from '@/lib/map/camera';
import { Anchored } from './Anchored';
import { usePlane } from './mapContext';
import { PinShape } from './PinShape';

interface Props extends Point {
  onDrop(point: Point): void;
}

const GRIP = 56;

/** Key it by its spot, so that it starts afresh after each drop. */
export function MovablePin({ x, y, onDrop }: Props) {
  const { t } = useTranslation();
  const { zoom } = usePlane();
  const carried = useSharedValue({ right: 0, down: 0 });
  const drag = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationX, translationY }) => carried.set({ right: translationX, down: translationY }))
    .onEnd(({ translationX, translationY }) => {
      const world = worldSize(zoom.get());
      scheduleOnRN(onDrop, { x: x + translationX / world, y: y + translationY / world });
    });
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: carried.get().right }, { translateY: carried.get().down }],
  }));
  return (
    <Anchored x={x} y={y} width={GRIP} height={GRIP} foot={GRIP}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} accessible role="img" aria-label={t('map.picker.pin')} style={styles.grip}>
          <Animated.View style={following}>
            <PinShape large color="action" icon="restaurant" />
          </Animated.View>
        </View>
      </GestureDetector>
    </Anchored>
  );
}

const styles = StyleSheet.create({
  grip: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'auto' },
});
