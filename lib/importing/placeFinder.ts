import type { LatLng, PlaceFacts } from '@/lib/base/types';
import { cellOf, cellsNear } from '@/lib/places/cells';
import { METRES_A_DEGREE, metresBetween, pinOf } from '@/lib/places/distance';
import { likeness, parseName, type Name } from './names';

export const MATCH_METRES = 50;

interface Found<T> {
  place: T;
  likeness: number;
  metres: number;
}

export interface PlaceFinder<T> {
  add(place: T): void;
  /** The place within 50 m whose name is most alike, and the nearest of equals. */
  find(name: string, pin: LatLng): Found<T> | null;
}

// A catalogue cell is cut into bands as tall as the matching distance, of which it holds fewer than this.
const BANDS_A_CELL = 64;
const bandOf = (lat: number) => Math.floor(((lat + 90) * METRES_A_DEGREE) / MATCH_METRES) + 1;
const slot = (cell: number, band: number) => cell * BANDS_A_CELL + (band % BANDS_A_CELL);

export function createPlaceFinder<T extends Pick<PlaceFacts, 'name' | 'lat' | 'lng'>>(): PlaceFinder<T> {
  const slots = new Map<number, { place: T; pin: LatLng; name?: Name }[]>();
  return {
    add(place) {
      const pin = pinOf(place);
      if (!pin) return;
      const key = slot(cellOf(pin), bandOf(pin.lat));
      const neighbours = slots.get(key) ?? [];
      slots.set(key, neighbours);
      neighbours.push({ place, pin });
    },
    find(text, pin) {
      let name: Name | undefined;
      const found: Found<T>[] = [];
      const middle = bandOf(pin.lat);
      for (const cell of cellsNear(pin, MATCH_METRES)) {
        for (let band = middle - 1; band <= middle + 1; band++) {
          for (const other of slots.get(slot(cell, band)) ?? []) {
            const metres = metresBetween(pin, other.pin);
            if (metres > MATCH_METRES) continue;
            const alike = likeness((name ??= parseName(text)), (other.name ??= parseName(other.place.name)));
            if (alike > 0) found.push({ place: other.place, likeness: alike, metres });
          }
        }
      }
      return found.sort((a, b) => b.likeness - a.likeness || a.metres - b.metres).at(0) ?? null;
    },
  };
}
