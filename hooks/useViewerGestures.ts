import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Size } from '@/lib/base/geometry';
import { MOST_ZOOM, withinBounds, zoomAbout, type Zoom } from '@/lib/photos/zoom';
import { springs } from '@/theme';

interface Viewer extends Size {
  startAt: number;
  total: number;
  onPage(index: number): void;
  onZoomed(zoomed: boolean): void;
  onTap(): void;
  onDismiss(index: number): void;
}

const DOUBLE_TAP_ZOOM = 2.5;

/** A flick counts as the distance that it would cover in this many seconds. */
const COAST = 0.15;
const DISMISS_DISTANCE = 130;

/** One finger turns pages, pulls the photo away, or moves it once zoomed. Two fingers or a double tap zoom. */
export function useViewerGestures({ width, height, startAt, total, onPage, onZoomed, onTap, onDismiss }: Viewer) {
  const page = useSharedValue(startAt);
  /** Between two pages while turning. */
  const position = useSharedValue(startAt);
  const pulled = useSharedValue(0);
  const shape = useSharedValue(4 / 3);
  const [scale, x, y] = [useSharedValue(1), useSharedValue(0), useSharedValue(0)];
  const drag = useSharedValue<'turn' | 'pull' | 'move'>('turn');
  const pinching = useSharedValue(false);
  const landed = useSharedValue<Point>({ x: 0, y: 0 });

  return useMemo(() => {
    const current = (): Zoom => {
      'worklet';
      return { scale: scale.get(), x: x.get(), y: y.get() };
    };
    const settle = (wanted: Zoom) => {
      'worklet';
      const zoom = withinBounds(wanted, { width, height }, shape.get());
      scale.set(withSpring(zoom.scale, springs.firm));
      x.set(withSpring(zoom.x, springs.firm));
      y.set(withSpring(zoom.y, springs.firm));
      position.set(withSpring(page.get(), springs.firm));
      pulled.set(withSpring(0, springs.firm));
      scheduleOnRN(onZoomed, zoom.scale > 1);
    };
    const turnTo = (wanted: number) => {
      'worklet';
      const index = clamp(wanted, 0, total - 1);
      if (Math.abs(index - page.get()) > 1) position.set(index);
      page.set(index);
      settle({ scale: 1, x: 0, y: 0 });
      scheduleOnRN(onPage, index);
    };
    const toggleZoom = (focus: Point) => {
      'worklet';
      // A panorama grows until it fills half the height.
      const closer = clamp((height * shape.get()) / width / 2, DOUBLE_TAP_ZOOM, MOST_ZOOM);
      settle(zoomAbout(current(), focus, scale.get() > 1.05 ? 1 : closer));
    };

    const pinch = Gesture.Pinch()
      .onStart(() => {
        pinching.set(true);
        drag.set('move');
      })
      .onChange(({ focalX, focalY, scaleChange }) => {
        const focus = { x: focalX - width / 2, y: focalY - height / 2 };
        const zoom = zoomAbout(current(), focus, clamp(scale.get() * scaleChange, 0.7, MOST_ZOOM * 1.2));
        scale.set(zoom.scale);
        x.set(zoom.x);
        y.set(zoom.y);
      })
      .onEnd(() => {
        pinching.set(false);
        settle(current());
      });

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onBegin((touch) => landed.set({ x: touch.x, y: touch.y }))
      .onStart((touch) => {
        const sideways = Math.abs(touch.x - landed.get().x) > Math.abs(touch.y - landed.get().y);
        drag.set(pinching.get() || scale.get() > 1.05 ? 'move' : sideways ? 'turn' : 'pull');
      })
      .onChange(({ changeX, changeY }) => {
        if (drag.get() === 'pull') return pulled.set(pulled.get() + changeY);
        if (drag.get() === 'turn') {
          const resistance = position.get() < 0 || position.get() > total - 1 ? 3 : 1;
          return position.set(position.get() - changeX / width / resistance);
        }
        x.set(x.get() + changeX);
        y.set(y.get() + changeY);
      })
      .onEnd(({ translationX, velocityX, velocityY }) => {
        if (drag.get() === 'turn') {
          const swept = translationX + velocityX * COAST;
          return turnTo(page.get() - (Math.abs(swept) > width / 4 ? Math.sign(swept) : 0));
        }
        if (drag.get() === 'pull' && Math.abs(pulled.get() + velocityY * COAST) > DISMISS_DISTANCE) {
          return scheduleOnRN(onDismiss, page.get());
        }
        settle({ scale: scale.get(), x: x.get() + velocityX * COAST, y: y.get() + velocityY * COAST });
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(250)
      .maxDistance(32)
      .onStart((touch) => toggleZoom({ x: touch.x - width / 2, y: touch.y - height / 2 }));
    const tap = Gesture.Tap()
      .maxDistance(8)
      .onStart(() => scheduleOnRN(onTap));

    const gesture = Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap));
    return { gesture, turnTo, toggleZoom, motion: { position, pulled, shape, scale, x, y } };
  }, [
    width,
    height,
    total,
    onPage,
    onZoomed,
    onTap,
    onDismiss,
    page,
    position,
    pulled,
    shape,
    scale,
    x,
    y,
    drag,
    pinching,
    landed,
  ]);
}

export type ViewerMotion = ReturnType<typeof useViewerGestures>['motion'];
