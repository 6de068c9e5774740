import { useCallback, useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Size } from '@/lib/base/geometry';
import { panBy, pointAt, zoomAbout } from '@/lib/map/camera';
import { useLatest } from './useLatest';
import type { Steering } from './useMapCamera';

export const ZOOM_MS = 260;
const COAST_SECONDS = 0.9;
const SLOWEST_FLING = 120;
const FASTEST_FLING = 4000;
// Less than a scroll view asks for, so that a map inside a form takes the drag first.
const DRAG_SLOP = 6;

interface MapGestures {
  /** For the whole map, so that a drag can start on a pin. */
  moves: ComposedGesture;
  /** For the ground alone. */
  taps: ComposedGesture;
  /** A browser ends a drag that began on a pin with a click on that pin. This tells it from a real one. */
  justDragged(): boolean;
}

export function useMapGestures(steering: Steering, size: Size, onTap?: (point: Point) => void): MapGestures {
  const calm = useReducedMotion();
  const pinched = useSharedValue(false);
  const midpoint = useSharedValue({ left: size.width / 2, top: size.height / 2 });
  const dragging = useSharedValue(false);
  const latestTap = useLatest(onTap);
  const tapAt = useCallback((point: Point) => latestTap.current?.(point), [latestTap]);
  const justDragged = useCallback(() => dragging.get(), [dragging]);

  return useMemo(() => {
    const { current, heading, hold, glide } = steering;

    const drag = Gesture.Pan()
      .minDistance(DRAG_SLOP)
      .averageTouches(true)
      .onBegin(() => {
        pinched.set(false);
        // A finger stops a coasting map. It lets a zoom finish, since it may be the next double tap.
        if (current().zoom === heading().zoom && current() !== heading()) glide(current(), 0);
      })
      .onStart(() => dragging.set(true))
      .onChange(({ changeX, changeY }) => hold(panBy(current(), changeX, changeY)))
      .onEnd(({ velocityX, velocityY }) => {
        const speed = Math.hypot(velocityX, velocityY);
        const coasts = speed > SLOWEST_FLING && !pinched.get() && !calm;
        // A cubic ease starts at three times its mean speed, so this takes over from the finger without a jolt.
        const reach = coasts ? (Math.min(1, FASTEST_FLING / speed) * COAST_SECONDS) / 3 : 0;
        glide(panBy(current(), velocityX * reach, velocityY * reach), coasts ? COAST_SECONDS * 1000 : 0);
        requestAnimationFrame(() => dragging.set(false));
      });

    const pinch = Gesture.Pinch()
      // The gesture's own focal point is measured from the window in a browser, and from the view on a phone.
      .onTouchesMove(({ allTouches: [first, second] }) => {
        if (second) midpoint.set({ left: (first.x + second.x) / 2, top: (first.y + second.y) / 2 });
      })
      .onChange(({ scaleChange }) => {
        const { left, top } = midpoint.get();
        pinched.set(true);
        hold(zoomAbout(current(), Math.log2(scaleChange), pointAt(current(), size, left, top)));
      })
      .onEnd(() => glide(current(), 0));

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(250)
      .onEnd(({ x, y }) => glide(zoomAbout(heading(), 1, pointAt(current(), size, x, y)), ZOOM_MS));

    const tap = Gesture.Tap()
      .maxDistance(DRAG_SLOP)
      .onEnd(({ x, y }) => scheduleOnRN(tapAt, pointAt(current(), size, x, y)));

    return { moves: Gesture.Simultaneous(drag, pinch), taps: Gesture.Exclusive(doubleTap, tap), justDragged };
  }, [steering, size, calm, pinched, midpoint, dragging, tapAt, justDragged]);
}
