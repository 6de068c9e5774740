import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { OVERSCAN, TILE_SIZE, worldSize } from '@/lib/map/camera';
import { landAlong } from '@/lib/map/land';
import { tileCorner, tilesInView, type Tile } from '@/lib/map/tiles';
import { useTheme } from '@/theme';
import { Ground } from './Ground';
import { usePlane, type MapFrame } from './mapContext';

// Any closer, and the outlines would put a seaside restaurant in the sea.
export const CLOSEST_CONTINENTS = 4;
const PITCH = 8;

function dottedLand({ z, x, y }: Tile): string {
  const world = worldSize(z);
  const left = (x * TILE_SIZE) / world - Math.floor((x * TILE_SIZE) / world);
  let path = '';
  for (let top = PITCH / 2; top < TILE_SIZE; top += PITCH) {
    for (const [west, east] of landAlong((y * TILE_SIZE + top) / world)) {
      const first = Math.max(0, Math.round(((west - left) * world) / PITCH)) * PITCH + PITCH / 2;
      const last = Math.min(TILE_SIZE, (east - left) * world);
      if (last > first) path += `M${first} ${top}H${Math.ceil(last)}`;
    }
  }
  return path;
}

const Patch = memo(function Patch(tile: Tile) {
  const { colors } = useTheme();
  const { origin } = usePlane();
  const path = dottedLand(tile);
  if (!path) return null;
  return (
    <Svg width={TILE_SIZE} height={TILE_SIZE} style={{ position: 'absolute', ...tileCorner(tile, origin) }}>
      <Path
        d={path}
        stroke={colors.hairline}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray={[0.1, PITCH - 0.1]}
      />
    </Svg>
  );
});

/** Takes the grid's place from far out, where lines alone would not say which part of the world this is. */
export function Continents({ camera, size }: MapFrame) {
  const level = Math.round(camera.zoom);
  const patches = tilesInView(camera, { width: size.width + OVERSCAN * 2, height: size.height + OVERSCAN * 2 });
  return (
    <Ground key={level} level={level}>
      {patches.map((tile) => (
        <Patch key={`${tile.x}/${tile.y}`} {...tile} />
      ))}
    </Ground>
  );
}
