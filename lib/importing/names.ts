import { nearlyEquals } from '@/lib/places/ranking';
import { wordsOf } from '@/lib/places/searchWords';
import { FILLER_WORDS, SORT_OF_WORD } from './genericWords';

/** A name taken apart for comparing. */
export interface Name {
  letters: string;
  /** The words that tell this place from its neighbours. */
  own: string[];
  sorts: number[];
  digits: string;
}

/** How sure it is that two names mean one place. */
const LIKENESS = { none: 0, partOfOther: 1, oneTypo: 2, sameOwnWords: 3, same: 4 };

const SHORTEST_WITH_TYPO = 6;
const SHORTEST_PART = 5;

export function parseName(text: string): Name {
  const words = wordsOf(text);
  // At the end of a name, as in "Gate A", a small word is no article.
  const isFiller = (word: string, index: number) => index < words.length - 1 && FILLER_WORDS.has(word);
  const letters = words.join('');
  return {
    letters,
    own: words.filter((word, index) => !SORT_OF_WORD.has(word) && !isFiller(word, index)),
    sorts: words.flatMap((word) => SORT_OF_WORD.get(word) ?? []),
    digits: letters.replace(/\D/g, ''),
  };
}

/** As "Dishoom" begins "Dishoom Covent Garden". Sharing a later word is no sign: neighbours are named after their street. */
const begins = (short: string[], long: string[]) =>
  short.join('').length >= SHORTEST_PART && short.every((word, index) => word === long[index]);

/** A wrong match puts another restaurant in the user's list, and a missed one only leaves a manual pin. So it is strict. */
export function likeness(a: Name, b: Name): number {
  if (a.letters === b.letters) return a.letters ? LIKENESS.same : LIKENESS.none;
  const sortsDiffer = a.sorts.length > 0 && b.sorts.length > 0 && !a.sorts.some((sort) => b.sorts.includes(sort));
  if (sortsDiffer || a.digits !== b.digits || a.own.length === 0 || b.own.length === 0) return LIKENESS.none;

  const [first, second] = [a.own.join(''), b.own.join('')];
  if (first === second) return LIKENESS.sameOwnWords;
  if (Math.max(first.length, second.length) >= SHORTEST_WITH_TYPO && nearlyEquals(first, second))
    return LIKENESS.oneTypo;
  return begins(a.own, b.own) || begins(b.own, a.own) ? LIKENESS.partOfOther : LIKENESS.none;
}
