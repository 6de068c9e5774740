import type { LatLng } from '@/lib/base/types';

const LONGEST_TEXT = 2000;
const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;

// A link can hold both the place and the middle of the view, so the patterns for the place come first.
const LINKS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|ll|query|coordinate|destination)=${DECIMAL}(?:,|%2C)(?:\\+|%20)?${DECIMAL}`,
  `(?:^geo:|/search/|/place/)${DECIMAL},\\+?${DECIMAL}`,
  `/@${DECIMAL},${DECIMAL}`,
  `#map=[\\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = `([-+]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?)`;
const GAP = '(?: ?[,;/] ?| )';
const SIGNED = new RegExp(`^${ANGLE}${GAP}${ANGLE}$`);
const LETTERS_LAST = new RegExp(`^${ANGLE} ?([NSEW])${GAP}?${ANGLE} ?([NSEW])$`);
const LETTERS_FIRST = new RegExp(`^([NSEW]) ?${ANGLE}${GAP}?([NSEW]) ?${ANGLE}$`);

/** Null for numbers that are off the globe, and for 0,0, which is what programs write when they don't know. */
export const validPin = (lat: number, lng: number): LatLng | null =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0) ? { lat, lng } : null;

/** The position spelled out in a map link. The link is never opened. */
export function pinInLink(link: string): LatLng | null {
  for (const pattern of LINKS) {
    const found = pattern.exec(link);
    if (found) return validPin(Number(found[1]), Number(found[2]));
  }
  return null;
}

function degreesOf(angle: string): number {
  const [degrees, minutes = 0, seconds = 0] = (angle.match(/[\d.]+/g) ?? []).map(Number);
  if (minutes >= 60 || seconds > 60) return NaN;
  return (angle.startsWith('-') ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function plainForm(text: string): string {
  const plain = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()[\]\u200e\u200f\u202a-\u202e]+/g, ' ')
    .trim();
  if (plain.includes('.')) return plain;
  // With no full stop anywhere, commas inside numbers are decimal commas.
  return plain.replace(/(\d+),(\d+)/g, '$1.$2');
}

/** Reads a position as maps apps copy it: decimal, degrees and minutes, with compass letters, or inside a link. */
export function parseCoordinates(text: string): LatLng | null {
  if (text.length > LONGEST_TEXT) return null;
  const plain = plainForm(text);
  const signed = SIGNED.exec(plain);
  if (signed) return validPin(degreesOf(signed[1]), degreesOf(signed[2]));

  const lettered = LETTERS_LAST.exec(plain.replace(LETTERS_FIRST, '$2$1 $4$3'));
  if (!lettered) return pinInLink(text.trim());
  const towards: Record<string, number | undefined> = {
    [lettered[2]]: Math.abs(degreesOf(lettered[1])),
    [lettered[4]]: Math.abs(degreesOf(lettered[3])),
  };
  return validPin(towards.N ?? -(towards.S ?? NaN), towards.E ?? -(towards.W ?? NaN));
}

/** Six decimals are about 10 cm, finer than any finger. */
export const roundPin = ({ lat, lng }: LatLng): LatLng => ({
  lat: Number(lat.toFixed(6)),
  lng: Number(lng.toFixed(6)),
});

export const formatCoordinates = ({ lat, lng }: LatLng): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
