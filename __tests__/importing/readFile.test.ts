import { kmlAround, kmlOf, picked, placemarkXml, zipOf } from '@/dev/savedPlaces';
import { Cancelled } from '@/lib/base/errors';
import { explain } from '@/lib/base/explain';
import { readPlacesFile } from '@/lib/importing/readFile';
import { whyNothingToImport } from '@/lib/importing/reading';
import { refusalTitle } from '@/lib/importing/wording';

const pin = { lat: 38.712, lng: -9.142 };
const POINT = '<Point><coordinates>-9.142,38.712</coordinates></Point>';
const tasca = kmlOf([{ name: 'Café Été 寿司', pin }]);
const TAKEOUT_CSV = 'Title,Note,URL\nTasca,,https://www.google.com/maps/place/Tasca/data=!4m2\n';

const read = async (content, name = 'places.kmz') => readPlacesFile(picked(name, await content));
const placemarks = async (content) => (await read(content)).placemarks;
const one = async (inside) => (await placemarks(kmlAround(`<Placemark>${inside}</Placemark>`)))[0];
const collection = (...features) => JSON.stringify({ type: 'FeatureCollection', features });
const feature = (properties, coordinates = [pin.lng, pin.lat]) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates },
  properties,
});
const message = (content, name?) =>
  read(content, name)
    .then(whyNothingToImport, (error) => error)
    .then((error) => error && `${refusalTitle(error)}: ${explain(error)}`);

describe('the same place, however it was saved', () => {
  const link = '<NetworkLink><Link><href>files/a.kml</href></Link></NetworkLink>';
  test.each([
    ['bare KML', () => tasca],
    ['a KMZ', () => zipOf({ 'doc.kml': tasca, 'images/icon.png': Buffer.from([0x89, 0xff]) })],
    ['another inner name', () => zipOf({ 'Mapa/Lisboa.KML': tasca })],
    ['a doc.kml that only indexes others', () => zipOf({ 'doc.kml': kmlAround(link), 'files/a.kml': tasca })],
    [
      'Mac zip litter',
      () => zipOf({ '__MACOSX/m/._a.kml': Buffer.from([0, 5, 0xff]), 'm/._a.kml': '\0', 'm/a.kml': tasca }),
    ],
    [
      'a KMZ inside Takeout’s zip',
      async () => zipOf({ 'My Maps/a.kmz': await zipOf({ 'doc.kml': tasca }), 'Settings.json': '{}' }),
    ],
    ['a BOM', () => `\ufeff${tasca}`],
    ['spaces first', () => `\n   ${tasca}`],
    ['Windows line ends', () => tasca.replaceAll('\n', '\r\n')],
    ['namespace prefixes', () => tasca.replace(/<(\/?)(?=\w)/g, '<$1k:').replace('xmlns=', 'xmlns:k=')],
    ['CDATA', () => tasca.replace('Café Été', '<![CDATA[Café]]> <!-- a > b --><![CDATA[Été]]>')],
    ['entities', () => tasca.replace('Café Été', 'Caf&#233; &#xC9;t&eacute;')],
    [
      'awkward attributes',
      () =>
        tasca.replace('<Placemark>', `<Placemark id = 'a>b'\n note="</Placemark>" >`).replace('</name>', '</name\n>'),
    ],
    ['a doctype', () => tasca.replace('<kml', '<!DOCTYPE kml><kml')],
    ['spaces in the coordinates', () => tasca.replace('-9.142,38.712,0', '-9.142 , 38.712 , 0')],
    [
      'a placemark that is commented out',
      () => tasca.replace('<Document>', `<Document><!--${placemarkXml({ name: 'Old', pin })}-->`),
    ],
    ['Takeout’s saved places', () => collection(feature({ location: { name: 'Café Été 寿司' } }))],
    ['Takeout’s older form', () => collection(feature({ Title: 'Café Été 寿司', Location: {} }))],
    ['plain GeoJSON', () => JSON.stringify(feature({ name: 'Café Été 寿司' }))],
  ])('%s', async (_, make) => {
    expect(await placemarks(make())).toEqual([{ name: 'Café Été 寿司', address: '', note: '', position: pin }]);
  });
});

describe('a placemark', () => {
  test('takes its Point from inside a MultiGeometry', async () => {
    const ring = '<LinearRing><coordinates>1,1 2,2 1,2 1,1</coordinates></LinearRing>';
    expect((await one(`<MultiGeometry>${ring}${POINT}${ring}</MultiGeometry>`)).position).toEqual(pin);
  });

  test('takes its own name, and not an extension’s', async () => {
    const inside = '<name>0</name><mwm:name>Other</mwm:name><ExtendedData><name>Other</name></ExtendedData>';
    expect((await one(inside)).name).toBe('0');
  });

  test('keeps an ampersand that was typed bare', async () => {
    expect((await one('<name>Fish & Rosa&apos;s &constructor;</name>')).name).toBe("Fish & Rosa's &constructor;");
  });

  test.each([
    ['', 'noPosition'],
    ['<Point/>', 'noPosition'],
    ['<Point><coordinates>0,0,0</coordinates></Point>', 'noPosition'],
    ['<address>1 Main St</address>', 'addressOnly'],
    ['<LineString><coordinates>1,1 2,2</coordinates></LineString>', 'lineOrArea'],
    ['<Point><coordinates>10,95</coordinates></Point>', 'badPosition'],
    ['<Point><coordinates>,38.7</coordinates></Point>', 'badPosition'],
    ['<Point><coordinates>-9,14,38,71</coordinates></Point>', 'badPosition'],
    ['<Point><coordinates>-9,14 38,71</coordinates></Point>', 'badPosition'],
  ])('with %j gets no pin: %s', async (inside, reason) => {
    expect((await one(inside)).position).toBe(reason);
  });

  test.each([
    ['Try the clams', 'Try the clams'],
    ['<![CDATA[<b>Clams</b>&nbsp;&amp; bread<br>Cash only<img src="a.jpg" />]]>', 'Clams & bread\nCash only'],
    ['&lt;p&gt;Go early&lt;/p&gt;', 'Go early'],
    ['<![CDATA[<!DOCTYPE html><html><body><script>location="https://a.example"</script></body></html>]]>', ''],
    ['I &lt;3 it, &lt;ask for Rosa&gt;', 'I <3 it, <ask for Rosa>'],
    ['&lt;a bit pricey&gt;', '<a bit pricey>'],
  ])('turns the description %j into plain text', async (description, note) => {
    expect((await one(`<description>${description}</description>`)).note).toBe(note);
  });

  test('from Takeout keeps its address and comment, and 0,0 is no position', async () => {
    const saved = feature({ location: { name: 'Tasca', address: 'Rua Nova 1' }, Comment: 'Clams' });
    const lost = feature({ google_maps_url: 'http://maps.google.com/?q=Old+Caf%C3%A9&ftid=0x1' }, [0, 0]);
    expect(await placemarks(collection(saved, lost, null))).toMatchObject([
      { name: 'Tasca', address: 'Rua Nova 1', note: 'Clams', position: pin },
      { name: 'Old Café', position: 'noPosition' },
      { name: '', position: 'noPosition' },
    ]);
  });
});

describe('a file with nothing to import says why, and how to export again', () => {
  test.each([
    [kmlAround(''), /empty.*export it again/],
    [collection(), /empty/],
    [
      kmlAround('<NetworkLink><Link><href>https://maps.example/1</href></Link></NetworkLink>'),
      /only links.*Export it again/,
    ],
    [kmlAround('<Placemark><address>1 Main St</address></Placemark>'), /addresses but no positions.*export it again/],
    [kmlAround('<Placemark><LineString/></Placemark>'), /routes and areas/],
    [TAKEOUT_CSV, /CSV.*no coordinates.*Export/],
  ])('case %#', async (content, cause) => {
    const fetching = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No link may be followed'));
    expect(await message(content)).toMatch(/^No places to import/);
    expect(await message(content)).toMatch(cause);
    expect(fetching).not.toHaveBeenCalled();
    fetching.mockRestore();
  });

  test('CSV lists in a zip are counted, beside other places or alone', async () => {
    expect(await message(zipOf({ 'Saved/Want to go.csv': TAKEOUT_CSV }))).toMatch(/CSV/);
    expect(await read(zipOf({ 'a.csv': TAKEOUT_CSV, 'doc.kml': tasca }))).toMatchObject({
      tables: 1,
      placemarks: [{}],
    });
  });
});

describe('“This file could not be read”', () => {
  test.each([
    ['an empty file', () => ''],
    ['a letter', () => 'Dear Rosa'],
    ['a photo', () => Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
    ['a web page', () => '<!DOCTYPE html><html><body>Sign in</body></html>'],
    ['other JSON', () => '{"a": 1}'],
    ['JSON cut short', () => collection(feature({})).slice(0, -2)],
    ['KML cut short', () => tasca.replace('</Document></kml>', '')],
    ['tags that cross', () => tasca.replace('</name>', '</Point>')],
    ['entities of its own', () => tasca.replace('<kml', '<!DOCTYPE kml [<!ELEMENT a ANY><!ENTITY b "c">]><kml')],
    ['a zip of other things', () => zipOf({ 'photo.jpg': 'x' })],
    ['a zip cut short', async () => (await zipOf({ 'doc.kml': tasca })).subarray(0, 150)],
    ['a zip with one map broken', () => zipOf({ 'a.kml': tasca, 'b.kml': tasca.slice(0, 200) })],
    [
      'a zip with one digit changed',
      async () => {
        const zip = await zipOf({ 'doc.kml': tasca }, 'STORE');
        zip.write('4', zip.indexOf('38.712'));
        return zip;
      },
    ],
  ])('%s', async (_, make) => {
    expect(await message(make())).toMatch(/^This file could not be read: It/);
  });

  test.each(['latin1', 'utf16le'])('text in %s is refused by name, not garbled', async (encoding) => {
    expect(await message(Buffer.from(tasca, encoding), 'places.kml')).toMatch(/UTF-8/);
  });
});

describe('limits', () => {
  const many = (count) => kmlAround(`<Placemark>${POINT}</Placemark>`.repeat(count));
  const nested = (levels) =>
    `<kml>${'<Folder>'.repeat(levels - 4)}<Placemark>${POINT}</Placemark>${'</Folder>'.repeat(levels - 4)}</kml>`;

  test('50,000 placemarks, counted across an archive', async () => {
    expect(await placemarks(many(50_000))).toHaveLength(50_000);
    expect(await message(zipOf({ 'a.kml': many(50_000), 'b.json': collection(feature({})) }, 'STORE'))).toMatch(
      /too big.*more than 50,000/,
    );
  });

  test('100 levels', async () => {
    expect(await placemarks(nested(100))).toHaveLength(1);
    expect(await message(nested(101))).toMatch(/100 levels/);
    expect(await message(`{"features":[${'['.repeat(200)}${']'.repeat(200)}]}`)).toMatch(/100 levels/);
  });

  test('a file over 50 MB is refused unread', async () => {
    const file = { name: 'big.kml', size: 50 * 2 ** 20 + 1, read: jest.fn() };
    await expect(readPlacesFile(file)).rejects.toMatchObject({ key: 'importing.errors.tooLarge' });
    expect(file.read).not.toHaveBeenCalled();
  });

  test('a zip is refused by the size that it declares, and by its true size if it lies', async () => {
    const declaring = (zip, size) => (zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24), zip);
    expect(await message(declaring(await zipOf({ 'doc.kml': tasca }), 51 * 2 ** 20))).toMatch(/over 50 MB/);
    expect(await message(declaring(await zipOf({ 'doc.kml': Buffer.alloc(70 * 2 ** 20, ' ') }), 100))).toMatch(
      /over 50 MB/,
    );
  });
});

test('reading lets other work run, tells its progress and can be cancelled', async () => {
  const controller = new AbortController();
  const shares = [];
  const onProgress = (share) => {
    shares.push(share);
    if (share > 0) setTimeout(() => controller.abort());
  };
  const file = picked('big.kml', kmlAround('<Folder><open>1</open></Folder>'.repeat(600_000)));
  await expect(readPlacesFile(file, { signal: controller.signal, onProgress })).rejects.toBeInstanceOf(Cancelled);
  expect(shares.at(-1)).toBeLessThan(1);
});
