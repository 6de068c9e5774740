import { createContext, useContext } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { ORIGIN_REACH, type Camera, type Point, type Size } from '@/lib/map/camera';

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

export const PlaneContext = createContext<Plane | null>(null);

export function usePlane(): Plane {
  const plane = useContext(PlaneContext);
  if (!plane) throw new Error('This belongs inside a MapView.');
  return plane;
}
