import { useTranslation } from 'react-i18next';
import { MiniMap } from '@/components/map/MiniMap';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import type { Place } from '@/lib/base/types';
import { correctionsOf } from '@/lib/places/corrections';
import { pinOf } from '@/lib/places/distance';

interface Props {
  place: Place;
  onAdd(): void;
}

export function Whereabouts({ place, onAdd }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={t('places.page.where')}>
      {pinOf(place) ? (
        <MiniMap place={place} />
      ) : (
        <RowGroup>
          <Row
            icon="location"
            title={t('places.page.noPin')}
            action={<Button small kind="tinted" label={t('places.page.addPin')} onPress={onAdd} />}
          />
        </RowGroup>
      )}
      {correctionsOf(place).includes('pin') && <Txt variant="caption">{t('places.page.ownPin')}</Txt>}
    </Section>
  );
}
