import { useTranslation } from 'react-i18next';
import { FramedTextInput, type FramedTextInputProps } from './FramedTextInput';
import { IconButton } from './IconButton';

interface SearchFieldProps extends FramedTextInputProps {
  /** Read by screen readers. It is also the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <FramedTextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="close"
            color="muted"
            label={t('actions.clear')}
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
