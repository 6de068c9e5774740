import { addToCatalogue } from '@/dev/catalogue';
import type { LatLng, Place } from '@/lib/base/types';
import { placeFrom } from '@/lib/places/records';
import { usualHours } from '@/scripts/places/usualHours';

const ALL_DAY = 'Mo-Su 08:00-22:30';
const MORNINGS = 'Mo-Fr 06:00-16:00; Sa-Su 08:00-17:00';
const TWO_SITTINGS = 'Mo-Fr 12:00-14:30,19:00-22:30; Sa 12:00-23:00';
const LATE = 'Tu-Th 19:00-23:30; Fr-Sa 19:00-02:00';
const FROM_NOON = 'Tu-Su 12:00-23:00';
const CLOSED_FOR_GOOD = 'closed';

type Row = [category: string, metresEast: number, metresNorth: number, hours: string | null];

const PLACES = {
  'Little Olive Kitchen': ['Mediterranean', -420, 730, ALL_DAY],
  'Pho Lantern': ['Vietnamese', 170, -130, FROM_NOON],
  'Morning Crumb': ['Bakery', -330, -350, MORNINGS],
  'Forno Basso': ['Pizza', 520, -140, FROM_NOON],
  'Trattoria Nove': ['Italian', 430, -820, TWO_SITTINGS],
  'Night Heron Ramen': ['Ramen', -640, 180, LATE],
  'Tin & Ember': ['Seafood', 610, 560, TWO_SITTINGS],
  'Eighteen Pleats': ['Dumplings', 120, 1050, FROM_NOON],
  'Salt & Lime': ['Mexican', -560, -900, LATE],
  'Slow Sunday': ['Brunch', -60, -1300, MORNINGS],
  'Copper Ladle': ['Indian', 1150, 1300, TWO_SITTINGS],
  'Seven Seats': ['Sushi', -1200, 1150, TWO_SITTINGS],
  'Low Tide Bowls': ['Poke', 1250, -520, ALL_DAY],
  'The Saffron Boat': ['Seafood', 900, -1700, FROM_NOON],
  'Cocoa Attic': ['Dessert', -1150, -420, FROM_NOON],
  'Glasshouse Table': ['Vegetarian', -300, 2500, TWO_SITTINGS],
  'The Long Table': ['Portuguese', 1300, 350, LATE],
  'Terrace 360': ['Brunch', -1100, -1600, ALL_DAY],
  'Cork & Candle': ['Wine bar', -1300, 480, LATE],
  'Auntie Bea’s Hatch': ['Sandwiches', 620, 1400, null],
  'Two Spoons Gelato': ['Ice cream', 30, -620, ALL_DAY],
  'Old Tram Canteen': ['Portuguese', -620, 1350, CLOSED_FOR_GOOD],
} satisfies Record<string, Row>;

export type PlaceName = keyof typeof PLACES;
export type Neighbourhood = Record<PlaceName, Place>;

const STREETS = ['Lantern Street', 'Quince Lane', 'Harbour Steps', 'Tilemakers’ Row', 'Swallow Square'];
const METRES_A_DEGREE = 111_195;

/** Puts an invented neighbourhood into the local catalogue. */
export async function openNeighbourhood(centre: LatLng, timezone: string): Promise<Neighbourhood> {
  const places = await addToCatalogue(
    Object.entries<Row>(PLACES).map(([name, [category, east, north, hours]], index) => ({
      providerId: `demo/${index}`,
      name,
      category,
      timezone,
      lat: centre.lat + north / METRES_A_DEGREE,
      lng: centre.lng + east / METRES_A_DEGREE / Math.cos((centre.lat * Math.PI) / 180),
      address: `${12 + index * 3} ${STREETS[index % STREETS.length]}`,
      hours: hours && hours !== CLOSED_FOR_GOOD ? usualHours(hours) : null,
      closedPermanently: hours === CLOSED_FOR_GOOD,
    })),
  );
  return Object.fromEntries(places.map((place) => [place.name, placeFrom(place)])) as Neighbourhood;
}
