import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { calendarDate } from '@/lib/base/dates';
import type { CalendarDate } from '@/lib/base/types';
import type { DateRange } from './Calendar';

// Android's calendar is a dialog of its own, and cannot lie inside a sheet.
export const pickDate = ({ value, latest }: DateRange): Promise<CalendarDate | undefined> =>
  new Promise((resolve) =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: dayjs(value).toDate(),
      maximumDate: dayjs(latest).endOf('day').toDate(),
      onValueChange: (_event, date) => resolve(calendarDate(date)),
      onDismiss: () => resolve(undefined),
    }),
  );
