import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { isCalendarDate } from '@/lib/base/dates';
import type { CalendarDate } from '@/lib/base/types';
import { t } from '@/locales';
import { openSheet } from '@/stores/promptStore';
import { Calendar, type DateRange } from './Calendar';

interface Props extends DateRange {
  onDone(date: CalendarDate): void;
}

function DateForm({ value, latest, onDone }: Props) {
  const [date, setDate] = useState(value);
  const valid = isCalendarDate(date) && date <= latest;
  return (
    <>
      <Calendar value={date} latest={latest} onChange={setDate} />
      <FieldError message={valid ? null : t('compose.problems.visitedOn')} />
      <Button label={t('compose.useDate')} disabled={!valid} onPress={() => onDone(date)} />
    </>
  );
}

export const pickDate = (range: DateRange): Promise<CalendarDate | undefined> =>
  openSheet<CalendarDate>({ title: t('compose.pickDate'), render: (close) => <DateForm {...range} onDone={close} /> });
