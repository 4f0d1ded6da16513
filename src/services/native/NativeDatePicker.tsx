import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text } from 'react-native';
import { toCalendarDate, toLocalDate } from '../../../domain/common/calendar';
import type { DatePickerProps } from '../DatePicker';
import { IosCalendarDialog, type CalendarDates } from './IosCalendarDialog';

const MAX_DATE = new Date(9999, 11, 31);

/** The calendar opens on the value, or else on the allowed date nearest to today. */
function parseCalendarDates(props: DatePickerProps): CalendarDates {
  const [value = new Date(), minimumDate, maximumDate] = [
    props.value,
    props.minimumDate,
    props.maximumDate,
  ].map(date => (date ? toLocalDate(date) : undefined));
  return {
    value: clamp(value, {
      start: minimumDate ?? value,
      end: maximumDate ?? MAX_DATE,
    }),
    minimumDate,
    maximumDate,
  };
}

export function NativeDatePicker(props: DatePickerProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmDate(date: Date) {
    setIsDialogOpen(false);
    props.onChange(toCalendarDate(date));
  }

  function openCalendar() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...parseCalendarDates(props),
        mode: 'date',
        positiveButton: { label: props.confirmLabel },
        negativeButton: { label: props.cancelLabel },
        onValueChange: (_event, date) => confirmDate(date),
      });
    } else {
      setIsDialogOpen(true);
    }
  }

  return (
    <>
      <Pressable
        style={({ pressed }) => [styles.control, pressed && styles.pressed]}
        accessibilityRole="button"
        accessibilityLabel={props.accessibilityLabel}
        accessibilityValue={{ text: props.displayText }}
        disabled={props.disabled}
        onPress={openCalendar}
      >
        <Text style={props.textStyle}>{props.displayText}</Text>
      </Pressable>
      {isDialogOpen && (
        <IosCalendarDialog
          {...props}
          {...parseCalendarDates(props)}
          onConfirm={confirmDate}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
