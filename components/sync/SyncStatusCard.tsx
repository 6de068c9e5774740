import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Segments } from '@/components/ui/Segments';
import { Txt } from '@/components/ui/Txt';
import { retrySync } from '@/hooks/syncNow';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import type { Failure } from '@/lib/sync/status';
import { useSyncStore } from '@/stores/syncStore';
import { space } from '@/theme';
import { describeSync } from './describeSync';

const FAILURES_SHOWN = 3;

function openerOf({ kind, id, reviewId, name }: Failure) {
  if (!name) return undefined;
  if (reviewId) return () => router.push(`/review/${reviewId}`);
  if (kind === 'places') return () => router.push(`/place/${id}`);
  return kind === 'lists' ? () => router.push(`/list/${id}`) : undefined;
}

export function SyncStatusCard() {
  const { t } = useTranslation();
  const { report, uploaded, downloaded } = useSyncStore();
  const now = useNow();
  const [retry, retrying] = useAction(retrySync);
  if (!report) return null;

  const { progress, ...headline } = describeSync(report, { uploaded, downloaded }, now);
  const { failures } = report;
  const unlisted = failures.length - FAILURES_SHOWN;
  const syncButton = (
    <IconButton
      bare
      icon="refresh"
      label={t('sync.syncNow')}
      busy={retrying}
      onPress={retry}
      style={styles.syncButton}
    />
  );
  return (
    <Card flush>
      <Row {...headline} action={failures.length === 0 && syncButton} />
      {progress && (
        <View style={styles.foot}>
          <Segments {...progress} label={headline.title} />
        </View>
      )}
      {failures.slice(0, FAILURES_SHOWN).map((failure) => (
        <Fragment key={`${failure.kind} ${failure.id}`}>
          <Divider />
          <Row
            title={failure.name || t('sync.card.unnamed')}
            caption={t(`sync.reasons.${failure.reason}`)}
            onPress={openerOf(failure)}
          />
        </Fragment>
      ))}
      {failures.length > 0 && (
        <View style={styles.foot}>
          {unlisted > 0 && <Txt variant="caption">{t('sync.card.more', { count: unlisted })}</Txt>}
          <Button kind="tinted" icon="refresh" label={t('sync.retry')} busy={retrying} onPress={retry} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  syncButton: { marginRight: -10 },
  foot: { paddingHorizontal: 14, paddingBottom: 14, gap: space.gap },
});
