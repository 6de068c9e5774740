import { useTranslation } from 'react-i18next';
import { Txt } from '@/components/ui/Txt';

/** OpenStreetMap's licence asks for this wherever its data shows. */
export function CatalogueCredit() {
  const { t } = useTranslation();
  return (
    <Txt center variant="caption">
      {t('places.credit')}
    </Txt>
  );
}
