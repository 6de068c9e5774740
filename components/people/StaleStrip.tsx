import { useTranslation } from 'react-i18next';
import { Strip } from '@/components/ui/Strip';
import { isUnreachable } from '@/lib/base/errors';

interface Props {
  error: unknown;
  onRetry(): void;
  inset?: boolean;
}

/** Says that what shows is the phone's copy, because a refresh failed. */
export function StaleStrip({ error, onRetry, inset }: Props) {
  const { t } = useTranslation();
  if (!error) return null;
  if (isUnreachable(error)) return <Strip inset={inset} />;
  const retry = { label: t('common.retry'), onPress: onRetry };
  return <Strip inset={inset} icon="alert-circle-outline" text={t('people.notRefreshed')} action={retry} />;
}
