import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonFieldProps extends FieldProps {
  /** The name of the chosen value, or null. */
  valueLabel: string | null;
  placeholder?: string;
  onPress: () => void;
  /** Adds a button that empties the field. */
  onClear?: () => void;
  disabled?: boolean;
}

/** A field that shows its value and opens a picker when pressed. */
export function ButtonField({
  valueLabel,
  placeholder,
  onPress,
  onClear,
  disabled,
  ...fieldProps
}: ButtonFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, error } = fieldProps;
  const text = valueLabel || (placeholder ?? t('field.choose'));
  const isClearable = onClear !== undefined && Boolean(valueLabel) && !disabled;
  const openPicker = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Field {...fieldProps}>
      <InputFrame invalid={Boolean(error)} disabled={disabled}>
        <Touchable
          aria-label={t('field.labelledValue', { label, value: text })}
          accessibilityHint={error}
          disabled={disabled}
          onPress={openPicker}
          style={styles.button}
        >
          <Text
            color={valueLabel ? 'primary' : 'muted'}
            numberOfLines={2}
            style={styles.value}
          >
            {text}
          </Text>
          {!isClearable && <Icon name="chevron-down" color="muted" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            color="muted"
            label={t('field.clear', { label })}
            onPress={onClear}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.smd,
    borderRadius: radii.md,
  },
  value: { flex: 1 },
}));
