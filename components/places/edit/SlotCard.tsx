import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { readTime, slotProblem, type Slot } from '@/lib/places/hoursForm';
import { dayName, shortDayName, WEEKDAYS } from '@/lib/places/weeklyHours';
import { radius, sizes, space, themedStyles, tint } from '@/theme';

interface Props {
  slot: Slot;
  label: string;
  /** Set once the user has tried to save. */
  checked: boolean;
  onChange(slot: Slot): void;
  onRemove(): void;
}

const MIDNIGHT = '00:00';
const TIMES = [
  { end: 'open', label: 'places.edit.opens', example: '12:00' },
  { end: 'close', label: 'places.edit.closes', example: '22:30' },
] as const;

export function SlotCard({ slot, label, checked, onChange, onRemove }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const times = { open: readTime(slot.open), close: readTime(slot.close) };
  const allDay = times.open === MIDNIGHT && times.close === MIDNIGHT;
  const overnight = times.open && times.close && times.close !== MIDNIGHT && times.close <= times.open;
  const problem = checked ? slotProblem(slot) : null;

  return (
    <View role="group" aria-label={label}>
      <Card style={styles.card}>
        <View style={styles.days}>
          {WEEKDAYS.map((day) => {
            const on = slot.days.includes(day);
            const days = WEEKDAYS.filter((other) => (other === day ? !on : slot.days.includes(other)));
            return (
              <Tap
                key={day}
                role="checkbox"
                aria-checked={on}
                label={dayName(day)}
                onPress={() => onChange({ ...slot, days })}
                style={[styles.day, on && styles.dayOn]}
              >
                <Txt variant="chip" color={on ? 'action' : 'fgQuiet'} maxFontSizeMultiplier={1.2}>
                  {shortDayName(day)}
                </Txt>
              </Tap>
            );
          })}
        </View>
        <View style={styles.line}>
          {TIMES.map(({ end, label, example }) => (
            <View key={end} style={styles.grow}>
              <Field
                label={t(label)}
                value={slot[end]}
                placeholder={t('places.edit.example', { example })}
                inputMode="numeric"
                selectTextOnFocus
                invalid={checked && !times[end]}
                onChangeText={(text) => onChange({ ...slot, [end]: text })}
                onBlur={() => onChange({ ...slot, [end]: times[end] ?? slot[end] })}
              />
            </View>
          ))}
        </View>
        <FieldError message={problem && t(problem)} />
        <View style={styles.line}>
          <Chip
            label={t('places.edit.allDay')}
            selected={allDay}
            onPress={() => onChange({ ...slot, open: allDay ? '' : MIDNIGHT, close: allDay ? '' : MIDNIGHT })}
          />
          <Txt variant="caption" style={styles.grow}>
            {overnight ? t('places.edit.nextDay') : ''}
          </Txt>
          <IconButton
            bare
            icon="trash-outline"
            color="fgQuiet"
            label={t('places.edit.removeSlot')}
            onPress={onRemove}
          />
        </View>
      </Card>
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  card: { gap: space.gap, paddingHorizontal: 10, paddingBottom: 6 },
  days: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.tight },
  day: {
    flexGrow: 1,
    minWidth: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: c.inset,
  },
  dayOn: { ...tint(c.action), borderColor: c.action },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  grow: { flex: 1 },
}));
