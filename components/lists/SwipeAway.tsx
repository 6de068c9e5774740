import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { radius, sizes, space, springs, themedStyles, tint } from '@/theme';

interface Props {
  onRemove(): void;
  enabled: boolean;
  /** In a browser, letting go after a swipe also presses the row. `unlessSwiped` wraps a handler to ignore that. */
  children(unlessSwiped: (handle: () => void) => () => void): ReactNode;
}

const REMOVE_DISTANCE = 100;
const FLING_SECONDS = 0.1;

export function SwipeAway({ onRemove, enabled, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const offset = useSharedValue(0);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .activeOffsetX(-12)
        .failOffsetY([-14, 14])
        .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
        .onEnd(({ translationX, velocityX }, completed) => {
          const back = withSpring(0, springs.firm);
          if (!completed || translationX + velocityX * FLING_SECONDS > -REMOVE_DISTANCE) return offset.set(back);
          const away = withTiming(-sizes.column, { duration: 140 }, () => scheduleOnRN(onRemove));
          // The row is gone long before it could return, unless removing it failed.
          offset.set(withSequence(away, withDelay(1500, back)));
        }),
    [enabled, offset, onRemove],
  );
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const reveal = useAnimatedStyle(() => ({ opacity: Math.min(1, -offset.get() / REMOVE_DISTANCE) }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View aria-hidden style={[styles.underneath, reveal]}>
          <Icon name="trash" size={18} color="hazard" />
          <Txt variant="button" color="hazard">
            {t('common.remove')}
          </Txt>
        </Animated.View>
        <Animated.View style={slide}>{children((handle) => () => offset.get() > -1 && handle())}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((c) => ({
  underneath: {
    ...tint(c.hazard),
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: space.gutter,
    borderRadius: radius.card,
  },
}));
