import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { useNow } from '@/hooks/useNow';
import { dotted } from '@/lib/base/text';
import type { Place } from '@/lib/base/types';
import { correctionsOf } from '@/lib/places/corrections';
import { formatZoneName } from '@/lib/places/timeZones';
import { deviceTimeZone, wallTimeIn } from '@/lib/places/wallClock';
import { weeklyHours, type HoursRow } from '@/lib/places/weeklyHours';
import { space, themedStyles, tint } from '@/theme';
import { DayLine } from './DayLine';

interface Props {
  place: Place;
  onAdd(): void;
}

export function PlaceHours({ place, onAdd }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const { hours, timezone } = place;

  if (!hours?.length) {
    return (
      <Section title={t('places.hours.title')}>
        <RowGroup>
          <Row
            icon="time"
            title={t('places.state.unknown')}
            action={<Button small kind="tinted" label={t('places.hours.add')} onPress={onAdd} />}
          />
        </RowGroup>
      </Section>
    );
  }

  const there = wallTimeIn(timezone, now);
  const abroad = timezone && there && there.weekMinute !== wallTimeIn(deviceTimeZone(), now)?.weekMinute;
  const corrected = correctionsOf(place).includes('hours');
  const footnote = dotted(
    abroad && t('places.hours.localTime', { time: there.time, city: formatZoneName(timezone) }),
    corrected ? t('places.hours.own') : place.source === 'provider' && t('places.hours.holidays'),
  );
  return (
    <Section title={t('places.hours.usual')}>
      <Card style={styles.card}>
        {there && <DayLine hours={hours} now={there} />}
        <View role="list">
          {weeklyHours(hours).map((row) => (
            <Days key={row.label} row={row} today={there !== null && row.days.includes(there.day)} />
          ))}
        </View>
        {footnote ? (
          <Txt variant="caption" style={styles.footnote}>
            {footnote}
          </Txt>
        ) : null}
      </Card>
    </Section>
  );
}

function Days({ row: { label, times }, today }: { row: HoursRow; today: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ink = times.length > 0 ? 'fgBody' : 'fgQuiet';
  return (
    <View accessible role="listitem" style={[styles.days, today && styles.today]}>
      <View style={styles.names}>
        <Txt variant="row" color={today ? 'action' : 'fgStrong'}>
          {label}
        </Txt>
        {today && (
          <Txt variant="label" color="action">
            {t('common.today')}
          </Txt>
        )}
      </View>
      <Txt variant={today ? 'row' : 'body'} color={today ? 'fgStrong' : ink} style={styles.times}>
        {times.join(', ') || t('places.hours.closed')}
      </Txt>
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  card: { padding: 6, gap: 0 },
  // Times that do not fit beside the days move under them whole.
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.gap,
    padding: space.gap,
    borderRadius: space.wide,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: tint(c.action),
  names: { flexDirection: 'row', alignItems: 'baseline', gap: space.gap },
  times: { flexShrink: 1 },
  footnote: { padding: space.gap + 1, paddingTop: 6 },
}));
