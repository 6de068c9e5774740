import dayjs from 'dayjs';
import { t } from '@/locales';
import type { CalendarDate, Instant } from './types';

const CALENDAR = 'YYYY-MM-DD';

/** The date on this device's calendar at that moment. */
export const calendarDate = (at: Instant | Date): CalendarDate => dayjs(at).format(CALENDAR);

export const isCalendarDate = (text: unknown): text is CalendarDate =>
  typeof text === 'string' && text.length === CALENDAR.length && dayjs(text).format(CALENDAR) === text;

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  dayjs(date).add(days, 'day').format(CALENDAR);

const withYearIfOther = (date: CalendarDate, today: CalendarDate, format: string) =>
  dayjs(date).format(date.slice(0, 4) === today.slice(0, 4) ? format : `${format} YYYY`);

/** "12 Nov". */
export const shortDate = (date: CalendarDate, today: CalendarDate): string => withYearIfOther(date, today, 'D MMM');

/** "Thursday 7 January". */
export const longDate = (date: CalendarDate, today: CalendarDate): string =>
  withYearIfOther(date, today, 'dddd D MMMM');

/** "January 2027", from a date or from YYYY-MM. */
export const monthName = (date: string): string => dayjs(date).format('MMMM YYYY');

/** "Today", "Yesterday", "Tuesday", then "12 Nov". */
export function recentDate(date: CalendarDate, today: CalendarDate): string {
  const days = dayjs(today).diff(date, 'day');
  if (days === 0) return t('common.today');
  if (days === 1) return t('common.yesterday');
  return days > 1 && days < 7 ? dayjs(date).format('dddd') : shortDate(date, today);
}

/** "just now", "5 min ago", "2 h ago", "3 days ago", then "12 Nov". */
export function timeAgo(at: Instant, now: Instant): string {
  const minutes = Math.floor((now - at) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return t('common.justNow');
  if (hours < 1) return t('common.minutesAgo', { count: minutes });
  if (days < 1) return t('common.hoursAgo', { count: hours });
  return days < 14 ? t('common.daysAgo', { count: days }) : shortDate(calendarDate(at), calendarDate(now));
}
