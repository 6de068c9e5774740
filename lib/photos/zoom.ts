// These run inside gestures, on a phone's UI thread. Points are measured from the middle of the screen.

import type { Point, Size } from '@/lib/base/geometry';

export interface Zoom extends Point {
  scale: number;
}

export const MOST_ZOOM = 5;

/** Changes the scale while whatever is under `focus` stays there. */
export function zoomAbout(zoom: Zoom, focus: Point, scale: number): Zoom {
  'worklet';
  const growth = scale / zoom.scale;
  return { scale, x: focus.x - (focus.x - zoom.x) * growth, y: focus.y - (focus.y - zoom.y) * growth };
}

/** The nearest zoom that leaves no needless gap at an edge. `shape` is the photo's width over its height. */
export function withinBounds(zoom: Zoom, screen: Size, shape: number): Zoom {
  'worklet';
  const scale = Math.min(MOST_ZOOM, Math.max(1, zoom.scale));
  const { x, y } = zoomAbout(zoom, { x: 0, y: 0 }, scale);
  const width = Math.min(screen.width, screen.height * shape) * scale;
  const slackX = Math.max(0, (width - screen.width) / 2);
  const slackY = Math.max(0, (width / shape - screen.height) / 2);
  return { scale, x: Math.min(slackX, Math.max(-slackX, x)), y: Math.min(slackY, Math.max(-slackY, y)) };
}
