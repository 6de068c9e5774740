import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { isUserError } from '@/lib/base/errors';
import { explain } from '@/lib/base/explain';
import { space } from '@/theme';

interface Props {
  reason: 'openElsewhere' | 'failed' | 'crashed';
  error?: unknown;
  onRetry(): void;
}

/** Stands in for the whole app when it cannot go on. */
export function Halted({ reason, error, onRetry }: Props) {
  const { t } = useTranslation();
  const words = {
    title: t(`errors.halted.${reason}.title`),
    body: isUserError(error) ? explain(error) : t(`errors.halted.${reason}.body`),
  };
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      {reason === 'openElsewhere' ? (
        <Notice icon="browsers" {...words} />
      ) : (
        <Notice icon="alert" color="hazard" {...words}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </Notice>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.gutter },
});
