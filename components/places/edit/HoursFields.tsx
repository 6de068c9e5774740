import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { nextSlot, type Slot } from '@/lib/places/hoursForm';
import { formatZoneName } from '@/lib/places/timeZones';
import { pickTimeZone } from './pickTimeZone';
import { SlotCard } from './SlotCard';

interface Props {
  slots: Slot[];
  timezone: string;
  /** Set once the user has tried to save. */
  checked: boolean;
  onChange(change: { slots: Slot[] } | { timezone: string }): void;
}

export function HoursFields({ slots, timezone, checked, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={t('places.hours.title')}>
      {slots.map((slot, index) => (
        <SlotCard
          key={index}
          slot={slot}
          label={t('places.edit.slot', { number: index + 1 })}
          checked={checked}
          onChange={(changed) => onChange({ slots: slots.map((other) => (other === slot ? changed : other)) })}
          onRemove={() => onChange({ slots: slots.filter((other) => other !== slot) })}
        />
      ))}
      <Button
        kind="tinted"
        icon="add"
        label={t(slots.length > 0 ? 'places.edit.moreHours' : 'places.hours.add')}
        onPress={() => onChange({ slots: [...slots, nextSlot(slots)] })}
      />
      {slots.length > 0 && (
        <RowGroup>
          <Row
            chevron
            icon="earth"
            title={t('places.edit.zone')}
            trailing={<Txt>{formatZoneName(timezone)}</Txt>}
            onPress={async () => onChange({ timezone: (await pickTimeZone(timezone)) ?? timezone })}
          />
        </RowGroup>
      )}
    </Section>
  );
}
