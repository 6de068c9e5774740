import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Txt } from '@/components/ui/Txt';
import type { LatLng } from '@/lib/base/types';
import { isInView, nearestCopy, OVERSCAN, project, worldSize } from '@/lib/map/camera';
import { markerLevel } from '@/lib/map/clusters';
import { ringSpans, spanLabel } from '@/lib/map/scale';
import { alpha, radius, themedStyles } from '@/theme';
import { Anchored } from './Anchored';
import { Ground } from './Ground';
import { usePlane, type MapFrame } from './mapContext';

interface Props extends MapFrame {
  fix: LatLng;
}

const HALO = 34;
const SMALLEST_RING = 52;
const LARGEST_RING = 290;
const RING_LABEL = { width: 64, height: 18 };

/** The user's dot, inside rings that tell how far away things are. */
export function UserSpot({ camera, size, fix }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { origin } = usePlane();
  const spot = project(fix);
  if (!isInView(spot, camera, size, LARGEST_RING + OVERSCAN)) return null;

  const [x, y] = [nearestCopy(spot.x, camera.x), spot.y];
  const level = markerLevel(camera.zoom);
  const world = worldSize(level);
  const rings = ringSpans(fix.lat, level, SMALLEST_RING, LARGEST_RING);
  const circle = (reach: number) => ({
    left: (x - origin.x) * world - reach,
    top: (y - origin.y) * world - reach,
    width: reach * 2,
    height: reach * 2,
    borderRadius: reach,
  });
  return (
    <>
      <Ground key={level} level={level}>
        {rings.map(({ metres, length }) => (
          <View key={metres} style={[styles.ring, circle(length)]} />
        ))}
      </Ground>
      {rings.map((ring) => (
        <Anchored key={ring.metres} x={x} y={y - ring.length / world} foot={-2} {...RING_LABEL}>
          <Txt center aria-hidden variant="caption" maxFontSizeMultiplier={1} style={styles.distance}>
            {spanLabel(ring)}
          </Txt>
        </Anchored>
      ))}
      <Anchored x={x} y={y} width={HALO} height={HALO}>
        <View accessible role="img" aria-label={t('map.youAreHere')} style={styles.halo}>
          <View style={styles.dot} />
        </View>
      </Anchored>
    </>
  );
}

const useStyles = themedStyles((c) => ({
  ring: { position: 'absolute', borderWidth: 1, borderStyle: 'dashed', borderColor: alpha(c.fieldEdge, 0.8) },
  distance: { fontSize: 11, pointerEvents: 'none' },
  halo: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: alpha(c.action, 0.2),
    pointerEvents: 'none',
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: c.panel,
    backgroundColor: c.action,
  },
}));
