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
      style={[styles.base, styles[variant], center && styles.center, { color: colors[color] }, style]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  base: {
    // Keeps right-to-left text aligned with adjacent rows.
    textAlign: 'left',
    // The native defaults, which differ on the web.
    minWidth: 0,
    flexShrink: 0,
  },
  center: { textAlign: 'center' },
});
