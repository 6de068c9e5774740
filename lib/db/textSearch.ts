import { wordsOf } from '@/lib/base/text';
import { condition, every, some, type Condition } from './conditions';

// Shorter words are one letter away from too many others.
const SHORTEST_WITH_TYPO = 4;
const LONGEST_WITH_TYPO = 30;

// Thai, Lao, Burmese, Khmer, Japanese and Chinese put no spaces between words.
const UNSPACED_SCRIPT = /[\u0e00-\u109f\u1780-\u17ff\u3040-\u9fff]/;

const literal = (letter: string) => ('*?['.includes(letter) ? `[${letter}]` : letter);

/** GLOB patterns for a wrong, extra or missing letter at `at`. */
function slipsAt(letters: string[], at: number): string[] {
  const before = letters.slice(0, at).join('');
  const after = letters.slice(at + 1).join('');
  return [`${before}?${after}`, before + after, `${before}?${letters[at]}${after}`];
}

const swapAt = (letters: string[], at: number) =>
  [...letters.slice(0, at), letters[at + 1], letters[at], ...letters.slice(at + 2)].join('');

/** A word in `column` starts with `word`, give or take one typo. */
function nearly(column: string, word: string): Condition {
  const typed = Array.from(word);
  const letters = typed.map(literal);
  const middle = Math.floor(typed.length / 2);
  const start = UNSPACED_SCRIPT.test(word) ? '' : ' ';
  const text = `(' ' || ${column})`;
  const holds = (part: string) => condition(`instr(${text}, ?)`, part);
  const typoBetween = (from: number, to: number) => {
    const patterns = new Set<string>();
    for (let at = from; at < to; at++) {
      for (const pattern of slipsAt(letters, at)) patterns.add(pattern);
      if (at + 1 < to) patterns.add(swapAt(letters, at));
    }
    return some(...[...patterns].map((pattern) => condition(`${text} GLOB ?`, `*${start}${pattern}*`)));
  };
  // A typo leaves one half of the word whole, and looking for that half first spares most rows the patterns.
  return some(
    every(holds(start + typed.slice(0, middle).join('')), typoBetween(middle, typed.length)),
    every(holds(typed.slice(middle).join('')), typoBetween(0, middle)),
    holds(start + swapAt(typed, middle - 1)),
  );
}

export interface Searched {
  /** Folded text. */
  column: string;
  /** The FROM and WHERE clauses of the rows that count, under the same alias. */
  rows: string;
}

/**
 * The condition that every word of `query` is in one of these columns. A word found in no row is taken to hold a
 * typo. SQLite does the work, so there is no index to build at launch.
 */
export function matchingText(searched: Searched[], query: string): Condition {
  const inAny = (test: (source: Searched) => Condition) => some(...searched.map(test));
  const matches = wordsOf(query).map((word) => {
    const exactly = inAny(({ column }) => condition(`instr(${column}, ?)`, word));
    const { length } = Array.from(word);
    if (length < SHORTEST_WITH_TYPO || length > LONGEST_WITH_TYPO) return exactly;
    const somewhere = inAny(({ column, rows }) => condition(`EXISTS (SELECT 1 ${rows} AND instr(${column}, ?))`, word));
    const nowhere = { ...somewhere, sql: `NOT ${somewhere.sql}` };
    const withTypo = inAny(({ column }) => nearly(column, word));
    return some(every(somewhere, exactly), every(nowhere, withTypo));
  });
  return every(...matches);
}
