import { memo } from 'react';
import { View } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { LABEL } from '@/lib/map/labels';
import type { Pin } from '@/lib/map/pins';
import { pinInWords } from '@/lib/map/wording';
import { alpha, radius, sizes, themedStyles } from '@/theme';
import { Anchored } from './Anchored';
import { pinLook } from './pinLook';
import { PinShape } from './PinShape';

interface Props {
  pin: Pin;
  /** In the copy of the world that is on screen. */
  x: number;
  /** Zero where its name has no room. */
  labelWidth: number;
  selected: boolean;
  /** In the overscan, where neither the keyboard nor a screen reader should go. */
  offScreen: boolean;
  onPress(pins: Pin[]): void;
}

export const PlaceMarker = memo(function PlaceMarker({ pin, x, labelWidth, selected, offScreen, onPress }: Props) {
  const styles = useStyles();
  return (
    <Anchored
      x={x}
      y={pin.y}
      width={LABEL.widest}
      height={sizes.touch + LABEL.height}
      foot={sizes.touch}
      raised={selected}
    >
      <Tap
        label={pinInWords(pin.summary)}
        aria-hidden={offScreen}
        tabIndex={offScreen ? -1 : 0}
        onPress={() => onPress([pin])}
        style={styles.target}
      >
        <PinShape {...pinLook(pin.summary)} large={selected} />
      </Tap>
      {labelWidth > 0 && (
        <View aria-hidden style={[styles.label, { maxWidth: labelWidth }]}>
          <Txt
            center
            variant="chip"
            color={pin.kind === 'closed' ? 'fgQuiet' : 'fgStrong'}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.name}
          >
            {pin.name}
          </Txt>
        </View>
      )}
    </Anchored>
  );
});

const useStyles = themedStyles((c) => ({
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.field,
    pointerEvents: 'auto',
  },
  label: {
    alignSelf: 'center',
    marginTop: 2,
    paddingHorizontal: 4,
    borderRadius: 5,
    backgroundColor: alpha(c.canvas, 0.8),
    pointerEvents: 'none',
  },
  name: { fontSize: 11, lineHeight: LABEL.height - 2 },
}));
