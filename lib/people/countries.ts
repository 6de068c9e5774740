import { fold } from '@/lib/base/text';
import { t } from '@/locales';
import { COUNTRIES, dialPlans, isCountry, type Country } from './dialPlans';

/** From a language tag such as en-AU. A phone keeps its region when it travels, unlike its position or time zone. */
export const countryOfLocale = (locale: string): Country | null => locale.split(/[-_]/).find(isCountry) ?? null;

/** Where several countries share a calling code, `likely` stands if it is one of them. */
export const countryOfNumber = (number: string, likely: Country | null): Country | null =>
  [likely, ...COUNTRIES].find((country) => country && number.startsWith(`+${dialPlans[country].code}`)) ?? null;

/** By name, ISO code or calling code, in alphabetical order. */
export function findCountries(typed: string): Country[] {
  const sought = fold(typed).replace(/^\+/, '').replace(/^uk$/, 'gb').replace(/^usa$/, 'us');
  return COUNTRIES.map((country) => ({ country, name: fold(t(`countries.${country}`)) }))
    .filter(
      ({ country, name }) =>
        name.includes(fold(typed)) || [country.toLowerCase(), dialPlans[country].code].includes(sought),
    )
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map(({ country }) => country);
}
