import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import type { Editor } from '@/hooks/useEditor';
import { turnedSize, type Rect } from '@/lib/base/geometry';
import { movedCrop, scaledCrop, shapedCrop, SHAPES, type ShapeName } from '@/lib/photos/editing/crop';
import { cropOf, heldShape } from '@/lib/photos/editing/drags';
import { showMenu } from '@/stores/promptStore';
import { nudges } from './nudges';
import { PanelRow } from './PanelRow';

const STEP = 1.15;

interface Props {
  editor: Editor;
}

export function CropPanel({ editor }: Props) {
  const { t } = useTranslation();
  const { photo, apply, choose } = editor;
  const { turns } = editor.edits;
  const crop = cropOf(editor);
  const shape = heldShape(editor);
  const onScreen = turnedSize(crop, turns);
  const upright = shape !== null && onScreen.height > onScreen.width;
  const setCrop = (next: Rect | null) => apply((edits) => ({ ...edits, crop: next }));

  function takeShape(name: ShapeName, standing: boolean) {
    choose({ shape: name });
    const { width, height } = turnedSize({ width: SHAPES[name], height: 1 }, turns + Number(standing));
    setCrop(shapedCrop(crop, photo, width / height));
  }
  const adjust = () =>
    showMenu(t('editor.crop.adjust'), [
      {
        label: t('editor.crop.tighter'),
        icon: 'contract-outline',
        run: () => setCrop(scaledCrop(crop, photo, 1 / STEP)),
      },
      { label: t('editor.crop.wider'), icon: 'expand-outline', run: () => setCrop(scaledCrop(crop, photo, STEP)) },
      ...nudges(editor, (by) => setCrop(movedCrop(crop, photo, by))),
    ]);

  return (
    <>
      <PanelRow>
        <Chip label={t('editor.crop.free')} selected={shape === null} onPress={() => choose({ shape: null })} />
        {(Object.keys(SHAPES) as ShapeName[]).map((name) => (
          <Chip
            key={name}
            label={t(`editor.crop.${name}`)}
            selected={shape === name}
            onPress={() => takeShape(name, upright)}
          />
        ))}
      </PanelRow>
      <PanelRow>
        <Button
          small
          kind="outline"
          icon="reload"
          label={t('editor.crop.turn')}
          onPress={() => apply((edits) => ({ ...edits, turns: (edits.turns + 1) % 4 }))}
        />
        {shape && shape !== 'square' && (
          <Button
            small
            kind="outline"
            icon={upright ? 'tablet-landscape-outline' : 'tablet-portrait-outline'}
            label={t(upright ? 'editor.crop.landscape' : 'editor.crop.portrait')}
            onPress={() => takeShape(shape, !upright)}
          />
        )}
        <IconButton icon="move" label={t('editor.crop.adjust')} onPress={adjust} />
      </PanelRow>
    </>
  );
}
