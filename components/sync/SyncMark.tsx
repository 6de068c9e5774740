import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { retrySync } from '@/hooks/syncNow';
import { useAction } from '@/hooks/useAction';
import { UserError } from '@/lib/base/errors';
import { useSyncStore } from '@/stores/syncStore';
import { space } from '@/theme';

const ICONS = {
  syncing: 'sync-outline',
  waiting: 'cloud-offline-outline',
  synced: 'cloud-done-outline',
  failed: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface Props {
  reviewId: string;
  labelled?: boolean;
  /** Adds a Retry button if it failed, so the mark must not be inside anything that can be pressed. */
  withRetry?: boolean;
}

function RetryButton({ reviewId }: Props) {
  const { t } = useTranslation();
  const [retry, busy] = useAction(async () => {
    await retrySync();
    const failure = useSyncStore.getState().report?.failures.find((failed) => failed.reviewId === reviewId);
    if (failure) throw new UserError(`sync.reasons.${failure.reason}`);
  });
  return <Button small kind="plain" label={t('sync.retry')} busy={busy} onPress={retry} />;
}

export function SyncMark({ reviewId, labelled, withRetry }: Props) {
  const { t } = useTranslation();
  const state = useSyncStore(({ report }) => {
    const found = report && (report.reviews.get(reviewId) ?? 'synced');
    return found === 'syncing' && report?.obstacle ? 'waiting' : found;
  });
  if (!state) return null;

  const color = state === 'failed' ? 'hazard' : 'fgQuiet';
  const word = t(`sync.mark.${state}`);
  return (
    <View style={styles.mark} {...(!labelled && { accessible: true, role: 'img', 'aria-label': word })}>
      <Icon name={ICONS[state]} size={15} color={color} />
      {labelled && (
        <Txt variant="caption" color={color}>
          {word}
        </Txt>
      )}
      {withRetry && state === 'failed' && <RetryButton reviewId={reviewId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
});
