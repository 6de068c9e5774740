import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { lengthOf, tidy } from '@/lib/base/text';
import { space } from '@/theme';
import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';
import { Txt } from './Txt';

interface Props extends InputBoxProps {
  value: string;
  error?: string | null;
  hint?: string;
  /** Counts towards this limit and says when it is passed. It never cuts what was pasted, so saving must refuse it. */
  most?: number;
}

export function Field({ error, hint, most = Infinity, ...input }: Props) {
  const { t } = useTranslation();
  const count = lengthOf(tidy(input.value));
  const problem = count > most ? t('errors.tooLong', { count: count - most }) : error;
  const counted = most < Infinity && count > (input.multiline ? 0 : most * 0.75);
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Txt variant="label" aria-hidden>
          {input.label}
        </Txt>
        {counted && (
          <Txt variant="label" color={count > most ? 'hazard' : 'fgQuiet'}>
            {t('common.count', { count, most })}
          </Txt>
        )}
      </View>
      <InputBox invalid={Boolean(problem)} {...input} />
      <FieldError message={problem} />
      {hint && !problem ? <Txt variant="caption">{hint}</Txt> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.gap, paddingTop: space.tight },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: space.gap },
});
