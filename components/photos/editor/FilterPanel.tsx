import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { Editor } from '@/hooks/useEditor';
import { FILTERS } from '@/lib/photos/edits';
import { radius, space, themedStyles } from '@/theme';

interface Props {
  editor: Editor;
  swatches: string[];
}

export function FilterPanel({ editor, swatches }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('editor.tools.filter')} style={styles.row}>
      {FILTERS.map((filter, index) => {
        const chosen = editor.edits.filter === filter;
        return (
          <Tap
            key={filter}
            role="radio"
            aria-checked={chosen}
            onPress={() => editor.apply((edits) => ({ ...edits, filter }))}
            style={styles.filter}
          >
            <View style={[styles.ring, chosen && styles.chosen]}>
              <View style={styles.swatch}>
                {index < swatches.length && <Image source={{ uri: swatches[index] }} style={StyleSheet.absoluteFill} />}
              </View>
            </View>
            <Txt
              center
              variant="badge"
              color={chosen ? 'action' : 'fgQuiet'}
              maxFontSizeMultiplier={1}
              style={styles.name}
            >
              {t(`editor.filters.${filter}`)}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  row: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: space.tight },
  filter: { flex: 1, maxWidth: 72, gap: 2 },
  ring: { aspectRatio: 1, padding: 2, borderRadius: radius.card, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: c.action },
  swatch: { flex: 1, overflow: 'hidden', borderRadius: radius.field, backgroundColor: c.inset },
  name: { marginHorizontal: -space.tight },
}));
