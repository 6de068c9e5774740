import { useTranslation } from 'react-i18next';
import { isUnreachable } from '@/lib/base/errors';
import { explain } from '@/lib/base/explain';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  error: unknown;
  onRetry(): void;
}

/** Stands where content could not be loaded. */
export function Failure({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const offline = isUnreachable(error);
  return (
    <Notice
      icon={offline ? 'cloud-offline' : 'alert'}
      color={offline ? 'highlight' : 'hazard'}
      title={t(offline ? 'errors.offlineTitle' : 'errors.couldNotLoad')}
      body={explain(error)}
    >
      <Button kind="outline" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}
