import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32 as zlibCrc32 } from 'node:zlib';
import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import { corpusPath, hasCorpus } from '@/dev/corpus';
import { escapeXml, kmlAround, kmlOf, picked } from '@/dev/savedPlaces';
import { crc32 } from '@/lib/base/crc32';
import { UserError } from '@/lib/base/errors';
import { readPlacesFile } from '@/lib/importing/readFile';
import { hasPin } from '@/lib/importing/reading';

const read = async (content) => (await readPlacesFile(picked('places.kml', content))).placemarks;
const pinned = (placemarks) => placemarks.filter(hasPin).map(({ name, position }) => ({ name, ...position }));

const gap = fc.constantFrom('', ' ', '\n\t', '\r\n  ', '<!-- <Placemark> -->');
const words = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.constantFrom('&amp;', '</name>', 'مطعم', '0'));
const text = fc
  .array(
    fc.oneof(
      words.map(escapeXml),
      words.filter((raw) => !raw.includes(']]>')).map((raw) => `<![CDATA[${raw}]]>`),
      words.map((raw) => [...raw].map((letter) => `&#x${letter.codePointAt(0).toString(16)};`).join('')),
      fc.constantFrom('&lt;', '&gt;', '&amp;', '&quot;', '&apos;'),
      gap,
    ),
    { maxLength: 4 },
  )
  .map((parts) => parts.join(''));
const degrees = (most) =>
  fc
    .integer({ min: -most * 1e7, max: most * 1e7 })
    .filter(Boolean)
    .map((value) => value / 1e7);
const point = fc
  .tuple(gap, degrees(180), degrees(90), fc.constantFrom('', ',0', ',12.5'), gap)
  .map(
    ([before, lng, lat, height, after]) =>
      `<Point><extrude>1</extrude><coordinates>${before}${lng},${lat}${height}${after}</coordinates></Point>`,
  );
const line = fc.constant('<LineString><coordinates>1,2 3,4</coordinates></LineString>');
const geometry = fc.oneof(
  { arbitrary: point, weight: 4 },
  line,
  fc.constant(''),
  fc.array(fc.oneof(point, line), { maxLength: 3 }).map((parts) => `<MultiGeometry>${parts.join('')}</MultiGeometry>`),
);
const placemark = fc
  .tuple(text, text, geometry)
  .chain(([name, description, shape]) =>
    fc.tuple(
      fc.constantFrom('', ' id="a"', ` id='b>c' `),
      fc.shuffledSubarray(
        [`<name>${name}</name>`, `<description>${description}</description>`, shape, '<visibility/>'],
        { minLength: 3 },
      ),
      gap,
    ),
  )
  .map(([attributes, children, space]) => `<Placemark${attributes}>${children.join(space)}</Placemark>`);
const { features } = fc.letrec((tie) => ({
  features: fc
    .array(fc.oneof({ maxDepth: 3 }, placemark, tie('folder')), { maxLength: 4 })
    .map((parts) => parts.join('')),
  folder: tie('features').map((inside) => `<Folder><name>Layer</name>${inside}</Folder>`),
}));
const document = features.map(kmlAround);

test('finds the same placemarks, names and points as togeojson', async () => {
  await fc.assert(
    fc.asyncProperty(document, async (xml) => {
      const expected = kml(new DOMParser({ onError() {} }).parseFromString(xml, 'text/xml')).features.map(
        ({ properties, geometry }) => {
          const [lng, lat] =
            (geometry?.geometries ?? [geometry]).find((part) => part?.type === 'Point')?.coordinates ?? [];
          return { name: (properties.name ?? '').trim(), lat, lng };
        },
      );
      expect((await read(xml)).map(({ name, position }) => ({ name, lat: position.lat, lng: position.lng }))).toEqual(
        expected,
      );
    }),
    { seed: 11, numRuns: 300 },
  );
});

test('a file cut short anywhere is refused, never half read', async () => {
  await fc.assert(
    fc.asyncProperty(document, fc.nat(), async (xml, cut) => {
      await expect(read(xml.slice(0, cut % xml.length))).rejects.toMatchObject({ key: 'importing.errors.damaged' });
    }),
    { seed: 12 },
  );
});

test('a changed byte gives places or a message, never a crash', async () => {
  await fc.assert(
    fc.asyncProperty(document, fc.nat(), fc.nat(255), async (xml, at, byte) => {
      const bytes = Buffer.from(xml);
      bytes[at % bytes.length] = byte;
      const outcome = await read(bytes).catch((error) => error);
      expect(Array.isArray(outcome) || outcome instanceof UserError).toBe(true);
    }),
    { seed: 13 },
  );
});

test('the checksum is zlib’s, however the bytes are split', () => {
  fc.assert(
    fc.property(fc.uint8Array(), fc.uint8Array(), (first, second) => {
      expect(crc32(second, crc32(first))).toBe(zlibCrc32(Buffer.concat([first, second])));
    }),
    { seed: 14 },
  );
});

test('import:inspect prints what was read, or the user’s message', () => {
  const folder = mkdtempSync(join(tmpdir(), 'dishmanac-'));
  const inspect = (content) => {
    writeFileSync(join(folder, 'places.kml'), content);
    return spawnSync('npm', ['run', '--silent', 'import:inspect', '--', join(folder, 'places.kml')], {
      encoding: 'utf8',
    });
  };
  const tasca = { name: 'Tasca', pin: { lat: 38.7, lng: -9.1 } };
  const [good, bad] = [inspect(kmlOf([tasca, tasca, { name: 'Lost' }])), inspect('<kml>')];
  rmSync(folder, { recursive: true });
  expect(JSON.parse(good.stdout)).toEqual({
    read: 3,
    skipped: 1,
    places: Array(2).fill({ name: 'Tasca', ...tasca.pin }),
  });
  expect(bad).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('This file could not be read') });
});

if (hasCorpus) {
  const expected = JSON.parse(readFileSync(corpusPath('kml', 'expected.json'), 'utf8'));
  test.each(Object.keys(expected))('reads %s as Python’s ElementTree does', async (name) => {
    const placemarks = await read(readFileSync(corpusPath('kml', name)));
    const places = pinned(placemarks);
    expect({
      placemarks: placemarks.length,
      withPoint: places.length,
      withoutPoint: placemarks.length - places.length,
      distinctWithPoint: new Set(places.map((place) => JSON.stringify(place))).size,
      firstThree: places.slice(0, 3),
    }).toEqual(expected[name]);
  });
}
