import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Txt } from '@/components/ui/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Restored } from '@/lib/archive/restore';
import { space } from '@/theme';

interface Props {
  counts: Restored['counts'];
  /** The numbers of the export's other parts. */
  missing: number[];
  onRevive(): void;
}

type Thing = 'meals' | 'photos' | 'lists' | 'listed';

export function RestoreOutcome({ counts, missing, onRevive }: Props) {
  const { t } = useTranslation();
  const { updated, alreadyHere, deletedMeals, deletedLists, ...gained } = counts;
  const things = (amounts: Partial<Record<Thing, number>>) =>
    Object.entries(amounts)
      .flatMap(([thing, count]) => (count > 0 ? t(`archive.${thing as Thing}`, { count }) : []))
      .join(', ');
  const added = things(gained);
  const deleted = things({ meals: deletedMeals, lists: deletedLists });
  const title = t(added || updated > 0 ? 'archive.restore.done' : 'archive.restore.nothingNew');
  useAnnouncement(title);

  return (
    <View role="status">
      <RowGroup flush>
        <Row flush icon="checkmark" title={title}>
          {added !== '' && <Txt variant="caption">{t('archive.restore.added', { things: added })}</Txt>}
          {updated > 0 && <Txt variant="caption">{t('archive.restore.updated', { count: updated })}</Txt>}
          {alreadyHere > 0 && <Txt variant="caption">{t('archive.restore.alreadyHere', { count: alreadyHere })}</Txt>}
        </Row>
        {missing.length > 0 && (
          <Row flush icon="albums-outline" color="highlight" title={t('archive.restore.otherPartsTitle')}>
            <Txt variant="caption">
              {t('archive.restore.otherParts', { count: missing.length, numbers: missing.join(', ') })}
            </Txt>
          </Row>
        )}
        {deleted !== '' && (
          <Row
            flush
            icon="trash-outline"
            color="highlight"
            title={t('archive.restore.deleted', { things: deleted })}
            caption={t('archive.restore.deletedWhy')}
          >
            <Button small kind="tinted" label={t('archive.restore.revive')} onPress={onRevive} style={styles.revive} />
          </Row>
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  revive: { alignSelf: 'flex-start', marginTop: space.gap },
});
