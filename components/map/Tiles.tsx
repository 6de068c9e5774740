import { useCallback, useState } from 'react';
import { groupBy } from '@/lib/base/collections';
import { standIns, tilesInView, type Tile } from '@/lib/map/tiles';
import { Ground } from './Ground';
import type { MapFrame } from './mapContext';
import { TileImage } from './TileImage';

interface Props extends MapFrame {
  template: string;
}

export function Tiles({ camera, size, template }: Props) {
  const [loaded, setLoaded] = useState<Tile[]>([]);
  const onShown = useCallback((tile: Tile) => {
    setLoaded((tiles) => [...tiles, tile]);
    return () => setLoaded((tiles) => tiles.filter((other) => other !== tile));
  }, []);

  const wanted = tilesInView(camera, size);
  const beneath = standIns(wanted, loaded).sort((a, b) => a.z - b.z);
  return [...groupBy([...beneath, ...wanted], ({ z }) => z)].map(([level, tiles]) => (
    <Ground key={level} level={level}>
      {tiles.map((tile) => (
        <TileImage key={`${tile.x}/${tile.y}`} {...tile} template={template} onShown={onShown} />
      ))}
    </Ground>
  ));
}
