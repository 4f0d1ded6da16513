import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CalendarDate } from '../../../domain/common/calendar';
import { useFormatters } from '../../i18n/useFormatters';
import { useLanguage } from '../../i18n/useLanguage';
import type { DatePicker } from '../../services/DatePicker';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';

export const DatePickerContext = createContext<DatePicker | null>(null);

export interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (value: CalendarDate | null) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  placeholder?: string;
  /** Adds a button that empties the field. It is the default for an optional field. */
  clearable?: boolean;
  disabled?: boolean;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder,
  clearable,
  disabled,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const PlatformDatePicker = useContext(DatePickerContext);
  if (!PlatformDatePicker) {
    throw new Error('DateField must be rendered inside UiProvider.');
  }
  const { label, error, optional } = fieldProps;
  const isClearable = (clearable ?? optional) && value !== null && !disabled;
  return (
    <Field {...fieldProps}>
      <InputFrame invalid={Boolean(error)} disabled={disabled}>
        <View style={styles.icon}>
          <Icon name="calendar-blank-outline" color="muted" />
        </View>
        <View style={styles.picker}>
          <PlatformDatePicker
            value={value}
            onChange={onChange}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            disabled={disabled}
            displayText={
              value ? formatDate(value) : (placeholder ?? t('field.choose'))
            }
            accessibilityLabel={label}
            confirmLabel={t('actions.done')}
            cancelLabel={t('actions.cancel')}
            locale={language}
            colorScheme={isDark ? 'dark' : 'light'}
            accentColor={colors.brandText}
            textStyle={[styles.text, !value && styles.placeholder]}
          />
        </View>
        {isClearable && (
          <IconButton
            icon="close"
            color="muted"
            label={t('field.clear', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, typography }) => ({
  icon: { paddingStart: spacing.smd, paddingEnd: spacing.sm },
  picker: { flex: 1, alignSelf: 'stretch' },
  text: { ...typography.body, color: colors.text },
  placeholder: { color: colors.textMuted },
}));
