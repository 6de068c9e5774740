import { METRES_A_DEGREE } from '@/lib/places/distance';
import { t } from '@/locales';
import { worldSize } from './camera';

/** A round distance, and how long it is on screen. */
export interface Span {
  metres: number;
  length: number;
}

// Further out than this, the projection bends a ring too much for a circle to be true.
const WIDEST_RING_METRES = 200_000;

/** The longest distance of 1, 2 or 5 and some zeros that fits in `room`. */
export function roundSpan(lat: number, zoom: number, room: number): Span {
  const metresAPoint = (360 * METRES_A_DEGREE * Math.cos((lat * Math.PI) / 180)) / worldSize(zoom);
  const most = room * metresAPoint;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((digit) => digit * power <= most) ?? 1);
  return { metres, length: metres / metresAPoint };
}

/** Radii for the rings around the user, outermost first. */
export function ringSpans(lat: number, zoom: number, smallest: number, largest: number): Span[] {
  const rings: Span[] = [];
  let ring = roundSpan(lat, zoom, largest);
  while (ring.length >= smallest) {
    if (ring.metres <= WIDEST_RING_METRES) rings.push(ring);
    ring = roundSpan(lat, zoom, ring.length * 0.9);
  }
  return rings;
}

export const spanLabel = ({ metres }: Span): string =>
  metres < 1000 ? t('common.metres', { value: metres }) : t('common.kilometres', { value: metres / 1000 });
