import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconDisc } from '@/components/ui/IconDisc';
import { Segments } from '@/components/ui/Segments';
import { Strip } from '@/components/ui/Strip';
import { Txt } from '@/components/ui/Txt';
import { useContactCheck } from '@/hooks/useContactCheck';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { deviceContacts } from '@/lib/device/contacts';
import { openSystemSettings } from '@/lib/device/systemSettings';
import type { CheckOutcome } from '@/lib/people/contactMatching';
import { space } from '@/theme';
import { HomeCountryRow } from './HomeCountryRow';

interface Props {
  onChecked(outcome: CheckOutcome): void;
}

// It can hold thousands of lines, so progress must not draw it again.
const PasteField = memo(function PasteField(field: { value: string; onChangeText(text: string): void }) {
  const { t } = useTranslation();
  return (
    <Field
      multiline
      label={t('people.contacts.paste')}
      hint={t('people.contacts.pasteHint')}
      placeholder={t('people.contacts.pasteExample')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      {...field}
    />
  );
});

export function ContactsCard({ onChecked }: Props) {
  const { t } = useTranslation();
  const [pasted, setPasted] = useState('');
  const [lastChecked, setLastChecked] = useState('');
  const { check, progress, access } = useContactCheck((outcome) => {
    setLastChecked(pasted);
    onChecked(outcome);
  });
  useLeaveGuard(pasted !== '' && pasted !== lastChecked);

  const toSettings = openSystemSettings ? { label: t('common.openSettings'), onPress: openSystemSettings } : undefined;
  return (
    <Card>
      <View style={styles.heading}>
        <IconDisc name="shield-checkmark" />
        <Txt variant="heading" role="heading" aria-level={2} style={styles.title}>
          {t('people.contacts.title')}
        </Txt>
      </View>
      <Txt>{t('people.contacts.promise')}</Txt>
      {!deviceContacts && <PasteField value={pasted} onChangeText={setPasted} />}
      <HomeCountryRow />
      {(access === 'refused' || access === 'limited') && (
        <Strip inset icon="lock-closed-outline" text={t(`people.contacts.${access}`)} action={toSettings} />
      )}
      <Button icon="people" label={t('people.contacts.check')} busy={progress !== null} onPress={() => check(pasted)} />
      {progress !== null && <Segments done={progress} total={1} label={t('people.contacts.checking')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.wide },
  title: { flex: 1 },
});
