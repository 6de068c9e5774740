import type { Tags } from './osmObjects';

const KINDS = new Map([
  ['amenity=restaurant', 'Restaurant'],
  ['amenity=cafe', 'Café'],
  ['amenity=fast_food', 'Fast food'],
  ['amenity=food_court', 'Food court'],
  ['amenity=ice_cream', 'Ice cream'],
  ['amenity=bar', 'Bar'],
  ['amenity=pub', 'Pub'],
  ['amenity=biergarten', 'Beer garden'],
  ['shop=bakery', 'Bakery'],
  ['shop=pastry', 'Pastries'],
  ['shop=deli', 'Deli'],
]);
/** A pub that serves burgers is still a pub. These are better known by what they serve. */
const KNOWN_BY_CUISINE = ['Restaurant', 'Café', 'Fast food'];
const VAGUE_CUISINES = ['regional', 'local', 'international', 'lunch', 'other', 'yes', 'no'];
const CUISINE_NAMES = new Map([
  ['coffee shop', 'Coffee'],
  ['cafe', 'Café'],
  ['steak house', 'Steakhouse'],
  ['italian pizza', 'Pizza'],
  ['burger', 'Burgers'],
  ['sandwich', 'Sandwiches'],
  ['noodle', 'Noodles'],
  ['crepe', 'Crêpes'],
  ['bbq', 'Barbecue'],
  ['bar&grill', 'Bar and grill'],
  ['middle eastern', 'Middle Eastern'],
  ['latin american', 'Latin American'],
  ['south indian', 'South Indian'],
  ['sri lankan', 'Sri Lankan'],
  ['tex-mex', 'Tex-Mex'],
]);

/** "Restaurant", "Café" and so on. The prefix asks about a former life: `disused:` or `was:`. */
export function kindOf(tags: Tags, prefix = ''): string | undefined {
  return ['amenity', 'shop']
    .flatMap((key) => tags[prefix + key]?.split(';').map((value) => KINDS.get(`${key}=${value.trim().toLowerCase()}`)))
    .find(Boolean);
}

export function cuisinesOf(tags: Tags): string[] {
  return (tags.cuisine?.toLowerCase().split(/[;,]/) ?? [])
    .map((cuisine) => cuisine.replaceAll('_', ' ').trim())
    .filter((cuisine) => cuisine && !VAGUE_CUISINES.includes(cuisine))
    .map((cuisine) => CUISINE_NAMES.get(cuisine) ?? cuisine[0].toUpperCase() + cuisine.slice(1));
}

export const categoryOf = (kind: string, cuisines: string[]): string =>
  (KNOWN_BY_CUISINE.includes(kind) && cuisines[0]) || kind;

// Few places name their country, so the time zone says how an address is written there.
const STREET_FIRST = new RegExp(
  [
    '^Europe/(?!London|Dublin|Paris|Luxembourg|Monaco|Malta|Gibraltar|Jersey|Guernsey|Isle_of_Man)',
    '^Atlantic/(Canary|Madeira|Azores|Reykjavik|Faroe)',
    '^America/(Argentina|Sao_Paulo|Bahia|Fortaleza|Recife|Manaus|Belem|Santiago|Lima|Bogota|Caracas|La_Paz)',
    '^America/(Montevideo|Asuncion|Guayaquil|Mexico_City|Monterrey|Cancun|Merida|Tijuana|Havana)',
    '^Asia/(Jakarta|Makassar|Jerusalem|Seoul|Shanghai|Taipei|Yekaterinburg|Novosibirsk|Almaty)',
  ].join('|'),
);

const joined = (separator: string, ...parts: (string | undefined)[]) => parts.filter(Boolean).join(separator);

export function addressOf(tags: Tags, timezone: string): string {
  const part = (name: string) => tags[`addr:${name}`];
  const [full, number, street] = [part('full'), part('housenumber'), part('street') ?? part('place')];
  if (full && !street) return full;
  if (timezone === 'Asia/Tokyo' && !street) {
    const areas = ['province', 'city', 'suburb', 'quarter', 'neighbourhood'].map(part);
    return areas.some(Boolean) ? joined(' ', ...areas, joined('-', part('block_number'), number)) : '';
  }
  const door = street && (STREET_FIRST.test(timezone) ? joined(' ', street, number) : joined(' ', number, street));
  return joined(', ', door ?? part('housename'), part('city') ?? part('town') ?? part('suburb') ?? part('district'));
}
