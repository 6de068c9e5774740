import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/lib/base/geometry';
import { cornerOf, edgeSpeed, slotAt, type Grid } from '@/lib/photos/gridLayout';

export interface ScrollFrame {
  /** The heights of the scrolling view and of all its content, and how far down that the grid starts. */
  window: number;
  content: number;
  gridTop: number;
}

interface Hold {
  id: string;
  /** At the moment of lifting: the tile's corner, the finger on the screen and down the grid, and the scroll. */
  corner: Point;
  finger: Point;
  fingerInGrid: number;
  scrolled: number;
}

const HOLD_MS = 250;

/** A finger that is only resting on a tile near the edge does not scroll. */
const STILL = 12;

/** Hold and drag to reorder. The order is kept on the UI thread while a tile is held, and reported when it is dropped. */
export function useGridDrag(
  ids: string[],
  grid: Grid,
  frame: ScrollFrame,
  onMove: (id: string, position: number) => void,
) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const scrolled = useSharedValue(0);
  const order = useSharedValue(ids);
  const hold = useSharedValue<Hold | null>(null);
  const travel = useSharedValue<Point>({ x: 0, y: 0 });
  const [heldId, setHeldId] = useState<string | null>(null);

  useEffect(() => order.set(ids), [ids, order]);

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    if (!hold.get()) scrolled.set(contentOffset.y);
  });

  const heldAt = useDerivedValue(() => {
    const held = hold.get();
    const { x, y } = travel.get();
    return (
      held && {
        x: held.corner.x + x,
        y: clamp(held.corner.y + y + scrolled.get() - held.scrolled, -grid.tile, grid.height - grid.tile * 0.8),
      }
    );
  });

  useAnimatedReaction(
    () => heldAt.get(),
    (corner) => {
      const id = hold.get()?.id;
      if (!corner || !id || !order.get().includes(id)) return;
      const slot = Math.min(grid.count - 1, slotAt(grid, { x: corner.x + grid.tile / 2, y: corner.y + grid.tile / 2 }));
      if (order.get()[slot] === id) return;
      const others = order.get().filter((other) => other !== id);
      order.set([...others.slice(0, slot), id, ...others.slice(slot)]);
    },
  );

  const edgeScrolling = useFrameCallback(({ timeSincePreviousFrame }) => {
    const held = hold.get();
    if (!held || Math.abs(travel.get().y) < STILL) return;
    const fingerInWindow = frame.gridTop + held.fingerInGrid - held.scrolled + travel.get().y;
    const step = edgeSpeed(fingerInWindow, frame.window) * Math.min(50, timeSincePreviousFrame ?? 0);
    if (step === 0) return;
    scrolled.set(clamp(scrolled.get() + step, 0, Math.max(0, frame.content - frame.window)));
    scrollTo(scroller, 0, scrolled.get(), false);
  }, false);
  useEffect(() => edgeScrolling.setActive(heldId !== null), [edgeScrolling, heldId]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .activateAfterLongPress(HOLD_MS)
        .onStart(({ x, y, absoluteX, absoluteY }) => {
          const slot = slotAt(grid, { x, y });
          const id = order.get()[slot];
          if (!id) return;
          const finger = { x: absoluteX, y: absoluteY };
          travel.set({ x: 0, y: 0 });
          hold.set({ id, corner: cornerOf(grid, slot), finger, fingerInGrid: y, scrolled: scrolled.get() });
          scheduleOnRN(setHeldId, id);
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          const held = hold.get();
          if (held) travel.set({ x: absoluteX - held.finger.x, y: absoluteY - held.finger.y });
        })
        .onFinalize(() => {
          const held = hold.get();
          if (!held) return;
          hold.set(null);
          scheduleOnRN(onMove, held.id, order.get().indexOf(held.id));
          scheduleOnRN(setHeldId, null);
        }),
    [grid, hold, onMove, order, scrolled, travel],
  );

  return { gesture, scroller, onScroll, order, heldId, heldAt };
}
