import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';

interface Props {
  /** On the corner of an avatar. */
  perched?: boolean;
}

export function UnreadDot({ perched }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return <View accessible role="img" aria-label={t('inbox.unread')} style={[styles.dot, perched && styles.perched]} />;
}

const useStyles = themedStyles((c) => ({
  dot: {
    width: 14,
    height: 14,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: c.panel,
    backgroundColor: c.highlight,
  },
  perched: { position: 'absolute', top: -2, right: -2 },
}));
