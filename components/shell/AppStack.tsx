import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { InkPress } from '@/components/photos/editor/InkPress';
import { Dormant } from '@/components/ui/Dormant';
import { SheetHost } from '@/components/ui/prompts/SheetHost';
import { SnackHost } from '@/components/ui/prompts/SnackHost';
import { topSheet, usePromptStore } from '@/stores/promptStore';
import { useTheme } from '@/theme';
import { Upkeep } from './Upkeep';

function UnderSheets({ children }: { children: ReactNode }) {
  const covered = usePromptStore((state) => topSheet(state) !== undefined);
  return (
    <Dormant when={covered} style={styles.fill}>
      {children}
    </Dormant>
  );
}

export function AppStack() {
  const { colors, dark } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.canvas } };
  }, [colors, dark]);
  return (
    <ThemeProvider value={navigationTheme}>
      <InkPress />
      <UnderSheets>
        <Stack screenOptions={{ headerShown: false }} />
      </UnderSheets>
      <SnackHost />
      <SheetHost />
      <Upkeep />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
