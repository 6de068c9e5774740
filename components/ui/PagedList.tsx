import type { Ref } from 'react';
import { FlatList, StyleSheet, View, type CellRendererProps, type FlatListProps } from 'react-native';
import { space } from '@/theme';
import { PullToRefresh } from './PullToRefresh';

interface Props<T> extends Omit<FlatListProps<T>, 'onRefresh' | 'refreshing'> {
  onRefresh?(): Promise<unknown>;
  ref?: Ref<FlatList<T>>;
}

const Gap = () => <View style={styles.gap} />;

// In a browser a covered screen has no size. A list that believed that would lose its place.
const Cell = ({ onLayout, onFocusCapture, style, children }: CellRendererProps<unknown>) => (
  <View {...{ onFocusCapture, style }} onLayout={(event) => event.nativeEvent.layout.width > 0 && onLayout?.(event)}>
    {children}
  </View>
);

/** A long list with the app's gutter and gaps. It draws a few rows at a time, so that scrolling never stalls. */
export function PagedList<T>({ onRefresh, contentContainerStyle, ...list }: Props<T>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      CellRendererComponent={Cell}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      windowSize={7}
      onEndReachedThreshold={3}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.gap, paddingBottom: space.section },
  gap: { height: space.wide },
});
