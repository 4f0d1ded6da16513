import type { ComponentType } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

/** Dates are calendar dates in the form YYYY-MM-DD. */
export interface DatePickerProps {
  value: string | null;
  onChange(value: string | null): void;
  minimumDate?: string;
  maximumDate?: string;
  /** The formatted value, or the placeholder if `value` is null. */
  displayText: string;
  accessibilityLabel: string;
  confirmLabel: string;
  cancelLabel: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  textStyle?: StyleProp<TextStyle>;
  disabled?: boolean;
}

/**
 * The control inside a date field's frame. It fills its parent, shows the
 * value and opens the platform's calendar.
 */
export type DatePicker = ComponentType<DatePickerProps>;
