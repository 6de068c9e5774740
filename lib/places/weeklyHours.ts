import type { HoursRange } from '@/lib/base/types';
import { t } from '@/locales';
import { rangesOf, stretchesOf } from './hours';

const DAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const shortDayName = (day: number): string => t(`places.shortDays.${DAY_KEYS[day - 1]}`);

export const dayName = (day: number): string => t(`places.days.${DAY_KEYS[day - 1]}`);

export interface HoursRow {
  days: number[];
  /** "Mon–Fri" or "Sat". */
  label: string;
  /** "12:00–14:30" and so on. None on a closed day. */
  times: string[];
}

const describe = ({ open, close }: HoursRange) => (open === close ? t('places.state.allDay') : `${open}–${close}`);

/** The whole week from Monday, with neighbouring days that have the same hours in one row. */
export function weeklyHours(hours: readonly HoursRange[]): HoursRow[] {
  const ranges = rangesOf(stretchesOf(hours));
  const rows: HoursRow[] = [];
  for (const day of WEEKDAYS) {
    const times = ranges.filter((range) => range.day === day).map(describe);
    const previous = rows.at(-1);
    if (previous?.times.join() === times.join()) {
      previous.days.push(day);
      previous.label = `${shortDayName(previous.days[0])}–${shortDayName(day)}`;
    } else rows.push({ days: [day], label: shortDayName(day), times });
  }
  return rows;
}
