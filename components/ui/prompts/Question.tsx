import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Txt } from '@/components/ui/Txt';
import type { QuestionContent } from '@/stores/promptStore';
import { space } from '@/theme';

interface Props extends QuestionContent<unknown> {
  onAnswer(value?: unknown): void;
}

export function Question({ body, choices, menu, dismissLabel, onAnswer }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {body ? (
        <Txt center style={styles.body}>
          {body}
        </Txt>
      ) : null}
      <View style={styles.choices}>
        {menu ? (
          <RowGroup flush>
            {choices.map(({ label, caption, value, icon, kind, color, checked }, index) => (
              <Row
                flush
                key={index}
                title={label}
                caption={caption}
                icon={icon}
                color={kind === 'danger' ? 'hazard' : color}
                titleColor={kind === 'danger' ? 'hazard' : undefined}
                chevron={false}
                checked={checked}
                role={checked === undefined ? 'button' : 'radio'}
                onPress={() => onAnswer(value)}
              />
            ))}
          </RowGroup>
        ) : (
          choices.map(({ label, value, icon, kind }, index) => (
            <Button
              key={index}
              label={label}
              icon={icon}
              kind={kind ?? (index === 0 ? 'solid' : 'outline')}
              onPress={() => onAnswer(value)}
            />
          ))
        )}
        {dismissLabel !== null && <Button kind="plain" label={dismissLabel ?? t('common.cancel')} onPress={onAnswer} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { marginTop: -space.tight, paddingBottom: space.gap },
  choices: { gap: space.gap },
});
