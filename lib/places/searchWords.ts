import { clip, fold } from '@/lib/base/text';

/** The catalogue's index holds this much of a word. */
const LONGEST_WORD = 12;
const LONGEST_QUERY = 100;
const MOST_WORDS = 12;
const FILLERS = ['the', 'and'];
const LAST_FILLERS = ['and', 'food', 'shop', 'place'];
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
// Thai, Lao, Burmese, Khmer, Japanese, Chinese and Korean names run their words together.
const UNSPACED = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005\\u3041-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
const UNSPACED_WORD = new RegExp(`^[${UNSPACED}]`);
const WORD = new RegExp(`[${UNSPACED}]+|[^ ${UNSPACED}]+`, 'g');

export function wordsOf(text: string): string[] {
  const plain = fold(text)
    .replace(/['`ʼ]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .replace(KATAKANA, (letter) => String.fromCharCode(letter.charCodeAt(0) + KATAKANA_TO_HIRAGANA));
  return plain.match(WORD) ?? [];
}

/** What someone typed, as the catalogue compares it: "Joe’s CAFÉ" is `joes` and `cafe`. */
export const typedWords = (text: string): string[] => wordsOf(clip(fold(text), LONGEST_QUERY)).slice(0, MOST_WORDS);

/** Without the words that people add and a name may lack: "the Coach and Horses", "Thai food", "coffee shop". */
export function essentialWords(typed: string[]): string[] {
  const essential = typed.filter(
    (word, index) => !(index === typed.length - 1 ? LAST_FILLERS : FILLERS).includes(word),
  );
  return essential.length > 0 ? essential : typed;
}

/** The words that a text is found by. Where a script has no spaces, a word may begin at any letter. */
export function findableWords(text: string): string[] {
  const words = wordsOf(text);
  const tails = words
    .filter((word) => UNSPACED_WORD.test(word))
    .flatMap((word) => Array.from(word.slice(1), (_, index) => word.slice(index + 1)));
  return [...words, ...tails.map((tail) => clip(tail, LONGEST_WORD))];
}
