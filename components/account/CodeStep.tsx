import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Txt } from '@/components/ui/Txt';
import { useAction } from '@/hooks/useAction';
import { withRetry } from '@/hooks/withRetry';
import { sendCode, verifyCode, type CodePurpose, type Login } from '@/lib/account/login';
import { CODE_LENGTH } from '@/lib/account/rules';
import { isUserError } from '@/lib/base/errors';
import { services } from '@/lib/boot/services';
import { showError, snack } from '@/stores/promptStore';
import { space } from '@/theme';
import { CodeBoxes } from './CodeBoxes';
import { StepHeading } from './StepHeading';

interface Props {
  email: string;
  purpose: CodePurpose;
  onLogin(login: Login): unknown;
}

// A hosted project sends one address no more than an e-mail a minute.
const RESEND_SECONDS = 60;

/** Counts by the clock, because timers stop while the user is in their mail app. */
function useCountdown(seconds: number): [left: number, restart: () => void] {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [startedAt]);
  const passed = Math.max(0, Math.round((now - startedAt) / 1000));
  return [Math.max(0, seconds - passed), () => setStartedAt(Date.now())];
}

export function CodeStep({ email, purpose, onLogin }: Props) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [wrong, setWrong] = useState(false);
  const [seconds, restartCountdown] = useCountdown(RESEND_SECONDS);
  const input = useRef<TextInput>(null);
  // A code works once, so a step that fails after it must not ask for it again.
  const login = useRef<Login>(null);

  const [verify, verifying] = useAction(async (entered: string) => {
    try {
      login.current ??= await withRetry(() => verifyCode(services(), email, purpose, entered));
      await onLogin(login.current);
    } catch (error) {
      if (!isUserError(error, 'account.refused.wrongCode')) throw error;
      setWrong(true);
      void showError(error).then(() => {
        change('');
        input.current?.focus();
      });
    }
  });

  function change(entered: string) {
    setCode(entered);
    setWrong(false);
    if (entered.length === CODE_LENGTH && entered !== code) void verify(entered);
  }

  const [resend, resending] = useAction(async () => {
    await withRetry(() => sendCode(services(), email, purpose));
    change('');
    restartCountdown();
    snack(t('account.code.resent'));
  });

  return (
    <>
      <StepHeading
        emblem={<IconDisc name="mail-unread" size={60} />}
        title={t('account.code.title')}
        body={t(`account.code.${purpose}`)}
      >
        <Txt center variant="row" color="action" style={styles.address}>
          {email}
        </Txt>
      </StepHeading>
      <CodeBoxes ref={input} code={code} onChange={change} wrong={wrong} />
      <View style={styles.actions}>
        <Button
          label={t('common.continue')}
          busy={verifying}
          disabled={code.length < CODE_LENGTH}
          onPress={() => verify(code)}
        />
        {seconds > 0 ? (
          <Txt center variant="caption" style={styles.countdown}>
            {t('account.code.resendIn', { seconds })}
          </Txt>
        ) : (
          <Button kind="plain" label={t('account.code.resend')} busy={resending} onPress={resend} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  address: { alignSelf: 'stretch' },
  countdown: { paddingVertical: space.wide, fontVariant: ['tabular-nums'] },
  actions: { gap: space.gap, paddingTop: space.wide },
});
