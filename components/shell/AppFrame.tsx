import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { Appearance, sizes, themedStyles, useTheme } from '@/theme';

interface Props {
  children: ReactNode;
}

function Column({ children }: Props) {
  const styles = useStyles();
  const { dark } = useTheme();
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <View role="main" style={styles.column}>
        {children}
      </View>
    </GestureHandlerRootView>
  );
}

/** The theme, and a phone-width column however wide the window is. */
export function AppFrame({ children }: Props) {
  const choice = usePreferencesStore((preferences) => preferences.theme);
  return (
    <Appearance choice={choice}>
      <Column>{children}</Column>
    </Appearance>
  );
}

const useStyles = themedStyles((c) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: c.inset },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, overflow: 'hidden', backgroundColor: c.canvas },
}));
