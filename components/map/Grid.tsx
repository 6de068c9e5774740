import { View } from 'react-native';
import { OVERSCAN, worldSize } from '@/lib/map/camera';
import { themedStyles } from '@/theme';
import { Ground } from './Ground';
import { usePlane, type MapFrame } from './mapContext';

const CELL = 48;
// Lines start and end on a coarser step, so that most drags change none of them.
const BLOCK = CELL * 8;

/** What the map is where there are no tiles. Its lines are fixed to the world, so it moves as streets would. */
export function Grid({ camera, size }: MapFrame) {
  const styles = useStyles();
  const { origin } = usePlane();
  const level = Math.round(camera.zoom);
  const world = worldSize(level);

  function linesAlong(axis: 'x' | 'y', length: number) {
    const reach = (length / 2 + OVERSCAN) * 2 ** (level - camera.zoom);
    const first = Math.floor((camera[axis] * world - reach) / BLOCK) * BLOCK;
    const last = Math.ceil((camera[axis] * world + reach) / BLOCK) * BLOCK;
    const start = first - Math.round(origin[axis] * world);
    return Array.from({ length: (last - first) / CELL }, (_, index) => start + index * CELL);
  }

  const columns = linesAlong('x', size.width);
  const rows = linesAlong('y', size.height);
  return (
    <Ground key={level} level={level}>
      {columns.map((left) => (
        <View key={left} style={[styles.line, { left, top: rows[0], height: rows.length * CELL }]} />
      ))}
      {rows.map((top) => (
        <View key={top} style={[styles.line, { top, left: columns[0], width: columns.length * CELL }]} />
      ))}
    </Ground>
  );
}

const useStyles = themedStyles((c) => ({
  line: { position: 'absolute', width: 1, height: 1, backgroundColor: c.track },
}));
