import type { LatLng, PlaceFacts } from '@/lib/base/types';
import { t } from '@/locales';

const EARTH_RADIUS = 6_371_008.8;
const RADIANS = Math.PI / 180;

export const METRES_A_DEGREE = EARTH_RADIUS * RADIANS;

type MaybePinned = Pick<PlaceFacts, 'lat' | 'lng'>;

export const pinOf = ({ lat, lng }: MaybePinned): LatLng | null => (lat === null || lng === null ? null : { lat, lng });

/** Haversine. */
export function metresBetween(from: LatLng, to: LatLng): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const haversine = northward ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * eastward ** 2;
  return 2 * EARTH_RADIUS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Null without a fix or without a pin. */
export function metresTo(place: MaybePinned, fix: LatLng | null): number | null {
  const pin = pinOf(place);
  return pin && fix ? metresBetween(fix, pin) : null;
}

export function formatDistance(metres: number): string {
  const whole = Math.round(metres);
  if (whole < 1000) return t('common.metres', { value: whole });
  const kilometres = Math.round(metres / 100) / 10;
  return t('common.kilometres', {
    value: kilometres < 100 ? kilometres.toFixed(1) : t('journal.number', { count: Math.round(kilometres) }),
  });
}

export function distanceLabel(place: MaybePinned, fix: LatLng | null): string | null {
  const metres = metresTo(place, fix);
  return metres === null ? null : formatDistance(metres);
}
