import { useEffect } from 'react';
import { create } from 'zustand';
import { calendarDate } from '@/lib/base/dates';
import type { CalendarDate } from '@/lib/base/types';
import { useIsInFront } from './useForeground';

const MINUTE_MS = 60_000;

const readTime = () => ({ now: new Date(), today: calendarDate(Date.now()) });
const useTime = create(readTime);

/** The time, renewed as each minute starts. */
export const useNow = (): Date => useTime((time) => time.now);

export const useToday = (): CalendarDate => useTime((time) => time.today);

export function useClockUpkeep(): void {
  const inFront = useIsInFront();
  useEffect(() => {
    if (!inFront) return;
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      useTime.setState(readTime());
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    tick();
    return () => clearTimeout(timer);
  }, [inFront]);
}
