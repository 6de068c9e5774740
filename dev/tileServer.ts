import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sharp from 'sharp';
import { MAX_ZOOM } from '@/lib/map/camera';
import { drawStreets } from './inventedStreets';

export interface TileServer {
  /** For EXPO_PUBLIC_MAP_TILE_URL. */
  template: string;
  /** While set, every request gets a 503. */
  failing: boolean;
  /** The path of each request so far. */
  requests: string[];
  close(): void;
}

const TILE_PATH = /^\/(\d+)\/(\d+)\/(\d+)\.png$/;
const TWICE_AS_SHARP = { density: 144 };

/** Serves tiles of invented streets on loopback. The `connected` build expects it on `localSupabase().tilePort`. */
export async function startTileServer(port = 0): Promise<TileServer> {
  const server = createServer(async ({ url = '' }, response) => {
    tiles.requests.push(url);
    const [z, x, y] = (TILE_PATH.exec(url) ?? []).slice(1).map(Number);
    if (tiles.failing) return response.writeHead(503).end();
    if (!(z <= MAX_ZOOM && x < 2 ** z && y < 2 ** z)) return response.writeHead(404).end();
    const png = await sharp(Buffer.from(drawStreets({ z, x, y })), TWICE_AS_SHARP)
      .png({ compressionLevel: 1 })
      .toBuffer();
    return response.writeHead(200, { 'Content-Type': 'image/png', 'Cache-Control': 'max-age=604800' }).end(png);
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');

  const tiles: TileServer = {
    template: `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}.png`,
    failing: false,
    requests: [],
    close: () => server.close().closeAllConnections(),
  };
  return tiles;
}
