import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Composer } from '@/components/compose/Composer';
import { LoadedPage } from '@/components/ui/LoadedPage';
import { useOpenDraft } from '@/hooks/useOpenDraft';

export default function ComposeRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <LoadedPage title={t('compose.title')} live={useOpenDraft(id)}>
      {(draft) => <Composer key={draft.reviewId} draft={draft} />}
    </LoadedPage>
  );
}
