import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import JSZip from 'jszip';
import { exportZips, nodeDigest, restoreZips } from '@/dev/archives';
import { inventJournal } from '@/dev/journal';
import { openNodeServices } from '@/dev/nodeServices';
import { csvLine } from '@/lib/archive/csv';
import { createNamer } from '@/lib/archive/fileNames';
import { kmlFile } from '@/lib/archive/kml';
import { packPart } from '@/lib/archive/pack';
import { planExport } from '@/lib/archive/plan';
import { missingParts } from '@/lib/archive/restore';
import { Cancelled } from '@/lib/base/errors';
import { deleteList } from '@/lib/lists/lists';
import { deleteReview } from '@/lib/reviews/save';
import { fillSample, snapshot } from './sampleJournal';

const placemarks = (text) => kml(new DOMParser().parseFromString(text, 'text/xml')).features;

async function sample() {
  const services = await openNodeServices();
  const made = await fillSample(services);
  const zip = async () => JSZip.loadAsync((await exportZips(services))[0].buffer, { checkCRC32: true });
  return { services, zip, ...made };
}

test('photos lie in a folder for each meal, and no name leaves the archive', async () => {
  const names = Object.keys((await (await sample()).zip()).files).filter((name) => !name.startsWith('small/'));
  expect(names.sort()).toEqual([
    'checksums.sha256',
    'journal.json',
    'lists/Date night 2.kml',
    'lists/To try.kml',
    'meals.csv',
    'photos/2024-05-01 Café Zé & Filhos/01.jpg',
    'photos/2024-05-01 Café Zé & Filhos/02.jpg',
    'photos/2024-05-01 Café Zé & Filhos/03.jpg',
    'photos/2024-06-02 らーめん 一番/01.jpg',
  ]);
});

test('the spreadsheet has every meal, with words as typed, numbers as numbers and no formula', async () => {
  const text = await (await (await sample()).zip()).file('meals.csv').async('string');
  expect(text[0]).toBe('\ufeff');
  expect(parse(text, { bom: true, columns: true })).toMatchObject([
    {
      Date: '2024-05-01',
      Place: 'Café "Zé" <&> Filhos',
      Dish: 'Pastéis 🥧',
      Note: 'Warm, "flaky",\nand gone.',
      Longitude: '-9.14',
      Photos: '3',
    },
    { Dish: "'=1+1", Verdict: 'disappointment', Status: 'saved' },
    { Verdict: '', Latitude: '', Status: 'draft' },
  ]);
});

test('no text starts a formula, whether a spreadsheet splits on commas or on semicolons', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@;,"\' \t\r\na1(') });
  fc.assert(
    fc.property(text, (typed) => {
      const line = csvLine(['x', typed, 'y']);
      const [[, cell, after]] = parse(line, { record_delimiter: '\r\n' });
      expect([cell.replaceAll("'", ''), after]).toEqual([typed.replaceAll("'", ''), 'y']);
      expect(cell).not.toMatch(/^\s*[=+\-@]/);
      for (const piece of line.split(/[;\r\n]/)) expect(piece).not.toMatch(/^"*([=@]|[+-][\w(])/);
    }),
    { seed: 9, numRuns: 2000 },
  );
});

test('each list opens in another program’s KML reader', async () => {
  const zip = await (await sample()).zip();
  const read = async (name) => placemarks(await zip.file(`lists/${name}.kml`).async('string'));
  expect(await read('To try')).toMatchObject([
    {
      geometry: { coordinates: [139.7, 35.66] },
      properties: { name: 'らーめん 一番', description: 'From Mara: Go late' },
    },
  ]);
  const dates = await read('Date night 2');
  expect(dates.find(({ geometry }) => !geometry).properties.name).toBe('../../بيت جدتي');
  expect(dates.find(({ geometry }) => geometry).properties).toEqual({
    name: 'Café "Zé" <&> Filhos',
    address: 'Rua Nova 1, Lisboa',
    description: 'Ask for &lt;b>two&lt;/b> & a bica',
  });
});

test('a name cannot break out of its KML element', () => {
  const name = ']]></name></Placemark><Placemark>&amp;';
  const place = { name: `${name}\u0001`, address: null, lat: 1, lng: 2 };
  expect(placemarks(kmlFile(name, [{ place, note: '', tips: [] }]))).toMatchObject([{ properties: { name } }]);
});

test('file names are safe on Windows, and differ where case and accents do not', () => {
  expect(['Café', 'CAFE', 'con', '..', 'a\\b:c. '].map(createNamer())).toEqual([
    'Café',
    'CAFE (2)',
    'con_',
    '_',
    'a b c',
  ]);
});

test('what was deleted is not exported', async () => {
  const { services, zip, meals, list } = await sample();
  await deleteReview(services, meals[0]);
  await services.db.write((tx) => deleteList(tx, list.id));
  const text = await (await zip()).file('journal.json').async('string');
  const { reviews, photos, pictures, lists, listEntries } = JSON.parse(text);
  expect([reviews, photos, pictures, lists, listEntries].map(({ length }) => length)).toEqual([2, 1, 1, 1, 1]);
});

test('a photo that is not on the phone is counted, and the rest still restore', async () => {
  const { services, meals } = await sample();
  await services.db.write((tx) =>
    tx.run(`UPDATE pictures SET state = 'preview' WHERE id IN (SELECT pictureId FROM photos WHERE reviewId = ?)`, [
      meals[1],
    ]),
  );
  expect((await planExport(services)).missingPhotos).toBe(1);
  expect((await restoreZips(await openNodeServices(), await exportZips(services))).counts).toMatchObject({
    meals: 3,
    photos: 3,
  });
});

test('a large journal goes in parts that restore alone, and in any order', async () => {
  const { services } = await sample();
  await inventJournal(services, {
    reviews: 40,
    photos: { count: 30, jpeg: new Uint8Array(30_000), width: 1, height: 1 },
  });
  const zips = await exportZips(services, 500_000);
  expect(zips.map(({ name }) => name.slice(20))).toEqual([1, 2, 3, 4, 5].map((part) => `-part-${part}-of-5.zip`));
  for (const { buffer } of zips) expect(buffer.length).toBeLessThan(500_000);

  const alone = await restoreZips(await openNodeServices(), [zips[2]]);
  expect(alone).toMatchObject({ refused: [], counts: { meals: 7, photos: 7, lists: 2 } });
  expect(missingParts(alone.restored)).toEqual([1, 2, 4, 5]);

  const other = await openNodeServices();
  const whole = await restoreZips(other, zips.reverse());
  expect(whole.counts).toMatchObject({ meals: 43, photos: 34, lists: 2, listed: 3 });
  expect(await snapshot(other)).toEqual(await snapshot(services));
});

test('packing reports its progress, stops when cancelled, and fails when the disk does', async () => {
  const { services } = await sample();
  const plan = await planExport(services);
  const pack = (task) => packPart(services, plan, plan.parts[0], { digest: nodeDigest, write() {}, ...task });

  const shares = [];
  await pack({ onProgress: (share) => shares.push(share) });
  expect([shares[0], shares.at(-1)]).toEqual([0, 1]);

  const stop = new AbortController();
  await expect(pack({ signal: stop.signal, write: () => stop.abort() })).rejects.toBeInstanceOf(Cancelled);

  const write = () => {
    throw new Error('ENOSPC');
  };
  await expect(pack({ write })).rejects.toThrow('ENOSPC');
});
