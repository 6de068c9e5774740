import fc from 'fast-check';
import JSZip from 'jszip';
import { exportZips, nodeDigest, restoreZips } from '@/dev/archives';
import { openNodeServices } from '@/dev/nodeServices';
import { restoreArchives } from '@/lib/archive/restore';
import { Cancelled } from '@/lib/base/errors';
import { fillSample, snapshot } from './sampleJournal';

let good, whole, empty;

beforeAll(async () => {
  const services = await openNodeServices();
  empty = await snapshot(services);
  await fillSample(services);
  whole = await snapshot(services);
  [{ buffer: good }] = await exportZips(services);
});

async function rezipped(change) {
  const zip = await JSZip.loadAsync(good);
  return ((await change(zip)) ?? zip).generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

/** An archive whose journal was changed by someone who also mended the checksum. */
const withJournal = (change) =>
  rezipped(async (zip) => {
    const journal = JSON.parse(await zip.file('journal.json').async('string'));
    change(journal);
    const bytes = Buffer.from(JSON.stringify(journal));
    const checksums = await zip.file('checksums.sha256').async('string');
    zip.file('journal.json', bytes).file('checksums.sha256', (await nodeDigest(bytes)) + checksums.slice(64));
  });

async function outcome(buffer) {
  const services = await openNodeServices();
  const { refused } = await restoreZips(services, [{ name: 'a.zip', buffer: await buffer }]);
  return { cause: refused[0]?.cause.key.split('.').at(-1), journal: await snapshot(services) };
}

test.each([
  ['a text file', 'foreign', () => Buffer.from('Dear diary')],
  ['some other zip', 'foreign', () => rezipped((zip) => zip.remove('journal.json'))],
  ['another app’s journal', 'foreign', () => rezipped((zip) => zip.file('journal.json', '{"entries": []}'))],
  ['an empty file', 'damaged', () => Buffer.alloc(0)],
  ['half a download', 'damaged', () => good.subarray(0, good.length / 2)],
  ['a missing photo', 'damaged', () => rezipped((zip) => zip.remove(zip.file(/一番\/01/)[0].name))],
  ['a changed photo', 'damaged', () => rezipped((zip) => zip.file(zip.file(/一番\/01/)[0].name, 'x'))],
  [
    'a photo that swells without end',
    'damaged',
    () => rezipped((zip) => zip.file(zip.file(/01.jpg/)[0].name, Buffer.alloc(22e6))),
  ],
  [
    'a newer version',
    'newer',
    () => rezipped((zip) => zip.file('journal.json', '{"format": "dishmanac-journal", "version": 2}')),
  ],
  ['two exports in one zip', 'several', () => rezipped((zip) => zip.file('other/journal.json', '{}'))],
  [
    'a picture id that is a path',
    'damaged',
    () => withJournal(({ pictures, photos }) => (pictures[0].id = photos[0].pictureId = '../SQLite/journal')),
  ],
  ['a meal without its place', 'damaged', () => withJournal(({ places }) => places.shift())],
  ['a saved meal without a verdict', 'damaged', () => withJournal(({ reviews }) => (reviews[0].verdict = null))],
  ['a date that never was', 'damaged', () => withJournal(({ reviews }) => (reviews[0].visitedOn = '2024-02-30'))],
  ['a dish past its limit', 'damaged', () => withJournal(({ reviews }) => (reviews[0].dish = 'x'.repeat(121)))],
  ['hours that are not hours', 'damaged', () => withJournal(({ places }) => (places[0].hours = [null]))],
])('%s is refused as %s, and changes nothing', async (_, cause, make) => {
  expect(await outcome(make())).toEqual({ cause, journal: empty });
});

test('with any one byte changed, the archive restores whole or not at all', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(good.length - 1), fc.integer({ min: 1, max: 255 }), async (at, flip) => {
      const buffer = Buffer.from(good);
      buffer[at] ^= flip;
      const { cause, journal } = await outcome(buffer);
      expect(journal).toEqual(cause ? empty : whole);
    }),
    { seed: 9, numRuns: 80 },
  );
});

test('entries that point outside are never written', async () => {
  const services = await openNodeServices();
  const write = jest.spyOn(services.files, 'write');
  const buffer = await rezipped((zip) =>
    zip.file('../../evil.jpg', 'x').file('/etc/evil', 'x').file('small/../../evil', 'x'),
  );
  await restoreZips(services, [{ name: 'a.zip', buffer }]);
  expect(write.mock.calls.map(([path]) => path).sort()).toEqual(Object.keys(whole.files));
});

test('an export that a Mac unzipped and zipped again restores whole', async () => {
  const buffer = rezipped(async (zip) => {
    const again = new JSZip();
    for (const { name } of Object.values(zip.files)) {
      again.file(`dishmanac/${name.normalize('NFD')}`, await zip.file(name).async('nodebuffer'));
    }
    return again.file('__MACOSX/dishmanac/._journal.json', 'x');
  });
  expect(await outcome(buffer)).toEqual({ journal: whole });
});

test('fields that a later release adds are passed over', async () => {
  const buffer = withJournal((journal) => Object.assign(journal.reviews[0], { price: 12, deletedAt: 5 }));
  expect(await outcome(buffer)).toEqual({ journal: whole });
});

test('a huge file is refused unread, and holds up no other', async () => {
  const read = jest.fn();
  const documents = [
    { name: 'film.mov', size: 2 ** 31, read },
    { name: 'a.zip', size: good.length, read: async () => good },
  ];
  const { refused, counts } = await restoreArchives(await openNodeServices(), documents, { digest: nodeDigest });
  expect(refused).toMatchObject([{ name: 'film.mov', cause: { key: 'archive.refused.tooLarge' } }]);
  expect([read.mock.calls.length, counts.meals]).toEqual([0, 3]);
});

test('cancelling, or a full disk, part of the way through leaves nothing behind', async () => {
  const stop = new AbortController();
  const mishaps = [
    [() => Promise.reject(new Error('ENOSPC')), 'photos.noSpace'],
    [() => stop.abort(), Cancelled],
  ];
  for (const [mishap, failure] of mishaps) {
    const services = await openNodeServices();
    const { write } = services.files;
    let writes = 0;
    services.files.write = (path, bytes) => write(path, bytes).then(() => ++writes === 5 && mishap());
    await expect(restoreZips(services, [{ name: 'a.zip', buffer: good }], { signal: stop.signal })).rejects.toThrow(
      failure,
    );
    expect(await snapshot(services)).toEqual(empty);
  }
});
