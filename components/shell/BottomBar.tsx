import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { logMeal } from '@/hooks/composing';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import { alpha, radius, sizes, space, themedStyles } from '@/theme';
import { BarButton } from './BarButton';

const TABS = {
  home: { route: 'index', icon: 'home' },
  lists: { route: 'lists', icon: 'albums' },
  inbox: { route: 'inbox', icon: 'file-tray' },
  profile: { route: 'profile', icon: 'person' },
} as const;

export function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unread = useUnreadCount();
  const current = state.routes[state.index];

  const tab = (name: keyof typeof TABS) => {
    const { route, icon } = TABS[name];
    const selected = current.name === route;
    const ink = selected ? 'action' : 'fgQuiet';
    const dotted = name === 'inbox' && unread > 0;
    return (
      <BarButton
        label={dotted ? t('common.tabs.inboxUnread', { count: unread }) : t(`common.tabs.${name}`)}
        selected={selected}
        // Lists listen for a press on their own tab, and scroll to the top.
        onPress={() =>
          selected
            ? navigation.emit({ type: 'tabPress', target: current.key, canPreventDefault: true })
            : navigation.navigate(route)
        }
        style={[styles.tab, selected && styles.selected]}
      >
        <View>
          <Icon name={selected ? icon : `${icon}-outline`} size={22} color={ink} />
          {dotted && <View style={styles.dot} />}
        </View>
        <Txt variant="label" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.label}>
          {t(`common.tabs.${name}`)}
        </Txt>
      </BarButton>
    );
  };

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.wide) }]}>
      {tab('home')}
      {tab('lists')}
      <BarButton label={t('common.tabs.log')} onPress={logMeal} style={styles.plus}>
        <Icon name="add" size={30} color="onSolid" />
      </BarButton>
      {tab('inbox')}
      {tab('profile')}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: space.gap,
    paddingHorizontal: space.gap,
    borderTopWidth: 1,
    borderColor: c.hairline,
    backgroundColor: c.panel,
  },
  tab: { width: '100%', maxWidth: 72, height: sizes.control, gap: 2, borderRadius: radius.card },
  selected: { backgroundColor: alpha(c.action, 0.1) },
  label: { letterSpacing: 0.2 },
  dot: {
    position: 'absolute',
    top: -2,
    right: -6,
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: c.highlight,
  },
  plus: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.round,
    backgroundColor: c.action,
    boxShadow: `0 2px 14px ${alpha(c.action, 0.4)}`,
  },
}));
