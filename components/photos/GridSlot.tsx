import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withSpring, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Point } from '@/lib/base/geometry';
import { cornerOf } from '@/lib/photos/gridLayout';
import { radius, springs, themedStyles } from '@/theme';

interface Props {
  id: string;
  index: number;
  tile: number;
  pitch: number;
  order: SharedValue<string[]>;
  /** Given only to the tile that is held, so that the others do no work as the finger moves. */
  heldAt?: DerivedValue<Point | null>;
  /** It was the last one held, so it stays above the rest as it settles. */
  onTop: boolean;
  children: ReactNode;
}

/** Keeps a tile in its place in the order, or under the finger. */
export function GridSlot({ id, index, tile, pitch, order, heldAt, onTop, children }: Props) {
  const styles = useStyles();
  const placed = useAnimatedStyle(() => {
    const held = heldAt?.get();
    const slot = order.get().indexOf(id);
    const { x, y } = cornerOf({ pitch }, slot < 0 ? index : slot);
    return {
      transform: [
        { translateX: held ? held.x : withSpring(x, springs.firm) },
        { translateY: held ? held.y : withSpring(y, springs.firm) },
        { scale: withSpring(held ? 1.08 : 1, springs.lively) },
        { rotate: withSpring(held ? '-2deg' : '0deg', springs.firm) },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.slot, { width: tile, height: tile }, onTop && styles.onTop, heldAt && styles.held, placed]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = themedStyles((c) => ({
  slot: {
    position: 'absolute',
    top: 0,
    left: 0,
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: c.track,
  },
  onTop: { zIndex: 1 },
  held: { zIndex: 2, boxShadow: `0 8px 20px ${c.backdrop}` },
}));
