import { isolate } from '@/locales/isolate';

const PLAIN_ASCII = /^[ -~]*$/;

// Accents of Latin, Greek and Cyrillic, and the optional vowel marks of Hebrew and Arabic. Marks that make another
// letter, as in Japanese and Hindi, stay.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u0640\u064b-\u065f\ufe0f]/g;

// Letters that Unicode does not take apart, and the quotes that phone keyboards curl.
const LOOKALIKES: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const LOOKALIKE = new RegExp(`[${Object.keys(LOOKALIKES).join('')}]`, 'g');

/** Text as it is compared: without case, accents, width or repeated spaces. */
export function fold(text: string): string {
  const lower = PLAIN_ASCII.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(LOOKALIKE, (letter) => LOOKALIKES[letter])
        .normalize('NFC');
  return lower.replace(/\s+/g, ' ').trim();
}

export const wordsOf = (query: string): string[] => [...new Set(fold(query).split(' '))].filter(Boolean);

/** The first sentence that holds one of the query's words. */
export function sentenceWith(text: string, query: string): string | undefined {
  const words = wordsOf(query);
  return text
    .match(/[^.!?。！？\n]+.?/g)
    ?.find((sentence) => words.some((word) => fold(sentence).includes(word)))
    ?.trim();
}

/** Length as Postgres counts it, where an emoji is one character and not two. */
export const lengthOf = (text: string): number => Array.from(text).length;

export const clip = (text: string, most: number): string =>
  text.length <= most ? text : Array.from(text).slice(0, most).join('');

/** Trims, and drops what no database can hold: NUL, and half of a surrogate pair. */
export const tidy = (text: string): string =>
  text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff\0]/g, '$1').trim();

/** "You · Today · 850 m", leaving out what is unknown. */
export const dotted = (...parts: (string | null | undefined | false)[]): string =>
  parts.flatMap((part) => (part ? isolate(part) : [])).join(' · ');
