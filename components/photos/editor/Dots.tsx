import { View } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import { radius, sizes, themedStyles } from '@/theme';
import { PanelRow } from './PanelRow';

interface Props<T> {
  label: string;
  dots: { value: T; label: string; colour: string; size: number }[];
  chosen: T;
  onChoose(value: T): void;
}

/** A choice among colours or brush sizes. */
export function Dots<T extends string>({ label, dots, chosen, onChoose }: Props<T>) {
  const styles = useStyles();
  return (
    <PanelRow tight role="radiogroup" aria-label={label}>
      {dots.map(({ value, label: name, colour, size }) => (
        <Tap
          key={value}
          role="radio"
          label={name}
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[styles.ring, value === chosen && styles.chosen]}
        >
          <View style={[styles.dot, { width: size, height: size, backgroundColor: colour }]} />
        </Tap>
      ))}
    </PanelRow>
  );
}

const useStyles = themedStyles((c) => ({
  ring: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: c.action },
  dot: { borderRadius: radius.round, borderWidth: 1, borderColor: c.fieldEdge },
}));
