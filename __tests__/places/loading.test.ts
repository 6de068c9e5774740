import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { placeIdOf } from '@/scripts/places/cataloguePlace';
import { loadFile } from '@/scripts/places/loadFile';
import { LoadError } from '@/scripts/places/osmFile';

const folder = mkdtempSync(join(tmpdir(), 'places-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(content, name = 'places.json') {
  const path = join(folder, name);
  writeFileSync(path, typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content));
  return path;
}

async function load(content) {
  const all = { places: [], closures: [] };
  const { skipped } = await loadFile(fileWith(content), async ({ places, closures }) => {
    all.places.push(...places);
    all.closures.push(...closures);
  });
  return { ...all, skipped: Object.fromEntries(skipped) };
}

const BERLIN = { lat: 52.5, lon: 13.4 };
const node = (tags, at = BERLIN, id = 1) => ({ type: 'node', id, ...at, tags });
const placeOf = async (tags, at?) =>
  (await load({ elements: [node({ name: 'Forno', amenity: 'restaurant', ...tags }, at)] })).places[0];

const tags = {
  name: 'Café Öl',
  amenity: 'restaurant',
  cuisine: 'middle_eastern;vegan',
  opening_hours: 'Fr 19:00-02:00',
  'addr:street': 'Lindenweg',
  'addr:housenumber': '4',
  'addr:city': 'Berlin',
};
const ring = [
  [13.399, 52.499],
  [13.401, 52.499],
  [13.401, 52.501],
  [13.399, 52.499],
];
const corners = ring.map(([lon, lat]) => ({ lat, lon }));
const way = { type: 'way', id: 7, tags };
const overpass = JSON.stringify({ version: 0.6, osm3s: {}, elements: [{ ...way, center: BERLIN }] }, null, 1);
const feature = (id, properties) => ({
  type: 'Feature',
  id,
  properties,
  geometry: { type: 'Polygon', coordinates: [ring] },
});
const collection = (...features) => ({ features, type: 'FeatureCollection' });
const sequence = [feature('w7', tags), feature('a14', tags)].map((line) => `\x1e${JSON.stringify(line)}\n`).join('');

const cafe = {
  id: placeIdOf('way/7'),
  providerId: 'way/7',
  name: 'Café Öl',
  lat: 52.5,
  lng: 13.4,
  address: 'Lindenweg 4, Berlin',
  category: 'Middle Eastern',
  hours: [{ day: 5, open: '19:00', close: '02:00' }],
  timezone: 'Europe/Berlin',
  closedPermanently: false,
  source: 'provider',
};

test.each([
  ['Overpass with centres', overpass],
  ['Overpass with geometry', { elements: [{ ...way, geometry: corners }] }],
  [
    'Overpass with the corners afterwards',
    { elements: [{ ...way, nodes: [0, 1, 2, 3] }, ...corners.map((at, id) => node(undefined, at, id))] },
  ],
  ['gzip', gzipSync(overpass)],
  [
    'a byte order mark, Windows line ends and loose accents',
    `\ufeff${overpass.replaceAll('\n', '\r\n').normalize('NFD')}`,
  ],
  ['a bare list of elements', [{ ...way, center: BERLIN }]],
  ['Overpass Turbo GeoJSON', collection(feature('way/7', { '@id': 'way/7', ...tags }))],
  ['GeoJSON with nested tags', collection(feature(undefined, way))],
  ['OSMnx GeoJSON', collection(feature('0', { element_type: 'way', osmid: 7, shop: null, ...tags }))],
  ['osmium attributes', collection(feature(undefined, { '@type': 'way', '@id': 7, ...tags }))],
  ['an osmium sequence that has a building as line and area', sequence],
  ['a gzipped sequence without separators', gzipSync(sequence.replaceAll('\x1e', ''))],
])('reads the same place from %s', async (_, content) => {
  expect((await load(content)).places).toEqual([
    { ...cafe, nameWords: 'cafe ol', kindWords: 'middle eastern vegan restaurant' },
  ]);
});

test('an id never changes', () => {
  expect(placeIdOf('node/1')).toBe('5e27eb50-bc31-5aac-a546-57e087d9e839');
});

test.each([
  [{}, 'Restaurant'],
  [{ cuisine: 'regional; Fish_and_chips' }, 'Fish and chips'],
  [{ amenity: 'cafe', cuisine: 'coffee_shop' }, 'Coffee'],
  [{ amenity: 'pub', cuisine: 'burger' }, 'Pub'],
  [{ amenity: 'library;cafe' }, 'Café'],
])('%j is a %s', async (given, category) => {
  expect(await placeOf(given)).toMatchObject({ category });
});

test('writes an address the way its country does', async () => {
  const door = { 'addr:street': 'Mill Lane', 'addr:housenumber': '4' };
  const block = { 'addr:city': '港区', 'addr:quarter': '赤坂', 'addr:block_number': '2', 'addr:housenumber': '9' };
  expect(await placeOf(door, { lat: 51.5, lon: -0.1 })).toMatchObject({ address: '4 Mill Lane' });
  expect(await placeOf(door, { lat: 52.37, lon: 4.9 })).toMatchObject({
    address: 'Mill Lane 4',
    timezone: 'Europe/Amsterdam',
  });
  expect(await placeOf(block, { lat: 35.67, lon: 139.74 })).toMatchObject({ address: '港区 赤坂 2-9' });
  expect(await placeOf({ 'addr:housenumber': '4' })).toMatchObject({ address: null });
});

test.each([
  [{ amenity: undefined, 'disused:amenity': 'restaurant' }, 'Forno', true],
  [{ amenity: 'bank', 'was:amenity': 'cafe', 'was:name': 'Crumb' }, 'Crumb', true],
  [{ 'disused:amenity': 'bar' }, 'Forno', false],
])('%j is %s, closed: %s', async (given, name, closedPermanently) => {
  expect(await placeOf(given)).toMatchObject({ name, closedPermanently });
});

test('a bank that moved in closes the restaurant without giving it its name', async () => {
  const bank = node({ amenity: 'bank', name: 'Savings', 'was:amenity': 'restaurant' });
  expect(await load({ elements: [bank] })).toMatchObject({ places: [], closures: [placeIdOf('node/1')] });
});

test('counts what it skips', async () => {
  const elements = [
    node({ amenity: 'bench' }),
    node({ amenity: 'cafe' }),
    way,
    node(tags, { lat: 0, lon: 0 }, 2),
    node(tags),
  ];
  expect((await load({ elements })).skipped).toEqual({ notFood: 1, noName: 1, noPosition: 2 });
});

test.each([
  ['no places', ''],
  ['no places', { elements: [] }],
  ['cut short', overpass.slice(0, -30)],
  ['gzip file is damaged', gzipSync(overpass).subarray(0, 80)],
  ['not UTF-8', Buffer.from(overpass, 'latin1')],
  ['not UTF-8', Buffer.from(`\ufeff${overpass}`, 'utf16le')],
  ['[out:json]', '<?xml version="1.0"?><osm/>'],
  ['PBF', Buffer.from('\0\0\0\r\n\tOSMHeader')],
  ['Expected Overpass JSON', { restaurants: [] }],
  ['Overpass stopped early', { elements: [node(tags)], remark: 'runtime error: Query timed out' }],
  ['out center', { elements: [way] }],
  ['--add-unique-id', collection(feature(undefined, tags))],
  ['WGS 84', collection({ ...feature('n1', tags), geometry: { type: 'Point', coordinates: [1491681, 6891041] } })],
])('says "%s" of a file that it cannot use (%#)', async (message, content) => {
  await expect(load(content)).rejects.toThrow(message);
});

test('any JSON gives places or an explanation', async () => {
  const junk = fc.jsonValue({ maxDepth: 3 });
  const fields = ['id', 'lat', 'lon', 'tags', 'center', 'bounds', 'geometry', 'members', 'nodes', 'properties'];
  await fc.assert(
    fc.asyncProperty(fc.dictionary(fc.constantFrom(...fields), junk), junk, async (damage, neighbour) => {
      const outcome = await load({ elements: [neighbour, { ...way, center: BERLIN, ...damage }] }).catch(
        (error) => error,
      );
      if (!(outcome instanceof LoadError)) expect(outcome.places).toMatchObject([{ name: 'Café Öl' }]);
    }),
    { seed: 4, numRuns: 150 },
  );
});

test('--dry-run prints a place a line, and one bad file fails the run without stopping it', () => {
  const args = ['run', '--silent', 'places:load', '--', '--dry-run', join(folder, 'missing.json'), fileWith(overpass)];
  const { status, stdout, stderr } = spawnSync('npm', args, { encoding: 'utf8' });
  expect(JSON.parse(stdout)).toEqual(cafe);
  expect(stderr).toContain('missing.json: There is no such file.');
  expect(status).toBe(1);
});

test('--dry-run is obeyed when npm takes it for its own', () => {
  const { stdout } = spawnSync('npm', ['run', '--silent', 'places:load', '--dry-run', fileWith(overpass)], {
    encoding: 'utf8',
  });
  expect(JSON.parse(stdout)).toEqual(cafe);
});
