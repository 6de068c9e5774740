import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import type { RuledField } from '@/hooks/useRuledField';
import { space } from '@/theme';
import { HomeCountryRow } from './HomeCountryRow';

type Props = RuledField['props'] & { label?: string; onSubmitEditing?(): void };

/** Takes the `props` of useOwnNumber. */
export function OwnNumberField({ label, ...field }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.number}>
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

const styles = StyleSheet.create({ number: { gap: space.tight } });
