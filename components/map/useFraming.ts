import { useEffect, useEffectEvent, useRef } from 'react';
import type { Point, Size } from '@/lib/base/geometry';
import type { LatLng } from '@/lib/base/types';
import { isInView, type Camera } from '@/lib/map/camera';
import {
  aroundUser,
  closeOn,
  fitCamera,
  intoCluster,
  overDistrict,
  STREET_ZOOM,
  uncover,
  WHOLE_WORLD,
} from '@/lib/map/views';
import { usePositionStore } from '@/stores/positionStore';
import { sizes, space } from '@/theme';
import type { MapHandle } from './MapSurface';

interface Subject {
  pins: Point[];
  selected: Point | undefined;
  lastPin: LatLng | null;
  /** It opens on all of its pins, wherever the user is. */
  fitted: boolean;
  covered: number;
}

const FILTERS_HEIGHT = space.gap + sizes.touch * 2;

/** Where the Map screen looks when it opens, and each reason that it has for looking elsewhere. */
export function useFraming({ pins, selected, lastPin, fitted, covered }: Subject) {
  const map = useRef<MapHandle>(null);
  const hasFix = usePositionStore(({ fix }) => fix !== null);
  const makeshift = useRef<Camera>(null);
  const insets = { top: FILTERS_HEIGHT, bottom: covered };

  function startAt(size: Size): Camera {
    const { fix } = usePositionStore.getState();
    if (selected || (fitted && pins.length > 0))
      return fitCamera(selected ? [selected] : pins, size, insets, STREET_ZOOM);
    if (fix) return aroundUser(fix, pins, size, insets);
    makeshift.current = lastPin ? overDistrict(lastPin) : WHOLE_WORLD;
    return makeshift.current;
  }

  // A fix that comes late takes over, unless the user has moved the map by then.
  const followFirstFix = useEffectEvent(() => {
    const { fix } = usePositionStore.getState();
    const waiting = makeshift.current;
    if (!fix || !waiting || selected) return;
    makeshift.current = null;
    map.current?.move(({ camera, size }) =>
      camera.x === waiting.x && camera.zoom === waiting.zoom ? aroundUser(fix, pins, size, insets) : camera,
    );
  });
  useEffect(() => followFirstFix(), [hasFix]);

  const { x, y } = selected ?? {};
  useEffect(() => {
    if (x === undefined || y === undefined) return;
    map.current?.move(({ camera, size }) => uncover({ x, y }, camera, size, { top: FILTERS_HEIGHT, bottom: covered }));
  }, [x, y, covered]);

  function frame(points: Point[], always: boolean) {
    if (points.length === 0) return;
    map.current?.move(({ camera, size }) =>
      !always && points.some((point) => isInView(point, camera, size, 0))
        ? camera
        : fitCamera(points, size, insets, STREET_ZOOM),
    );
  }

  return {
    map,
    startAt,
    fit: (points: Point[]) => frame(points, true),
    /** Moves only if none of them is in view. */
    reveal: (points: Point[]) => frame(points, false),
    spread: (points: Point[]) => map.current?.move(({ camera, size }) => intoCluster(points, camera, size, insets)),
    showUser: (fix: LatLng) => map.current?.move(({ size }) => aroundUser(fix, pins, size, insets)),
    showPin: (pin: LatLng) => map.current?.move(() => closeOn(pin)),
  };
}
