import citiesByRegion from '@/constants/timeZones.json';
import { fold } from '@/lib/base/text';

// Hermes has no Intl.supportedValuesOf, so the names ship with the app.
const allZones = () =>
  Object.entries(citiesByRegion).flatMap(([region, cities]) => cities.split(' ').map((city) => `${region}/${city}`));

const readable = (name: string) => name.replace(/_/g, ' ');

/** Returns "New York" for America/New_York. */
export function formatZoneName(zone: string): string {
  // IANA's fixed-offset zones invert the sign: Etc/GMT+9 is nine hours behind GMT.
  if (zone.startsWith('Etc/GMT+')) return zone.replace('Etc/GMT+', 'GMT-');
  if (zone.startsWith('Etc/GMT-')) return zone.replace('Etc/GMT-', 'GMT+');
  return readable(zone.slice(zone.lastIndexOf('/') + 1));
}

export const zoneRegion = (zone: string): string => zone.split('/')[0];

/** The zones whose name holds the text, with the likeliest ones first. */
export function findZones(text: string, likeliest: string[]): string[] {
  const wanted = fold(readable(text));
  return [...new Set([...likeliest, ...allZones()])].filter((zone) => fold(readable(zone)).includes(wanted));
}
