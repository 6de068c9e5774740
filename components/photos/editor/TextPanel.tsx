import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import type { Editor } from '@/hooks/useEditor';
import { cropOf } from '@/lib/photos/editing/drags';
import { fittingSize, movedLayer, newLayer, twistedLayer, withLayer, type Words } from '@/lib/photos/editing/lettering';
import type { TextLayer } from '@/lib/photos/edits';
import { openSheet, showMenu, type MenuItem } from '@/stores/promptStore';
import { InkChoice } from './BrushPanels';
import { nudges } from './nudges';
import { PanelRow } from './PanelRow';
import { WordsForm } from './WordsForm';

const TWISTS = [
  { name: 'larger', icon: 'expand-outline', growth: 1.25, degrees: 0 },
  { name: 'smaller', icon: 'contract-outline', growth: 0.8, degrees: 0 },
  { name: 'tiltLeft', icon: 'arrow-undo-outline', growth: 1, degrees: -15 },
  { name: 'tiltRight', icon: 'arrow-redo-outline', growth: 1, degrees: 15 },
] as const;

const askForWords = (title: string, saved = '') =>
  openSheet<Words>({ title, render: (close) => <WordsForm saved={saved} onDone={close} /> });

interface Props {
  editor: Editor;
}

export function TextPanel({ editor }: Props) {
  const { t } = useTranslation();
  const { kit, apply, choose } = editor;
  const { textLayers, turns } = editor.edits;
  const chosen: TextLayer | undefined = textLayers[kit.layer];
  const part = cropOf(editor);
  const change = (how: (layer: TextLayer) => TextLayer | null) => apply((edits) => withLayer(edits, kit.layer, how));

  async function add() {
    const words = await askForWords(t('editor.text.add'));
    if (!words) return;
    apply((edits) => ({ ...edits, textLayers: [...edits.textLayers, newLayer(words, kit.ink, part, edits)] }));
    choose({ layer: textLayers.length });
  }
  async function reword() {
    const words = await askForWords(t('editor.text.edit'), chosen?.text);
    if (words && words.text !== chosen?.text)
      change((layer) => ({ ...layer, ...words, size: Math.min(layer.size, fittingSize(words, part, turns)) }));
  }
  const arrange = () =>
    showMenu(t('editor.text.arrange'), [
      ...TWISTS.map(({ name, icon, growth, degrees }) => ({
        label: t(`editor.text.${name}`),
        icon,
        run: () => change((layer) => twistedLayer(layer, growth, degrees, part)),
      })),
      ...nudges(editor, (by) => change((layer) => movedLayer(layer, by, part))),
    ]);
  const pick = () =>
    showMenu(
      t('editor.text.choose'),
      textLayers.map(({ text }, layer): MenuItem => ({
        label: text,
        icon: 'text-outline',
        run: () => choose({ layer }),
      })),
    );

  return (
    <>
      <InkChoice
        chosen={chosen?.ink ?? kit.ink}
        onChoose={(ink) => {
          choose({ ink });
          change((layer) => ({ ...layer, ink }));
        }}
      />
      {chosen ? (
        <PanelRow>
          <IconButton icon="add" color="action" label={t('editor.text.add')} onPress={add} />
          <IconButton icon="create-outline" label={t('editor.text.edit')} onPress={reword} />
          <Chip
            label={t('editor.text.label')}
            selected={chosen.onLabel}
            onPress={() => change((layer) => ({ ...layer, onLabel: !layer.onLabel }))}
          />
          <IconButton icon="move" label={t('editor.text.arrange')} onPress={arrange} />
          <IconButton
            icon="trash-outline"
            color="hazard"
            label={t('editor.text.remove')}
            onPress={() => change(() => null)}
          />
        </PanelRow>
      ) : (
        <PanelRow>
          <Button small kind="tinted" icon="add" label={t('editor.text.add')} onPress={add} />
          {textLayers.length > 0 && <Button small kind="outline" label={t('editor.text.choose')} onPress={pick} />}
        </PanelRow>
      )}
    </>
  );
}
