import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';

interface Props {
  /** The shape of the picture whose edge it sits on. */
  on: 'disc' | 'square';
}

export function UnreadDot({ on }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return <View accessible role="img" aria-label={t('inbox.unread')} style={[styles.dot, styles[on]]} />;
}

const useStyles = themedStyles((c) => ({
  dot: {
    position: 'absolute',
    width: 15,
    height: 15,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: c.panel,
    backgroundColor: c.highlight,
  },
  disc: { top: -2, left: -2 },
  square: { top: -5, left: -5 },
}));
