import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useAction } from '@/hooks/useAction';
import type { PullToRefreshProps } from './PullToRefresh';
import { Spinner } from './Spinner';

const OPEN_HEIGHT = 48;

const fingerY = (event: GestureResponderEvent) => event.nativeEvent.touches[0].pageY;
const isAtTop = (event: GestureResponderEvent) =>
  (event.currentTarget as unknown as Element).lastElementChild?.scrollTop === 0;

/** react-native-web's RefreshControl draws nothing and never fires. */
export function PullToRefresh({ onRefresh, style, children }: PullToRefreshProps) {
  const [refresh, refreshing] = useAction(onRefresh);
  const [pulled, setPulled] = useState(0);
  const startY = useRef(Infinity);
  const height = refreshing ? OPEN_HEIGHT : pulled;
  return (
    <View
      style={style}
      onTouchStart={(event) => (startY.current = isAtTop(event) ? fingerY(event) : Infinity)}
      onTouchMove={(event) => setPulled(Math.max(0, Math.min(OPEN_HEIGHT, (fingerY(event) - startY.current) / 2)))}
      onTouchCancel={() => setPulled(0)}
      onTouchEnd={() => {
        if (pulled === OPEN_HEIGHT) void refresh();
        setPulled(0);
      }}
    >
      {height > 0 && (
        <View style={[styles.gap, { height, opacity: height / OPEN_HEIGHT }]}>
          <Spinner />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { justifyContent: 'center', overflow: 'hidden' },
});
