import { View } from 'react-native';
import { Txt } from '@/components/ui/Txt';
import type { HoursRange } from '@/lib/base/types';
import { openingsOn } from '@/lib/places/hours';
import { DAY, timeOf, type WallTime } from '@/lib/places/wallClock';
import { radius, space, themedStyles } from '@/theme';

interface Props {
  hours: HoursRange[];
  now: WallTime;
}

const MARKS = [DAY / 4, DAY / 2, (DAY * 3) / 4];
const NEEDLE = { width: 2, height: 20 };
const TRACK_HEIGHT = 8;

const along = (minutes: number) => `${(minutes / DAY) * 100}%` as const;

/** Today from midnight to midnight, lit where the place is open. The rows under it say the same in words. */
export function DayLine({ hours, now }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.line}>
      <View style={styles.track}>
        {openingsOn(hours, now.day).map(({ from, to }) => (
          <View key={from} style={[styles.opening, { left: along(from), width: along(to - from) }]} />
        ))}
        <View style={[styles.now, { left: along(now.weekMinute % DAY) }]} />
      </View>
      <View style={styles.marks}>
        {MARKS.map((minute) => (
          <Txt key={minute} center variant="label" maxFontSizeMultiplier={1.3} style={styles.mark}>
            {timeOf(minute)}
          </Txt>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  line: { gap: 10, paddingHorizontal: 10, paddingTop: 14, paddingBottom: space.gap },
  track: { height: TRACK_HEIGHT, borderRadius: radius.round, backgroundColor: c.track },
  opening: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: radius.round, backgroundColor: c.action },
  now: {
    position: 'absolute',
    top: (TRACK_HEIGHT - NEEDLE.height) / 2,
    ...NEEDLE,
    marginLeft: -NEEDLE.width / 2,
    borderRadius: radius.round,
    backgroundColor: c.fgStrong,
  },
  marks: { flexDirection: 'row', justifyContent: 'center' },
  mark: { width: along(MARKS[0]) },
}));
