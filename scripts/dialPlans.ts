// Writes the country table that lib/people/phone.ts reads, and the countries' names. Run it after updating
// libphonenumber-js: npx tsx scripts/dialPlans.ts
import { writeFileSync } from 'node:fs';
import { getCountryCallingCode, Metadata, type CountryCode, type NumberingPlan } from 'libphonenumber-js';
import libraryData from 'libphonenumber-js/min/metadata';
import { format, resolveConfig } from 'prettier';
import type { DialPlan } from '@/lib/people/dialPlans';

/** The library's types leave these out. */
interface WholePlan extends NumberingPlan {
  nationalNumberPattern(): string;
  nationalPrefixForParsing(): string | undefined;
  nationalPrefixTransformRule(): string | undefined;
}

function planOf(country: CountryCode): DialPlan {
  const metadata = new Metadata();
  metadata.selectNumberingPlan(country);
  const plan = metadata.numberingPlan as WholePlan;
  return {
    code: getCountryCallingCode(country),
    exit: plan.IDDPrefix(),
    trunk: plan.nationalPrefixForParsing() || undefined,
    rewrite: plan.nationalPrefixTransformRule() || undefined,
    lengths: plan.possibleLengths(),
    pattern: plan.nationalNumberPattern(),
  };
}

// The main country of a shared calling code comes first, and the app relies on that.
const countries = Object.values(libraryData.country_calling_codes).flat();

async function write(filepath: string, valueOf: (country: CountryCode) => unknown) {
  const table = Object.fromEntries(countries.map((country) => [country, valueOf(country)]));
  writeFileSync(filepath, await format(JSON.stringify(table), { ...(await resolveConfig(filepath)), filepath }));
}

const names = new Intl.DisplayNames('en-GB', { type: 'region' });
void write('lib/people/dialPlans.generated.json', planOf);
void write('locales/en/countries.json', (country) => names.of(country));
