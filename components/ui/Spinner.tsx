import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from '@/theme';

interface Props {
  color?: ColorName;
  /** Inside a control that says by itself that it is busy. */
  silent?: boolean;
}

export function Spinner({ color = 'action', silent }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden={silent} aria-label={t('common.loading')} color={colors[color]} />;
}
