import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import { Badge } from '@/components/ui/Badge';
import { Tap } from '@/components/ui/Tap';
import { limits } from '@/constants/limits';
import type { PhotoRef } from '@/lib/base/types';
import { sizes, space, springs } from '@/theme';
import { PhotoImage } from './PhotoImage';
import { PhotoStrip } from './PhotoStrip';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photos: PhotoRef[];
  startAt?: number;
}

const SHAPE = 5 / 4;

function leaveVerticalScrolling(pan: CarouselPanGesture) {
  pan.activeOffsetX([-10, 10]).failOffsetY([-14, 14]);
  pan.config.touchAction = 'pan-y';
}

/** A meal's photos from edge to edge. Of a meal that two phones together took past the limit, it shows the first. */
export function PhotoCarousel({ photos: all, startAt = 0 }: Props) {
  const { t } = useTranslation();
  const photos = useMemo(() => all.slice(0, limits.photos), [all]);
  const total = photos.length;
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width, sizes.column));
  const [first] = useState(startAt >= 0 && startAt < total ? startAt : 0);
  const [nearest, setNearest] = useState(first);
  const index = Math.max(0, Math.min(nearest, total - 1));
  const [viewing, setViewing] = useState(false);

  const carousel = useRef<CarouselRef>(null);
  const progress = useSharedValue(first);
  useAnimatedReaction(
    () => Math.round(progress.get()),
    (now, before) => before !== null && now !== before && scheduleOnRN(setNearest, now),
  );
  // A jump does not slide, or it would load every photo on the way.
  const show = useCallback((at: number) => carousel.current?.scrollTo({ index: at, animated: false }), []);
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .maxDistance(8)
        .runOnJS(true)
        .onStart(() => setViewing(true)),
    [],
  );

  if (total === 0) return null;
  const size = { width, height: Math.round(width / SHAPE) };
  return (
    <View style={styles.whole} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <View>
        <GestureDetector gesture={tap} touchAction="pan-y">
          <View style={size}>
            <Carousel
              ref={carousel}
              data={photos}
              defaultIndex={Math.min(first, total - 1)}
              loop={false}
              scrollEnabled={total > 1}
              renderWindowSize={2}
              progress={progress}
              animation={{ type: 'spring', ...springs.firm }}
              onConfigurePanGesture={leaveVerticalScrolling}
              style={size}
              renderItem={({ item, index: at }) => (
                <PhotoImage
                  photo={item}
                  size="full"
                  style={size}
                  label={at === index ? t('photos.photoOf', { number: at + 1, total }) : undefined}
                />
              )}
            />
          </View>
        </GestureDetector>
        <Tap
          label={t('photos.enlarge', { number: index + 1, total })}
          onPress={() => setViewing(true)}
          style={styles.counter}
        >
          <Badge color="onPhoto" icon="expand-outline" label={t('common.count', { count: index + 1, most: total })} />
        </Tap>
      </View>
      {total > 1 && <PhotoStrip photos={photos} index={index} width={width} onChoose={show} />}
      {viewing && (
        <PhotoViewer
          photos={photos}
          startAt={index}
          onClose={(at) => {
            show(at);
            setViewing(false);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { gap: space.gap, overflow: 'hidden' },
  counter: { position: 'absolute', right: 0, bottom: 0, padding: space.wide },
});
