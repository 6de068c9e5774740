import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from '@/lib/map/coordinates';

test.each([
  '38.7139, -9.1394',
  ' 38.7139,-9.1394\n',
  '38.7139 -9.1394',
  '(38.7139, −9.1394)',
  '38,7139, -9,1394',
  '38,7139; -9,1394',
  '38,7139 -9,1394',
  '38.7139° N, 9.1394° W',
  '38,71390° N, 9,13940° W',
  '9.1394W 38.7139N',
  'N 38° 42.834′ W 9° 8.364′',
  `38°42'50.0"N 9°08'21.8"W`,
  '38°42’50.0”N 9°08’21.8”W',
  'geo:38.7139,-9.1394?z=17',
  'https://www.google.com/maps/place/Tasca/@38.70,-9.10,17z/data=!3m1!4b1!8m2!3d38.7139!4d-9.1394',
  'https://www.google.com/maps/@38.7139,-9.1394,15z',
  'https://www.google.com/maps/search/?api=1&query=38.7139%2C-9.1394',
  'https://maps.apple.com/?ll=38.7139,-9.1394&q=Tasca',
  'https://www.openstreetmap.org/?mlat=38.7139&mlon=-9.1394#map=12/38.7/-9.1',
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(38.7139, 4), lng: expect.closeTo(-9.1394, 4) });
});

test.each([
  '',
  'Rua Augusta 24',
  '38.7139',
  '38,71',
  '0, 0',
  '91, 10',
  '10, 181',
  '38.7 N, 9.1 S',
  `38°72'N 9°08'W`,
  'https://maps.app.goo.gl/abc123',
  '1'.repeat(100_000),
])('invents no position from text %#', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('reads back what it writes', () => {
  const degrees = (most) =>
    fc
      .integer({ min: -most * 1e5, max: most * 1e5 })
      .filter(Boolean)
      .map((value) => value / 1e5);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({ lat, lng });
    }),
    { seed: 5 },
  );
});
