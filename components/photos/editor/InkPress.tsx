import { useEffect, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import { pixelDevice } from '@/lib/photos/editing/pixelDevice';
import { useInkStore, type InkOrder } from '@/stores/inkStore';
import { Ink } from './Ink';

function Sheet({ order: { edits, part, deliver } }: { order: InkOrder }) {
  const svg = useRef<Svg>(null);
  const frame = useRef<View>(null);
  // A phone's snapshot has the view's own pixels, so the view is made one pixel for each of the photo's.
  const size = { width: part.width / PixelRatio.get(), height: part.height / PixelRatio.get() };

  useEffect(() => {
    // The native view is mounted a moment after React has committed it.
    const timer = setTimeout(() => {
      if (svg.current && frame.current) deliver(pixelDevice.snapshot({ svg: svg.current, frame: frame.current }, part));
    }, 80);
    return () => clearTimeout(timer);
  }, [deliver, part]);

  return (
    <View ref={frame} aria-hidden collapsable={false} style={[styles.sheet, size]}>
      <Ink ref={svg} edits={edits} part={part} size={size} />
    </View>
  );
}

/** Draws an edit's strokes and text for its file. It lies behind the screens, since a hidden view is never drawn. */
export function InkPress() {
  const order = useInkStore((state) => state.order);
  return order && <Sheet key={order.id} order={order} />;
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', pointerEvents: 'none' },
});
