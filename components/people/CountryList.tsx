import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Toolbar } from '@/components/ui/Toolbar';
import { Txt } from '@/components/ui/Txt';
import { findCountries } from '@/lib/people/countries';
import { dialPlans, type Country } from '@/lib/people/dialPlans';

interface Props {
  chosen: Country | null;
  onChoose(country: Country): void;
}

export function CountryList({ chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const countries = useMemo(
    () => findCountries(typed).sort((a, b) => Number(b === chosen) - Number(a === chosen)),
    [typed, chosen],
  );
  return (
    <>
      <Toolbar>
        <SearchField label={t('people.country.search')} value={typed} onChangeText={setTyped} />
      </Toolbar>
      <PagedList
        data={countries}
        keyExtractor={String}
        style={styles.list}
        ItemSeparatorComponent={null}
        ListEmptyComponent={<Txt center>{t('people.country.none')}</Txt>}
        renderItem={({ item }) => (
          <Row
            flush
            role="radio"
            title={t(`countries.${item}`)}
            trailing={<Txt variant="caption">{t('people.country.code', { code: dialPlans[item].code })}</Txt>}
            checked={item === chosen}
            onPress={() => onChoose(item)}
          />
        )}
      />
    </>
  );
}

// A steady height keeps the search field still while the list narrows.
const styles = StyleSheet.create({ list: { height: 520 } });
