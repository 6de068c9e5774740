import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import type { RuledField } from '@/hooks/useRuledField';
import { HomeCountryRow } from './HomeCountryRow';

type Props = RuledField['props'] & { label?: string; onSubmitEditing?(): void };

/** Takes the `props` of useOwnNumber. */
export function OwnNumberField({ label, ...field }: Props) {
  const { t } = useTranslation();
  return (
    <View>
      <Field
        label={label ?? t('people.discovery.number')}
        hint={t('people.discovery.numberHint')}
        inputMode="tel"
        autoComplete="tel"
        {...field}
      />
      <HomeCountryRow />
    </View>
  );
}
