import { RefreshControl, type ViewProps } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useTheme } from '@/theme';

export interface PullToRefreshProps extends ViewProps {
  onRefresh(): Promise<unknown>;
}

/** For a scroll view's `refreshControl`. On Android the scroll view hands it a style and itself as a child. */
export function PullToRefresh({ onRefresh, ...fromScrollView }: PullToRefreshProps) {
  const { colors } = useTheme();
  const [refresh, refreshing] = useAction(onRefresh);
  return (
    <RefreshControl
      {...fromScrollView}
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.action}
      colors={[colors.action]}
      progressBackgroundColor={colors.panel}
    />
  );
}
