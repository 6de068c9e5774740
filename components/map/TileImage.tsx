import { memo, useCallback, useEffect, useState } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { useTile } from '@/hooks/useTile';
import { TILE_SIZE } from '@/lib/map/camera';
import { tileCorner, tileUrl, type Tile } from '@/lib/map/tiles';
import { useTheme } from '@/theme';
import { usePlane } from './mapContext';

interface Props extends Tile {
  template: string;
  /** Returns what to call when it is no longer shown. */
  onShown(tile: Tile): () => void;
}

export const TileImage = memo(function TileImage({ z, x, y, template, onShown }: Props) {
  const { colors, dark } = useTheme();
  const { origin } = usePlane();
  const { uri, onError } = useTile(tileUrl(template, { z, x, y }));
  const [shown, setShown] = useState(false);
  const onLoad = useCallback(() => setShown(true), []);
  useEffect(() => (shown ? onShown({ z, x, y }) : undefined), [shown, onShown, z, x, y]);

  if (!uri) return null;
  return (
    <View style={[styles.tile, tileCorner({ z, x, y }, origin), shown && { backgroundColor: colors.canvas }]}>
      <View style={[styles.tile, dark && styles.night]}>
        <Image source={{ uri }} fadeDuration={0} onLoad={onLoad} onError={onError} style={styles.tile} />
      </View>
    </View>
  );
});

// Neighbours overlap a little, or a hairline shows between them at in-between zooms.
const SIDE = TILE_SIZE + 1;

const styles = StyleSheet.create({
  tile: { position: 'absolute', width: SIDE, height: SIDE },
  // iOS has no filter that inverts, so there the streets are dimmed into the canvas.
  night: Platform.select({
    ios: { opacity: 0.3 },
    default: { filter: 'invert(1) hue-rotate(180deg) brightness(1.5)', opacity: 0.7 },
  }),
});
