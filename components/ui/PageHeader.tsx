import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from '@/hooks/goBack';
import { sizes, space, themedStyles } from '@/theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface PageHeaderProps {
  title: string;
  onBack?(): void;
  /** Takes the place of Back. */
  leading?: ReactNode;
  /** Bare icon buttons, or a plain button. */
  actions?: ReactNode;
}

export function PageHeader({ title, onBack = goBack, leading, actions }: PageHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading ?? (
          <Tap onPress={() => onBack()} style={styles.back}>
            <Icon name="chevron-back" color="action" />
            <Txt variant="row" color="action" maxFontSizeMultiplier={1.3}>
              {t('common.back')}
            </Txt>
          </Tap>
        )}
      </View>
      <Txt center variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Txt>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  header: {
    height: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.tight,
    borderBottomWidth: 1,
    borderColor: c.hairline,
  },
  side: { flexGrow: 1, flexShrink: 0, flexBasis: sizes.touch * 2, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  back: { height: sizes.touch, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.gap },
  title: { flexShrink: 1 },
}));
