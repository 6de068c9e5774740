import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Txt } from '@/components/ui/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { dotted } from '@/lib/base/text';
import type { Summary } from '@/lib/importing/summary';
import { space } from '@/theme';

interface Props {
  fileName: string;
  summary: Summary;
  listName: string | undefined;
  done: boolean;
}

export function ImportHeadline({ fileName, summary, listName, done }: Props) {
  const { t } = useTranslation();
  const imported = summary.matched.length + summary.manual.length;
  const headline = t('importing.headline', { imported, skipped: summary.skipped.length });
  const standing = imported === 0 ? 'nothingNew' : done ? 'done' : 'pending';
  const next = listName
    ? t(`importing.${standing}`, { list: listName, count: imported })
    : t('importing.pendingNoList');
  useAnnouncement(dotted(headline, next));
  return (
    <Card glowing={done ? 'action' : undefined} style={styles.card}>
      <IconDisc name={done ? 'checkmark' : 'map'} size={52} />
      <Txt center variant="caption" numberOfLines={1} style={styles.words}>
        {fileName}
      </Txt>
      <View role="status" style={styles.words}>
        <Txt center variant="subtitle" role="heading" aria-level={2}>
          {headline}
        </Txt>
        <Txt center>{next}</Txt>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.gap, padding: space.section },
  words: { alignSelf: 'stretch', gap: space.tight },
});
