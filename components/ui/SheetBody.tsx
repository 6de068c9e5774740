import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Scroller } from './Scroller';

interface Props {
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer: ReactNode;
}

/** The content of a sheet opened with `scroll: false`. */
export function SheetBody({ children, footer }: Props) {
  return (
    <>
      <Scroller>{children}</Scroller>
      <View style={styles.footer}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.gap, paddingHorizontal: space.gutter, paddingTop: space.tight, paddingBottom: space.gutter },
});
