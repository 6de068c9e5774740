import { groupBy } from '@/lib/base/collections';
import { UserError } from '@/lib/base/errors';
import { fold } from '@/lib/base/text';
import type { HoursRange } from '@/lib/base/types';
import type { MessageKey } from '@/locales';
import { MOST_RANGES, rangesOf, stretchesOf } from './hours';
import { DAY, timeOf } from './wallClock';
import { WEEKDAYS } from './weeklyHours';

/** One line of the hours form: some days, and two times as typed. */
export interface Slot {
  days: number[];
  open: string;
  close: string;
}

const TYPED_TIME = /^(\d{1,2}?)[:.,h ]?([0-5]\d)? ?(?:([ap])\.?m?\.?)?$/;
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** "HH:MM" for a time as people type one: 9, 930, 9.30, 19h30, 7 pm or 24:00. */
export function readTime(typed: string): string | null {
  const parts = TYPED_TIME.exec(fold(typed).replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16)));
  if (!parts) return null;
  const [hour, minute, half] = [Number(parts[1]), Number(parts[2] ?? 0), parts[3]];
  if (half && (hour < 1 || hour > 12)) return null;
  const minutes = (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute;
  return minutes <= DAY ? timeOf(minutes) : null;
}

export function slotProblem({ days, open, close }: Slot): MessageKey | null {
  if (days.length === 0) return 'places.edit.needsDay';
  return readTime(open) && readTime(close) ? null : 'places.edit.needsTime';
}

export function slotsFrom(hours: readonly HoursRange[] | null): Slot[] {
  const byTimes = groupBy(rangesOf(stretchesOf(hours ?? [])), ({ open, close }) => open + close);
  return [...byTimes.values()].map((ranges) => ({
    days: ranges.map(({ day }) => day),
    open: ranges[0].open,
    close: ranges[0].close,
  }));
}

/** No slots means that the hours are unknown. */
export function hoursFrom(slots: readonly Slot[]): HoursRange[] | null {
  const typed = slots.flatMap((slot) => {
    const problem = slotProblem(slot);
    if (problem) throw new UserError(problem);
    return slot.days.map((day) => ({ day, open: readTime(slot.open)!, close: readTime(slot.close)! }));
  });
  const hours = rangesOf(stretchesOf(typed));
  if (hours.length > MOST_RANGES) throw new UserError('places.edit.tooManyHours');
  return hours.length > 0 ? hours : null;
}

/** A blank line for the days that have no hours yet, or else for a second sitting on the last line's days. */
export function nextSlot(slots: readonly Slot[]): Slot {
  const free = WEEKDAYS.filter((day) => !slots.some(({ days }) => days.includes(day)));
  return { days: free.length > 0 ? free : slots[slots.length - 1].days, open: '', close: '' };
}
