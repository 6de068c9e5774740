import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useRuledField } from '@/hooks/useRuledField';
import { withRetry } from '@/hooks/withRetry';
import { setPassword } from '@/lib/account/login';
import { newPasswordRule } from '@/lib/account/rules';
import { services } from '@/lib/boot/services';
import { PasswordField } from './PasswordField';

interface Props {
  onSaved(): unknown;
}

export function NewPasswordForm({ onSaved }: Props) {
  const { t } = useTranslation();
  const password = useRuledField(newPasswordRule);
  const [save, saving] = useAction(async () => {
    if (!password.check()) return;
    await withRetry(() => setPassword(services(), password.value));
    await onSaved();
  });
  return (
    <>
      <PasswordField isNew label={t('account.newPassword')} field={password} onSubmit={save} />
      <Button label={t('account.recover.save')} busy={saving} onPress={save} />
    </>
  );
}
