import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, tint, useTheme, type Accent } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  /** With none, it says that the user is offline and sees an earlier copy. */
  text?: string;
  icon?: IconName;
  color?: Accent;
  action?: { label: string; onPress(): void };
  /** Rounded, for a place inside the gutter. Otherwise it spans the screen. */
  inset?: boolean;
}

export function Strip({ text, icon = 'cloud-offline-outline', color = 'highlight', action, inset }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="status" style={[styles.strip, tint(colors[color]), inset ? styles.inset : styles.spanning]}>
      <Icon name={icon} size={16} color={color} />
      <Txt variant="chip" color={color} style={styles.words}>
        {text ?? t('common.offline')}
      </Txt>
      {action && <Button small kind="plain" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.gap, paddingHorizontal: space.gutter },
  spanning: { borderTopWidth: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  inset: { paddingHorizontal: 14, borderRadius: radius.field },
  words: { flex: 1, paddingVertical: 9 },
  action: { marginRight: -space.wide, maxWidth: '45%' },
});
