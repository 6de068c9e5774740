import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';

interface Props {
  onRefresh(): Promise<void>;
}

/** It stands apart, so that its spinner redraws none of the list. */
export function RefreshButton({ onRefresh }: Props) {
  const { t } = useTranslation();
  const [refresh, busy] = useAction(onRefresh);
  return <IconButton icon="refresh" label={t('common.refresh')} busy={busy} onPress={refresh} />;
}
