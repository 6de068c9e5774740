import { useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Txt } from '@/components/ui/Txt';
import { takeFocus } from '@/lib/device/focus';
import { radius, space, springs, themedStyles } from '@/theme';

interface Props {
  title: string;
  closing: boolean;
  onDismiss(): void;
  children: ReactNode;
}

const DISMISS_DISTANCE = 90;
const DISMISS_SPEED = 900;

export function SheetFrame({ title, closing, onDismiss, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const heading = useRef<View>(null);
  const height = useSharedValue(useWindowDimensions().height);
  const shown = useSharedValue(0);
  const dragged = useSharedValue(0);

  useEffect(() => shown.set(withSpring(closing ? 0 : 1, springs.firm)), [closing, shown]);
  useEffect(() => (heading.current ? takeFocus(heading.current) : undefined), []);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_SPEED) onDismiss();
      dragged.set(withSpring(0, springs.firm));
    });
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.get()) * height.get() + dragged.get() }],
  }));

  return (
    <>
      <Animated.View style={[styles.backdrop, fade]}>
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.anchor, { paddingTop: insets.top }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
          style={[styles.sheet, { paddingBottom: insets.bottom }, slide]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.grip}>
              <View style={styles.handle} />
              <View ref={heading} accessible role="heading" aria-level={2} tabIndex={-1} style={styles.title}>
                <Txt center variant="heading" numberOfLines={3}>
                  {title}
                </Txt>
              </View>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = themedStyles((c) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: c.backdrop },
  fill: { flex: 1 },
  anchor: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: c.hairline,
    backgroundColor: c.panel,
  },
  grip: { gap: 14, paddingTop: 10, paddingBottom: space.tight, paddingHorizontal: 48 },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: radius.round, backgroundColor: c.fieldEdge },
  title: { outlineWidth: 0, outlineStyle: 'solid' },
}));
