import { tileFolder } from '@/lib/device/tileFolder';
import { createTileCache, type TileCache } from '@/lib/map/tileCache';

let opened: TileCache | null = null;

/** Null in the browser. */
export const savedTiles = (): TileCache | null => (opened ??= tileFolder && createTileCache(tileFolder, Date.now));

/** Saved tiles show where someone has been. */
export const clearTiles = (): void => savedTiles()?.clear();
