import { useTranslation } from 'react-i18next';
import { limits } from '@/constants/limits';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface Props extends InputBoxProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props) {
  const { t } = useTranslation();
  return (
    <InputBox
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={limits.placeName}
      leading={<Icon name="search" size={18} color="fgQuiet" />}
      trailing={
        props.value !== '' && (
          <IconButton
            bare
            icon="close-circle"
            color="fgQuiet"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
