export const DAY = 24 * 60;
export const WEEK = 7 * DAY;

const padded = (value: number) => String(value).padStart(2, '0');

export const dayOf = (weekMinute: number): number => (Math.floor(weekMinute / DAY) % 7) + 1;

export const timeOf = (minute: number): string => `${padded(Math.floor(minute / 60) % 24)}:${padded(minute % 60)}`;

export interface WallTime {
  /** Day 1 is Monday. */
  day: number;
  /** HH:MM. */
  time: string;
  /** Minutes since Monday 00:00. */
  weekMinute: number;
}

interface ZoneClock {
  format: Intl.DateTimeFormat;
  /** The last reading. A list asks about thousands of places in the same minute, and Intl is slow. */
  epochMinute: number;
  reading: WallTime | null;
}

const clocks = new Map<string, ZoneClock | null>();

// dayjs's time zone plugin gives wrong times on Hermes, so the wall clock comes straight from Intl.
function openClock(timeZone: string): ZoneClock | null {
  try {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    return { format, epochMinute: NaN, reading: null };
  } catch {
    return null;
  }
}

function read(format: Intl.DateTimeFormat, at: Date): WallTime {
  const parts = Object.fromEntries(format.formatToParts(at).map(({ type, value }) => [type, Number(value)]));
  const day = new Date(Date.UTC(parts.year, parts.month - 1, parts.day)).getUTCDay() || 7;
  // Some engines call the first hour of the day 24.
  const minute = (parts.hour % 24) * 60 + parts.minute;
  return { day, time: timeOf(minute), weekMinute: (day - 1) * DAY + minute };
}

/** Null for a zone that this device does not know. */
export function wallTimeIn(timezone: string | null | undefined, at: Date): WallTime | null {
  if (!timezone) return null;
  let clock = clocks.get(timezone);
  if (clock === undefined) clocks.set(timezone, (clock = openClock(timezone)));
  if (!clock) return null;
  const epochMinute = Math.floor(at.getTime() / 60_000);
  if (clock.epochMinute !== epochMinute) {
    clock.reading = Number.isNaN(epochMinute) ? null : read(clock.format, at);
    clock.epochMinute = epochMinute;
  }
  return clock.reading;
}

export const deviceTimeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const isTimeZone = (name: string): boolean => wallTimeIn(name, new Date()) !== null;
