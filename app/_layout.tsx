import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import { AppFrame } from '@/components/shell/AppFrame';
import { AppStack } from '@/components/shell/AppStack';
import { Halted } from '@/components/shell/Halted';
import { launch, useLaunchStore } from '@/stores/launchStore';

export const unstable_settings = { anchor: '(tabs)' };

// Before the first render, so that the database opens while the fonts load.
void launch();

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <Halted reason="crashed" onRetry={retry} />
    </AppFrame>
  );
}

export default function RootLayout() {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    Inter_800ExtraBold,
    ...Ionicons.font,
  });
  const { phase, error } = useLaunchStore();
  const waiting = phase === 'opening' || !(fontsLoaded || fontError);
  return (
    <AppFrame>
      {!waiting && (phase === 'ready' ? <AppStack /> : <Halted reason={phase} error={error} onRetry={launch} />)}
    </AppFrame>
  );
}
