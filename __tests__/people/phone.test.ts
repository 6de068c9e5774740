import fc from 'fast-check';
import { getCountries, getExampleNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { COUNTRIES } from '@/lib/people/dialPlans';
import { phoneForms } from '@/lib/people/phone';

const exampleOf = (country) => getExampleNumber(country, examples)!;

describe('against libphonenumber-js', () => {
  test('the table has every country', () => expect([...COUNTRIES].sort()).toEqual(getCountries().sort()));

  test.each([
    ['national', (number, country) => phoneForms(number.formatNational(), country)],
    ['international, at home', (number, country) => phoneForms(number.formatInternational(), country)],
    ['international, abroad', (number) => phoneForms(number.formatInternational(), 'SG')],
    ['a link', (number) => phoneForms(number.getURI(), '')],
  ])('every country’s example mobile number, written as %s', (_, read) => {
    const wrong = getCountries().filter(
      (country) => read(exampleOf(country), country)[0] !== exampleOf(country).number,
    );
    expect(wrong).toEqual([]);
  });

  test('every country’s exit prefix', () => {
    const wrong = getCountries().filter((fromCountry) => {
      const number = exampleOf(fromCountry === 'PT' ? 'FR' : 'PT');
      const dialled = number.format('IDD', { fromCountry });
      return dialled && phoneForms(dialled, fromCountry)[0] !== number.number;
    });
    expect(wrong).toEqual([]);
  });

  test('random valid numbers, mobile or not', () => {
    const numbers = fc
      .tuple(fc.constantFrom(...getCountries()), fc.nat(4), fc.stringMatching(/^\d{12}$/))
      .map(([country, kept, digits]) => {
        const { countryCallingCode, nationalNumber } = exampleOf(country);
        const national = (nationalNumber.slice(0, kept) + digits).slice(0, nationalNumber.length);
        return parsePhoneNumberFromString(`+${countryCallingCode}${national}`)!;
      })
      .filter((number) => Boolean(number?.isValid() && number.country));
    fc.assert(
      fc.property(numbers, (number) => {
        for (const written of [number.formatNational(), number.formatInternational()]) {
          const oracle = parsePhoneNumberFromString(written, number.country);
          if (oracle?.number === number.number) expect(phoneForms(written, number.country!)[0]).toBe(number.number);
        }
      }),
      { seed: 8, numRuns: 3000 },
    );
  });
});

test.each([
  ['(07700) 900-123', 'GB', '+447700900123'],
  ['07700.900.123', 'gb', '+447700900123'],
  ['+44 (0)7700 900123', 'US', '+447700900123'],
  ['(+44) 7700 900123', 'US', '+447700900123'],
  ['0044 7700 900123', 'US', '+447700900123'],
  ['+0044 7700 900123', 'US', '+447700900123'],
  ['011 44 7700 900123', 'US', '+447700900123'],
  ['447700900123', 'GB', '+447700900123'],
  ['447700900123', 'PT', '+447700900123'],
  ['Mobile: 07700 900123 (new)', 'GB', '+447700900123'],
  ['\u202a+44\u00a07700\u2011900123\u202c', 'GB', '+447700900123'],
  ['#31#07700900123', 'GB', '+447700900123'],
  ['030/123456', 'DE', '+4930123456'],
  ['02 1234 5678', 'IT', '+390212345678'],
  ['8 (912) 345-67-89', 'RU', '+79123456789'],
  ['+7 800 555 35 35', 'RU', '+78005553535'],
  ['06 20 123 4567', 'HU', '+36201234567'],
  ['1-201-555-0123', 'CA', '+12015550123'],
  ['(201) 555-0123 x45', 'US', '+12015550123'],
  ['201 555 0123 ext. 4512', 'US', '+12015550123'],
  ['2015550123,,45#', 'US', '+12015550123'],
  ['+1 201 555 0123;ext=45', 'US', '+12015550123'],
  ['8 912 345 67 89 доб. 12', 'RU', '+79123456789'],
  ['٠١٠٠ ١٢٣ ٤٥٦٧', 'EG', '+201001234567'],
  ['۰۹۱۲ ۳۴۵ ۶۷۸۹', 'IR', '+989123456789'],
  ['०८१२३४ ५६७८९', 'IN', '+918123456789'],
  ['০১৮১২-৩৪৫৬৭৮', 'BD', '+8801812345678'],
  ['๐๘๑ ๒๓๔ ๕๖๗๘', 'TH', '+66812345678'],
  ['＋８１　９０－１２３４ー５６７８', 'GB', '+819012345678'],
])('%s saved in %s is %s', (saved, country, number) => expect(phoneForms(saved, country)).toEqual([number]));

test('a local number belongs to the home country', () => {
  expect(phoneForms('0491 570 006', 'AU')).toEqual(['+61491570006']);
  expect(phoneForms('0491 570 006', 'SG')).not.toContain('+61491570006');
  expect(phoneForms('0491 570 006', '')).toEqual([]);
});

test.each([
  [
    'AR',
    ['+54 11 2345-6789', '+5491123456789', '011 15-2345-6789', '11 2345 6789'],
    ['+541123456789', '+5491123456789'],
  ],
  [
    'MX',
    ['+52 1 55 1234 5678', '+525512345678', '044 55 1234 5678', '01 55 1234 5678'],
    ['+5215512345678', '+525512345678'],
  ],
  [
    'BR',
    ['+55 11 8765-4321', '+5511987654321', '(11) 98765-4321', '0 21 11 98765 4321'],
    ['+551187654321', '+5511987654321'],
  ],
])('each way of writing a number in %s gives both of its forms', (country, ways, forms) => {
  for (const saved of ways) expect(phoneForms(saved, country).sort()).toEqual(forms);
});

test('a Brazilian landline has no mobile twin', () =>
  expect(phoneForms('(11) 2345-6789', 'BR')).toEqual(['+551123456789']));

test.each(['', ' ', '+', 'Mum', '112', '*100#', '+999 123 456 789', '555-0123', '1'.repeat(30), '2'.repeat(1e6)])(
  'case %# is no phone number',
  (saved) => expect(phoneForms(saved, 'US')).toEqual([]),
);

test('any text gives only well-formed numbers', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[+0-9 ()x-]{0,20}$/));
  fc.assert(
    fc.property(text, fc.constantFrom(...COUNTRIES, 'constructor', 'ZZ'), (saved, country) => {
      for (const form of phoneForms(saved, country)) expect(form).toMatch(/^\+[1-9]\d{5,18}$/);
    }),
    { seed: 8, numRuns: 2000 },
  );
});
