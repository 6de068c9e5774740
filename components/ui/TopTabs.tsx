import { View } from 'react-native';
import { sizes, themedStyles } from '@/theme';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props<T> {
  tabs: readonly { value: T; label: string }[];
  value: T;
  onChange(value: NoInfer<T>): void;
}

export function TopTabs<T extends string>({ tabs, value, onChange }: Props<T>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => {
        const selected = tab.value === value;
        return (
          <Tap
            key={tab.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Txt variant="row" color={selected ? 'action' : 'fgQuiet'} numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {tab.label}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  tabs: { flexDirection: 'row', borderBottomWidth: 1, borderColor: c.hairline },
  tab: {
    flex: 1,
    minHeight: sizes.touch + 2,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: c.action },
}));
