import type { Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { space } from '@/theme';
import { listPlatformProps } from './listPlatformProps';
import { PullToRefresh } from './PullToRefresh';

interface Props<T> extends Omit<FlatListProps<T>, 'onRefresh' | 'refreshing'> {
  onRefresh?(): Promise<unknown>;
  ref?: Ref<FlatList<T>>;
}

const Gap = () => <View style={styles.gap} />;

/** A long list with the app's gutter and gaps. It draws a few rows at a time, so that scrolling never stalls. */
export function PagedList<T>({ onRefresh, contentContainerStyle, ...list }: Props<T>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      windowSize={7}
      onEndReachedThreshold={3}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listPlatformProps}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.gap, paddingBottom: space.section },
  gap: { height: space.wide },
});
