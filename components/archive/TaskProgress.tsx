import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { Txt } from '@/components/ui/Txt';
import type { Progress } from '@/hooks/useArchiveTask';
import { sizes, space } from '@/theme';

interface Props {
  progress: Progress;
  onCancel(): void;
}

/** Stands in the place of the button that started the work. */
export function TaskProgress({ progress: { label, percent }, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Txt variant="chip" role="status">
          {label}
        </Txt>
        <Segments done={percent} total={100} label={label} />
      </View>
      <Button small kind="outline" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: space.wide },
  progress: { flex: 1, gap: 6 },
});
