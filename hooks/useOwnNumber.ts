import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { services } from '@/lib/boot/services';
import { countryOfNumber } from '@/lib/people/countries';
import { saveOwnNumber } from '@/lib/people/discovery';
import { phoneForms } from '@/lib/people/phone';
import { setPreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { useHomeCountry } from './useHomeCountry';
import type { RuledField } from './useRuledField';

interface OwnNumber extends RuledField {
  /** Needs a claimed handle. Does nothing while the field is empty. */
  save(): Promise<void>;
}

/** The state of an OwnNumberField. */
export function useOwnNumber(): OwnNumber {
  const { t } = useTranslation();
  const country = useHomeCountry();
  const [typed, setTyped] = useState('');
  const [checked, setChecked] = useState(false);
  const value = typed.trim();
  const valid = value === '' || phoneForms(value, country ?? '').length > 0;
  return {
    value,
    props: { value: typed, onChangeText: setTyped, error: checked && !valid ? t('people.discovery.badNumber') : null },
    check() {
      setChecked(!valid);
      return valid;
    },
    async save() {
      if (!value) return;
      const number = await saveOwnNumber(services(), value, country ?? '');
      // Their own number says more about where home is than the phone's region does.
      if (!usePreferencesStore.getState().homeCountry)
        setPreferences({ homeCountry: countryOfNumber(number, country) });
      setTyped('');
    },
  };
}
