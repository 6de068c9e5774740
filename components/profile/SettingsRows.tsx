import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAccountStore } from '@/stores/accountStore';
import { setPreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { showMenu } from '@/stores/promptStore';

const THEMES = [
  { theme: 'system', icon: 'phone-portrait' },
  { theme: 'light', icon: 'sunny' },
  { theme: 'dark', icon: 'moon' },
] as const;

export function SettingsRows() {
  const { t } = useTranslation();
  const signedIn = useAccountStore((state) => state.status === 'signedIn');
  const current = usePreferencesStore((preferences) => preferences.theme);
  const chooseTheme = () =>
    showMenu(
      t('profile.appearance'),
      THEMES.map(({ theme, icon }) => ({
        label: t(`profile.themes.${theme}`),
        icon,
        checked: theme === current,
        run: () => setPreferences({ theme }),
      })),
    );
  return (
    <Section title={t('profile.settings')}>
      <RowGroup>
        {signedIn && (
          <Row
            icon="notifications"
            title={t('profile.notifications')}
            onPress={() => router.navigate('/settings/notifications')}
          />
        )}
        <Row
          icon="contrast"
          title={t('profile.appearance')}
          caption={t(`profile.themes.${current}`)}
          onPress={chooseTheme}
        />
        <Row
          icon="archive"
          title={t('profile.data')}
          caption={t('profile.dataCaption')}
          onPress={() => router.navigate('/settings/data')}
        />
        <Row
          icon="information"
          title={t('profile.about.title')}
          caption={t('profile.about.caption')}
          onPress={() => router.navigate('/settings/about')}
        />
      </RowGroup>
    </Section>
  );
}
