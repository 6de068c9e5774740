import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { springs } from '@/theme';

interface Props {
  label: string;
  selected?: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function BarButton({ label, selected, onPress, style, children }: Props) {
  const scale = useSharedValue(1);
  const squeeze = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-current={selected && 'page'}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(0.9, springs.firm))}
      onPressOut={() => scale.set(withSpring(1, springs.lively))}
      style={styles.slot}
    >
      <Animated.View style={[styles.face, style, squeeze]}>{children}</Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: 'center' },
  face: { alignItems: 'center', justifyContent: 'center' },
});
