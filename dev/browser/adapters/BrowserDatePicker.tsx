import { useState, type CSSProperties } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { DatePickerProps } from '../../../src/services/DatePicker';

/** The input lies invisibly over the formatted date, so that the field looks as it does on a device. */
const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

export function BrowserDatePicker(props: DatePickerProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.container}>
      <Text aria-hidden style={[props.textStyle, isFocused && styles.focused]}>
        {props.displayText}
      </Text>
      <input
        type="date"
        style={{ ...INPUT_STYLE, colorScheme: props.colorScheme }}
        aria-label={props.accessibilityLabel}
        value={props.value ?? ''}
        min={props.minimumDate}
        max={props.maximumDate ?? '9999-12-31'}
        disabled={props.disabled}
        onClick={event => event.currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChange={event => props.onChange(event.target.value || null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  focused: { textDecorationLine: 'underline' },
});
