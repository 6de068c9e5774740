export const DAY = 24 * 60;
export const WEEK = 7 * DAY;

interface ZoneClock {
  format: Intl.DateTimeFormat;
  /** The last reading. A list asks about thousands of places in the same minute, and Intl is slow. */
  epochMinute: number;
  weekMinute: number;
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
    return { format, epochMinute: NaN, weekMinute: 0 };
  } catch {
    return null;
  }
}

function read(format: Intl.DateTimeFormat, at: Date): number {
  const parts = Object.fromEntries(format.formatToParts(at).map(({ type, value }) => [type, Number(value)]));
  const daysFromMonday = (new Date(Date.UTC(parts.year, parts.month - 1, parts.day)).getUTCDay() + 6) % 7;
  // Some engines call the first hour of the day 24.
  return daysFromMonday * DAY + (parts.hour % 24) * 60 + parts.minute;
}

/** Minutes since Monday 00:00 on the zone's wall clock. Null for a zone that this device does not know. */
export function weekMinuteIn(timezone: string | null | undefined, at: Date): number | null {
  if (!timezone) return null;
  let clock = clocks.get(timezone);
  if (clock === undefined) clocks.set(timezone, (clock = openClock(timezone)));
  const epochMinute = Math.floor(at.getTime() / 60_000);
  if (!clock || Number.isNaN(epochMinute)) return null;
  if (clock.epochMinute !== epochMinute) {
    clock.weekMinute = read(clock.format, at);
    clock.epochMinute = epochMinute;
  }
  return clock.weekMinute;
}

export const deviceTimeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const isTimeZone = (name: string): boolean => weekMinuteIn(name, new Date()) !== null;
