import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import type { RuledField } from '@/hooks/useRuledField';

interface Props {
  label: string;
  field: RuledField;
  /** One being chosen, which a password manager may offer to make up. */
  isNew: boolean;
  onSubmit(): void;
  ref?: Ref<TextInput>;
}

export function PasswordField({ label, field, isNew, onSubmit, ref }: Props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <Field
      {...field.props}
      ref={ref}
      label={label}
      hint={isNew ? t('account.passwordHint') : undefined}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      onSubmitEditing={() => onSubmit()}
      trailing={
        <IconButton
          bare
          color="fgQuiet"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
