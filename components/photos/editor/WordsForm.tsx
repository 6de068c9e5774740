import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { limits } from '@/constants/limits';
import { useUnsavedSheet } from '@/hooks/useUnsavedSheet';
import { lengthOf, tidy } from '@/lib/base/text';
import { linesOf, type Words } from '@/lib/photos/editing/lettering';
import { fonts } from '@/theme';

const MEASURED_SIZE = 20;

interface Props {
  saved: string;
  onDone(words: Words): void;
}

export function WordsForm({ saved, onDone }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(saved);
  const [sent, setSent] = useState<string | null>(null);
  const text = tidy(typed);
  useUnsavedSheet(typed !== saved);
  return (
    <>
      <Field
        autoFocus
        multiline
        label={t('editor.text.field')}
        most={limits.photoText}
        value={typed}
        onChangeText={setTyped}
        error={sent === '' && !text ? t('editor.text.empty') : null}
      />
      <Button label={t('editor.text.place')} onPress={() => lengthOf(text) <= limits.photoText && setSent(text)} />
      {sent ? (
        // Only the platform knows how wide its fonts set a line, so the words are laid out once, unseen.
        <View aria-hidden style={styles.hidden}>
          <View style={styles.ruler}>
            <Text
              allowFontScaling={false}
              style={styles.words}
              onLayout={({ nativeEvent }) => onDone({ text: sent, span: nativeEvent.layout.width / MEASURED_SIZE })}
            >
              {linesOf(sent).join('\n')}
            </Text>
          </View>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  ruler: { width: 2 * MEASURED_SIZE * limits.photoText, alignItems: 'flex-start' },
  words: { fontFamily: fonts.heavy, fontSize: MEASURED_SIZE },
});
