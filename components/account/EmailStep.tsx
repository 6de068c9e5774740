import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Logo } from '@/components/shell/Logo';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Txt } from '@/components/ui/Txt';
import { useAction } from '@/hooks/useAction';
import { allValid, useRuledField, type RuledField } from '@/hooks/useRuledField';
import { withRetry } from '@/hooks/withRetry';
import { sendCode, signInWithPassword, signUp, type CodePurpose, type Login } from '@/lib/account/login';
import { newPasswordRule, passwordRule } from '@/lib/account/rules';
import { services } from '@/lib/boot/services';
import { space } from '@/theme';
import { PasswordField } from './PasswordField';
import { StepHeading } from './StepHeading';

export type EntryMode = 'signIn' | 'createAccount';

interface Props {
  mode: EntryMode;
  email: RuledField;
  onCodeSent(purpose: CodePurpose): void;
  onLogin(login: Login): Promise<void>;
}

export function EmailStep({ mode, email, onCodeSent, onLogin }: Props) {
  const { t } = useTranslation();
  const isNew = mode === 'createAccount';
  const password = useRuledField(isNew ? newPasswordRule : passwordRule);
  const passwordInput = useRef<TextInput>(null);

  const [submit, submitting] = useAction(async () => {
    if (!allValid(email, password)) return;
    const login = await withRetry(() => (isNew ? signUp : signInWithPassword)(services(), email.value, password.value));
    if (login) await onLogin(login);
    else onCodeSent('confirm');
  });

  async function mailCode(purpose: CodePurpose) {
    if (!email.check()) return;
    await withRetry(() => sendCode(services(), email.value, purpose));
    onCodeSent(purpose);
  }
  const [askForCode, askingForCode] = useAction(() => mailCode('signIn'));
  const [recover, recovering] = useAction(() => mailCode('recover'));
  const waiting = (busy: boolean) => ({ busy, disabled: !busy && (submitting || askingForCode || recovering) });

  return (
    <>
      <StepHeading
        emblem={<Logo size={76} />}
        title={t(`account.entry.${mode}.title`)}
        body={t(`account.entry.${mode}.body`)}
      />
      <Field
        {...email.props}
        label={t('account.email')}
        placeholder={t('account.emailExample')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        label={t('account.password')}
        field={password}
        isNew={isNew}
        onSubmit={submit}
      />
      <View style={styles.actions}>
        <Button label={t(`account.${mode}`)} onPress={submit} {...waiting(submitting)} />
        <Button
          kind="outline"
          icon="mail-outline"
          label={t('account.entry.useCode')}
          onPress={askForCode}
          {...waiting(askingForCode)}
        />
        {!isNew && <Button kind="plain" label={t('account.entry.forgot')} onPress={recover} {...waiting(recovering)} />}
      </View>
      {isNew && (
        <Txt center variant="caption">
          {t('account.entry.promise')}
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, paddingTop: space.gap },
});
