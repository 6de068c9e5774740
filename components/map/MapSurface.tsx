import { useCallback, useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { settings } from '@/constants/settings';
import { useMapCamera } from '@/hooks/useMapCamera';
import { useMapGestures, ZOOM_MS } from '@/hooks/useMapGestures';
import type { Point, Size } from '@/lib/base/geometry';
import { takeOverWheel } from '@/lib/device/wheel';
import { isShortFlight, nearestCopy, pointAt, zoomAbout, type Camera } from '@/lib/map/camera';
import { useFix } from '@/stores/positionStore';
import { space } from '@/theme';
import { CLOSEST_CONTINENTS, Continents } from './Continents';
import { Grid } from './Grid';
import type { MapFrame } from './mapContext';
import { MapLegend } from './MapLegend';
import { MapPlane } from './MapPlane';
import { Tiles } from './Tiles';
import { UserSpot } from './UserSpot';
import { ZoomButtons } from './ZoomButtons';

export interface MapHandle {
  /** Goes wherever `aim` says, given what the map shows now. */
  move(aim: (frame: MapFrame) => Camera): void;
}

export interface MapSurfaceProps {
  size: Size;
  start: Camera;
  /** What stands on the map, each thing in an Anchored. */
  children(frame: MapFrame): ReactNode;
  /** A picture only: no gestures and no buttons. */
  still?: boolean;
  onTap?(point: Point): void;
  /** More buttons, under those for zooming. */
  buttons?: ReactNode;
  /** How much of its bottom is covered. The buttons and the credit stay above that. */
  covered?: number;
  ref?: Ref<MapHandle>;
}

const FLIGHT_MS = 340;

export function MapSurface({ size, start, children, still, onTap, buttons, covered = 0, ref }: MapSurfaceProps) {
  const fix = useFix();
  const surface = useRef<View>(null);
  const { live, camera, origin, steering } = useMapCamera(start);
  const { moves, taps, justDragged } = useMapGestures(steering, size, onTap);
  const { heading, glide } = steering;

  const zoomBy = useCallback(
    (levels: number, left = size.width / 2, top = (size.height - covered) / 2) =>
      scheduleOnUI(() => {
        'worklet';
        glide(zoomAbout(heading(), levels, pointAt(heading(), size, left, top)), ZOOM_MS);
      }),
    [size, covered, heading, glide],
  );

  useEffect(() => (surface.current ? takeOverWheel(surface.current, zoomBy) : undefined), [zoomBy]);

  // The UI thread hears of a move a moment later, and a second move in that moment must build on the first.
  const asked = useRef<Camera>(null);
  useEffect(() => void (asked.current = null), [camera]);

  useImperativeHandle(ref, () => ({
    move(aim) {
      const from = asked.current ?? heading();
      const target = aim({ camera: from, size });
      if (target === from) return;
      const to = { ...target, x: nearestCopy(target.x, from.x) };
      asked.current = to;
      scheduleOnUI(glide, to, isShortFlight(from, to, size) ? FLIGHT_MS : 0);
    },
  }));

  const frame = { camera, size };
  const plane = (
    // A new origin makes a new plane, so that its shift and its children's places change in the same frame.
    <MapPlane key={`${origin.x}/${origin.y}`} live={live} origin={origin} size={size} justDragged={justDragged}>
      {Math.round(camera.zoom) <= CLOSEST_CONTINENTS ? <Continents {...frame} /> : <Grid {...frame} />}
      {settings.mapTileUrl && <Tiles {...frame} template={settings.mapTileUrl} />}
      {fix && <UserSpot {...frame} fix={fix} />}
      {children(frame)}
    </MapPlane>
  );

  return (
    <>
      {still ? (
        plane
      ) : (
        <GestureDetector gesture={moves}>
          <View ref={surface} collapsable={false} style={StyleSheet.absoluteFill}>
            <GestureDetector gesture={taps}>
              <View collapsable={false} style={StyleSheet.absoluteFill} />
            </GestureDetector>
            {plane}
          </View>
        </GestureDetector>
      )}
      <View style={[styles.foot, { bottom: covered }]}>
        <MapLegend camera={camera} />
        {!still && (
          <View style={styles.buttons}>
            <ZoomButtons zoom={camera.zoom} onZoom={zoomBy} />
            {buttons}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.gap,
    padding: space.wide,
    pointerEvents: 'box-none',
  },
  buttons: { alignItems: 'flex-end', gap: space.gap, pointerEvents: 'box-none' },
});
