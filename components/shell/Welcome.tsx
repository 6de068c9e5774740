import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Entrance } from '@/components/ui/Entrance';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Scroller } from '@/components/ui/Scroller';
import { Txt } from '@/components/ui/Txt';
import { requireSignIn } from '@/hooks/requireSignIn';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useAccountStore } from '@/stores/accountStore';
import { askForLocation, usePositionStore } from '@/stores/positionStore';
import { setPreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { alpha, radius, space, themedStyles } from '@/theme';
import { Logo } from './Logo';

const PROMISES = [
  { key: 'verdict', icon: 'diamond', color: 'gem' },
  { key: 'friends', icon: 'paper-plane', color: 'highlight' },
  { key: 'private', icon: 'lock-closed', color: 'action' },
] as const;

const finish = () => setPreferences({ welcomed: true });

export function Welcome() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort } = useScreenSize();
  const located = usePositionStore((state) => state.permission === 'granted');
  const hasAccounts = useAccountStore((state) => state.status !== 'unconfigured');
  const welcomed = usePreferencesStore((preferences) => preferences.welcomed);
  if (welcomed) return <Redirect href="/" />;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={[styles.disc, styles.gold]} />
      <View style={[styles.disc, styles.teal]} />
      <Scroller flush contentStyle={styles.content}>
        <Entrance style={[styles.intro, isShort && styles.compactIntro]}>
          <Logo size={isShort ? 52 : 124} />
          <Txt variant="label" color="highlight">
            {t('common.appName')}
          </Txt>
        </Entrance>
        <Entrance order={1} style={styles.headline}>
          <Txt center variant="hero" role="heading">
            {t('welcome.headline')}
          </Txt>
        </Entrance>
        {PROMISES.map(({ key, icon, color }, index) => (
          <Entrance key={key} order={2 + index}>
            <Row
              icon={icon}
              color={color}
              title={t(`welcome.${key}.title`)}
              caption={isShort ? null : t(`welcome.${key}.body`)}
            />
          </Entrance>
        ))}
        <Entrance order={5} style={styles.location}>
          <Card flush>
            <Row
              icon="navigate"
              title={t('welcome.location.title')}
              caption={t(located ? 'welcome.location.on' : 'welcome.location.body')}
              trailing={located && <Icon name="checkmark-circle" size={26} color="action" />}
              action={
                !located && (
                  <Button
                    small
                    kind="tinted"
                    label={t('welcome.location.allow')}
                    spoken={t('welcome.location.spoken')}
                    onPress={askForLocation}
                  />
                )
              }
            />
          </Card>
        </Entrance>
      </Scroller>
      <View style={styles.actions}>
        <Button label={t('welcome.continue')} onPress={finish} />
        {hasAccounts && (
          <Button kind="plain" label={t('welcome.signIn')} onPress={async () => (await requireSignIn()) && finish()} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: c.canvas },
  disc: { position: 'absolute', width: 320, height: 320, borderRadius: radius.round },
  gold: { top: -130, right: -130, backgroundColor: alpha(c.highlight, 0.07) },
  teal: { bottom: -110, left: -150, backgroundColor: alpha(c.action, 0.06) },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.gutter },
  intro: { alignItems: 'center', gap: space.gutter },
  compactIntro: { flexDirection: 'row', justifyContent: 'center', gap: space.gap },
  headline: { paddingTop: space.gap, paddingBottom: space.gutter },
  location: { paddingTop: space.wide },
  actions: { gap: space.tight, paddingHorizontal: space.gutter, paddingTop: space.gap, paddingBottom: space.gutter },
}));
