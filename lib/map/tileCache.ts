import { derivedId } from '@/lib/base/ids';
import type { Instant } from '@/lib/base/types';
import type { SavedTile, TileFolder } from '@/lib/device/tileFolder';

const MOST_BYTES = 50 * 2 ** 20;
const FRESH_FOR = 7 * 24 * 3_600_000;

export interface TileCache {
  /** An address that an Image can draw. Rejects when the tile is neither saved nor reachable. */
  load(url: string): Promise<string>;
  /** For a file that turned out to be no picture, such as a hotel network's sign-in page. */
  forget(url: string): void;
  clear(): void;
}

/** Keeps tiles for a week before asking again, and for as long after as asking fails. The least recently seen go first. */
export function createTileCache(folder: TileFolder, now: () => Instant, mostBytes = MOST_BYTES): TileCache {
  const oldestFirst = folder.list().sort((a, b) => a.savedAt - b.savedAt);
  const saved = new Map(oldestFirst.map((tile) => [tile.name, tile]));
  const downloads = new Map<string, Promise<void>>();
  let bytes = oldestFirst.reduce((sum, { size }) => sum + size, 0);

  function unlist(name: string) {
    bytes -= saved.get(name)?.size ?? 0;
    saved.delete(name);
  }

  function markSeen(tile: SavedTile) {
    unlist(tile.name);
    saved.set(tile.name, tile);
    bytes += tile.size;
  }

  function remove(name: string) {
    unlist(name);
    folder.remove(name);
  }

  async function download(url: string, name: string) {
    markSeen({ name, size: await folder.download(url, name), savedAt: now() });
    for (const oldest of saved.keys()) {
      if (bytes <= mostBytes) break;
      remove(oldest);
    }
  }

  return {
    async load(url) {
      const name = derivedId(url);
      const tile = saved.get(name);
      if (tile) markSeen(tile);
      if (!tile || now() - tile.savedAt > FRESH_FOR) {
        const arrival = downloads.get(name) ?? download(url, name).finally(() => downloads.delete(name));
        downloads.set(name, arrival);
        // An old tile is shown at once, and renewed for next time.
        if (tile) arrival.catch(() => undefined);
        else await arrival;
      }
      return folder.uri(name);
    },
    forget: (url) => remove(derivedId(url)),
    clear: () => [...saved.keys()].forEach(remove),
  };
}
