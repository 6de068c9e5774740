import type { PlaceFacts } from '@/lib/base/types';
import { t } from '@/locales';
import { isOpenAt, minutesUntil, stretchesOf } from './hours';
import { DAY, dayOf, timeOf, wallTimeIn, WEEK } from './wallClock';
import { shortDayName } from './weeklyHours';

export type Timetabled = Pick<PlaceFacts, 'hours' | 'timezone' | 'closedPermanently'>;

export interface OpenState {
  /** Null is unknown. */
  open: boolean | null;
  /** "Open until 22:30", "Opens Fri 19:00", "Open 24 hours", "Permanently closed" or "Hours unknown". */
  label: string;
  /** When it next opens or closes, as "22:30" or "Fri 19:00", and how far off that is. */
  next?: { when: string; minutes: number };
}

export const isOpenNow = (place: Timetabled, at: Date): boolean =>
  !place.closedPermanently && isOpenAt(place.hours, place.timezone, at) === true;

const dayAndTime = (minute: number) => `${shortDayName(dayOf(minute))} ${timeOf(minute)}`;

// "Sat 00:00" reads as Saturday night, so a closing at midnight is named by the day that it ends.
const laterClosing = (minute: number) =>
  minute % DAY === 0 ? t('places.state.midnightOn', { day: shortDayName(dayOf(minute - 1)) }) : dayAndTime(minute);

export function openState({ hours, timezone, closedPermanently }: Timetabled, at: Date): OpenState {
  if (closedPermanently) return { open: false, label: t('places.state.closedPermanently') };
  const now = wallTimeIn(timezone, at)?.weekMinute;
  if (!hours?.length || now === undefined) return { open: null, label: t('places.state.unknown') };

  const stretches = stretchesOf(hours);
  const current = stretches.find(({ from, to }) => minutesUntil(from, now) < to - from);
  if (current) {
    if (current.to - current.from === WEEK) return { open: true, label: t('places.state.allDay') };
    const minutes = minutesUntil(now, current.to);
    const when = minutes < DAY ? timeOf(current.to) : laterClosing(current.to);
    return { open: true, label: t('places.state.openUntil', { when }), next: { when, minutes } };
  }

  const minutes = Math.min(...stretches.map(({ from }) => minutesUntil(now, from)));
  const when = (now % DAY) + minutes < DAY ? timeOf(now + minutes) : dayAndTime(now + minutes);
  return { open: false, label: t('places.state.opens', { when }), next: { when, minutes } };
}
