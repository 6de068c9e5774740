import { dialPlans, isCountry, plansByCode, type DialPlan } from './dialPlans';

interface Reading {
  code: string;
  national: string;
  /** In a range known to be in use. Otherwise only its length is right, as for a range newer than the table. */
  inUse: boolean;
}

const LONGEST_ENTRY = 250;

// Where the ten digits of each script begin: Arabic, Persian, N'Ko, the scripts of India and Sri Lanka, Thai, Lao,
// Tibetan, Burmese, Shan, Khmer and Mongolian.
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50, 0xed0, 0xf20,
  0x1040, 0x1090, 0x17e0, 0x1810,
];

// Digits and the punctuation between them. It ends at a letter, a comma, # or ;, which is where an extension starts.
const WRITTEN_NUMBER = /[+\d][-+\d\s()[\]./_'~·ー−\u00ad\u061c\u200b-\u2015\u202a-\u202e\u2060-\u2069]*/;
const HIDE_CALLER = /^\s*(?:[#*]31#|\*67|\*82)/;
const COMMON_EXITS = '00|011';
const OLD_MEXICAN_PREFIX = /^(?:0?1|04[45])(?=\d{10}$)/;

// A number that a country writes in two ways: the other way, for either of them.
const TWINS: Record<string, [RegExp, string][]> = {
  52: [[/^\d{10}$/, '1$&']],
  54: [
    [/^9(\d{10})$/, '$1'],
    [/^[1-3]\d{9}$/, '9$&'],
  ],
  55: [
    [/^(\d\d)9([6-9]\d{7})$/, '$1$2'],
    [/^\d\d(?=[6-9]\d{7}$)/, '$&9'],
  ],
};

const expressions = new Map<string, RegExp>();

function startMatching(source: string, ending = ''): RegExp {
  const key = source + ending;
  return expressions.get(key) ?? expressions.set(key, new RegExp(`^(?:${source})${ending}`)).get(key)!;
}

/** Text with full-width characters narrowed, and the digits of other scripts as 0 to 9. */
export function withPlainDigits(text: string): string {
  if (!/[^ -~]/.test(text)) return text;
  return text.normalize('NFKC').replace(/[\u0660-\u1819]/g, (character) => {
    const point = character.charCodeAt(0);
    const zero = ZEROS.find((start) => point >= start && point < start + 10);
    return zero === undefined ? character : String(point - zero);
  });
}

function judge(code: string, national: string, lengths: number[]): Reading | null {
  const inUse = plansByCode.get(code)!.some(({ pattern }) => startMatching(pattern, '$').test(national));
  return inUse || lengths.includes(national.length) ? { code, national, inUse } : null;
}

const likeliest = (readings: (Reading | null)[]): Reading | null =>
  readings.find((reading) => reading?.inUse) ?? readings.find(Boolean) ?? null;

function readNational(digits: string, { code, trunk, rewrite, lengths }: DialPlan): Reading | null {
  if (code === '52') return judge(code, digits.replace(OLD_MEXICAN_PREFIX, ''), lengths);
  const prefix = trunk && startMatching(trunk).exec(digits);
  if (!prefix) return judge(code, digits, lengths);
  const captured = prefix.length > 1 && prefix.at(-1);
  const bare = digits.replace(startMatching(trunk), rewrite && captured ? rewrite : '');
  return likeliest([judge(code, bare, lengths), judge(code, digits, lengths)]);
}

function readInternational(digits: string): Reading | null {
  const plan = [1, 2, 3].map((length) => plansByCode.get(digits.slice(0, length))).find(Boolean)?.[0];
  return plan ? readNational(digits.slice(plan.code.length), plan) : null;
}

const readAfterExit = (digits: string, exit: string): Reading | null =>
  startMatching(exit).test(digits) ? readInternational(digits.replace(startMatching(exit), '')) : null;

function readWithoutPlus(digits: string, home: DialPlan | null): Reading | null {
  const asDialled = home && likeliest([readAfterExit(digits, home.exit), readNational(digits, home)]);
  if (asDialled?.inUse) return asDialled;
  // Saved abroad, or copied from an app that leaves the plus out. That is a guess, so the number must be in use.
  const plusLeftOut = (home && digits.startsWith(home.code)) || (!asDialled && digits.length > 10);
  const guess = readAfterExit(digits, COMMON_EXITS) ?? (plusLeftOut ? readInternational(digits) : null);
  return guess?.inUse ? guess : asDialled;
}

/**
 * The E.164 forms of a number as someone saved it: none if it is no phone number, and two where its country writes
 * it both ways. `region` is the ISO code of the country that a local number belongs to.
 */
export function phoneForms(raw: string, region: string): string[] {
  if (raw.length > LONGEST_ENTRY) return [];
  const written = WRITTEN_NUMBER.exec(withPlainDigits(raw).replace(HIDE_CALLER, ''))?.[0];
  if (!written) return [];

  const digits = written.replace(/\D/g, '');
  const home = region.toUpperCase();
  const reading = written.startsWith('+')
    ? (readInternational(digits) ?? readAfterExit(digits, COMMON_EXITS))
    : readWithoutPlus(digits, isCountry(home) ? dialPlans[home] : null);
  if (!reading) return [];

  const { code, national } = reading;
  const twin = TWINS[code]?.find(([shape]) => shape.test(national));
  return (twin ? [national, national.replace(...twin)] : [national]).map((form) => `+${code}${form}`);
}
