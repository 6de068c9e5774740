import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components/shell/Logo';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { settings } from '@/constants/settings';
import { showError } from '@/stores/promptStore';
import { space } from '@/theme';

const FACTS = [
  ['alone', 'phone-portrait'],
  ['account', 'cloud'],
  ['photos', 'images'],
  ['places', 'location'],
  ['contacts', 'people'],
] as const;

const LINKS = (['supportUrl', 'termsUrl', 'privacyUrl'] as const).flatMap((name) => {
  const url = settings[name];
  return url ? [{ name, url }] : [];
});

const CREDITS = ['places', 'type', 'icons'] as const;

export default function AboutRoute() {
  const { t } = useTranslation();
  return (
    <Page title={t('profile.about.title')}>
      <View style={styles.masthead}>
        <Logo size={96} />
        <Txt variant="title">{t('common.appName')}</Txt>
        <Txt center>{t('profile.about.promise')}</Txt>
        <Txt variant="caption">{t('profile.about.version', { version: Constants.expoConfig?.version })}</Txt>
      </View>
      {LINKS.length > 0 && (
        <RowGroup>
          {LINKS.map(({ name, url }) => (
            <Row
              key={name}
              role="link"
              title={t(`profile.about.links.${name}`)}
              onPress={() => openURL(url).catch(showError)}
            />
          ))}
        </RowGroup>
      )}
      <Section title={t('profile.about.leaves')}>
        <RowGroup>
          {FACTS.map(([name, icon]) => (
            <Row key={name} icon={icon} title={t(`profile.about.facts.${name}.title`)}>
              <Txt variant="caption">{t(`profile.about.facts.${name}.body`)}</Txt>
            </Row>
          ))}
        </RowGroup>
      </Section>
      <Section title={t('profile.about.credits')}>
        <RowGroup>
          {settings.mapAttribution && <Row title={t('journal.map')} caption={settings.mapAttribution} />}
          {CREDITS.map((name) => (
            <Row
              key={name}
              title={t(`profile.about.creditList.${name}.title`)}
              caption={t(`profile.about.creditList.${name}.body`)}
            />
          ))}
        </RowGroup>
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', gap: space.tight, paddingVertical: space.gap },
});
