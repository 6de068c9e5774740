import { countryOfLocale, countryOfNumber, findCountries } from '@/lib/people/countries';

test('the home country starts as the region in the language tag', () => {
  expect(['en-AU', 'zh-Hant-TW', 'pt_BR', 'de', 'es-419'].map(countryOfLocale)).toEqual(['AU', 'TW', 'BR', null, null]);
});

test('an own number names the home country', () => {
  expect(countryOfNumber('+61491570006', 'SG')).toBe('AU');
  expect(countryOfNumber('+12015550123', 'CA')).toBe('CA');
  expect(countryOfNumber('+12015550123', null)).toBe('US');
});

test('countries are found by name, letters or calling code', () => {
  expect(findCountries('cote')).toEqual(['CI']);
  expect(findCountries('+351')).toEqual(['PT']);
  expect(findCountries('UK')).toEqual(['UA', 'GB']);
  expect(findCountries('').slice(0, 3)).toEqual(['AF', 'AX', 'AL']);
});
