import sharp from 'sharp';
import { startTileServer } from '@/dev/tileServer';
import { project } from '@/lib/map/camera';
import { createTileCache } from '@/lib/map/tileCache';
import { standIns, tilesInView, tileUrl } from '@/lib/map/tiles';

const size = { width: 390, height: 790 };
const lisbon = project({ lat: 38.7139, lng: -9.1394 });
const DAY = 86_400_000;

describe('choosing tiles', () => {
  test('takes those on screen and no more, the middle one first', () => {
    const tiles = tilesInView({ x: 100.5 / 1024, y: 200.5 / 1024, zoom: 10 }, { width: 390, height: 250 });
    expect(tiles).toEqual([100, 99, 101].map((x) => ({ z: 10, x, y: 200 })));
  });

  test('wraps at the antimeridian and stops at the poles', () => {
    const urls = tilesInView({ x: 0, y: 0, zoom: 3 }, { width: 390, height: 300 }).map((tile) =>
      tileUrl('{z}/{x}/{y}', tile),
    );
    expect(urls.sort()).toEqual(['3/0/0', '3/7/0']);
  });

  test('keeps parents until their children have arrived', () => {
    const parents = tilesInView({ ...lisbon, zoom: 14 }, size);
    const children = tilesInView({ ...lisbon, zoom: 15 }, size);
    const [late, ...arrived] = children;
    expect(standIns(children, [...parents, ...arrived])).toEqual([{ z: 14, x: late.x >> 1, y: late.y >> 1 }]);
    expect(standIns(children, [...parents, ...children])).toEqual([]);
  });
});

describe('the tile cache, against the tile server', () => {
  let server, disk, now;
  const folder = {
    list: () => [...disk].map(([name, { bytes, savedAt }]) => ({ name, size: bytes.length, savedAt })),
    async download(url, name) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`Status ${response.status}`);
      const bytes = Buffer.from(await response.arrayBuffer());
      disk.set(name, { bytes, savedAt: now });
      return bytes.length;
    },
    remove: (name) => disk.delete(name),
    uri: (name) => name,
  };
  const open = (mostBytes?) => createTileCache(folder, () => now, mostBytes);
  const url = (x) => tileUrl(server.template, { z: 17, x, y: 50_000 });

  beforeEach(async () => {
    [server, disk, now] = [await startTileServer(), new Map(), 0];
  });
  afterEach(() => server.close());

  test('fetches a tile once in a week, across restarts', async () => {
    const cache = open();
    const [uri] = await Promise.all([cache.load(url(1)), cache.load(url(1))]);
    expect(await sharp(disk.get(uri).bytes).metadata()).toMatchObject({ format: 'png', width: 512 });
    now = 7 * DAY;
    expect(await open().load(url(1))).toBe(uri);
    expect(server.requests).toEqual(['/17/1/50000.png']);
  });

  test('shows an older tile at once, and renews it', async () => {
    const uri = await open().load(url(1));
    now = 8 * DAY;
    const download = jest.spyOn(folder, 'download');
    expect(await open().load(url(1))).toBe(uri);
    await download.mock.results[0].value;
    expect(disk.get(uri).savedAt).toBe(now);
    download.mockRestore();
  });

  test('while the server fails, old tiles show and new ones wait', async () => {
    const cache = open();
    const uri = await cache.load(url(1));
    [server.failing, now] = [true, 90 * DAY];
    expect(await cache.load(url(1))).toBe(uri);
    await expect(cache.load(url(2))).rejects.toThrow('503');
    expect([...disk.keys()]).toEqual([uri]);
    server.failing = false;
    expect(disk.has(await cache.load(url(2)))).toBe(true);
  });

  test('past its size, drops the tile seen longest ago', async () => {
    const roomy = open();
    const [first, , third] = [await roomy.load(url(1)), await roomy.load(url(2)), await roomy.load(url(3))];
    const total = folder.list().reduce((sum, tile) => sum + tile.size, 0);
    roomy.forget(url(3));

    const tight = open(total - 1);
    await tight.load(url(1));
    await tight.load(url(3));
    expect([...disk.keys()]).toEqual([first, third]);
  });
});
