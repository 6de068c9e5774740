import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  /** The name that a screen reader gives it, where its text would not do. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: a button unless given another role, and it shows the press. */
export function Tap({ label, style, ...pressable }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
});
