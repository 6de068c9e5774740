import type { PickedPhoto } from '@/lib/device/pickedPhoto';
import type { DraftPhoto } from '@/lib/reviews/draft';
import type { Services } from '@/lib/services';
import { hintsFrom } from './hints';
import type { Arrival } from './intake';

/** Above a 48 megapixel RAW file. */
export const MOST_MEGABYTES = 120;

interface Admission {
  photos: DraftPhoto[];
  arrivals: Arrival[];
  tooLarge: string[];
  /** How many there was no room for. */
  leftOut: number;
}

/** Settles which picked files join a meal, before any of them is read. */
export function admit({ clock, newId }: Services, picked: readonly PickedPhoto[], room: number): Admission {
  const fitting = picked.filter(({ size }) => size <= MOST_MEGABYTES * 2 ** 20);
  const arrivals = fitting.slice(0, room).map((file) => ({ ...file, pictureId: newId() }));
  return {
    arrivals,
    photos: arrivals.map(({ pictureId, exif }) => ({
      id: newId(),
      pictureId,
      remoteKey: null,
      ...hintsFrom(exif, clock.now()),
    })),
    tooLarge: picked.filter((file) => !fitting.includes(file)).map(({ name }) => name),
    leftOut: fitting.length - arrivals.length,
  };
}
