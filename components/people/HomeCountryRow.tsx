import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { useHomeCountry } from '@/hooks/useHomeCountry';
import { dialPlans, type Country } from '@/lib/people/dialPlans';
import { setPreferences } from '@/stores/preferencesStore';
import { openSheet } from '@/stores/promptStore';
import { CountryList } from './CountryList';

export function HomeCountryRow() {
  const { t } = useTranslation();
  const country = useHomeCountry();

  async function choose() {
    const homeCountry = await openSheet<Country>({
      title: t('people.country.title'),
      scroll: false,
      render: (close) => <CountryList chosen={country} onChoose={close} />,
    });
    if (homeCountry) setPreferences({ homeCountry });
  }

  const title = country
    ? t('people.country.named', { name: t(`countries.${country}`), code: dialPlans[country].code })
    : t('people.country.unset');
  return <Row flush icon="earth" color="highlight" title={title} caption={t('people.country.why')} onPress={choose} />;
}
