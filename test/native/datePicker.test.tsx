import { expect, it, jest } from '@jest/globals';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '../../src/services/native/NativeDatePicker';

function chooseDate(date: Date): void {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    jest
      .mocked(DateTimePickerAndroid.open)
      .mockImplementation(({ onValueChange }) => onValueChange?.(event, date));
    fireEvent.press(screen.getByLabelText('Due date'));
  } else {
    fireEvent.press(screen.getByLabelText('Due date'));
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      event,
      date,
    );
    fireEvent.press(screen.getByText('Done'));
  }
}

it.each([0, 23])('reports the local calendar date chosen at hour %i', hour => {
  const onChange = jest.fn();
  render(
    <NativeDatePicker
      value="2026-03-01"
      onChange={onChange}
      displayText="1 March 2026"
      accessibilityLabel="Due date"
      confirmLabel="Done"
      cancelLabel="Cancel"
      locale="en"
      colorScheme="light"
      accentColor="green"
    />,
  );

  chooseDate(new Date(2026, 2, 14, hour, 30));

  expect(onChange).toHaveBeenCalledWith('2026-03-14');
});
