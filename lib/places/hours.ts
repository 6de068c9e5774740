import type { HoursRange } from '@/lib/base/types';
import { DAY, dayOf, timeOf, wallTimeIn, WEEK } from './wallClock';

/** One unbroken opening, in minutes from Monday 00:00. It starts within the week, and may end in the next. */
export interface Stretch {
  from: number;
  to: number;
}

export const MOST_RANGES = 70;

const ZERO = '0'.charCodeAt(0);
const twoDigits = (text: string, at: number) => (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO;
const minutesOf = (time: string) => twoDigits(time, 0) * 60 + twoDigits(time, 3);

const startOf = ({ day, open }: HoursRange) => (day - 1) * DAY + minutesOf(open);

function lengthOf({ open, close }: HoursRange): number {
  const length = minutesOf(close) - minutesOf(open);
  return length > 0 ? length : length + DAY;
}

/** Minutes forward from one point of the week to another, past Sunday night if need be. */
export const minutesUntil = (from: number, to: number): number => (((to - from) % WEEK) + WEEK) % WEEK;

/** Null is unknown: there are no hours, or no time zone to read them in. Day 1 is Monday. */
export function isOpenAt(
  hours: readonly HoursRange[] | null | undefined,
  timezone: string | null | undefined,
  at: Date,
): boolean | null {
  if (!hours?.length) return null;
  const now = wallTimeIn(timezone, at);
  if (!now) return null;
  const { day: today, time } = now;
  const yesterday = today === 1 ? 7 : today - 1;
  // A plain loop that skips other days at once: lists call this for thousands of places, and Hermes has no JIT.
  for (let index = 0; index < hours.length; index++) {
    const { day } = hours[index];
    if (day !== today && day !== yesterday) continue;
    const { open, close } = hours[index];
    if (day === today ? time >= open && (time < close || close <= open) : close <= open && time < close) return true;
  }
  return false;
}

/** Joins openings that touch or overlap, Sunday's into Monday's too. A place that never closes has one, a week long. */
export function joinStretches(stretches: readonly Stretch[]): Stretch[] {
  const joined: Stretch[] = [];
  for (const { from, to } of [...stretches].sort((a, b) => a.from - b.from)) {
    const previous = joined.at(-1);
    if (previous && from <= previous.to) previous.to = Math.max(previous.to, to);
    else joined.push({ from, to });
  }
  const last = joined.at(-1);
  if (!last) return [];
  while (joined.length > 1 && joined[0].from + WEEK <= last.to) {
    last.to = Math.max(last.to, joined[0].to + WEEK);
    joined.shift();
  }
  return last.to - last.from >= WEEK ? [{ from: 0, to: WEEK }] : joined;
}

export const stretchesOf = (hours: readonly HoursRange[]): Stretch[] =>
  joinStretches(
    hours.map((range) => {
      const from = startOf(range) % WEEK;
      return { from, to: from + lengthOf(range) };
    }),
  );

/** As a sign on the door has them: a late night belongs to the day it began, and a longer opening is cut at midnights. */
export function rangesOf(stretches: readonly Stretch[]): HoursRange[] {
  const ranges: HoursRange[] = [];
  for (const { from, to } of stretches) {
    for (let start = from; start < to;) {
      const end = to - start < DAY ? to : start - (start % DAY) + DAY;
      ranges.push({ day: dayOf(start), open: timeOf(start), close: timeOf(end) });
      start = end;
    }
  }
  return ranges.sort((a, b) => startOf(a) - startOf(b));
}

/** The open parts of one day, in minutes from its midnight, last night's small hours included. */
export function openingsOn(hours: readonly HoursRange[], day: number): Stretch[] {
  const midnights = [(day - 1) * DAY, (day - 1) * DAY + WEEK];
  return stretchesOf(hours)
    .flatMap(({ from, to }) => midnights.map((at) => ({ from: Math.max(0, from - at), to: Math.min(DAY, to - at) })))
    .filter(({ from, to }) => from < to);
}
