import { createContext, useContext } from 'react';
import { Platform } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import type { Point, Size } from '@/lib/base/geometry';
import { ORIGIN_REACH, type Camera } from '@/lib/map/camera';

/** What the map shows, as of React's last drawing of it. */
export interface MapFrame {
  camera: Camera;
  size: Size;
}

/** Everything on the map lies on one plane, so that a drag moves a single view and draws nothing again. */
export interface Plane {
  origin: Point;
  zoom: DerivedValue<number>;
  justDragged(): boolean;
}

/** From the plane's edge to its origin. It is this large because Android delivers no touch outside a view's bounds. */
export const PLANE_MIDDLE = ORIGIN_REACH * 1.5;

/** `box-none` for an animated view. In a browser its styles are inline, so what can be pressed inside it says `auto`. */
export const CHILDREN_ONLY = Platform.OS === 'web' ? 'none' : 'box-none';

export const PlaneContext = createContext<Plane | null>(null);

export function usePlane(): Plane {
  const plane = useContext(PlaneContext);
  if (!plane) throw new Error('This belongs inside a MapView.');
  return plane;
}
