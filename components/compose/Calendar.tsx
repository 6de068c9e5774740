import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';
import { calendarDate } from '@/lib/base/dates';
import type { CalendarDate } from '@/lib/base/types';
import { useTheme } from '@/theme';

export interface DateRange {
  value: CalendarDate;
  latest: CalendarDate;
}

export interface CalendarProps extends DateRange {
  onChange(date: CalendarDate): void;
}

export function Calendar({ value, latest, onChange }: CalendarProps) {
  const { colors, dark } = useTheme();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={dayjs(value).toDate()}
      maximumDate={dayjs(latest).endOf('day').toDate()}
      onValueChange={(_event, date) => onChange(calendarDate(date))}
      accentColor={colors.action}
      themeVariant={dark ? 'dark' : 'light'}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
