import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LoadedPage } from '@/components/ui/LoadedPage';
import { Page } from '@/components/ui/Page';
import { savePhotoEdits } from '@/hooks/savingEdits';
import { useAction } from '@/hooks/useAction';
import { useEditor } from '@/hooks/useEditor';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOpenPicture, type Original } from '@/hooks/useOpenPicture';
import { useSwatches } from '@/hooks/usePreviews';
import { services } from '@/lib/boot/services';
import type { Tool } from '@/lib/photos/editing/drags';
import { forgetUnsaved } from '@/lib/photos/editing/opening';
import type { Draft, DraftPhoto } from '@/lib/reviews/draft';
import { confirmDiscard } from '@/stores/promptStore';
import { space } from '@/theme';
import { DrawPanel, ErasePanel } from './BrushPanels';
import { CropPanel } from './CropPanel';
import { Easel } from './Easel';
import { FilterPanel } from './FilterPanel';
import { TextPanel } from './TextPanel';
import { ToolTabs } from './ToolTabs';

interface Props {
  draft: Draft;
  photo: DraftPhoto;
}

async function discard(): Promise<boolean> {
  const confirmed = await confirmDiscard();
  if (confirmed) await forgetUnsaved(services());
  return confirmed;
}

function Workbench({ draft, photo, title, original }: Props & { title: string; original: Original }) {
  const { t } = useTranslation();
  const editor = useEditor(original);
  const swatches = useSwatches(original.darkroom);
  const { tool } = editor.kit;

  const release = useLeaveGuard(editor.changed, discard);
  const leave = () => router.dismissTo({ pathname: '/compose', params: { id: draft.reviewId } });
  const [finish] = useAction(async () => {
    await savePhotoEdits(photo.id, original, editor.edits);
    release();
    leave();
  });
  function pickUp(next: Tool) {
    editor.choose({ tool: next });
    if (next === 'erase') original.darkroom.warmUpEraser();
  }

  return (
    <Page
      title={title}
      scroll={false}
      leading={<Button kind="plain" label={t('common.cancel')} onPress={leave} />}
      actions={<Button kind="plain" label={t('common.done')} onPress={finish} />}
      footer={<ToolTabs tool={tool} onChoose={pickUp} />}
    >
      <Easel editor={editor} original={original} />
      <View style={styles.panel}>
        {tool === 'crop' && <CropPanel editor={editor} />}
        {tool === 'filter' && <FilterPanel editor={editor} swatches={swatches} />}
        {tool === 'draw' && <DrawPanel editor={editor} />}
        {tool === 'text' && <TextPanel editor={editor} />}
        {tool === 'erase' && <ErasePanel editor={editor} />}
      </View>
    </Page>
  );
}

export function PhotoEditor({ draft, photo }: Props) {
  const { t } = useTranslation();
  const title = t('photos.photoOf', { number: draft.photos.indexOf(photo) + 1, total: draft.photos.length });
  return (
    <LoadedPage title={title} live={useOpenPicture(photo)}>
      {(original) => <Workbench draft={draft} photo={photo} title={title} original={original} />}
    </LoadedPage>
  );
}

const styles = StyleSheet.create({
  // One height for every tool, so that the photo stays put.
  panel: { minHeight: 112, justifyContent: 'center', gap: space.tight, paddingVertical: space.gap },
});
