import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';

/** It sits on the corner of the picture beside it. */
export function UnreadDot() {
  const { t } = useTranslation();
  return <View accessible role="img" aria-label={t('inbox.unread')} style={useStyles().dot} />;
}

const useStyles = themedStyles((c) => ({
  dot: {
    position: 'absolute',
    top: -3,
    left: -3,
    width: 16,
    height: 16,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: c.panel,
    backgroundColor: c.highlight,
  },
}));
