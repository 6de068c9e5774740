import { StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale, useTheme, type ColorName, type TextVariant } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

const USUAL_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'fgBody',
  chip: 'fgBody',
  caption: 'fgQuiet',
  label: 'fgQuiet',
};

export function Txt({ variant = 'body', color = USUAL_COLORS[variant] ?? 'fgStrong', center, style, ...text }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={typeScale[variant].fontSize > 17 ? 1.4 : 2}
      style={[styles[variant], center ? styles.center : styles.left, { color: colors[color] }, style]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  // Stated, so that a right-to-left name lines up with the rows around it.
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
});
