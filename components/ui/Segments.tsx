import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { radius, space, springs, themedStyles } from '@/theme';

interface Props {
  done: number;
  total: number;
  label: string;
}

const MOST_SEGMENTS = 12;

export function Segment({ filled }: { filled: boolean }) {
  const styles = useStyles();
  const grow = useAnimatedStyle(() => ({ transform: [{ scaleX: withSpring(filled ? 1 : 0, springs.firm) }] }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, grow]} />
    </View>
  );
}

/** Progress. */
export function Segments({ done, total, label }: Props) {
  const styles = useStyles();
  const count = total > 1 ? Math.min(Math.ceil(total), MOST_SEGMENTS) : MOST_SEGMENTS;
  const filled = total > 0 ? Math.floor((done * count) / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={filled}
      style={styles.row}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.cell}>
          <Segment filled={index < filled} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  row: { flexDirection: 'row', gap: space.tight },
  cell: { flex: 1 },
  track: { height: 5, borderRadius: radius.round, backgroundColor: c.track, overflow: 'hidden' },
  fill: { flex: 1, backgroundColor: c.action, transformOrigin: 'left' },
}));
