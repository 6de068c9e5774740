import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { Editor } from '@/hooks/useEditor';
import type { Original } from '@/hooks/useOpenPicture';
import { usePreviews } from '@/hooks/usePreviews';
import type { Size } from '@/lib/base/geometry';
import { NO_EDITS, sameEdits } from '@/lib/photos/edits';
import { radius, sizes, space, themedStyles } from '@/theme';
import { Stage } from './Stage';

interface Props {
  editor: Editor;
  original: Original;
}

const NARROW = 340;

/** The photo, under the controls that go back and forth through its edits. */
export function Easel({ editor, original }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { edits, canUndo, canRedo, apply } = editor;
  const [size, setSize] = useState<Size | null>(null);
  const [comparing, setComparing] = useState(false);
  const previews = usePreviews(original.darkroom, edits);
  const unedited = sameEdits(edits, NO_EDITS);

  return (
    <>
      <View style={styles.controls}>
        <IconButton icon="arrow-undo" label={t('common.undo')} disabled={!canUndo} onPress={() => apply('undo')} />
        <IconButton icon="arrow-redo" label={t('editor.redo')} disabled={!canRedo} onPress={() => apply('redo')} />
        <IconButton
          icon="refresh"
          label={t('editor.revert')}
          disabled={unedited}
          onPress={() => apply(() => NO_EDITS)}
        />
        <Tap
          disabled={unedited}
          onPressIn={() => setComparing(true)}
          onPressOut={() => setComparing(false)}
          style={[styles.compare, unedited && styles.disabled]}
        >
          {size && size.width > NARROW && <Icon name="eye-outline" size={15} color="fgBody" />}
          <Txt variant="chip" selectable={false} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.shrink}>
            {t('editor.compare')}
          </Txt>
        </Tap>
      </View>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        {size && <Stage size={size} editor={editor} uri={original.uri} previews={previews} comparing={comparing} />}
        {(comparing || previews.working) && (
          <View role="status" style={styles.status}>
            {!comparing && <Spinner silent color="onPhoto" />}
            <Txt variant="chip" color="onPhoto">
              {t(comparing ? 'editor.original' : 'editor.working')}
            </Txt>
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((c) => ({
  controls: { flexDirection: 'row', gap: 6, paddingHorizontal: space.wide, paddingVertical: 10 },
  compare: {
    height: sizes.touch,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    marginLeft: 'auto',
    paddingHorizontal: 10,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: c.hairline,
    backgroundColor: c.panel,
  },
  shrink: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  stage: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  status: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    marginTop: space.gap,
    paddingHorizontal: space.wide,
    borderRadius: radius.round,
    backgroundColor: c.photoShade,
    pointerEvents: 'none',
  },
}));
