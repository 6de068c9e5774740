import fc from 'fast-check';
import { openNodeServices } from '@/dev/nodeServices';
import { cellOf, cellsNear } from '@/lib/places/cells';
import { correctionsOf, uncorrected } from '@/lib/places/corrections';
import { metresBetween } from '@/lib/places/distance';
import { editPlace, editsRestoring } from '@/lib/places/editing';
import { editsBetween, formOf } from '@/lib/places/placeForm';
import { ownPlace, placeFrom, readPlace } from '@/lib/places/records';
import { deviceTimeZone } from '@/lib/places/wallClock';

const lunch = [{ day: 1, open: '12:00', close: '15:00' }];
const dinner = [{ day: 5, open: '19:00', close: '02:00' }];
const listed = {
  id: 'forno',
  providerId: 'node/1',
  name: 'Forno Basso',
  lat: 38.7,
  lng: -9.1,
  address: null,
  category: 'Pizza',
  hours: lunch,
  timezone: 'Europe/Lisbon',
  closedPermanently: false,
  source: 'provider',
};
const own = ownPlace('nonna', { name: 'Nonna’s', pin: null });

let services;
beforeEach(async () => (services = await openNodeServices()));

test('an own place takes every edit, and its hours are in the device’s zone unless changed', async () => {
  const edits = { name: ' Nonna Rosa ', address: '4 Mill Lane', pin: { lat: 1, lng: 2 }, hours: dinner };
  await editPlace(services, own, { ...edits, closedPermanently: true });
  expect(await readPlace(services.db, own.id)).toMatchObject({
    name: 'Nonna Rosa',
    address: '4 Mill Lane',
    lat: 1,
    lng: 2,
    hours: dinner,
    timezone: deviceTimeZone(),
    closedPermanently: true,
    original: null,
    dirty: true,
  });
});

test.each([
  [{ name: '  ' }, 'errors.placeNameMissing'],
  [{ address: 'x'.repeat(301) }, 'errors.addressTooLong'],
  [{ hours: lunch, timezone: 'Mars/Olympus' }, 'places.edit.unknownZone'],
])('a bad edit is refused and saves nothing (%#)', async (edits, key) => {
  await expect(editPlace(services, own, edits)).rejects.toThrow(key);
  expect(await readPlace(services.db, own.id)).toBeNull();
});

test('corrections keep the catalogue’s values underneath, however often they change', async () => {
  const place = placeFrom(listed);
  await editPlace(services, place, { hours: null, pin: { lat: 38.8, lng: -9.1 } });
  const edited = await editPlace(services, place, { name: 'Mine now', hours: dinner });
  expect(edited).toMatchObject({ name: 'Forno Basso', lat: 38.8, hours: dinner });
  expect(correctionsOf(edited)).toEqual(['pin', 'hours']);
  expect(uncorrected(edited)).toEqual(listed);

  expect(await editPlace(services, place, editsRestoring(uncorrected(edited)))).toEqual(place);
  expect(await editPlace(services, place, editsRestoring(edited))).toEqual(edited);
});

test('the same hours written another way are no correction', async () => {
  const hours = [
    { day: 1, open: '13:00', close: '15:00' },
    { day: 1, open: '12:00', close: '13:00' },
  ];
  expect((await editPlace(services, placeFrom(listed), { hours })).original).toBeNull();
});

test('the form saves only what was changed in it, so a change synced meanwhile survives', async () => {
  const opened = formOf(own);
  await editPlace(services, own, { hours: dinner });
  const saved = await editPlace(services, own, editsBetween(opened, { ...opened, name: 'Rosa' }));
  expect(saved).toMatchObject({ name: 'Rosa', hours: dinner });
});

test('the cells near a pin hold everything within reach, across the date line too', () => {
  const nudge = fc.double({ min: -0.0005, max: 0.0005, noNaN: true });
  const wrapped = (lng) => ((lng + 540) % 360) - 180;
  fc.assert(
    fc.property(
      fc.constantFrom(-54.8, 0, 69.64),
      fc.constantFrom(0, 13.4, 180),
      nudge,
      nudge,
      nudge,
      nudge,
      (lat, lng, ...by) => {
        const pin = { lat: lat + by[0], lng: wrapped(lng + by[1]) };
        const other = { lat: lat + by[2], lng: wrapped(lng + by[3]) };
        expect(cellsNear(pin, metresBetween(pin, other) + 0.01)).toContain(cellOf(other));
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});
