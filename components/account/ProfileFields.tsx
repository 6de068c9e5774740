import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import type { ProfileForm } from '@/hooks/useProfileForm';
import { sizes } from '@/theme';

interface Props {
  form: ProfileForm;
}

export function ProfileFields({ form }: Props) {
  const { t } = useTranslation();
  const handleInput = useRef<TextInput>(null);
  const free = form.availability === 'free';
  return (
    <>
      <Field
        {...form.nameProps}
        label={t('account.profile.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => handleInput.current?.focus()}
      />
      <Field
        {...form.handleProps}
        ref={handleInput}
        label={t('account.profile.handle')}
        hint={free ? t('account.profile.handleFree', form.input) : t('account.profile.handleHint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        leading={!form.handleProps.value.includes('@') && <Icon name="at" size={18} color="fgQuiet" />}
        trailing={
          <View style={styles.mark}>
            {form.availability === 'checking' && <Spinner silent />}
            {free && <Icon name="checkmark-circle" color="gem" />}
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  mark: { width: sizes.touch, alignItems: 'center' },
});
