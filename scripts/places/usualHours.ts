import OpeningHours from 'opening_hours';
import { groupBy } from '@/lib/base/collections';
import type { HoursRange } from '@/lib/base/types';
import { joinStretches, MOST_RANGES, rangesOf, type Stretch } from '@/lib/places/hours';
import { DAY } from '@/lib/places/wallClock';

// The parser wants a country before it accepts a holiday clause. Those are left out, so any country will do.
const ANYWHERE = { lat: 0, lon: 0, address: { country_code: 'de', state: 'Berlin' } };
const HOLIDAY = String.raw`\b[PS]H\b(?: [+-]\d+ days?)?`;
const HOLIDAY_AMONG_DAYS = new RegExp(`,${HOLIDAY}|${HOLIDAY},(?! )`, 'g');
const HOLIDAY_ALONE = new RegExp(HOLIDAY, 'g');
const A_YEAR_LONG_PAST = '1999';
const FOLLOWS_THE_SUN = /sunrise|sunset|dawn|dusk/;
/** Up to this many days a year may differ, as with "Dec 24-26 off". More is a season, or a monthly rule. */
const MOST_HOLIDAYS = 10;

function withoutHolidays(value: string): string {
  return new OpeningHours(value, ANYWHERE)
    .prettifyValue()
    .replace(HOLIDAY_AMONG_DAYS, '')
    .replace(HOLIDAY_ALONE, A_YEAR_LONG_PAST);
}

/** The openings on a day counted from a Monday, or null if any is uncertain. The library works in local time. */
function readDay(rules: OpeningHours, monday: Date, day: number): Stretch[] | null {
  const midnight = (days: number) => new Date(monday.getFullYear(), monday.getMonth(), monday.getDate() + days);
  const end = midnight(day + 1);
  const minuteOf = (at: Date) => (day % 7) * DAY + (at < end ? at.getHours() * 60 + at.getMinutes() : DAY);
  const intervals = rules.getOpenIntervals(midnight(day), end);
  if (intervals.some(([, , uncertain]) => uncertain)) return null;
  return intervals.map(([from, to]) => ({ from: minuteOf(from), to: minuteOf(to) }));
}

function usualWeek(rules: OpeningHours, today: Date): Stretch[] | null {
  const monday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - ((today.getDay() + 6) % 7));
  // Three weeks outvote the one in which this computer's clocks change.
  const weeks = rules.isWeekStable() ? 3 : 52;
  const stretches: Stretch[] = [];
  let holidays = 0;
  for (let weekday = 0; weekday < 7; weekday++) {
    const days = Array.from({ length: weeks }, (_, week) => readDay(rules, monday, week * 7 + weekday));
    const [usual] = [...groupBy(days, (day) => JSON.stringify(day)).values()].sort((a, b) => b.length - a.length);
    holidays += weeks - usual.length;
    if (!usual[0] || holidays > MOST_HOLIDAYS) return null;
    stretches.push(...usual[0]);
  }
  return stretches;
}

/**
 * OpenStreetMap's `opening_hours` as a weekly table, without its holiday clauses. Null where a table would not be true:
 * seasons, every other week, an open end, hours that follow the sun, or text that is not hours at all.
 */
export function usualHours(value: string, today = new Date()): HoursRange[] | null {
  try {
    const usual = withoutHolidays(value);
    if (FOLLOWS_THE_SUN.test(usual)) return null;
    const ranges = rangesOf(joinStretches(usualWeek(new OpeningHours(usual), today) ?? []));
    return ranges.length > 0 && ranges.length <= MOST_RANGES ? ranges : null;
  } catch {
    return null;
  }
}
