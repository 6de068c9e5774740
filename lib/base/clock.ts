import type { Instant } from './types';

export interface Clock {
  now(): Instant;
  /** The time to put on an edit: on the server's clock, and always after this device's previous stamp. */
  stamp(): Instant;
  /** Server time minus device time, as last measured. */
  serverOffset: number;
}

export function createClock(now: () => Instant = () => Date.now()): Clock {
  let previous = 0;
  const clock: Clock = {
    now,
    serverOffset: 0,
    stamp: () => (previous = Math.max(Math.round(now() + clock.serverOffset), previous + 1)),
  };
  return clock;
}
