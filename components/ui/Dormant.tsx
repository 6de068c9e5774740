import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

interface Props {
  when: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts content out of reach of touch, the keyboard and screen readers while something else covers it. */
export function Dormant({ when, style, children }: Props) {
  const inBrowsers = { inert: when };
  return (
    <View collapsable={false} aria-hidden={when} {...inBrowsers} style={[style, when && { pointerEvents: 'none' }]}>
      {children}
    </View>
  );
}
