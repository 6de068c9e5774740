import { countryOfLocale } from '@/lib/people/countries';
import { isCountry, type Country } from '@/lib/people/dialPlans';
import { usePreferencesStore } from '@/stores/preferencesStore';

const deviceRegion = countryOfLocale(Intl.DateTimeFormat().resolvedOptions().locale);

/** The country that local numbers belong to: the user's choice, or else the region that the phone is set to. */
export const useHomeCountry = (): Country | null =>
  usePreferencesStore(({ homeCountry }) => (isCountry(homeCountry) ? homeCountry : deviceRegion));
