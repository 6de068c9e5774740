import { StatusBar } from 'expo-status-bar';
import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { useViewerGestures } from '@/hooks/useViewerGestures';
import type { PhotoRef } from '@/lib/base/types';
import { Appearance, sizes, space, themedStyles } from '@/theme';
import { PhotoStrip } from './PhotoStrip';
import { ViewerPage } from './ViewerPage';

interface Props {
  photos: PhotoRef[];
  startAt: number;
  /** With the photo that was in view. */
  onClose(index: number): void;
}

/** Full screen, and dark in either theme. Only the photo in view and its two neighbours are loaded. */
export function PhotoViewer({ photos, startAt, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const total = photos.length;
  const [index, onPage] = useState(startAt);
  const [zoomed, onZoomed] = useState(false);
  const [bare, onTap] = useReducer((was: boolean) => !was, false);
  const { gesture, motion, turnTo, toggleZoom } = useViewerGestures({
    width,
    height,
    startAt,
    total,
    onPage,
    onZoomed,
    onTap,
    onDismiss: onClose,
  });

  const { pulled } = motion;
  const groundFade = useAnimatedStyle(() => ({ opacity: 1 - Math.min(0.8, Math.abs(pulled.get()) / 400) }));
  const controlsFade = useAnimatedStyle(() => ({ opacity: 1 - Math.min(1, Math.abs(pulled.get()) / 60) }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('photos.viewer')}
      onRequestClose={() => onClose(index)}
    >
      <Appearance choice="dark">
        <StatusBar style="light" />
        <GestureHandlerRootView style={styles.screen}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.ground, groundFade]} />
          <GestureDetector gesture={gesture}>
            <View style={styles.screen}>
              {photos.map(
                (photo, at) =>
                  Math.abs(at - index) <= 1 && (
                    <ViewerPage
                      key={at}
                      photo={photo}
                      index={at}
                      width={width}
                      motion={motion}
                      label={at === index ? t('photos.photoOf', { number: at + 1, total }) : undefined}
                    />
                  ),
              )}
            </View>
          </GestureDetector>
          {!bare && (
            <>
              <Animated.View style={[styles.bar, { top: 0, paddingTop: insets.top + space.tight }, controlsFade]}>
                <IconButton
                  bare
                  color="onPhoto"
                  icon="close"
                  label={t('common.close')}
                  onPress={() => onClose(index)}
                />
                <Txt variant="row" color="onPhoto" role="status">
                  {t('common.count', { count: index + 1, most: total })}
                </Txt>
                <IconButton
                  bare
                  color="onPhoto"
                  icon={zoomed ? 'contract-outline' : 'expand-outline'}
                  label={t(zoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
                  onPress={() => toggleZoom({ x: 0, y: 0 })}
                />
              </Animated.View>
              {total > 1 && (
                <Animated.View
                  style={[styles.bar, { bottom: 0, paddingBottom: insets.bottom + space.gap }, controlsFade]}
                >
                  <IconButton
                    bare
                    color="onPhoto"
                    icon="chevron-back"
                    label={t('photos.previous')}
                    disabled={index === 0}
                    onPress={() => turnTo(index - 1)}
                  />
                  <PhotoStrip
                    photos={photos}
                    index={index}
                    width={width - 2 * (sizes.touch + space.tight)}
                    onChoose={turnTo}
                  />
                  <IconButton
                    bare
                    color="onPhoto"
                    icon="chevron-forward"
                    label={t('photos.next')}
                    disabled={index >= total - 1}
                    onPress={() => turnTo(index + 1)}
                  />
                </Animated.View>
              )}
            </>
          )}
        </GestureHandlerRootView>
      </Appearance>
    </Modal>
  );
}

const useStyles = themedStyles((c) => ({
  screen: { flex: 1, overflow: 'hidden' },
  ground: { backgroundColor: c.blackout },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.tight,
    backgroundColor: c.photoShade,
  },
}));
