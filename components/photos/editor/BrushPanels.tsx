import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Txt } from '@/components/ui/Txt';
import type { Editor } from '@/hooks/useEditor';
import { inks, space, useTheme, type InkName } from '@/theme';
import { Dots } from './Dots';

interface Props {
  editor: Editor;
}

export function InkChoice(choice: { chosen: InkName; onChoose(ink: InkName): void }) {
  const { t } = useTranslation();
  const dots = (Object.keys(inks) as InkName[]).map((value) => ({
    value,
    label: t(`editor.inks.${value}`),
    colour: inks[value].colour,
    size: 32,
  }));
  return <Dots label={t('editor.colour')} dots={dots} {...choice} />;
}

function BrushChoice({ editor: { kit, choose }, tool, colour }: Props & { tool: 'draw' | 'erase'; colour: string }) {
  const { t } = useTranslation();
  const dots = (['small', 'medium', 'large'] as const).map((value, step) => ({
    value,
    label: t(`editor.brushes.${value}`),
    colour,
    size: tool === 'draw' ? 8 + 6 * step : 14 + 9 * step,
  }));
  return (
    <Dots label={t('editor.brush')} dots={dots} chosen={kit[tool]} onChoose={(size) => choose({ [tool]: size })} />
  );
}

export function DrawPanel({ editor }: Props) {
  return (
    <>
      <InkChoice chosen={editor.kit.ink} onChoose={(ink) => editor.choose({ ink })} />
      <BrushChoice editor={editor} tool="draw" colour={inks[editor.kit.ink].colour} />
    </>
  );
}

export function ErasePanel({ editor }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Txt center variant="caption" style={styles.hint}>
        {t('editor.eraseHint')}
      </Txt>
      <BrushChoice editor={editor} tool="erase" colour={colors.action} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.gutter, paddingBottom: space.tight },
});
