import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { alpha, glow, radius, themedStyles, useTheme, type Accent } from '@/theme';
import { Tap } from './Tap';

interface Props {
  children: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
  /** No padding, for content that runs to the edge. */
  flush?: boolean;
  /** For the one card on a screen that matters most. */
  glowing?: Accent;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, onLongPress, flush, glowing, style }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const lit = glowing && { ...glow(colors[glowing]), borderColor: alpha(colors[glowing], 0.45) };
  const look = [styles.card, flush ? styles.flush : styles.padded, lit, style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Tap onPress={() => onPress()} onLongPress={onLongPress} style={look}>
      {children}
    </Tap>
  );
}

const useStyles = themedStyles((c) => ({
  card: { backgroundColor: c.panel, borderColor: c.hairline, borderWidth: 1, borderRadius: radius.card },
  padded: { padding: 14, gap: 10 },
  flush: { overflow: 'hidden' },
}));
