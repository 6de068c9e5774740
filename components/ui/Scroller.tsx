import type { ReactNode, Ref } from 'react';
import { Platform, ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/theme';
import { PullToRefresh } from './PullToRefresh';

interface Props {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
  /** No gutter, for content that runs to the edge. */
  flush?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView>;
}

/** A scrolling column with the app's gutter and gaps. */
export function Scroller({ children, onRefresh, flush, contentStyle, ref }: Props) {
  return (
    <ScrollView
      ref={ref}
      // A page of plain text has nothing else that a browser's keyboard could scroll by.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[!flush && styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.wide, paddingHorizontal: space.gutter, paddingTop: space.wide, paddingBottom: space.section },
});
