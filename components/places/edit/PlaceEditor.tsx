import { useTranslation } from 'react-i18next';
import { PinPicker } from '@/components/map/PinPicker';
import { placeIcon } from '@/components/places/placeIcon';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FieldError } from '@/components/ui/FieldError';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { limits } from '@/constants/limits';
import { usePlaceForm } from '@/hooks/usePlaceForm';
import { tidy } from '@/lib/base/text';
import type { Place } from '@/lib/base/types';
import { HoursFields } from './HoursFields';

export type Addition = 'hours' | 'pin';

interface Props {
  place: Place;
  /** Shows only the part that the place lacks. */
  adding?: Addition;
}

export function PlaceEditor({ place, adding }: Props) {
  const { t } = useTranslation();
  const { form, change, checked, faulty, save, saving, removeCorrections } = usePlaceForm(place, adding === 'hours');
  const fromCatalogue = place.source === 'provider';

  return (
    <Page
      title={t('places.page.edit')}
      footer={
        <>
          <FieldError message={checked && faulty ? t('places.edit.faulty') : null} />
          <Button label={t('common.save')} busy={saving} onPress={save} />
        </>
      }
    >
      {fromCatalogue || adding ? (
        <RowGroup>
          <Row
            icon={placeIcon(place.category)}
            title={place.name}
            caption={fromCatalogue ? t('places.edit.personal') : place.address}
          />
          {place.original && (
            <Button kind="plain" icon="arrow-undo" label={t('places.edit.restore')} onPress={removeCorrections} />
          )}
        </RowGroup>
      ) : (
        <>
          <Field
            label={t('places.edit.name')}
            autoCapitalize="words"
            most={limits.placeName}
            error={checked && !tidy(form.name) ? t('errors.placeNameMissing') : null}
            value={form.name}
            onChangeText={(name) => change({ name })}
          />
          <Field
            label={t('places.edit.address')}
            autoCapitalize="words"
            most={limits.address}
            value={form.address}
            onChangeText={(address) => change({ address })}
          />
        </>
      )}
      {!adding && (
        <RowGroup>
          <SwitchRow
            icon="lock-closed"
            title={t('places.state.closedPermanently')}
            caption={t('places.edit.closedWhy')}
            value={form.closedPermanently}
            onChange={(closedPermanently) => change({ closedPermanently })}
          />
        </RowGroup>
      )}
      {adding !== 'pin' && (
        <HoursFields slots={form.slots} timezone={form.timezone} checked={checked} onChange={change} />
      )}
      {adding !== 'hours' && (
        <Section title={t('places.edit.pin')}>
          <PinPicker pin={form.pin} onChange={(pin) => change({ pin })} />
        </Section>
      )}
    </Page>
  );
}
