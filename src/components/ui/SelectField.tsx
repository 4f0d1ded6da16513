import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from './Button';
import { ButtonField } from './ButtonField';
import type { ChoiceFieldProps } from './ChoiceField';
import { Field } from './Field';
import { InputFrame } from './InputFrame';
import { Sheet } from './Sheet';

const NO_SELECTION = '';

/** One choice among many, in the platform's picker: a wheel in a sheet on iOS, a drop-down list elsewhere. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  disabled = false,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const closeWheel = () => setIsWheelOpen(false);
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find(option => option.value === value);

  const selectOption = (key: string) => {
    const option = options.find(candidate => String(candidate.value) === key);
    if (option) {
      onChange(option.value);
    }
  };

  const picker = (
    <Picker
      accessibilityLabel={fieldProps.label}
      prompt={fieldProps.label}
      enabled={!disabled}
      selectedValue={
        selectedOption ? String(selectedOption.value) : NO_SELECTION
      }
      onValueChange={selectOption}
      dropdownIconColor={colors.textMuted}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.dropdown}
    >
      {!selectedOption && (
        <Picker.Item label={t('field.choose')} value={NO_SELECTION} />
      )}
      {options.map(option => (
        <Picker.Item
          key={String(option.value)}
          label={option.label}
          value={String(option.value)}
        />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <Field {...fieldProps}>
        <InputFrame invalid={Boolean(fieldProps.error)} disabled={disabled}>
          {picker}
        </InputFrame>
      </Field>
    );
  }
  return (
    <>
      <ButtonField
        {...fieldProps}
        valueLabel={selectedOption?.label ?? null}
        disabled={disabled}
        onPress={() => setIsWheelOpen(true)}
      />
      <Sheet
        visible={isWheelOpen}
        title={fieldProps.label}
        onClose={closeWheel}
        footer={<Button label={t('actions.done')} onPress={closeWheel} />}
      >
        {picker}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, spacing, typography }) => ({
    dropdown: {
      ...typography.body,
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      marginHorizontal: spacing.sm,
      borderWidth: 0,
      borderRadius: radii.md,
      color: colors.text,
      backgroundColor: colors.card,
    },
    wheelItem: { color: colors.text },
  }),
);
