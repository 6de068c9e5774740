import fc from 'fast-check';
import { plate } from '@/dev/testPhotos';
import { readExifTags } from '@/lib/device/exifTags';
import { hintsFrom } from '@/lib/photos/hints';

const NOW = new Date(2025, 5, 10, 12).getTime();
const hints = (tags) => hintsFrom(tags, NOW);

const tagged = (IFD3) =>
  plate(0, 8, 8)
    .withExif({ IFD2: { DateTimeOriginal: '2024:05:03 23:59:11' }, IFD3 })
    .jpeg()
    .toBuffer();

test('iOS and Android report the same shot differently, and it reads the same', () => {
  const common = { DateTimeOriginal: '2024:05:03 23:59:11', GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };
  const expected = { takenOn: '2024-05-03', takenAt: { lat: -34.6, lng: -58.4 } };
  expect(hints({ ...common, GPSLatitude: 34.6, GPSLongitude: 58.4 })).toEqual(expected);
  expect(hints({ ...common, GPSLatitude: -34.6, GPSLongitude: -58.4 })).toEqual(expected);
});

test.each([
  [{}],
  [{ GPSLatitude: 0, GPSLongitude: 0 }],
  [{ GPSLatitude: 91, GPSLongitude: 5 }],
  [{ GPSLatitude: NaN, GPSLongitude: NaN }],
  [{ GPSLatitude: 38.7 }],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }],
  [{ DateTimeOriginal: '1970:01:01 00:00:07' }],
  [{ DateTimeOriginal: '2024:02:30 12:00:00' }],
  [{ DateTimeOriginal: '2025:06:11 00:00:00' }],
])('%j gives no hint', (tags) => expect(hints(tags)).toEqual({}));

test('the tags that libexif writes are read back', async () => {
  const parts = (most) => fc.tuple(fc.integer({ min: 1, max: most }), fc.nat(59), fc.nat(5999));
  const degrees = ([whole, minutes, hundredths]) => whole + minutes / 60 + hundredths / 360_000;
  const written = ([whole, minutes, hundredths]) => `${whole}/1 ${minutes}/1 ${hundredths}/100`;
  await fc.assert(
    fc.asyncProperty(parts(89), parts(179), fc.boolean(), fc.boolean(), async (lat, lng, south, west) => {
      const jpeg = await tagged({
        GPSLatitudeRef: south ? 'S' : 'N',
        GPSLatitude: written(lat),
        GPSLongitudeRef: west ? 'W' : 'E',
        GPSLongitude: written(lng),
      });
      const { takenOn, takenAt } = hints(readExifTags(jpeg));
      expect(takenOn).toBe('2024-05-03');
      expect(takenAt.lat).toBeCloseTo(degrees(lat) * (south ? -1 : 1), 7);
      expect(takenAt.lng).toBeCloseTo(degrees(lng) * (west ? -1 : 1), 7);
    }),
    { seed: 3, numRuns: 25 },
  );
});

test('big-endian tags, as an iPhone writes them, are read too', () => {
  const directories = '4d4d002a00000008' + '0001876900040000000100000016' + '0001900300020000001400000024';
  const jpeg = Buffer.concat([
    Buffer.from(`ffd8ffe10040457869660000${directories}`, 'hex'),
    Buffer.from('2023:12:24 20:15:00\0'),
  ]);
  expect(hints(readExifTags(jpeg))).toEqual({ takenOn: '2023-12-24' });
});

test('damaged tags never throw, and never give a place off the globe', async () => {
  const jpeg = await tagged({
    GPSLatitudeRef: 'N',
    GPSLatitude: '38/1 42/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '9/1 8/1 0/1',
  });
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(400), fc.nat(255))), fc.nat(jpeg.length), (changes, length) => {
      const damaged = Uint8Array.from(jpeg);
      for (const [at, value] of changes) damaged[at] = value;
      const { takenAt = { lat: 0, lng: 0 } } = hints(readExifTags(damaged.subarray(0, length)));
      expect(Math.abs(takenAt.lat) <= 90 && Math.abs(takenAt.lng) <= 180).toBe(true);
    }),
    { seed: 3, numRuns: 500 },
  );
});
