import { useState } from 'react';
import { View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from '@/lib/base/geometry';
import type { Camera } from '@/lib/map/camera';
import { themedStyles } from '@/theme';
import { MapSurface, type MapSurfaceProps } from './MapSurface';

interface Props extends Omit<MapSurfaceProps, 'size' | 'start'> {
  /** Asked once, when the map's size is known. */
  startAt(size: Size): Camera;
  style?: StyleProp<ViewStyle>;
}

/** The app's one map: the Map screen, the pin picker and the Place page all draw on it. */
export function MapView({ startAt, style, ...surface }: Props) {
  const styles = useStyles();
  const [measured, setMeasured] = useState<{ size: Size; start: Camera }>();

  function measure({ nativeEvent }: LayoutChangeEvent) {
    const size = { width: nativeEvent.layout.width, height: nativeEvent.layout.height };
    // In a browser, a covered screen measures as nothing.
    if (size.width > 0 && size.height > 0) setMeasured({ size, start: measured?.start ?? startAt(size) });
  }

  return (
    <View onLayout={measure} style={[styles.map, style]}>
      {measured && <MapSurface {...surface} {...measured} />}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  map: { overflow: 'hidden', backgroundColor: c.canvas },
}));
