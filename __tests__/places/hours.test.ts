import fc from 'fast-check';
import { formatDistance } from '@/lib/places/distance';
import { isOpenAt, openingsOn, rangesOf, stretchesOf } from '@/lib/places/hours';
import { hoursFrom, nextSlot, readTime, slotsFrom } from '@/lib/places/hoursForm';
import { isOpenNow, openState } from '@/lib/places/openState';
import { findZones, formatZoneName } from '@/lib/places/timeZones';
import { isTimeZone, timeOf } from '@/lib/places/wallClock';
import { weeklyHours } from '@/lib/places/weeklyHours';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const on = (days, open, close) => days.map((day) => ({ day, open, close }));
// 1 January 2024 was a Monday.
const utc = (when) =>
  new Date(`2024-01-0${'MonTueWedThuFriSatSun'.indexOf(when.slice(0, 3)) / 3 + 1}T${when.slice(4)}Z`);
const lateNights = [...on([5], '19:00', '02:00'), ...on([7], '20:00', '01:00')];

const anyTime = fc.integer({ min: 0, max: 47 }).map((half) => timeOf(half * 30));
const anyHours = fc.array(fc.record({ day: fc.integer({ min: 1, max: 7 }), open: anyTime, close: anyTime }), {
  minLength: 1,
  maxLength: 25,
  size: 'max',
});
const halfHours = Array.from({ length: 7 * 48 }, (_, half) => new Date(utc('Mon 00:00').getTime() + half * 1_800_000));
const weekOf = (hours) => halfHours.map((at) => isOpenAt(hours, 'UTC', at));

describe('isOpenAt', () => {
  test.each([
    ['Fri 01:00', false],
    ['Fri 18:59', false],
    ['Fri 19:00', true],
    ['Sat 01:00', true],
    ['Sat 01:59:59', true],
    ['Sat 02:00', false],
    ['Mon 00:30', true],
    ['Mon 01:00', false],
  ])('with Fri 19:00–02:00 and Sun 20:00–01:00, %s is %s', (when, open) => {
    expect(isOpenAt(lateNights, 'UTC', utc(when))).toBe(open);
  });

  test('goes by the clock where the place is', () => {
    const hours = on(EVERY_DAY, '10:00', '18:00');
    expect(isOpenAt(hours, 'Asia/Tokyo', utc('Wed 09:25'))).toBe(false);
    expect(isOpenAt(hours, 'Europe/Berlin', utc('Wed 09:25'))).toBe(true);
    expect(isOpenAt(hours, 'Asia/Kathmandu', utc('Wed 04:14'))).toBe(false);
    expect(isOpenAt(hours, 'Asia/Kathmandu', utc('Wed 04:15'))).toBe(true);
    expect(isOpenAt(on([1], '10:00', '18:00'), 'Pacific/Auckland', utc('Sun 22:00'))).toBe(true);
  });

  test.each(['00:00', '24:00'])('00:00–%s is the whole day and no more', (close) => {
    const states = ['Mon 23:59', 'Tue 00:00', 'Tue 23:59', 'Wed 00:00'].map((when) =>
      isOpenAt(on([2], '00:00', close), 'UTC', utc(when)),
    );
    expect(states).toEqual([false, true, true, false]);
  });

  test.each([
    ['2024-03-31T00:59Z', true],
    ['2024-03-31T01:00Z', false],
    ['2024-10-27T00:30Z', true],
    ['2024-10-27T01:59Z', true],
    ['2024-10-27T02:00Z', false],
  ])('a Berlin bar closes at 03:00 on the wall when the clocks change: %s', (instant, open) => {
    expect(isOpenAt(on([6], '22:00', '03:00'), 'Europe/Berlin', new Date(instant))).toBe(open);
  });

  test('is unknown without hours, a known zone or a real time', () => {
    expect(isOpenAt(null, 'UTC', utc('Fri 20:00'))).toBeNull();
    expect(isOpenAt([], 'UTC', utc('Fri 20:00'))).toBeNull();
    expect(isOpenAt(lateNights, null, utc('Fri 20:00'))).toBeNull();
    expect(isOpenAt(lateNights, 'Mars/Olympus', utc('Fri 20:00'))).toBeNull();
    expect(isOpenAt(lateNights, 'UTC', new Date(NaN))).toBeNull();
  });
});

describe('openState', () => {
  test.each([
    [lateNights, 'Fri 12:00', 'Opens 19:00'],
    [lateNights, 'Thu 23:00', 'Opens Fri 19:00'],
    [lateNights, 'Fri 20:00', 'Open until 02:00'],
    [lateNights, 'Mon 00:30', 'Open until 01:00'],
    [on([5], '09:00', '12:00'), 'Fri 13:00', 'Opens Fri 09:00'],
    [[...on([7], '18:00', '24:00'), ...on([1], '00:00', '03:00')], 'Sun 19:00', 'Open until 03:00'],
    [on([5, 6], '00:00', '00:00'), 'Fri 10:00', 'Open until Sat midnight'],
    [on([5, 6], '08:00', '08:00'), 'Fri 10:00', 'Open until Sun 08:00'],
    [on(EVERY_DAY, '06:00', '06:00'), 'Mon 03:00', 'Open 24 hours'],
    [null, 'Mon 03:00', 'Hours unknown'],
  ])('says what happens next, case %#', (hours, when, label) => {
    expect(openState({ hours, timezone: 'UTC', closedPermanently: false }, utc(when)).label).toBe(label);
  });

  test('a place that has closed for good is never open', () => {
    const place = { hours: lateNights, timezone: 'UTC', closedPermanently: true };
    expect(openState(place, utc('Fri 20:00'))).toEqual({ open: false, label: 'Permanently closed' });
    expect(isOpenNow(place, utc('Fri 20:00'))).toBe(false);
  });

  test('names the very minute at which isOpenAt changes', () => {
    fc.assert(
      fc.property(anyHours, fc.constantFrom(...halfHours), (hours, at) => {
        const { open, next } = openState({ hours, timezone: 'UTC', closedPermanently: false }, at);
        const after = (minutes) => isOpenAt(hours, 'UTC', new Date(at.getTime() + minutes * 60_000));
        if (next) expect([after(0), after(next.minutes - 1), after(next.minutes)]).toEqual([open, open, !open]);
        else expect(weekOf(hours)).not.toContain(false);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('the week in words', () => {
  const lines = (hours) => weeklyHours(hours).map(({ label, times }) => `${label} ${times.join(', ')}`.trim());

  test('groups neighbouring days', () => {
    const weekdays = [1, 2, 3, 4, 5];
    const hours = [...on(weekdays, '19:00', '22:30'), ...on(weekdays, '12:00', '14:30'), ...on([6], '00:00', '24:00')];
    expect(lines(hours)).toEqual(['Mon–Fri 12:00–14:30, 19:00–22:30', 'Sat Open 24 hours', 'Sun']);
  });

  test('keeps a late night with the day it began', () => {
    expect(lines(lateNights)).toEqual(['Mon–Thu', 'Fri 19:00–02:00', 'Sat', 'Sun 20:00–01:00']);
    expect(openingsOn(lateNights, 1)).toEqual([{ from: 0, to: 60 }]);
    expect(openingsOn(lateNights, 5)).toEqual([{ from: 19 * 60, to: 24 * 60 }]);
  });

  test('tidying hours, and a trip through the form, keep every opening', () => {
    fc.assert(
      fc.property(anyHours, (hours) => {
        const tidied = rangesOf(stretchesOf(hours));
        expect(weekOf(tidied)).toEqual(weekOf(hours));
        expect(hoursFrom(slotsFrom(hours))).toEqual(tidied);
      }),
      { seed: 2, numRuns: 60 },
    );
  });
});

describe('the hours form', () => {
  test('reads times as people type them', () => {
    const typed = [
      '9',
      '19',
      '930',
      '130',
      '0930',
      ' 9.30 ',
      '19h30',
      '7 PM',
      '12am',
      '12:30 p.m.',
      '24:00',
      '１９：００',
      '١٩٣٠',
    ];
    expect(typed.map(readTime).join(' ')).toBe(
      '09:00 19:00 09:30 01:30 09:30 09:30 19:30 19:00 00:00 12:30 00:00 19:00 19:30',
    );
  });

  test.each(['', '25', '24:30', '9:75', '9:5', '13pm', 'noon', '12345'])('refuses "%s"', (typed) => {
    expect(() => hoursFrom([{ days: [1], open: typed, close: '22' }])).toThrow('places.edit.needsTime');
  });

  test('needs a day, and offers the days that have no hours yet', () => {
    expect(() => hoursFrom([{ days: [], open: '9', close: '22' }])).toThrow('places.edit.needsDay');
    expect(nextSlot(slotsFrom(on([1, 2, 3, 4, 5], '09:00', '17:00'))).days).toEqual([6, 7]);
    expect(hoursFrom([])).toBeNull();
  });

  test('offers real time zones, found by city', () => {
    expect(findZones('são paulo', [])).toEqual(['America/Sao_Paulo']);
    expect(findZones('', ['Asia/Tokyo'])[0]).toBe('Asia/Tokyo');
    expect(findZones('', []).filter(isTimeZone).length).toBeGreaterThan(400);
  });
});

test('a distance that rounds up to a kilometre is shown as one', () => {
  expect([850, 999.4, 999.6, 2440].map(formatDistance)).toEqual(['850 m', '999 m', '1.0 km', '2.4 km']);
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['Etc/GMT+9', 'GMT-9'],
  ['Etc/GMT-2', 'GMT+2'],
])('formatZoneName(%s) returns %s', (zone, expected) => {
  expect(formatZoneName(zone)).toBe(expected);
});
