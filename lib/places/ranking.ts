import type { LatLng, PlaceFacts } from '@/lib/base/types';
import { metresTo } from './distance';
import { essentialWords } from './searchWords';

/** A catalogue place, with the folded words of its names and of its cuisines. */
export interface Candidate {
  place: PlaceFacts;
  nameWords: string;
  kindWords: string;
}

// On the same scale as the logarithm of distance: one point is worth being 2.7 times as far away.
const COSTS = {
  wholeName: 0,
  startOfName: 0.4,
  wordsOfName: 0.8,
  cuisine: 1.2,
  wholeNameWithTypo: 2.2,
  insideName: 3,
  wordsWithTypo: 4,
  closed: 2,
};
const SAME_STREET_METRES = 150;
/** Past this, the right name matters far more than which city is nearer. */
const OUT_OF_TOWN_METRES = 30_000;
const OUT_OF_TOWN_WEIGHT = 0.2;

/** Allows one letter that is wrong, extra, missing or swapped with the next. */
function nearlyStarts(text: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === text[at]) at++;
  const rest = typed.slice(at + 1);
  return (
    text.startsWith(rest, at + 1) ||
    text.startsWith(rest, at) ||
    text.startsWith(typed.slice(at), at + 1) ||
    text.startsWith(typed[at + 1] + typed[at] + rest.slice(1), at)
  );
}

export const nearlyEquals = (text: string, typed: string): boolean =>
  Math.max(text.length, typed.length) >= 3 && nearlyStarts(`${text}\n\n`, `${typed}\n\n`);

// With a typo allowed, a few letters would be the start of almost anything.
const nearlyMatches = (text: string, typed: string) => (typed.length >= 5 ? nearlyStarts : nearlyEquals)(text, typed);

function matchCost({ nameWords, kindWords }: Candidate, typed: string[]): number | null {
  const names = nameWords.split(' ');
  const [name, letters] = [names.join(''), typed.join('')];
  if (name.startsWith(letters)) return name === letters ? COSTS.wholeName : COSTS.startOfName;

  const essential = essentialWords(typed);
  const missingFrom = (words: string[]) => essential.filter((start) => !words.some((word) => word.startsWith(start)));
  if (missingFrom(names).length === 0) return COSTS.wordsOfName;
  const words = [...names, ...kindWords.split(' ')];
  const missing = missingFrom(words);
  if (missing.length === 0) return COSTS.cuisine;

  if (letters.length < 3) return null;
  if (nearlyEquals(name, letters)) return COSTS.wholeNameWithTypo;
  if (letters.length >= 4 && name.includes(letters)) return COSTS.insideName;
  const withTypo =
    missing.every((start) => words.some((word) => nearlyMatches(word, start))) ||
    names.some((_, first) => nearlyMatches(names.slice(first).join(''), letters));
  return withTypo && letters.length >= 4 ? COSTS.wordsWithTypo : null;
}

function distanceCost(metres: number): number {
  const cost = Math.log((metres + SAME_STREET_METRES) / OUT_OF_TOWN_METRES);
  return cost > 0 ? cost * OUT_OF_TOWN_WEIGHT : cost;
}

const cheapestFirst = (costed: { place: PlaceFacts; cost: number }[]) =>
  costed.sort((a, b) => a.cost - b.cost).map(({ place }) => place);

/** The candidates that match, best first, by name and by distance from the exact position. */
export function rankMatches(candidates: readonly Candidate[], typed: string[], near: LatLng | null): PlaceFacts[] {
  return cheapestFirst(
    candidates.flatMap((candidate) => {
      const { place } = candidate;
      const cost = matchCost(candidate, typed);
      if (cost === null) return [];
      return {
        place,
        cost: cost + distanceCost(metresTo(place, near) ?? 0) + (place.closedPermanently ? COSTS.closed : 0),
      };
    }),
  );
}

export const nearestFirst = (places: readonly PlaceFacts[], near: LatLng): PlaceFacts[] =>
  cheapestFirst(places.map((place) => ({ place, cost: metresTo(place, near) ?? Infinity })));
