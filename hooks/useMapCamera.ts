import { startTransition, useCallback, useMemo, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/lib/base/geometry';
import { originFor, OVERSCAN, partWay, worldSize, type Camera } from '@/lib/map/camera';

/** Worklets that drive the camera. */
export interface Steering {
  current(): Camera;
  /** Where it will come to rest. */
  heading(): Camera;
  /** Follows a finger. */
  hold(camera: Camera): void;
  glide(camera: Camera, milliseconds: number): void;
}

interface MapCamera {
  /** Changes with every frame, on the UI thread. */
  live: DerivedValue<Camera>;
  /** What React draws for. It catches up before the overscan runs out, and when the map comes to rest. */
  camera: Camera;
  origin: Point;
  steering: Steering;
}

const ZOOM_BETWEEN_DRAWINGS = 0.4;
const slowingDown = Easing.out(Easing.cubic);

export function useMapCamera(start: Camera): MapCamera {
  const [drawn, setDrawn] = useState<{ camera: Camera; origin: Point }>({ camera: start, origin: start });
  const flight = useSharedValue({ from: start, to: start });
  const progress = useSharedValue(1);
  const reported = useSharedValue(start);
  const live = useDerivedValue(() => partWay(flight.get().from, flight.get().to, progress.get()));

  const draw = useCallback((camera: Camera) => {
    startTransition(() => setDrawn(({ origin }) => ({ camera, origin: originFor(camera, origin) })));
  }, []);

  useAnimatedReaction(
    () => live.get(),
    (camera) => {
      const last = reported.get();
      const travelled = Math.hypot(camera.x - last.x, camera.y - last.y) * worldSize(camera.zoom);
      if (travelled < OVERSCAN / 2 && Math.abs(camera.zoom - last.zoom) < ZOOM_BETWEEN_DRAWINGS) return;
      reported.set(camera);
      scheduleOnRN(draw, camera);
    },
  );

  const steering = useMemo((): Steering => {
    const current = () => {
      'worklet';
      return partWay(flight.get().from, flight.get().to, progress.get());
    };
    const heading = () => {
      'worklet';
      return flight.get().to;
    };
    const hold = (camera: Camera) => {
      'worklet';
      flight.set({ from: camera, to: camera });
      progress.set(1);
    };
    const glide = (to: Camera, duration: number) => {
      'worklet';
      flight.set({ from: duration > 0 ? current() : to, to });
      progress.set(0);
      progress.set(
        withTiming(1, { duration, easing: slowingDown }, (arrived) => {
          if (!arrived) return;
          reported.set(to);
          scheduleOnRN(draw, to);
        }),
      );
    };
    return { current, heading, hold, glide };
  }, [draw, flight, progress, reported]);

  return { ...drawn, live, steering };
}
