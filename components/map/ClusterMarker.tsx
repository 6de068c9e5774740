import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { DISC_SIZE } from '@/lib/map/labels';
import { PIN_KINDS, tallyKinds, type Pin } from '@/lib/map/pins';
import { clusterInWords, shortCount } from '@/lib/map/wording';
import { radius, sizes, useTheme } from '@/theme';
import { Anchored } from './Anchored';
import { PIN_COLORS } from './pinLook';

interface Props {
  pins: Pin[];
  x: number;
  offScreen: boolean;
  onPress(pins: Pin[]): void;
}

const RIM = 3;
const DISC = { cx: sizes.touch / 2, cy: sizes.touch / 2, r: (DISC_SIZE - RIM) / 2 };
const AROUND = 2 * Math.PI * DISC.r;
const ARC_GAP = 2;
// One disappointment among a hundred gems still shows.
const SHORTEST_ARC = 6;

function arcsOf(pins: Pin[]) {
  const tally = tallyKinds(pins);
  const kinds = PIN_KINDS.filter((kind) => tally[kind] > 0);
  const shared = AROUND - kinds.length * SHORTEST_ARC;
  let end = -AROUND / 4;
  return kinds.map((kind) => {
    const start = end;
    end += SHORTEST_ARC + (shared * tally[kind]) / pins.length;
    return { kind, start, length: end - start - (kinds.length > 1 ? ARC_GAP : 0) };
  });
}

/** A count, in a rim that is shared out between the colours of the pins inside. */
export const ClusterMarker = memo(function ClusterMarker({ pins, x, offScreen, onPress }: Props) {
  const { colors } = useTheme();
  return (
    <Anchored x={x} y={pins[0].y} width={sizes.touch} height={sizes.touch}>
      <Tap
        label={clusterInWords(pins)}
        aria-hidden={offScreen}
        tabIndex={offScreen ? -1 : 0}
        onPress={() => onPress(pins)}
        style={styles.target}
      >
        <Svg width={sizes.touch} height={sizes.touch} style={StyleSheet.absoluteFill}>
          <Circle {...DISC} r={DISC_SIZE / 2} fill={colors.panel} />
          {arcsOf(pins).map(({ kind, start, length }) => (
            <Circle
              key={kind}
              {...DISC}
              fill="none"
              stroke={colors[PIN_COLORS[kind]]}
              strokeWidth={RIM}
              strokeDasharray={[length, Math.max(0, AROUND - length)]}
              strokeDashoffset={AROUND - start}
            />
          ))}
        </Svg>
        <Txt center variant="badge" maxFontSizeMultiplier={1}>
          {shortCount(pins.length)}
        </Txt>
      </Tap>
    </Anchored>
  );
});

const styles = StyleSheet.create({
  target: { flex: 1, justifyContent: 'center', borderRadius: radius.field, pointerEvents: 'auto' },
});
