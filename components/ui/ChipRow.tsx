import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/theme';

interface Props {
  children: ReactNode;
  /** Runs onto more lines. Otherwise the row scrolls, out to the screen's edges from inside the gutter. */
  wrap?: boolean;
}

export function ChipRow({ children, wrap }: Props) {
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gap },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  row: { gap: space.gap, paddingHorizontal: space.gutter },
});
