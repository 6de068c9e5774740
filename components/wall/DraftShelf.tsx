import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { editMeal } from '@/hooks/composing';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { services } from '@/lib/boot/services';
import { SyncMark } from '@/components/sync/SyncMark';
import { deleteDraft, readDraftShelf, type ShelvedDraft } from '@/lib/reviews/drafts';
import { MEAL_TABLES } from '@/lib/reviews/meals';
import { confirm } from '@/stores/promptStore';
import { space } from '@/theme';
import { Thumbnail } from './Thumbnail';

function DraftCard({ draft, alone }: { draft: ShelvedDraft; alone?: boolean }) {
  const { t } = useTranslation();
  const name = draft.placeName ?? t('journal.drafts.noPlace');
  const [remove] = useAction(async () => {
    const question = { title: t('journal.drafts.deleteTitle'), body: t('journal.drafts.deleteBody') };
    if (await confirm({ ...question, action: t('common.delete'), danger: true }))
      await deleteDraft(services(), draft.id);
  });
  return (
    <Card flush style={[styles.card, !alone && styles.oneOfSeveral]}>
      <Row
        brief
        leading={<Thumbnail photo={draft.cover} icon="create" color="highlight" />}
        title={name}
        caption={
          draft.state === 'edited' ? t('journal.drafts.unsavedChanges') : draft.dish || t('journal.drafts.finish')
        }
        onPress={() => editMeal(draft.id)}
        action={
          draft.state !== 'edited' && (
            <IconButton
              bare
              icon="trash-outline"
              color="fgQuiet"
              label={t('journal.drafts.delete', { name })}
              onPress={remove}
              style={styles.remove}
            />
          )
        }
      >
        {draft.state === 'saved' && <SyncMark labelled reviewId={draft.id} />}
      </Row>
    </Card>
  );
}

export function DraftShelf() {
  const { t } = useTranslation();
  const { data: drafts = [] } = useLive(readDraftShelf, [...MEAL_TABLES, 'workInProgress']);
  if (drafts.length === 0) return null;
  return (
    <View style={styles.shelf}>
      <Section title={t('journal.drafts.title')}>
        {drafts.length === 1 ? (
          <DraftCard alone draft={drafts[0]} />
        ) : (
          <ChipRow>
            {drafts.map((draft) => (
              <DraftCard key={draft.id} draft={draft} />
            ))}
          </ChipRow>
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { paddingBottom: space.wide },
  card: { justifyContent: 'center' },
  oneOfSeveral: { width: 264 },
  remove: { marginHorizontal: -space.gap },
});
