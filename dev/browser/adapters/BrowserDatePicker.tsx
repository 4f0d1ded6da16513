import type { CSSProperties } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { DatePickerProps } from '../../../src/services/DatePicker';

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: 44,
  padding: 0,
  border: 0,
  background: 'none',
  color: 'inherit',
  font: 'inherit',
};

export function BrowserDatePicker(props: DatePickerProps) {
  return (
    <Text style={[props.textStyle, styles.container]}>
      <input
        type="date"
        style={{ ...INPUT_STYLE, colorScheme: props.colorScheme }}
        aria-label={props.accessibilityLabel}
        value={props.value ?? ''}
        min={props.minimumDate}
        max={props.maximumDate ?? '9999-12-31'}
        disabled={props.disabled}
        onChange={event => props.onChange(event.target.value || null)}
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { display: 'flex', flex: 1, minWidth: 0 },
});
