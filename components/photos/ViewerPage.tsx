import { useEffect } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePictureSource } from '@/hooks/usePictureSource';
import type { ViewerMotion } from '@/hooks/useViewerGestures';
import type { PhotoRef } from '@/lib/base/types';
import { space } from '@/theme';
import { PhotoImage } from './PhotoImage';

interface Props {
  photo: PhotoRef;
  index: number;
  width: number;
  motion: ViewerMotion;
  /** Only the page in view has one. */
  label?: string;
}

export function ViewerPage({ photo, index, width, motion: { position, pulled, shape, scale, x, y }, label }: Props) {
  const inView = label !== undefined;
  const { uri } = usePictureSource(photo, 'small');
  useEffect(() => {
    if (inView && uri) Image.getSize(uri, (across, down) => shape.set(across / down));
  }, [inView, shape, uri]);

  const placed = useAnimatedStyle(() => {
    const beside = (index - position.get()) * (width + space.gutter);
    const shrunk = 1 - Math.min(0.25, Math.abs(pulled.get()) / 1200);
    return {
      transform: [
        { translateX: beside + (inView ? x.get() : 0) },
        { translateY: inView ? y.get() + pulled.get() : 0 },
        { scale: inView ? scale.get() * shrunk : 1 },
      ],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.page, placed]}>
      <PhotoImage photo={photo} size="full" fit="contain" label={label} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { pointerEvents: 'none' },
});
