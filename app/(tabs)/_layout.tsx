import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { BottomBar } from '@/components/shell/BottomBar';
import { usePreferencesStore } from '@/stores/preferencesStore';

export default function TabsLayout() {
  const welcomed = usePreferencesStore((preferences) => preferences.welcomed);
  if (!welcomed) return <Redirect href="/welcome" />;
  return <Tabs tabBar={(bar) => <BottomBar {...bar} />} screenOptions={{ headerShown: false }} />;
}
