import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import OpeningHours from 'opening_hours';
import type { HoursRange } from '@/lib/base/types';
import { isOpenAt } from '@/lib/places/hours';
import { deviceTimeZone } from '@/lib/places/wallClock';
import { corpusPlaceFiles } from './catalogue';

/** The Monday of a week with no public or school holiday in Berlin, and no change of clocks anywhere. */
export const ORDINARY_MONDAY = new Date(2026, 10, 9);

const NEXT_MONDAY = new Date(2026, 10, 16);
const MINUTE_MS = 60_000;
const BERLIN = { lat: 52.5, lon: 13.4, address: { country_code: 'de', state: 'Berlin' } };
const ownZone = deviceTimeZone();

/** Every `opening_hours` value in the corpus, repeats included. */
export const corpusHours = (): string[] =>
  corpusPlaceFiles()
    .flatMap((path) => JSON.parse(gunzipSync(readFileSync(path)).toString()).elements)
    .flatMap(({ tags }) => tags.opening_hours ?? []);

/** A moment of the ordinary week at which the app and the `opening_hours` package differ, if there is one. */
export function disagreement(text: string, hours: HoursRange[]): Date | undefined {
  const library = new OpeningHours(text, BERLIN);
  const at = (day: number, time: string) => new Date(2026, 10, 8 + day, ...time.split(':').map(Number));
  // Two timetables that agree on both sides of each other's openings and closings agree at every minute.
  const changes = [
    ...library.getOpenIntervals(ORDINARY_MONDAY, NEXT_MONDAY).flatMap(([from, to]) => [from, to]),
    ...hours.flatMap(({ day, open, close }) => [at(day, open), at(close > open ? day : day + 1, close)]),
  ];
  return changes
    .flatMap((change) => [new Date(change.getTime() - MINUTE_MS), change])
    .find((moment) => library.getState(moment) !== isOpenAt(hours, ownZone, moment));
}
