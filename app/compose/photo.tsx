import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PhotoEditor } from '@/components/photos/editor/PhotoEditor';
import { Missing } from '@/components/shell/Missing';
import { LoadedPage } from '@/components/ui/LoadedPage';
import { useOpenDraft } from '@/hooks/useOpenDraft';

export default function PhotoEditorRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id?: string; photo?: string }>();
  return (
    <LoadedPage title={t('photos.menu.edit')} live={useOpenDraft(params.id)}>
      {(draft) => {
        const photo = draft.photos.find(({ id }) => id === params.photo);
        if (!photo) return <Missing title={t('editor.missingTitle')} body={t('editor.missing')} />;
        return <PhotoEditor key={photo.id} draft={draft} photo={photo} />;
      }}
    </LoadedPage>
  );
}
