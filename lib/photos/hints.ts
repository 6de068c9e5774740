import { calendarDate, isCalendarDate } from '@/lib/base/dates';
import type { CalendarDate, Instant, LatLng } from '@/lib/base/types';
import type { ExifTags } from '@/lib/device/pickedPhoto';
import type { DraftPhoto } from '@/lib/reviews/draft';

// A camera whose clock was never set counts from 1970, 1980 or 2000.
const EARLIEST = '2001-01-01';

function dateIn({ DateTimeOriginal: stamp }: ExifTags, now: Instant): CalendarDate | undefined {
  if (typeof stamp !== 'string') return undefined;
  const date = stamp.slice(0, 10).replace(/:/g, '-');
  return isCalendarDate(date) && date >= EARLIEST && date <= calendarDate(now) ? date : undefined;
}

/** Android signs its degrees. iOS leaves the sign to the letter beside them. */
function signed(degrees: unknown, letter: unknown): number {
  if (typeof degrees !== 'number') return NaN;
  return letter === 'S' || letter === 'W' ? -Math.abs(degrees) : degrees;
}

function positionIn(tags: ExifTags): LatLng | undefined {
  const lat = signed(tags.GPSLatitude, tags.GPSLatitudeRef);
  const lng = signed(tags.GPSLongitude, tags.GPSLongitudeRef);
  // Android hides a position by writing zeros over it.
  const hidden = lat === 0 && lng === 0;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && !hidden ? { lat, lng } : undefined;
}

export const hintsFrom = (tags: ExifTags, now: Instant): Pick<DraftPhoto, 'takenOn' | 'takenAt'> => ({
  takenOn: dateIn(tags, now),
  takenAt: positionIn(tags),
});
