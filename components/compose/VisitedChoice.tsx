import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/hooks/useNow';
import { addDays, shortDate } from '@/lib/base/dates';
import type { CalendarDate } from '@/lib/base/types';
import { pickDate } from './pickDate';

interface Props {
  value: CalendarDate;
  /** When a photo of the meal was taken. */
  photoDate?: CalendarDate;
  onChange(date: CalendarDate): void;
}

export function VisitedChoice({ value, photoDate, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const offered = new Map<CalendarDate, string>([
    [today, t('common.today')],
    [addDays(today, -1), t('common.yesterday')],
  ]);
  if (photoDate && photoDate < today)
    offered.set(photoDate, t('compose.photoDate', { date: offered.get(photoDate) ?? shortDate(photoDate, today) }));
  const picked = !offered.has(value);

  const pick = async () => {
    const date = await pickDate({ value, latest: today });
    if (date) onChange(date);
  };

  return (
    <Section title={t('compose.visited')}>
      <ChipRow wrap>
        {[...offered].map(([date, label]) => (
          <Chip key={date} label={label} selected={date === value} onPress={() => onChange(date)} />
        ))}
        <Chip
          icon="calendar-outline"
          label={picked ? shortDate(value, today) : t('compose.pickDate')}
          selected={picked}
          onPress={pick}
        />
      </ChipRow>
    </Section>
  );
}
